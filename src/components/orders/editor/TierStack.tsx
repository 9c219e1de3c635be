import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { withoutHeight } from '@/domain/pans';
import type { CostedTier } from '@/domain/quote';
import { sum } from '@/domain/rounding';
import { useFormat } from '@/hooks/useFormat';
import { outline, shareColors, space } from '@/theme';
import { Figure } from '../../ui/Figure';
import { layout } from '../../ui/layout';

const SIDE = 96;
// Only for the drawing, where a pan has no height.
const USUAL_HEIGHT_CM = 10;

/** The tiers from the side, stacked and to one scale, beside what each serves. */
export const TierStack = memo(function TierStack({ tiers }: { tiers: CostedTier[] }) {
  const format = useFormat();
  const stack = tiers
    .flatMap(({ pan, servings }) =>
      pan && servings ? { pan, servings, height: pan.heightCm ?? USUAL_HEIGHT_CM } : [],
    )
    .sort((a, b) => a.pan.panA - b.pan.panA);
  if (stack.length < 2) return null;

  const perCm =
    SIDE / Math.max(sum(stack.map(({ height }) => height)), ...stack.map(({ pan }) => pan.panA));
  return (
    <View style={[layout.row, styles.stack]} testID="tier-stack">
      <View aria-hidden style={styles.drawing}>
        {stack.map(({ pan, height }, index) => (
          <View
            key={index}
            style={[styles.tier, { width: pan.panA * perCm, height: height * perCm }]}
          />
        ))}
      </View>
      <View style={layout.fill}>
        {stack.map(({ pan, servings }, index) => (
          <Figure
            key={index}
            size="small"
            label={format.pan(withoutHeight(pan))}
            value={format.number(servings)}
          />
        ))}
        <Figure
          size="strong"
          label={t('tier.servingsInAll')}
          value={format.number(sum(stack.map(({ servings }) => servings)))}
        />
      </View>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  stack: { gap: space.md, paddingHorizontal: space.md },
  drawing: { width: SIDE, alignItems: 'center' },
  tier: {
    ...outline,
    marginTop: -outline.borderWidth,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    backgroundColor: shareColors.extras,
  },
});
