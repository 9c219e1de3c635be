import { byId, lookUp, type Catalog } from './catalog';
import { holdingsAfter } from './orderStock';
import type { Item } from './records';
import { sum } from './rounding';
import { coverOf, shortfallsOf } from './shopping';
import { isQuote, isToBeMade } from './statuses';
import {
  addStock,
  levelOf,
  netByItem,
  shownStock,
  type HoldingOrder,
  type Move,
  type StockLevel,
} from './stock';

export interface Purchase {
  short: number;
  packs: number;
  cost: number;
}

export interface StockEffect {
  item: Item;
  change: number;
  after: number;
  /** Null for an item that the order only gives back. */
  level: StockLevel | null;
  /** This order's part of the shopping list. */
  purchase: Purchase | null;
  /** Where it buys none of a short item. */
  coveredBy: ReturnType<typeof coverOf> | null;
}

export interface Shelves {
  items: Catalog['items'];
  /** The orders still to be made, as they are stored. */
  toBeMade: HoldingOrder[];
  now: Date;
}

export const isShort = ({ level }: StockEffect) => level === 'negative';

export const costToBuy = (effects: StockEffect[]) =>
  sum(effects.map(({ purchase }) => purchase?.cost ?? 0));

const URGENCY: Record<StockLevel, number> = { negative: 0, low: 1, fine: 2 };

/** One row for each item that an order's moves change or that it is short of; the worst first. */
export function stockEffects(order: HoldingOrder, moves: Move[], shelves: Shelves): StockEffect[] {
  const { items, toBeMade, now } = shelves;
  const net = netByItem(moves);
  const changed = { ...order, holdings: holdingsAfter(order.holdings, moves) };
  const shops = isQuote(order) || isToBeMade(order, now);
  const queue = [...byId([...toBeMade, changed]).values()];

  return [...new Set([...net.keys(), ...(shops ? changed.holdings.keys() : [])])]
    .map((itemId): StockEffect => {
      const item = lookUp(items, itemId);
      const change = net.get(itemId) ?? 0;
      const after = addStock(item.stock, change);
      const level = changed.holdings.has(itemId) ? levelOf(after, item.lowThreshold) : null;
      const shortfalls = shops && level ? shortfallsOf({ ...item, stock: after }, queue) : [];
      const own = shortfalls.find((shortfall) => shortfall.order.id === order.id);
      const purchase = own?.packs
        ? { short: own.short, packs: own.packs, cost: own.packs * item.packPrice }
        : null;
      const coveredBy = purchase || shortfalls.length === 0 ? null : coverOf(order.id, shortfalls);
      return { item, change, after, level, purchase, coveredBy };
    })
    .filter((effect) => shownStock(effect.change) !== 0 || isShort(effect))
    .sort((a, b) => URGENCY[a.level ?? 'fine'] - URGENCY[b.level ?? 'fine']);
}
