import { useTranslation } from 'react-i18next';
import { lineCost } from '@/domain/costing';
import type { CostLine } from '@/domain/records';
import { useFormat } from '@/hooks/settings';
import { RoundingNote } from '../recipes/CostLines';
import { Card, Section } from '../ui/Card';
import { Figure } from '../ui/Figure';

export function ScaledIngredients({ lines, servings }: { lines: CostLine[]; servings: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('scale.result', { count: servings })}>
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
}
