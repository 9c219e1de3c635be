import type { Catalog } from '@/domain/catalog';
import type { OrderDraft } from '@/domain/drafts';
import { planOrder, type OrderChoices, type OrderPlan, type SavedOrder } from '@/domain/orderLife';
import { planRelease } from '@/domain/orderStock';
import type { OrderStatus } from '@/domain/records';
import { searchKey } from '@/domain/search';
import { orderDraft } from '@/schemas/drafts';
import { acceptMeasure } from '@/schemas/measures';
import { accept } from '@/schemas/refusal';
import { catalogFor, findItems } from './catalog';
import { existing, type Context } from './context';
import { getOrder } from './orderLists';
import { carryTasks, unlinkTasks } from './orderTasks';
import { keepFirstRate } from './settings';
import { applyMoves } from './stock';

async function removeLines({ tables }: Context, orderId: string[]) {
  if (orderId.length === 0) return;
  await tables.remove('orderCakes', { orderId });
  await tables.remove('orderMaterials', { orderId });
}

interface PlannedSave {
  id: string;
  isNew: boolean;
  draft: OrderDraft;
  plan: OrderPlan;
}

/** Writes orders, their lines and their movements as they were planned. */
export async function storeOrders(context: Context, saves: PlannedSave[], items: Catalog['items']) {
  const { tables } = context;
  const ofEach = <Row>(rowsOf: (plan: OrderPlan) => Row[]) =>
    saves.flatMap(({ id, plan }) => rowsOf(plan).map((row) => ({ ...row, orderId: id })));

  await tables.put(
    'orders',
    saves.map(({ id, draft: { cakes: _, materials: __, ...fields }, plan }) => ({
      id,
      ...fields,
      customerKey: searchKey(fields.customerLabel),
      status: plan.status,
      extraCost: plan.breakdown.extras,
      costSheet: plan.sheet,
    })),
  );
  await removeLines(
    context,
    saves.flatMap(({ id, isNew }) => (isNew ? [] : id)),
  );
  await tables.add(
    'orderCakes',
    ofEach((plan) => plan.cakes),
  );
  await tables.add(
    'orderMaterials',
    ofEach((plan) => plan.materials),
  );
  await applyMoves(
    context,
    ofEach((plan) => plan.moves),
    items,
  );
}

/** A line keeps its id if the stored order has it. */
function withIds<Line extends { id: string }>(
  context: Context,
  lines: Line[],
  stored: { id: string }[] = [],
) {
  const free = new Set(stored.map(({ id }) => id));
  return lines.map((line) => (free.delete(line.id) ? line : { ...line, id: context.newId() }));
}

/** The one way that an order is created or changed. Returns its id. */
async function saveOrder(
  context: Context,
  saved: SavedOrder | null,
  input: OrderDraft,
  choices?: OrderChoices,
) {
  const id = saved?.id ?? context.newId();
  const accepted = accept(orderDraft, input);
  const draft = {
    ...accepted,
    rateGiven: accepted.rateGiven || accepted.hourlyRate > 0,
    cakes: withIds(context, accepted.cakes, saved?.cakes),
    materials: withIds(context, accepted.materials, saved?.materials),
  };
  const catalog = await catalogFor(context, [draft], saved ? [saved] : []);
  for (const { itemId, measure } of draft.materials) {
    acceptMeasure(measure, existing(catalog.items.get(itemId)));
  }

  const plan = planOrder(draft, { saved, catalog, now: context.now, choices });
  await storeOrders(context, [{ id, isNew: !saved, draft, plan }], catalog.items);
  if (saved) await carryTasks(context, saved, { ...draft, id, status: plan.status });
  if (draft.rateGiven && !saved?.rateGiven) await keepFirstRate(context, draft.hourlyRate);
  return id;
}

export const createOrder = (context: Context, draft: OrderDraft) => saveOrder(context, null, draft);

export const updateOrder = async (
  context: Context,
  id: string,
  draft: OrderDraft,
  choices?: OrderChoices,
) => saveOrder(context, existing(await getOrder(context, id)), draft, choices);

export async function setStatus(
  context: Context,
  id: string,
  status: OrderStatus,
  choices?: OrderChoices,
) {
  const saved = existing(await getOrder(context, id));
  return saveOrder(context, saved, { ...saved, status }, choices);
}

export async function deleteOrder(context: Context, id: string, { used }: OrderChoices = {}) {
  const { holdings } = existing(await getOrder(context, id));
  const items = await findItems(context, [...holdings.keys()]);
  const moves = planRelease(holdings, items, used).map((move) => ({ ...move, orderId: id }));
  await applyMoves(context, moves, items);
  await unlinkTasks(context, id);
  await removeLines(context, [id]);
  await context.tables.remove('orders', { id });
}
