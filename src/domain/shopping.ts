import { byDueDate, dayOf, type Day } from './days';
import type { Item, OrderHeading } from './records';
import { sum } from './rounding';
import { addStock, heldBy, isBelowZero, shownStock, type HoldingOrder } from './stock';

// `orders` below are always those still to be made, whose holdings the stock has already lost.

/** What the shelf cannot give one order of one item. */
interface Shortfall {
  order: OrderHeading;
  /** What it lacks once the packs of earlier orders are used up. 0 where they cover it. */
  short: number;
  packs: number;
}

export interface ShoppingLine {
  item: Item;
  packs: number;
  cost: number;
  shortfalls: Shortfall[];
}

/** How far below nothing past orders have left the shelf, because purchases went unrecorded. */
export function unrecordedOf(item: Item, orders: HoldingOrder[]): number {
  const shelf = addStock(item.stock, heldBy(orders, item.id));
  return isBelowZero(shelf) ? -shelf : 0;
}

function packsFor(short: number, { packQty }: Item) {
  // Stock is compared to a thousandth, so less than half of one is no shortfall.
  return shownStock(short) > 0 ? Math.max(1, Math.ceil((short - 0.00049) / packQty)) : 0;
}

/** Serves the orders by due date. What is left of a pack serves the next order. */
export function shortfallsOf(item: Item, orders: HoldingOrder[]): Shortfall[] {
  if (!isBelowZero(item.stock)) return [];
  const queue = orders.filter(({ holdings }) => holdings.has(item.id)).sort(byDueDate);

  let shelf = Math.max(0, addStock(item.stock, heldBy(queue, item.id)));
  let bought = 0;
  return queue.flatMap(({ holdings, ...order }) => {
    shelf = addStock(shelf, -(holdings.get(item.id) ?? 0));
    if (!isBelowZero(shelf)) return [];
    const packs = packsFor(-shelf, item) - bought;
    const short = packs > 0 ? -addStock(shelf, bought * item.packQty) : 0;
    bought += packs;
    return { order, short, packs };
  });
}

/** What serves an order that buys none of an item: the shelf, or an earlier order's pack. */
export function coverOf(orderId: string, shortfalls: Shortfall[]): OrderHeading | 'shelf' {
  const place = shortfalls.findIndex(({ order }) => order.id === orderId);
  const earlier = shortfalls.slice(0, Math.max(place, 0)).reverse();
  return earlier.find(({ packs }) => packs > 0)?.order ?? 'shelf';
}

/** What to buy for every order, or for those due up to a day. */
export function shoppingList(items: Item[], orders: HoldingOrder[], upTo?: Day): ShoppingLine[] {
  return items.flatMap((item) => {
    const shortfalls = shortfallsOf(item, orders).filter(
      ({ order }) => !upTo || dayOf(order.dueAt) <= upTo,
    );
    const packs = sum(shortfalls.map((shortfall) => shortfall.packs));
    return packs > 0 ? { item, packs, cost: packs * item.packPrice, shortfalls } : [];
  });
}
