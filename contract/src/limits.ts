const MEGABYTE = 1024 * 1024;

export interface LengthRange {
  min: number;
  max: number;
}

/** Text lengths, in the unit of `countCharacters`. */
export const LENGTHS = {
  email: { min: 3, max: 254 },
  password: { min: 8, max: 200 },
  username: { min: 3, max: 20 },
  displayName: { min: 1, max: 50 },
  bio: { min: 0, max: 300 },
  review: { min: 1, max: 5000 },
  post: { min: 1, max: 1000 },
  question: { min: 10, max: 300 },
  debateDetail: { min: 0, max: 2000 },
  answer: { min: 1, max: 2000 },
  caption: { min: 0, max: 300 },
  title: { min: 1, max: 300 },
  author: { min: 1, max: 120 },
  synopsis: { min: 0, max: 5000 },
  note: { min: 0, max: 500 },
  reason: { min: 1, max: 500 },
  tagName: { min: 2, max: 50 },
  tagDescription: { min: 1, max: 200 },
  search: { min: 0, max: 200 },
} as const satisfies Record<string, LengthRange>;

export const LIMITS = {
  pageSize: 30,
  libraryPageSize: 5000,
  writesPerMinute: 30,
  authorsPerBook: 20,
  tagsPerList: 120,
  pagesPerBook: 20_000,
  readingsPerEntry: 100,
  pendingSuggestions: 10,
  reportsToHide: 3,
  ratingsForBestRated: 5,
  exactResultCount: 2000,
  videoSeconds: 180,
  videoBytes: 1536 * MEGABYTE,
  imageBytes: 10 * MEGABYTE,
  imagePixels: 50_000_000,
  importBytes: 10 * MEGABYTE,
  importRows: 20_000,
} as const;
