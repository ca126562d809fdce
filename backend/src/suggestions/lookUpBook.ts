import { setTimeout as delay } from 'node:timers/promises';
import {
  createFieldError,
  hasErrorCode,
  SolapaError,
  type BookLookupQuery,
  type BookLookupResult,
} from '@solapa/contract';
import type { Context } from '../context';
import { storeImage } from '../media/images';
import { toImageUrl } from '../media/mediaUrls';

const MAX_THROTTLE_WAIT_SECONDS = 3;

/** Keeps all processes together within the request rate that the source asks for. */
async function waitForSourceQuota({ rateLimits }: Context) {
  for (let waitedSeconds = 0; ; waitedSeconds++) {
    try {
      return await rateLimits.consume('lookupSource', 'all');
    } catch (error) {
      if (!hasErrorCode(error, 'rate_limited') || waitedSeconds === MAX_THROTTLE_WAIT_SECONDS)
        throw error;
      await delay(1000);
    }
  }
}

async function findExternalBook(context: Context, { isbn, title, author }: BookLookupQuery) {
  const { bookLookup, logger } = context;
  try {
    await waitForSourceQuota(context);
    return await (isbn
      ? bookLookup.findByIsbn(isbn)
      : bookLookup.findByTitle(title ?? '', author ?? null));
  } catch (error) {
    logger.warn({ err: error }, 'Book look-up failed');
    throw new SolapaError('lookup_unavailable');
  }
}

/** A cover that cannot be fetched or decoded is left out. */
async function storeCover({ bookLookup, media, logger }: Context, externalCoverId: number) {
  try {
    return await storeImage(
      media,
      await bookLookup.fetchCover(externalCoverId),
      'cover',
      `lookup-${externalCoverId}`,
    );
  } catch (error) {
    logger.warn({ err: error }, 'Cover download failed');
    return null;
  }
}

export async function lookUpBook(
  context: Context,
  query: BookLookupQuery,
): Promise<BookLookupResult> {
  if (!query.isbn && !query.title)
    throw createFieldError('isbn', 'invalid_input', 'Escribí un ISBN o un título.');
  const book = await findExternalBook(context, query);
  if (!book)
    throw new SolapaError('not_found', {
      message: 'No encontramos los datos de ese libro. Podés escribirlos vos.',
    });

  const coverId = book.coverId === null ? null : await storeCover(context, book.coverId);
  return {
    title: book.title,
    authors: book.authors,
    year: book.year,
    coverId,
    coverUrl: toImageUrl(coverId),
  };
}
