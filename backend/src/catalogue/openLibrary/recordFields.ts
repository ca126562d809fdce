// Open Library's records are user-edited: any field may be missing or have another type.
import { countCharacters, type LengthRange } from '@solapa/contract';
import { isRecord } from './dumpFile';

export function readList(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function readProperty(value: unknown, name: string): unknown {
  return isRecord(value) ? value[name] : undefined;
}

/** Text is a string or `{type, value}`. Returns null when it is blank or too long. */
export function readText(value: unknown, { max }: LengthRange): string | null {
  const raw = readProperty(value, 'value') ?? value;
  if (typeof raw !== 'string') return null;
  const text = raw
    .replace(/[\0\p{Surrogate}]/gu, '')
    .normalize('NFC')
    .trim();
  return text && countCharacters(text) <= max ? text : null;
}

/** A reference is "/authors/OL1A", `{key}` or `{author}`. Returns its id, such as "OL1A". */
export function readReference(value: unknown): string | null {
  const target = readProperty(value, 'author') ?? value;
  const key = readProperty(target, 'key') ?? target;
  return typeof key === 'string' ? (/OL\d{1,12}[AMW]$/.exec(key)?.[0] ?? null) : null;
}

/** Dates are free text, such as "April 22, 2008" or "c1999". */
export function readYear(value: unknown): number | null {
  const text = typeof value === 'string' || typeof value === 'number' ? String(value) : '';
  const match = /(?<!\d)(1\d|20)\d\d(?!\d)/.exec(text);
  return match ? Number(match[0]) : null;
}
