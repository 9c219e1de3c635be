import { t } from 'i18next';
import { lookUp } from '@/domain/catalog';
import { recipeCost } from '@/domain/costing';
import { scaleMeasure } from '@/domain/kitchenMeasures';
import type { FullRecipe } from '@/domain/records';
import { servingsAt, type Scale } from '@/domain/scaling';
import { useItemsById } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { RoundingNote } from '../recipes/RoundingNote';
import { Card, Section } from '../ui/Card';
import { Figure } from '../ui/Figure';

export function ScaledIngredients({ recipe, scale }: { recipe: FullRecipe; scale: Scale }) {
  const format = useFormat();
  const items = useItemsById();
  const lines = recipe.lines.map((line) => ({
    ...line,
    cost: recipeCost([line], items, scale.factor),
  }));
  return (
    <Section title={t('scale.result', { count: servingsAt(recipe, scale) })}>
      <Card testID="scale-lines">
        {lines.map(({ itemId, measure, cost }, index) => (
          <Figure
            key={index}
            label={lookUp(items, itemId).name}
            detail={format.money(cost)}
            value={format.measure(scaleMeasure(measure, scale.factor))}
          />
        ))}
      </Card>
      <RoundingNote parts={lines.map(({ cost }) => cost)} />
    </Section>
  );
}
