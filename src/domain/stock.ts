import { lookUp, type Catalog } from './catalog';
import { cakeNeeds, type Costing } from './costing';
import type { Item, OrderStatus, StockMovement } from './records';
import { roundTo, stepsToCover } from './rounding';

export type Move = Pick<StockMovement, 'itemId' | 'delta' | 'reason'>;

/** The quantity of each item that an order has taken and not given back. */
export type Holdings = ReadonlyMap<string, number>;

/** Stock as it is shown and compared. */
export const shownStock = (qty: number) => roundTo(qty, 3);

// Kept to millionths: sums do not drift, and three thirds of an egg still show as one egg.
const keptStock = (qty: number) => roundTo(qty, 6);

export const addStock = (stock: number, delta: number) => keptStock(stock + keptStock(delta));

export type StockLevel = 'negative' | 'low' | 'fine';

export function levelOf(stock: number, lowThreshold: number): StockLevel {
  const shown = shownStock(stock);
  if (shown < 0) return 'negative';
  return shown <= shownStock(lowThreshold) ? 'low' : 'fine';
}

export function netByItem(moves: Move[]): Map<string, number> {
  const net = new Map<string, number>();
  for (const { itemId, delta } of moves) net.set(itemId, addStock(net.get(itemId) ?? 0, delta));
  return net;
}

export function holdingsOf(moves: Move[]): Holdings {
  const net = netByItem(moves.filter(({ reason }) => ['order', 'order_reversal'].includes(reason)));
  return new Map([...net].filter(([, delta]) => delta !== 0).map(([id, delta]) => [id, -delta]));
}

export const isStarted = (status: OrderStatus) => status !== 'planned' && status !== 'cancelled';

/** Gives back what an order holds. What was `used` leaves the shelf again as waste. */
export function planRelease(held: Holdings, used = false): Move[] {
  return [...held].flatMap(([itemId, qty]): Move[] => {
    const reversal: Move = { itemId, delta: qty, reason: 'order_reversal' };
    return used ? [reversal, { itemId, delta: -qty, reason: 'waste' }] : [reversal];
  });
}

interface StockPlanInput {
  status: OrderStatus;
  costing: Costing;
  held: Holdings;
  catalog: Catalog;
  used?: boolean;
}

/** The movements that saving an order writes. The preview is made from the same plan. */
export function planStock({ status, costing, held, catalog, used }: StockPlanInput): Move[] {
  if (costing.asDelivered) return [];
  if (status === 'cancelled') return planRelease(held, used);

  const needs = [
    ...costing.cakes.flatMap((cake) => cakeNeeds(cake, catalog)),
    ...costing.materials,
  ];
  const takes = needs.map(({ itemId, qty }): Move => ({
    itemId,
    delta: keptStock(-qty),
    reason: 'order',
  }));
  const moves = [...planRelease(held), ...takes];
  const changesStock = [...netByItem(moves).values()].some((delta) => delta !== 0);
  return changesStock ? moves : [];
}

export function planCorrection(item: Pick<Item, 'id' | 'stock'>, counted: number): Move[] {
  const delta = addStock(counted, -item.stock);
  return delta === 0 ? [] : [{ itemId: item.id, delta, reason: 'correction' }];
}

export interface Purchase {
  short: number;
  packs: number;
  cost: number;
}

/** The whole packs that bring a stock back to zero or above. */
function purchaseFor(item: Item, stock: number): Purchase | null {
  const short = -shownStock(stock);
  if (short <= 0) return null;
  const packs = stepsToCover(short, item.packQty);
  return { short, packs, cost: packs * item.packPrice };
}

export interface StockEffect {
  item: Item;
  change: number;
  after: number;
  level: StockLevel;
  purchase: Purchase | null;
}

const URGENCY: Record<StockLevel, number> = { negative: 0, low: 1, fine: 2 };

/** One row for each item that the moves change, or that is `held` and short; the worst first. */
export function previewStock(moves: Move[], held: Holdings, items: Catalog['items']) {
  const net = netByItem(moves);
  return [...new Set([...net.keys(), ...held.keys()])]
    .map((itemId): StockEffect => {
      const item = lookUp(items, itemId);
      const change = net.get(itemId) ?? 0;
      const after = addStock(item.stock, change);
      const level = levelOf(after, item.lowThreshold);
      return { item, change, after, level, purchase: purchaseFor(item, after) };
    })
    .filter(({ change, purchase }) => shownStock(change) !== 0 || purchase)
    .sort((a, b) => URGENCY[a.level] - URGENCY[b.level]);
}
