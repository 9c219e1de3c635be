import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, outline, radii, space, TOUCH } from '@/theme';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  spoken?: string;
  /** Left out on a chip that acts, as opposed to one of a set of choices. */
  chosen?: boolean;
  onPress: () => void;
}

export function Chip({ label, spoken, chosen, onPress }: ChipProps) {
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-label={spoken ?? label}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      <Text variant="small" tone={chosen ? 'card' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface Choices<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
}

interface ChipsProps<Value> extends Choices<Value> {
  value: Value;
  onChange: (option: Value) => void;
  /** Keeps to one line that scrolls from edge to edge of the screen. */
  scrolls?: boolean;
}

export function Chips<Value extends string>(props: ChipsProps<Value>) {
  const { label, options, labelOf, value, onChange, scrolls } = props;
  const group = (
    <View role="radiogroup" aria-label={label} style={scrolls ? styles.line : layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option}
          label={labelOf(option)}
          chosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...outline,
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm + space.xs,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.ink },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  line: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
});
