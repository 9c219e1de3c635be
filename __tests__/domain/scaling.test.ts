import { suggestPrice } from '@/domain/pricing';
import { factorFor, scaleRecipe, scaleTo } from '@/domain/scaling';
import { aRecipe, line, round } from '../support/drafts';

const tin = (panA, heightCm = null) => aRecipe([], { panA, heightCm });

test.each([
  ['20 to 23 cm', tin(20), round(23), 1.3225],
  ['the smallest allowed', tin(10, 10), round(5, 2), 0.05],
  ['the largest allowed', tin(6, 3), round(30, 6), 50],
  ['only the recipe’s height known', tin(20, 7), round(24), 1.44],
  ['only the target’s height known', tin(20), round(24, 10), 1.44],
  [
    'square to rectangle',
    aRecipe([], { panShape: 'square' }),
    { ...round(30), panShape: 'rect', panB: 20 },
    1.5,
  ],
  ['12 to 18 servings', tin(20), { by: 'servings', servings: 18 }, 1.5],
])('%s', (_, recipe, size, factor) => expect(scaleTo(recipe, size).factor).toBe(factor));

test('sizes outside 0.05 to 50 are refused', () => {
  expect(scaleTo(tin(10, 10), round(5, 1.99))).toBeNull();
  expect(scaleTo(tin(6, 3), round(30, 6.01))).toBeNull();
});

test('a recipe with no pan cannot be scaled by size', () => {
  expect(factorFor(aRecipe([], { panShape: 'none' }), round(24))).toBeNull();
});

test('a recipe scaled by a multiplier no longer claims its old pan', () => {
  expect(
    scaleRecipe(aRecipe([line('salt', 0.5)]), { factor: 0.05, size: null }, 'Tiny'),
  ).toMatchObject({
    baseServings: 1,
    panShape: 'none',
    lines: [{ qty: 0.025 }],
  });
});

test.each([
  [70, 30, 1, 100],
  [70.01, 30, 1, 101],
  [21, 30, 5, 30],
  [0.1 + 0.2, 0, 0.1, 0.3],
])('a cost of %d at a %d%% margin in steps of %d is priced %d', (cost, margin, step, price) => {
  expect(suggestPrice(cost, margin, step)).toBe(price);
});
