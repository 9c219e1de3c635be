import { linesByOrder } from '@/domain/assemble';
import { byParent } from '@/domain/catalog';
import type { Span } from '@/domain/days';
import type { SavedOrder } from '@/domain/orderLife';
import { holdingsOf, writtenOffBy } from '@/domain/orderStock';
import type { FullOrder, Order, OrderHeading } from '@/domain/records';
import { OPEN_STATUSES, QUOTE_STATUSES } from '@/domain/statuses';
import type { Query } from '../storage/storage';
import { distinct, together, type Context } from './context';

export const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

export const listHeadings = ({ tables }: Context, query: Query<Order>): Promise<OrderHeading[]> =>
  tables.find('orders', { ...query, fields: ['id', 'customerLabel', 'dueAt', 'status'] });

export const findHeadings = (context: Context, ids: (string | null)[]) =>
  listHeadings(context, { where: { id: distinct(ids) } });

/** The movements of some orders, by order, and of one item where it is given. */
export async function findMovements({ tables }: Context, orderId: string[], itemId?: string) {
  const movements = await tables.find('stockMovements', {
    where: { orderId, itemId },
    fields: ['orderId', 'itemId', 'delta', 'reason'],
  });
  return byParent(movements, (movement) => movement.orderId ?? '');
}

async function findLines({ tables }: Context, orderId: string[]) {
  const where = { orderId };
  return linesByOrder(
    ...(await together(
      tables.find('orderCakes', { where }),
      tables.find('orderMaterials', { where }),
    )),
  );
}

export async function findOrders(context: Context, query: Query<Order>): Promise<FullOrder[]> {
  const orders = await context.tables.find('orders', query);
  if (orders.length === 0) return [];
  const linesOf = await findLines(context, idsOf(orders));
  return orders.map((order) => ({ ...order, ...linesOf(order.id) }));
}

export async function findSavedOrders(context: Context, ids: string[]): Promise<SavedOrder[]> {
  const [orders, linesOf, movementsOf] = await together(
    context.tables.find('orders', { where: { id: ids } }),
    findLines(context, ids),
    findMovements(context, ids),
  );
  return orders.map((order) => ({
    ...order,
    ...linesOf(order.id),
    holdings: holdingsOf(movementsOf(order.id)),
    writtenOff: writtenOffBy(movementsOf(order.id)),
  }));
}

export const getOrder = async (context: Context, id: string) =>
  (await findSavedOrders(context, [id]))[0] ?? null;

export const listOrders = (context: Context, dueAt: Span) =>
  findOrders(context, { where: { dueAt }, orderBy: 'dueAt' });

export const latest = (limit: number) => ({ orderBy: 'dueAt', descending: true, limit }) as const;

/** The overdue orders, latest first, and how many there are in all. */
export async function listOverdue(context: Context, limit: number) {
  const where = { status: OPEN_STATUSES, dueAt: { before: context.now.toISOString() } };
  return {
    orders: await findOrders(context, { where, ...latest(limit) }),
    count: await context.tables.count('orders', where),
  };
}

export const listQuotes = (context: Context, limit: number) =>
  findOrders(context, { where: { status: QUOTE_STATUSES }, ...latest(limit) });

export const listOpenOrders = (context: Context) =>
  listHeadings(context, { where: { status: OPEN_STATUSES }, orderBy: 'dueAt' });
