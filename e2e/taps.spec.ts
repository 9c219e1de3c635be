import {
  americanPantry,
  anItem,
  anOrder,
  material,
  tierOrder,
  tierPantry,
} from '../__tests__/support/drafts';
import { expect, test } from './app';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** The app's taps and fields, each counted as one action. */
function counting(app) {
  const baker = { actions: 0 };
  const tick = (name) => app.page.getByRole('checkbox', { name, exact: true }).click();
  for (const [name, act] of Object.entries({
    tap: app.tap,
    choose: app.choose,
    fill: app.fill,
    inDialog: app.inDialog,
    tick,
  })) {
    baker[name] = (...args) => (baker.actions++, act(...args));
  }
  return baker;
}

test('a wedding cake goes from + to a shared quote in 27 actions', async ({ app, page }) => {
  await app.seed(americanPantry);
  await app.tab('Orders');
  const baker = counting(app);

  await baker.tap('Add order');
  await baker.fill('Customer', 'Maya');
  await baker.fill('Due date', '2031-06-14');
  await baker.tap('Add cake');
  await baker.inDialog('Vanilla cake');
  await baker.tap('Add filling or icing');
  await baker.inDialog('Frosting');
  await expect(app.id('tier-0')).toContainText('Frosting');
  await baker.choose('6 in');
  await baker.tap('Add tier');
  await baker.tap('Add tier');
  for (const name of ['Board', 'Box']) {
    await baker.tap('Add material');
    await baker.inDialog(name);
  }
  await baker.fill('Quantity of Board', '3');
  await baker.fill('Labour hours', '9');
  await baker.fill('Hourly rate', '22');
  for (const [place, name, value] of [
    [1, 'Delivery', '30'],
    [2, 'Overhead', '10'],
  ]) {
    await baker.tap('Add extra cost');
    await baker.fill(`Extra cost ${place} is for`, name);
    await baker.fill(`Extra cost ${place}`, value);
  }
  await baker.choose('%');
  await baker.tap('Use $439.00 for a 30% margin');
  await baker.tap('Share quote');
  await baker.tap('Share');

  await expect(app.text('Quote copied')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    'Quote for Maya',
    'Saturday, June 14, 2031',
    '',
    '• Round 6 in: Vanilla cake, Frosting (14 servings)',
    '• Round 8 in: Vanilla cake, Frosting (24 servings)',
    '• Round 10 in: Vanilla cake, Frosting (38 servings)',
    '',
    'Serves 76',
    'Price: $439.00',
  ]);
  await expect(app.id('order-total-cost')).toHaveText('$306.61');
  expect(baker.actions).toBe(27);
});

test('a repeat order for a new customer takes 6 actions', async ({ app }) => {
  await app.seed(async (bakery) =>
    bakery.createOrder(
      tierOrder(await tierPantry(bakery), { dueAt: '2020-01-01', status: 'delivered' }),
    ),
  );
  await app.tab('Orders');
  const baker = counting(app);

  await baker.tap('Add order');
  await baker.fill('Customer', 'Bo');
  await baker.tap('Add cake');
  await baker.inDialog('Sponge');
  await baker.tap('Same as last time');
  await baker.tap('Save');
  await expect(app.id(/^order-row-/)).toHaveText(/^Bo\$263\.00.*Cost \$183\.62/);
  expect(baker.actions).toBe(6);
});

test('eleven purchases take 12 actions', async ({ app }) => {
  const names = Array.from({ length: 11 }, (_, index) => `Item ${index + 1}`);
  await app.seed(async (bakery) => {
    const ids = await bakery.createItems(names.map((name) => anItem({ name, stock: 0 })));
    await bakery.createOrder(
      anOrder([], { dueAt: '2031-01-01', materials: ids.map((id) => material(id, 1500, 'g')) }),
    );
  });
  await app.tab('Inventory');
  const baker = counting(app);

  await baker.tap(/^Shopping/);
  await expect(app.id('shopping-total')).toHaveText('$44.00');
  for (const name of names) await baker.tick(`Bought ${name}`);
  await expect(app.id('shopping-total')).toHaveText('$0.00');
  expect(baker.actions).toBe(12);
});

test('a ten-line recipe goes from the clipboard to saved in 7 actions', async ({ app }) => {
  const LINES = {
    'Plain flour': '240g plain flour, sifted',
    'Caster sugar': '• 200 g caster sugar',
    Butter: '175 g/6 oz soft butter',
    Cocoa: 'Cocoa: 40 g',
    Eggs: '3 medium eggs, beaten',
    Milk: '45 ml/3 tbsp milk',
    'Cream cheese': '2 (8 oz) packs cream cheese',
    'Condensed milk': '2x397g tins condensed milk',
    'Icing sugar': 'Icing sugar\t300\tg',
    Walnuts: '1/2 cup (60g) walnuts, chopped',
  };
  const baseUnits = { Eggs: 'pcs', Milk: 'ml' };
  await app.seed((bakery) =>
    bakery.createItems(
      Object.keys(LINES).map((name) => anItem({ name, baseUnit: baseUnits[name] ?? 'g' })),
    ),
  );
  await app.tab('Recipes');
  const baker = counting(app);

  await baker.tap('Add recipe');
  await baker.fill('Name', 'Walnut cake');
  await baker.tap('Paste a list');
  await baker.fill('Ingredient list', Object.values(LINES).join('\r\n'));
  await baker.tap('Read the list');
  await baker.tap('Add to recipe');
  await baker.tap('Save');
  // 2,310.59 g, ml and pieces, each at 0.002.
  await expect(app.id(/^recipe-row-/)).toHaveText(/\$4\.62$/);
  expect(baker.actions).toBe(7);
});
