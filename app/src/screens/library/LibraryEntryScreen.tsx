import { progressSchema, type LibraryEntry } from '@solapa/contract';
import { Keyboard } from 'react-native';
import { BookInset } from '../../components/book/BookLine';
import { FormTextField } from '../../components/FormFields';
import { ScrollScreen } from '../../components/Screen';
import { describeProgress, getProgressFraction } from '../../components/status/entryProgress';
import { ReadingControls } from '../../components/status/ReadingControls';
import { Button, Card, ProgressBar, StateMessage } from '../../components/ui';
import { useLibraryChanges, useLibraryEntry } from '../../hooks/useLibrary';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { ReadingCard } from './ReadingCard';

function ProgressCard({ entry }: { entry: LibraryEntry }) {
  const enqueueChange = useLibraryChanges();
  const { control, createSubmitHandler } = useSchemaForm(progressSchema, {
    currentPage: String(entry.currentPage ?? ''),
  });
  const fraction = getProgressFraction(entry);
  const submit = createSubmitHandler(({ currentPage }) => {
    enqueueChange(entry.book, { type: 'setPage', currentPage });
    Keyboard.dismiss();
  });

  return (
    <Card>
      <FormTextField
        control={control}
        name="currentPage"
        label="¿Por qué página vas?"
        hint={describeProgress(entry)}
        keyboardType="number-pad"
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      {fraction !== null && <ProgressBar color="reading" fraction={fraction} />}
      <Button label="Guardar la página" variant="outline" onPress={submit} />
    </Card>
  );
}

export function LibraryEntryScreen({ route }: ScreenProps<'LibraryEntry'>) {
  const entry = useLibraryEntry(route.params.bookId);
  return (
    <ScrollScreen title="Tu lectura">
      {entry ? (
        <>
          <BookInset book={entry.book} />
          <ReadingControls book={entry.book} stars={entry.stars} offersDetails={false} />
          {(entry.status === 'reading' || entry.status === 'dnf') && <ProgressCard entry={entry} />}
          {entry.readings
            .map((reading, index) => (
              <ReadingCard key={reading.id} entry={entry} reading={reading} ordinal={index + 1} />
            ))
            .reverse()}
        </>
      ) : (
        <StateMessage
          icon="book-x"
          title="No está en tu biblioteca"
          message="Podés volver a agregarlo desde su página."
        />
      )}
    </ScrollScreen>
  );
}
