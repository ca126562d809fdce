import type { LibraryEntry } from '@solapa/contract';
import { useState } from 'react';
import { BookIdentity } from '../../components/book/BookLine';
import { Button, openOverlay, Row, Sheet } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';

function drawEntry(entries: LibraryEntry[], previous?: LibraryEntry): LibraryEntry | undefined {
  const candidates = entries.filter(entry => entry !== previous);
  return candidates[Math.floor(Math.random() * candidates.length)];
}

function RandomPickSheet({
  entries,
  onAccept,
}: {
  entries: LibraryEntry[];
  onAccept: (bookId: string) => void;
}) {
  const [entry, setEntry] = useState(() => drawEntry(entries));
  if (!entry) return null;
  return (
    <Sheet title="Tu próxima lectura">
      <BookIdentity book={entry.book} coverWidth={96} />
      <Row wrap>
        <Button
          label="Otro"
          icon="dices"
          variant="outline"
          fill
          disabled={entries.length < 2}
          onPress={() => setEntry(drawEntry(entries, entry))}
        />
        <Button label="Ver el libro" fill onPress={() => onAccept(entry.bookId)} />
      </Row>
    </Sheet>
  );
}

export function RandomPickButton({ entries }: { entries: LibraryEntry[] }) {
  const navigation = useAppNavigation();
  async function openRandomPick() {
    const bookId = await openOverlay<string>(close => (
      <RandomPickSheet entries={entries} onAccept={close} />
    ));
    if (bookId) navigation.navigate('Book', { bookId });
  }
  return (
    <Button label="Elegí por mí" icon="dices" variant="ghost" compact onPress={openRandomPick} />
  );
}
