import {
  createExcerpt,
  type NotificationKind,
  type ReaderNotification,
  type SuggestionState,
} from '@solapa/contract';

export interface NotificationFacts {
  type: NotificationKind;
  user_id: string | null;
  display_name: string | null;
  debate_id: string | null;
  book_title: string | null;
  answer_count: number;
  first_answer_id: string | null;
  answer_body: string | null;
  /** True for a spoiler answer, and for any answer in a spoiler debate. */
  is_spoiler: boolean | null;
  suggestion: {
    state: SuggestionState;
    title: string;
    reason: string | null;
    bookId: string | null;
  } | null;
}

type NotificationText = Pick<ReaderNotification, 'message' | 'excerpt' | 'refPath'>;

function describeSuggestion({
  state,
  title,
  reason,
  bookId,
}: NonNullable<NotificationFacts['suggestion']>): NotificationText {
  if (state === 'rejected')
    return {
      message: `No pudimos sumar «${title}» al catálogo`,
      excerpt: reason,
      refPath: '/suggestions',
    };
  const message =
    state === 'approved'
      ? `Sumamos «${title}» al catálogo. ¡Gracias!`
      : `«${title}» ya estaba en el catálogo`;
  return { message, excerpt: null, refPath: `/books/${bookId}` };
}

function describeAnswers(facts: NotificationFacts): NotificationText {
  const { type, display_name: name, book_title: title, answer_count: count } = facts;
  const action = type === 'reply' ? `${name} te respondió` : `${name} respondió`;
  return {
    message: `${count > 1 ? `${count} respuestas nuevas` : action} en un debate de «${title}»`,
    excerpt: createExcerpt({ body: facts.answer_body ?? '', spoiler: facts.is_spoiler ?? true }),
    refPath: `/debates/${facts.debate_id}?answerId=${facts.first_answer_id}`,
  };
}

export function describeNotification(facts: NotificationFacts): NotificationText {
  if (facts.suggestion) return describeSuggestion(facts.suggestion);
  if (facts.debate_id) return describeAnswers(facts);
  return {
    message: `${facts.display_name} empezó a seguirte`,
    excerpt: null,
    refPath: `/readers/${facts.user_id}`,
  };
}
