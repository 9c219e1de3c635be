import { roundTo, tidy } from './rounding';
import { baseUnitOf, familyOf, isMetric, sizeOf, type Measure, type Unit } from './units';

export type Amount = Pick<Measure, 'amount' | 'unit'>;
type Pack = Pick<Measure, 'unit' | 'system'>;

/** Whole units from 100 up, and three digits below. */
export function kitchenRound(value: number): number {
  const decimals = 2 - Math.floor(Math.log10(Math.abs(value)));
  return roundTo(value, Math.min(Math.max(decimals, 0), 20));
}

const SNAP_WITHIN = 0.02;

function nearestEighthOrThird(amount: number) {
  const eighths = Math.round(amount * 8) / 8;
  const thirds = Math.round(amount * 3) / 3;
  return Math.abs(thirds - amount) < Math.abs(eighths - amount) ? thirds : eighths;
}

// What less than one of a unit is measured in.
const BELOW_ONE: Partial<Record<Unit, Unit>> = { kg: 'g', l: 'ml', lb: 'oz', dozen: 'pcs' };

/** What a baker would measure out for a scaled recipe. */
export function scaleMeasure(measure: Measure, factor: number): Measure {
  if (factor === 1) return measure;
  const { unit, system } = measure;
  const exact = tidy(measure.amount * factor);
  const decimal = (amount: number) => kitchenRound(amount) || amount;

  const smaller = BELOW_ONE[unit];
  if (smaller) {
    const perUnit = sizeOf(measure) / sizeOf({ unit: smaller, system });
    const amount = decimal(exact * perUnit);
    if (amount < perUnit) return { amount, unit: smaller, system, fraction: false };
    // Kilograms keep every gram, as the same line typed in grams would.
    if (isMetric(unit)) return { amount: amount / perUnit, unit, system, fraction: false };
  }

  const near = nearestEighthOrThird(exact);
  const snaps =
    familyOf(unit) === 'spoon' || unit === 'stick'
      ? Math.abs(near - exact) <= exact * SNAP_WITHIN
      : measure.fraction && tidy(near) === exact;
  return snaps
    ? { amount: near, unit, system, fraction: !Number.isInteger(near) }
    : { amount: decimal(exact), unit, system, fraction: false };
}

/** The unit that stock is shown in, and the one for what is left over. */
function shownUnits({ unit, system }: Pack): [Unit, Unit?] {
  const base = baseUnitOf(unit);
  if (isMetric(unit) || base === 'pcs') return [base];
  if (base === 'g') return ['lb', 'oz'];
  if (unit === 'pint') return [unit, 'floz'];
  // Only in America is a quart a whole number of cups.
  if (unit === 'quart' || unit === 'gallon') return [unit, system === 'us' ? 'cup' : 'pint'];
  return [unit];
}

/** A base quantity, 0 or more, in the units of an item bought in such a pack: 3 lb 4.5 oz. */
export function inPackUnits(qty: number, pack: Pack): Amount[] {
  const [large, small] = shownUnits(pack);
  const size = (unit: Unit) => sizeOf({ unit, system: pack.system });
  const allIn = (unit: Unit) => ({ amount: kitchenRound(qty / size(unit)), unit });
  if (!small || (qty === 0 && pack.unit !== small)) return [allIn(large)];

  const perLarge = Math.round(size(large) / size(small));
  if (allIn(small).amount < perLarge) return [allIn(small)];

  // Rounded before it is split, so that 15.99 oz left over carries into the pounds.
  const decimals = perLarge < 10 ? 2 : 1;
  const total = roundTo(qty / size(small), decimals);
  return [
    { amount: Math.floor(total / perLarge), unit: large },
    { amount: roundTo(total % perLarge, decimals), unit: small },
  ].filter((part) => part.amount > 0);
}
