import { STATUS_LABELS, type TaggedBook } from '@solapa/contract';
import { useLibraryChanges, useLibraryEntry } from '../../hooks/useLibrary';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { playLightHaptic } from '../../utils/haptics';
import { Button, Column, Row, StarPicker } from '../ui';
import { PendingBadge } from './PendingBadge';
import { STATUS_STYLES } from './statusStyles';
import { useStatusActions } from './useStatusActions';

interface ReadingControlsProps {
  book: TaggedBook;
  stars: number | null;
  offersDetails?: boolean;
}

function StatusButton({ book, offersDetails }: Omit<ReadingControlsProps, 'stars'>) {
  const entry = useLibraryEntry(book.id);
  const { openStatusSheet } = useStatusActions(book, entry, { offersDetails });
  if (!entry)
    return (
      <Button label="Agregar a mi biblioteca" icon="bookmark-plus" onPress={openStatusSheet} />
    );

  const label = STATUS_LABELS[entry.status];
  return (
    <Button
      label={label}
      accessibilityLabel={`Estado: ${label}`}
      icon={STATUS_STYLES[entry.status].icon}
      trailingIcon="chevron-down"
      onPress={openStatusSheet}
    />
  );
}

/** The reader's own status and rating of a book. */
export function ReadingControls({ book, stars, offersDetails }: ReadingControlsProps) {
  const enqueueChange = useLibraryChanges();
  const requireSignIn = useSignInGuard();

  function rateBook(newStars: number | null) {
    enqueueChange(book, { type: 'rate', stars: newStars });
    playLightHaptic();
  }

  return (
    <Column gap="xs">
      <StatusButton book={book} offersDetails={offersDetails} />
      <Row justify="center">
        <StarPicker value={stars} onChange={requireSignIn(rateBook)} />
      </Row>
      <PendingBadge bookId={book.id} />
    </Column>
  );
}
