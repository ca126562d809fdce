export interface ExternalBook {
  title: string;
  authors: string[];
  year: number | null;
  /** The source's own positive integer id for the cover. */
  coverId: number | null;
}

/** An external catalogue. Methods resolve to null for a miss, and reject when the source fails. */
export interface BookLookup {
  findByIsbn(isbn13: string): Promise<ExternalBook | null>;
  findByTitle(title: string, author: string | null): Promise<ExternalBook | null>;
  fetchCover(coverId: number): Promise<Uint8Array>;
}
