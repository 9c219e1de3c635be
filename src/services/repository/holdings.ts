import { dayOf, startOf } from '@/domain/days';
import { holdingsOf } from '@/domain/orderStock';
import type { Order } from '@/domain/records';
import { OPEN_STATUSES, SHOPPING_STATUSES } from '@/domain/statuses';
import type { HoldingOrder } from '@/domain/stock';
import type { Where } from '../storage/storage';
import type { Context } from './context';
import { findMovements, listHeadings } from './orderLists';

export const fromToday = ({ now }: Context) => ({ from: startOf(dayOf(now)) });

async function findHolding(context: Context, where: Where<Order>, itemId?: string) {
  const orders = await listHeadings(context, { where });
  const movementsOf = await findMovements(
    context,
    orders.map(({ id }) => id),
    itemId,
  );
  return orders
    .map((order): HoldingOrder => ({ ...order, holdings: holdingsOf(movementsOf(order.id)) }))
    .filter(({ holdings }) => holdings.size > 0);
}

/** The orders that the shopping list serves, with what each holds. */
export const listToBeMade = (context: Context, itemId?: string) =>
  findHolding(context, { status: SHOPPING_STATUSES, dueAt: fromToday(context) }, itemId);

/** The undelivered orders that hold an item. */
export const listHolders = (context: Context, itemId: string) =>
  findHolding(context, { status: OPEN_STATUSES }, itemId);
