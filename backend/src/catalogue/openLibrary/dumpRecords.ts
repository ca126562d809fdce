import { LENGTHS, LIMITS, toIsbn13 } from '@solapa/contract';
import { createBookRecord, type BookRecord } from '../bookRecord';
import { parseTitle, toTitleKey } from '../workIdentity';
import type { DumpRecord } from './dumpFile';
import { readList, readProperty, readReference, readText, readYear } from './recordFields';
import { mapSubjectsToGenres } from './subjects';

/** ISBN registration groups of Spain and of Spanish-speaking America. */
const SPANISH_ISBN_GROUP =
  /^(978(84|607|968|970|950|987|631|956|958|628|959|980|612|9972|9942|9978|9915|9974|9917|9954|99905|99954|99974|9930|9968|9977|9929|99922|99939|99923|99961|99983|99924|99964|99925|99953|99967|99926|99979|9945|99934|9962)|97913)/;

/** What an edition or a work contributes to a book. */
export interface WorkFacts {
  title: string | null;
  isbns: string[];
  year: number | null;
  pages: number | null;
  genres: string[];
}

export function readIsbns(edition: DumpRecord): string[] {
  return [...readList(edition.isbn_13), ...readList(edition.isbn_10)].flatMap(
    isbn => (typeof isbn === 'string' && toIsbn13(isbn)) || [],
  );
}

/** By its stated languages or, when it states none, by its ISBN's group. */
export function isSpanishEdition(edition: DumpRecord): boolean {
  const languages = readList(edition.languages).map(language => readProperty(language, 'key'));
  if (languages.length > 0) return languages.includes('/languages/spa');
  return readIsbns(edition).some(isbn => SPANISH_ISBN_GROUP.test(isbn));
}

/** An edition without a work stands for its own. */
export function readWorkId(edition: DumpRecord): string | null {
  return readReference(readList(edition.works)[0]) ?? readReference(edition.key);
}

export function readAuthorIds(record: DumpRecord): string[] {
  return readList(record.authors)
    .flatMap(author => readReference(author) ?? [])
    .slice(0, LIMITS.authorsPerBook);
}

export function readWorkFacts(record: DumpRecord): WorkFacts {
  const pages = record.number_of_pages;
  const hasPages =
    typeof pages === 'number' &&
    Number.isInteger(pages) &&
    pages > 0 &&
    pages <= LIMITS.pagesPerBook;
  return {
    title: readText(record.title, LENGTHS.title),
    isbns: readIsbns(record),
    year: readYear(record.first_publish_date ?? record.publish_date),
    pages: hasPages ? pages : null,
    genres: mapSubjectsToGenres(readList(record.subjects)),
  };
}

export interface WorkPart extends WorkFacts {
  role: 'spanishEdition' | 'work' | 'otherEdition';
  authors: string[];
}

/** Returns null for a work without a title or without a known author. */
export function assembleBook(
  workId: string,
  parts: WorkPart[],
  knownGenres: Set<string>,
): BookRecord | null {
  const editions = parts.filter(part => part.role === 'spanishEdition');
  const work = parts.find(part => part.role === 'work');
  const rawTitle = editions.find(edition => edition.title)?.title ?? work?.title;
  // The work's authors come first, because an edition often lists its translator among them.
  const authors = [work, ...editions].find(part => part?.authors.length)?.authors;
  if (editions.length === 0 || !rawTitle || !authors) return null;

  const parsedTitle = parseTitle(rawTitle);
  const workTitle = work?.title ? parseTitle(work.title).title : null;
  const years = parts.flatMap(part => part.year ?? []);
  return createBookRecord({
    ...parsedTitle,
    authors,
    externalId: workId,
    originalTitle:
      workTitle && toTitleKey(workTitle) !== toTitleKey(parsedTitle.title) ? workTitle : null,
    isbns: [...new Set([...editions, ...parts].flatMap(part => part.isbns))],
    year: years.length > 0 ? Math.min(...years) : null,
    pages: editions.find(edition => edition.pages)?.pages ?? null,
    genres: [...new Set(parts.flatMap(part => part.genres))].filter(genre =>
      knownGenres.has(genre),
    ),
  });
}
