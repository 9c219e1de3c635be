import type { Catalog } from './catalog';
import { costOrder } from './costing';
import { earnedPerHour, earningsOf, servingsOf, share, unpricedNames } from './pricing';
import type { FullOrder, OrderDraft } from './records';
import { planStock, previewStock, type Holdings } from './stock';

export interface SavedOrder extends FullOrder {
  held: Holdings;
}

export type Quotable = Omit<OrderDraft, 'customerLabel' | 'dueAt' | 'notes'>;

/** Every figure that the order editor shows for an order as it is being typed. */
export function quoteOrder(order: Quotable, saved: SavedOrder | null, catalog: Catalog) {
  const costing = costOrder(order, saved, catalog);
  const earnings = earningsOf(costing.breakdown.total, order.salePrice);
  const cakeServings = servingsOf(costing.cakes, catalog);
  const servings = order.servings ?? cakeServings;
  const held = saved?.held ?? new Map<string, number>();
  const moves = planStock({ status: order.status, costing, held, catalog });

  return {
    ...costing,
    ...earnings,
    order,
    cakeServings,
    costPerServing: share(costing.breakdown.total, servings),
    pricePerServing: share(order.salePrice, servings),
    earnedPerHour: earnedPerHour(costing.breakdown, earnings.margin, order.labourHours),
    unpriced: unpricedNames(costing.sheet),
    movesStock: moves.length > 0,
    stock: costing.asDelivered ? [] : previewStock(moves, held, catalog.items),
  };
}

export type Quote = ReturnType<typeof quoteOrder>;
