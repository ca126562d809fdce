// When two descriptions are the same work. Shared by the catalogue and library imports.
import { normalizeText, splitWords } from '@solapa/contract';

const TRAILING_NOTE = /\s*[([]([^()[\]]*)[)\]]\s*$/;
const SERIES_NOTE = /^\s*(.+?),?\s*#\s*(\d+(?:\.\d+)?)\s*(?:;.*)?$/;
const EDITION_NOTE =
  /\b(edicion|edition|ed|bolsillo|ilustrad[oa]|tapa (dura|blanda)|rustica|paperback|hardcover|kindle|libro en \w+)\b|^(en )?espanol$/;
const VOLUME_NOTE = /\b(tomo|vol|volumen|parte|libro \d)/;

export interface WorkIdentity {
  title: string;
  authors: string[];
  seriesNumber: number | null;
}

/** Splits off trailing notes such as "(Spanish Edition)" and "(Empíreo, #1)". Other notes stay. */
export function parseTitle(text: string): {
  title: string;
  series: string | null;
  seriesNumber: number | null;
} {
  const title = text.replace(/\s+/g, ' ').trim();
  const match = TRAILING_NOTE.exec(title);
  if (match?.[1] && match.index > 0) {
    const remainder = title.slice(0, match.index);
    const [, series, seriesNumber] = SERIES_NOTE.exec(match[1]) ?? [];
    if (series)
      return { title: parseTitle(remainder).title, series, seriesNumber: Number(seriesNumber) };
    const note = normalizeText(match[1]);
    if (EDITION_NOTE.test(note) && !VOLUME_NOTE.test(note)) return parseTitle(remainder);
  }
  return { title, series: null, seriesNumber: null };
}

/** A title without letters or digits is its own key. */
export function toTitleKey(title: string): string {
  return normalizeText(title) || title.trim();
}

/** Word order is ignored, so that "Cortázar, Julio" equals "Julio Cortazar". */
export function toAuthorKey(name: string): string {
  return splitWords(name).sort().join(' ');
}

/** Given equal titles: an author in common, and no conflicting number in a series. */
export function haveSameAuthorAndVolume(left: WorkIdentity, right: WorkIdentity): boolean {
  if (
    left.seriesNumber !== null &&
    right.seriesNumber !== null &&
    left.seriesNumber !== right.seriesNumber
  )
    return false;
  const leftAuthors = left.authors.map(toAuthorKey);
  return right.authors.some(author => leftAuthors.includes(toAuthorKey(author)));
}
