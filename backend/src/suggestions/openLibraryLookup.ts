import { LENGTHS, LIMITS } from '@solapa/contract';
import { readList, readProperty, readText, readYear } from '../catalogue/openLibrary/recordFields';
import type { Settings } from '../settings';
import type { BookLookup, ExternalBook } from './bookLookup';

const REQUEST_TIMEOUT_MS = 5000;
const MAX_REDIRECTS = 4;
const PUBLIC_ORIGIN = 'https://openlibrary.org';
const PUBLIC_COVERS_ORIGIN = 'https://covers.openlibrary.org';
/** The public service redirects covers to the Internet Archive. */
const PUBLIC_SERVICE_ORIGINS = /^https:\/\/([a-z0-9-]+\.)*(openlibrary|archive)\.org$/;

async function readBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > LIMITS.imageBytes)
      throw new Error(`Response exceeds ${LIMITS.imageBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function toExternalBook(fields: {
  title: unknown;
  authors: unknown[];
  date: unknown;
  coverId: unknown;
}): ExternalBook | null {
  const title = readText(fields.title, LENGTHS.title);
  if (!title) return null;
  const coverId = Number(fields.coverId);
  return {
    title,
    authors: fields.authors
      .flatMap(name => readText(name, LENGTHS.author) ?? [])
      .slice(0, LIMITS.authorsPerBook),
    year: readYear(fields.date),
    coverId: Number.isSafeInteger(coverId) && coverId > 0 ? coverId : null,
  };
}

export function createOpenLibraryLookup({
  bookLookupUrl,
  contactEmail,
}: Pick<Settings, 'bookLookupUrl' | 'contactEmail'>): BookLookup {
  const baseUrl = bookLookupUrl.replace(/\/$/, '');
  const { origin } = new URL(baseUrl);
  const isPublicService = origin === PUBLIC_ORIGIN;
  const isAllowed = (url: URL) =>
    url.origin === origin || (isPublicService && PUBLIC_SERVICE_ORIGINS.test(url.origin));

  async function fetchBytes(initialUrl: string): Promise<Buffer> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    let url = new URL(initialUrl);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS && isAllowed(url); redirectCount++) {
      const response = await fetch(url, {
        signal,
        redirect: 'manual',
        headers: { 'user-agent': `Solapa/1.0 (${contactEmail})` },
      });
      if (response.ok) return readBody(response);
      await response.body?.cancel();
      const location = response.headers.get('location');
      if (!location) throw new Error(`${url.host} responded with status ${response.status}`);
      url = new URL(location, url);
    }
    throw new Error(`Refused a redirect to ${url.host}`);
  }

  async function fetchJson(path: string, query: Record<string, string>): Promise<unknown> {
    return JSON.parse(
      (await fetchBytes(`${baseUrl}${path}?${new URLSearchParams(query).toString()}`)).toString(),
    );
  }

  return {
    async findByIsbn(isbn13) {
      const bibkeys = `ISBN:${isbn13}`;
      const book = readProperty(
        await fetchJson('/api/books', { bibkeys, jscmd: 'data', format: 'json' }),
        bibkeys,
      );
      return toExternalBook({
        title: readProperty(book, 'title'),
        authors: readList(readProperty(book, 'authors')).map(author =>
          readProperty(author, 'name'),
        ),
        date: readProperty(book, 'publish_date'),
        // Only the id is taken from the cover's URLs, never the host.
        coverId: /\/b\/id\/(\d+)-/.exec(JSON.stringify(readProperty(book, 'cover') ?? null))?.[1],
      });
    },
    async findByTitle(title, author) {
      const query = {
        title,
        ...(author && { author }),
        limit: '1',
        fields: 'title,author_name,first_publish_year,cover_i',
      };
      const [work] = readList(readProperty(await fetchJson('/search.json', query), 'docs'));
      return toExternalBook({
        title: readProperty(work, 'title'),
        authors: readList(readProperty(work, 'author_name')),
        date: readProperty(work, 'first_publish_year'),
        coverId: readProperty(work, 'cover_i'),
      });
    },
    // Without `default=false`, a missing cover is a blank image instead of a 404.
    fetchCover: coverId =>
      fetchBytes(
        `${isPublicService ? PUBLIC_COVERS_ORIGIN : baseUrl}/b/id/${coverId}-L.jpg?default=false`,
      ),
  };
}
