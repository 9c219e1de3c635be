import { readFileSync } from 'node:fs';
import { openSqliteStorage } from '@/services/storage/sqlite';
import { MIGRATIONS, NewerDatabaseError } from '@/services/storage/sqlite/migrations';
import {
  connectionTo,
  dump,
  importText,
  newBakery,
  newDatabase,
  repositoryOn,
} from '../support/bakery';

const fixture = (name) => readFileSync(`__tests__/fixtures/${name}`);
const open = (database) => openSqliteStorage(connectionTo(database));

test('what version 2 stored opens whole, as a database and as a backup', async () => {
  const text = fixture('version-2.json').toString();
  const imported = await newBakery();
  await importText(imported, text);
  const opened = repositoryOn(await open(await newDatabase(fixture('version-2.db'))));
  for (const bakery of [opened, imported]) expect(await dump(bakery)).toEqual(JSON.parse(text));
});

test('a database from a newer release is refused untouched', async () => {
  const database = await newDatabase();
  database.exec(`CREATE TABLE future (x); PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = database.export();
  await expect(open(database)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(database.export()).toEqual(before);
});

test('a file that is no database is refused', async () => {
  await expect(open(await newDatabase(Buffer.alloc(4096, 'x')))).rejects.toThrow(/not a database/);
});

test('foreign keys are enforced', async () => {
  const storage = await open(await newDatabase());
  const orphan = { id: 'a', recipeId: 'gone', itemId: 'gone', qty: 1, unit: 'g', measure: {} };
  await expect(storage.put('recipeLines', [orphan])).rejects.toThrow(/FOREIGN KEY/);
});

test('everyday reads of the tables that grow use an index', async () => {
  const database = await newDatabase(fixture('version-1.db'));
  const statements = new Set();
  const storage = await openSqliteStorage(connectionTo(database, (sql) => statements.add(sql)));
  statements.clear();
  const bakery = repositoryOn(storage);
  const [{ id }] = await bakery.listOpenOrders();
  const [item] = await bakery.listItems();
  const recipe = (await bakery.listRecipes()).at(-1);
  const span = { from: '2027', before: '2028' };
  await Promise.allSettled([
    bakery.listOrders(span),
    bakery.listQuotes(5),
    bakery.listToBeMade(),
    bakery.getLastOrderOf(recipe.id),
    bakery.updateRecipe(recipe.id, { ...recipe, baseServings: 9 }),
    bakery.listOverdue(5),
    bakery.listTasks({ done: true }, 50),
    bakery.listTasks({ done: false, category: 'baking' }, 50),
    bakery.listMovements(item.id, 10),
    bakery.listHolders(item.id),
    bakery.deleteItem(item.id),
    bakery.setStatus(id, 'cancelled'),
    bakery.deleteOrder(id),
  ]);

  const plans = [...statements]
    .filter((sql) => /^(SELECT|DELETE)/.test(sql))
    .flatMap((sql) => database.exec(`EXPLAIN QUERY PLAN ${sql}`)[0].values.map((step) => step[3]));
  expect(plans.length).toBeGreaterThan(20);
  expect(plans.filter((step) => /^SCAN (order|stockMovements|tasks)/.test(step))).toEqual([]);
});

test.each([999, 1000, 4000, 8500])(
  'an export of %i movements has each once, in order',
  async (n) => {
    const file = JSON.parse(fixture('version-1.json'));
    const { itemId, at } = file.stockMovements[0];
    for (let index = file.stockMovements.length; index < n; index++) {
      const movement = { itemId, at, delta: index, reason: 'purchase', orderId: null };
      file.stockMovements.push({ id: `extra-${index}`, ...movement });
    }
    const bakery = await newBakery();
    await importText(bakery, JSON.stringify(file));
    const idsOf = ({ stockMovements }) => stockMovements.map(({ id }) => id);
    expect(idsOf(await dump(bakery))).toEqual(idsOf(file));
  },
);

test('a failed read is reported only once the reads beside it have ended', async () => {
  const storage = await open(await newDatabase());
  const ended = [];
  async function find(table, query) {
    if (table === 'recipes') throw new Error('disk I/O error');
    await new Promise((resume) => setTimeout(resume));
    ended.push(table);
    return storage.find(table, query);
  }
  await expect(repositoryOn({ ...storage, find }).listRecipes()).rejects.toThrow('disk I/O');
  expect(ended).toEqual(['recipeLines']);
});
