const ALPHABET = Array.from('abcdefghijklmnopqrstuvwxyz');
/** Shorter words have too many neighbours, and a number with another digit is another number. */
const CORRECTABLE_WORD = /^(?!\d+$)[a-z\d]{3,30}$/;
const MIN_CORRECTED_PREFIX_LENGTH = 5;

/** Every string that is one insertion, deletion, substitution or transposition from `word`. */
export function listTypoVariants(word: string): string[] {
  if (!CORRECTABLE_WORD.test(word)) return [];
  const variants = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    variants.add(head + tail.slice(1));
    variants.add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of ALPHABET) {
      variants.add(head + letter + tail).add(head + letter + tail.slice(1));
    }
  }
  variants.delete(word);
  return [...variants];
}

/** The variants of an unfinished word that are long enough to be searched as prefixes. */
export function listTypoPrefixes(word: string): string[] {
  return listTypoVariants(word).filter(
    variant =>
      Math.min(variant.length, word.length) >= MIN_CORRECTED_PREFIX_LENGTH &&
      !variant.startsWith(word),
  );
}
