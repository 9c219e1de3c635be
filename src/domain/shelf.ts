import type { Item } from './records';
import { isWaiting } from './statuses';
import { addStock, heldBy, shownStock, type HoldingOrder, type Move } from './stock';

/** What the baker found on the shelf. */
export interface Count {
  qty: number;
  /** By order id: whether its share had been used, where she has said so. */
  used: Record<string, boolean>;
}

type Stocked = Pick<Item, 'id' | 'stock'>;

/** Unless she says otherwise, only a waiting order's share is still on the shelf. */
export const isUsed = (order: HoldingOrder, used: Count['used'], now: Date) =>
  Object.hasOwn(used, order.id) ? used[order.id] : !isWaiting(order, now);

/** What the shelf should hold: the stock, and what orders have taken from it but not used yet. */
export function shelfOf(
  item: Stocked,
  orders: HoldingOrder[],
  now: Date,
  used: Count['used'] = {},
) {
  const unused = orders.filter((order) => !isUsed(order, used, now));
  const held = heldBy(unused, item.id);
  return { held, shelf: addStock(item.stock, held) };
}

export function planCount(item: Stocked, orders: HoldingOrder[], count: Count, now: Date): Move[] {
  const delta = addStock(count.qty, -shelfOf(item, orders, now, count.used).shelf);
  return shownStock(delta) === 0 ? [] : [{ itemId: item.id, delta, reason: 'correction' }];
}
