import { t } from 'i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { panWidth } from '@/domain/pans';
import type { Pan } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { colors, shareColors } from '@/theme';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const SIDE = 96;

/** The two pans from above, drawn to one scale. */
export function PanPreview({ base, target }: { base: Pan; target: Pan }) {
  const format = useFormat();
  const perCm = (SIDE - 4) / Math.max(base.panA, panWidth(base), target.panA, panWidth(target));

  function outlineOf(pan: Pan) {
    const width = pan.panA * perCm;
    const height = panWidth(pan) * perCm;
    const rx = pan.panShape === 'round' ? width / 2 : 4;
    return { x: (SIDE - width) / 2, y: (SIDE - height) / 2, width, height, rx, stroke: colors.ink };
  }

  return (
    <View style={layout.row} testID="pan-preview">
      <Svg width={SIDE} height={SIDE} aria-hidden>
        <Rect {...outlineOf(target)} fill={shareColors.extras} strokeWidth={2} />
        <Rect {...outlineOf(base)} fill="none" strokeDasharray="4 4" />
      </Svg>
      <View style={layout.fill}>
        <Text variant="strong">{format.pan(target)}</Text>
        <Text variant="small" tone="muted">
          {t('scale.dashed', { pan: format.pan(base) })}
        </Text>
      </View>
    </View>
  );
}
