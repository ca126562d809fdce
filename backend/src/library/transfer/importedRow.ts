import type { ReadingState, Timestamp } from '@solapa/contract';
import type { WorkIdentity } from '../../catalogue/workIdentity';

export interface ImportedReview {
  body: string;
  spoiler: boolean;
}

/**
 * One book of an export, whatever its source. `waiting_books.imported_row` stores it as JSON, so a
 * change to this shape needs a migration.
 */
export interface ImportedRow extends WorkIdentity {
  isbns: string[];
  /** Null for a book that is rated or reviewed but on no shelf. */
  entry: (ReadingState & { addedAt: Timestamp | null }) | null;
  stars: number | null;
  review: ImportedReview | null;
}
