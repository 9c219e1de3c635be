import isEqual from 'lodash/isEqual';
import { byParent } from '@/domain/catalog';
import { planOrder } from '@/domain/orderLife';
import type { Order } from '@/domain/records';
import { QUOTE_STATUSES, WAITING_STATUSES } from '@/domain/statuses';
import { orderDraft } from '@/schemas/drafts';
import { accept } from '@/schemas/refusal';
import type { Where } from '../storage/storage';
import { catalogFor } from './catalog';
import { distinct, together, type Context } from './context';
import { fromToday } from './holdings';
import { findSavedOrders, listHeadings } from './orderLists';
import { storeOrders } from './orders';

// The orders that follow their recipes. They are found by status, so no history is read.

const idsWhere = async (context: Context, where: Where<Order>) =>
  (await listHeadings(context, { where })).map(({ id }) => id);

const waitingIds = (context: Context) =>
  idsWhere(context, { status: WAITING_STATUSES, dueAt: fromToday(context) });

/** The cake lines of each waiting order or quote that has the recipe. */
export async function listFollowingCakes(context: Context, recipeId: string) {
  const ids = [
    ...(await waitingIds(context)),
    ...(await idsWhere(context, { status: QUOTE_STATUSES })),
  ];
  const cakes = await context.tables.find('orderCakes', { where: { orderId: ids } });
  const cakesOf = byParent(cakes, ({ orderId }) => orderId);
  return ids
    .map((id) => ({ id, cakes: cakesOf(id) }))
    .filter((order) => order.cakes.some((cake) => cake.recipeId === recipeId));
}

export interface Changed {
  recipeIds: string[];
  /** Items whose cups now weigh something else. */
  itemIds: string[];
}

/** Brings waiting orders' quantities and stock up to date. Returns how many changed. */
export async function updateWaitingOrders(context: Context, { recipeIds, itemIds }: Changed) {
  const { tables, now } = context;
  if (recipeIds.length + itemIds.length === 0) return 0;
  const where = { orderId: await waitingIds(context) };
  const [cakes, materials] = await together(
    tables.find('orderCakes', { where, fields: ['orderId', 'recipeId'] }),
    tables.find('orderMaterials', { where, fields: ['orderId', 'itemId'] }),
  );
  const lines = [
    ...cakes.filter(({ recipeId }) => recipeIds.includes(recipeId)),
    ...materials.filter(({ itemId }) => itemIds.includes(itemId)),
  ];
  if (lines.length === 0) return 0;

  const orders = await findSavedOrders(context, distinct(lines.map(({ orderId }) => orderId)));
  const catalog = await catalogFor(context, orders, orders);
  const saves = orders.flatMap((saved) => {
    // The stored prices stay, so that a rise since her own last save still shows.
    const plan = planOrder(saved, { saved, catalog, now, choices: { refresh: 'quantities' } });
    const isSame =
      plan.moves.length === 0 && isEqual([plan.sheet, plan.cakes], [saved.costSheet, saved.cakes]);
    return isSame ? [] : { id: saved.id, isNew: false, draft: accept(orderDraft, saved), plan };
  });
  await storeOrders(context, saves, catalog.items);
  return saves.length;
}
