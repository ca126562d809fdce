import { useStore } from 'zustand';
import { useScope } from '../../context/runtime';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { Badge } from '../ui';

/** Longer than a normal request, so that the badge does not flash on a working connection. */
const DISPLAY_DELAY_MS = 500;

export function PendingBadge({ bookId }: { bookId: string }) {
  const isPending = useStore(useScope().changeQueue.store, ({ changes }) =>
    changes.some(change => change.book.id === bookId),
  );
  const hasBeenPending = useDebouncedValue(isPending, DISPLAY_DELAY_MS);
  return isPending && hasBeenPending && <Badge label="Pendiente de enviar" icon="cloud-upload" />;
}
