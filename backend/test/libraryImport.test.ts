import { expect, test } from 'vitest';
import { createForm, startTestBackend, TODAY } from './support/testBackend';

const { visitor, createReader, createReaders, createBook, createBooks } = await startTestBackend();

const HEADER = 'Title,Author,Exclusive Shelf,My Rating,Date Read,My Review,ISBN13,Private Notes';
const importRows = (reader, rows, options = '') =>
  reader.post(`/library/import${options}`, createForm([HEADER, ...rows].join('\n')));
const getLibrary = reader => reader.getAll(`/users/${reader.id}/library`);

test('800 to-read and 4 read, imported twice, stay 800 and 4', async () => {
  const reader = await createReader();
  const books = await createBooks(Array(804).fill({}));
  const rows = books.map(
    (book, index) => `${book.title},Ana Autora,${index < 800 ? 'to-read' : 'read'}`,
  );
  expect(await importRows(reader, rows)).toMatchObject({ imported: 804, unchanged: 0 });
  expect(await importRows(reader, rows)).toMatchObject({ imported: 0, unchanged: 804 });
  expect((await reader.get(`/users/${reader.id}`)).library.counts).toMatchObject({
    want: 800,
    read: 4,
  });
});

test('a preview reports the same and writes nothing', async () => {
  const reader = await createReader();
  const rows = [`${(await createBook()).title},Ana Autora,read,5`, 'Ausente,Nadie,read'];
  const preview = await importRows(reader, rows, '?preview=true');
  expect([...(await getLibrary(reader)), ...(await reader.getAll('/library/waiting'))]).toEqual([]);
  expect(await importRows(reader, rows)).toEqual(preview);
});

test('a row that finishes before it starts is explained by its line', async () => {
  const books = await createBooks([{}, {}, {}]);
  const ranges = ['2024/01/01-2024/01/05', '2024/02/09-2024/02/01', '2024/03/01'];
  const rows = books.map((book, index) => `${book.title},Ana Autora,read,${ranges[index]}`);
  const report = await (
    await createReader()
  ).post(
    '/library/import',
    createForm(['Title,Authors,Read Status,Dates Read', ...rows].join('\n')),
  );
  expect(report).toMatchObject({
    imported: 2,
    failed: [{ line: 3, message: expect.stringContaining('anterior') }],
  });
});

await createBooks([
  {
    title: 'Alas de sangre',
    originalTitle: 'Fourth Wing',
    authors: ['Rebecca Yarros'],
    seriesNumber: 1,
    isbns: ['9788420437484'],
  },
  { title: 'Maus', authors: ['Art Spiegelman'], seriesNumber: 1 },
  { title: 'Maus', authors: ['Art Spiegelman'], seriesNumber: 2 },
]);

test.each([
  ['matches by ISBN', 'Otro nombre,Otra,read,,,,9788420437484', 1],
  ['matches without the series note', '"Alas de Sangre (Empíreo, #1)",Rebecca  Yarros,read', 1],
  ['matches by original title', 'Fourth Wing,Rebecca Yarros,read', 1],
  ['does not match another author', 'Alas de sangre,Rebecca Ross,read', 0],
  ['does not guess between volumes', 'Maus,Art Spiegelman,read', 0],
])('%s', async (_, row, expected) => {
  expect(await importRows(await createReader(), [row])).toMatchObject({
    imported: expected,
    waiting: 1 - expected,
  });
});

test('two editions of one work keep both readings', async () => {
  const reader = await createReader();
  await importRows(reader, [
    'Fourth Wing,Rebecca Yarros,read,,2024/05/01',
    'Alas de sangre,Rebecca Yarros,read,,2023/12/01',
  ]);
  expect(await getLibrary(reader)).toMatchObject([
    { readings: [{ finishedAt: '2023-12-01' }, { finishedAt: '2024-05-01' }] },
  ]);
});

test('what the reader set here is not overwritten', async () => {
  const reader = await createReader();
  const book = await createBook();
  await reader.put(`/library/${book.id}`, { status: 'reading', today: TODAY });
  await reader.put(`/books/${book.id}/rating`, { stars: 2 });
  await importRows(reader, [`${book.title},Ana Autora,read,5`]);
  expect(await getLibrary(reader)).toMatchObject([{ status: 'reading', stars: 2 }]);
});

test.each([
  ['', []],
  ['?publishReviews=true', ['Enorme']],
])('with options "%s" the published reviews are %j', async (options, expected) => {
  const book = await createBook();
  await importRows(
    await createReader(),
    [`${book.title},Ana Autora,read,5,,Enorme,,nota privada`],
    options,
  );
  expect((await visitor.getAll(`/books/${book.id}/reviews`)).map(review => review.body)).toEqual(
    expected,
  );
});

test('an import makes no activity', async () => {
  const [reader, follower] = await createReaders(2);
  await follower.put(`/follows/user/${reader.id}`);
  await importRows(
    reader,
    [`${(await createBook()).title},Ana Autora,read,5,,Enorme`],
    '?publishReviews=true',
  );
  expect(await follower.getAll('/feed')).toEqual([]);
});

test('a waiting book joins the shelves when it enters the catalogue', async () => {
  const reader = await createReader();
  await importRows(reader, ['El que faltaba,Eva Sol,read,4,2024/03/01']);
  expect(await reader.getAll('/library/waiting')).toMatchObject([{ title: 'El que faltaba' }]);

  await (
    await createReader({ isModerator: true })
  ).post('/moderation/books', {
    title: 'El que faltaba',
    authors: ['Eva Sol'],
    genres: ['terror'],
  });

  expect(await getLibrary(reader)).toMatchObject([
    { status: 'read', stars: 4, finishedAt: '2024-03-01' },
  ]);
  expect(await reader.getAll('/library/waiting')).toEqual([]);
});

test('an export imported elsewhere gives the same library', async () => {
  const [source, target] = await createReaders(2);
  const [shelved, onlyRated] = await createBooks([{ title: 'Sí, "tú"' }, { title: '=1+1' }]);
  await source.put(`/library/${shelved.id}`, {
    status: 'read',
    today: TODAY,
    startedAt: '2026-05-01',
  });
  await source.put(`/library/${shelved.id}`, { status: 'reading', today: TODAY, reread: true });
  await source.put(`/library/${shelved.id}/progress`, { currentPage: 40 });
  await source.post(`/books/${shelved.id}/reviews`, {
    body: '-Hola\n-Chau',
    stars: 4,
    spoiler: true,
  });
  await source.put(`/books/${onlyRated.id}/rating`, { stars: 1 });
  await importRows(source, ['En espera,Nadie,to-read']);
  const exported = await source.get('/library/export');

  const report = await target.post('/library/import?publishReviews=true', createForm(exported));

  expect(report).toMatchObject({ imported: 2, waiting: 1, failed: [] });
  expect(await target.get('/library/export')).toBe(exported);
});

test('a file over 10 MB is refused, naming the limit', async () => {
  const response = await (
    await createReader()
  ).request('POST', '/library/import', createForm(Buffer.alloc(11 * 1024 * 1024)));
  expect(response).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('10 MB') },
  });
});
