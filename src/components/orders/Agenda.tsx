import { t } from 'i18next';
import { useRef, useState } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { agendaSpan } from '@/domain/agenda';
import { dayOf, daysAfter, dueWithin, monthSpan, spanOf, type Day } from '@/domain/days';
import { useOrdersIn, useOverdueOrders } from '@/hooks/queries/orders';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { space } from '@/theme';
import { Button } from '../ui/Button';
import { List, ListHeading } from '../ui/List';
import { ReadError } from '../ui/ReadError';
import { Text } from '../ui/Text';
import { agendaRows, type AgendaRow } from './agendaRows';
import { MonthCalendar } from './MonthCalendar';
import { OrderRow } from './OrderRow';
import { useSummarise } from './useSummarise';

const OVERDUE_AT_FIRST = 5;
const OVERDUE_STEP = 25;

/** The calendar, and beneath it the chosen day, what is overdue and the days ahead. */
export function Agenda({ selected, onSelect }: { selected: Day; onSelect: (day: Day) => void }) {
  const format = useFormat();
  const list = useRef<FlatList<AgendaRow>>(null);
  const now = useNow();
  const today = dayOf(now);
  const summarise = useSummarise(now);
  const [overdueLimit, setOverdueLimit] = useState(OVERDUE_AT_FIRST);

  const month = useOrdersIn(monthSpan(selected));
  const overdue = useOverdueOrders(now, overdueLimit);
  const upcoming = useOrdersIn(agendaSpan(today));
  const rows = agendaRows({
    dayTitle: format.day(selected),
    day: month.data?.filter(dueWithin(spanOf(selected, daysAfter(selected, 1)))),
    overdue: overdue.data,
    upcoming: upcoming.data,
  });

  function showOverdue() {
    const heading = rows.findIndex((row) => row.kind === 'heading' && row.tone === 'bad');
    list.current?.scrollToIndex({ index: Math.max(heading, 0) });
  }

  function draw(row: AgendaRow) {
    switch (row.kind) {
      case 'heading':
        return <ListHeading text={row.text} tone={row.tone} />;
      case 'note':
        return <Text tone="muted">{row.text}</Text>;
      case 'moreOverdue':
        return (
          <Button
            label={t('orders.moreOverdue')}
            onPress={() => setOverdueLimit(overdueLimit + OVERDUE_STEP)}
            style={styles.more}
          />
        );
      case 'order':
        return <OrderRow order={summarise(row.order)} first={row.first} last={row.last} />;
    }
  }

  const overdueCount = overdue.data?.count ?? 0;
  return (
    <List
      ref={list}
      data={rows}
      initialNumToRender={6}
      renderItem={({ item }) => draw(item)}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      ListHeaderComponent={
        <>
          {overdueCount > 0 && (
            <Button
              variant="danger"
              label={t('orders.overdue', { count: overdueCount })}
              onPress={showOverdue}
              style={styles.overdue}
            />
          )}
          <MonthCalendar {...{ selected, today, onSelect }} />
          <ReadError queries={[month, overdue, upcoming]} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  more: { marginTop: space.sm },
  overdue: { marginBottom: space.sm },
});
