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
  aTask,
  cake,
  flourAndSponge,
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
  return {
    fuse,
    storage: {
      ...storage,
      add: wrap('add'),
      put: wrap('put'),
      remove: wrap('remove'),
      replaceAll: wrap('replaceAll'),
    },
  };
}

const CALLS = {
  createOrder: (bakery, ids) => bakery.createOrder(tierOrder(ids)),
  updateOrder: (bakery, ids) => bakery.updateOrder(ids.order, anOrder([cake(ids.sponge, 3)])),
  setStatus: (bakery, ids) => bakery.setStatus(ids.order, 'cancelled', { used: true }),
  deleteOrder: (bakery, ids) => bakery.deleteOrder(ids.order),
  adjustStock: (bakery, ids) => bakery.adjustStock(ids.flour, -5, 'waste'),
  saveItem: (bakery, ids) => bakery.saveItem(ids.flour, anItem({ stock: 1 })),
  replaceData: async (bakery) => importText(bakery, await exportText(await newBakery())),
};

describe.each(Object.keys(STORAGES))('on %s storage', (kind) => {
  test.each(Object.keys(CALLS))(
    '%s changes nothing, whichever of its writes fails',
    async (name) => {
      const { fuse, storage } = failing(await STORAGES[kind]());
      const bakery = repositoryOn(storage);
      const ids = await tierPantry(bakery);
      ids.order = await bakery.createOrder(tierOrder(ids));
      await bakery.saveTask(null, aTask({ orderId: ids.order }));
      const before = await dump(bakery);

      let failures = 0;
      for (;;) {
        fuse.writesLeft = failures + 1;
        const error = await CALLS[name](bakery, ids).then(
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
    },
  );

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
