import { BookIdentity } from '../../components/book/BookLine';
import { ReadingControls } from '../../components/status/ReadingControls';
import { Card } from '../../components/ui';
import { useLibraryEntry } from '../../hooks/useLibrary';

/** A shelved book can be updated and rated even if its page was never loaded. */
export function OfflineEntryCard({ bookId }: { bookId: string }) {
  const entry = useLibraryEntry(bookId);
  if (!entry) return null;
  return (
    <Card>
      <BookIdentity book={entry.book} />
      <ReadingControls book={entry.book} stars={entry.stars} />
    </Card>
  );
}
