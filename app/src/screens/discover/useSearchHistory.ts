import { normalizeText } from '@solapa/contract';
import { useEffect } from 'react';
import { useRuntime, useScope } from '../../context/runtime';

const SETTLE_DELAY_MS = 1500;
const MAX_RECENT_SEARCHES = 8;

/** Terms that `term` extends were only steps on the way to it. */
function addRecentTerm(terms: string[], term: string): string[] {
  const unrelatedTerms = terms.filter(
    earlier => !normalizeText(term).startsWith(normalizeText(earlier)),
  );
  return [term, ...unrelatedTerms].slice(0, MAX_RECENT_SEARCHES);
}

/** Records `term` once it has stayed unchanged with its results. Pass '' while they are loading. */
export function useSearchHistory(
  term: string,
  { hasResults, hasFilters }: { hasResults: boolean; hasFilters: boolean },
): void {
  const { usage } = useRuntime();
  const { recentSearches } = useScope();
  useEffect(() => {
    if (term.length < 2) return;
    const timer = setTimeout(() => {
      if (hasResults)
        recentSearches.setState(({ terms }) => ({ terms: addRecentTerm(terms, term) }));
      // With filters on, finding nothing does not mean that the catalogue lacks the book.
      if (hasResults || !hasFilters) usage.recordSearch(term, hasResults);
    }, SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [term, hasResults, hasFilters, recentSearches, usage]);
}
