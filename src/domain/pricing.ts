import { lookUp, type Catalog } from './catalog';
import type { Breakdown } from './costing';
import type { CakeLine, CostSheet } from './records';
import { roundMoney, stepsToCover, tidy } from './rounding';
import { servingsAt } from './scaling';

export const MAX_TARGET_MARGIN = 99;

/** Null where there is nothing to divide by. */
export const share = (amount: number | null, among: number | null) =>
  amount === null || !among ? null : amount / among;

export interface Earnings {
  margin: number | null;
  /** The margin as a percentage of the price. */
  marginPercent: number | null;
  /** The margin as a percentage of the cost. */
  markupPercent: number | null;
  isLoss: boolean;
}

export function earningsOf(cost: number, salePrice: number | null): Earnings {
  const margin = salePrice === null ? null : salePrice - cost;
  const hundredfold = margin === null ? null : margin * 100;
  return {
    margin,
    marginPercent: share(hundredfold, salePrice),
    markupPercent: share(hundredfold, cost),
    isLoss: margin !== null && roundMoney(margin) < 0,
  };
}

export const earnedPerHour = (breakdown: Breakdown, margin: number | null, hours: number) =>
  margin === null ? null : share(breakdown.labour + margin, hours);

export function suggestPrice(cost: number, targetMarginPercent: number, step: number): number {
  const exact = (cost * 100) / (100 - targetMarginPercent);
  return tidy(stepsToCover(exact, step) * step);
}

/** Several lines may be tiers, or one cake and its icing, so only a single line gives servings. */
export function servingsOf(cakes: CakeLine[], catalog: Catalog): number | null {
  const [cake, another] = cakes;
  if (!cake || another) return null;
  if (cake.size?.by === 'servings') return cake.size.servings;
  return servingsAt(lookUp(catalog.recipes, cake.recipeId), cake.factor);
}

export function unpricedNames(sheet: CostSheet): string[] {
  const lines = [...sheet.cakes.flat(), ...sheet.materials];
  return [...new Set(lines.filter((line) => line.unitCost === 0).map((line) => line.name))];
}
