import { ORDER_STATUSES } from '@/domain/records';
import { Refusal } from '@/schemas/refusal';
import { dump, exportText, importText, newBakery } from '../support/bakery';
import { anItem, anOrder, aRecipe, cake, line, round } from '../support/drafts';
import { listed, quote } from '../support/quotes';
import { seeded } from '../support/random';

const STEPS = 100;
const RUNS = Math.ceil(Number(process.env.OPERATIONS ?? 600) / STEPS);

/** One thing that a baker might do next. `draft` is the order that it saves, if any. */
function nextAction(random, { items, recipes, orders }, fullOrder) {
  const qty = () => random.pick([0.1, 1 / 3, 1.005, 110, random.int(1, 900)]);
  const item = () =>
    anItem({
      packPrice: random.int(0, 999) / 100,
      packQty: qty(),
      stock: random.pick([undefined, qty()]),
    });
  if (items.length < 3) return { call: ['saveItem', null, item()] };

  const itemId = () => random.pick(items).id;
  const recipe = () =>
    aRecipe(
      random.list(0, 4, () => line(itemId(), qty(), random.pick(['g', 'g', 'kg']))),
      { panA: random.pick([18, 20]) },
    );
  if (recipes.length < 2) return { call: ['saveRecipe', null, recipe()] };

  const recipeId = () => random.pick(recipes).id;
  const draft = anOrder(
    random.list(0, 3, () =>
      cake(recipeId(), random.pick([0.05, 1, 1.1, 2 / 3, 50]), random.pick([null, round(23)])),
    ),
    {
      status: random.pick(ORDER_STATUSES),
      materials: random.list(0, 2, () => ({ itemId: itemId(), qty: qty() })),
      labourHours: qty(),
      hourlyRate: 15,
      extras: [{ name: 'Overhead', kind: 'percent', value: 10 }],
    },
  );
  const create = { call: ['createOrder', draft], draft };
  if (orders.length === 0) return create;

  const { id } = fullOrder;
  const status = random.pick(ORDER_STATUSES);
  const relabelled = { ...fullOrder, customerLabel: 'Renamed', salePrice: qty() };
  return random.pick([
    create,
    create,
    { call: ['updateOrder', id, draft], id, draft, mayRecost: true },
    { call: ['updateOrder', id, relabelled], id, draft: relabelled },
    { call: ['setStatus', id, status], id, draft: { ...fullOrder, status } },
    { call: ['setStatus', id, 'delivered'], id, draft: { ...fullOrder, status: 'delivered' } },
    { call: ['setStatus', id, 'cancelled', { used: true }] },
    { call: ['deleteOrder', id, { used: random.chance(0.3) }] },
    { call: ['adjustStock', itemId(), random.pick([1, -1]) * qty(), 'correction'] },
    { call: ['saveItem', random.pick([null, itemId(), itemId()]), item()] },
    { call: ['saveRecipe', random.pick([null, recipeId(), recipeId()]), recipe()] },
    {
      call: random.pick([
        ['deleteItem', itemId()],
        ['deleteRecipe', recipeId()],
      ]),
    },
    { call: ['generateTasks', id, (title) => ({ title, notes: '' })] },
    { call: ['restore'] },
  ]);
}

async function perform(bakery, [name, ...args]) {
  try {
    await (name === 'restore'
      ? importText(bakery, await exportText(bakery))
      : bakery[name](...args));
  } catch (error) {
    if (!(error instanceof Refusal) || !name.match(/^delete(Item|Recipe)$/)) throw error;
  }
  return exportText(bakery);
}

test.each(Array.from({ length: RUNS }, (_, run) => run + 1))(
  'random use with seed %d loses nothing',
  async (seed) => {
    const random = seeded(seed * 7919);
    const [sqlite, memory] = [await newBakery('sqlite'), await newBakery('memory')];
    const deliveredCosts = new Map();
    let state = await dump(sqlite);

    for (let step = 0; step < STEPS; step++) {
      const before = state;
      const order =
        before.orders.length > 0 && (await sqlite.getOrder(random.pick(before.orders).id));
      const { call, id, draft, mayRecost } = nextAction(random, before, order);
      const preview = draft && (await quote(sqlite, draft, id));

      state = JSON.parse(await perform(sqlite, call));
      expect(JSON.parse(await perform(memory, call))).toEqual(state);
      if (call[0] === 'restore') expect(state).toEqual(before);

      for (const item of state.items) {
        const movements = state.stockMovements.filter(({ itemId }) => itemId === item.id);
        expect(item.stock).toBeCloseTo(
          movements.reduce((sum, { delta }) => sum + delta, 0),
          4,
        );
        if (!preview) continue;
        const promised = preview.stock.find((row) => row.item.id === item.id)?.after;
        expect(item.stock).toBeCloseTo(
          promised ?? before.items.find((old) => old.id === item.id).stock,
          3,
        );
      }
      if (preview)
        expect((await listed(sqlite, id ?? state.orders.at(-1).id)).total).toBe(
          preview.breakdown.total,
        );

      if (mayRecost) deliveredCosts.delete(id);
      for (const stored of state.orders) {
        if (stored.status !== 'delivered') {
          deliveredCosts.delete(stored.id);
          continue;
        }
        const { total } = await listed(memory, stored.id);
        expect(total).toBe(deliveredCosts.get(stored.id) ?? total);
        deliveredCosts.set(stored.id, total);
      }
    }
  },
);
