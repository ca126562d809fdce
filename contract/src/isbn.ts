export type IsbnResult =
  { valid: true; isbn13: string } | { valid: false; cause: 'format' | 'checksum' };

export const ISBN_MESSAGES = {
  format: 'Un ISBN tiene 10 o 13 dígitos.',
  checksum: 'El dígito de control de ese ISBN no coincide. Revisá los números.',
} as const;

function computeIsbn13CheckDigit(firstTwelveDigits: string): number {
  const sum = Array.from(firstTwelveDigits).reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return (10 - (sum % 10)) % 10;
}

function hasValidIsbn10Checksum(isbn10: string): boolean {
  const sum = Array.from(isbn10).reduce(
    (total, digit, index) => total + (digit === 'X' ? 10 : Number(digit)) * (10 - index),
    0,
  );
  return sum % 11 === 0;
}

export function appendIsbn13CheckDigit(firstTwelveDigits: string): string {
  return `${firstTwelveDigits}${computeIsbn13CheckDigit(firstTwelveDigits)}`;
}

/**
 * Parses any usual spelling of an ISBN. Only the checksum is verified, not the registrant ranges,
 * so that ISBNs from ranges assigned after a release stay valid.
 */
export function parseIsbn(text: string): IsbnResult {
  const compact = text
    .toUpperCase()
    .replace(/^\s*ISBN(-?1[03](?=[:\s]))?\s*:?/, '')
    .replace(/[\s.\u2010-\u2015-]/g, '');

  if (/^\d{9}[\dX]$/.test(compact)) {
    return hasValidIsbn10Checksum(compact)
      ? { valid: true, isbn13: appendIsbn13CheckDigit(`978${compact.slice(0, 9)}`) }
      : { valid: false, cause: 'checksum' };
  }
  if (/^97[89]\d{10}$/.test(compact)) {
    return appendIsbn13CheckDigit(compact.slice(0, 12)) === compact
      ? { valid: true, isbn13: compact }
      : { valid: false, cause: 'checksum' };
  }
  return { valid: false, cause: 'format' };
}

export function toIsbn13(text: string): string | null {
  const result = parseIsbn(text);
  return result.valid ? result.isbn13 : null;
}
