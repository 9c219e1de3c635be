import { shelfOf } from '@/domain/shelf';
import { Refusal } from '@/schemas/refusal';
import { dump, exportText, importText, newBakery, nowOf, stockOf } from '../support/bakery';
import { listed, opened, quote, shopping } from '../support/quotes';
import { seeded } from '../support/random';
import { nextAction } from '../support/randomActions';

const STEPS = 100;
const RUNS = Math.ceil(Number(process.env.OPERATIONS ?? 600) / STEPS);
const STARTED = ['in_progress', 'ready', 'delivered'];

async function perform(bakery, { call: [name, ...args], mayRefuse }) {
  try {
    await (name === 'restore'
      ? importText(bakery, await exportText(bakery))
      : bakery[name](...args));
  } catch (error) {
    if (!(error instanceof Refusal && mayRefuse)) throw error;
  }
  return dump(bakery);
}

const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

function expectMovementsAddUp({ items, orders, stockMovements }) {
  for (const item of items) {
    const own = stockMovements.filter(({ itemId }) => itemId === item.id);
    expect(item.stock).toBeCloseTo(total(own.map(({ delta }) => delta)), 4);
  }
  expect(stockMovements.filter(({ reason, delta }) => reason === 'waste' && delta > 0)).toEqual([]);

  for (const { id, status, costSheet } of orders) {
    const taken = stockMovements.filter(
      ({ orderId, reason }) => orderId === id && reason.startsWith('order'),
    );
    const lines = ['quote', 'cancelled'].includes(status)
      ? []
      : [...costSheet.cakes.flatMap((cake) => cake.lines), ...costSheet.materials];
    expect(total([...taken.map(({ delta }) => delta), ...lines.map(({ qty }) => qty)])).toBeCloseTo(
      0,
      3,
    );
  }
}

async function expectPreviewKept(bakery, preview, id, before, after) {
  expect((await listed(bakery, id ?? after.orders.at(-1).id)).total).toBe(preview.breakdown.total);
  // A quote previews what it would need.
  if (preview.status === 'quote') return;
  for (const item of after.items) {
    const promised = preview.stock.find((row) => row.item.id === item.id);
    expect(item.stock).toBeCloseTo(
      promised ? promised.after : before.items.find((old) => old.id === item.id).stock,
      2,
    );
  }
}

/** The parts that counted no servings, in a tier that has since lost the cake that did. */
function heirsOf({ costSheet: { cakes } }, order, { orderCakes }) {
  const tierOf = ({ id }) => orderCakes.find((line) => line.id === id).tier;
  const isGone = ({ id }) => !order.costSheet.cakes.some((entry) => entry.id === id);
  const tiers = cakes.filter((cake) => cake.servings > 0 && isGone(cake)).map(tierOf);
  return cakes.flatMap((cake) =>
    cake.servings === 0 && tiers.includes(tierOf(cake)) ? cake.id : [],
  );
}

function expectStartedLinesKept({ id, edited = [] }, before, after) {
  const entriesOf = ({ costSheet }) => [...costSheet.cakes, ...costSheet.materials];
  for (const order of after.orders) {
    const was = before.orders.find((old) => old.id === order.id);
    if (![order.status, was?.status].every((status) => STARTED.includes(status))) continue;
    for (const entry of entriesOf(order)) {
      if (order.id === id && (edited === true || edited.includes(entry.id))) continue;
      const inherits = heirsOf(was, order, before).includes(entry.id);
      expect(entriesOf(was)).toContainEqual(inherits ? { ...entry, servings: 0 } : entry);
    }
  }
}

async function expectCountIsShelf(bakery, [name, itemId, draft]) {
  if (name !== 'updateItem' || !draft.count || Object.keys(draft.count.used).length > 0) return;
  const [item] = await bakery.listItems([itemId]);
  expect(shelfOf(item, await bakery.listHolders(itemId), nowOf(bakery)).shelf).toBeCloseTo(
    draft.count.qty,
    3,
  );
}

/** Shops in a copy, so that the run itself stays short of things. */
async function expectListIsExact(original) {
  const bakery = await newBakery('memory', () => nowOf(original));
  await importText(bakery, await exportText(original));
  const list = await shopping(bakery);

  const packsOfOrders = {};
  for (const { id } of await bakery.listToBeMade()) {
    for (const { item, purchase } of (await opened(bakery, id)).stock) {
      if (purchase) packsOfOrders[item.id] = (packsOfOrders[item.id] ?? 0) + purchase.packs;
    }
  }
  expect(packsOfOrders).toEqual(
    Object.fromEntries(list.map(({ item, packs }) => [item.id, packs])),
  );

  for (const { item, packs } of list) {
    await bakery.buyPacks({ itemId: item.id, packs, packPrice: 1, clearUnrecorded: true });
    const stock = await stockOf(bakery, item.id);
    expect([stock > -0.0005, stock - item.packQty < -0.0004]).toEqual([true, true]);
  }
  expect(await shopping(bakery)).toEqual([]);
}

test.each(Array.from({ length: RUNS }, (_, run) => run + 1))(
  'random use with seed %d loses nothing',
  async (seed) => {
    const random = seeded(seed * 7919);
    let now = Date.parse('2027-03-01T10:00:00Z');
    const clock = () => new Date(now);
    const [sqlite, memory] = [await newBakery('sqlite', clock), await newBakery('memory', clock)];
    let state = await dump(sqlite);

    for (let step = 0; step < STEPS; step++) {
      const before = state;
      const order =
        before.orders.length > 0 && (await sqlite.getOrder(random.pick(before.orders).id));
      const action = nextAction(random, before, order, now);
      now += (action.hoursPass ?? 0) * 3_600_000;
      const preview =
        action.draft && (await quote(sqlite, action.draft, action.id, action.choices));

      state = await perform(sqlite, action);
      expect(await perform(memory, action)).toEqual(state);
      if (action.call[0] === 'restore') expect(state).toEqual(before);

      expectMovementsAddUp(state);
      expectStartedLinesKept(action, before, state);
      await expectCountIsShelf(sqlite, action.call);
      if (preview) await expectPreviewKept(sqlite, preview, action.id, before, state);
      if (step % 5 === 4) await expectListIsExact(memory);
    }
  },
);
