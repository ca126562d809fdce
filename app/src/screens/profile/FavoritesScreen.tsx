import { FavoritesForm } from '../../components/tags/FavoritesForm';
import { useScope } from '../../context/runtime';
import type { ScreenProps } from '../../navigation/routes';

export function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>) {
  const discoverStore = useScope().filters.discover;
  function applyFavorites() {
    discoverStore.setState(discoverStore.getInitialState());
    navigation.goBack();
  }
  return <FavoritesForm title="Tus favoritos" saveLabel="Guardar" onSaved={applyFavorites} />;
}
