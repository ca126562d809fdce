import {
  buildFacets,
  compareIds,
  compareStrings,
  getWideningFilter,
  matchesTagFilter,
  normalizeText,
  splitWords,
  toSortKey,
  toTitleSortKey,
  type BookFacets,
  type LibraryEntry,
  type ReadingStatus,
  type Tag,
  type TagFilter,
  type TaggedBook,
  type TagKind,
  type TagSample,
} from '@solapa/contract';

/** Computes `derive` once for each book object, since a keystroke or a sort visits thousands. */
function memoizeByBook(derive: (book: TaggedBook) => string): (entry: LibraryEntry) => string {
  const cache = new WeakMap<TaggedBook, string>();
  return ({ book }) => {
    const value = cache.get(book) ?? derive(book);
    cache.set(book, value);
    return value;
  };
}

const getSearchText = memoizeByBook(
  book => ` ${normalizeText([book.title, ...book.authors].join(' '))}`,
);
const getTitleKey = memoizeByBook(book => toTitleSortKey(book.title));
const getAuthorKey = memoizeByBook(book => toSortKey(book.authors[0] ?? ''));

type Comparator = (left: LibraryEntry, right: LibraryEntry) => number;

const compareTitles: Comparator = (left, right) =>
  compareStrings(getTitleKey(left), getTitleKey(right)) || compareIds(left.bookId, right.bookId);

export const SHELF_SORTS = {
  added: {
    label: 'Últimos agregados',
    compare: (left, right) => compareStrings(right.addedAt, left.addedAt),
  },
  title: { label: 'Título', compare: compareTitles },
  author: {
    label: 'Autor',
    compare: (left, right) => compareStrings(getAuthorKey(left), getAuthorKey(right)),
  },
  stars: {
    label: 'Calificación',
    compare: (left, right) => (right.stars ?? 0) - (left.stars ?? 0),
  },
  finished: {
    label: 'Últimos terminados',
    compare: (left, right) => compareStrings(right.finishedAt ?? '', left.finishedAt ?? ''),
  },
} satisfies Record<string, { label: string; compare: Comparator }>;

export type ShelfSort = keyof typeof SHELF_SORTS;

export function sortEntries(entries: LibraryEntry[], sort: ShelfSort): LibraryEntry[] {
  return [...entries].sort(
    (left, right) => SHELF_SORTS[sort].compare(left, right) || compareTitles(left, right),
  );
}

/** Keeps the entries whose title or authors have a word starting with each word of `text`. */
export function searchEntries(entries: LibraryEntry[], text: string): LibraryEntry[] {
  const needles = splitWords(text).map(word => ` ${word}`);
  return entries.filter(entry => needles.every(needle => getSearchText(entry).includes(needle)));
}

export function countByStatus(entries: LibraryEntry[]): Record<ReadingStatus, number> {
  const counts = { want: 0, reading: 0, read: 0, dnf: 0 };
  for (const { status } of entries) counts[status]++;
  return counts;
}

export function countTags(books: TaggedBook[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { genres, tropes } of books) {
    for (const tagId of [...genres, ...tropes]) counts[tagId] = (counts[tagId] ?? 0) + 1;
  }
  return counts;
}

export function countShelfFacets(
  entries: LibraryEntry[],
  filter: TagFilter,
  tags: Tag[],
): BookFacets {
  function sampleTags(sampleFilter: TagFilter): TagSample {
    const books = entries
      .map(entry => entry.book)
      .filter(book => matchesTagFilter(book, sampleFilter));
    return { size: books.length, counts: countTags(books), isComplete: true };
  }
  function sampleAdditions(kind: TagKind) {
    const wideningFilter = getWideningFilter(filter, kind);
    return wideningFilter && sampleTags(wideningFilter);
  }
  return buildFacets(tags, sampleTags(filter), {
    genre: sampleAdditions('genre'),
    trope: sampleAdditions('trope'),
  });
}
