import {
  compareStrings,
  LIMITS,
  matchesTagFilter,
  normalizeText,
  splitWords,
  toTitleSortKey,
} from '@solapa/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listTypoVariants } from '../src/catalogue/search/typos';
import { startTestBackend } from './support/testBackend';

const { visitor, createBooks, query } = await startTestBackend();

const WORDS = [
  'el',
  'la',
  'de',
  'casa',
  'cosa',
  'casas',
  'mar',
  'mal',
  'niño',
  'ñandú',
  'nube',
  'sombra',
  'sombrero',
  'viento',
];
const GENRES = ['romance', 'terror', 'poesia'];
const TROPES = ['fae', 'mafia', 'vecinos'];

const words = maxLength =>
  fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength }).map(list => list.join(' '));
const bookValues = fc.record({
  title: words(3),
  authors: fc.constantFrom(['Ana Paz'], ['Luis Mar'], ['Eva Sol']),
  year: fc.option(fc.integer({ min: 2000, max: 2003 })),
  genres: fc.subarray(GENRES),
  tropes: fc.subarray(TROPES),
  ratingCount: fc.integer({ min: 0, max: 7 }),
  stars: fc.integer({ min: 1, max: 5 }),
});
const searchQuery = fc.record({
  q: fc.oneof(
    fc.constant(''),
    words(2),
    words(2).map(text => text.slice(0, -1)),
    words(2).map(text => text.replace('a', 'e')),
  ),
  genres: fc.subarray(GENRES, { maxLength: 2 }),
  tropes: fc.subarray(TROPES, { maxLength: 2 }),
  exclude: fc.subarray([...GENRES, ...TROPES], { maxLength: 1 }),
  tropeMatch: fc.constantFrom('all', 'any'),
  sort: fc.constantFrom('relevance', 'most_rated', 'best_rated', 'newest', 'title'),
});

const books = await createBooks(fc.sample(bookValues, 300));
for (const { id, ratingCount, stars } of books) {
  await query('update books set rating_count = $2, rating_sum = $3 where id = $1', [
    id,
    ratingCount,
    ratingCount * stars,
  ]);
}

function createTextMatcher(text, forgivesTypos) {
  const matchers = splitWords(text).map((typed, index, all) => {
    const edits = forgivesTypos ? listTypoVariants(typed) : [];
    const prefixes =
      index < all.length - 1
        ? []
        : [typed, ...edits.filter(edit => Math.min(edit.length, typed.length) >= 5)];
    return word =>
      word === typed || edits.includes(word) || prefixes.some(prefix => word.startsWith(prefix));
  });
  const matches = new Set(
    books.filter(book =>
      matchers.every(matcher => splitWords(`${book.title} ${book.authors}`).some(matcher)),
    ),
  );
  return book => matches.has(book);
}

function searchNaively(filter) {
  const matchesAsTyped = createTextMatcher(filter.q, false);
  const matchesText = createTextMatcher(
    filter.q,
    books.filter(matchesAsTyped).length < LIMITS.pageSize,
  );
  const getTier = book =>
    Number(normalizeText(book.title) !== normalizeText(filter.q)) + Number(!matchesAsTyped(book));
  const getScore = book => (book.ratingCount >= LIMITS.ratingsForBestRated ? book.stars : 0);
  const comparators = {
    relevance: (left, right) =>
      getTier(left) - getTier(right) || right.ratingCount - left.ratingCount,
    most_rated: (left, right) => right.ratingCount - left.ratingCount,
    best_rated: (left, right) => getScore(right) - getScore(left),
    newest: (left, right) => (right.year ?? 0) - (left.year ?? 0),
    title: (left, right) => compareStrings(toTitleSortKey(left.title), toTitleSortKey(right.title)),
  };
  return books
    .filter(book => matchesText(book) && matchesTagFilter(book, filter))
    .sort(comparators[filter.sort]);
}

test('paged results equal a naive filter and sort', async () => {
  await fc.assert(
    fc.asyncProperty(searchQuery, async filter => {
      const actual = await visitor.getAll(`/books?${new URLSearchParams(filter)}`);
      expect(actual.map(book => book.id)).toEqual(searchNaively(filter).map(book => book.id));
    }),
    { numRuns: 150 },
  );
});

test("each chip's count is the number of books that selecting it leaves", async () => {
  await fc.assert(
    fc.asyncProperty(searchQuery, async filter => {
      const { total, counts } = await visitor.get(`/books/facets?${new URLSearchParams(filter)}`);
      expect(total).toBe(searchNaively(filter).length);
      for (const tagId of [...GENRES, ...TROPES]) {
        const group = GENRES.includes(tagId) ? 'genres' : 'tropes';
        expect(counts[tagId] ?? 0).toBe(
          searchNaively({ ...filter, [group]: [...filter[group], tagId] }).length,
        );
      }
    }),
    { numRuns: 50 },
  );
});

test('counts beyond the limit are marked as lower bounds', async () => {
  await createBooks(Array.from({ length: 2100 }, () => ({ genres: ['clasicos'] })));
  expect(await visitor.get('/books/facets?genres=clasicos')).toMatchObject({
    total: 2000,
    totalExact: false,
  });
});
