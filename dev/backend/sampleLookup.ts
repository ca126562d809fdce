import type { BookLookup, ExternalBook } from '@solapa/backend/suggestions/bookLookup';
import { normalizeText } from '@solapa/contract';
import sharp from 'sharp';

/** Invented books, by ISBN. */
const SAMPLE_LOOKUP_BOOKS: Record<string, ExternalBook> = {
  '9789870000013': {
    title: 'El faro de las polillas',
    authors: ['Amparo Quiroga'],
    year: 2021,
    coverId: 1,
  },
  '9789870000020': {
    title: 'Inventario de mareas',
    authors: ['Bruno Alcaraz'],
    year: 2018,
    coverId: null,
  },
};

export const sampleLookup: BookLookup = {
  findByIsbn: isbn13 => Promise.resolve(SAMPLE_LOOKUP_BOOKS[isbn13] ?? null),
  findByTitle(title) {
    const matchesTitle = (book: ExternalBook) =>
      normalizeText(book.title).includes(normalizeText(title));
    return Promise.resolve(Object.values(SAMPLE_LOOKUP_BOOKS).find(matchesTitle) ?? null);
  },
  fetchCover: () =>
    sharp({ create: { width: 400, height: 600, channels: 3, background: '#1F4E5F' } })
      .jpeg()
      .toBuffer(),
};
