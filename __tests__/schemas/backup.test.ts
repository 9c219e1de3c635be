import fc from 'fast-check';
import { BACKUP_VERSION } from '@/schemas/backup/format';
import { checkBackup } from '@/schemas/backup/read';
import { Refusal } from '@/schemas/refusal';
import { openBackupFile } from '@/services/device/backupFile';
import { dump, exportText, importText, newBakery } from '../support/bakery';
import { anItem, anOrder, aTask, cake, tierOrder, tierPantry } from '../support/drafts';
import { listed } from '../support/quotes';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-sharing', () => ({}));

const AWKWARD = `O'Neil "%_" {{x}} $t(x) <b>🎂 ケーキ كعكة \\`;

let bakery, text;
beforeEach(async () => {
  bakery = await newBakery();
  const ids = await tierPantry(bakery);
  await bakery.createItem(anItem({ name: AWKWARD, packPrice: 1 / 3 }));
  const orderId = await bakery.createOrder(
    tierOrder(ids, { status: 'delivered', notes: `${AWKWARD}\r\n` }),
  );
  await bakery.deleteOrder(await bakery.createOrder(anOrder([cake(ids.sponge)])));
  await bakery.saveTask(null, aTask({ title: AWKWARD, orderId }));
  text = await exportText(bakery);
});

async function importBytes(into, bytes) {
  const backup = await checkBackup(await openBackupFile(new Blob([bytes])));
  await into.replaceData(backup.bakery);
}

function changed(change) {
  const file = JSON.parse(text);
  change(file);
  return JSON.stringify(file);
}

const reversedKeys = (_, value) =>
  value?.constructor?.name === 'Object'
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['as exported', () => text],
  ['with a byte-order mark', () => `\uFEFF${text}`],
  [
    'with CRLF and tabs',
    () => JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['in another key order', () => JSON.stringify(JSON.parse(text), reversedKeys)],
  [
    'with a date in another zone',
    () => changed((file) => (file.orders[0].dueAt = '2027-03-14T14:00+02:00')),
  ],
])('every record comes back the same: %s', async (_, variant) => {
  const other = await newBakery();
  await importBytes(other, variant());
  expect(await dump(other)).toEqual(JSON.parse(text));
});

test.each([
  [/cut short/, () => text.slice(0, 900)],
  [/not JSON/, () => 'name,price'],
  [/not JSON/, () => ''],
  [/not UTF-8/, () => Buffer.from(text.replace('Flour', 'Crème'), 'latin1')],
  [/not a Bakery Cost Planner backup/, () => '{"recipes":[]}'],
  [/not a Bakery Cost Planner backup/, () => 'null'],
  [/not a Bakery Cost Planner backup/, () => '['.repeat(100_000) + ']'.repeat(100_000)],
  [/newer version/, () => changed((file) => (file.version = BACKUP_VERSION + 1))],
  [/no “tasks” list/, () => changed((file) => delete file.tasks)],
  [/Item 2 “Butter”.*duplicate/, () => changed(({ items }) => (items[1].id = items[0].id))],
  [/Recipe line 1.*item \(id-1\) is missing/, () => changed(({ items }) => items.shift())],
  [
    /Order cake 1.*recipe \(gone\) is missing/,
    () => changed(({ orderCakes }) => (orderCakes[0].recipeId = 'gone')),
  ],
  [/Task 1.*order \(gone\) is missing/, () => changed(({ tasks }) => (tasks[0].orderId = 'gone'))],
  [
    /Recipe line 1.*Flour is measured in g/,
    () => changed(({ recipeLines }) => (recipeLines[0].unit = 'ml')),
  ],
  [/Order cake 1.*factor must be/, () => changed(({ orderCakes }) => (orderCakes[0].factor = 500))],
  [/Recipe 1 “Sponge”.*panA/, () => changed(({ recipes }) => (recipes[0].panA = null))],
  [
    /Order 1 “Three.*not a real date/,
    () => changed(({ orders }) => (orders[0].dueAt = '2027-02-30T12:00:00.000Z')),
  ],
  [
    /Order 1 “Three.*still hold stock/,
    () => changed(({ orders }) => (orders[0].status = 'cancelled')),
  ],
  [/Order 1 “Three.*cost sheet/, () => changed(({ orderCakes }) => orderCakes.pop())],
  [
    /Item 1 “Flour”.*packPrice: This is missing/,
    () => changed(({ items }) => delete items[0].packPrice),
  ],
  [/Item 1.*cannot be stored/, () => changed(({ items }) => (items[0].name = 'Flo\0ur'))],
])('a bad file is refused with %s, and the data stays', async (message, variant) => {
  await expect(importBytes(bakery, variant())).rejects.toThrow(message);
  expect(await exportText(bakery)).toBe(text);
});

test('a file over 200 MB is refused before it is read', async () => {
  const file = { size: 201 * 2 ** 20, arrayBuffer: jest.fn() };
  await expect(openBackupFile(file)).rejects.toThrow(/over 200 MB/);
  expect(file.arrayBuffer).not.toHaveBeenCalled();
});

test('movements win over an item’s stock, and the item is named', async () => {
  const { recounted } = await importText(
    bakery,
    changed(({ items }) => (items[0].stock = 7)),
  );
  expect(recounted).toEqual(['Flour']);
  expect(await exportText(bakery)).toBe(text);
});

test('a file with the basic fields alone is costed at its own prices', async () => {
  const basic = changed(({ orders, recipes, tasks, ...file }) => {
    const added = [
      'packMeasure',
      'lowMeasure',
      'cupWeight',
      'panUnit',
      'heightUnit',
      'isCovering',
      'measure',
      'customerKey',
      'rateGiven',
      'count',
      'tier',
      'origin',
      'measures',
      'usualExtras',
      'extras',
      'servings',
      'costSheet',
      'size',
      'targetMarginPercent',
      'priceStep',
    ];
    for (const record of [orders, recipes, tasks, ...Object.values(file)].flat())
      added.forEach((key) => delete record[key]);
    delete orders[0].notes;
    orders[0].extraCost = 5;
  });
  const [order] = (await importText(bakery, basic)).bakery.orders;
  expect(order.extras).toEqual([{ name: 'Extra cost', kind: 'amount', value: 5 }]);
  expect((await listed(bakery, order.id)).total).toBeCloseTo(149.2, 2);
});

test('a mutated file is imported whole or refused clearly', async () => {
  const pathsIn = (value, path = []) =>
    Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, child]) => [
      [...path, key],
      ...pathsIn(child, [...path, key]),
    ]);
  const RAW = { deep: '['.repeat(50_000) + ']'.repeat(50_000), infinite: '1e999' };
  const odd = [
    undefined,
    null,
    true,
    0,
    -1,
    1e300,
    1e-300,
    '',
    '7',
    'x'.repeat(200_000),
    '\uD83C',
    [],
    {},
    ...Object.keys(RAW),
  ];
  const mutation = fc.tuple(fc.constantFrom(...pathsIn(JSON.parse(text))), fc.constantFrom(...odd));
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(mutation, async ([path, value]) => {
      const mutated = changed((file) => {
        path.slice(0, -1).reduce((parent, key) => parent[key], file)[path.at(-1)] = value;
      }).replace(/"(deep|infinite)"/, (_, name) => RAW[name]);
      await importText(bakery, text);

      const result = await importText(bakery, mutated).catch((error) => error);
      outcomes.add(result instanceof Refusal);
      if (result instanceof Refusal) {
        expect(result.message.length).toBeLessThan(400);
        expect(await exportText(bakery)).toBe(text);
      } else {
        expect(await dump(bakery)).toMatchObject(result.bakery);
        await importText(bakery, await exportText(bakery));
      }
    }),
    { seed: 1, numRuns: Number(process.env.MUTATIONS ?? 300), endOnFailure: true },
  );
  expect(outcomes.size).toBe(2);
});

test('a quantity that was edited in the file wins over the measure beside it', async () => {
  const { bakery: read } = await importText(
    bakery,
    changed(({ recipeLines }) => (recipeLines[0].qty = 7)),
  );
  expect(read.recipeLines[0].measure).toMatchObject({ amount: 7, unit: 'g' });
});
