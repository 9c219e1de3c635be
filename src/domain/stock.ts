import type { AdjustReason, OrderHeading, StockMovement } from './records';
import { roundTo } from './rounding';

export type Move = Pick<StockMovement, 'itemId' | 'delta' | 'reason'>;

/** The quantity of each item that an order has taken and not given back. */
export type Holdings = ReadonlyMap<string, number>;

export interface HoldingOrder extends OrderHeading {
  holdings: Holdings;
}

/** Stock as it is compared. */
export const shownStock = (qty: number) => roundTo(qty, 3);

// Kept to millionths: sums do not drift, and three thirds of an egg still show as one egg.
export const keptStock = (qty: number) => roundTo(qty, 6);

export const addStock = (stock: number, delta: number) => keptStock(stock + keptStock(delta));

export const isBelowZero = (stock: number) => shownStock(stock) < 0;

export type StockLevel = 'negative' | 'low' | 'fine';

export function levelOf(stock: number, lowThreshold: number): StockLevel {
  if (isBelowZero(stock)) return 'negative';
  return shownStock(stock) <= shownStock(lowThreshold) ? 'low' : 'fine';
}

export function netByItem(moves: Move[]): Map<string, number> {
  const net = new Map<string, number>();
  for (const { itemId, delta } of moves) net.set(itemId, addStock(net.get(itemId) ?? 0, delta));
  return net;
}

export const heldBy = (orders: HoldingOrder[], itemId: string) =>
  orders.reduce((qty, { holdings }) => addStock(qty, holdings.get(itemId) ?? 0), 0);

/** Waste always takes and a purchase always adds. Null for a purchase of less than nothing. */
export function adjustmentOf(qty: number, reason: AdjustReason): number | null {
  if (reason === 'waste') return -Math.abs(qty);
  return reason === 'purchase' && qty < 0 ? null : qty;
}
