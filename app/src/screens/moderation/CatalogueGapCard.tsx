import type { BookInput } from '@solapa/contract';
import { IconButton, RowCard, Text } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';

/** A book that readers want and the catalogue lacks, with a button to add it. */
export function CatalogueGapCard({ book, detail }: { book: Partial<BookInput>; detail: string }) {
  const navigation = useAppNavigation();
  return (
    <RowCard
      action={
        <IconButton
          label={`Agregar ${book.title}`}
          icon="plus"
          onPress={() => navigation.navigate('BookEditor', { values: book })}
        />
      }
    >
      <Text variant="subheading">{book.title}</Text>
      <Text variant="caption" color="quiet">
        {detail}
      </Text>
    </RowCard>
  );
}
