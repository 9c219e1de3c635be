import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { lineCost, linesCost, priceIngredients } from '@/domain/costing';
import { share } from '@/domain/pricing';
import { useCatalog } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { BarFigure, barFigures } from '../form/BarFigure';
import { Text } from '../ui/Text';
import { RoundingNote } from './CostLines';
import type { RecipeFormProps } from './IngredientLines';

export function RecipeTotal({ control, schema }: RecipeFormProps) {
  const format = useFormat();
  const { items } = useCatalog();
  const [typedLines, typedServings] = useWatch({ control, name: ['lines', 'baseServings'] });

  const { data: lines, error } = schema.shape.lines.safeParse(typedLines);
  const costs = lines && priceIngredients(lines, items);
  const total = costs ? linesCost(costs) : null;
  const servings = schema.shape.baseServings.safeParse(typedServings).data ?? null;
  const unfinished = items.get(typedLines[Number(error?.issues[0]?.path[0])]?.itemId ?? '');

  return (
    <>
      <View style={barFigures.line}>
        <BarFigure label={t('cost.total')} value={format.money(total)} testID="recipe-total-cost" />
        <BarFigure label={t('recipe.perServing')} value={format.money(share(total, servings))} />
      </View>
      {unfinished && (
        <Text variant="caption" tone="low">
          {t('cost.unfinished', { name: unfinished.name })}
        </Text>
      )}
      {costs && <RoundingNote parts={costs.map(lineCost)} />}
    </>
  );
}
