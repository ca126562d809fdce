import { changeStatus, READING_STATUSES } from '@solapa/contract';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { writeLibraryCsv } from '../src/library/transfer/formats/solapa';
import { readLibraryFile } from '../src/library/transfer/libraryFile';

const readText = text => readLibraryFile(Buffer.from(text));
const toGoodreadsCsv = (rows, options = {}) =>
  stringify(
    rows.map(row => ({
      Title: 'Nada',
      Author: 'Carmen  Laforet',
      'Exclusive Shelf': 'read',
      ...row,
    })),
    { header: true, ...options },
  );
const readGoodreads = (...rows) => readText(toGoodreadsCsv(rows));
const readStorygraph = row =>
  readText(
    stringify([{ Title: 'Nada', Authors: 'Carmen Laforet', 'Read Status': 'read', ...row }], {
      header: true,
    }),
  );

describe('Goodreads', () => {
  test('a re-read has an undated earlier reading and no invented start', () => {
    expect(
      readGoodreads({ 'Date Read': '2024/03/01', 'Read Count': 2 }).rows[0].entry.readings,
    ).toEqual([
      { id: 1, startedAt: null, finishedAt: null, finished: true },
      { id: 2, startedAt: null, finishedAt: '2024-03-01', finished: true },
    ]);
  });

  test.each([
    ['to-read', 'want'],
    ['currently-reading', 'reading'],
    ['dropped', 'dnf'],
    ['did-not-finish', 'dnf'],
  ])('shelf %s is %s, with no finished reading', (shelf, expected) => {
    const { entry } = readGoodreads({ 'Exclusive Shelf': shelf, 'Read Count': 1 }).rows[0];
    expect(entry.status).toBe(expected);
    expect(entry.readings.filter(reading => reading.finished)).toEqual([]);
  });

  test('an unknown shelf is want, and is named', () => {
    expect(readGoodreads({ 'Exclusive Shelf': 'club' })).toMatchObject({
      rows: [{ entry: { status: 'want' } }],
      notices: [expect.stringContaining('«club»')],
    });
  });

  test('series and edition notes leave the title', () => {
    expect(readGoodreads({ Title: 'Dune (Dune, #1) (Spanish Edition)' }).rows[0]).toMatchObject({
      title: 'Dune',
      seriesNumber: 1,
    });
  });

  test.each([
    [
      'Bello.<br/><br/>Para <b>siempre</b> <3',
      { body: 'Bello.\n\nPara siempre <3', spoiler: false },
    ],
    ['Uf. <spoiler>Se va.</spoiler>', { body: 'Uf. Se va.', spoiler: true }],
    [
      'Mejor que <Rayuela> &amp; más corto',
      { body: 'Mejor que <Rayuela> & más corto', spoiler: false },
    ],
  ])('review markup %s becomes text', (html, expected) => {
    expect(readGoodreads({ 'My Review': html }).rows[0].review).toEqual(expected);
  });
});

describe('StoryGraph', () => {
  test.each([
    '2022/03/05-2022/04/01, 2024/02/02-2024/02/20',
    '2024-02-02 - 2024-02-20, 2022-03-05-2022-04-01',
  ])('"%s" is two readings, oldest first', dates => {
    expect(readStorygraph({ 'Dates Read': dates }).rows[0].entry.readings).toMatchObject([
      { startedAt: '2022-03-05', finishedAt: '2022-04-01' },
      { startedAt: '2024-02-02', finishedAt: '2024-02-20' },
    ]);
  });

  test.each([
    ['4.25', 4],
    ['3,5', 4],
    ['0.25', 1],
  ])('%s stars round to %i with a notice', (stars, expected) => {
    expect(readStorygraph({ 'Star Rating': stars })).toMatchObject({
      rows: [{ stars: expected }],
      notices: [expect.stringContaining('redondearon')],
    });
  });

  test.each(['B00ABCDEFG', '9.78E+12'])('%s is no ISBN', id => {
    expect(readStorygraph({ 'ISBN/UID': id }).rows[0].isbns).toEqual([]);
  });
});

describe('a file as people save it', () => {
  const rows = [
    {
      Title: 'Sí, "tú"; yo',
      ISBN13: '="9788420437484"',
      'Date Read': '2024/03/21',
      'My Review': 'Uno\ndos',
    },
    { Title: 'Otro' },
  ];
  const clean = toGoodreadsCsv(rows);

  test.each([
    ['semicolons', toGoodreadsCsv(rows, { delimiter: ';' })],
    ['tabs', toGoodreadsCsv(rows, { delimiter: '\t' })],
    ['padded cells', toGoodreadsCsv(rows, { delimiter: ' , ', quoted: true })],
    ['a BOM', `\ufeff${clean}`],
    ['CRLF', clean.replaceAll('\n', '\r\n')],
    ['empty rows', `\n${clean}\n,,,\n`],
    ['a title line', `Mis "libros\n${clean}`],
    ...[
      '3/21/2024',
      '21/03/24',
      '21.3.2024',
      '2024-03-21 00:00:00',
      '21 Mar 2024',
      '"March 21, 2024"',
      '21 de marzo de 2024',
    ].map(date => [`the date ${date}`, clean.replace('2024/03/21', date)]),
  ])('with %s reads like the clean file', (_, text) => {
    expect(readText(text)).toEqual(readText(clean));
  });

  test('with only ambiguous dates is refused, naming one', () => {
    expect(() => readGoodreads({ 'Date Read': '01/02/2024' })).toThrow('«01/02/2024» (línea 2)');
  });

  test('takes the order of day and month from its other dates', () => {
    const {
      rows: [first],
    } = readGoodreads({ 'Date Read': '1/2/2024' }, { 'Date Read': '1/25/2024' });
    expect(first.entry.readings[0].finishedAt).toBe('2024-01-02');
  });

  test.each([
    ['another encoding', Buffer.from(clean, 'latin1'), 'UTF-8'],
    ['an unclosed quote', Buffer.from(`${clean}"Abierto,Ana,read`), 'línea 5'],
    ['other columns', Buffer.from('fecha,importe\n1,2'), 'no es una exportación'],
    ['over 20,000 rows', Buffer.from(clean + 'a,b,read\n'.repeat(20_000)), '20.000 filas'],
  ])('with %s is refused, naming the cause', (_, bytes, expected) => {
    expect(() => readLibraryFile(bytes)).toThrow(expected);
  });
});

describe('our own export', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\'",;añ📚'), minLength: 1 });
  const entry = fc.array(fc.constantFrom(...READING_STATUSES), { minLength: 1 }).map(statuses => ({
    ...statuses.reduce(
      (state, status, index) =>
        changeStatus(state, { status, reread: true, today: `2025-01-${10 + index}` }),
      null,
    ),
    addedAt: '2025-01-01T03:04:05.678Z',
  }));
  const rows = fc.array(
    fc.record({
      title: text,
      authors: fc.array(text, { minLength: 1, maxLength: 2 }),
      seriesNumber: fc.constantFrom(null, 1, 2.5),
      isbns: fc.constantFrom([], ['9788420437484']),
      entry: fc.option(entry),
      stars: fc.option(fc.integer({ min: 1, max: 5 })),
      review: fc.option(
        fc.record({
          body: fc.tuple(text, text).map(lines => lines.join('\n')),
          spoiler: fc.boolean(),
        }),
      ),
    }),
  );

  test('reads back as it was written', () => {
    fc.assert(
      fc.property(rows, expected => {
        expect(readText(writeLibraryCsv(expected)).rows).toEqual(expected);
      }),
    );
  });

  test('has no cell that starts a formula', () => {
    fc.assert(
      fc.property(rows, values => {
        expect(
          parse(writeLibraryCsv(values), { bom: true })
            .flat()
            .filter(cell => /^[=+\-@]/.test(cell)),
        ).toEqual([]);
      }),
    );
  });
});
