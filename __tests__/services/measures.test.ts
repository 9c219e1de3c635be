import { recipeCost } from '@/domain/costing';
import { roundMoney } from '@/domain/rounding';
import { exportText, importText } from '../support/bakery';
import { americanPantry, anItem, anOrder, aRecipe, cake, line, material } from '../support/drafts';
import { kitchenTest } from '../support/kitchen';
import { catalogOf } from '../support/quotes';

async function costOf({ bakery }, id) {
  const { items, recipes } = await catalogOf(bakery);
  return roundMoney(recipeCost(recipes.get(id).lines, items));
}

const usCup = (grams) => ({ cupWeight: { unit: 'cup', system: 'us', grams } });

kitchenTest('6 oz of a 250 g pack at 2.60 cost 1.77, and 170 g leave stock', async (k) => {
  await k.setFlour({ packQty: 250, packPrice: 2.6 });
  await k.bakery.updateRecipe(k.sponge, aRecipe([line(k.flour, 6, 'oz')]));
  await k.order();
  expect([await costOf(k, k.sponge), Math.round(await k.stock())]).toEqual([1.77, 830]);
  expect((await k.bakery.listRecipes())[0].lines).toMatchObject([{ qty: 170.09713875, unit: 'g' }]);
});

kitchenTest('a US cup of milk bought by the gallon at 3.84 costs 0.24', async (k) => {
  const milk = await k.bakery.createItem(
    anItem({ baseUnit: 'ml', packQty: 1, packUnit: 'gallon', system: 'us', packPrice: 3.84 }),
  );
  expect(await costOf(k, await k.bakery.createRecipe(aRecipe([line(milk, 1, 'cup', 'us')])))).toBe(
    0.24,
  );
});

kitchenTest(
  'a spoon has no weight until she gives one, which then lives on the item',
  async (k) => {
    await k.setFlour({ packQty: 160 });
    const recipe = aRecipe([line(k.flour, 2, 'tsp')]);
    await expect(k.bakery.createRecipe(recipe)).rejects.toThrow(/what your tsp of Flour weighs/);

    const cupWeights = new Map([[k.flour, { unit: 'tsp', system: 'metric', grams: 4 }]]);
    expect(await costOf(k, await k.bakery.createRecipe(recipe, { cupWeights }))).toBe(0.1);
    expect(await costOf(k, await k.bakery.createRecipe(aRecipe([line(k.flour, 1, 'tbsp')])))).toBe(
      0.15,
    );
  },
);

kitchenTest('ml stay refused for an item in g, whatever its cup weighs', async (k) => {
  await k.setFlour(usCup(125));
  await expect(k.bakery.createRecipe(aRecipe([line(k.flour, 100, 'ml')]))).rejects.toThrow(
    /Enter it in g, kg, oz or lb, or in cups/,
  );
});

kitchenTest(
  'a new cup weight reaches lines in cups and their waiting orders, and nothing else',
  async (k) => {
    await k.setFlour(usCup(125));
    const inCups = await k.bakery.createRecipe(aRecipe([line(k.flour, 2, 'cup', 'us')]));
    const dusting = { ...material(k.flour, 1), ...line(k.flour, 1, 'cup', 'us') };
    const order = (status) =>
      k.bakery.createOrder(anOrder([cake(inCups)], { status, materials: [dusting] }));
    const [waiting, ready] = [await order('planned'), await order('ready')];

    expect(await k.setFlour(usCup(150))).toBe(1);
    await k.bakery.setStatus(ready, 'delivered');
    expect([
      await k.cost(waiting),
      await k.cost(ready),
      await costOf(k, k.sponge),
      await k.stock(),
    ]).toEqual([0.9, 0.75, 1, 175]);

    const text = await exportText(k.bakery);
    await importText(k.bakery, text);
    expect(JSON.parse(await exportText(k.bakery))).toEqual(JSON.parse(text));
  },
);

kitchenTest('the American recipes cost 6.38 and 7.05', async (k) => {
  const { sponge, frosting } = await americanPantry(k.bakery);
  expect([await costOf(k, sponge), await costOf(k, frosting)]).toEqual([6.38, 7.05]);
});
