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

/** Every word must be accounted for: rice flour is not flour. */
function isNamed({ names, kinds = '' }: Weighed, words: string[]) {
  const optional = singularWordsOf(`${kinds} ${ANY_KIND}`);
  const rest = inAnyOrder(words.filter((word) => !optional.includes(word)));
  return names.some((name) => inAnyOrder(singularWordsOf(name)) === rest);
}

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
  const words = singularWordsOf(itemName);
  const published = WEIGHED.find((entry) => isNamed(entry, words))?.grams;
  for (const unit of SOURCES[cup.unit] ?? []) {
    const grams = published?.[unit];
    if (grams) return asAScaleShows((grams * sizeOf(cup)) / sizeOf({ unit, system: 'us' }));
  }
  return null;
}
