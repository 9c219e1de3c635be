import isEqual from 'lodash/isEqual';
import { ingredientOf } from '@/domain/costing';
import type { CupWeight } from '@/domain/units';
import { acceptMeasure, cupWeight as cupWeightSchema } from '@/schemas/measures';
import { accept } from '@/schemas/refusal';
import { listItems } from './catalog';
import { distinct, type Context } from './context';
import type { Changed } from './followers';

/** By item id. */
export type CupWeights = ReadonlyMap<string, CupWeight>;

/** Stores what cups weigh, and works out again the recipe lines that are typed in them. */
export async function saveCupWeights(context: Context, weights: CupWeights): Promise<Changed> {
  const { tables } = context;
  const changed: Changed = { recipeIds: [], itemIds: [] };
  if (weights.size === 0) return changed;

  for (const saved of await listItems(context, [...weights.keys()])) {
    const cupWeight = accept(cupWeightSchema, weights.get(saved.id));
    if (isEqual(cupWeight, saved.cupWeight)) continue;
    const item = { ...saved, cupWeight, updatedAt: context.now.toISOString() };
    const stored = await tables.find('recipeLines', { where: { itemId: item.id } });
    const lines = stored.flatMap((line) => {
      acceptMeasure(line.measure, item);
      const weighed = { ...line, ...ingredientOf(line, item) };
      return weighed.qty === line.qty ? [] : weighed;
    });
    await tables.put('items', [item]);
    await tables.put('recipeLines', lines);
    changed.itemIds.push(item.id);
    changed.recipeIds.push(...distinct(lines.map(({ recipeId }) => recipeId)));
  }
  return changed;
}
