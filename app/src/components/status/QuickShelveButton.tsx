import { STATUS_LABELS, type TaggedBook } from '@solapa/contract';
import { useLibraryEntry } from '../../hooks/useLibrary';
import { IconButton } from '../ui';
import { STATUS_STYLES } from './statusStyles';
import { useStatusActions } from './useStatusActions';

/** One tap adds the book to "Quiero leer". On a shelved book it opens the status sheet. */
export function QuickShelveButton({ book }: { book: TaggedBook }) {
  const entry = useLibraryEntry(book.id);
  const { setStatus, openStatusSheet } = useStatusActions(book, entry);
  if (!entry)
    return (
      <IconButton
        label={`Quiero leer ${book.title}`}
        icon="bookmark-plus"
        onPress={() => setStatus('want')}
      />
    );
  return (
    <IconButton
      label={`Estado de ${book.title}: ${STATUS_LABELS[entry.status]}`}
      variant="tinted"
      {...STATUS_STYLES[entry.status]}
      onPress={openStatusSheet}
    />
  );
}
