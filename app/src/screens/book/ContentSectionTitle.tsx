import { formatCount, type BookContentKind, type BookDetail } from '@solapa/contract';
import { Column, SectionTitle } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { useAction } from '../../hooks/useAction';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useAppNavigation } from '../../navigation/routes';

export const TAB_LABELS: Record<BookContentKind, string> = {
  review: 'Reseñas',
  video: 'Videos',
  debate: 'Debates',
  post: 'Publicaciones',
};

export const EMPTY_TABS = {
  review: {
    icon: 'pen-line',
    title: 'Todavía no hay reseñas',
    message: '¿Lo leíste? Contá qué te pareció.',
  },
  video: {
    icon: 'video',
    title: 'Todavía no hay videos',
    message: 'Grabá tu opinión en hasta 3 minutos.',
  },
  debate: {
    icon: 'messages-square',
    title: 'Todavía no hay debates',
    message: 'Hacé la pregunta que te quedó dando vueltas.',
  },
  post: {
    icon: 'message-square-text',
    title: 'Todavía no hay publicaciones',
    message: 'Compartí una frase, una duda o por dónde vas.',
  },
} as const;

const SECTIONS = {
  review: { noun: 'reseña', actionLabel: 'Escribir reseña' },
  video: { noun: 'video', actionLabel: 'Grabar video' },
  debate: { noun: 'debate', actionLabel: 'Abrir debate' },
  post: { noun: 'publicación', actionLabel: 'Escribir' },
};

export function ContentSectionTitle({ book, kind }: { book: BookDetail; kind: BookContentKind }) {
  const { api } = useScope();
  const navigation = useAppNavigation();
  const requireSignIn = useSignInGuard();
  const { noun, actionLabel } = SECTIONS[kind];
  const count = book.contentCounts[kind];
  const ownReviewId = kind === 'review' ? book.viewer.reviewId : null;

  const openComposer = useAction(async () => {
    if (kind === 'video') return navigation.navigate('VideoComposer', { bookId: book.id });
    const content = ownReviewId ? await api.content.getReview(ownReviewId) : undefined;
    navigation.navigate('Composer', { kind, bookId: book.id, content });
  });

  return (
    <Column padding="xs">
      <SectionTitle
        title={
          count > 0 ? formatCount(count, noun, TAB_LABELS[kind].toLowerCase()) : TAB_LABELS[kind]
        }
        action={{
          label: ownReviewId ? 'Editar mi reseña' : actionLabel,
          icon: EMPTY_TABS[kind].icon,
          variant: 'outline',
          busy: openComposer.isPending,
          onPress: requireSignIn(() => openComposer.run()),
        }}
      />
    </Column>
  );
}
