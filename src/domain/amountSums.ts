import type { Amount } from './kitchenMeasures';
import { roundTo, tidy } from './rounding';
import { baseUnitOf, familyOf, sizeOf, type MeasureSystem } from './units';

/** For telling the larger of two measures, anyone's cups will do. */
export const bulkOf = ({ amount, unit }: Amount, system: MeasureSystem = 'us') =>
  amount * sizeOf({ unit, system });

export const areAlike = (a: Amount, b: Amount) =>
  baseUnitOf(a.unit) === baseUnitOf(b.unit) && familyOf(a.unit) === familyOf(b.unit);

export const times = (measures: Amount[], count: number) =>
  measures.map(({ amount, unit }) => ({ amount: tidy(amount * count), unit }));

/** Cups and spoons add up in the larger unit, and everything else in the smaller. */
export function add(a: Amount, b: Amount, system: MeasureSystem): Amount {
  const size = ({ unit }: Amount) => sizeOf({ unit, system });
  const [larger, smaller] = size(a) >= size(b) ? [a, b] : [b, a];
  const kept = familyOf(a.unit) === 'spoon' ? larger : smaller;
  const bulk = bulkOf(a, system) + bulkOf(b, system);
  return { amount: roundTo(bulk / size(kept), 5), unit: kept.unit };
}

/** Adds two quantities, each given in several measures. Only those that both have are left. */
export const addAlike = (measures: Amount[], more: Amount[], system: MeasureSystem) =>
  measures.flatMap((measure) => {
    const extra = more.find((other) => areAlike(measure, other));
    return extra ? [add(measure, extra, system)] : [];
  });

/** Recipes round 10 g to ½ oz, and a cup of cornflakes weighs an eighth of a cup of water. */
function leeway(a: Amount, b: Amount) {
  if (areAlike(a, b)) return 1.15;
  return baseUnitOf(a.unit) === baseUnitOf(b.unit) ? 1.5 : 10;
}

/** Whether the measures can all be the same quantity. */
export function agree(measures: Amount[]): boolean {
  const sized = measures.filter(({ unit }) => baseUnitOf(unit) !== 'pcs');
  return sized.every((a) => sized.every((b) => bulkOf(a) < bulkOf(b) * leeway(a, b)));
}
