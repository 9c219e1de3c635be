import { t } from 'i18next';
import { View } from 'react-native';
import { recipeCost } from '@/domain/costing';
import { share } from '@/domain/pricing';
import { servingsAt } from '@/domain/scaling';
import { useCatalog } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { NO_FIGURE } from '@/i18n/format';
import { BarFigure, barFigures } from '../form/BarFigure';
import { useScale, type ScaleProps } from './useScale';

export function ScaleFigures(props: ScaleProps) {
  const { recipe } = props;
  const format = useFormat();
  const { items } = useCatalog();
  const { scale } = useScale(props);
  const cost = scale ? recipeCost(recipe.lines, items, scale.factor) : null;
  const servings = scale ? servingsAt(recipe, scale) : null;
  return (
    <View style={barFigures.line}>
      <BarFigure
        label={t('field.factor')}
        value={scale ? format.factor(scale.factor) : NO_FIGURE}
        testID="scale-factor"
      />
      <BarFigure label={t('scale.cost')} value={format.money(cost)} testID="scale-cost" />
      <BarFigure label={t('recipe.perServing')} value={format.money(share(cost, servings))} />
    </View>
  );
}
