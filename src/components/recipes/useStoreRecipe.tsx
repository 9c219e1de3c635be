import { t } from 'i18next';
import { SizeLost, useSaveRecipe, type RecipeSave } from '@/hooks/mutations/recipes';
import { OrderNames } from '../orders/OrderNames';
import { ask } from '../ui/Dialog';

/** Saves a recipe, asking first where that would take an order's size away. */
export function useStoreRecipe(id: string | null) {
  const { mutateAsync, isPending } = useSaveRecipe(id);

  /** Null where she backs out. */
  async function store(save: RecipeSave) {
    try {
      return await mutateAsync(save);
    } catch (error) {
      if (!(error instanceof SizeLost)) throw error;
      const dropSizes = await ask({
        title: t('recipe.sizeLostTitle'),
        message: error.message,
        body: <OrderNames orders={error.orders} />,
        choices: [{ answer: true, label: t('recipe.dropSizes'), variant: 'danger' }],
        dismiss: t('editor.keepEditing'),
      });
      return dropSizes && mutateAsync({ ...save, dropSizes });
    }
  }

  return { store, isPending };
}
