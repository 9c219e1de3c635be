import { t } from 'i18next';
import { memo } from 'react';
import { lineCost, priceIngredients } from '@/domain/costing';
import type { FullRecipe } from '@/domain/records';
import { servingsAt } from '@/domain/scaling';
import { useCatalog } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { RoundingNote } from '../recipes/CostLines';
import { Card, Section } from '../ui/Card';
import { Figure } from '../ui/Figure';

interface Props {
  recipe: FullRecipe;
  factor: number;
}

export const ScaledIngredients = memo(function ScaledIngredients({ recipe, factor }: Props) {
  const format = useFormat();
  const lines = priceIngredients(recipe.lines, useCatalog().items, factor);
  return (
    <Section title={t('scale.result', { count: servingsAt(recipe, factor) })}>
      <Card testID="scale-lines">
        {lines.map((line, index) => (
          <Figure
            key={index}
            label={line.name}
            detail={format.money(lineCost(line))}
            value={format.qty(line.qty, line.unit)}
          />
        ))}
      </Card>
      <RoundingNote parts={lines.map(lineCost)} />
    </Section>
  );
});
