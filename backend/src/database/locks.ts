/** First keys of the two-key advisory locks, listed together so that they cannot collide. */
export const ADVISORY_LOCKS = {
  migrations: 1,
  catalogue: 2,
  readerPair: 3,
  videoProcessing: 4,
} as const;
