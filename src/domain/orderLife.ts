import type { Catalog } from './catalog';
import { breakdownOf, type Production } from './costing';
import { costLines, NOTHING_KEPT, type Kept } from './costSheet';
import type { OrderDraft } from './drafts';
import { planRecovery, planRelease, planTaking } from './orderStock';
import type { FullOrder } from './records';
import { shownDifference } from './rounding';
import { followsRecipes, rulesOf, type OrderState } from './statuses';
import type { Holdings } from './stock';

export interface SavedOrder extends FullOrder {
  holdings: Holdings;
  /** What was written off when it was cancelled. */
  writtenOff: Holdings;
}

/** The baker's answers to what a change of an order may ask. */
export interface OrderChoices {
  /** On cancelling or deleting: the ingredients went into the cake, and do not come back. */
  used?: boolean;
  /** On reactivating an order whose ingredients were used: that cake still serves. */
  alreadyBaked?: boolean;
  /** What to take anew from today's recipes and prices, whatever the status would keep. */
  refresh?: 'all' | 'quantities' | null;
}

type Costable = OrderState & Production & Pick<OrderDraft, 'cakes' | 'materials'>;

export interface Circumstances {
  /** The same order as last stored. */
  saved: SavedOrder | null;
  catalog: Catalog;
  now: Date;
  choices?: OrderChoices;
}

export const isReactivated = (saved: OrderState, order: OrderState) =>
  !rulesOf(saved).holdsStock && rulesOf(order).holdsStock;

/** Whatever an order follows before a change or after it is today's. */
function keptOf(order: OrderState, saved: OrderState, now: Date, choices: OrderChoices = {}): Kept {
  if (choices.refresh) return { quantities: false, prices: choices.refresh === 'quantities' };
  if (isReactivated(saved, order) && !choices.alreadyBaked) return NOTHING_KEPT;
  return {
    quantities: !followsRecipes(saved, now) && !followsRecipes(order, now),
    prices: !rulesOf(saved).followsPrices && !rulesOf(order).followsPrices,
  };
}

/** What saving an order stores and moves. Every save and every preview comes from here. */
export function planOrder(draft: Costable, { saved, catalog, now, choices = {} }: Circumstances) {
  const alreadyBaked =
    !!saved?.writtenOff.size && isReactivated(saved, draft) && choices.alreadyBaked;
  const status = alreadyBaked && rulesOf(draft).isOpen ? 'ready' : draft.status;
  const order = { ...draft, status };
  const kept = saved ? keptOf(order, saved, now, { ...choices, alreadyBaked }) : NOTHING_KEPT;
  const costed = costLines(order, { catalog, saved, kept });

  const { items } = catalog;
  const holdings = saved?.holdings ?? new Map<string, number>();
  const takenFor = kept.quantities && saved && rulesOf(saved).holdsStock ? saved.costSheet : null;
  const moves = rulesOf(order).holdsStock
    ? [
        ...(alreadyBaked ? planRecovery(saved.writtenOff) : []),
        ...planTaking({ sheet: costed.sheet, takenFor, holdings, items }),
      ]
    : planRelease(holdings, items, choices.used);

  return { status, kept, ...costed, breakdown: breakdownOf(costed.sheet, order), moves };
}

export type OrderPlan = ReturnType<typeof planOrder>;

/** A stored order's total now, and how far prices and recipes have moved it since its last save. */
export function standingCost(order: FullOrder, catalog: Catalog, now: Date) {
  const kept = keptOf(order, order, now);
  const asSaved = breakdownOf(order.costSheet, order).total;
  if (kept.quantities && kept.prices) return { total: asSaved, drift: 0 };

  const { total } = breakdownOf(costLines(order, { catalog, saved: order, kept }).sheet, order);
  return { total, drift: shownDifference(total, asSaved) };
}

/** Whether today's recipes and prices would change a stored order's cost or stock. */
export function isBehind(saved: SavedOrder, catalog: Catalog, now: Date) {
  const today = planOrder(saved, { saved, catalog, now, choices: { refresh: 'all' } });
  const { total } = standingCost(saved, catalog, now);
  return today.moves.length > 0 || shownDifference(today.breakdown.total, total) !== 0;
}
