import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { importBooks } from '../src/catalogue/import/importBooks';
import { startTestBackend, TODAY } from './support/testBackend';

const { db, visitor, createBook, createReader } = await startTestBackend();
const importOutput = [];
const starterImport = await importBooks(db, await readFile('catalogue/starter.csv'), line =>
  importOutput.push(line),
);
const search = async parameters =>
  (await visitor.get(`/books?${new URLSearchParams(parameters)}`)).items;

test('the starter catalogue imports whole', () => {
  expect(starterImport.added).toBeGreaterThanOrEqual(250);
  expect(importOutput.filter(line => line.startsWith('line'))).toEqual([]);
});

test('every genre and trope has starter books', async () => {
  const { counts } = await visitor.get('/books/facets');
  const tags = await visitor.getAll('/tags');
  expect(tags).toHaveLength(109);
  expect(tags.filter(tag => !counts[tag.id])).toEqual([]);
});

test.each([
  ['cien anos de soledad', 'Cien años de soledad'],
  ['soledad, CIEN', 'Cien años de soledad'],
  ['cein años de soledda', 'Cien años de soledad'],
  ['cortazar rayu', 'Rayuela'],
  ['fourth wing', 'Alas de sangre'],
  ['it', 'It'],
  ['1984', '1984'],
  ['tu y yo', 'Tú y yo'],
])('"%s" finds %s first', async (q, expected) => {
  expect((await search({ q }))[0].title).toBe(expected);
});

test.each([
  ['garcia marques', 'Gabriel García Márquez'],
  ['sarah j maas', 'Sarah J. Maas'],
  ['zafon', 'Carlos Ruiz Zafón'],
  ['ZAFÓN', 'Carlos Ruiz Zafón'],
  ['zafo\u0301n', 'Carlos Ruiz Zafón'],
])('"%s" finds books by %s first', async (q, expected) => {
  expect((await search({ q }))[0].authors).toEqual([expected]);
});

test.each([
  ['978-1-78330-350-2', '9781783303502'],
  ['080442957x', '9780804429573'],
])('%s finds exactly %s', async (q, isbn13) => {
  await createBook({ isbns: [isbn13] });
  expect(await search({ q })).toMatchObject([{ isbn13 }]);
});

test('a wrong check digit is named', async () => {
  expect(await visitor.request('GET', '/books?q=9781783303503')).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('dígito de control') },
  });
});

test.each([
  ['%', 200],
  ["'", 200],
  ['a & | b:*', 200],
  ['\\', 200],
  ['📚', 200],
  ['\0', 400],
])('%j is treated as text', async (q, expected) => {
  expect((await visitor.request('GET', `/books?${new URLSearchParams({ q })}`)).status).toBe(
    expected,
  );
});

test('a series is listed in reading order', async () => {
  expect(
    (await search({ series: 'empireo', sort: 'series' })).map(book => book.seriesNumber),
  ).toEqual([1, 2, 3]);
});

test("an author's list includes co-written books", async () => {
  expect((await search({ author: 'Neil Gaiman' })).map(book => book.title)).toContain(
    'Buenos presagios',
  );
});

test.each([
  ['want', [1]],
  ['unshelved', [3]],
])("shelf=%s filters by the caller's library", async (shelf, expected) => {
  const reader = await createReader();
  const [first, second] = await search({ series: 'Empíreo', sort: 'series' });
  await reader.put(`/library/${first.id}`, { status: 'want', today: TODAY });
  await reader.put(`/library/${second.id}`, { status: 'read', today: TODAY });
  expect(
    (await reader.getAll(`/books?series=empireo&shelf=${shelf}`)).map(book => book.seriesNumber),
  ).toEqual(expected);
});
