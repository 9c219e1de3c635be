import { byId, type Catalog } from '@/domain/catalog';
import { costOrder } from '@/domain/costing';
import type { SavedOrder } from '@/domain/quote';
import type { OrderDraft, OrderLines, OrderStatus } from '@/domain/records';
import { planRelease, planStock, type Holdings } from '@/domain/stock';
import { orderDraft } from '@/schemas/records';
import { accept } from '@/schemas/refusal';
import { distinct, existing, together, type Context } from './context';
import { findItems } from './items';
import { getOrder } from './orderLists';
import { listRecipes } from './recipes';
import { applyMoves } from './stock';

/** How a cancelled or deleted order lets go of its stock: `used` stock does not come back. */
export interface Release {
  used?: boolean;
}

async function catalogFor(context: Context, order: OrderLines, held: Holdings): Promise<Catalog> {
  const recipeIds = distinct(order.cakes.map((cake) => cake.recipeId));
  const recipes = byId(await listRecipes(context, recipeIds));
  const lines = [...recipeIds.flatMap((id) => existing(recipes.get(id)).lines), ...order.materials];
  const itemIds = distinct([...lines.map((line) => line.itemId), ...held.keys()]);
  const items = await findItems(context, itemIds);
  for (const id of itemIds) existing(items.get(id));
  return { recipes, items };
}

async function removeLines({ tables }: Context, orderId: string) {
  await tables.remove('orderCakes', { orderId });
  await tables.remove('orderMaterials', { orderId });
}

async function saveOrder(
  context: Context,
  saved: SavedOrder | null,
  draft: OrderDraft,
  { used }: Release = {},
) {
  const { tables, newId } = context;
  const order = accept(orderDraft, draft);
  const { cakes, materials, ...fields } = order;
  const held = saved?.held ?? new Map<string, number>();
  const catalog = await catalogFor(context, { cakes, materials }, held);
  const costing = costOrder(order, saved, catalog);
  const moves = planStock({ status: order.status, costing, held, catalog, used });

  const orderId = saved?.id ?? newId();
  const asRow = <Line>(line: Line) => ({ id: newId(), orderId, ...line });
  await tables.put('orders', [
    { id: orderId, ...fields, extraCost: costing.breakdown.extras, costSheet: costing.sheet },
  ]);
  if (saved) await removeLines(context, orderId);
  await tables.add('orderCakes', costing.cakes.map(asRow));
  await tables.add('orderMaterials', costing.materials.map(asRow));
  await applyMoves(context, moves, catalog.items, orderId);
  return orderId;
}

export const createOrder = (context: Context, draft: OrderDraft) => saveOrder(context, null, draft);

export const updateOrder = async (
  context: Context,
  id: string,
  draft: OrderDraft,
  release?: Release,
) => saveOrder(context, existing(await getOrder(context, id)), draft, release);

export async function setStatus(
  context: Context,
  id: string,
  status: OrderStatus,
  release?: Release,
) {
  const saved = existing(await getOrder(context, id));
  return saveOrder(context, saved, { ...saved, status }, release);
}

export async function deleteOrder(context: Context, id: string, { used }: Release = {}) {
  const { tables } = context;
  const { held } = existing(await getOrder(context, id));
  const [items, tasks] = await together(
    findItems(context, [...held.keys()]),
    tables.find('tasks', { where: { orderId: id } }),
  );
  await applyMoves(context, planRelease(held, used), items, id);
  await tables.put(
    'tasks',
    tasks.map((task) => ({ ...task, orderId: null })),
  );
  await removeLines(context, id);
  await tables.remove('orders', { id });
}
