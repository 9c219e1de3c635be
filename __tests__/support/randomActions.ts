import { ORDER_STATUSES } from '@/domain/records';
import { anItem, anOrder, aRecipe, cake, line, material, measure, round } from './drafts';

const DAY = 86_400_000;

/**
 * One thing that a baker might do next. `draft` is the order that it saves, if any, and `edited`
 * lists the lines of that order that she changed, or is true for all of them.
 */
export function nextAction(random, { items, recipes, tasks }, order, now) {
  const qty = () => random.pick([0.1, 1 / 3, 1.005, 110, random.int(1, 900)]);
  const item = (fields) =>
    anItem({
      kind: random.pick(['ingredient', 'ingredient', 'material']),
      packPrice: random.int(0, 999) / 100,
      packQty: qty(),
      packUnit: random.pick(['g', 'kg', 'lb']),
      cupWeight: { unit: 'cup', system: 'us', grams: random.pick([125, 125, 200]) },
      stock: random.pick([undefined, qty()]),
      ...fields,
    });
  if (items.length < 3) return { call: ['createItem', item()] };

  const itemId = () => random.pick(items).id;
  const recipe = () =>
    aRecipe(
      random.list(0, 4, () =>
        line(itemId(), qty(), random.pick(['g', 'g', 'oz', 'tsp']), random.pick(['us', 'au'])),
      ),
      { panA: random.pick([18, 20, 20, 4]), isCovering: random.chance(0.3) },
    );
  if (recipes.length < 2) return { call: ['createRecipe', recipe()] };

  const recipeId = () => random.pick(recipes).id;
  const dueAt = () => new Date(now + random.int(-2, 9) * DAY).toISOString();
  function tierOf(tier) {
    if (random.chance(0.5))
      return [cake(recipeId(), random.pick([0.05, 1, 1.1, 2 / 3, 50]), null, { tier })];
    const [size, count] = [round(random.pick([15, 23]), random.pick([null, 10])), random.int(1, 2)];
    return random.list(1, 3, () => cake(recipeId(), 1, size, { tier, count }));
  }
  const draft = anOrder(random.list(0, 3, tierOf).flat(), {
    status: random.pick([...ORDER_STATUSES, 'planned', 'planned', 'planned']),
    dueAt: dueAt(),
    materials: random.list(0, 2, () => material(itemId(), qty(), random.pick(['g', 'cup']))),
    labourHours: qty(),
    hourlyRate: 15,
    extras: [{ name: 'Overhead', kind: 'percent', value: 10 }],
  });
  const create = { call: ['createOrder', draft], draft };
  if (!order) return create;

  const { id, cakes, materials } = order;
  const update = (change, edited = []) => ({
    call: ['updateOrder', id, { ...order, ...change }],
    id,
    draft: { ...order, ...change },
    edited,
  });
  const setStatus = (status, choices) => ({
    call: ['setStatus', id, status, choices],
    id,
    draft: { ...order, status },
    choices,
  });
  const withFirst = (lines, change) =>
    lines.map((one, index) => (index === 0 ? { ...one, ...change } : one));

  return random.pick([
    create,
    create,
    create,
    update(draft, true),
    update({ customerLabel: 'Renamed', salePrice: qty(), dueAt: dueAt() }),
    update({ cakes: cakes.slice(1) }),
    update({ materials: withFirst(materials, { measure: measure(qty(), 'g') }) }, [
      materials[0]?.id,
    ]),
    setStatus(random.pick(ORDER_STATUSES), { alreadyBaked: random.chance(0.5) }),
    setStatus(random.pick(['in_progress', 'ready', 'delivered'])),
    setStatus('cancelled', { used: true }),
    { call: ['deleteOrder', id, { used: random.chance(0.3) }] },
    {
      call: [
        'adjustStock',
        itemId(),
        random.pick([1, -1]) * qty(),
        random.pick(['correction', 'waste']),
      ],
    },
    {
      call: [
        'buyPacks',
        {
          itemId: itemId(),
          packs: random.int(1, 3),
          packPrice: 2.85,
          clearUnrecorded: random.chance(0.5),
        },
      ],
    },
    { call: ['updateItem', itemId(), item()] },
    { call: ['updateItem', itemId(), item({ stock: qty() })] },
    { call: ['updateItem', itemId(), item({ stock: qty(), used: { [id]: random.chance(0.5) } })] },
    { call: ['updateRecipe', recipeId(), recipe(), { dropSizes: true }] },
    {
      call: random.pick([
        ['createItem', item()],
        ['createRecipe', recipe()],
      ]),
    },
    {
      call: random.pick([
        ['deleteItem', itemId()],
        ['deleteRecipe', recipeId()],
      ]),
      mayRefuse: true,
    },
    { call: ['generateTasks', id], mayRefuse: true },
    tasks.length > 0 ? { call: ['setTaskDone', random.pick(tasks).id, true] } : create,
    { call: ['restore'] },
    { call: ['getSettings'], hoursPass: random.int(1, 60) },
    { call: ['getSettings'], hoursPass: 24 },
  ]);
}
