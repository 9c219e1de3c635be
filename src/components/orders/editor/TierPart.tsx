import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { lineCost } from '@/domain/costing';
import { itemOf } from '@/domain/costSheet';
import type { CostedTier } from '@/domain/quote';
import type { CostLine } from '@/domain/records';
import { metricMeasure } from '@/domain/units';
import { useItemsById } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { RemoveLine } from '../../form/RemoveLine';
import { RoundingNote } from '../../recipes/RoundingNote';
import { IconButton } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';

function Ingredients({ lines }: { lines: CostLine[] }) {
  const format = useFormat();
  const items = useItemsById();
  return (
    <View style={[layout.stack, styles.ingredients]}>
      {lines.map((line, index) => {
        const item = itemOf(line, items) ?? { packMeasure: metricMeasure(1, line.unit) };
        return (
          <Figure
            key={index}
            size="small"
            label={line.name}
            detail={t('tier.lineCost', {
              qty: format.qty(line.qty, item),
              unitCost: format.unitCosts(line.unitCost, item)[0] ?? '',
            })}
            value={format.money(lineCost(line))}
          />
        );
      })}
      {lines.length === 0 && (
        <Text variant="small" tone="muted">
          {t('recipe.noIngredients')}
        </Text>
      )}
      <RoundingNote parts={lines.map(lineCost)} />
    </View>
  );
}

interface Props {
  name: string;
  part: CostedTier['parts'][number];
  onRemove?: () => void;
}

export function TierPart({ name, part, onRemove }: Props) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <View style={[layout.abreast, styles.head]}>
        <IconButton
          icon={open ? 'chevron-down' : 'chevron-forward'}
          label={t('order.ingredientsOf', { name })}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
        <View style={layout.fill}>
          <Figure
            size="small"
            label={name}
            detail={format.factor(part.factor)}
            value={format.money(part.cost)}
          />
        </View>
        {onRemove && <RemoveLine name={t('tier.part', { name })} onPress={onRemove} />}
      </View>
      {open && <Ingredients lines={part.lines} />}
    </>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', marginLeft: -space.md, paddingVertical: space.xs },
  ingredients: { paddingLeft: space.lg + space.xs, paddingBottom: space.sm },
});
