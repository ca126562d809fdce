const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’`]/g;
const NON_WORD_CHARACTERS = /[^\p{L}\p{N}]+/gu;
const LEADING_ARTICLE = /^(el|la|los|las|un|una|unos|unas|the) /;

/** The length that every limit refers to: Unicode code points after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  if (characters.length <= maxLength) return characters.join('');
  return `${characters
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

function foldCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(NON_WORD_CHARACTERS, ' ');
}

/** Lower-case words without accents or punctuation, separated by single spaces. */
export function normalizeText(text: string): string {
  return foldCharacters(text).trim();
}

export function splitWords(text: string): string[] {
  return normalizeText(text).split(' ').filter(Boolean);
}

export const SLUG_PATTERN = /^[\p{L}\p{N}-]+$/u;

export function toSlug(name: string): string {
  return splitWords(name).join('-');
}

/** A key whose code-point order is Spanish alphabetical order: "n~" puts ñ between n and o. */
export function toSortKey(text: string): string {
  return text.normalize('NFC').split(/ñ/i).map(foldCharacters).join('n~').trim();
}

export function toTitleSortKey(title: string): string {
  return toSortKey(title).replace(LEADING_ARTICLE, '');
}

export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Groups thousands with a dot, as in "5.000". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
