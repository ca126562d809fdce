import type { LibraryEntry } from '@solapa/contract';
import { formatShortDate, toCalendarDate } from '../../utils/dates';

/** Null when the page or the book's length is unknown. */
export function getProgressFraction({ currentPage, book }: LibraryEntry): number | null {
  return currentPage !== null && book.pages ? currentPage / book.pages : null;
}

function describePage({ currentPage, book }: LibraryEntry): string | null {
  if (currentPage === null) return null;
  // The reader's edition may be longer than the catalogue's.
  return book.pages && currentPage <= book.pages
    ? `página ${currentPage} de ${book.pages}`
    : `página ${currentPage}`;
}

/** Such as "Página 96 de 736 · desde el 20 dic". */
export function describeProgress(entry: LibraryEntry): string {
  const { status, startedAt, finishedAt, readings, addedAt } = entry;
  if (status === 'want') return `Agregado el ${formatShortDate(toCalendarDate(new Date(addedAt)))}`;

  const parts =
    status === 'read'
      ? [
          finishedAt ? `terminado el ${formatShortDate(finishedAt)}` : 'sin fecha',
          readings.length > 1 && `${readings.length} lecturas`,
        ]
      : [describePage(entry), startedAt && `desde el ${formatShortDate(startedAt)}`];
  const text = parts.filter(Boolean).join(' · ') || 'sin fecha';
  return text.charAt(0).toUpperCase() + text.slice(1);
}
