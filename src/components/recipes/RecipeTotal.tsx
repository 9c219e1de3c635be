import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { lineCost, linesCost, priceIngredients } from '@/domain/costing';
import { share } from '@/domain/pricing';
import { useFormat } from '@/hooks/useFormat';
import { recipeFields } from '@/schemas/forms/recipe';
import { BarFigure, barFigures } from '../form/BarFigure';
import { Text } from '../ui/Text';
import { RoundingNote } from './RoundingNote';
import { useReadLines, type RecipeFormProps } from './useReadLines';

export function RecipeTotal({ form }: RecipeFormProps) {
  const format = useFormat();
  const { items, typed, lines } = useReadLines(form);
  const typedServings = useWatch({ control: form.control, name: 'baseServings' });
  const servings =
    recipeFields(format.numberStyle).shape.baseServings.safeParse(typedServings).data ?? null;

  const place = lines.findIndex((line) => line.problem);
  const [unfinished, problem] = [typed[place], lines[place]?.problem];
  const costs = priceIngredients(
    lines.flatMap(({ ingredient }) => ingredient ?? []),
    items,
  );
  const total = unfinished ? null : linesCost(costs);

  return (
    <>
      <View style={barFigures.line}>
        <BarFigure label={t('cost.total')} value={format.money(total)} testID="recipe-total-cost" />
        <BarFigure label={t('recipe.perServing')} value={format.money(share(total, servings))} />
      </View>
      {unfinished ? (
        <Text variant="caption" tone="low">
          {problem?.field === 'cupGrams'
            ? problem.message
            : t('cost.unfinished', { name: items.get(unfinished.itemId)?.name ?? '' })}
        </Text>
      ) : (
        <RoundingNote parts={costs.map(lineCost)} />
      )}
    </>
  );
}
