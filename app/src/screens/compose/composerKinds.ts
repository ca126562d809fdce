import {
  answerSchema,
  debateSchema,
  LENGTHS,
  postSchema,
  reviewSchema,
  videoSchema,
  type Content,
  type ContentKind,
  type InputSchema,
} from '@solapa/contract';
import { getContentText } from '../../components/content/ContentBody';
import type { TextFieldProps } from '../../components/ui';
import type { ContentFields } from '../../services/api/content';

/** The inputs of every kind. A kind's schema picks its own. */
export interface ComposerValues {
  body: string;
  question: string;
  detail: string;
  caption: string;
  upToChapter: string;
  stars: number | null;
  spoiler: boolean;
}

type TextInputConfig = TextFieldProps & {
  name: Exclude<keyof ComposerValues, 'stars' | 'spoiler'>;
};

export const SPOILER_SWITCH = {
  label: 'Contiene spoilers',
  detail: 'Queda tapado hasta que cada persona elija verlo.',
};
export const CAPTION_INPUT = {
  name: 'caption',
  label: 'Descripción (opcional)',
  lineCount: 2,
  maxCharacters: LENGTHS.caption.max,
} as const;

export const COMPOSER_KINDS: Record<
  ContentKind,
  { title: string; schema: InputSchema<ContentFields>; inputs: TextInputConfig[] }
> = {
  review: {
    title: 'Tu reseña',
    schema: reviewSchema,
    inputs: [
      { name: 'body', label: '¿Qué te pareció?', lineCount: 8, maxCharacters: LENGTHS.review.max },
    ],
  },
  post: {
    title: 'Publicación',
    schema: postSchema,
    inputs: [
      { name: 'body', label: '¿Qué querés contar?', lineCount: 6, maxCharacters: LENGTHS.post.max },
    ],
  },
  debate: {
    title: 'Tu debate',
    schema: debateSchema,
    inputs: [
      {
        name: 'question',
        label: 'Pregunta',
        hint: `Al menos ${LENGTHS.question.min} caracteres.`,
        lineCount: 2,
        maxCharacters: LENGTHS.question.max,
      },
      {
        name: 'detail',
        label: 'Detalle (opcional)',
        lineCount: 4,
        maxCharacters: LENGTHS.debateDetail.max,
      },
      {
        name: 'upToChapter',
        label: 'Hasta el capítulo (opcional)',
        hint: 'Avisa hasta dónde se puede hablar.',
        keyboardType: 'number-pad',
      },
    ],
  },
  answer: {
    title: 'Tu respuesta',
    schema: answerSchema,
    inputs: [{ name: 'body', label: 'Respuesta', lineCount: 6, maxCharacters: LENGTHS.answer.max }],
  },
  video: { title: 'Tu video', schema: videoSchema, inputs: [CAPTION_INPUT] },
};

export function toComposerValues(
  content: Content | undefined,
  stars: number | null,
): ComposerValues {
  const text = (content && getContentText(content)) ?? '';
  const debate = content?.kind === 'debate' ? content : undefined;
  return {
    body: text,
    detail: text,
    caption: text,
    question: debate?.question ?? '',
    upToChapter: String(debate?.upToChapter ?? ''),
    stars,
    spoiler: content?.spoiler ?? false,
  };
}
