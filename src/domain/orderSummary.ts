import { lookUp, type Catalog } from './catalog';
import { standingCost } from './orderLife';
import { earningsOf } from './pricing';
import type { FullOrder } from './records';
import { isOrderOverdue } from './statuses';

/** What a list shows of an order. */
export function summaryOf(order: FullOrder, catalog: Catalog, now: Date) {
  const { id, customerLabel, dueAt, status, salePrice } = order;
  const cost = standingCost(order, catalog, now);
  const names = order.cakes.map(({ recipeId }) => lookUp(catalog.recipes, recipeId).name);
  return {
    ...{ id, customerLabel, dueAt, status, salePrice },
    cakes: [...new Set(names)],
    isOverdue: isOrderOverdue(order, now),
    ...cost,
    ...earningsOf(cost.total, order),
  };
}

export type OrderSummary = ReturnType<typeof summaryOf>;
