import {
  dump,
  exportText,
  importText,
  newBakery,
  repositoryOn,
  stockOf,
  STORAGES,
} from '../support/bakery';
import {
  anItem,
  anOrder,
  aRecipe,
  aTask,
  cake,
  flourAndSponge,
  line,
  tierOrder,
  tierPantry,
} from '../support/drafts';

/** Storage whose next writes are counted down, the last of them failing after it has written. */
function failing(storage) {
  const fuse = { writesLeft: Infinity };
  const wrap =
    (name) =>
    async (...args) => {
      await storage[name](...args);
      if (--fuse.writesLeft === 0) throw new Error('Injected failure');
    };
  const writes = ['add', 'put', 'remove', 'replaceAll'].map((name) => [name, wrap(name)]);
  return { fuse, storage: { ...storage, ...Object.fromEntries(writes) } };
}

async function busyBakery(bakery) {
  const ids = await tierPantry(bakery);
  const order = await bakery.createOrder(tierOrder(ids, { hourlyRate: 0, rateGiven: false }));
  await bakery.generateTasks(order);
  const [, bake] = await bakery.listTasks({ done: false }, 9);
  const spareItem = await bakery.createItem(anItem());
  return {
    ...ids,
    order,
    bake: bake.id,
    spareItem,
    spareRecipe: await bakery.createRecipe(aRecipe([line(ids.flour, 1)])),
    withoutTasks: await bakery.createOrder(anOrder([])),
    receipt: await bakery.buyPacks({ itemId: spareItem, packs: 1, packPrice: 9 }),
  };
}

const cup = { unit: 'cup', system: 'us', grams: 125 };

const ARGUMENTS = {
  createItem: () => [anItem()],
  createItems: () => [[anItem(), anItem()]],
  updateItem: (ids) => [
    ids.flour,
    anItem({ stock: 1, used: { [ids.order]: true }, cupWeight: cup }),
  ],
  deleteItem: (ids) => [ids.spareItem],
  adjustStock: (ids) => [ids.flour, 5, 'waste'],
  buyPacks: (ids) => [{ itemId: ids.butter, packs: 3, packPrice: 2.85 }],
  undoPurchase: (ids) => [ids.receipt],
  createRecipe: (ids) => [
    aRecipe([line(ids.flour, 1, 'cup')]),
    { cupWeights: new Map([[ids.flour, cup]]) },
  ],
  updateRecipe: (ids) => [ids.sponge, aRecipe([line(ids.flour, 600)])],
  deleteRecipe: (ids) => [ids.spareRecipe],
  createOrder: (ids) => [tierOrder(ids)],
  updateOrder: (ids) => [ids.order, anOrder([cake(ids.sponge, 3)], { dueAt: '2027-04-01' })],
  setStatus: (ids) => [ids.order, 'cancelled', { used: true }],
  deleteOrder: (ids) => [ids.order],
  saveTask: () => [null, aTask()],
  setTaskDone: (ids) => [ids.bake, true],
  deleteTask: (ids) => [ids.bake],
  generateTasks: (ids) => [ids.withoutTasks],
  saveSettings: () => [{ currency: '£', defaultHourlyRate: 1, defaultLowThreshold: 0 }],
  startSettings: () => ['£'],
  replaceData: async () => [
    (await importText(await newBakery(), await exportText(await newBakery()))).bakery,
  ],
};

// Every call that is not named as a read is tried, so a new write fails until it has arguments here.
const WRITES = Object.keys(repositoryOn()).filter(
  (name) => !/^(list|get|count|check|search|export)/.test(name),
);

describe.each(Object.keys(STORAGES))('on %s storage', (kind) => {
  test.each(WRITES)('%s changes nothing, whichever of its writes fails', async (name) => {
    const { fuse, storage } = failing(await STORAGES[kind]());
    const bakery = repositoryOn(storage);
    const args = await ARGUMENTS[name](await busyBakery(bakery));
    const before = await dump(bakery);

    let failures = 0;
    for (;;) {
      fuse.writesLeft = failures + 1;
      const error = await bakery[name](...args).then(
        () => null,
        (thrown) => thrown,
      );
      if (!error) break;
      expect(error.message).toBe('Injected failure');
      expect(await dump(bakery)).toEqual(before);
      failures++;
    }
    expect(failures).toBeGreaterThan(0);
    expect(await dump(bakery)).not.toEqual(before);
  });

  test('calls fired together stay whole, and a failure among them undoes only itself', async () => {
    const { fuse, storage } = failing(await STORAGES[kind]());
    const bakery = repositoryOn(storage);
    const { flour, sponge } = await flourAndSponge(bakery, { grams: 10 });
    fuse.writesLeft = 19;

    const calls = Array.from({ length: 20 }, () => [
      bakery.createOrder(anOrder([cake(sponge)])),
      dump(bakery),
    ]);
    const results = await Promise.allSettled(calls.map(([created]) => created));
    expect(results.filter(({ status }) => status === 'rejected')).toHaveLength(1);
    for (const { items, orders } of await Promise.all(calls.map(([, seen]) => seen))) {
      expect(items[0].stock).toBe(1000 - 10 * orders.length);
    }
    expect(await stockOf(bakery, flour)).toBe(810);
  });
});
