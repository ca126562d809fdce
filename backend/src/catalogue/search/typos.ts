import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { matchAll, matchAny, quoteLexeme } from '../../database/tsquery';
import { matchWordPrefix } from './lexemes';

const ALPHABET = Array.from('abcdefghijklmnopqrstuvwxyz');
/** Shorter words have too many neighbours, and a number with another digit is another number. */
const CORRECTABLE_WORD = /^(?!\d+$)[a-z\d]{3,30}$/;
const MIN_CORRECTED_PREFIX_LENGTH = 5;

/** Every string that is one insertion, deletion, substitution or transposition from `word`. */
export function generateEdits(word: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail).add(head + letter + tail.slice(1));
    }
  }
  edits.delete(word);
  return [...edits];
}

async function findInDictionary(db: Database, words: string[], prefixes: string[]) {
  const row = await db
    .selectNoFrom([
      sql<string[]>`array(select word from search_words where word = any(${words}))`.as('words'),
      sql<string[]>`array(
        select prefix from unnest(${prefixes}::text[]) as prefix
        where starts_with((select min(word) from search_words where word >= prefix), prefix)
      )`.as('prefixes'),
    ])
    .executeTakeFirstOrThrow();
  return { words: new Set(row.words), prefixes: row.prefixes };
}

function matchAsTyped(word: string, index: number, words: string[]): string {
  return index === words.length - 1 ? matchWordPrefix(word) : quoteLexeme(word);
}

/** Matches books with all of `words`, the last one as a prefix. */
export function buildExactQuery(words: string[]): string {
  return matchAll(words.map(matchAsTyped));
}

/** Like `buildExactQuery`, but each word also matches the catalogue's words one edit away. */
export async function buildTolerantQuery(db: Database, words: string[]): Promise<string> {
  const editsByWord = words.map(word => (CORRECTABLE_WORD.test(word) ? generateEdits(word) : []));
  const lastWord = words.at(-1) ?? '';
  const prefixEdits = (editsByWord.at(-1) ?? []).filter(
    edit =>
      Math.min(edit.length, lastWord.length) >= MIN_CORRECTED_PREFIX_LENGTH &&
      !edit.startsWith(lastWord),
  );
  const known = await findInDictionary(db, editsByWord.flat(), prefixEdits);

  return matchAll(
    words.map((word, index) =>
      matchAny([
        matchAsTyped(word, index, words),
        ...(editsByWord[index] ?? []).filter(edit => known.words.has(edit)).map(quoteLexeme),
        ...(index === words.length - 1 ? known.prefixes.map(matchWordPrefix) : []),
      ]),
    ),
  );
}
