import type { LibraryEntry } from '@solapa/contract';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { BookLine, describeBook } from '../../components/book/BookLine';
import { Cover } from '../../components/book/Cover';
import { describeProgress, getProgressFraction } from '../../components/status/entryProgress';
import { PendingBadge } from '../../components/status/PendingBadge';
import { useStatusActions } from '../../components/status/useStatusActions';
import {
  Column,
  IconButton,
  ProgressBar,
  RowCard,
  Stars,
  Text,
  Touchable,
} from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

export const GRID_COLUMN_COUNT = 3;

function StatusMenuButton({ entry }: { entry: LibraryEntry }) {
  const { openStatusSheet } = useStatusActions(entry.book, entry);
  return (
    <IconButton
      label={`Cambiar el estado de ${entry.book.title}`}
      icon="ellipsis-vertical"
      variant="plain"
      onPress={openStatusSheet}
    />
  );
}

export const EntryCard = memo(function EntryCard({
  entry,
  isOwn,
}: {
  entry: LibraryEntry;
  isOwn: boolean;
}) {
  const progress = describeProgress(entry);
  const fraction = entry.status === 'reading' ? getProgressFraction(entry) : null;
  return (
    <RowCard action={isOwn && <StatusMenuButton entry={entry} />}>
      <BookLine book={entry.book} spokenDetail={progress}>
        {fraction !== null && <ProgressBar color="reading" fraction={fraction} />}
        {entry.stars !== null && entry.status !== 'reading' && <Stars value={entry.stars} />}
        <Text variant="small" color="quiet">
          {progress}
        </Text>
        {isOwn && <PendingBadge bookId={entry.bookId} />}
      </BookLine>
    </RowCard>
  );
});

export function EntryCover({ entry: { book } }: { entry: LibraryEntry }) {
  const navigation = useAppNavigation();
  const columnWidth = (useWindowDimensions().width - 2 * SPACING.lg) / GRID_COLUMN_COUNT;
  return (
    <Column align="center" style={{ width: columnWidth }}>
      <Touchable
        role="link"
        label={describeBook(book)}
        onPress={() => navigation.navigate('Book', { bookId: book.id })}
      >
        <Cover book={book} width={columnWidth - SPACING.sm} />
      </Touchable>
    </Column>
  );
}
