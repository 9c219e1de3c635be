import { t } from 'i18next';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthOf, weeksOf, type Day } from '@/domain/days';
import { useDueCounts } from '@/hooks/queries/orders';
import { useFormat } from '@/hooks/useFormat';
import { colors, outline, radii, space, TOUCH } from '@/theme';
import { Button, IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { ReadError } from '../ui/ReadError';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DayProps {
  day: Day;
  /** Undefined with no orders, and 0 where all are cancelled. */
  due?: number;
  isToday: boolean;
  selected: boolean;
  onSelect: (day: Day) => void;
}

const DayCell = memo(function DayCell({ day, due, isToday, selected, onSelect }: DayProps) {
  const format = useFormat();
  const tone = selected ? 'card' : 'ink';
  const spoken = [
    format.longDay(day),
    isToday && t('orders.today'),
    due !== undefined && (due > 0 ? t('orders.due', { count: due }) : t('status.cancelled')),
    selected && t('orders.selected'),
  ];
  return (
    <Touchable
      testID={`day-${day}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onSelect(day)}
      style={[styles.cell, isToday && styles.today, selected && styles.selected]}
    >
      <Text tone={tone} tight>
        {Number(day.slice(-2))}
      </Text>
      {due !== undefined && (
        <View
          testID={due > 0 ? `dot-${day}` : undefined}
          style={[
            styles.dot,
            { borderColor: colors[tone] },
            due > 0 && { backgroundColor: colors[tone] },
          ]}
        />
      )}
    </Touchable>
  );
});

interface Props {
  selected: Day;
  today: Day;
  onSelect: (day: Day) => void;
}

export const MonthCalendar = memo(function MonthCalendar({ selected, today, onSelect }: Props) {
  const format = useFormat();
  // Turning the pages lasts until another day is chosen, here or by saving an order.
  const [turned, setTurned] = useState<{ from: Day; to: Day }>();
  if (turned && turned.from !== selected) setTurned(undefined);
  const month = turned?.to ?? monthOf(selected);
  const turn = (months: number) => setTurned({ from: selected, to: monthOf(month, months) });
  const weeks = useMemo(() => weeksOf(month, format.firstWeekday), [month, format]);
  const dueCounts = useDueCounts(month);

  function goToToday() {
    setTurned(undefined);
    onSelect(today);
  }

  return (
    <View style={[layout.card, styles.calendar]}>
      <View style={[layout.abreast, styles.head]}>
        <Text variant="section" role="heading" style={layout.fill}>
          {format.month(month)}
        </Text>
        {(selected !== today || month !== monthOf(today)) && (
          <Button variant="plain" label={t('orders.today')} onPress={goToToday} tight />
        )}
        <IconButton
          icon="chevron-back"
          label={t('orders.previousMonth')}
          onPress={() => turn(-1)}
        />
        <IconButton icon="chevron-forward" label={t('orders.nextMonth')} onPress={() => turn(1)} />
      </View>
      <View style={layout.abreast} aria-hidden>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            tight
            variant="caption"
            tone="muted"
            style={[layout.fill, layout.centred]}
          >
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={layout.abreast}>
          {week.map((day) =>
            day.slice(0, 7) === month.slice(0, 7) ? (
              <DayCell
                key={day}
                day={day}
                due={dueCounts.data?.[day]}
                isToday={day === today}
                selected={day === selected}
                onSelect={onSelect}
              />
            ) : (
              <View key={day} style={styles.cell} />
            ),
          )}
        </View>
      ))}
      <ReadError queries={[dueCounts]} />
    </View>
  );
});

const styles = StyleSheet.create({
  calendar: { padding: space.xs },
  head: { alignItems: 'center', paddingLeft: space.sm + space.xs },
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
  dot: { position: 'absolute', bottom: 3, width: 6, height: 6, borderRadius: 3, borderWidth: 1 },
});
