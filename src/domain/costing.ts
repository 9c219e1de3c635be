import { lookUp, type Catalog } from './catalog';
import type {
  CakeLine,
  CostLine,
  CostSheet,
  ExtraCost,
  FullOrder,
  Ingredient,
  Item,
  MaterialLine,
  OrderDraft,
  OrderLines,
} from './records';
import { roundMoney, sum } from './rounding';
import { followRecipe } from './scaling';
import { toBase } from './specUnits';

export const unitCostOf = (item: Pick<Item, 'packPrice' | 'packQty'>) =>
  item.packPrice / item.packQty;

export const lineCost = (line: CostLine) => line.qty * line.unitCost;
export const linesCost = (lines: CostLine[]) => sum(lines.map(lineCost));

/** A quantity of an item, in its base unit. */
interface Need {
  itemId: string;
  qty: number;
}

const ingredientNeeds = (lines: Ingredient[], factor = 1): Need[] =>
  lines.map(({ itemId, qty, unit }) => ({ itemId, qty: toBase(qty, unit) * factor }));

export const cakeNeeds = (cake: CakeLine, catalog: Catalog) =>
  ingredientNeeds(lookUp(catalog.recipes, cake.recipeId).lines, cake.factor);

const priceNeeds = (needs: Need[], items: Catalog['items']): CostLine[] =>
  needs.map(({ itemId, qty }) => {
    const item = lookUp(items, itemId);
    return { name: item.name, unit: item.baseUnit, qty, unitCost: unitCostOf(item) };
  });

export const priceIngredients = (lines: Ingredient[], items: Catalog['items'], factor = 1) =>
  priceNeeds(ingredientNeeds(lines, factor), items);

export const recipeCost = (lines: Ingredient[], items: Catalog['items']) =>
  linesCost(priceIngredients(lines, items));

export const sheetToday = (order: OrderLines, catalog: Catalog): CostSheet => ({
  cakes: order.cakes.map((cake) => priceNeeds(cakeNeeds(cake, catalog), catalog.items)),
  materials: priceNeeds(order.materials, catalog.items),
});

export interface Breakdown {
  cakes: number;
  materials: number;
  labour: number;
  /** The amount of each extra-cost row. */
  extraRows: number[];
  extras: number;
  total: number;
}

type Production = Pick<OrderDraft, 'labourHours' | 'hourlyRate' | 'extras'>;

const extraAmount = ({ kind, value }: ExtraCost, directCost: number) =>
  kind === 'percent' ? (directCost * value) / 100 : value;

export function breakdownOf(sheet: CostSheet, production: Production): Breakdown {
  const cakes = sum(sheet.cakes.map(linesCost));
  const materials = linesCost(sheet.materials);
  const labour = production.labourHours * production.hourlyRate;
  const directCost = cakes + materials + labour;
  const extraRows = production.extras.map((extra) => extraAmount(extra, directCost));
  const extras = sum(extraRows);
  return { cakes, materials, labour, extraRows, extras, total: directCost + extras };
}

/** The saved costs in the order of `lines`, or null where `lines` are not the saved lines. */
function matchCosts<Line, Cost>(
  lines: Line[],
  saved: Line[],
  costs: Cost[],
  same: (a: Line, b: Line) => boolean,
): Cost[] | null {
  const unmatched = saved.map((line, index) => ({ line, cost: costs[index] }));
  const matched = lines.flatMap((line) => {
    const index = unmatched.findIndex((candidate) => same(candidate.line, line));
    const cost = index < 0 ? undefined : unmatched.splice(index, 1)[0]?.cost;
    return cost === undefined ? [] : [cost];
  });
  return matched.length === lines.length && unmatched.length === 0 ? matched : null;
}

const sameCake = (a: CakeLine, b: CakeLine) => a.recipeId === b.recipeId && a.factor === b.factor;
const sameMaterial = (a: MaterialLine, b: MaterialLine) => a.itemId === b.itemId && a.qty === b.qty;

type Costable = OrderLines & Production & Pick<OrderDraft, 'status'>;

function sheetAsDelivered(order: Costable, saved: FullOrder | null): CostSheet | null {
  if (saved?.status !== 'delivered' || order.status !== 'delivered') return null;
  const sheet = saved.costSheet;
  const cakes = matchCosts(order.cakes, saved.cakes, sheet.cakes, sameCake);
  const materials = matchCosts(order.materials, saved.materials, sheet.materials, sameMaterial);
  return cakes && materials && { cakes, materials };
}

export interface Costing extends OrderLines {
  sheet: CostSheet;
  breakdown: Breakdown;
  /** True where the cost and stock effect stay as they were on delivery. */
  asDelivered: boolean;
}

/** What an order costs now. `saved` is the same order as last stored. */
export function costOrder(order: Costable, saved: FullOrder | null, catalog: Catalog): Costing {
  const kept = sheetAsDelivered(order, saved);
  const { materials } = order;
  const cakes = kept
    ? order.cakes
    : order.cakes.map((cake) => followRecipe(cake, lookUp(catalog.recipes, cake.recipeId)));
  const sheet = kept ?? sheetToday({ cakes, materials }, catalog);
  return { cakes, materials, sheet, breakdown: breakdownOf(sheet, order), asDelivered: !!kept };
}

/** A stored order's total now, and how far prices and recipes have moved it since its last save. */
export function standingCost(order: FullOrder, catalog: Catalog) {
  const { total } = costOrder(order, order, catalog).breakdown;
  return { total, drift: roundMoney(total - breakdownOf(order.costSheet, order).total) };
}
