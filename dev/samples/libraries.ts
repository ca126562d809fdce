import type { Database } from '@solapa/backend/database/connection';
import type { Caller } from '@solapa/backend/http/route';
import { setCurrentPage, setStatus } from '@solapa/backend/library/entries';
import { setGoal } from '@solapa/backend/library/goals';
import { rateBook } from '@solapa/backend/library/ratings';
import { editBook } from '@solapa/backend/moderation/bookEditing';
import { CURRENT_READINGS, POPULAR_TITLES } from './community';
import type { SampleContext } from './sampleContext';

const getDateDaysAgo = (days: number) =>
  new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

/** `seed` decides the dates and the stars. */
async function finishAndRate(db: Database, reader: Caller, bookId: string, seed: number) {
  const daysAgo = 1 + ((seed * 37) % 360);
  await setStatus(db, reader, bookId, {
    status: 'read',
    today: getDateDaysAgo(daysAgo),
    startedAt: getDateDaysAgo(daysAgo + 12),
  });
  await rateBook(db, reader, bookId, [5, 4, 5, 3, 4, 5, 4, 5, 2, 4, 5][seed % 11] ?? null);
}

export async function fillLibraries({
  db,
  readers,
  bookIds,
  getBookId,
}: SampleContext): Promise<void> {
  const popularIds = POPULAR_TITLES.map(getBookId);
  const currentIds = CURRENT_READINGS.map(({ title }) => getBookId(title));
  const today = getDateDaysAgo(1);

  for (const [readerIndex, reader] of Object.values(readers).entries()) {
    const interval = reader === readers.lucia ? 3 : 17;
    for (const [bookIndex, bookId] of bookIds.entries()) {
      const seed = bookIndex + readerIndex * 5;
      if (reader === readers.lucia && currentIds.includes(bookId)) continue;
      if (popularIds.includes(bookId) || seed % (interval * 4) === 0)
        await finishAndRate(db, reader, bookId, seed);
      else if (seed % interval === 0)
        await setStatus(db, reader, bookId, { status: seed % 19 === 0 ? 'dnf' : 'want', today });
    }
  }

  for (const [index, { title, currentPage, pages }] of CURRENT_READINGS.entries()) {
    await editBook(db, getBookId(title), { pages });
    await setStatus(db, readers.lucia, getBookId(title), {
      status: 'reading',
      today: getDateDaysAgo(2 + index * 9),
    });
    await setCurrentPage(db, readers.lucia, getBookId(title), currentPage);
  }
  for (const reader of [readers.malena, readers.ines])
    await setStatus(db, reader, getBookId('Ficciones'), { status: 'reading', reread: true, today });
  await setGoal(db, readers.lucia, { year: new Date().getFullYear(), bookCount: 40 });
}
