import { UNITS, type BaseUnit, type Unit } from './records';
import { tidy } from './rounding';

const CONVERSIONS: Record<Unit, { base: BaseUnit; times: number }> = {
  g: { base: 'g', times: 1 },
  kg: { base: 'g', times: 1000 },
  ml: { base: 'ml', times: 1 },
  l: { base: 'ml', times: 1000 },
  pcs: { base: 'pcs', times: 1 },
};

export const baseUnitOf = (unit: Unit) => CONVERSIONS[unit].base;
export const convertsTo = (unit: Unit, base: BaseUnit) => baseUnitOf(unit) === base;
export const unitsOf = (base: BaseUnit) => UNITS.filter((unit) => convertsTo(unit, base));

/** The unit that shops compare prices in: kg or l. Pieces have none. */
export const bulkUnitOf = (base: BaseUnit) => unitsOf(base).find((unit) => unit !== base);

/** The unit of another measure that is of the same size: l for kg, ml for g. */
export const likeUnit = (unit: Unit, base: BaseUnit) =>
  (unit !== baseUnitOf(unit) && bulkUnitOf(base)) || base;

export function toBase(qty: number, unit: Unit): number {
  const { times } = CONVERSIONS[unit];
  return times === 1 ? qty : tidy(qty * times);
}

export function fromBase(qty: number, unit: Unit): number {
  const { times } = CONVERSIONS[unit];
  return times === 1 ? qty : tidy(qty / times);
}
