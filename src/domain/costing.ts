import { lookUp, type Catalog } from './catalog';
import type { IngredientDraft, OrderDraft } from './drafts';
import type { CostLine, CostSheet, ExtraCost, Ingredient, Item } from './records';
import { sum } from './rounding';
import { isMetric, quantityOf, toBase, type Measurable } from './units';

export const unitCostOf = (item: Pick<Item, 'packPrice' | 'packQty'>) =>
  item.packPrice / item.packQty;

export const lineCost = (line: CostLine) => line.qty * line.unitCost;
export const linesCost = (lines: CostLine[]) => sum(lines.map(lineCost));

/** A typed line with the quantity that it is costed by. Null where its measure does not convert. */
export function ingredientOf(line: IngredientDraft, item: Measurable): Ingredient | null {
  const { itemId, measure } = line;
  const qty = quantityOf(measure, item);
  if (qty === null) return null;
  return isMetric(measure.unit)
    ? { itemId, qty: measure.amount, unit: measure.unit, measure }
    : { itemId, qty, unit: item.baseUnit, measure };
}

export const priceItem = (item: Item, qty: number): CostLine => ({
  itemId: item.id,
  name: item.name,
  unit: item.baseUnit,
  qty,
  unitCost: unitCostOf(item),
});

export const priceIngredients = (lines: Ingredient[], items: Catalog['items'], factor = 1) =>
  lines.map(({ itemId, qty, unit }) =>
    priceItem(lookUp(items, itemId), toBase(qty, unit) * factor),
  );

export const recipeCost = (lines: Ingredient[], items: Catalog['items'], factor = 1) =>
  linesCost(priceIngredients(lines, items, factor));

export const sheetLines = (sheet: CostSheet): CostLine[] => [
  ...sheet.cakes.flatMap((cake) => cake.lines),
  ...sheet.materials,
];

export interface Breakdown {
  cakes: number;
  materials: number;
  labour: number;
  /** The amount of each extra-cost row. */
  extraRows: number[];
  extras: number;
  total: number;
}

export type Production = Pick<OrderDraft, 'labourHours' | 'hourlyRate' | 'extras'>;

const extraAmount = ({ kind, value }: ExtraCost, directCost: number) =>
  kind === 'percent' ? (directCost * value) / 100 : value;

export function breakdownOf(sheet: CostSheet, production: Production): Breakdown {
  const cakes = sum(sheet.cakes.map((cake) => linesCost(cake.lines)));
  const materials = linesCost(sheet.materials);
  const labour = production.labourHours * production.hourlyRate;
  const directCost = cakes + materials + labour;
  const extraRows = production.extras.map((extra) => extraAmount(extra, directCost));
  const extras = sum(extraRows);
  return { cakes, materials, labour, extraRows, extras, total: directCost + extras };
}
