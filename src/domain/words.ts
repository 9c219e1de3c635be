import { withoutInvisibles } from './numerals';

// Letters that Unicode does not take apart into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
};

const withoutAccents = (text: string) =>
  withoutInvisibles(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** A name's words, without case, accents or punctuation. Symbols such as % stay. */
export function wordsOf(name: string): string[] {
  const bare = name.replace(/['‘’ʼ`´"“”′″®™]/g, '');
  // On a phone, normalize() calls out to the platform, which most names can be spared.
  const folded = /[^ -~]/.test(bare) ? withoutAccents(bare) : bare.toLowerCase();
  return folded.match(/[^\s,.;:!?()[\]/‐-―−-]+/g) ?? [];
}

export const withoutFinalS = (word: string) =>
  word.length > 3 && word.endsWith('s') && !word.endsWith('ss') ? word.slice(0, -1) : word;

// Endings that change in the plural, as they stand once its s is off: berry and berrie(s).
const ENDINGS = [
  ['y', 'ie'],
  ['o', 'oe'],
  ['x', 'xe'],
  ['ch', 'che'],
  ['sh', 'she'],
  ['ss', 'sse'],
  ['af', 'ave'],
  ['lf', 'lve'],
] as const;

/** A word's singular, then its plural without the s where that differs. Either gives the same. */
export function formsOf(word: string): [string] | [string, string] {
  const stem = withoutFinalS(word);
  for (const [one, many] of ENDINGS) {
    if (stem.endsWith(one)) return [stem, stem.slice(0, -one.length) + many];
    if (stem.endsWith(many)) return [stem.slice(0, -many.length) + one, stem];
  }
  return [stem];
}

/** For comparing, not for showing: "cookies" and "cookie" both give "cooky". */
export const singularWordsOf = (name: string) => wordsOf(name).map((word) => formsOf(word)[0]);
