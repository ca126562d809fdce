import { object, type InferType } from 'yup';
import { booleanField } from './fields';
import type { ReadingStatus } from './library';

export const IMPORT_TOO_LARGE_MESSAGE = 'El archivo pesa más de 10 MB, el máximo para importar.';

export type ImportSource = 'goodreads' | 'storygraph' | 'solapa';

export interface LineMessage {
  line: number;
  message: string;
}

export interface ImportReport {
  source: ImportSource;
  /** Rows that added an entry, a rating or a review. */
  imported: number;
  /** Rows whose book is not in the catalogue. */
  waiting: number;
  /** Rows that added nothing, because the reader already has that data. */
  unchanged: number;
  failed: LineMessage[];
  /** Valid rows by shelf. */
  statusCounts: Record<ReadingStatus, number>;
  /** Valid rows that carry a review. */
  reviewCount: number;
  /** How values without an exact equivalent were interpreted. */
  notices: string[];
}

/** An imported book that joins the reader's shelves once the catalogue has it. */
export interface WaitingBook {
  id: string;
  title: string;
  authors: string[];
  isbn13: string | null;
  status: ReadingStatus | null;
}

export const importOptionsSchema = object({
  preview: booleanField().default(false),
  publishReviews: booleanField().default(false),
});
export type ImportOptions = InferType<typeof importOptionsSchema>;
