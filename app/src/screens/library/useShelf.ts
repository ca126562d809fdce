import { matchesTagFilter, type LibraryEntry } from '@solapa/contract';
import { useMemo } from 'react';
import { useTags } from '../../hooks/useTags';
import type { ShelfQuery } from '../../services/session/filterStores';
import {
  countByStatus,
  countShelfFacets,
  searchEntries,
  sortEntries,
  type ShelfSort,
} from './shelves';

const DEFAULT_SHELF_ORDER = ['reading', 'want', 'read', 'dnf'] as const;

export function useShelf(
  entries: LibraryEntry[],
  { status: selectedStatus, text, filter }: ShelfQuery,
  sort: ShelfSort = 'added',
) {
  const tags = useTags();
  const counts = useMemo(() => countByStatus(entries), [entries]);
  const status =
    selectedStatus ?? DEFAULT_SHELF_ORDER.find(candidate => counts[candidate] > 0) ?? 'want';

  const shelf = useMemo(
    () =>
      sortEntries(
        entries.filter(entry => entry.status === status),
        sort,
      ),
    [entries, status, sort],
  );
  const textMatches = useMemo(() => searchEntries(shelf, text), [shelf, text]);
  const results = useMemo(
    () => textMatches.filter(entry => matchesTagFilter(entry.book, filter)),
    [textMatches, filter],
  );
  const facets = useMemo(
    () => countShelfFacets(textMatches, filter, tags),
    [textMatches, filter, tags],
  );
  return { status, counts, results, facets };
}
