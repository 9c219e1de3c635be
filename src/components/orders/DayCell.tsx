import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '@/domain/days';
import { useFormat } from '@/hooks/useFormat';
import { colors, outline, radii, TOUCH } from '@/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** How many of a day's orders are of each kind. */
export interface DayCounts {
  due?: number;
  quotes?: number;
  cancelled?: number;
}

interface Props extends DayCounts {
  day: Day;
  isToday: boolean;
  selected: boolean;
  onSelect: (day: Day) => void;
}

/** An order is a dot and a quote is a dash. A day with only cancelled orders has a ring. */
export const DayCell = memo(function DayCell(props: Props) {
  const { day, due, quotes, cancelled, isToday, selected, onSelect } = props;
  const format = useFormat();
  const tone = selected ? 'card' : 'ink';
  const ring = { borderColor: colors[tone] };
  const filled = [dayStyles.dot, ring, { backgroundColor: colors[tone] }];
  const spoken = [
    format.longDay(day),
    isToday && t('orders.today'),
    due && t('orders.due', { count: due }),
    quotes && t('orders.quoted', { count: quotes }),
    cancelled && t('orders.cancelled', { count: cancelled }),
    selected && t('orders.selected'),
  ];

  return (
    <Touchable
      testID={`day-${day}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onSelect(day)}
      style={[dayStyles.cell, isToday && dayStyles.today, selected && dayStyles.selected]}
    >
      <Text tone={tone} tight>
        {Number(day.slice(-2))}
      </Text>
      {(due ?? quotes ?? cancelled) !== undefined && (
        <View style={dayStyles.marks}>
          {due && <View testID={`dot-${day}`} style={filled} />}
          {quotes && <View testID={`quote-${day}`} style={[filled, dayStyles.dash]} />}
          {!due && !quotes && <View style={[dayStyles.dot, ring]} />}
        </View>
      )}
    </Touchable>
  );
});

export const dayStyles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.card,
  },
  today: outline,
  selected: { backgroundColor: colors.ink },
  marks: {
    position: 'absolute',
    bottom: 3,
    height: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  dot: { width: 6, height: 6, borderRadius: 3, borderWidth: 1 },
  dash: { width: 12, height: 2 },
});
