import { summaryOf } from '@/domain/orderSummary';
import { salesOf } from '@/domain/sales';
import { dump, importText, nowOf } from '../support/bakery';
import {
  aMaterial,
  anItem,
  anOrder,
  aRecipe,
  cake,
  line,
  material,
  measure,
  round,
} from '../support/drafts';
import { kitchenTest, march } from '../support/kitchen';
import { catalogOf, listed, opened, quote } from '../support/quotes';

const NO_PAN = { panShape: 'none', panA: null, heightCm: null };

describe('prices', () => {
  kitchenTest(
    'a planned order and a quote follow a new price; a started order does not',
    async (k) => {
      await k.setSponge(400);
      const ids = {};
      for (const status of ['quote', 'planned', 'in_progress', 'ready', 'delivered'])
        ids[status] = await k.order({ status });
      await k.setFlour({ packPrice: 3 });

      expect([await k.cost(ids.quote), await k.cost(ids.planned)]).toEqual([1.2, 1.2]);
      expect((await listed(k.bakery, ids.planned)).drift).toBe(0.4);
      for (const id of [ids.in_progress, ids.ready, ids.delivered]) {
        await k.edit(id, { customerLabel: 'Renamed' });
        expect(await listed(k.bakery, id)).toEqual({ total: 0.8, drift: 0 });
      }
    },
  );

  kitchenTest('an order takes the prices of the day that it is started on', async (k) => {
    const id = await k.order();
    await k.setFlour({ packPrice: 3 });
    await k.bakery.setStatus(id, 'in_progress');
    await k.setFlour({ packPrice: 9 });
    expect(await k.cost(id)).toBe(1.5);
  });

  kitchenTest('a recipe edit does not hide a price rise since she saved', async (k) => {
    const id = await k.order();
    await k.setFlour({ packPrice: 3 });
    await k.setSponge(600);
    expect((await listed(k.bakery, id)).drift).toBe(0.6);
  });
});

describe('recipes', () => {
  kitchenTest(
    'a waiting order’s cost and stock follow in the recipe’s own save, which counts it',
    async (k) => {
      const id = await k.order();
      await k.order({ status: 'quote' });
      expect(await k.setSponge(600)).toBe(1);
      expect([await k.cost(id), await k.stock()]).toEqual([1.2, 400]);
      expect(await k.setSponge(600, { notes: 'Sift it' })).toBe(0);

      k.turnTo(21);
      expect(await k.cost(id)).toBe(1.2);
    },
  );

  kitchenTest('an order is waiting until the end of its day', async (k) => {
    await k.order({ dueAt: march(11, '08:00') });
    expect(await k.setSponge(600)).toBe(1);
  });

  kitchenTest('once its day has passed it keeps its quantities, at today’s prices', async (k) => {
    const id = await k.order();
    k.turnTo(21);
    expect(await k.setSponge(600)).toBe(0);
    await k.setFlour({ packPrice: 4 });
    expect(await k.cost(id)).toBe(2);
    await k.bakery.setStatus(id, 'delivered');
    expect([await k.cost(id), await k.stock(), (await k.moves()).length]).toEqual([2, 500, 2]);
  });

  kitchenTest('moved back into the future, it catches up', async (k) => {
    const id = await k.order({ dueAt: march(5) });
    await k.setSponge(600);
    await k.edit(id, { dueAt: march(25) });
    expect(await k.stock()).toBe(400);
  });

  kitchenTest('a ready order is delivered as it stands, there and back', async (k) => {
    const id = await k.order({ status: 'ready' });
    await k.setSponge(1000);
    await k.setFlour({ packPrice: 3 });
    for (const status of ['delivered', 'ready', 'delivered']) {
      await k.bakery.setStatus(id, status);
      expect([await k.cost(id), (await k.moves()).length]).toEqual([1, 2]);
    }
  });

  kitchenTest('a started order can be brought up to today’s recipes and prices', async (k) => {
    const id = await k.order({ status: 'ready' });
    await k.setSponge(1000);
    await k.setFlour({ packPrice: 3 });
    await k.edit(id, {}, { refresh: 'all' });
    expect([await k.cost(id), await k.stock()]).toEqual([3, 0]);
  });

  kitchenTest('a delivered order’s servings stay when its recipe’s change', async (k) => {
    const id = await k.order({ status: 'delivered', salePrice: 36 });
    await k.setSponge(500, { baseServings: 24 });
    expect(await opened(k.bakery, id)).toMatchObject({ servings: 12, pricePerServing: 3 });
  });
});

describe('editing a delivered order after recipe and price changes', () => {
  async function delivered(k) {
    const box = await k.bakery.createItem(aMaterial());
    const cakes = [cake(k.sponge), cake(k.sponge, 0.25, round(10))];
    const id = await k.bakery.createOrder(
      anOrder(cakes, { status: 'delivered', materials: [material(box, 1)] }),
    );
    await k.setSponge(900, { panA: 10 });
    await k.setFlour({ packPrice: 7 });
    await k.bakery.updateItem(box, aMaterial({ packPrice: 5, stock: undefined }));
    expect(await k.cost(id)).toBe(4.25);
    return { id, standing: async () => [await k.cost(id), await k.stock(), await k.stock(box)] };
  }

  const EDITS = {
    'a second box': [
      ({ materials: [box] }) => ({ materials: [{ ...box, measure: measure(2, 'pcs') }] }),
      [7.25, 375, 8],
    ],
    'no box': [() => ({ materials: [] }), [1.25, 375, 10]],
    'the first cake removed': [({ cakes }) => ({ cakes: cakes.slice(1) }), [3.25, 875, 9]],
    'the cakes swapped over': [({ cakes }) => ({ cakes: [...cakes].reverse() }), [4.25, 375, 9]],
    'a factor doubled': [
      ({ cakes: [a, b] }) => ({ cakes: [{ ...a, factor: 2 }, b] }),
      [5.25, -125, 9],
    ],
    'two of the small cake': [
      ({ cakes: [a, b] }) => ({ cakes: [a, { ...b, count: 2 }] }),
      [4.5, 250, 9],
    ],
    'another size, from today’s recipe at its old prices': [
      ({ cakes: [a, b] }) => ({ cakes: [a, { ...b, size: round(5) }] }),
      [4.45, 275, 9],
    ],
    'a new cake, at today’s prices': [
      ({ cakes }) => ({ cakes: [...cakes, { ...cakes[0], id: '' }] }),
      [10.55, -525, 9],
    ],
  };
  for (const [name, [change, expected]] of Object.entries(EDITS)) {
    kitchenTest(`${name} moves that line alone`, async (k) => {
      const { id, standing } = await delivered(k);
      await k.edit(id, change);
      expect(await standing()).toEqual(expected);
    });
  }

  kitchenTest('its lines keep their ids, and a copy gets its own', async (k) => {
    const { id } = await delivered(k);
    const idsOf = ({ cakes, materials }) => [...cakes, ...materials].map((one) => one.id);
    const before = await k.bakery.getOrder(id);
    await k.edit(id, { salePrice: 9 });
    const after = await k.bakery.getOrder(id);
    expect([idsOf(after), idsOf(after.costSheet)]).toEqual([idsOf(before), idsOf(before)]);

    const copy = await k.bakery.getOrder(await k.bakery.createOrder(before));
    expect(new Set([...idsOf(copy), ...idsOf(before)]).size).toBe(6);
  });
});

describe('what a started order keeps', () => {
  kitchenTest('a line that is given another recipe is costed from that one', async (k) => {
    const recipeId = await k.bakery.createRecipe(aRecipe([line(k.flour, 100)]));
    const id = await k.order({ status: 'ready' });
    await k.edit(id, ({ cakes }) => ({ cakes: [{ ...cakes[0], recipeId }] }));
    expect([await k.cost(id), await k.stock()]).toEqual([0.2, 900]);
  });

  kitchenTest(
    'icing a plain cake, which gives it its own pan as a size, costs only the icing',
    async (k) => {
      const icing = await k.bakery.createRecipe(aRecipe([line(k.flour, 100)], { baseServings: 1 }));
      const id = await k.order({ status: 'delivered' });
      await k.setSponge(1000, { baseServings: 24 });
      const size = round(20, 7.5);
      await k.edit(id, ({ cakes }) => ({
        cakes: [{ ...cakes[0], size }, cake(icing, 1, size, { tier: 0 })],
      }));
      await k.setSponge(1000, NO_PAN);
      expect([await k.cost(id), await k.stock(), (await opened(k.bakery, id)).servings]).toEqual([
        1.2, 400, 12,
      ]);
    },
  );

  kitchenTest('twice the cake serves twice as many', async (k) => {
    const id = await k.order({ status: 'ready' });
    await k.edit(id, ({ cakes }) => ({ cakes: [{ ...cakes[0], factor: 2 }] }));
    expect((await opened(k.bakery, id)).servings).toBe(24);
  });

  kitchenTest('set back to Planned, it is saved at today’s recipes and prices', async (k) => {
    const id = await k.order({ status: 'ready' });
    await k.setSponge(600);
    await k.setFlour({ packPrice: 3 });
    await k.bakery.setStatus(id, 'planned');
    expect([await k.cost(id), (await listed(k.bakery, id)).drift, await k.stock()]).toEqual([
      1.8, 0, 400,
    ]);
  });

  kitchenTest('imported without its movements, it takes no stock when it is saved', async (k) => {
    const id = await k.order({ status: 'delivered' });
    const file = await dump(k.bakery);
    await importText(
      k.bakery,
      JSON.stringify({ ...file, stockMovements: file.stockMovements.slice(0, 1) }),
    );
    await k.edit(id, { salePrice: 9 });
    expect(await k.stock()).toBe(1000);
  });

  kitchenTest('its grams of an item are never taken as pieces', async (k) => {
    const cocoa = await k.bakery.createItem(anItem({ name: 'Cocoa' }));
    const id = await k.order({ materials: [material(cocoa, 5, 'g')] });
    await k.bakery.setStatus(id, 'cancelled', { used: true });
    await k.setSponge([]);
    await k.setFlour({ baseUnit: 'pcs', packQty: 1, stock: 3 });
    await k.bakery.setStatus(id, 'ready', { alreadyBaked: true });
    expect([await k.cost(id), await k.stock()]).toEqual([1.01, 3]);
  });
});

describe('sizes', () => {
  const sized = (k, fields) =>
    k.bakery.createOrder(anOrder([cake(k.sponge, 1.44, round(24), fields)]));

  kitchenTest('a cake stays its size when its recipe is rewritten for another pan', async (k) => {
    const id = await sized(k);
    await k.setSponge(720, { panA: 24 });
    expect([await k.cost(id), (await k.bakery.getOrder(id)).cakes[0].factor]).toEqual([1.44, 1]);
  });

  for (const [name, change] of Object.entries({
    'loses its pan': NO_PAN,
    'puts the size out of range': { panA: 2 },
  })) {
    kitchenTest(`a recipe that ${name} names the order and waits for her answer`, async (k) => {
      const id = await sized(k);
      await expect(k.setSponge(100, change)).rejects.toMatchObject({ orders: [{ id }] });
      expect(await k.stock()).toBe(280);

      await k.setSponge(100, change, { dropSizes: true });
      expect((await k.bakery.getOrder(id)).cakes).toMatchObject([{ size: null, factor: 1.44 }]);
    });
  }

  kitchenTest('a filling with no pan keeps in step with its cake’s servings', async (k) => {
    const jam = await k.bakery.createRecipe(aRecipe([line(k.flour, 120)], NO_PAN));
    const id = await k.bakery.createOrder(
      anOrder([jam, k.sponge].map((recipe) => cake(recipe, 1, round(30), { tier: 0 }))),
    );
    await k.setSponge(500, { baseServings: 8 });
    expect((await k.bakery.getOrder(id)).cakes.map(({ factor }) => factor)).toEqual([1.5, 2.25]);
  });

  kitchenTest(
    'a quote that loses its size keeps today’s factor, not the one it was saved with',
    async (k) => {
      const id = await k.bakery.createOrder(
        anOrder([cake(k.sponge, 1.44, round(24))], { status: 'quote' }),
      );
      await k.setSponge(125, { panA: 10 });
      await k.setSponge(125, NO_PAN, { dropSizes: true });
      expect(await k.cost(id)).toBe(1.44);
    },
  );

  kitchenTest('a count that takes the factor out of range is asked about too', async (k) => {
    const id = await sized(k, { count: 30 });
    await expect(k.setSponge(500, { panA: 12 })).rejects.toMatchObject({ orders: [{ id }] });
  });

  kitchenTest('a height that the recipe cannot cost is not stored', async (k) => {
    await k.setSponge(500, { heightCm: null });
    const id = await k.bakery.createOrder(anOrder([cake(k.sponge, 1.44, round(24, 12))]));
    expect((await k.bakery.getOrder(id)).cakes[0].size.heightCm).toBeNull();
  });
});

describe('cancelling', () => {
  async function writtenOff(k) {
    const box = await k.bakery.createItem(aMaterial());
    const id = await k.order({ materials: [material(box, 1)] });
    await k.bakery.setStatus(id, 'cancelled', { used: true });
    await k.setSponge(100);
    await k.setFlour({ packPrice: 10 });
    return { id, stocks: async () => [await k.stock(), await k.stock(box)] };
  }

  kitchenTest('used ingredients are written off, and materials return', async (k) => {
    const { id, stocks } = await writtenOff(k);
    await k.bakery.deleteOrder(id);
    expect(await stocks()).toEqual([500, 10]);
  });

  kitchenTest(
    'reactivated without baking, it is Ready as it was, and its flour left once',
    async (k) => {
      const { id, stocks } = await writtenOff(k);
      await k.bakery.setStatus(id, 'planned', { alreadyBaked: true });
      expect([(await k.bakery.getOrder(id)).status, await k.cost(id), await stocks()]).toEqual([
        'ready',
        4,
        [500, 9],
      ]);
    },
  );

  kitchenTest('baked again, it takes today’s recipe, and the write-off is behind it', async (k) => {
    const { id, stocks } = await writtenOff(k);
    await k.bakery.setStatus(id, 'ready');
    expect([await k.cost(id), await stocks()]).toEqual([4, [400, 9]]);
    await k.bakery.setStatus(id, 'cancelled');
    expect((await k.bakery.getOrder(id)).writtenOff.size).toBe(0);
  });

  kitchenTest('it shows no margin, drift or shortage, before it is saved or after', async (k) => {
    await k.order({}, 5);
    const id = await k.order({ salePrice: 20 });
    const preview = await quote(
      k.bakery,
      { ...(await k.bakery.getOrder(id)), status: 'cancelled' },
      id,
    );
    expect(preview).toMatchObject({
      margin: null,
      stock: [{ change: 500, level: null, purchase: null }],
    });

    await k.bakery.setStatus(id, 'cancelled');
    await k.setFlour({ packPrice: 3 });
    expect([(await listed(k.bakery, id)).drift, (await opened(k.bakery, id)).stock]).toEqual([
      0,
      [],
    ]);
  });
});

describe('quotes', () => {
  kitchenTest(
    'a quote takes no stock, shows what it would need, and takes it once accepted',
    async (k) => {
      const id = await k.order({ status: 'quote', salePrice: 30 }, 3);
      expect([await k.stock(), await k.bakery.listToBeMade()]).toEqual([1000, []]);
      expect((await opened(k.bakery, id)).stock).toMatchObject([
        { after: -500, purchase: { packs: 1 } },
      ]);
      await expect(k.bakery.generateTasks(id)).rejects.toThrow(/Tasks are only/);

      await k.setSponge(600);
      expect((await listed(k.bakery, id)).drift).toBe(0.6);
      await k.bakery.setStatus(id, 'planned');
      expect([await k.stock(), await k.bakery.listQuotes(9)]).toEqual([-800, []]);
    },
  );

  kitchenTest(
    'the month’s sales leave out quotes, cancelled orders and those with no price',
    async (k) => {
      for (const status of ['quote', 'planned', 'delivered', 'cancelled'])
        await k.order({ status, salePrice: 30 });
      await k.order();
      const orders = await k.bakery.listOrders({ from: march(1), before: march(31) });
      const catalog = await catalogOf(k.bakery);
      const summaries = orders.map((order) => summaryOf(order, catalog, nowOf(k.bakery)));
      expect(salesOf(summaries)).toEqual({
        count: 3,
        unpriced: 1,
        sales: 60,
        cost: 2,
        margin: 58,
      });
    },
  );
});

describe('the hourly rate', () => {
  kitchenTest(
    'the first rate typed becomes the default, even 0, and later ones do not',
    async (k) => {
      const unrated = await k.order({ labourHours: 14 });
      expect([
        (await opened(k.bakery, unrated)).lacksRate,
        (await k.bakery.getSettings()).rateGiven,
      ]).toEqual([true, false]);

      const free = await k.order({ labourHours: 14, hourlyRate: 0 });
      await k.order({ hourlyRate: 20 });
      expect((await opened(k.bakery, free)).lacksRate).toBe(false);
      expect(await k.bakery.getSettings()).toMatchObject({ defaultHourlyRate: 0, rateGiven: true });
    },
  );
});

describe('finding', () => {
  kitchenTest(
    'orders are found by customer or cake, latest first, and her text stays text',
    async (k) => {
      const torte = await k.bakery.createRecipe(
        aRecipe([line(k.flour, 1)], { name: 'Zoë’s torte' }),
      );
      const old = await k.order({
        customerLabel: 'Zoë Müller',
        dueAt: '2019-01-01T12:00:00.000Z',
        status: 'delivered',
      });
      const byCake = await k.bakery.createOrder(anOrder([cake(torte)]));
      const odd = await k.order({ customerLabel: `100% O'Neil` });
      const found = async (search) => (await k.bakery.searchOrders(search, 20)).map(({ id }) => id);

      expect([
        await found('zoe'),
        await found('muller z'),
        await found('%'),
        await found('_'),
      ]).toEqual([[byCake, old], [old], [odd], []]);
      await k.edit(old, { customerLabel: 'Ann' });
      expect([await found('muller'), await found('ann')]).toEqual([[], [old]]);
    },
  );

  kitchenTest('a search can name both the customer and the cake, in any order', async (k) => {
    const torte = await k.bakery.createRecipe(aRecipe([line(k.flour, 1)], { name: 'Lemon torte' }));
    const order = (customerLabel) =>
      k.bakery.createOrder(anOrder([cake(torte)], { customerLabel }));
    const [emmas, bos] = [await order('Emma Hill'), await order('Bo')];
    const sponge = await k.order({ customerLabel: 'Emma Hill' });
    const found = async (search) => (await k.bakery.searchOrders(search, 20)).map(({ id }) => id);

    expect(await found('emma lemon')).toEqual([emmas]);
    expect(await found('torte hill lemon em')).toEqual([emmas]);
    expect(await found('sponges emma')).toEqual([sponge]);
    expect(await found('bo torte')).toEqual([bos]);
    expect(await found('bo sponge')).toEqual([]);
  });

  kitchenTest('the last order of a recipe is the newest that was not cancelled', async (k) => {
    expect(await k.bakery.getLastOrderOf(k.sponge)).toBeNull();
    const [first, second] = [await k.order(), await k.order()];
    await k.order({ status: 'cancelled' });
    await k.bakery.setStatus(first, 'delivered');
    expect((await k.bakery.getLastOrderOf(k.sponge)).id).toBe(second);
  });
});
