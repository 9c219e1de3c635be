import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { lineCost } from '@/domain/costing';
import type { CostLine } from '@/domain/records';
import { roundingShows } from '@/domain/rounding';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { Figure } from '../ui/Figure';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

export function RoundingNote({ parts }: { parts: number[] }) {
  if (!roundingShows(parts)) return null;
  return (
    <Text variant="caption" tone="muted">
      {t('cost.rounding')}
    </Text>
  );
}

/** A cake's ingredients: quantity × unit cost = cost. */
export function CostLines({ lines }: { lines: CostLine[] }) {
  const format = useFormat();
  return (
    <View style={[layout.stack, styles.lines]}>
      {lines.map((line, index) => (
        <Figure
          key={index}
          size="small"
          label={line.name}
          detail={`${format.qty(line.qty, line.unit)} × ${format.unitPrice(line.unitCost)}`}
          value={format.money(lineCost(line))}
        />
      ))}
      {lines.length === 0 && (
        <Text variant="small" tone="muted">
          {t('recipe.noIngredients')}
        </Text>
      )}
      <RoundingNote parts={lines.map(lineCost)} />
    </View>
  );
}

const styles = StyleSheet.create({ lines: { marginTop: space.sm } });
