import { t } from 'i18next';
import { byId } from '@/domain/catalog';
import { ingredientOf } from '@/domain/costing';
import type { RecipeDraft } from '@/domain/drafts';
import type { OrderHeading } from '@/domain/records';
import { followRecipe, losesSize } from '@/domain/tiers';
import { recipeDraft } from '@/schemas/drafts';
import { acceptMeasure } from '@/schemas/measures';
import { accept, Refusal } from '@/schemas/refusal';
import { findItems, listRecipes } from './catalog';
import { existing, findOne, type Context } from './context';
import { saveCupWeights, type CupWeights } from './cupWeights';
import { listFollowingCakes, updateWaitingOrders } from './followers';
import { findHeadings } from './orderLists';
import { refuseIfRecipeUsed } from './usage';

/** The changed recipe cannot be made in the size that these orders have. */
export class SizeLost extends Refusal {
  constructor(
    message: string,
    readonly orders: OrderHeading[],
  ) {
    super(message);
  }
}

export interface RecipeAnswers {
  cupWeights?: CupWeights;
  /** Orders that lose their size keep their last factor. */
  dropSizes?: boolean;
}

/** Returns how many waiting orders changed with it. */
async function storeRecipe(
  context: Context,
  id: string,
  draft: RecipeDraft,
  weights: CupWeights = new Map(),
) {
  const { tables, newId } = context;
  const { lines, ...fields } = draft;
  const weighed = await saveCupWeights(context, weights);
  const items = await findItems(
    context,
    lines.map((line) => line.itemId),
  );
  const rows = lines.map((line) => {
    const item = existing(items.get(line.itemId));
    acceptMeasure(line.measure, item);
    return { id: newId(), recipeId: id, ...existing(ingredientOf(line, item)) };
  });

  await tables.put('recipes', [{ id, ...fields }]);
  await tables.remove('recipeLines', { recipeId: id });
  await tables.add('recipeLines', rows);
  return updateWaitingOrders(context, { ...weighed, recipeIds: [id, ...weighed.recipeIds] });
}

/** Returns its id. */
export async function createRecipe(
  context: Context,
  draft: RecipeDraft,
  answers: RecipeAnswers = {},
) {
  const id = context.newId();
  await storeRecipe(context, id, accept(recipeDraft, draft), answers.cupWeights);
  return id;
}

async function guardSizes(context: Context, id: string, draft: RecipeDraft, dropSizes = false) {
  const orders = await listFollowingCakes(context, id);
  const recipeIds = orders.flatMap(({ cakes }) => cakes.map(({ recipeId }) => recipeId));
  const before = byId(await listRecipes(context, recipeIds));
  const after = new Map<string, RecipeDraft>(before).set(id, draft);
  const losing = orders.filter(({ cakes }) => losesSize(cakes, before, after));
  if (losing.length > 0 && !dropSizes) {
    const named = await findHeadings(
      context,
      losing.map((order) => order.id),
    );
    throw new SizeLost(t('refusal.sizeLost', { name: draft.name }), named);
  }
  // A quote's stored factors are from when it was saved, and it is to keep those of today.
  const lines = losing.flatMap(({ cakes }) =>
    cakes.map((cake) => ({ ...cake, ...followRecipe(cake, cakes, before) })),
  );
  await context.tables.put('orderCakes', lines);
}

/** Returns how many waiting orders changed with it. */
export async function updateRecipe(
  context: Context,
  id: string,
  input: RecipeDraft,
  answers: RecipeAnswers = {},
) {
  const draft = accept(recipeDraft, input);
  existing(await findOne(context, 'recipes', id));
  await guardSizes(context, id, draft, answers.dropSizes);
  return storeRecipe(context, id, draft, answers.cupWeights);
}

export async function checkRecipeUnused(context: Context, id: string) {
  const { name } = existing(await findOne(context, 'recipes', id));
  await refuseIfRecipeUsed(context, id, t('refusal.delete', { name }));
}

export async function deleteRecipe(context: Context, id: string) {
  await checkRecipeUnused(context, id);
  await context.tables.remove('recipeLines', { recipeId: id });
  await context.tables.remove('recipes', { id });
}
