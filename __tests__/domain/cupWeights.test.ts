import { suggestCupWeight } from '@/domain/cupWeights';
import { WEIGHED } from '@/domain/cupWeightTable';
import { MEASURE_SYSTEMS } from '@/domain/units';

test.each([
  ['All-purpose flour', 'us', 'cup', 125],
  ['Flour', 'metric', 'cup', 132],
  ['Flour, plain (organic)', 'uk', 'cup', 132],
  ['Granulated sugar', 'us', 'cup', 200],
  ['Powdered sugar', 'us', 'cup', 120],
  ['Confectioners’ sugar', 'us', 'tbsp', 8],
  ['Icing sugar', 'au', 'cup', 126],
  ['Light brown soft sugar', 'us', 'cup', 220],
  ['Unsalted butter', 'uk', 'tbsp', 14.4],
  ['Unsalted butter', 'au', 'tbsp', 19.2],
  ['Bicarbonate of soda', 'uk', 'tsp', 4.6],
  ['Baking powder', 'us', 'tbsp', 13.8],
  ['Cornflour', 'uk', 'tbsp', 8.1],
  ['Salt', 'us', 'pinch', 0.37],
])('%s, by the %s %s, is %d g', (name, system, unit, grams) =>
  expect(suggestCupWeight(name, { unit, system })).toBe(grams),
);

test.each(MEASURE_SYSTEMS)('a %s teaspoon of baking powder is 4.6 g', (system) =>
  expect(suggestCupWeight('Baking powder', { unit: 'tsp', system })).toBe(4.6),
);

test.each([
  'Rice flour',
  'Peanut butter',
  'Coconut sugar',
  'Cocoa butter',
  'Milk powder',
  'Milk chocolate',
  'Sea salt flakes',
  'Cream of tartar',
  'Golden syrup',
  'Desiccated coconut',
  'Sugar paste',
  'Organic',
  '',
])('"%s" gets no guess', (name) =>
  expect(suggestCupWeight(name, { unit: 'cup', system: 'us' })).toBe(null),
);

test('only cups and spoons are weighed', () =>
  expect(suggestCupWeight('Milk', { unit: 'ml', system: 'us' })).toBe(null));

test('every name in the table gives its own published figures', () => {
  for (const { names, grams } of WEIGHED) {
    for (const [unit, weight] of Object.entries(grams)) {
      const suggested = names.map((name) => [name, suggestCupWeight(name, { unit, system: 'us' })]);
      expect(suggested).toEqual(names.map((name) => [name, weight]));
    }
  }
});
