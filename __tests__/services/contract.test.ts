import { dump, newBakery, stockOf, STORAGES } from '../support/bakery';
import {
  aMaterial,
  anItem,
  anOrder,
  aRecipe,
  aTask,
  cake,
  flourAndSponge,
  line,
  round,
} from '../support/drafts';
import { listed, quote } from '../support/quotes';

describe.each(Object.keys(STORAGES))('on %s storage', (kind) => {
  let bakery, flour, sponge;
  beforeEach(async () => {
    bakery = await newBakery(kind);
    ({ flour, sponge } = await flourAndSponge(bakery));
  });

  const stock = () => stockOf(bakery, flour);
  const moves = async () =>
    (await dump(bakery)).stockMovements.map(({ reason, delta }) => [reason, delta]);
  const order = (fields, factor) => bakery.createOrder(anOrder([cake(sponge, factor)], fields));
  const edit = async (id, fields) =>
    bakery.updateOrder(id, { ...(await bakery.getOrder(id)), ...fields });
  const setFlour = (fields) => bakery.saveItem(flour, anItem({ stock: undefined, ...fields }));
  const setSponge = (...grams) =>
    bakery.saveRecipe(sponge, aRecipe(grams.map((qty) => line(flour, qty))));

  describe('stock', () => {
    test('opening stock and a counted stock are corrections; an untouched one is none', async () => {
      await setFlour({ stock: 800 });
      await setFlour({ name: 'Plain flour' });
      expect(await moves()).toEqual([
        ['correction', 1000],
        ['correction', -200],
      ]);
    });

    test('100 g × 1.1 from 110 g leaves 0: low, with nothing to buy', async () => {
      await setFlour({ stock: 110 });
      await setSponge(100);
      const preview = await quote(bakery, anOrder([cake(sponge, 1.1)]));
      expect(preview.stock).toMatchObject([{ after: 0, level: 'low', purchase: null }]);
      await order({}, 1.1);
      expect(await stock()).toBe(0);
    });

    test('100 g × 1.1 from nothing needs one 110 g pack', async () => {
      await setFlour({ stock: 0, packQty: 110 });
      await setSponge(100);
      expect((await quote(bakery, anOrder([cake(sponge, 1.1)]))).stock[0].purchase.packs).toBe(1);
    });

    test('thirds do not add up to a shortfall', async () => {
      await setFlour({ stock: 2 });
      await setSponge(1);
      await order({}, 2 / 3);
      await order({}, 2 / 3);
      expect((await quote(bakery, anOrder([cake(sponge, 2 / 3)]))).stock[0].level).toBe('low');
    });

    test('two lines of one item are one preview row and two movements', async () => {
      await setFlour({ stock: 300 });
      await setSponge(200, 150);
      expect((await quote(bakery, anOrder([cake(sponge)]))).stock).toMatchObject([{ after: -50 }]);
      await order();
      expect((await moves()).slice(-2)).toEqual([
        ['order', -200],
        ['order', -150],
      ]);
    });

    test('a delete gives back what was taken, not what the recipe says today', async () => {
      const id = await order();
      await setSponge(600);
      await bakery.deleteOrder(id);
      expect(await stock()).toBe(1000);
    });

    test('an edit reverses and reapplies, and a box stays one box', async () => {
      const box = await bakery.saveItem(null, aMaterial());
      const id = await order({ materials: [{ itemId: box, qty: 1 }] });
      await edit(id, { cakes: [cake(sponge, 2)] });
      expect([await stock(), await stockOf(bakery, box)]).toEqual([0, 9]);
      expect(await moves()).toContainEqual(['order_reversal', 500]);
      await bakery.deleteOrder(id);
      expect([await stock(), await stockOf(bakery, box)]).toEqual([1000, 10]);
    });

    test('a cancelled order moves no more stock when edited or deleted', async () => {
      const id = await order();
      await bakery.setStatus(id, 'cancelled');
      await edit(id, { cakes: [cake(sponge, 2)] });
      await bakery.deleteOrder(id);
      expect((await moves()).slice(1)).toEqual([
        ['order', -500],
        ['order_reversal', 500],
      ]);
    });

    test('cancelling with the ingredients used leaves the stock, and holds nothing', async () => {
      const id = await order({ status: 'ready' });
      await bakery.setStatus(id, 'cancelled', { used: true });
      await bakery.deleteOrder(id);
      expect(await stock()).toBe(500);
    });

    test('saving unchanged, or moving from planned to ready, writes no movement', async () => {
      const id = await order();
      await edit(id, {});
      await bakery.setStatus(id, 'ready');
      expect(await moves()).toHaveLength(2);
    });

    test('a deleted order leaves its movements and unlinks its tasks', async () => {
      const id = await order();
      await bakery.saveTask(null, aTask({ orderId: id }));
      await bakery.deleteOrder(id);
      expect(await dump(bakery)).toMatchObject({
        stockMovements: [{ orderId: null }, { orderId: id }, { orderId: id }],
        tasks: [{ orderId: null }],
      });
    });
  });

  describe('refusals', () => {
    test('a used item keeps its base unit, and its users are named', async () => {
      await expect(setFlour({ baseUnit: 'ml' })).rejects.toMatchObject({
        users: { recipes: [{ name: 'Sponge' }] },
      });
    });

    test('an order that still holds an item blocks its delete', async () => {
      const id = await order();
      await setSponge();
      await expect(bakery.deleteItem(flour)).rejects.toMatchObject({
        users: { recipes: [], orders: [{ id }] },
      });
      await bakery.setStatus(id, 'cancelled');
      await bakery.deleteItem(flour);
      expect(await dump(bakery)).toMatchObject({ items: [], stockMovements: [] });
    });

    test('a holder is found behind hundreds of later movements', async () => {
      const id = await order();
      await setSponge();
      for (let count = 0; count < 450; count++) await bakery.adjustStock(flour, 1, 'purchase');
      await expect(bakery.deleteItem(flour)).rejects.toMatchObject({ users: { orders: [{ id }] } });
    });

    test('a recipe on an order cannot be deleted', async () => {
      const id = await order({ status: 'cancelled' });
      await expect(bakery.deleteRecipe(sponge)).rejects.toMatchObject({
        users: { orders: [{ id }] },
      });
    });

    test('units that do not convert and factors out of range', async () => {
      await expect(bakery.saveRecipe(null, aRecipe([line(flour, 1, 'l')]))).rejects.toThrow(
        /weight and volume/,
      );
      await expect(bakery.saveRecipe(null, aRecipe([line(flour, 1, 'pcs')]))).rejects.toThrow(
        /pieces/,
      );
      await expect(order({}, 0.049)).rejects.toThrow(/0.05 to 50/);
      await expect(order({}, 50.1)).rejects.toThrow(/0.05 to 50/);
    });
  });

  describe('cost over time', () => {
    beforeEach(() => setSponge(400));

    test('an open order follows a new price; a delivered one does not', async () => {
      const [open, delivered] = [await order(), await order()];
      await bakery.setStatus(delivered, 'delivered');
      await setFlour({ packPrice: 3 });
      expect(await listed(bakery, open)).toEqual({ total: expect.closeTo(1.2), drift: 0.4 });
      expect(await listed(bakery, delivered)).toEqual({ total: 0.8, drift: 0 });
    });

    test('an open order follows its recipe, and Save applies the stock difference', async () => {
      const id = await order();
      await setSponge(600);
      const preview = await quote(bakery, await bakery.getOrder(id), id);
      expect(preview).toMatchObject({ breakdown: { total: 1.2 }, stock: [{ change: -200 }] });
      await edit(id, {});
      expect(await stock()).toBe(400);
    });

    test('a cake sized by pan stays that size when its recipe is rewritten for another', async () => {
      const id = await bakery.createOrder(anOrder([cake(sponge, 1.44, round(24))]));
      await bakery.saveRecipe(sponge, aRecipe([line(flour, 576)], { panA: 24 }));
      expect((await listed(bakery, id)).drift).toBe(0);
    });

    test('a delivered order keeps its cakes’ cost and stock through other edits', async () => {
      const id = await order({ status: 'delivered' });
      await setSponge(900);
      await edit(id, { customerLabel: 'Renamed', salePrice: 50, labourHours: 1, hourlyRate: 10 });
      expect([(await listed(bakery, id)).total, await stock()]).toEqual([10.8, 600]);
    });

    test('changing a delivered order’s cakes costs it at today’s prices', async () => {
      const id = await order({ status: 'delivered' });
      await setFlour({ packPrice: 3 });
      await edit(id, { cakes: [cake(sponge, 2)] });
      expect((await listed(bakery, id)).total).toBeCloseTo(2.4);
    });
  });

  describe('tasks', () => {
    const generate = (id) => bakery.generateTasks(id, (title) => ({ title, notes: '' }));
    const titles = async (done = false) =>
      (await bakery.listTasks({ done }, 50)).map(({ title }) => title);

    test('generating twice adds nothing, and the order is not subtracted twice', async () => {
      const id = await order({}, 1.5);
      expect(await Promise.all([generate(id), generate(id)])).toEqual([2, 0]);
      await bakery.adjustStock(flour, -300, 'waste');
      await generate(id);
      expect(await titles()).toEqual(['shopping', 'baking', 'decorating']);
    });

    test('generating again moves the tasks that an earlier due date left behind', async () => {
      const id = await order({ dueAt: '2027-03-20T12:00:00.000Z' });
      await generate(id);
      await edit(id, { dueAt: '2027-03-14T12:00:00.000Z' });
      expect([await generate(id), await generate(id)]).toEqual([2, 0]);
      const { tasks } = await dump(bakery);
      expect(tasks.map(({ dueAt }) => dueAt.slice(0, 10))).toEqual(['2027-03-12', '2027-03-13']);
    });

    test('open tasks come soonest first, done ones latest first, undated ones last', async () => {
      for (const done of [false, true]) {
        for (const [title, dueAt] of [
          ['none', null],
          ['late', '2027-05-01'],
          ['soon', '2027-04-01'],
        ]) {
          await bakery.saveTask(null, aTask({ title, dueAt, done }));
        }
      }
      expect(await titles()).toEqual(['soon', 'late', 'none']);
      expect(await titles(true)).toEqual(['late', 'soon', 'none']);
    });
  });
});
