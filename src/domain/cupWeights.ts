import { WEIGHED, type Weighed } from './cupWeightTable';
import { tidy } from './rounding';
import { sizeOf, type Measure, type Unit } from './units';
import { singularWordsOf } from './words';

const ANY_KIND = 'organic pure fresh';

// The published measures that stand in for each unit, nearest first.
const SOURCES: Partial<Record<Unit, (keyof Weighed['grams'])[]>> = {
  cup: ['cup', 'tbsp', 'tsp'],
  tbsp: ['tbsp', 'tsp', 'cup'],
  tsp: ['tsp', 'tbsp', 'cup'],
  pinch: ['tsp', 'tbsp', 'cup'],
};

const inAnyOrder = (words: string[]) => words.sort().join(' ');

const KNOWN = WEIGHED.map(({ names, kinds = '', grams }) => ({
  grams,
  keys: names.map((name) => inAnyOrder(singularWordsOf(name))),
  optional: singularWordsOf(`${kinds} ${ANY_KIND}`),
}));

/** The table's entry for a name's singular words. Each must be known: rice flour is not flour. */
export const weighedAs = (words: string[]) =>
  KNOWN.find(({ keys, optional }) =>
    keys.includes(inAnyOrder(words.filter((word) => !optional.includes(word)))),
  );

function asAScaleShows(grams: number) {
  let steps = 1;
  if (grams < 20) steps = 10;
  if (grams < 1) steps = 100;
  return Math.floor(tidy(grams * steps)) / steps;
}

/** Grams in one such cup or spoon of the item, or null where no figure is published. */
export function suggestCupWeight(
  itemName: string,
  cup: Pick<Measure, 'unit' | 'system'>,
): number | null {
  const published = weighedAs(singularWordsOf(itemName))?.grams;
  for (const unit of SOURCES[cup.unit] ?? []) {
    const grams = published?.[unit];
    if (grams) return asAScaleShows((grams * sizeOf(cup)) / sizeOf({ unit, system: 'us' }));
  }
  return null;
}
