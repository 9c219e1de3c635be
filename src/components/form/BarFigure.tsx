import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TIGHT_FONT_SCALE, type Tone } from '@/theme';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  testID?: string;
}

/** One figure of the bar at the foot of an editor. */
export const BarFigure = memo(function BarFigure({ label, value, tone, testID }: Props) {
  return (
    <View>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {label}
      </Text>
      <Text
        variant={value.length > 11 ? 'strong' : 'title'}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        {...{ tone, testID }}
      >
        {value}
      </Text>
    </View>
  );
});

export const barFigures = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
