import { examineLine, MAX_LINE_LENGTH } from './ingredientLine';
import { itemMatcher } from './itemMatch';
import type { Amount } from './kitchenMeasures';
import { holdsMeasure } from './lineMeasures';
import { plainLine } from './lineText';
import { baseUnitOf, fits, type BaseUnit, type MeasureSystem } from './units';

export { MAX_LINE_LENGTH };
export const MAX_PASTED_LINES = 200;

type PasteProblem = { kind: 'tooManyLines' } | { kind: 'lineTooLong'; line: number };

export interface PastedRow<Item> {
  text: string;
  /** A best guess, where the line was not understood. */
  name: string;
  /** Empty where the quantity is not sure. */
  measures: Amount[];
  match: Item | null;
  /** Where there is no match: items to offer, best first. */
  near: Item[];
}

const linesOf = (text: string) =>
  text.split(/\r\n|[\n\v\f\r\u2028\u2029]/).map((line) => line.trim());

/** Blank lines do not count towards the limit, but do in a line's number, which starts at 1. */
export function pasteProblem(text: string): PasteProblem | null {
  const lines = linesOf(text);
  if (lines.filter(Boolean).length > MAX_PASTED_LINES) return { kind: 'tooManyLines' };
  const index = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  return index < 0 ? null : { kind: 'lineTooLong', line: index + 1 };
}

// A bare "Buttercream" or "Icing" is not here: she may buy those.
const HEADINGS = [
  /^[-=*. ]*$/,
  /^[^\d,:]+:$/,
  /^for [^,:]+:$/i,
  /^for the(?: [a-zÀ-ž'’&]+(?:-[a-z]+)?){1,4}$/i,
  /^(?:[a-z]+ )?ingredients?(?: (?:amount|quantity|qty|units?))*$/i,
  /^(?:the )?(?:assembly|base|batter|cake|crust|decoration|dough|filling|glaze|method|sponge|topping)$/i,
  /^to (?:assemble|decorate|finish|serve)$/i,
  /^(?:serves|servings|makes|yield):? \d[\d -]*[a-z]*$/i,
];

function looksLikeHeading(text: string) {
  const line = plainLine(text);
  return HEADINGS.some((heading) => heading.test(line)) && !holdsMeasure(line);
}

/** One row for each line that is not blank or a heading. */
export function readPastedList<Item extends { name: string }>(
  text: string,
  items: Item[],
  system: MeasureSystem,
): PastedRow<Item>[] {
  const matchItem = itemMatcher(items);
  return linesOf(text)
    .filter(Boolean)
    .map((line) => {
      const read = examineLine(line, system);
      return { text: line, name: read.name, measures: read.measures, ...matchItem(read) };
    })
    .filter((row) => row.match || row.measures.length > 0 || !looksLikeHeading(row.text));
}

/** The measure in the item's own kind of unit, else one that fits it, else the first. */
export const measureFor = (measures: Amount[], baseUnit: BaseUnit): Amount | undefined =>
  measures.find(({ unit }) => baseUnitOf(unit) === baseUnit) ??
  measures.find(({ unit }) => fits(unit, baseUnit)) ??
  measures[0];
