import { tierOrder, tierPantry } from '../support/drafts';
import { listed } from '../support/quotes';
import { byId, field, fill, openApp, phoneBakery, tap } from '../support/screens';

let bakery, pantry;
beforeEach(async () => {
  bakery = await phoneBakery();
  pantry = await tierPantry(bakery);
});

test.each([
  ['Flour', '$4.32', [250, 400, 4]],
  ['Butter', '$2.72', [500, 400, 4]],
  ['Eggs', '$3.92', [500, 250, 400]],
])('a recipe without its %s keeps its other lines, and takes edits', async (name, cost, left) => {
  await openApp(`/recipe/${pantry.sponge}`);
  await tap(`Remove ${name}`);
  expect(field('Quantity of Sugar')).toHaveDisplayValue('300');
  await fill('Quantity of Sugar', '400');
  expect(byId('recipe-total-cost')).toHaveTextContent(cost);

  await tap('Save');
  const [sponge] = await bakery.listRecipes([pantry.sponge]);
  expect(sponge.lines.map(({ qty }) => qty)).toEqual(left);
});

test('the question of a cup’s weight stays with its line when one above it goes', async () => {
  await openApp(`/recipe/${pantry.buttercream}`);
  await fill('Quantity of Sugar', '2 cups');
  await tap('Remove Butter');
  await tap('Use 200 g');
  expect(byId('recipe-total-cost')).toHaveTextContent('$0.32');
});

test('an order without its first tier, material and extra keeps the others', async () => {
  const id = await bakery.createOrder(tierOrder(pantry));
  await openApp(`/order/${id}`);
  for (const name of ['Sponge', 'Board', 'Extra cost 1']) await tap(`Remove ${name}`);
  await fill('Quantity of Box', '2');

  // Tiers of 7.633 × (1 + 2.25), boxes of 7 and labour of 108, with 10% on top.
  expect(byId('order-total-cost')).toHaveTextContent('$153.79');
  await tap('Save');
  expect((await listed(bakery, id)).total).toBeCloseTo(153.787975, 6);
});
