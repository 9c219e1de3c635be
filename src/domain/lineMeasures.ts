import { add, addAlike, areAlike, bulkOf } from './amountSums';
import type { Amount } from './kitchenMeasures';
import { CONTAINER, NOT_LEVEL, pattern } from './recipeWords';
import { readAmount } from './typedAmounts';
import { familyOf, type LengthUnit, type MeasureSystem, type Unit } from './units';
import { isLengthUnit, unitNamed } from './unitWords';

/** What was read from the start of a text, and the text after it. */
export type Taken<Value> = { value: Value; rest: string } | null;

export function take(start: RegExp, text: string): Taken<string> {
  const value = start.exec(text)?.[0];
  return value === undefined ? null : { value, rest: text.slice(value.length).trimStart() };
}

export const skip = (start: RegExp, text: string) => take(start, text)?.rest ?? text;

function takeAfter<Value>(start: RegExp, text: string, next: (text: string) => Taken<Value>) {
  const opening = take(start, text);
  return opening && next(opening.rest);
}

const ABOUT = /^(?:(?:about|approximately|approx|around|roughly|up to)\b\.?|~)/i;
const FIGURE = /^(?:\d+(?: and | & | ?- ?| )\d+\/\d+|\d+ ?\/ ?\d+|[.,]?\d+(?:[.,]\d+)*)/i;
const NEVER_THOUSANDS = /^(?:kg|lb|oz|cup)/i;
const UP_TO = /^(?:-|(?:to|or)\b)/i;
const PLUS = /^(?:[+&]|(?:plus|and)\b)/i;

function takeFigure(text: string): Taken<number> {
  const figure = take(FIGURE, text);
  if (!figure || /^(?:[%°º]|per ?cent|degrees)/i.test(figure.rest)) return null;
  const typed = figure.value.replace(/and|&/i, '');
  const reading = readAmount(typed, '.');
  if (reading.kind !== 'number') return null;
  // A pasted line may come from any country: 1.250 g may be 1250 g, though 1.250 kg is plain.
  if (readAmount(typed, ',').kind !== 'number' && !NEVER_THOUSANDS.test(figure.rest)) return null;
  // 100/4oz has lost its g.
  if (/^\d+ ?\//.test(typed) && reading.value >= 1) return null;
  return { value: reading.value, rest: figure.rest };
}

/** A figure or a range, of which `top` is what is costed. */
export function takeRange(text: string): Taken<{ bottom: number; top: number }> {
  const first = takeFigure(skip(ABOUT, text));
  if (!first) return null;
  const last = takeAfter(UP_TO, first.rest, takeFigure) ?? first;
  if (last.value < first.value) return null;
  return { value: { bottom: first.value, top: last.value }, rest: last.rest };
}

const UNIT_WORD = /^(?:(?:fl|fluid)\.? ?)?(?:[a-zÀ-ž]+(?:\(s\))?\.?|["″”])/i;

export function takeUnit(text: string): Taken<Unit | LengthUnit> {
  const word = take(UNIT_WORD, skip(/^-/, text));
  const unit = word && unitNamed(word.value.replace('(s)', ''));
  return unit && { value: unit, rest: word.rest };
}

const LEVEL = /^(?:level|metric|US|whole|(?:[a-z]+ly[ -])?packed)\b/i;
const ROUGH = pattern`^${NOT_LEVEL}`;
const IN_PACKS = pattern`^\)? ?${CONTAINER}`;

function takeSingle(text: string): Taken<Amount> {
  const range = takeRange(text);
  const unit = range && takeUnit(skip(LEVEL, range.rest));
  if (!unit || isLengthUnit(unit.value)) return null;
  // "2-8 oz packs" is two packs, not a range.
  const { bottom, top } = range.value;
  const tooWide = top > bottom * 2 && familyOf(unit.value) !== 'spoon';
  if (tooWide || (top > bottom && IN_PACKS.test(unit.rest))) return null;
  return { value: { amount: top, unit: unit.value }, rest: unit.rest };
}

// The unit that may follow another with no "plus" between them.
const REMAINDERS: Partial<Record<Unit, Unit>> = { lb: 'oz', kg: 'g', pint: 'floz' };

/** One measure, which may be in two parts: 1 lb 2 oz, 1 cup plus 2 tbsp, or 100 g to 150 g. */
function takeMeasure(text: string, system: MeasureSystem): Taken<Amount> {
  const first = takeSingle(text);
  if (!first) return null;
  const { value, rest } = first;

  const next = takeSingle(skip(/^,/, rest));
  const isRemainder =
    next && next.value.unit === REMAINDERS[value.unit] && bulkOf(next.value) < bulkOf(value);
  const more = isRemainder ? next : takeAfter(PLUS, rest, takeSingle);
  if (more) {
    return areAlike(value, more.value) ? { ...more, value: add(value, more.value, system) } : null;
  }

  const top = takeAfter(UP_TO, rest, takeSingle);
  return top && areAlike(value, top.value) && bulkOf(top.value) > bulkOf(value) ? top : first;
}

/** A heaped spoon is passed over: it is no figure to cost, though a weight beside it is. */
function takeExact(text: string, system: MeasureSystem): Taken<Amount[]> {
  const measure = takeMeasure(text, system);
  if (measure) return { ...measure, value: [measure.value] };
  const rough =
    takeAfter(ROUGH, text, (after) => takeMeasure(after, system)) ??
    takeAfter(ROUGH, takeRange(text)?.rest ?? '', takeUnit);
  return rough && { value: [], rest: rough.rest };
}

const OR_ELSE = /^(?:[/|;,=-]|or\b)/i;

function takeBracketed(text: string, system: MeasureSystem): Taken<Amount[]> {
  const inside = takeAfter(/^\(/, text, (after) => takeMeasures(after, system));
  const closed = inside && take(/^\)/, inside.rest);
  return closed && { value: inside.value, rest: closed.rest };
}

/** One quantity, in each of the measures that it is given in: 1 cup (8 oz/225 g). */
export function takeMeasures(text: string, system: MeasureSystem): Taken<Amount[]> {
  let next = takeExact(text, system);
  if (!next) return null;
  const measures: Amount[] = [];
  let rest = text;
  while (next) {
    measures.push(...next.value);
    rest = next.rest;
    next = takeBracketed(rest, system) ?? takeExact(skip(OR_ELSE, rest), system);
  }
  const more = takeAfter(PLUS, rest, (after) => takeMeasures(after, system));
  return more
    ? { ...more, value: addAlike(measures, more.value, system) }
    : { value: measures, rest };
}

/** The text from each of its figures on. */
export const fromEachFigure = (text: string) =>
  Array.from(text.matchAll(/\.?\d[\d.,/]*/g), ({ index }) => text.slice(index));

export const holdsMeasure = (text: string) =>
  fromEachFigure(text).some((tail) => takeExact(tail, 'metric'));
