import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  compareStrings,
  countCharacters,
  normalizeText,
  toTitleSortKey,
  truncateText,
} from '../src';

test('length counts code points after trimming', () => {
  expect(countCharacters('  📚ñ ')).toBe(2);
});

test('titles sort in Spanish order, skipping articles and opening marks', () => {
  const expected = ['A sangre fría', 'El Hobbit', 'Nube', 'Ñandú', '¿Quién?'];
  const sorted = expected
    .toReversed()
    .sort((left, right) => compareStrings(toTitleSortKey(left), toTitleSortKey(right)));
  expect(sorted).toEqual(expected);
});

test('normalization does not depend on the Unicode composition', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(normalizeText(text.normalize('NFD'))).toBe(normalizeText(text.normalize('NFC')));
    }),
  );
});

test('truncation respects the limit without splitting a code point', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.integer({ min: 1, max: 8 }),
      (text, maxLength) => {
        const truncated = truncateText(text, maxLength);
        expect(countCharacters(truncated)).toBeLessThanOrEqual(maxLength);
        expect(truncated.isWellFormed()).toBe(true);
      },
    ),
  );
});
