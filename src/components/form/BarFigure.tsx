import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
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
      <Text variant="caption" tone="muted" tight>
        {label}
      </Text>
      <Text variant={value.length > 11 ? 'strong' : 'title'} tight {...{ tone, testID }}>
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
    columnGap: space.sm,
  },
});
