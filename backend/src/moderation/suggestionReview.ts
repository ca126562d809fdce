import { SolapaError, type ApprovalInput, type Suggestion } from '@solapa/contract';
import type { Selectable, Updateable } from 'kysely';
import { findBookIdByIsbn, getStoredBook, updateBooks } from '../catalogue/bookStore';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';
import type { SuggestionsTable } from '../database/tables';
import { runTransaction } from '../database/transaction';
import { notifySuggestionResult } from '../notifications/delivery';
import { getSuggestion } from '../suggestions/suggestions';
import { findOrInsertBook, writeBook } from './bookEditing';

type SuggestionRow = Selectable<SuggestionsTable>;

/** Of two moderators acting at once, the second waits here and then finds it resolved. */
async function lockPendingSuggestion(
  transaction: Database,
  suggestionId: string,
): Promise<SuggestionRow> {
  const suggestion = requireFound(
    await transaction
      .selectFrom('suggestions')
      .selectAll()
      .where('id', '=', suggestionId)
      .forUpdate()
      .executeTakeFirst(),
  );
  if (suggestion.state !== 'pending') throw new SolapaError('already_resolved');
  return suggestion;
}

async function recordResult(
  transaction: Database,
  suggestion: SuggestionRow,
  result: Updateable<SuggestionsTable>,
) {
  await transaction
    .updateTable('suggestions')
    .set(result)
    .where('id', '=', suggestion.id)
    .execute();
  await notifySuggestionResult(transaction, suggestion.user_id, suggestion.id);
}

/** The book gains the suggested edition's ISBN, so that searching for it finds the book. */
async function mergeIntoBook(
  transaction: Database,
  suggestion: SuggestionRow,
  bookId: string,
  isbn13: string | null,
) {
  const book = await getStoredBook(transaction, bookId);
  if (isbn13 && !(await findBookIdByIsbn(transaction, isbn13))) {
    await updateBooks(transaction, [{ ...book, isbns: [...book.isbns, isbn13] }]);
  }
  await recordResult(transaction, suggestion, { state: 'merged', book_id: bookId });
}

/** Creates the book, or merges the suggestion when the catalogue has gained that work meanwhile. */
export async function approveSuggestion(
  db: Database,
  suggestionId: string,
  input: ApprovalInput,
): Promise<Suggestion> {
  await writeBook(db, async transaction => {
    const suggestion = await lockPendingSuggestion(transaction, suggestionId);
    const {
      title = suggestion.title,
      authors = suggestion.authors,
      isbn13 = suggestion.isbn13,
      year = suggestion.year,
    } = input;
    const { bookId, isNew } = await findOrInsertBook(transaction, {
      ...input,
      title,
      authors,
      isbn13,
      year,
      coverId: suggestion.cover_id,
    });

    if (isNew) await recordResult(transaction, suggestion, { state: 'approved', book_id: bookId });
    else await mergeIntoBook(transaction, suggestion, bookId, isbn13);
    return bookId;
  });
  return getSuggestion(db, suggestionId);
}

export async function mergeSuggestion(
  db: Database,
  suggestionId: string,
  bookId: string,
): Promise<Suggestion> {
  await writeBook(db, async transaction => {
    const suggestion = await lockPendingSuggestion(transaction, suggestionId);
    await mergeIntoBook(transaction, suggestion, bookId, suggestion.isbn13);
    return bookId;
  });
  return getSuggestion(db, suggestionId);
}

export async function rejectSuggestion(
  db: Database,
  suggestionId: string,
  reason: string,
): Promise<Suggestion> {
  await runTransaction(db, async transaction => {
    await recordResult(transaction, await lockPendingSuggestion(transaction, suggestionId), {
      state: 'rejected',
      reason,
    });
  });
  return getSuggestion(db, suggestionId);
}
