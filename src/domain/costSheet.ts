import isEqual from 'lodash/isEqual';
import { lookUp, type Catalog } from './catalog';
import { priceIngredients, priceItem, unitCostOf } from './costing';
import type { MaterialDraft, OrderDraft } from './drafts';
import type { CakeEntry, CakeLine, CostLine, CostSheet, FullOrder, OrderLines } from './records';
import { roundTo } from './rounding';
import { servingsAt } from './scaling';
import { followRecipe, mainPart, timesCount, writtenSize } from './tiers';
import { quantityOf } from './units';

/** What an order keeps of its stored sheet. The rest is today's. */
export interface Kept {
  quantities: boolean;
  prices: boolean;
}

export const NOTHING_KEPT: Kept = { quantities: false, prices: false };

interface Basis {
  catalog: Catalog;
  saved: FullOrder | null;
  kept: Kept;
}

/** The item that a stored line stands for, unless it is gone or is now measured another way. */
export function itemOf(line: CostLine, items: Catalog['items']) {
  const item = items.get(line.itemId ?? '');
  return item?.baseUnit === line.unit ? item : undefined;
}

/** A tier's servings are counted once, on its cake. A covering feeds nobody by itself. */
export function lineServings(cake: CakeLine, cakes: CakeLine[], recipes: Catalog['recipes']) {
  const recipe = lookUp(recipes, cake.recipeId);
  const main = mainPart(
    cakes.filter(({ tier }) => tier === cake.tier),
    recipes,
  );
  if (recipe.isCovering || main.recipeId !== recipe.id) return 0;
  return roundTo(servingsAt(recipe, cake) * (cake.size ? cake.count : 1), 0);
}

const cakeToday = (cake: CakeLine, cakes: CakeLine[], { recipes, items }: Catalog): CakeEntry => ({
  id: cake.id,
  servings: lineServings(cake, cakes, recipes),
  writtenFor: writtenSize(cake, recipes),
  lines: priceIngredients(lookUp(recipes, cake.recipeId).lines, items, cake.factor),
});

/** The lines' own factors and quantities, at today's recipes and prices. */
export const sheetToday = ({ cakes, materials }: OrderLines, catalog: Catalog): CostSheet => ({
  cakes: cakes.map((cake) => cakeToday(cake, cakes, catalog)),
  materials: materials.map(({ id, itemId, qty }) => ({
    id,
    ...priceItem(lookUp(catalog.items, itemId), qty),
  })),
});

function priced(line: CostLine, stored: CostLine[], { catalog, kept }: Basis): CostLine {
  const item = itemOf(line, catalog.items);
  if (!item) return line;
  const before = kept.prices && stored.find(({ itemId }) => itemId === item.id);
  return { ...line, unitCost: before ? before.unitCost : unitCostOf(item) };
}

const storedEntry = ({ costSheet }: FullOrder, id: string) =>
  costSheet.cakes.find((entry) => entry.id === id);

/** Whether the line that a stored tier's servings were counted on has been removed. */
const hasLostCake = (saved: FullOrder, tier: number, cakes: CakeLine[]) =>
  saved.cakes.some(
    ({ id, ...cake }) =>
      cake.tier === tier && storedEntry(saved, id)?.servings && !cakes.some((one) => one.id === id),
  );

function costCake(draft: CakeLine, cakes: CakeLine[], basis: Basis) {
  const { catalog, saved, kept } = basis;
  const { id, recipeId } = draft;
  const before = saved?.cakes.find((cake) => cake.id === id && cake.recipeId === recipeId);
  const stored = saved && before && storedEntry(saved, id);
  const repriced = (lines: CostLine[]) =>
    stored ? lines.map((line) => priced(line, stored.lines, basis)) : lines;
  // A recipe as it was written and the same in that size are one cake.
  const sizeOf = (cake: CakeLine) =>
    cake.size ?? stored?.writtenFor ?? writtenSize(cake, catalog.recipes);

  if (kept.quantities && stored && isEqual(sizeOf(before), sizeOf(draft))) {
    const count = draft.size ? draft.count : draft.factor;
    const times = count / before.count;
    const factor = draft.size ? timesCount(before.factor, times) : draft.factor;
    const line = { ...draft, count, factor };
    const inherits = stored.servings === 0 && hasLostCake(saved, before.tier, cakes);
    const entry = {
      id,
      servings: inherits
        ? lineServings(line, cakes, catalog.recipes)
        : roundTo(stored.servings * times, 0),
      writtenFor: draft.size ? null : sizeOf(draft),
      lines: repriced(stored.lines.map((one) => ({ ...one, qty: one.qty * times }))),
    };
    return { line, entry };
  }

  const line = followRecipe(draft, cakes, catalog.recipes);
  const entry = cakeToday(line, cakes, catalog);
  return { line, entry: { ...entry, lines: repriced(entry.lines) } };
}

function costMaterial({ id, itemId, measure }: MaterialDraft, basis: Basis) {
  const { catalog, saved, kept } = basis;
  const item = lookUp(catalog.items, itemId);
  const before = saved?.materials.find((line) => line.id === id && line.itemId === itemId);
  const stored = saved?.costSheet.materials.filter((entry) => entry.id === id) ?? [];
  const isAsTaken = kept.quantities && before && isEqual(before.measure, measure);
  const qty = isAsTaken ? before.qty : (quantityOf(measure, item) ?? 0);
  return {
    line: { id, itemId, qty, measure },
    entry: { id, ...priced(priceItem(item, qty), stored, basis) },
  };
}

/** An order's lines and their costs. Each line is matched to its stored one by its id. */
export function costLines(
  order: Pick<OrderDraft, 'cakes' | 'materials'>,
  basis: Basis,
): OrderLines & { sheet: CostSheet } {
  const cakes = order.cakes.map((cake) => costCake(cake, order.cakes, basis));
  const materials = order.materials.map((material) => costMaterial(material, basis));
  return {
    cakes: cakes.map(({ line }) => line),
    materials: materials.map(({ line }) => line),
    sheet: {
      cakes: cakes.map(({ entry }) => entry),
      materials: materials.map(({ entry }) => entry),
    },
  };
}
