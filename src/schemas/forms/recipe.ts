import { t } from 'i18next';
import { z } from 'zod';
import type { Catalog } from '@/domain/catalog';
import { ingredientOf } from '@/domain/costing';
import type { IngredientDraft, RecipeDraft } from '@/domain/drafts';
import type { Ingredient } from '@/domain/records';
import { measureText } from '@/domain/typedMeasures';
import { needsCupWeight, type CupWeight } from '@/domain/units';
import { checkPan } from '../drafts';
import { measureProblem, unitProblem } from '../measures';
import * as rule from '../rules';
import { fault, notesField, numberFields, perStyle, trimmed, type NumberStyle } from './fields';
import { measureValues, quantityField, settled } from './measure';
import { panForm, panValues } from './pan';

const lineValues = z.object({ itemId: z.string(), qty: measureValues, cupGrams: z.string() });

type LineValues = z.input<typeof lineValues>;

const gramsField = perStyle((style) => numberFields(style).orNull(rule.quantity, 'grams'));

export interface ReadLine {
  /** Null while the line has a fault. */
  ingredient: Ingredient | null;
  /** Set on the first line in cups or spoons of an item whose cup has not been weighed. */
  unweighedCup: Omit<CupWeight, 'grams'> | null;
  problem?: { field: 'qty' | 'cupGrams'; message: string };
}

/** Reads a recipe's lines, finished or not, with the cup weights that she gives beside them. */
export function readLines(typed: LineValues[], items: Catalog['items'], style: NumberStyle) {
  const cupWeights = new Map<string, CupWeight>();
  const asked = new Set<string>();

  const lines = typed.map(({ itemId, qty, cupGrams }): ReadLine => {
    const stored = items.get(itemId);
    if (!stored)
      return {
        ingredient: null,
        unweighedCup: null,
        problem: { field: 'qty', message: t('refusal.gone') },
      };
    const { unit, system } = settled(qty, style);
    const asksCupWeight =
      needsCupWeight(unit, stored.baseUnit) && !stored.cupWeight && !asked.has(itemId);
    const unweighedCup = asksCupWeight ? { unit, system } : null;
    const faulty = (field: 'qty' | 'cupGrams', message = '') => ({
      ingredient: null,
      unweighedCup,
      problem: { field, message },
    });

    if (asksCupWeight) {
      asked.add(itemId);
      const grams = gramsField(style).safeParse(cupGrams);
      if (grams.error) return faulty('cupGrams', grams.error.issues[0]?.message);
      if (grams.data) cupWeights.set(itemId, { unit, system, grams: grams.data });
    }
    const { data: measure, error } = quantityField(style).safeParse(qty);
    if (!measure) return faulty('qty', unitProblem(unit, stored) ?? error.issues[0]?.message);

    const item = { ...stored, cupWeight: cupWeights.get(itemId) ?? stored.cupWeight };
    const problem = measureProblem(measure, item);
    if (problem) return faulty(asksCupWeight && !item.cupWeight ? 'cupGrams' : 'qty', problem);
    return { ingredient: ingredientOf({ itemId, measure }, item), unweighedCup };
  });
  return { lines, cupWeights };
}

export const recipeFields = perStyle((style) =>
  z.object({
    name: trimmed(rule.title),
    baseServings: numberFields(style).required(rule.servings),
    pan: panForm(style),
    isCovering: z.boolean(),
    notes: notesField,
  }),
);

export function recipeForm(style: NumberStyle, items: Catalog['items']) {
  const lines = z.array(lineValues).transform((typed, context) => {
    const read = readLines(typed, items, style);
    const ingredients = read.lines.flatMap(({ ingredient, problem }, index) =>
      problem ? fault(context, [index, problem.field], problem.message) : (ingredient ?? []),
    );
    return { ingredients, cupWeights: read.cupWeights };
  });

  return recipeFields(style)
    .extend({ lines })
    .transform(({ pan, lines: { ingredients, cupWeights }, ...fields }, context) => {
      const draft: RecipeDraft = { ...fields, ...pan, lines: ingredients };
      checkPan(draft, context, ['pan']);
      return { draft, cupWeights };
    });
}

export type RecipeForm = ReturnType<typeof recipeForm>;

export const ingredientValues = (line: IngredientDraft, { mark }: NumberStyle): LineValues => ({
  itemId: line.itemId,
  qty: measureText(line.measure, mark),
  cupGrams: '',
});

export const recipeValues = (recipe: RecipeDraft, style: NumberStyle): z.input<RecipeForm> => ({
  name: recipe.name,
  baseServings: String(recipe.baseServings),
  pan: panValues(recipe, style),
  isCovering: recipe.isCovering,
  lines: recipe.lines.map((line) => ingredientValues(line, style)),
  notes: recipe.notes,
});
