import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as contract from '../src';

const { answerSchema, formatAverage, getLatestCurrentDate, parseInput, signUpSchema, SolapaError } =
  contract;

test('an emoji counts as one character', () => {
  expect(parseInput(answerSchema, { body: '📚'.repeat(2000) }).body).toHaveLength(4000);
  expect(() => parseInput(answerSchema, { body: '📚'.repeat(2001) })).toThrow(
    'El máximo es de 2.000 caracteres.',
  );
});

test.each([[42], [true], [['a']], ['a\0b'], ['\ud800'], ['   '], [null]])(
  'a body of %j is rejected',
  body => {
    expect(() => parseInput(answerSchema, { body })).toThrow(SolapaError);
  },
);

test('e-mail and username are normalized, and the password is not trimmed', () => {
  const input = {
    email: ' Ana@Example.COM ',
    username: ' Ana_1 ',
    password: ' secreto1 ',
    isModerator: true,
  };
  expect(parseInput(signUpSchema, input)).toEqual({
    email: 'ana@example.com',
    username: 'ana_1',
    password: ' secreto1 ',
  });
});

test("no schema answers with one of yup's English messages", () => {
  const schemas = Object.entries(contract).filter(([name]) => name.endsWith('Schema'));
  for (const [, schema] of schemas) {
    const input = fc.dictionary(
      fc.constantFrom(...Object.keys(schema.fields), 'constructor'),
      fc.jsonValue({ maxDepth: 2 }),
    );
    fc.assert(
      fc.property(input, value => {
        try {
          parseInput(schema, value);
        } catch (error) {
          expect(JSON.stringify(error.toBody())).not.toMatch(/must |cannot |required/);
        }
      }),
    );
  }
});

test('the latest current date is the one at UTC+14', () => {
  expect(getLatestCurrentDate(new Date('2026-12-31T09:59:00Z'))).toBe('2026-12-31');
  expect(getLatestCurrentDate(new Date('2026-12-31T10:00:00Z'))).toBe('2027-01-01');
});

test.each([
  [0, 0, 'Sin calificaciones'],
  [6, 2, '3.0'],
  [87, 20, '4.4'],
])('a sum of %i over %i ratings shows as %s', (ratingSum, ratingCount, expected) => {
  expect(formatAverage({ ratingSum, ratingCount })).toBe(expected);
});
