import { anItem, anOrder, aRecipe, cake, line } from '../support/drafts';
import { kitchenTest, march } from '../support/kitchen';
import { opened, quote, shopping } from '../support/quotes';

const listOf = async ({ bakery }, upTo) =>
  (await shopping(bakery, upTo)).map(
    ({ item, packs, cost }) => `${packs} ${item.name} ${cost.toFixed(2)}`,
  );

const ownListOf = async ({ bakery }, id) =>
  (await opened(bakery, id)).stock.flatMap(({ item, purchase }) =>
    purchase ? `${purchase.packs} ${item.name}` : [],
  );

/** 300 g of flour and 600 g of butter, and a sponge that takes 500 g and 250 g. */
async function withButter(k) {
  await k.setFlour({ stock: 300 });
  const butter = await k.bakery.createItem(
    anItem({ name: 'Butter', packQty: 250, packPrice: 2.6, stock: 600 }),
  );
  await k.bakery.updateRecipe(k.sponge, aRecipe([line(k.flour, 500), line(butter, 250)]));
  return butter;
}

async function threeOrders(k) {
  const butter = await withButter(k);
  // Entered out of turn, since the list goes by due date.
  const third = await k.order({ dueAt: march(27) }, 3);
  return { butter, first: await k.order(), second: await k.order({ dueAt: march(22) }), third };
}

kitchenTest(
  'what is left of a pack serves the next order, which names the order that buys it',
  async (k) => {
    await withButter(k);
    const first = await k.order();
    expect(await listOf(k)).toEqual(['1 Flour 2.00']);

    const preview = await quote(k.bakery, anOrder([cake(k.sponge)], { dueAt: march(22) }));
    expect(preview.stock[0]).toMatchObject({
      level: 'negative',
      purchase: null,
      coveredBy: { id: first },
    });
    expect(await k.bakery.generateTasks(await k.order({ dueAt: march(22) }))).toBe(3);
    expect(await listOf(k)).toEqual(['1 Flour 2.00']);
  },
);

kitchenTest('the orders’ lists add up to the whole list, which can stop at a day', async (k) => {
  const { first, second, third } = await threeOrders(k);
  expect([
    await ownListOf(k, first),
    await ownListOf(k, second),
    await ownListOf(k, third),
  ]).toEqual([['1 Flour'], [], ['2 Flour', '3 Butter']]);
  expect(await listOf(k)).toEqual(['3 Flour 6.00', '3 Butter 7.80']);
  expect(await listOf(k, '2027-03-22')).toEqual(['1 Flour 2.00']);
  expect(await listOf(k, '2027-03-20')).toEqual(['1 Flour 2.00']);
});

kitchenTest('a cancelled order’s pack moves to the next', async (k) => {
  const { first, second } = await threeOrders(k);
  await k.bakery.setStatus(first, 'cancelled');
  expect([await ownListOf(k, second), await listOf(k)]).toEqual([
    ['1 Flour'],
    ['2 Flour 4.00', '2 Butter 5.20'],
  ]);
});

kitchenTest('buying records the packs and their new price, and can be undone', async (k) => {
  const { butter } = await threeOrders(k);
  const receipt = await k.bakery.buyPacks({ itemId: butter, packs: 3, packPrice: 2.85 });
  expect([(await k.moves(butter)).pop(), await listOf(k)]).toEqual([
    ['purchase', 750],
    ['3 Flour 6.00'],
  ]);
  expect(await k.bakery.listItems([butter])).toMatchObject([{ packPrice: 2.85 }]);

  await k.bakery.undoPurchase(receipt);
  expect(await listOf(k)).toEqual(['3 Flour 6.00', '3 Butter 7.80']);
});

kitchenTest('a need of exactly some packs buys no more, in grams or in pounds', async (k) => {
  await k.setFlour({ stock: 0, packQty: 110 });
  await k.setSponge(100);
  await k.order({}, 1.1);
  expect(await listOf(k)).toEqual(['1 Flour 2.00']);

  await k.setFlour({ packQty: 2.2, packUnit: 'lb' });
  await k.bakery.updateRecipe(k.sponge, aRecipe([line(k.flour, 6, 'lb')]));
  expect(await listOf(k)).toEqual(['3 Flour 6.00']);
});

kitchenTest(
  'shopping that went unrecorded is not bought again, and can be corrected away',
  async (k) => {
    await k.setFlour({ stock: 0, packQty: 250 });
    await k.setSponge(100);
    await k.order({ status: 'delivered' }, 5);
    await k.order({ dueAt: march(9) }, 4);
    await k.order({}, 2);
    expect(await listOf(k)).toEqual(['1 Flour 2.00']);

    const receipt = await k.bakery.buyPacks({
      itemId: k.flour,
      packs: 1,
      packPrice: 2,
      clearUnrecorded: true,
    });
    expect([await k.stock(), await listOf(k)]).toEqual([50, []]);
    await k.bakery.undoPurchase(receipt);
    expect(await k.stock()).toBe(-1100);
  },
);

kitchenTest(
  'an order in progress is served from the shelf once, until its day has passed',
  async (k) => {
    await k.setFlour({ stock: 600 });
    await k.order({ status: 'in_progress' });
    expect(await listOf(k)).toEqual([]);
    await k.bakery.adjustStock(k.flour, 200, 'waste');
    expect(await listOf(k)).toEqual(['1 Flour 2.00']);
    k.turnTo(21);
    expect(await listOf(k)).toEqual([]);
  },
);

kitchenTest('an order is short by what the packs before it leave it without', async (k) => {
  const { third } = await threeOrders(k);
  expect((await opened(k.bakery, third)).stock.map(({ purchase }) => purchase.short)).toEqual([
    1200, 650,
  ]);
});

kitchenTest('three thirds of two packs are two packs', async (k) => {
  await k.setFlour({ stock: 0, packQty: 1 });
  await k.setSponge(1);
  for (let count = 0; count < 3; count++) await k.order({}, 2 / 3);
  expect(await listOf(k)).toEqual(['2 Flour 4.00']);
});

kitchenTest('an order that the shelf covers is not said to wait for later shopping', async (k) => {
  const first = await k.order();
  await k.order({ dueAt: march(27) }, 3);
  expect((await opened(k.bakery, first)).stock).toMatchObject([
    { purchase: null, coveredBy: 'shelf' },
  ]);
});
