import { ScrollScreen } from '../../components/Screen';
import { Card, ListRow, Notice } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>) {
  return (
    <ScrollScreen title="Moderación">
      <Card compact>
        <ListRow
          label="Sugerencias"
          detail="Aprobar, unir o rechazar"
          icon="book-plus"
          navigates
          onPress={() => navigation.navigate('SuggestionQueue')}
        />
        <ListRow
          label="Reportes"
          detail="Ocultar o descartar"
          icon="flag"
          navigates
          onPress={() => navigation.navigate('ReportQueue')}
        />
      </Card>
      <Card compact>
        <ListRow
          label="Libros más esperados"
          detail="Los que faltan en las importaciones"
          icon="hourglass"
          navigates
          onPress={() => navigation.navigate('MissingBooks')}
        />
        <ListRow
          label="Búsquedas sin resultados"
          icon="search-x"
          navigates
          onPress={() => navigation.navigate('EmptySearches')}
        />
        <ListRow
          label="Géneros y tropos"
          icon="tags"
          navigates
          onPress={() => navigation.navigate('TagList')}
        />
        <ListRow
          label="Agregar un libro"
          icon="plus"
          navigates
          onPress={() => navigation.navigate('BookEditor', { values: {} })}
        />
      </Card>
      <Notice icon="pencil" message="Para editar un libro, tocá el lápiz en su página." />
    </ScrollScreen>
  );
}
