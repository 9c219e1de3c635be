import { router } from 'expo-router';
import { t } from 'i18next';
import { recipeCost } from '@/domain/costing';
import type { Recipe } from '@/domain/records';
import { useCatalog, useRecipes } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { newRecipeHandoff } from '../navigation/handoff';
import { Picker } from '../ui/Picker';

interface Props {
  title?: string;
  coveringsFirst?: boolean;
  onPick: (recipe: Recipe) => void;
  onClose: () => void;
}

export function RecipePicker({ title, coveringsFirst, onPick, onClose }: Props) {
  const format = useFormat();
  const { items } = useCatalog();
  const recipeList = useRecipes();

  const create = (name: string) =>
    router.push({
      pathname: '/recipe/new',
      params: { name, ticket: newRecipeHandoff.expect(onPick) },
    });

  return (
    <Picker
      title={title ?? t('picker.recipe')}
      rows={
        coveringsFirst
          ? [...recipeList].sort((a, b) => Number(b.isCovering) - Number(a.isCovering))
          : recipeList
      }
      figureOf={(recipe) => format.money(recipeCost(recipe.lines, items))}
      create={{ label: t('recipe.new'), onPress: create }}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
