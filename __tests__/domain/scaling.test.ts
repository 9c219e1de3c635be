import { panOf } from '@/domain/pans';
import { byPan, factorFor, panServing, scaleRecipe, scaleTo, servingsAt } from '@/domain/scaling';
import { scalePart } from '@/domain/tiers';
import { aRecipe, inches, line, round } from '../support/drafts';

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
  ['20 cm to 10 in', tin(20), byPan(inches(10)), 1.6129],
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
    lines: [{ measure: { amount: 0.025 } }],
  });
});

test('250 g from 12 to 20 servings is saved as the 417 g that was shown', () => {
  const size = { by: 'servings', servings: 20 };
  const recipe = aRecipe([line('flour', 250)]);
  expect(scaleRecipe(recipe, scaleTo(recipe, size), 'Large').lines[0].measure.amount).toBe(417);
});

describe('a covering of 700 g for round 8 × 4 in', () => {
  const fondant = aRecipe([], { ...inches(8, 4), isCovering: true });

  test.each([
    [6, 481],
    [12, 1225],
    [16, 1867],
  ])('takes, at %d in, %d g', (across, grams) => {
    expect(Math.round(700 * factorFor(fondant, byPan(inches(across, 4))))).toBe(grams);
  });

  test.each([
    ['8 × 6 in high', inches(8, 6), 1.3333],
    ['square 8 × 4 in', inches(8, 4, 'square'), 1.2732],
    ['12 in with no height, which takes the recipe’s', inches(12), 1.75],
  ])('at %s', (_, pan, factor) => expect(factorFor(fondant, byPan(pan))).toBeCloseTo(factor, 4));
});

test.each([
  [inches(8, 6), 24],
  [inches(10, 4), 38],
  [inches(6, 4), 14],
])('servings go by area: %j serves %d', (pan, servings) => {
  const recipe = aRecipe([], { ...inches(8, 4), baseServings: 24 });
  expect(servingsAt(recipe, scaleTo(recipe, byPan(pan)))).toBe(servings);
});

test('the smallest whole pan for 30 guests, from round 20 cm for 20, is 25 cm for 31', () => {
  const recipe = aRecipe([], { baseServings: 20 });
  expect(panServing(recipe, panOf(recipe), 30)).toMatchObject({ pan: { panA: 25 }, servings: 31 });
  expect(panServing(recipe, panOf(recipe), 20).pan.panA).toBe(20);
  expect(panServing(recipe, panOf(recipe), 1e9)).toBeNull();
});

test('a tier’s filling with no pan follows the servings of its cake', () => {
  const jam = aRecipe([], { panShape: 'none', baseServings: 9 });
  expect(scalePart(jam, tin(20), round(30)).factor).toBe(3);
});

test('a covering follows the pan of a cake that is sized by servings, not servings of its own', () => {
  const sponge = aRecipe([], { ...inches(8, 4), baseServings: 24 });
  const icing = aRecipe([], { ...inches(8, 4), baseServings: 12, isCovering: true });
  const factors = [24, 54].map(
    (servings) => scalePart(icing, sponge, { by: 'servings', servings }).factor,
  );
  expect(factors).toEqual([1, 1.75]);
});
