import { formsOf, withoutFinalS, wordsOf } from './words';

/**
 * A name matches a search when its key holds every one of the search's words. Forms such as berry
 * and berries are both in the key, so that a match holds at each letter of either.
 */
export function searchKey(name: string): string {
  const words = wordsOf(name);
  const otherForms = words.flatMap((word) => formsOf(word).filter((form) => !word.includes(form)));
  return words.concat(otherForms).join(' ');
}

export const searchWords = (search: string): string[] => wordsOf(search).map(withoutFinalS);

// A list is searched again at every keystroke, and its rows are never changed in place.
const keys = new WeakMap<object, string>();

/** The words of a search that a row's name does not hold. */
export function wordsNotIn(row: { name: string }, words: string[]): string[] {
  const key = keys.get(row) ?? searchKey(row.name);
  keys.set(row, key);
  return words.filter((word) => !key.includes(word));
}

/** The rows that match, whatever the case, accents, punctuation or plural. */
export function searchByName<Row extends { name: string }>(rows: Row[], search: string): Row[] {
  const words = searchWords(search);
  return words.length === 0 ? rows : rows.filter((row) => wordsNotIn(row, words).length === 0);
}
