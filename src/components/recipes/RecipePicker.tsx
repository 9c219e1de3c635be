import { router } from 'expo-router';
import { t } from 'i18next';
import { recipeCost } from '@/domain/costing';
import { useCatalog } from '@/hooks/catalog';
import { useFormat } from '@/hooks/settings';
import { newRecipeHandoff } from '../shell/navigation';
import { Picker } from '../ui/Picker';

interface Props {
  onPick: (recipeId: string) => void;
  onClose: () => void;
}

export function RecipePicker({ onPick, onClose }: Props) {
  const format = useFormat();
  const { recipeList, items } = useCatalog();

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
