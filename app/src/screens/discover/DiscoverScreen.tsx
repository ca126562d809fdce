import { TabScreen, Toolbar } from '../../components/Screen';
import { SearchField } from '../../components/ui';
import { BrowseView } from './BrowseView';
import { SearchResults } from './SearchResults';
import { useDiscoverSearch } from './useDiscoverSearch';

export function DiscoverScreen() {
  const search = useDiscoverSearch();
  return (
    <TabScreen title="Descubrir">
      <Toolbar>
        <SearchField label="Título, autor o ISBN" value={search.text} onChange={search.setText} />
      </Toolbar>
      {search.isBrowsing ? <BrowseView search={search} /> : <SearchResults search={search} />}
    </TabScreen>
  );
}
