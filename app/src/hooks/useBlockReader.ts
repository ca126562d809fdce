import type { ReaderSummary } from '@solapa/contract';
import { askConfirmation } from '../components/ui';
import { useScope } from '../context/runtime';
import { queryKeys } from '../services/queryKeys';
import { showToast } from '../utils/toast';
import { useAction } from './useAction';

export function useBlockReader(onBlocked?: () => void): (reader: ReaderSummary) => Promise<void> {
  const { api } = useScope();
  const block = useAction(
    async (reader: ReaderSummary) => {
      await api.readers.setBlocked(reader.id, true);
      showToast({ tone: 'success', title: `Bloqueaste a ${reader.displayName}` });
      onBlocked?.();
    },
    [queryKeys.all],
  );

  return async reader => {
    const isConfirmed = await askConfirmation({
      title: `¿Bloquear a ${reader.displayName}?`,
      message: 'Van a dejar de verse y de seguirse en todo Solapa. Podés deshacerlo desde Ajustes.',
      confirmLabel: 'Bloquear',
      destructive: true,
    });
    if (isConfirmed) block.run(reader);
  };
}
