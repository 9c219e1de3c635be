import { linesByOrder } from '@/domain/assemble';
import type { Span } from '@/domain/days';
import type { SavedOrder } from '@/domain/quote';
import { OPEN_STATUSES, type FullOrder, type Order } from '@/domain/records';
import { holdingsOf } from '@/domain/stock';
import type { Query } from '../storage/storage';
import { findOne, together, type Context } from './context';
import type { OrderName } from './users';

async function findLines({ tables }: Context, orderId: string[]) {
  const where = { orderId };
  return linesByOrder(
    ...(await together(
      tables.find('orderCakes', { where }),
      tables.find('orderMaterials', { where }),
    )),
  );
}

async function findOrders(context: Context, query: Query<Order>): Promise<FullOrder[]> {
  const orders = await context.tables.find('orders', query);
  if (orders.length === 0) return [];
  const linesOf = await findLines(
    context,
    orders.map(({ id }) => id),
  );
  return orders.map((order) => ({ ...order, ...linesOf(order.id) }));
}

export async function getOrder(context: Context, id: string): Promise<SavedOrder | null> {
  const [order, linesOf, movements] = await together(
    findOne(context, 'orders', id),
    findLines(context, [id]),
    context.tables.find('stockMovements', {
      where: { orderId: id },
      fields: ['itemId', 'delta', 'reason'],
    }),
  );
  return order && { ...order, ...linesOf(id), held: holdingsOf(movements) };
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
