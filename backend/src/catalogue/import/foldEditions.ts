import type { BookRecord } from '../bookRecord';
import type { WorkIndex } from '../workIndex';

/** Which side wins when both state a value. */
export type MergePolicy = 'keepExisting' | 'preferIncoming';

/** The title and authors never change, the year is the earliest, and ISBNs accumulate. */
function mergeRecords(
  existing: BookRecord,
  incoming: BookRecord,
  policy: MergePolicy,
): Partial<BookRecord> {
  const identifiers = {
    isbns: [...existing.isbns, ...incoming.isbns],
    externalId: existing.externalId ?? incoming.externalId,
  };
  if (existing.editedByModerator) return identifiers;

  const [preferred, fallback] =
    policy === 'keepExisting' ? [existing, incoming] : [incoming, existing];
  const years = [existing.year, incoming.year].filter(year => year !== null);
  return {
    ...identifiers,
    year: years.length > 0 ? Math.min(...years) : null,
    pages: preferred.pages ?? fallback.pages,
    originalTitle: preferred.originalTitle ?? fallback.originalTitle,
    series: preferred.series ?? fallback.series,
    seriesNumber: preferred.seriesNumber ?? fallback.seriesNumber,
    synopsis: preferred.synopsis ?? fallback.synopsis,
    genres: preferred.genres.length > 0 ? preferred.genres : fallback.genres,
    tropes: preferred.tropes.length > 0 ? preferred.tropes : fallback.tropes,
  };
}

/**
 * Merges each record into the book in `index` that is the same work, mutating that book.
 * Returns the works that `index` did not have, after adding them to it.
 */
export function foldEditions(
  index: WorkIndex<BookRecord>,
  records: BookRecord[],
  policy: MergePolicy,
): BookRecord[] {
  const newWorks: BookRecord[] = [];
  for (const record of records) {
    const work =
      index.findByIdentifier([record.externalId, ...record.isbns]) ??
      index.findByTitleAndAuthor(record)[0];
    const unclaimedIsbns = [...new Set(record.isbns)].filter(
      isbn => !index.findByIdentifier([isbn]),
    );
    const edition = { ...record, isbns: unclaimedIsbns };

    if (work) Object.assign(work, mergeRecords(work, edition, policy));
    else newWorks.push(edition);
    index.add(work ?? edition);
  }
  return newWorks;
}
