import type { BookContentKind, BookQuery } from '@solapa/contract';

/** A key that is a prefix of others invalidates them all. */
export const queryKeys = {
  all: [],
  account: ['account'],
  serviceInfo: ['serviceInfo'],
  tags: ['tags'],
  library: ['library'],
  goals: ['goals'],
  waitingBooks: ['waitingBooks'],
  feed: ['feed'],
  notifications: ['notifications'],
  followedDebates: ['followedDebates'],
  suggestions: ['suggestions'],
  moderation: (list: string) => ['moderation', list],

  favoritesFilter: (tagIds: string[]) => ['search', 'favorites', tagIds],
  searchResults: (query: Partial<BookQuery>) => ['search', 'results', query],
  searchFacets: (query: Partial<BookQuery>) => ['search', 'facets', query],

  book: (bookId: string) => ['book', bookId],
  bookContents: (bookId: string, kind: BookContentKind) => ['book', bookId, kind],
  bookRatings: (bookId: string, stars?: number) => ['book', bookId, 'ratings', stars],

  debate: (debateId: string) => ['debate', debateId],
  threads: (debateId: string) => ['thread', debateId],
  thread: (debateId: string, anchorId: string | null) => ['thread', debateId, anchorId],

  readers: ['readers'],
  reader: (readerId: string, resource = 'profile') => ['readers', readerId, resource],
  readerSearch: (text: string) => ['readers', 'search', text],
  blockedReaders: ['readers', 'blocked'],
} as const;
