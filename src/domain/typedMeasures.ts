import { tidy } from './rounding';
import { isFraction, readAmount, splitUnit, writeFraction } from './typedAmounts';
import { writeNumber, type DecimalMark } from './typedNumbers';
import {
  baseUnitOf,
  sizeOf,
  type LengthUnit,
  type Measure,
  type MeasureSystem,
  type Unit,
} from './units';
import { isLengthUnit } from './unitWords';

/** A quantity field: its text, and the unit that is chosen beside it. */
export interface MeasureText extends Pick<Measure, 'unit' | 'system'> {
  text: string;
}

export const measureText = (measure: Measure, mark: DecimalMark): MeasureText => ({
  text: (measure.fraction ? writeFraction : writeNumber)(measure.amount, mark),
  unit: measure.unit,
  system: measure.system,
});

export const measureOf = ({ text, unit, system }: MeasureText, amount: number): Measure => ({
  amount,
  unit,
  system,
  fraction: isFraction(text),
});

const isUnit = (unit: Unit | LengthUnit | null): unit is Unit => !!unit && !isLengthUnit(unit);

const TWO_PARTS = /^([^a-z]+[a-z. ]+)(\d.*)$/i;

/** 3 lb 4 oz, as a scale shows it, is 52 oz. */
function sumOfParts(text: string, mark: DecimalMark, system: MeasureSystem): MeasureText | null {
  const parts = (TWO_PARTS.exec(text)?.slice(1) ?? []).flatMap((part) => {
    const { number, unit } = splitUnit(part.trim());
    const reading = readAmount(number, mark);
    return isUnit(unit) && reading.kind === 'number' ? { unit, system, amount: reading.value } : [];
  });
  const [large, small] = parts;
  if (!large || !small || large.amount < 0) return null;
  if (baseUnitOf(large.unit) !== baseUnitOf(small.unit)) return null;

  // Only a whole number of the smaller unit makes a sum: 6 oz 175 g is one weight said twice.
  const perLarge = tidy(sizeOf(large) / sizeOf(small));
  if (perLarge < 2 || !Number.isInteger(perLarge)) return null;
  const amount = tidy(large.amount * perLarge + small.amount);
  return { text: writeNumber(amount, mark), unit: small.unit, system };
}

/** A unit that is typed after the number becomes the chosen one, in today's `system`. */
export function withTypedUnit(
  field: MeasureText,
  mark: DecimalMark,
  system: MeasureSystem,
): MeasureText {
  const { number, unit } = splitUnit(field.text);
  if (!isUnit(unit)) return sumOfParts(field.text, mark, system) ?? field;
  return unit === field.unit ? { ...field, text: number } : { text: number, unit, system };
}

/** A count or some hours: a decimal, unless only a fraction such as ⅓ is exact. */
export const writeAmount = (value: number, mark: DecimalMark) =>
  (tidy(value) === value ? writeNumber : writeFraction)(value, mark);
