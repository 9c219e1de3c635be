import { fromCm, quantityOf, toCm } from '@/domain/units';

const cupOfFlour = { unit: 'cup', system: 'us', grams: 125 };

test.each([
  [6, 'oz', 'uk', 'g', 170.09713875],
  [2, 'stick', 'us', 'g', 226.796185],
  [1.005, 'kg', 'us', 'g', 1005],
  [1, 'cup', 'us', 'ml', 236.5882365],
  [1, 'cup', 'metric', 'ml', 250],
  [1, 'tbsp', 'uk', 'ml', 15],
  [1, 'tbsp', 'au', 'ml', 20],
  [20, 'floz', 'uk', 'ml', 568.26125],
  [1, 'gallon', 'us', 'ml', 3785.411784],
  [16, 'pinch', 'metric', 'ml', 5],
  [1.5, 'dozen', 'us', 'pcs', 18],
  [2.75, 'cup', 'us', 'g', 343.75],
  [2, 'tbsp', 'us', 'g', 15.625],
  [100, 'ml', 'us', 'g', null],
  [1, 'pint', 'us', 'g', null],
  [100, 'g', 'us', 'ml', null],
  [1, 'cup', 'us', 'pcs', null],
])('%d %s (%s) of an item in %s is %s', (amount, unit, system, baseUnit, qty) => {
  expect(quantityOf({ amount, unit, system }, { baseUnit, cupWeight: cupOfFlour })).toBe(qty);
});

test('a cup that has not been weighed has no weight', () => {
  const cup = { amount: 1, unit: 'cup', system: 'us' };
  expect(quantityOf(cup, { baseUnit: 'g', cupWeight: null })).toBeNull();
});

test('9 in is 22.86 cm, there and back', () => {
  expect([toCm(9, 'in'), fromCm(22.86, 'in')]).toEqual([22.86, 9]);
});
