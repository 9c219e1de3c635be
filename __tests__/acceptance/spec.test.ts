import { dump, stockOf } from '../support/bakery';
import { device } from '../support/device';
import { aMaterial, anItem, anOrder, aRecipe, cake, flourAndSponge, line } from '../support/drafts';
import {
  byId,
  choose,
  fill,
  go,
  hides,
  openApp,
  phoneBakery,
  pickFileToImport,
  pick,
  press,
  screen,
  shows,
  tab,
  tap,
} from '../support/screens';

let bakery;
beforeEach(async () => {
  bakery = await phoneBakery();
});

test('1. an empty inventory prompts, and flour at 2.00 for 1000 g costs 0.002 per g', async () => {
  await openApp();
  shows('Add your first ingredient');
  await tap('Add ingredient');
  await fill('Name', 'Flour');
  await fill('Pack size', '1000');
  await fill('Pack price', '2.00');
  expect(byId('item-unit-cost')).toHaveTextContent('$0.002 per g');
  await tap('Save');

  const [flour] = await bakery.listItems();
  expect(byId(`item-row-${flour.id}`)).toHaveTextContent(/Flour.*Ingredient · \$0\.002 per g/);
});

test('2. a line of 0.5 kg of flour costs 1.00, and so does the recipe', async () => {
  await bakery.createItem(anItem());
  await openApp('/recipes');
  await tap('Create a recipe');
  await fill('Name', 'Sponge');
  await pick('Add ingredient', 'Flour');
  await fill('Quantity of Flour', '0.5');
  await tap(/^Unit of Flour/);
  await choose('kg');
  expect(screen.getAllByText('$1.00')).toHaveLength(2);
  expect(byId('recipe-total-cost')).toHaveTextContent('$1.00');
  await tap('Save');

  const [sponge] = await bakery.listRecipes();
  expect(byId(`recipe-row-${sponge.id}`)).toHaveTextContent('Sponge12 servings$1.00');
});

test('3 and 4. a round 24 cm pan is ×1.44 and 720 g; 18 servings are ×1.5', async () => {
  const { sponge } = await flourAndSponge(bakery);
  await openApp(`/recipe/${sponge}`);
  await tap('Scale');
  await fill('Diameter', '24');
  expect(byId('scale-factor')).toHaveTextContent('×1.44');
  expect(byId('scale-lines')).toHaveTextContent(/Flour.*720 g/);

  await choose('Servings');
  await fill('Servings wanted', '18');
  expect(byId('scale-factor')).toHaveTextContent('×1.5');
});

test('5 and 6. an order takes 500 g in one movement, and deleting it gives them back', async () => {
  const { flour } = await flourAndSponge(bakery);
  await openApp('/orders');
  await tap('Add order');
  await pick('Add cake', 'Sponge');
  await tap('Save');

  const { orders, stockMovements } = await dump(bakery);
  expect(stockMovements.filter(({ reason }) => reason === 'order')).toMatchObject([
    { delta: -500 },
  ]);
  await tab('Inventory');
  expect(byId(`item-row-${flour}`)).toHaveTextContent(/Flour500 g/);

  await tab('Orders');
  await press(byId(`order-row-${orders[0].id}`));
  await tap('Delete');
  shows('+500 g');
  await tap('Delete');
  await tab('Inventory');
  expect(byId(`item-row-${flour}`)).toHaveTextContent(/Flour1000 g/);
});

test('7. low stock goes negative after a warning', async () => {
  const { flour } = await flourAndSponge(bakery, { stock: 300, lowThreshold: 500 });
  await openApp();
  expect(byId(`item-row-${flour}`)).toHaveTextContent(/300 g.*Low$/);

  await go('/order/new');
  await pick('Add cake', 'Sponge');
  expect(byId(`stock-row-${flour}`)).toHaveTextContent(/after −200 gNegative/);
  expect(byId('order-caution')).toHaveTextContent('Short of 1 item');
  await tap('Save');
  expect(byId(`item-row-${flour}`)).toHaveTextContent(/−200 g.*Negative$/);
});

test('8. cakes of 10, materials of 3 and 2 h at 15, sold at 60, earn 17.00 or 28.3%', async () => {
  await flourAndSponge(bakery, { packPrice: 20 });
  await bakery.createItem(aMaterial());
  await openApp('/order/new');
  await pick('Add cake', 'Sponge');
  await pick('Add material', 'Box');
  await fill('Labour hours', '2');
  await fill('Hourly rate', '15');
  expect(byId('order-margin')).toHaveTextContent('—');
  await fill('Sale price', '60');

  expect(byId('order-total-cost')).toHaveTextContent('$43.00');
  expect(byId('order-margin')).toHaveTextContent('$17.00');
  expect(byId('order-margin-percent')).toHaveTextContent('28.3%');
});

test('9. a line in ml of an item in g is rejected with a unit message', async () => {
  await bakery.createItem(anItem());
  await openApp('/recipe/new');
  await fill('Name', 'Sponge');
  await pick('Add ingredient', 'Flour');
  await fill('Quantity of Flour', '100');
  await tap(/^Unit of Flour/);
  await choose('ml');
  await tap('Save');

  shows(/Flour is measured in g, so its unit cannot be ml/);
  expect(await bakery.listRecipes()).toEqual([]);
});

test('10. an order on the 14th has a dot, and its tasks come before it', async () => {
  await flourAndSponge(bakery);
  await openApp('/orders');
  await press(byId('day-2027-03-14'));
  expect(screen.queryByTestId('dot-2027-03-14')).toBeNull();
  await tap('Add order');
  await fill('Customer', 'Birthday');
  await pick('Add cake', 'Sponge');
  await tap('Save');
  expect(byId('dot-2027-03-14')).toBeOnTheScreen();

  await press(screen.getByTestId(/^order-row-/));
  await tap('Generate tasks');
  await tap('Cancel');
  await tab('Tasks');
  shows(/^Baking · Fri, Mar 12 · for Birthday/);
  shows(/^Decorating · Sat, Mar 13 · for Birthday/);
  hides(/^Shop for/);
});

test('11. going from factor 1 to 2 takes exactly one more recipe', async () => {
  const { flour, sponge } = await flourAndSponge(bakery, { stock: 2000 });
  await openApp(`/order/${await bakery.createOrder(anOrder([cake(sponge)]))}`);
  await fill('Factor for Sponge', '2');
  await tap('1 item changes, and it is not short');
  expect(byId(`stock-row-${flour}`)).toHaveTextContent('Flour−500 gNow 1500 g, after 1000 g');
  await tap('Save');
  expect(await stockOf(bakery, flour)).toBe(1000);
});

test('12. a malformed file shows an error and changes nothing', async () => {
  const flour = await bakery.createItem(anItem());
  await bakery.createRecipe(aRecipe([line(flour, 1)]));
  await openApp('/more');
  const { exportedAt: _, ...before } = await dump(bakery);
  device.files.set(
    (device.picked = 'file:///picked'),
    '{"format":"bakery-cost-planner","items":[{',
  );
  await pickFileToImport();

  expect(byId('import-error')).toHaveTextContent(/cut short or damaged/);
  expect(await dump(bakery)).toMatchObject(before);
});
