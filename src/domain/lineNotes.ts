import { addAlike, bulkOf, times } from './amountSums';
import type { Amount } from './kitchenMeasures';
import { holdsMeasure, skip, takeMeasures, takeRange, takeUnit } from './lineMeasures';
import type { Named } from './lineName';
import { takeQuantity, type Quantity } from './lineQuantity';
import { withFigures } from './lineText';
import {
  CONTAINER,
  NOT_LEVEL,
  pattern,
  PREPARED,
  PREPARED_AFTER,
  SIZE,
  VAGUE,
} from './recipeWords';
import { familyOf, type MeasureSystem } from './units';
import { singularWordsOf } from './words';

const ADDITION = /(?:\+|\bplus\b) ?(?:(?:an? )?(?:extra|additional|further) |another )?/i;
const CHANGES_IT = /(?:&|\b(?:and|with|minus|less)) \d|^x ?\d+$/i;
const FOR_ANOTHER_USE = /\b(?:extra|more|for)\b/i;
// What follows one of these is a substitute, a source or a share, and leaves the quantity alone.
const ASIDE =
  /\b(?:or|if|used?|can|sub|substitute|replace|instead|from|makes?|yields?|into|reserved?|divided|need)\b/i;
const ROUGH = pattern`^(?:slightly )?${NOT_LEVEL}$`;
const NAMES_NOTHING = new RegExp(
  `\\b(?:(?:for|to) .*|${[PREPARED, PREPARED_AFTER, SIZE, CONTAINER, VAGUE].join('|')}|` +
    '(?:each|total|weight|extra|more|whole|soft|approx|and|at|in|of|once|when)\\b)',
  'gi',
);
const SOLD_IN_SIZES = pattern`\b${CONTAINER}$`;
const HEAVIEST_EGG = 80;

/** Whether the words after a figure name nothing but the line's own ingredient. */
function isSameIngredient(text: string, name: string) {
  const own = singularWordsOf(name);
  return singularWordsOf(text.replace(NAMES_NOTHING, '')).every((word) => own.includes(word));
}

/** The measures of a note that gives the line's quantity over again: "about 2 sticks, soft". */
function restated(note: string, name: string, system: MeasureSystem) {
  const stated = takeQuantity(note, system);
  if (stated?.value.kind !== 'measured' || FOR_ANOTHER_USE.test(stated.rest)) return null;
  return isSameIngredient(stated.rest, name) ? stated.value.measures : null;
}

/** The whole of a size that a note gives, or null where it may be that of one or of all. */
function inAll(size: Amount[], note: string, { kind, count }: Quantity, name: string) {
  if (/\beach\b/i.test(note)) return times(size, count);
  if (kind === 'measured' || count === 1 || /\btotal\b/i.test(note)) return size;
  if (kind !== 'pieces' || SOLD_IN_SIZES.test(name)) return null;
  // In "3 eggs (60 g)" the weight is their grade.
  return /\beggs$/i.test(name) ? size.filter((measure) => bulkOf(measure) > HEAVIEST_EGG) : size;
}

/** Whether a note is a count of something else, as in "200 g flour, 2 eggs". */
function countsAnother(note: string, name: string) {
  const count = takeRange(note);
  return count !== null && !takeUnit(count.rest) && !isSameIngredient(count.rest, name);
}

/** The measures once the notes have added to or restated them. Null for a figure unaccounted for. */
export function measuresWithNotes(
  quantity: Quantity,
  { name, notes }: Named,
  system: MeasureSystem,
): Amount[] | null {
  let { measures } = quantity;
  let extra: Amount[] | undefined;
  let aside = false;

  for (const note of notes) {
    // "1 sachet (or 7 g)" gives the sachet's size.
    const stated = aside
      ? null
      : restated(measures.length ? note : skip(/^or /i, note), name, system);
    if (stated) {
      const size = inAll(stated, note, quantity, name);
      if (!size) return null;
      measures = [...measures, ...size];
      continue;
    }

    const [said = '', ...additions] = note.split(ADDITION);
    for (const addition of additions.map(withFigures).filter((text) => /\d/.test(text))) {
      const more = takeMeasures(addition, system);
      if (extra || !more || !isSameIngredient(more.rest, name)) return null;
      extra = more.value;
    }

    const asideAt = aside ? 0 : said.search(ASIDE);
    const binding = asideAt < 0 ? said : said.slice(0, asideAt);
    if (holdsMeasure(binding) || CHANGES_IT.test(binding) || countsAnother(binding, name)) {
      return null;
    }
    if (asideAt >= 0) aside = true;
    if (ROUGH.test(note)) measures = measures.filter(({ unit }) => familyOf(unit) !== 'spoon');
  }
  // A restatement among the notes may be of either part, or of their sum.
  return extra ? addAlike(quantity.measures, extra, system) : measures;
}
