import type { RecipeDraft } from '@/domain/drafts';
import type { RecipeAnswers } from '@/services/repository/recipes';
import { catalogKeys } from '../queries/catalog';
import { orderKeys } from '../queries/orders';
import { stockKeys } from '../queries/stock';
import { useRepository } from '../useRepository';
import { useWrite } from './useWrite';

export { SizeLost } from '@/services/repository/recipes';

export interface RecipeSave extends RecipeAnswers {
  draft: RecipeDraft;
}

const RECIPES = { awaits: [catalogKeys.recipes] };

/** Creates the recipe where `id` is null. */
export const useSaveRecipe = (id: string | null) =>
  useWrite(
    async (repository, { draft, ...answers }: RecipeSave) =>
      id === null
        ? { id: await repository.createRecipe(draft, answers), ordersChanged: 0 }
        : { id, ordersChanged: await repository.updateRecipe(id, draft, answers) },
    ({ cupWeights, dropSizes }, { ordersChanged }) =>
      ordersChanged > 0 || cupWeights?.size || dropSizes
        ? {
            awaits: [catalogKeys.all],
            invalidates: [orderKeys.inEditors, orderKeys.lists, stockKeys.all],
          }
        : RECIPES,
  );

export const useDeleteRecipe = () =>
  useWrite(
    (repository, id: string) => repository.deleteRecipe(id),
    () => RECIPES,
  );

export const useCheckRecipeUnused = () => useRepository().checkRecipeUnused;
