import {
  aMaterial,
  anItem,
  anOrder,
  aRecipe,
  aTask,
  cake,
  line,
  material,
  round,
} from '../__tests__/support/drafts';

const longName = (start) =>
  `${start} with a very long name that runs on to the limit of sixty`.slice(0, 60);
const daysOn = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

/** Five tiers, 60-character names and prices in the millions. */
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
  const icing = await bakery.createRecipe(
    aRecipe([line(item, 2, 'stick')], { name: longName('Icing'), isCovering: true }),
  );
  const cakes = [10, 15, 20, 25, 30].flatMap((cm, tier) =>
    [recipe, icing].map((id) => cake(id, 1, round(cm, 9), { tier })),
  );
  const draft = anOrder(cakes, {
    customerLabel: longName('Wedding'),
    status: 'ready',
    dueAt: daysOn(-3),
    materials: [1, 2, 30].map((qty) => material(box, qty)),
    labourHours: 40,
    hourlyRate: 250_000,
    extras: [{ name: longName('Overhead'), kind: 'percent', value: 12.5 }],
    salePrice: 98_765_432.1,
  });
  const order = await bakery.createOrder(draft);
  const quote = await bakery.createOrder({ ...draft, status: 'quote', dueAt: daysOn(1) });
  const planned = await bakery.createOrder({
    ...draft,
    status: 'planned',
    dueAt: daysOn(2),
    salePrice: 987_654_321,
  });
  await bakery.generateTasks(planned);
  const task = await bakery.saveTask(
    null,
    aTask({ title: longName('Task'), orderId: order, dueAt: daysOn(-2) }),
  );
  return { item, recipe, order, quote, task };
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

  await app.text(/^Shop for/).click();
  await at('shopping task', app.id('task-shopping'));
  await app.tap('Shopping list');
  await at('shopping', app.id(/^shopping-row-/));
  await app.text('Change').first().click();
  await at('purchase', app.field('Packs'));
  await app.tap('Bought');
  await at('unrecorded shopping', app.button('Correct it to 0'));

  await page.goto(`/task/${ids.task}`);
  await at('task', app.field('Title'));
  await page.goto(`/item/${ids.item}`);
  await app.fill('On the shelf', '3 lb');
  await at('item', app.id('item-holders'));
  await app.tap('Adjust stock');
  await at('stock sheet', app.button('Apply'));

  await page.goto(`/recipe/${ids.recipe}`);
  await at('recipe', app.id('recipe-total-cost'));
  await app.tap('Add ingredient');
  await at('picker', app.field('Search'));
  await app.tap('Close');
  await app.tap(/^Unit of W/);
  await at('units', app.text('Other units'));
  await app.tap('Close');
  await app.tap('Paste a list');
  await app.fill('Ingredient list', `2 cups chocolate\n1 tsp ${longName('Spice')}\nSprinkles`);
  await at('paste', app.button('Read the list'));
  await app.tap('Read the list');
  await at('pasted rows', app.id('pasted-row-2'));
  await app.tap('Cancel');
  await app.tap('Discard');
  await app.tap('Scale');
  await app.fill('Height', '9');
  await at('calculator', app.id('pan-preview'));

  await page.goto(`/order/${ids.order}`);
  await app.tap('Markup, per hour and per serving');
  await app.id('tier-4').click();
  await app.tap(/^Ingredients of/);
  await at('order', app.id('tier-stack'));
  await app.id('order-breakdown').scrollIntoViewIfNeeded();
  await at('order breakdown', app.id('order-breakdown'));
  await app.tap('Delete');
  await at('delete order', app.button('Ingredients were used'));

  await page.goto(`/order/${ids.quote}`);
  await at('quote', app.button('Accept quote'));
  for (const part of ['tier-stack', 'order-stock']) {
    await app.id(part).scrollIntoViewIfNeeded();
    await at(part, app.id(part));
  }
  await app.tap('Share quote');
  await at('share quote', app.id('quote-text'));
}
