import { singularWordsOf } from './words';

/** Runs words together, as in buttercream, but keeps the gap between figures: 1.5 is not 15. */
export const keyOfWords = (words: string[]) =>
  words
    .join(' ')
    .replace(/&/g, 'and')
    .replace(/(\d )(?=\d)| /g, '$1');

/** The same for names that differ only in case, accents, plurals, spacing or punctuation. */
export const nameKey = (name: string) => keyOfWords(singularWordsOf(name)) || name.trim();

export function findTwin<Row extends { name: string }>(rows: Row[], name: string): Row | undefined {
  const key = nameKey(name);
  return rows.find((row) => nameKey(row.name) === key);
}

// Made once, on first use: a collator is slow to make, and localeCompare makes one for every pair.
let collator: Intl.Collator | undefined;

/** In the order of the phone's language, with Board 8 before Board 10. */
export function compareNames(a: string, b: string): number {
  collator ??= new Intl.Collator(undefined, { numeric: true });
  return collator.compare(a, b);
}
