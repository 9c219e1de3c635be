import type { OrderSummary } from './orderSummary';
import { roundMoney, shownDifference, sum } from './rounding';
import { rulesOf } from './statuses';

/** The sums of the figures that the orders show. One with no price yet is counted apart. */
export function salesOf(orders: OrderSummary[]) {
  const sold = orders.filter((order) => rulesOf(order).holdsStock);
  const priced = sold.filter(({ salePrice }) => salePrice !== null);
  const sales = sum(priced.map(({ salePrice }) => roundMoney(salePrice ?? 0)));
  const cost = sum(priced.map(({ total }) => roundMoney(total)));
  return {
    count: sold.length,
    unpriced: sold.length - priced.length,
    sales,
    cost,
    margin: shownDifference(sales, cost),
  };
}
