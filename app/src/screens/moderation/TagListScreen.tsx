import { Screen } from '../../components/Screen';
import { TagDirectory } from '../../components/tags/TagDirectory';
import { Card, IconButton, ListRow } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

export function TagListScreen({ navigation }: ScreenProps<'TagList'>) {
  return (
    <Screen
      title="Géneros y tropos"
      actions={
        <IconButton
          label="Agregar un género o un tropo"
          icon="plus"
          onPress={() => navigation.navigate('TagEditor', {})}
        />
      }
    >
      <TagDirectory
        renderTag={tag => (
          <Card compact>
            <ListRow
              label={tag.name}
              detail={tag.description}
              navigates
              onPress={() => navigation.navigate('TagEditor', { tag })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
