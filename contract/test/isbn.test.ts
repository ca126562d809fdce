import fc from 'fast-check';
import { expect, test } from 'vitest';
import { appendIsbn13CheckDigit, parseIsbn, toIsbn13 } from '../src';

test.each([
  ['978-1-78330-350-2', '9781783303502'],
  ['080442957x', '9780804429573'],
  ['ISBN 84-204-1470-0', '9788420414706'],
  ['isbn-13: 978 84 204 3748 4', '9788420437484'],
])('%s is %s', (text, expected) => {
  expect(toIsbn13(text)).toBe(expected);
});

test.each(['9.78E+12', 'B00ABCDEFG', '7804634880266', '1984', ''])('"%s" is not an ISBN', text => {
  expect(parseIsbn(text)).toEqual({ valid: false, cause: 'format' });
});

test('changing one digit fails the checksum', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^978\d{9}$/),
      fc.integer({ min: 3, max: 12 }),
      fc.integer({ min: 1, max: 9 }),
      (digits, index, offset) => {
        const changed = [...appendIsbn13CheckDigit(digits)];
        changed[index] = String((Number(changed[index]) + offset) % 10);
        expect(parseIsbn(changed.join(''))).toEqual({ valid: false, cause: 'checksum' });
      },
    ),
  );
});
