import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { matchAll, matchAny, matchPrefix, quoteLexeme } from '../../database/tsquery';
import { toPrefixLexeme } from './lexemes';
import { listTypoVariants, listTypoPrefixes } from './typos';

/** GIN can skip through exact words, but reads every book of a prefix, so a prefix is expanded. */
const MAX_COMPLETIONS = 48;

/** A tsquery operand for each of `prefixes` that some word of the catalogue starts with. */
async function expandPrefixes(db: Database, prefixes: string[]): Promise<string[]> {
  if (prefixes.length === 0) return [];
  const maxCompletions = Math.ceil(MAX_COMPLETIONS / prefixes.length);
  const { rows } = await sql<{ prefix: string; words: string[] }>`
    select prefix, array_agg(word) as words
    from unnest(${prefixes}::text[]) as prefix, lateral (
      select word from search_words where word >= prefix and word < prefix || chr(1114111)
      order by word limit ${sql.lit(maxCompletions + 1)}
    ) as completions
    group by prefix`.execute(db);
  return rows.flatMap(({ prefix, words }) =>
    words.length > maxCompletions ? matchPrefix(prefix) : words.map(quoteLexeme),
  );
}

async function matchLastWord(db: Database, word: string): Promise<string> {
  const storedPrefix = toPrefixLexeme(word);
  if (storedPrefix) return quoteLexeme(storedPrefix);
  return matchAny(await expandPrefixes(db, [word])) || quoteLexeme(word);
}

/** One tsquery for each of `words` as it was typed. The last word is a prefix. */
export async function buildWordQueries(db: Database, words: string[]): Promise<string[]> {
  const lastWord = words.at(-1);
  return lastWord
    ? [...words.slice(0, -1).map(quoteLexeme), await matchLastWord(db, lastWord)]
    : [];
}

/** Widens each of `wordQueries` with the catalogue's words that are one edit away. */
export async function buildTolerantQuery(
  db: Database,
  words: string[],
  wordQueries: string[],
): Promise<string> {
  const variantsByWord = words.map(listTypoVariants);
  const [{ rows }, prefixOperands] = await Promise.all([
    sql<{
      word: string;
    }>`select word from search_words where word = any(${variantsByWord.flat()})`.execute(db),
    expandPrefixes(db, listTypoPrefixes(words.at(-1) ?? '')),
  ]);
  const knownWords = new Set(rows.map(row => row.word));

  return matchAll(
    wordQueries.map((wordQuery, index) => {
      const variants = variantsByWord[index]?.filter(variant => knownWords.has(variant)) ?? [];
      const alternatives = new Set([
        ...variants.map(quoteLexeme),
        ...(index === words.length - 1 ? prefixOperands : []),
      ]);
      return alternatives.size > 0 ? matchAny([wordQuery, ...alternatives]) : wordQuery;
    }),
  );
}
