import { StyleSheet, View } from 'react-native';
import { colors, outline, radii, space, TOUCH } from '@/theme';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** What a screen reader says, where several switches share a label. */
  spoken?: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function Switch({ label, spoken = label, hint, value, onChange }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={spoken}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <Text variant="small">{label}</Text>
        {hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH },
  track: {
    ...outline,
    width: space.xxl,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.ink },
  thumb: { width: 18, height: 18, borderRadius: radii.pill, backgroundColor: colors.ink },
  thumbOn: { backgroundColor: colors.card },
});
