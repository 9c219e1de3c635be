import {
  aMaterial,
  anItem,
  anOrder,
  aRecipe,
  aTask,
  cake,
  line,
  round,
} from '../__tests__/support/drafts';

const longName = (start) =>
  `${start} with a very long name that runs on to the limit of sixty`.slice(0, 60);
const daysOn = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

/** A 12-line order, 60-character names and prices in the millions. */
async function awkwardBakery(bakery) {
  await bakery.saveSettings({ currency: 'Rp', defaultHourlyRate: 250_000, defaultLowThreshold: 0 });
  const item = await bakery.createItem(
    anItem({ name: longName('Chocolate'), packPrice: 4_567_890.12 }),
  );
  const unbroken = await bakery.createItem(
    anItem({ name: 'W'.repeat(60), stock: 98_765_432.1, packPrice: 0 }),
  );
  const box = await bakery.createItem(aMaterial({ name: longName('Box'), packPrice: 1_250_000 }));
  const recipe = await bakery.createRecipe(
    aRecipe([line(item, 1234.5), line(unbroken, 2, 'kg')], {
      name: longName('Torte'),
      heightCm: null,
    }),
  );
  const cakes = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((n) =>
    cake(recipe, 1.44, n % 3 ? round(24, 9) : null),
  );
  const draft = anOrder(cakes, {
    customerLabel: longName('Wedding'),
    status: 'ready',
    dueAt: daysOn(-3),
    materials: [1, 2, 30].map((qty) => ({ itemId: box, qty })),
    labourHours: 40,
    hourlyRate: 250_000,
    extras: [{ name: longName('Overhead'), kind: 'percent', value: 12.5 }],
    salePrice: 98_765_432.1,
  });
  const order = await bakery.createOrder(draft);
  await bakery.createOrder({
    ...draft,
    status: 'planned',
    dueAt: daysOn(2),
    salePrice: 987_654_321,
  });
  const task = await bakery.saveTask(
    null,
    aTask({ title: longName('Task'), orderId: order, dueAt: daysOn(-2) }),
  );
  return { item, recipe, order, task };
}

/** Opens each screen and sheet in turn, and calls `check` with its name. */
export async function visitEveryScreen(app, check) {
  const { page } = app;
  async function at(name, landmark) {
    await landmark.first().waitFor();
    await page.waitForTimeout(400);
    await check(name);
  }

  await page.goto('/inventory');
  await at('empty inventory', app.button('Add ingredient'));
  const ids = await app.seed(awkwardBakery);
  await at('more', app.id('import-done'));
  await app.tap(/^Currency symbol/);
  await at('settings', app.field('Currency symbol'));

  for (const [tab, row] of Object.entries({
    inventory: 'item',
    recipes: 'recipe',
    orders: 'order',
    tasks: 'task',
  })) {
    await page.goto(`/${tab}`);
    await at(tab, app.id(new RegExp(`^${row}-row-`)));
  }

  await page.goto(`/task/${ids.task}`);
  await at('task', app.field('Title'));
  await page.goto(`/item/${ids.item}`);
  await at('item', app.id('item-movements'));
  await app.tap('Adjust stock');
  await at('stock sheet', app.button('Apply'));

  await page.goto(`/recipe/${ids.recipe}`);
  await at('recipe', app.id('recipe-total-cost'));
  await app.tap('Add ingredient');
  await at('picker', app.field('Search'));
  await app.tap('Close');
  await app.tap('Scale');
  await app.fill('Height (optional)', '9');
  await at('calculator', app.id('pan-preview'));

  await page.goto(`/order/${ids.order}`);
  await app.tap('Markup, per hour and per serving');
  await app.tap(/^Ingredients of/);
  await at('order', app.id('order-stock'));
  await app.id('order-breakdown').scrollIntoViewIfNeeded();
  await at('order breakdown', app.id('order-breakdown'));
  await app.tap('Delete');
  await at('delete order', app.button('Ingredients were used'));
}
