import { lookUp, type Catalog } from './catalog';
import { linesCost } from './costing';
import type { OrderDraft } from './drafts';
import { planOrder, type Circumstances, type OrderPlan } from './orderLife';
import { planTaking } from './orderStock';
import { panOf } from './pans';
import { earnedPerHour, earningsOf, share, unpricedNames } from './pricing';
import type { CakeLine } from './records';
import { sum } from './rounding';
import { panServing } from './scaling';
import { isQuote } from './statuses';
import { stockEffects, type Shelves } from './stockEffect';
import { mainPart, tiersOf } from './tiers';

export type Quotable = Omit<OrderDraft, 'customerLabel' | 'notes'>;

function costTiers(drafts: CakeLine[], plan: OrderPlan, recipes: Catalog['recipes']) {
  const costedPart = (draft: CakeLine) => {
    const index = drafts.indexOf(draft);
    const { lines = [], servings = 0, writtenFor = null } = plan.sheet.cakes[index] ?? {};
    return { ...draft, ...plan.cakes[index], lines, servings, writtenFor, cost: linesCost(lines) };
  };
  return tiersOf(drafts).map((tier) => {
    const parts = tier.map(costedPart);
    const { size, writtenFor, count, recipeId } = mainPart(parts, recipes);
    // Half of a recipe as it is written is in no pan that we know.
    const shape = size ?? (Number.isInteger(count) ? writtenFor : null);
    return {
      parts,
      recipeId,
      size,
      writtenFor,
      pan: shape?.by === 'pan' ? panOf(shape) : null,
      count,
      cost: sum(parts.map(({ cost }) => cost)),
      servings: parts.find((part) => part.servings > 0)?.servings ?? 0,
    };
  });
}

/** Every figure that the order editor shows for an order as it is being typed. */
export function quoteOrder(order: Quotable, at: Circumstances & Pick<Shelves, 'toBeMade'>) {
  const { saved, catalog, now, toBeMade } = at;
  const { items } = catalog;
  const plan = planOrder(order, at);
  const { sheet, breakdown } = plan;
  const tiers = costTiers(order.cakes, plan, catalog.recipes);
  const tierServings = sum(tiers.map((tier) => tier.servings)) || null;
  const servings = order.servings ?? tierServings;

  const holdings = saved?.holdings ?? new Map<string, number>();
  const heading = {
    id: saved?.id ?? '',
    customerLabel: '',
    dueAt: order.dueAt,
    status: plan.status,
  };
  // A quote takes nothing, and shows what it would need.
  const moves = isQuote(order)
    ? planTaking({ sheet, takenFor: null, holdings, items })
    : plan.moves;

  return {
    ...plan,
    ...earningsOf(breakdown.total, order),
    order,
    tiers,
    tierServings,
    servings,
    costPerServing: share(breakdown.total, servings),
    pricePerServing: share(order.salePrice, servings),
    earnedPerHour: earnedPerHour(breakdown, order),
    unpriced: unpricedNames(sheet),
    stock: stockEffects({ ...heading, holdings }, moves, { items, toBeMade, now }),
  };
}

export type Quote = ReturnType<typeof quoteOrder>;
export type CostedTier = Quote['tiers'][number];

/** How many more guests the order is for than its tiers serve. */
export const unservedGuests = ({ servings, tierServings }: Quote) =>
  Math.max(0, (servings ?? 0) - (tierServings ?? Infinity));

/** Where some guests are unserved: the pan that the largest tier needs. */
export function largerTierFor(quote: Quote, recipes: Catalog['recipes']) {
  const { tiers, tierServings } = quote;
  const lacking = unservedGuests(quote);
  const [tier] = tiers.filter(({ pan }) => pan).sort((a, b) => b.servings - a.servings);
  if (lacking === 0 || !tier?.pan || !tier.servings) return null;

  const main = lookUp(recipes, tier.recipeId);
  const found = panServing(main, tier.pan, Math.ceil((tier.servings + lacking) / tier.count));
  const others = (tierServings ?? 0) - tier.servings;
  return (
    found && {
      index: tiers.indexOf(tier),
      pan: found.pan,
      servings: others + Math.round(found.servings * tier.count),
    }
  );
}
