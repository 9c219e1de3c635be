import { t } from 'i18next';
import { withIngredients } from '@/domain/assemble';
import type { RecipeDraft } from '@/domain/records';
import { recipeDraft, unitProblem } from '@/schemas/records';
import { accept, Refusal } from '@/schemas/refusal';
import { existing, findOne, together, type Context } from './context';
import { findItems } from './items';
import { refuseIfRecipeUsed } from './users';

/** Every recipe, or those with the given ids. */
export const listRecipes = async ({ tables }: Context, ids?: string[]) =>
  withIngredients(
    ...(await together(
      tables.find('recipes', { where: { id: ids } }),
      tables.find('recipeLines', { where: { recipeId: ids } }),
    )),
  );

/** Creates the recipe where `id` is null. Returns its id. */
export async function saveRecipe(context: Context, id: string | null, draft: RecipeDraft) {
  const { tables, newId } = context;
  const { lines, ...fields } = accept(recipeDraft, draft);
  const items = await findItems(
    context,
    lines.map((line) => line.itemId),
  );
  for (const line of lines) {
    const problem = unitProblem(line.unit, existing(items.get(line.itemId)));
    if (problem) throw new Refusal(problem);
  }

  const recipeId = id === null ? newId() : existing(await findOne(context, 'recipes', id)).id;
  await tables.put('recipes', [{ id: recipeId, ...fields }]);
  await tables.remove('recipeLines', { recipeId });
  await tables.add(
    'recipeLines',
    lines.map((line) => ({ id: newId(), recipeId, ...line })),
  );
  return recipeId;
}

export async function deleteRecipe(context: Context, id: string) {
  const { name } = existing(await findOne(context, 'recipes', id));
  await refuseIfRecipeUsed(context, id, t('refusal.delete', { name }));
  await context.tables.remove('recipeLines', { recipeId: id });
  await context.tables.remove('recipes', { id });
}
