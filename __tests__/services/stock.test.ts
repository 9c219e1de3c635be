import { shelfOf } from '@/domain/shelf';
import { dump, exportText, importText, nowOf } from '../support/bakery';
import {
  aMaterial,
  anItem,
  anOrder,
  aRecipe,
  aTask,
  cake,
  line,
  material,
} from '../support/drafts';
import { kitchenTest, march } from '../support/kitchen';
import { quote } from '../support/quotes';

describe('movements', () => {
  kitchenTest(
    'opening stock and a count are corrections; an untouched stock is none',
    async (k) => {
      await k.setFlour({ stock: 800 });
      await k.setFlour({ name: 'Plain flour' });
      expect(await k.moves()).toEqual([
        ['correction', 1000],
        ['correction', -200],
      ]);
    },
  );

  kitchenTest('100 g × 1.1 from 110 g leaves 0: low, with nothing to buy', async (k) => {
    await k.setFlour({ stock: 110 });
    await k.setSponge(100);
    const preview = await quote(k.bakery, anOrder([cake(k.sponge, 1.1)]));
    expect(preview.stock).toMatchObject([{ after: 0, level: 'low', purchase: null }]);
    await k.order({}, 1.1);
    expect(await k.stock()).toBe(0);
  });

  kitchenTest('thirds do not add up to a shortfall', async (k) => {
    await k.setFlour({ stock: 2 });
    await k.setSponge(1);
    await k.order({}, 2 / 3);
    await k.order({}, 2 / 3);
    expect((await quote(k.bakery, anOrder([cake(k.sponge, 2 / 3)]))).stock[0].level).toBe('low');
  });

  kitchenTest('two lines of one item are one preview row and two movements', async (k) => {
    await k.setFlour({ stock: 300 });
    await k.setSponge([200, 150]);
    expect((await quote(k.bakery, anOrder([cake(k.sponge)]))).stock).toMatchObject([
      { after: -50 },
    ]);
    await k.order();
    expect((await k.moves()).slice(-2)).toEqual([
      ['order', -200],
      ['order', -150],
    ]);
  });

  kitchenTest('a delete gives back what was taken, not what the recipe says today', async (k) => {
    const ids = [await k.order(), await k.order({ status: 'ready' })];
    await k.setSponge(600);
    for (const id of ids) await k.bakery.deleteOrder(id);
    expect(await k.stock()).toBe(1000);
  });

  kitchenTest(
    'an edit previews its difference, then reverses and reapplies only what changed',
    async (k) => {
      const box = await k.bakery.createItem(aMaterial());
      const id = await k.order({ materials: [material(box, 1)] });
      const doubled = {
        ...(await k.bakery.getOrder(id)),
        ...anOrder([cake(k.sponge, 2)], { materials: [material(box, 1)] }),
      };
      expect((await quote(k.bakery, doubled, id)).stock).toMatchObject([
        { change: -500, after: 0 },
      ]);

      await k.edit(id, doubled);
      expect((await k.moves()).slice(-2)).toEqual([
        ['order_reversal', 500],
        ['order', -1000],
      ]);
      expect(await k.moves(box)).toEqual([
        ['correction', 10],
        ['order', -1],
      ]);

      await k.edit(id, { materials: [material(box, 2)] });
      expect([await k.stock(box), (await k.moves()).length]).toEqual([8, 4]);
      await k.bakery.deleteOrder(id);
      expect([await k.stock(), await k.stock(box)]).toEqual([1000, 10]);
    },
  );

  kitchenTest('a cancelled order moves no more stock when edited or deleted', async (k) => {
    const id = await k.order();
    await k.bakery.setStatus(id, 'cancelled');
    await k.edit(id, { cakes: [cake(k.sponge, 2, null, { tier: 0 })] });
    await k.bakery.deleteOrder(id);
    expect((await k.moves()).slice(1)).toEqual([
      ['order', -500],
      ['order_reversal', 500],
    ]);
  });

  kitchenTest(
    'saving unchanged, or moving from planned to ready, writes no movement',
    async (k) => {
      const id = await k.order();
      await k.edit(id, {});
      await k.bakery.setStatus(id, 'ready');
      expect(await k.moves()).toHaveLength(2);
    },
  );

  kitchenTest(
    'a deleted order leaves its movements, which import, and unlinks its tasks',
    async (k) => {
      const id = await k.order();
      await k.bakery.saveTask(null, aTask({ orderId: id }));
      await k.bakery.deleteOrder(id);
      await importText(k.bakery, await exportText(k.bakery));
      expect(await dump(k.bakery)).toMatchObject({
        stockMovements: [{ orderId: null }, { orderId: id }, { orderId: id }],
        tasks: [{ orderId: null }],
      });
    },
  );

  kitchenTest(
    'waste always takes, a purchase always adds, and a correction goes either way',
    async (k) => {
      for (const [qty, reason] of [
        [200, 'waste'],
        [-200, 'waste'],
        [50, 'purchase'],
        [-5, 'correction'],
        [1, 'correction'],
      ]) {
        await k.bakery.adjustStock(k.flour, qty, reason);
      }
      await expect(k.bakery.adjustStock(k.flour, -5, 'purchase')).rejects.toThrow(
        /purchase adds stock/,
      );
      expect(await k.stock()).toBe(646);
    },
  );

  kitchenTest('the whole history can be paged through, latest first', async (k) => {
    for (let qty = 1; qty <= 24; qty++) await k.bakery.adjustStock(k.flour, qty, 'purchase');
    const page = async (offset) =>
      (await k.bakery.listMovements(k.flour, 10, offset)).map(({ delta }) => delta);
    expect([(await page(0))[0], (await page(10))[0], await page(20)]).toEqual([
      24,
      14,
      [4, 3, 2, 1, 1000],
    ]);
  });
});

describe('a count', () => {
  kitchenTest('450 g counted while a waiting order holds 360 g leaves 90 g', async (k) => {
    await k.setFlour({ stock: 500 });
    await k.setSponge(360);
    const id = await k.order();
    await k.setFlour({ stock: 450 });
    expect([(await k.moves()).pop(), await k.stock()]).toEqual([['correction', -50], 90]);
    await k.bakery.setStatus(id, 'cancelled');
    expect(await k.stock()).toBe(450);
  });

  kitchenTest(
    'saying that a planned order was baked early starts it, and corrects nothing',
    async (k) => {
      const id = await k.order();
      await k.setFlour({ stock: 500, used: { [id]: true } });
      expect([await k.stock(), (await k.moves()).length]).toEqual([500, 2]);
      expect((await k.bakery.getOrder(id)).status).toBe('in_progress');
    },
  );

  kitchenTest('a ready order’s box that is still on the shelf is not counted twice', async (k) => {
    const box = await k.bakery.createItem(aMaterial({ stock: 9 }));
    const id = await k.order({ status: 'ready', materials: [material(box, 1)] });
    await k.bakery.updateItem(box, aMaterial({ stock: 9, used: { [id]: false } }));
    expect([await k.stock(box), (await k.bakery.getOrder(id)).status]).toEqual([8, 'ready']);
  });

  kitchenTest(
    'only waiting orders are on the shelf, and only undelivered ones are named',
    async (k) => {
      await k.order({ dueAt: march(11, '08:00') }, 0.1);
      await k.order({ dueAt: march(10) }, 0.2);
      for (const status of ['in_progress', 'delivered', 'quote']) await k.order({ status }, 0.4);
      const holders = await k.bakery.listHolders(k.flour);
      const [flour] = await k.bakery.listItems();
      expect(holders.map(({ status }) => status)).toEqual(['planned', 'planned', 'in_progress']);
      expect(shelfOf(flour, holders, nowOf(k.bakery))).toEqual({ held: 50, shelf: 500 });
    },
  );
});

describe('changing and deleting what is used', () => {
  kitchenTest('a used item keeps its base unit, and what uses it is named', async (k) => {
    await expect(k.setFlour({ baseUnit: 'ml' })).rejects.toMatchObject({
      usage: { recipes: [{ name: 'Sponge' }] },
    });
  });

  kitchenTest('486 g of an unused item do not become 486 pcs', async (k) => {
    const eggs = await k.bakery.createItem(anItem({ stock: 486 }));
    await k.bakery.updateItem(eggs, anItem({ baseUnit: 'pcs', packQty: 12, stock: 9 }));
    expect([await k.stock(eggs), await k.moves(eggs)]).toEqual([9, [['correction', 9]]]);
  });

  kitchenTest('an order that still holds an item blocks its delete', async (k) => {
    const id = await k.order({ status: 'ready' });
    await k.setSponge([]);
    await expect(k.bakery.deleteItem(k.flour)).rejects.toMatchObject({
      usage: { recipes: [], orders: [{ id }] },
    });
    await k.bakery.setStatus(id, 'cancelled');
    await k.bakery.deleteItem(k.flour);
    expect(await dump(k.bakery)).toMatchObject({ items: [], stockMovements: [] });
  });

  kitchenTest('a holder is found behind hundreds of later movements', async (k) => {
    const id = await k.order({ status: 'delivered' });
    await k.setSponge([]);
    for (let count = 0; count < 450; count++) await k.bakery.adjustStock(k.flour, 1, 'purchase');
    await expect(k.bakery.deleteItem(k.flour)).rejects.toMatchObject({
      usage: { orders: [{ id }] },
    });
  });

  kitchenTest('a recipe on an order cannot be deleted', async (k) => {
    const id = await k.order({ status: 'cancelled' });
    await expect(k.bakery.deleteRecipe(k.sponge)).rejects.toMatchObject({
      usage: { orders: [{ id }] },
    });
  });

  kitchenTest('units that do not convert and factors out of range are refused', async (k) => {
    const save = (unit) => k.bakery.createRecipe(aRecipe([line(k.flour, 1, unit)]));
    await expect(save('l')).rejects.toThrow(/weight and volume/);
    await expect(save('pcs')).rejects.toThrow(/pieces/);
    await expect(k.order({ materials: [material(k.flour, 1)] })).rejects.toThrow(/pieces/);
    await expect(k.order({}, 0.049)).rejects.toThrow(/0.05 to 50/);
    await expect(k.order({}, 50.1)).rejects.toThrow(/0.05 to 50/);
  });
});
