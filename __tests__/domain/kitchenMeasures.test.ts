import fc from 'fast-check';
import { inPackUnits, kitchenRound, scaleMeasure } from '@/domain/kitchenMeasures';
import { sum } from '@/domain/rounding';
import { baseUnitOf, MEASURE_SYSTEMS, sizeOf, UNITS } from '@/domain/units';

const anyUnit = { unit: fc.constantFrom(...UNITS), system: fc.constantFrom(...MEASURE_SYSTEMS) };
const thousandths = (max) => fc.integer({ min: 1, max: max * 1000 }).map((count) => count / 1000);

test.each([
  [546.875, 547],
  [12.46, 12.5],
  [0.025, 0.025],
  [4.32, 4.32],
  [1.005, 1.01],
  [99.96, 100],
  [12345.6, 12346],
  [-12.45, -12.5],
  [0.00012345, 0.000123],
  [0, 0],
])('%d is shown as %d', (value, shown) => expect(kitchenRound(value)).toBe(shown));

describe.each(MEASURE_SYSTEMS)('scaled in %s measures', (system) => {
  test.each([
    [2.75, 'cup', 1.5, 4.125, 'cup', true],
    [0.5, 'kg', 1.44, 720, 'g', false],
    [250, 'g', 20 / 12, 417, 'g', false],
    [500, 'g', 2.25, 1125, 'g', false],
    [0.5, 'kg', 2.25, 1.125, 'kg', false],
    [1, 'l', 0.25, 250, 'ml', false],
    [1, 'lb', 0.75, 12, 'oz', false],
    [1, 'dozen', 0.5, 6, 'pcs', false],
    [1, 'cup', 1.3225, 4 / 3, 'cup', true],
    [1, 'tsp', 1.44, 1.44, 'tsp', false],
    [1 / 3, 'cup', 3, 1, 'cup', false],
    [2, 'stick', 0.75, 1.5, 'stick', true],
    [0.25, 'tsp', 0.05, 0.0125, 'tsp', false],
    [3, 'pcs', 1.44, 4.32, 'pcs', false],
    [3, 'pcs', 1.5, 4.5, 'pcs', false],
    [35.274, 'oz', 1, 35.274, 'oz', false],
  ])('%d %s × %d is %d %s', (from, fromUnit, factor, amount, unit, fraction) => {
    const measure = { amount: from, unit: fromUnit, system, fraction: false };
    expect(scaleMeasure(measure, factor)).toEqual({ amount, unit, system, fraction });
  });
});

test('pounds typed as a fraction stay one only where it is exact', () => {
  const pounds = { amount: 1.5, unit: 'lb', system: 'us', fraction: true };
  expect(scaleMeasure(pounds, 1.5)).toEqual({ ...pounds, amount: 2.25 });
  expect(scaleMeasure(pounds, 1.51)).toEqual({ ...pounds, amount: 2.27, fraction: false });
});

test('a scaled measure is of the same kind and within 2% of the exact one, so never 0', () => {
  const anyMeasure = fc.record({ ...anyUnit, amount: thousandths(5), fraction: fc.boolean() });
  fc.assert(
    fc.property(anyMeasure, thousandths(50), (measure, factor) => {
      const scaled = scaleMeasure(measure, factor);
      const share = (scaled.amount * sizeOf(scaled)) / (measure.amount * sizeOf(measure) * factor);
      expect(baseUnitOf(scaled.unit)).toBe(baseUnitOf(measure.unit));
      expect(Math.abs(share - 1)).toBeLessThan(0.0201);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  [2500.4, 'metric', 'kg', '2500 g'],
  [1500, 'us', 'l', '1500 ml'],
  [30, 'us', 'dozen', '30 pcs'],
  [1488.35, 'us', 'lb', '3 lb 4.5 oz'],
  [2267.962, 'us', 'lb', '5 lb'],
  [907, 'us', 'lb', '2 lb'],
  [453.5, 'us', 'oz', '1 lb'],
  [13.8, 'us', 'oz', '0.487 oz'],
  [340.194, 'us', 'stick', '12 oz'],
  [0, 'us', 'lb', '0 lb'],
  [0, 'us', 'oz', '0 oz'],
  [3548.824, 'us', 'gallon', '15 cup'],
  [4258.588, 'us', 'gallon', '1 gallon 2 cup'],
  [1420.653, 'uk', 'pint', '2 pint 10 floz'],
  [1704.784, 'uk', 'quart', '1 quart 1 pint'],
  [44.36, 'us', 'floz', '1.5 floz'],
  [625, 'au', 'cup', '2.5 cup'],
])('%d of an item bought by the %s %s is %s', (qty, system, unit, shown) => {
  const parts = inPackUnits(qty, { unit, system });
  expect(parts.map((part) => `${part.amount} ${part.unit}`).join(' ')).toBe(shown);
});

test('the parts add up to the quantity, and the second is less than one of the first', () => {
  fc.assert(
    fc.property(thousandths(20_000), fc.record(anyUnit), (qty, pack) => {
      const parts = inPackUnits(qty, pack);
      const sizes = parts.map(({ amount, unit }) => amount * sizeOf({ ...pack, unit }));
      expect(Math.abs(sum(sizes) / qty - 1)).toBeLessThan(0.0051);
      expect(sizes[1] ?? 0).toBeLessThan(sizeOf({ ...pack, unit: parts[0].unit }) * 0.999);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
