import { linesByOrder } from '@/domain/assemble';
import type { Span } from '@/domain/days';
import type { SavedOrder } from '@/domain/quote';
import { OPEN_STATUSES, type FullOrder, type Order } from '@/domain/records';
import { holdingsOf } from '@/domain/stock';
import type { Query } from '../storage/storage';
import type { Context } from './context';
import type { OrderName } from './users';

async function findOrders({ tables }: Context, query: Query<Order>): Promise<FullOrder[]> {
  const orders = await tables.find('orders', query);
  if (orders.length === 0) return [];
  const where = { orderId: orders.map(({ id }) => id) };
  const linesOf = linesByOrder(
    await tables.find('orderCakes', { where }),
    await tables.find('orderMaterials', { where }),
  );
  return orders.map((order) => ({ ...order, ...linesOf(order.id) }));
}

export async function getOrder(context: Context, id: string): Promise<SavedOrder | null> {
  const [order] = await findOrders(context, { where: { id } });
  if (!order) return null;
  const movements = await context.tables.find('stockMovements', {
    where: { orderId: id },
    fields: ['itemId', 'delta', 'reason'],
  });
  return { ...order, held: holdingsOf(movements) };
}

export const listOrders = (context: Context, dueAt: Span) =>
  findOrders(context, { where: { dueAt }, orderBy: 'dueAt' });

/** Just enough of each order to mark its day on the calendar. */
export const listDueDates = ({ tables }: Context, dueAt: Span) =>
  tables.find('orders', { where: { dueAt }, fields: ['dueAt', 'status'], orderBy: 'dueAt' });

/** The overdue orders, latest first, and how many there are in all. */
export async function listOverdue(context: Context, limit: number) {
  const where = { status: OPEN_STATUSES, dueAt: { before: context.now.toISOString() } };
  return {
    orders: await findOrders(context, { where, orderBy: 'dueAt', descending: true, limit }),
    count: await context.tables.count('orders', where),
  };
}

export const listOpenOrders = ({ tables }: Context): Promise<OrderName[]> =>
  tables.find('orders', {
    where: { status: OPEN_STATUSES },
    fields: ['id', 'customerLabel', 'dueAt'],
    orderBy: 'dueAt',
  });
