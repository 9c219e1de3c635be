import { router } from 'expo-router';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { dayOf, daysAfter, isDay, spanOf } from '@/domain/days';
import { agendaSpan, isOrderOverdue } from '@/domain/planning';
import { useOrdersIn, useOverdueOrders } from '@/hooks/queries/orders';
import { useRemember, useRemembered } from '@/hooks/queries/remembered';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { space } from '@/theme';
import { Button } from '../ui/Button';
import { List, ListHeading } from '../ui/List';
import { ReadError } from '../ui/ReadError';
import { TabScreen } from '../ui/TabScreen';
import { Text } from '../ui/Text';
import { agendaRows, type AgendaRow } from './agendaRows';
import { MonthCalendar } from './MonthCalendar';
import { OrderRow } from './OrderRow';

const OVERDUE_AT_FIRST = 5;
const OVERDUE_STEP = 25;

export function OrdersScreen() {
  const format = useFormat();
  const list = useRef<FlatList<AgendaRow>>(null);
  const now = useNow();
  const today = dayOf(now);
  const remembered = useRemembered('calendarDay');
  const select = useRemember('calendarDay');
  const selected = isDay(remembered) ? remembered : today;
  const [overdueLimit, setOverdueLimit] = useState(OVERDUE_AT_FIRST);

  const day = useOrdersIn(spanOf(selected, daysAfter(selected, 1)));
  const overdue = useOverdueOrders(now, overdueLimit);
  const upcoming = useOrdersIn(agendaSpan(today));
  const rows = agendaRows({
    dayTitle: format.day(selected),
    day: day.data,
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
        return (
          <OrderRow
            order={row.order}
            overdue={isOrderOverdue(row.order, now)}
            first={row.first}
            last={row.last}
          />
        );
    }
  }

  const overdueCount = overdue.data?.count ?? 0;
  return (
    <TabScreen
      title={t('tab.orders')}
      add={{
        label: t('orders.add'),
        onPress: () => router.push({ pathname: '/order/new', params: { day: selected } }),
      }}
      aside={
        overdueCount > 0 && (
          <Button
            variant="danger"
            label={t('orders.overdue', { count: overdueCount })}
            onPress={showOverdue}
          />
        )
      }
    >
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
            <MonthCalendar selected={selected} today={today} onSelect={select} />
            <ReadError queries={[day, overdue, upcoming]} />
          </>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ more: { marginTop: space.sm } });
