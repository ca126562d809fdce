import { formatCount, type Content, type ContentKind } from '@solapa/contract';
import { askConfirmation } from '../components/ui';
import { useScope } from '../context/runtime';
import { queryKeys } from '../services/queryKeys';
import { showErrorToast } from '../utils/toast';

const DELETION_TITLES: Record<ContentKind, string> = {
  review: '¿Eliminar tu reseña?',
  post: '¿Eliminar tu publicación?',
  debate: '¿Eliminar tu debate?',
  answer: '¿Eliminar tu respuesta?',
  video: '¿Eliminar tu video?',
};

function describeDeletion(content: Content): string {
  if (content.kind === 'debate' && content.answerCount > 0) {
    return `Se elimina junto con ${formatCount(content.answerCount, 'respuesta')}. No se puede deshacer.`;
  }
  return content.kind === 'review' && content.stars
    ? 'Tu calificación se mantiene. No se puede deshacer.'
    : 'No se puede deshacer.';
}

export function useContentWrites() {
  const { api, queryClient } = useScope();

  /** Refetches every list that shows or counts `content`. */
  function refreshAfterWrite(content: Content) {
    const debateId = content.kind === 'answer' ? content.debateId : content.id;
    const staleKeys = [
      queryKeys.book(content.bookId),
      ...(content.kind === 'review' ? [queryKeys.library] : []),
      ...(content.kind === 'debate' || content.kind === 'answer'
        ? [queryKeys.debate(debateId), queryKeys.threads(debateId), queryKeys.followedDebates]
        : []),
    ];
    for (const queryKey of staleKeys) void queryClient.invalidateQueries({ queryKey });
  }

  /** Resolves to whether the content was deleted. */
  async function confirmAndDelete(content: Content): Promise<boolean> {
    const confirmation = {
      title: DELETION_TITLES[content.kind],
      message: describeDeletion(content),
      confirmLabel: 'Eliminar',
      destructive: true,
    };
    if (!(await askConfirmation(confirmation))) return false;
    try {
      await api.content.deleteContent(content);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    } finally {
      refreshAfterWrite(content);
    }
  }

  return { refreshAfterWrite, confirmAndDelete };
}
