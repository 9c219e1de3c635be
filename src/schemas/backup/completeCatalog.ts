import { withIngredients } from '@/domain/assemble';
import { byId, lookUp } from '@/domain/catalog';
import type { Item, RecipeLine } from '@/domain/records';
import { tidy } from '@/domain/rounding';
import { metricMeasure, quantityOf, toBase, type Measurable, type Measure } from '@/domain/units';
import type { BackupFile, FileRecords } from './format';

/** The stored quantity wins over a typed measure that does not give it. */
export const agreeing = (typed: Measure | undefined, stored: Measure, item: Measurable) =>
  typed && quantityOf(typed, item) === quantityOf(stored, item) ? typed : stored;

function completeItem({ packUnit, cupWeight = null, ...item }: FileRecords['items']): Item {
  const { baseUnit, packQty, lowThreshold } = item;
  const packed = { baseUnit, cupWeight: null };
  const pack =
    item.packMeasure ?? (packUnit && metricMeasure(tidy(packQty / toBase(1, packUnit)), packUnit));
  return {
    ...item,
    cupWeight,
    packMeasure: agreeing(pack, metricMeasure(packQty, baseUnit), packed),
    lowMeasure: agreeing(item.lowMeasure, metricMeasure(lowThreshold, baseUnit), packed),
  };
}

/** Items and recipes with every field, from those of any version. */
export function completeCatalog(file: Pick<BackupFile, 'items' | 'recipes' | 'recipeLines'>) {
  const items = file.items.map(completeItem);
  const itemsById = byId(items);
  const recipeLines = file.recipeLines.map((line): RecipeLine => {
    const item = lookUp(itemsById, line.itemId);
    return { ...line, measure: agreeing(line.measure, metricMeasure(line.qty, line.unit), item) };
  });
  const recipes = byId(withIngredients(file.recipes, recipeLines));
  return { items, recipeLines, catalog: { items: itemsById, recipes } };
}
