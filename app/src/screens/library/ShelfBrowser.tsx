import {
  EMPTY_TAG_FILTER,
  formatCount,
  READING_STATUSES,
  STATUS_LABELS,
  type LibraryEntry,
} from '@solapa/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { Toolbar } from '../../components/Screen';
import { SortButton } from '../../components/SortButton';
import { StatusTiles } from '../../components/status/StatusTiles';
import { FilterChips } from '../../components/tags/FilterChips';
import { Button, IconButton, Row, SearchField, StateMessage } from '../../components/ui';
import { VirtualList } from '../../components/VirtualList';
import type { ShelfQuery } from '../../services/session/filterStores';
import { listFilterTagIds } from '../../utils/tags';
import { EntryCard, EntryCover, GRID_COLUMN_COUNT } from './EntryCard';
import { RandomPickButton } from './RandomPickButton';
import { countByStatus, searchEntries, SHELF_SORTS, type ShelfSort } from './shelves';
import { useShelf } from './useShelf';

const SORT_OPTIONS = Object.keys(SHELF_SORTS) as ShelfSort[];

const getEntryKey = (entry: LibraryEntry) => entry.bookId;

interface ShelfBrowserProps {
  entries: LibraryEntry[];
  query: ShelfQuery;
  onQueryChange: (changes: Partial<ShelfQuery>) => void;
  onRefresh: () => Promise<unknown>;
  emptyShelf: ReactNode;
  /** What only the library's owner gets. */
  owner?: { onOpenFilters: () => void; footer: ReactNode };
}

function NoMatches({ entries, query, onQueryChange }: ShelfBrowserProps) {
  const counts = countByStatus(query.text ? searchEntries(entries, query.text) : []);
  return (
    <StateMessage
      icon="search-x"
      title="Sin resultados"
      message="Ningún libro de este estante coincide."
    >
      {READING_STATUSES.filter(status => status !== query.status && counts[status] > 0).map(
        status => (
          <Button
            key={status}
            label={`Ver ${formatCount(counts[status], 'libro')} en ${STATUS_LABELS[status]}`}
            onPress={() => onQueryChange({ status, filter: EMPTY_TAG_FILTER })}
          />
        ),
      )}
      <Button
        label="Ver todo el estante"
        variant="outline"
        onPress={() => onQueryChange({ text: '', filter: EMPTY_TAG_FILTER })}
      />
    </StateMessage>
  );
}

export function ShelfBrowser(props: ShelfBrowserProps) {
  const { entries, query, onQueryChange, onRefresh, emptyShelf, owner } = props;
  const [sort, setSort] = useState<ShelfSort>('added');
  const [isGrid, setIsGrid] = useState(false);
  const { status, counts, results, facets } = useShelf(entries, query, sort);
  const hasFilters = listFilterTagIds(query.filter).length > 0;

  // The default shelf is fixed once, so that moving a book does not switch shelves.
  useEffect(() => {
    if (query.status === null && entries.length > 0) onQueryChange({ status });
  }, [query.status, entries.length, status, onQueryChange]);

  const header = counts[status] > 0 && (
    <>
      <FilterChips
        filter={query.filter}
        facets={facets}
        suggestionCount={hasFilters ? 2 : 0}
        onChange={filter => onQueryChange({ filter })}
      />
      <Row gap="none" justify="space-between" wrap>
        <SortButton labels={SHELF_SORTS} options={SORT_OPTIONS} value={sort} onChange={setSort} />
        {owner && status === 'want' && results.length > 0 && <RandomPickButton entries={results} />}
      </Row>
    </>
  );

  return (
    <>
      <Toolbar>
        <StatusTiles
          counts={counts}
          selectedStatus={status}
          onSelect={selected => onQueryChange({ status: selected })}
        />
        <Row>
          <SearchField
            compact
            label={owner ? 'Buscar en tus libros' : 'Buscar en sus libros'}
            value={query.text}
            onChange={text => onQueryChange({ text })}
          />
          {owner && (
            <IconButton
              label="Filtros"
              icon="sliders-horizontal"
              variant={hasFilters ? 'filled' : 'outline'}
              onPress={owner.onOpenFilters}
            />
          )}
          <IconButton
            label={isGrid ? 'Ver como lista' : 'Ver portadas'}
            icon={isGrid ? 'list' : 'layout-grid'}
            onPress={() => setIsGrid(!isGrid)}
          />
        </Row>
      </Toolbar>
      <VirtualList
        key={isGrid ? 'grid' : 'list'}
        items={results}
        getKey={getEntryKey}
        numColumns={isGrid ? GRID_COLUMN_COUNT : 1}
        scrollResetKey={JSON.stringify([query, sort])}
        renderItem={entry =>
          isGrid ? (
            <EntryCover entry={entry} />
          ) : (
            <EntryCard entry={entry} isOwn={owner !== undefined} />
          )
        }
        header={header}
        footer={results.length > 0 && owner?.footer}
        empty={counts[status] > 0 || query.text ? <NoMatches {...props} /> : emptyShelf}
        onRefresh={onRefresh}
      />
    </>
  );
}
