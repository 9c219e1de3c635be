import { sheetLines, type Breakdown } from './costing';
import type { CostSheet, Order } from './records';
import { shownDifference, stepsToCover, tidy } from './rounding';
import { rulesOf } from './statuses';

export const MAX_TARGET_MARGIN = 99;

/** Null where there is nothing to divide by. */
export const share = (amount: number | null, among: number | null) =>
  amount === null || !among ? null : amount / among;

type Priced = Pick<Order, 'status' | 'salePrice' | 'labourHours' | 'rateGiven'>;

export interface Earnings {
  /** To the cent, so that it and the shown cost add up to the price. */
  margin: number | null;
  /** The margin as a percentage of the price. */
  marginPercent: number | null;
  /** The margin as a percentage of the cost. */
  markupPercent: number | null;
  isLoss: boolean;
  /** Her hours are not in the cost, so the margin flatters. */
  lacksRate: boolean;
}

export function earningsOf(cost: number, order: Priced): Earnings {
  const { showsEarnings } = rulesOf(order);
  const price = showsEarnings ? order.salePrice : null;
  const margin = price === null ? null : shownDifference(price, cost);
  const hundredfold = price === null ? null : (price - cost) * 100;
  return {
    margin,
    marginPercent: share(hundredfold, price),
    markupPercent: share(hundredfold, cost),
    isLoss: margin !== null && margin < 0,
    lacksRate: showsEarnings && order.labourHours > 0 && !order.rateGiven,
  };
}

export const earnedPerHour = ({ labour, total }: Breakdown, order: Priced) =>
  order.salePrice === null || !rulesOf(order).showsEarnings
    ? null
    : share(labour + order.salePrice - total, order.labourHours);

export function suggestPrice(cost: number, targetMarginPercent: number, step: number): number {
  const exact = (cost * 100) / (100 - targetMarginPercent);
  return tidy(stepsToCover(exact, step) * step);
}

export function unpricedNames(sheet: CostSheet): string[] {
  const free = sheetLines(sheet).filter((line) => line.unitCost === 0);
  return [...new Set(free.map((line) => line.name))];
}
