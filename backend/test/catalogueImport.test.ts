import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, test } from 'vitest';
import { importBooks } from '../src/catalogue/import/importBooks';
import { importOpenLibraryDump } from '../src/catalogue/openLibrary/importDump';
import { startTestBackend } from './support/testBackend';

const { db, visitor, query, createReader, environment } = await startTestBackend();
const listBooks = () => visitor.getAll('/books?sort=title');

beforeEach(() => query('delete from books'));

async function importCsv(text) {
  const output = [];
  const result = await importBooks(db, Buffer.from(text), line => output.push(line));
  return { ...result, output };
}

describe('import-books', () => {
  const EDITIONS = `isbn,title,authors,year,pages
9788420437484,Rayuela,Julio cortazar,2019.0,1120.0
8420414700,RAYUELA (Edición conmemorativa),"Cortázar, Julio",2013.0,632.0`;

  test('folds editions of one work into one book', async () => {
    await importCsv(EDITIONS);
    const books = await listBooks();
    expect(books).toMatchObject([{ title: 'Rayuela', year: 2013, isbn13: '9788420437484' }]);
    expect((await visitor.get(`/books/${books[0].id}`)).isbns).toEqual([
      '9788420437484',
      '9788420414706',
    ]);
  });

  test('writes nothing when run again', async () => {
    await importCsv(EDITIONS);
    const rowVersions = await query('select xmin from books');
    expect(await importCsv(EDITIONS)).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
    expect(await query('select xmin from books')).toEqual(rowVersions);
  });

  test.each([
    ['other authors', 'Cuentos,Poe,\nCuentos,Quiroga,'],
    ['other volumes', 'Heartstopper,Oseman,1\nHeartstopper,Oseman,2'],
    ['a note that is no edition', 'Abremente (Animales),Varios,\nAbremente (Historia),Varios,'],
  ])('keeps apart books with %s', async (_, rows) => {
    expect((await importCsv(`title,authors,series_number\n${rows}`)).added).toBe(2);
  });

  test('reports a skipped row by line and cause', async () => {
    const { added, output } = await importCsv(
      'title,authors,synopsis\nUno,Ana,"dos\nlíneas"\n\nSin autor,,',
    );
    expect(added).toBe(1);
    expect(output).toContain('line 5 skipped: Falta el autor.');
  });

  test('drops a bad ISBN and keeps its book', async () => {
    await importCsv('title,authors,isbn\nUno,Ana,9788420437485');
    expect(await listBooks()).toMatchObject([{ title: 'Uno', isbn13: null }]);
  });

  test.each(['9788420437484.0', '"9,788,420,437,484"', "'9788420437484"])(
    'reads the ISBN that a spreadsheet saved as %s',
    async cell => {
      await importCsv(`title,authors,isbn\nUno,Ana,${cell}`);
      expect(await listBooks()).toMatchObject([{ isbn13: '9788420437484' }]);
    },
  );

  test('resolves tags by id, name or alias', async () => {
    await importCsv(
      'title,authors,genres,tropes\nUno,Ana,Fantasía épica|terror,relación falsa|inventado',
    );
    expect(await listBooks()).toMatchObject([
      { genres: ['fantasia-epica', 'terror'], tropes: ['fake-dating'] },
    ]);
  });

  test('updates the cells that a later file states and keeps the rest', async () => {
    await importCsv('title,authors,pages,genres\nUno,Ana,100,terror');
    await importCsv('title,authors,genres\nUno,Ana,misterio');
    expect(await listBooks()).toMatchObject([{ pages: 100, genres: ['misterio'] }]);
  });

  test('names the columns that a file lacks', async () => {
    await expect(importCsv('nombre,precio\nUno,10')).rejects.toThrow('title y authors');
  });
});

describe('import-openlibrary', () => {
  const toLine = (type, key, record) =>
    [`/type/${type}`, key, 1, '2020-01-01', JSON.stringify(record)].join('\t');
  const inLanguage = code => ({ languages: [{ key: `/languages/${code}` }] });
  const works = [{ key: '/works/OL1W' }];
  const DUMP = {
    authors: [toLine('author', '/authors/OL1A', { name: 'Ursula K. Le Guin' })],
    works: [
      toLine('work', '/works/OL1W', {
        title: 'The Dispossessed',
        authors: [{ author: { key: '/authors/OL1A' } }],
        subjects: ['Science fiction', 'Physicists'],
      }),
    ],
    editions: [
      toLine('edition', '/books/OL1M', {
        works,
        ...inLanguage('eng'),
        title: 'The Dispossessed',
        isbn_10: ['080442957X'],
        publish_date: 'May 1974',
      }),
      toLine('edition', '/books/OL2M', {
        works,
        ...inLanguage('spa'),
        title: 'Los desposeídos',
        isbn_13: ['9788420437484'],
        publish_date: 'April 22, 2008',
      }),
      '/type/edition\t/books/OL3M\t1\t2020-01-01\t{"title": "Trunc',
      toLine('edition', '/books/OL4M', {
        title: 'Sin idioma',
        isbn_10: ['8420414700'],
        authors: [{ key: '/authors/OL1A' }],
      }),
      toLine('edition', '/books/OL5M', {
        ...inLanguage('eng'),
        title: 'English only',
        authors: [{ key: '/authors/OL1A' }],
      }),
    ],
  };

  async function importDump() {
    const filePaths = [];
    for (const [name, lines] of Object.entries(DUMP)) {
      filePaths.push(path.join(environment.variables.MEDIA_DIR, `${name}.txt.gz`));
      await writeFile(filePaths.at(-1), gzipSync(lines.join('\n')));
    }
    return importOpenLibraryDump(db, filePaths, () => undefined);
  }

  test('keeps the works that are Spanish by language or by ISBN group', async () => {
    await importDump();
    expect(await listBooks()).toMatchObject([
      {
        title: 'Los desposeídos',
        originalTitle: 'The Dispossessed',
        authors: ['Ursula K. Le Guin'],
        year: 1974,
        genres: ['ciencia-ficcion'],
        isbn13: '9788420437484',
      },
      { title: 'Sin idioma' },
    ]);
  });

  test("keeps the ISBNs of a work's editions in other languages", async () => {
    await importDump();
    expect(await visitor.getAll('/books?q=080442957x')).toMatchObject([
      { title: 'Los desposeídos' },
    ]);
  });

  test('counts broken lines', async () => {
    expect((await importDump()).skipped).toBe(1);
  });

  test('changes nothing when run again', async () => {
    await importDump();
    expect(await importDump()).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  });

  test("keeps a moderator's edits", async () => {
    await importDump();
    const [book] = await listBooks();
    const edits = { title: 'Otro título', year: null, originalTitle: null, genres: ['distopia'] };
    await (await createReader({ isModerator: true })).patch(`/moderation/books/${book.id}`, edits);
    expect((await importDump()).added).toBe(0);
    expect(await visitor.get(`/books/${book.id}`)).toMatchObject(edits);
  });
});
