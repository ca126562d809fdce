import { SolapaError, type BookInput } from '@solapa/contract';
import { createBookRecord, type BookRecord } from '../catalogue/bookRecord';
import {
  findBookIdByIsbn,
  findCandidateBooks,
  getStoredBook,
  insertBooks,
  lockCatalogue,
  updateBooks,
} from '../catalogue/bookStore';
import { validateTagIds } from '../catalogue/tags';
import { WorkIndex } from '../catalogue/workIndex';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';
import { runTransaction } from '../database/transaction';
import { shelveWaitingBooks } from '../library/transfer/waitingBooks';

/** Runs `write` under the catalogue's lock, then shelves the imports that were waiting for its book. */
export async function writeBook(
  db: Database,
  write: (transaction: Database) => Promise<string>,
): Promise<string> {
  const bookId = await runTransaction(db, async transaction => {
    await lockCatalogue(transaction);
    return write(transaction);
  });
  await shelveWaitingBooks(db, bookId);
  return bookId;
}

async function validateTags(transaction: Database, { genres, tropes }: Partial<BookInput>) {
  await validateTagIds(transaction, 'genre', genres, 'genres');
  await validateTagIds(transaction, 'trope', tropes, 'tropes');
}

/** Inserts the book, unless the catalogue has the same work by ISBN or by title and author. */
export async function findOrInsertBook(
  transaction: Database,
  { isbn13, ...details }: BookInput & Partial<Pick<BookRecord, 'coverId'>>,
): Promise<{ bookId: string; isNew: boolean }> {
  await validateTags(transaction, details);
  const record = createBookRecord({
    ...details,
    isbns: isbn13 ? [isbn13] : [],
    editedByModerator: true,
  });
  const index = new WorkIndex(await findCandidateBooks(transaction, [record]));
  const existing = index.findByIdentifier(record.isbns) ?? index.findByTitleAndAuthor(record)[0];
  if (existing) return { bookId: existing.id, isNew: false };

  const [book] = await insertBooks(transaction, [record]);
  return { bookId: requireFound(book).id, isNew: true };
}

export function addBook(db: Database, input: BookInput): Promise<string> {
  return writeBook(db, async transaction => {
    const { bookId, isNew } = await findOrInsertBook(transaction, input);
    if (!isNew) throw new SolapaError('book_exists', { bookId });
    return bookId;
  });
}

/** A given `isbn13` replaces the main ISBN, or removes it if null; the book's other ISBNs stay. */
function replaceMainIsbn(isbns: string[], isbn13: string | null | undefined): string[] {
  if (isbn13 === undefined) return isbns;
  if (isbn13 === null) return isbns.slice(1);
  return [...new Set([isbn13, ...(isbns.includes(isbn13) ? isbns : isbns.slice(1))])];
}

export function editBook(
  db: Database,
  bookId: string,
  { isbn13, ...details }: Partial<BookInput>,
): Promise<string> {
  return writeBook(db, async transaction => {
    const book = await getStoredBook(transaction, bookId);
    await validateTags(transaction, details);
    const isbnOwnerId = await findBookIdByIsbn(transaction, isbn13);
    if (isbnOwnerId && isbnOwnerId !== bookId) {
      throw new SolapaError('book_exists', {
        bookId: isbnOwnerId,
        message: 'Ese ISBN ya es de otro libro.',
      });
    }
    await updateBooks(transaction, [
      { ...book, ...details, isbns: replaceMainIsbn(book.isbns, isbn13), editedByModerator: true },
    ]);
    return bookId;
  });
}

export function setBookCover(
  db: Database,
  bookId: string,
  coverId: string | null,
): Promise<string> {
  return writeBook(db, async transaction => {
    await updateBooks(transaction, [{ ...(await getStoredBook(transaction, bookId)), coverId }]);
    return bookId;
  });
}
