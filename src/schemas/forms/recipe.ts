import { z } from 'zod';
import type { Catalog } from '@/domain/catalog';
import { UNITS, type RecipeDraft } from '@/domain/records';
import { writeNumber } from '@/domain/typedNumbers';
import { unitProblem } from '../records';
import * as rule from '../rules';
import { notesField, numberFields, trimmed, type NumberStyle } from './fields';
import { panForm, panValues } from './pan';

export function recipeForm(numberStyle: NumberStyle, items: Catalog['items']) {
  const number = numberFields(numberStyle);
  const line = z
    .object({ itemId: z.string(), qty: number.required(rule.quantity), unit: z.enum(UNITS) })
    .superRefine(({ itemId, unit }, context) => {
      const item = items.get(itemId);
      const message = item && unitProblem(unit, item);
      if (message) context.addIssue({ code: 'custom', path: ['unit'], message });
    });

  return z.object({
    name: trimmed(rule.title),
    baseServings: number.required(rule.servings),
    pan: panForm(numberStyle),
    lines: z.array(line),
    notes: notesField,
  });
}

export type RecipeForm = ReturnType<typeof recipeForm>;

export const recipeValues = (
  recipe: RecipeDraft,
  numberStyle: NumberStyle,
): z.input<RecipeForm> => ({
  name: recipe.name,
  baseServings: writeNumber(recipe.baseServings, numberStyle.mark),
  pan: panValues(recipe, numberStyle),
  lines: recipe.lines.map((line) => ({ ...line, qty: writeNumber(line.qty, numberStyle.mark) })),
  notes: recipe.notes,
});
