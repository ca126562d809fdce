import { object } from 'yup';
import type { RatingTotals } from './catalogue';
import type { Timestamp } from './dates';
import { integerField, REQUIRED_MESSAGE } from './fields';
import { pageQuerySchema } from './paging';
import type { ReaderSummary } from './readers';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export interface Rating {
  userId: string;
  bookId: string;
  stars: number;
  updatedAt: Timestamp;
  user: ReaderSummary;
}

/** The response to setting or removing a rating. */
export interface RatingResult extends RatingTotals {
  bookId: string;
  stars: number | null;
}

export const starsField = integerField(1, 5);
export const ratingSchema = object({ stars: starsField.defined(REQUIRED_MESSAGE) });
export const ratingListSchema = pageQuerySchema.shape({ stars: starsField });

/** The average to one decimal place, halves rounded up. */
export function formatAverage({
  ratingSum,
  ratingCount,
}: Omit<RatingTotals, 'ratingHist'>): string {
  if (ratingCount === 0) return 'Sin calificaciones';
  return (Math.round((ratingSum * 10) / ratingCount) / 10).toFixed(1);
}

/** The totals after one reader's rating changes. Null stands for no rating. */
export function replaceRating(
  totals: RatingTotals,
  previousStars: number | null,
  nextStars: number | null,
): RatingTotals {
  return {
    ratingSum: totals.ratingSum - (previousStars ?? 0) + (nextStars ?? 0),
    ratingCount: totals.ratingCount - Number(previousStars !== null) + Number(nextStars !== null),
    ratingHist: totals.ratingHist.map(
      (count, index) =>
        count - Number(previousStars === index + 1) + Number(nextStars === index + 1),
    ),
  };
}
