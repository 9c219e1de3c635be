import { anItem, aRecipe, line } from '../support/drafts';
import {
  byId,
  choose,
  field,
  fill,
  go,
  hides,
  openApp,
  phoneBakery,
  pick,
  screen,
  shows,
  tap,
} from '../support/screens';

let bakery;
async function openCalculator(recipe) {
  bakery = await phoneBakery();
  const butter = await bakery.createItem(anItem({ name: 'Butter', packQty: 250, packPrice: 2.6 }));
  await bakery.createRecipe(aRecipe([line(butter, 200)], recipe));
  await openApp('/more');
  await tap('Cake size calculator');
}

test('8 to 12 servings gives 300 g at 3.12, and 0.26 a serving before and after', async () => {
  await openCalculator({ baseServings: 8, panShape: 'none', panA: null, heightCm: null });
  expect(screen.queryByRole('radio', { name: 'Pan' })).toBeNull();
  shows('$0.26');
  await fill('Servings wanted', '12');
  expect(byId('scale-lines')).toHaveTextContent('Butter$3.12300 g');
  shows('$0.26');
});

test('a line added to a recipe is saved, after asking, on the way to the calculator', async () => {
  await openCalculator();
  await go(`/recipe/${(await bakery.listRecipes())[0].id}`);
  await pick('Add ingredient', 'Butter');
  await fill('Quantity of Butter (2)', '50');
  await tap('Scale');
  expect((await bakery.listRecipes())[0].lines).toHaveLength(1);
  await tap('Save and go on');
  expect(byId('scale-cost')).toHaveTextContent('$2.60');
  await tap('Cancel');
  expect(byId('recipe-total-cost')).toHaveTextContent('$2.60');
});

test('with one height missing, the screen says so and offers to enter it', async () => {
  await openCalculator({ heightCm: null });
  await fill('Height', '10');
  shows('Height is ignored, because the pan of “Sponge” has none.');
  hides(/high$/);
  expect(byId('scale-factor')).toHaveTextContent('×1');

  await fill('How high is the recipe’s pan?', '5');
  await tap('Add to recipe');
  hides(/Height is ignored/);
  expect(byId('scale-factor')).toHaveTextContent('×2');

  await fill('Height', '');
  shows('Height is ignored, because the new pan has no height.');
});

test('a size beyond the allowed range is refused, and a good one saves as a new recipe', async () => {
  await openCalculator();
  await fill('Diameter', '200');
  await tap('Use in order');
  shows('That is ×100 of the recipe. The factor must be from 0.05 to 50.');

  await choose('Rectangle');
  await fill('Length', '30');
  await fill('Width', '20');
  await tap('Save as new recipe');
  const [, copy] = await bakery.listRecipes();
  expect(copy).toMatchObject({
    name: 'Sponge (Rectangle 30 × 20 cm)',
    baseServings: 23,
    panB: 20,
    heightCm: 7.5,
  });
  expect(copy.lines[0].qty).toBe(382);

  await tap('Save as new recipe');
  await tap('Keep both');
  expect(await bakery.listRecipes()).toHaveLength(3);
});

test('the typed pan outlasts a change of recipe, and inches leave the recipe’s height alone', async () => {
  await openCalculator();
  await go('/recipe/new');
  await fill('Name', 'Torte');
  await choose('Round');
  await fill('Diameter', '5 in');
  await tap('Save');

  await fill('Diameter', '10"');
  expect(byId('scale-factor')).toHaveTextContent('×1.6129');
  await pick('Recipe: Sponge', 'Torte');
  expect(field('Diameter')).toHaveDisplayValue('10"');
  expect(byId('scale-factor')).toHaveTextContent('×4');
});

test('30 guests are ×1.5, and one tap gives the pan that serves them', async () => {
  await openCalculator({ baseServings: 20 });
  await choose('Servings');
  await fill('Servings wanted', '30');
  expect(byId('scale-factor')).toHaveTextContent('×1.5');
  await tap('Round 25 cm gives 31 servings');
  expect(byId('scale-factor')).toHaveTextContent('×1.5625');
});

test('a length that is filled in keeps its unit when another one changes', async () => {
  await openCalculator({ panShape: 'rect', panA: 25.4, panB: 20, heightCm: 5 });
  await fill('Height', '10');
  await fill('Length', '10 in');
  expect(byId('scale-factor')).toHaveTextContent('×2');
});

test('a pan replaces the factor that the calculator showed, but not a count of pans', async () => {
  await openCalculator();
  await go('/order/new');
  await pick('Add cake', 'Sponge');
  await fill('Factor for Sponge', '2');
  await tap('Scale Sponge');
  hides(/^For one cake/);
  await choose('Pan');
  await fill('Diameter', '30');
  expect(byId('scale-cost')).toHaveTextContent('$4.68');
  await tap('Use in order');
  expect(byId('order-total-cost')).toHaveTextContent('$4.68');

  await fill('How many of Sponge', '2');
  await tap(/^Scale Sponge/);
  shows(/^For one cake/);
  await fill('Diameter', '10');
  await tap('Use in order');
  expect(byId('order-total-cost')).toHaveTextContent('$1.04');
});

test('a covering that is saved by a multiplier says that it has lost its mark', async () => {
  await openCalculator({ isCovering: true });
  await choose('Multiplier');
  await fill('Times the recipe', '2');
  await tap('Save as new recipe');
  shows(/is not marked as a covering/);
});
