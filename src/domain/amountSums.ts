import type { Amount } from './kitchenMeasures';
import { roundTo, tidy } from './rounding';
import { baseUnitOf, familyOf, sizeOf, type Unit } from './units';

// A line does not say whose cups it means, but "1 cup plus 2 tbsp" is an American way to write.
const size = (unit: Unit) => sizeOf({ unit, system: 'us' });

export const bulkOf = ({ amount, unit }: Amount) => amount * size(unit);

export const areAlike = (a: Amount, b: Amount) =>
  baseUnitOf(a.unit) === baseUnitOf(b.unit) && familyOf(a.unit) === familyOf(b.unit);

export const times = (measures: Amount[], count: number) =>
  measures.map(({ amount, unit }) => ({ amount: tidy(amount * count), unit }));

/** Cups and spoons add up in the larger unit, where whose they are matters least. */
export function add(a: Amount, b: Amount): Amount {
  const [larger, smaller] = size(a.unit) >= size(b.unit) ? [a, b] : [b, a];
  const { unit } = familyOf(a.unit) === 'spoon' ? larger : smaller;
  return { amount: roundTo((bulkOf(a) + bulkOf(b)) / size(unit), 5), unit };
}

/** Adds two quantities, each given in several measures. Only those that both have are left. */
export const addAlike = (measures: Amount[], more: Amount[]) =>
  measures.flatMap((measure) => {
    const extra = more.find((other) => areAlike(measure, other));
    return extra ? [add(measure, extra)] : [];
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
