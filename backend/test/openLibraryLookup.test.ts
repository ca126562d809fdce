import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createOpenLibraryLookup } from '../src/suggestions/openLibraryLookup';

const ISBN = '9788420437484';

async function startSource(respond) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    respond(response, request);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  return {
    url,
    requests,
    lookup: createOpenLibraryLookup({ bookLookupUrl: url, contactEmail: 'hola@solapa.test' }),
  };
}

const startJsonSource = body => startSource(response => response.end(JSON.stringify(body)));

test('an ISBN is looked up with the books API, naming the app and a contact', async () => {
  const book = {
    title: 'Rayuela',
    authors: [{ name: 'Julio Cortázar' }],
    publish_date: 'April 22, 2008',
    cover: { large: 'https://covers.example.test/b/id/77-L.jpg' },
  };
  const { lookup, requests } = await startJsonSource({ [`ISBN:${ISBN}`]: book });
  expect(await lookup.findByIsbn(ISBN)).toEqual({
    title: 'Rayuela',
    authors: ['Julio Cortázar'],
    year: 2008,
    coverId: 77,
  });
  expect(requests[0].url).toBe(`/api/books?bibkeys=ISBN%3A${ISBN}&jscmd=data&format=json`);
  expect(requests[0].headers['user-agent']).toBe('Solapa/1.0 (hola@solapa.test)');
});

test('a title is looked up with the search API, where cover -1 is no cover', async () => {
  const { lookup } = await startJsonSource({
    docs: [
      { title: 'Nada', author_name: ['Carmen Laforet'], first_publish_year: 1945, cover_i: -1 },
    ],
  });
  expect(await lookup.findByTitle('nada', 'laforet')).toEqual({
    title: 'Nada',
    authors: ['Carmen Laforet'],
    year: 1945,
    coverId: null,
  });
});

test('an empty object is a miss', async () => {
  expect(await (await startJsonSource({})).lookup.findByIsbn(ISBN)).toBeNull();
});

test.each([
  ['a 429', response => response.writeHead(429).end()],
  ['an HTML page', response => response.end('<html>Error</html>')],
  ['no response', () => undefined],
])('%s is a failure', async (_, respond) => {
  await expect((await startSource(respond)).lookup.findByIsbn(ISBN)).rejects.toThrow();
});

test("a cover is fetched by id, through the source's own redirects", async () => {
  const { lookup, requests } = await startSource((response, request) =>
    request.url === '/stored'
      ? response.end('image')
      : response.writeHead(302, { location: '/stored' }).end(),
  );
  expect((await lookup.fetchCover(77)).toString()).toBe('image');
  expect(requests[0].url).toBe('/b/id/77-L.jpg?default=false');
});

test('a redirect to another origin is not followed', async () => {
  const otherOrigin = await startJsonSource({});
  const { lookup } = await startSource(response =>
    response.writeHead(302, { location: otherOrigin.url }).end(),
  );
  await expect(lookup.fetchCover(77)).rejects.toThrow('Refused a redirect');
  expect(otherOrigin.requests).toEqual([]);
});
