import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import { dayForNewOrder, shownDay } from '@/domain/agenda';
import { dayOf } from '@/domain/days';
import { isQuote } from '@/domain/statuses';
import { useToday } from '@/hooks/useNow';
import { usePickedDay } from '@/hooks/usePickedDay';
import { useOnNewOrder } from '../navigation/justSaved';
import { Chips } from '../ui/Chips';
import { SearchField } from '../ui/SearchField';
import { TabScreen } from '../ui/TabScreen';
import { Agenda } from './Agenda';
import { FoundOrders, OpenQuotes } from './OrderResults';

const VIEWS = ['calendar', 'quotes'] as const;

export function OrdersScreen() {
  const today = dayOf(useToday());
  const { picked, tapDay } = usePickedDay();
  const [search, setSearch] = useState('');
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar');

  function show(chosen: typeof view) {
    setSearch('');
    setView(chosen);
  }

  useOnNewOrder((order) => show(isQuote(order) ? view : 'calendar'));

  function addOrder() {
    router.push({
      pathname: '/order/new',
      params: { day: dayForNewOrder(picked, dayOf(new Date())) },
    });
  }

  const list =
    view === 'quotes' ? (
      <OpenQuotes />
    ) : (
      <Agenda selected={shownDay(picked, today)} onSelect={tapDay} />
    );

  return (
    <TabScreen
      title={t('tab.orders')}
      add={{ label: t('orders.add'), onPress: addOrder }}
      aside={
        <Chips
          label={t('list.show')}
          options={VIEWS}
          labelOf={(option) => t(`orders.${option}`)}
          value={view}
          onChange={show}
        />
      }
      controls={<SearchField label={t('orders.search')} value={search} onChange={setSearch} />}
    >
      {search.trim() ? <FoundOrders search={search} onClear={() => setSearch('')} /> : list}
    </TabScreen>
  );
}
