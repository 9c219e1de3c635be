import { t } from 'i18next';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf, monthOf, monthSpan, weeksOf, type Day } from '@/domain/days';
import type { FullOrder } from '@/domain/records';
import { isCancelled, isQuote } from '@/domain/statuses';
import { useOrdersIn } from '@/hooks/queries/orders';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { Button, IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { ReadError } from '../ui/ReadError';
import { Text } from '../ui/Text';
import { DayCell, dayStyles, type DayCounts } from './DayCell';
import { MonthSales } from './MonthSales';

function kindOf(order: FullOrder): keyof DayCounts {
  if (isQuote(order)) return 'quotes';
  return isCancelled(order) ? 'cancelled' : 'due';
}

function countsByDay(orders: FullOrder[] = []) {
  const counts: Partial<Record<Day, DayCounts>> = {};
  for (const order of orders) {
    const ofDay = (counts[dayOf(order.dueAt)] ??= {});
    ofDay[kindOf(order)] = (ofDay[kindOf(order)] ?? 0) + 1;
  }
  return counts;
}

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
  const orders = useOrdersIn(monthSpan(month));
  const counts = useMemo(() => countsByDay(orders.data), [orders.data]);

  function goToToday() {
    setTurned(undefined);
    onSelect(today);
  }

  return (
    <>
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
          <IconButton
            icon="chevron-forward"
            label={t('orders.nextMonth')}
            onPress={() => turn(1)}
          />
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
                  {...counts[day]}
                  isToday={day === today}
                  selected={day === selected}
                  onSelect={onSelect}
                />
              ) : (
                <View key={day} style={dayStyles.cell} />
              ),
            )}
          </View>
        ))}
        {turned && <ReadError queries={[orders]} />}
      </View>
      {orders.data && <MonthSales orders={orders.data} />}
    </>
  );
});

const styles = StyleSheet.create({
  calendar: { padding: space.xs },
  head: { alignItems: 'center', paddingLeft: space.sm + space.xs },
});
