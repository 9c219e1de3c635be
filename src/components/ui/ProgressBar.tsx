import { StyleSheet, View } from 'react-native';
import { colors, outline, radii, space } from '@/theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={barStyles.track}>
      <View style={{ width: `${percent}%`, backgroundColor: colors.ink }} />
    </View>
  );
}

export const barStyles = StyleSheet.create({
  track: {
    ...outline,
    flexDirection: 'row',
    height: space.md,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
});
