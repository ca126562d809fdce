import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { readJson, writeJson } from '../src/services/storage/jsonStorage';
import { createSignedInPhone } from './support/renderApp';

const readRows = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);

function createEntry(index) {
  const bookId = String(100_000 + index);
  const dates = { startedAt: '2025-03-01', finishedAt: '2025-03-20' };
  const timestamp = '2025-01-01T10:00:00.000Z';
  const book = {
    id: bookId,
    title: `Una corte de niebla y furia, edición ${index}`,
    authors: ['Gabriel García Márquez'],
    coverUrl: '/media/3f2b8c1e-9a4d-4e7b-8c21-5d6f7a8b9c0d/image.jpg',
    genres: ['romantasy', 'fantasia-epica', 'new-adult'],
    tropes: ['enemies-to-lovers', 'slow-burn', 'found-family', 'intrigas-de-corte', 'morally-grey'],
    pages: 624,
  };
  return {
    userId: '1',
    bookId,
    book,
    status: 'read',
    readings: [{ id: 1, ...dates, finished: true }],
    ...dates,
    currentPage: null,
    stars: 4,
    addedAt: timestamp,
    updatedAt: timestamp,
  };
}

test("5,000 books open offline, within Android's default 6 MB total and 2 MB a row", async () => {
  const { server, reader, launch } = await createSignedInPhone();
  reader.entries = Array.from({ length: 5000 }, (_, index) => createEntry(index));
  await launch();
  server.isReachable = false;
  await launch('solapa://library');

  expect(await screen.findByLabelText('Leído: 5000')).toBeOnTheScreen();
  const rowSizes = (await readRows()).map(value => Buffer.byteLength(value));
  expect(Math.max(...rowSizes)).toBeLessThan(2_000_000);
  expect(rowSizes.reduce((total, size) => total + size)).toBeLessThan(4_000_000);
});

test('a queue stored in format version 1 is replayed', async () => {
  const { reader, launch } = await createSignedInPhone();
  const book =
    '{"id":"7","title":"Rayuela","authors":["Julio Cortázar"],"coverUrl":null,"genres":[],"tropes":[],"pages":600}';
  const action =
    '{"type":"setStatus","change":{"status":"read","reread":true,"today":"2026-05-02"}}';
  await AsyncStorage.multiSet([
    ['solapa:queue:v1:1', '1'],
    [
      'solapa:queue:v1:1:0',
      `{"changes":[{"action":${action},"book":${book},"userId":"1","createdAt":"2026-05-02T10:00:00.000Z"}]}`,
    ],
  ]);
  await launch();
  await waitFor(() =>
    expect(reader.entries[7]).toMatchObject({ status: 'read', finishedAt: '2026-05-02' }),
  );
});

test('chunks never split an emoji', async () => {
  const value = '📚'.repeat(300_000);
  await writeJson('key', value);
  expect((await readRows()).every(row => row.isWellFormed())).toBe(true);
  expect(await readJson('key')).toBe(value);
});

test('a shorter value leaves no chunk of the longer one', async () => {
  await writeJson('key', 'a'.repeat(600_000));
  await writeJson('key', 'b');
  expect((await readRows()).sort()).toEqual(['"b"', '1']);
});
