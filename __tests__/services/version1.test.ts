import { readFileSync } from 'node:fs';
import { openSqliteStorage } from '@/services/storage/sqlite';
import {
  connectionTo,
  dump,
  exportText,
  importText,
  newBakery,
  newDatabase,
  repositoryOn,
} from '../support/bakery';
import { listed } from '../support/quotes';

const fixture = (name) => readFileSync(`__tests__/fixtures/${name}`);
const open = async (database, beforeRun) =>
  repositoryOn(await openSqliteStorage(connectionTo(database, beforeRun)));

const WAYS_IN = {
  database: async (name) => open(await newDatabase(fixture(`${name}.db`))),
  async backup(name) {
    const bakery = await newBakery();
    await importText(bakery, fixture(`${name}.json`).toString());
    return bakery;
  },
};

/** The total that version 1 showed for a stored sheet. */
function totalOf({ costSheet, labourHours, hourlyRate, extraCost }) {
  const lines = [...costSheet.cakes.flat(), ...costSheet.materials];
  return lines.reduce(
    (sum, { qty, unitCost }) => sum + qty * unitCost,
    labourHours * hourlyRate + extraCost,
  );
}

describe.each(Object.keys(WAYS_IN))('a version-1 %s', (way) => {
  test.each(['version-1', 'version-1-edited'])(
    '%s opens whole, and no stock moves',
    async (name) => {
      const { exportedAt: _, version: __, ...file } = JSON.parse(fixture(`${name}.json`));
      const bakery = await WAYS_IN[way](name);
      const opened = await dump(bakery);

      expect(opened).toMatchObject({
        ...file,
        items: file.items.map(({ packUnit, ...item }) => ({
          ...item,
          packMeasure: { unit: packUnit },
        })),
        orders: file.orders.map(({ costSheet: { cakes, materials }, ...order }) => ({
          ...order,
          costSheet: { cakes: cakes.map((lines) => ({ lines })), materials },
        })),
        // The one height of 12 cm was never costed.
        orderCakes: file.orderCakes.map((cake) =>
          cake.size?.heightCm === 12 ? { ...cake, size: { ...cake.size, heightCm: null } } : cake,
        ),
      });
      for (const order of file.orders.filter(({ status }) => status !== 'planned')) {
        expect((await listed(bakery, order.id)).total).toBeCloseTo(totalOf(order), 9);
      }
      await importText(bakery, await exportText(bakery));
      expect(await dump(bakery)).toEqual(opened);
    },
  );

  test('its sponge and icing of one size become one tier', async () => {
    const { orderCakes } = await dump(await WAYS_IN[way]('version-1'));
    expect(orderCakes.map(({ tier }) => tier)).toEqual([0, 0, 1, 1, 2, 2, 0, 0]);
  });

  describe('whose recipes were edited and items renamed after its orders', () => {
    let bakery, ids;
    beforeEach(async () => {
      bakery = await WAYS_IN[way]('version-1-edited');
      ids = Object.fromEntries(
        (await dump(bakery)).orders.map((order) => [order.customerLabel, order.id]),
      );
    });

    async function stockChangeOf(action) {
      const before = await bakery.listItems();
      await action();
      const changes = (await bakery.listItems()).map(({ name, stock }, index) => [
        name,
        stock - before[index].stock,
      ]);
      return Object.fromEntries(changes.filter(([, change]) => change !== 0));
    }

    test('a line taken off a delivered order gives back the items that it took', async () => {
      const order = await bakery.getOrder(ids.Delivered);
      const change = await stockChangeOf(() =>
        bakery.updateOrder(order.id, { ...order, cakes: order.cakes.slice(1) }),
      );
      expect(change).toEqual({ Flour: 500, 'Unsalted butter': 200, 'Caster sugar': 200 });
    });

    test('a ready order is delivered as it stands, and a waiting one catches up when saved', async () => {
      expect(await stockChangeOf(() => bakery.setStatus(ids.Ready, 'delivered'))).toEqual({});
      expect(await stockChangeOf(() => bakery.setStatus(ids.Waiting, 'in_progress'))).toEqual({
        Flour: -100,
        'Unsalted butter': 200,
        'Caster sugar': -50,
      });
    });

    test('an order that was written off, box and all, comes back without taking anything twice', async () => {
      const reactivate = () =>
        bakery.setStatus(ids['Written off'], 'ready', { alreadyBaked: true });
      expect(await stockChangeOf(reactivate)).toEqual({});
    });

    test('its generated tasks are known by their titles', async () => {
      expect(await bakery.generateTasks(ids.Waiting)).toBe(0);
      await bakery.setStatus(ids.Waiting, 'cancelled');
      expect((await dump(bakery)).tasks).toMatchObject([{ title: 'Borrow a tin' }]);
    });
  });
});

/** The edited database with each order, its lines, movements and tasks copied 600 times. */
async function largeDatabase() {
  const database = await newDatabase(fixture('version-1-edited.db'));
  for (const table of ['orders', 'orderCakes', 'orderMaterials', 'stockMovements', 'tasks']) {
    const columns = database.exec(`SELECT * FROM ${table}`)[0].columns.slice(1);
    const copies = columns.map((name) =>
      ['id', 'orderId'].includes(name) ? `${name} || '-' || n` : name,
    );
    database.exec(`
      WITH RECURSIVE copies (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM copies WHERE n < 600)
      INSERT INTO ${table} (${columns}) SELECT ${copies} FROM copies, ${table} ORDER BY n, seq`);
  }
  return database;
}

test('3,000 orders migrate, each as its original does', async () => {
  const { orders, tasks } = await dump(await open(await largeDatabase()));
  const withoutCopyNumbers = (rows) => JSON.stringify(rows).replace(/([0-9a-f]{12})-\d+"/g, '$1"');
  const copied = (rows, count) => Array(601).fill(rows.slice(0, count)).flat();
  expect(orders).toHaveLength(3005);
  expect(withoutCopyNumbers(orders) === JSON.stringify(copied(orders, 5))).toBe(true);
  expect(withoutCopyNumbers(tasks) === JSON.stringify(copied(tasks, 4))).toBe(true);
});

test('a migration that fails at any statement leaves version 1 untouched, and can run again', async () => {
  const original = fixture('version-1-edited.db');
  let failures = 0;
  for (let isDone = false; !isDone; failures++) {
    const database = await newDatabase(Buffer.from(original));
    let left = Infinity;
    const failLater = (sql) => {
      if (sql.startsWith('BEGIN')) left = failures + 1;
      else if (--left === 0) {
        isDone = sql === 'COMMIT';
        throw new Error('disk is full');
      }
    };
    await expect(open(database, failLater)).rejects.toThrow('disk is full');
    expect(Buffer.from(database.export()).equals(original)).toBe(true);
    expect((await dump(await open(database))).orders).toHaveLength(5);
  }
  expect(failures).toBeGreaterThan(15);
});

test('two flavours of 24 cupcakes stay two cakes', async () => {
  const file = JSON.parse(fixture('version-1.json'));
  for (const cake of file.orderCakes.slice(0, 2)) cake.size = { by: 'servings', servings: 24 };
  const { bakery } = await importText(await newBakery(), JSON.stringify(file));
  expect(bakery.orderCakes.slice(0, 4).map(({ tier }) => tier)).toEqual([0, 1, 2, 2]);
});
