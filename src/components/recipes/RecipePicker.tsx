import { router } from 'expo-router';
import { t } from 'i18next';
import { recipeCost } from '@/domain/costing';
import { useCatalog, useRecipes } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { newRecipeHandoff } from '../navigation/handoff';
import { Picker } from '../ui/Picker';

interface Props {
  onPick: (recipeId: string) => void;
  onClose: () => void;
}

export function RecipePicker({ onPick, onClose }: Props) {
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
      title={t('picker.recipe')}
      rows={recipeList}
      figureOf={(recipe) => format.money(recipeCost(recipe.lines, items))}
      create={{ label: t('recipe.new'), onPress: create }}
      onPick={(recipe) => onPick(recipe.id)}
      onClose={onClose}
    />
  );
}
