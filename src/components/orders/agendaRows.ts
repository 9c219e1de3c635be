import { t } from 'i18next';
import { AGENDA_DAYS } from '@/domain/agenda';
import type { FullOrder } from '@/domain/records';
import { placeIn, type Place } from '../ui/cardRow';

export type AgendaRow = { key: string } & (
  | { kind: 'heading'; text: string; tone?: 'bad' }
  | { kind: 'note'; text: string }
  | { kind: 'moreOverdue' }
  | ({ kind: 'order'; order: FullOrder } & Place)
);

interface Lists {
  dayTitle: string;
  day?: FullOrder[];
  overdue?: { orders: FullOrder[]; count: number };
  upcoming?: FullOrder[];
}

/** The chosen day, what is overdue, then the next days. An order is listed in the first that has it. */
export function agendaRows({ dayTitle, day, overdue, upcoming }: Lists): AgendaRow[] {
  const rows: AgendaRow[] = [];
  const listed = new Set<string>();
  const unlisted = (orders: FullOrder[] = []) => orders.filter(({ id }) => !listed.has(id));

  function addOrders(orders: FullOrder[]) {
    orders.forEach((order, index) => {
      listed.add(order.id);
      rows.push({ kind: 'order', key: order.id, order, ...placeIn(orders, index) });
    });
  }

  rows.push({ kind: 'heading', key: 'day heading', text: dayTitle });
  if (!day) return rows;
  addOrders(day);
  if (day.length === 0) rows.push({ kind: 'note', key: 'day note', text: t('orders.noneOnDay') });

  const late = unlisted(overdue?.orders);
  const hasMore = overdue && overdue.count > overdue.orders.length;
  if (late.length > 0 || hasMore) {
    rows.push({ kind: 'heading', key: 'overdue heading', text: t('list.overdue'), tone: 'bad' });
    addOrders(late);
    if (hasMore) rows.push({ kind: 'moreOverdue', key: 'overdue more' });
  }

  const next = unlisted(upcoming);
  rows.push({
    kind: 'heading',
    key: 'next heading',
    text: t('orders.next', { count: AGENDA_DAYS }),
  });
  addOrders(next);
  if (upcoming && next.length === 0) {
    const text = t(upcoming.length > 0 ? 'orders.nothingElse' : 'orders.nothingNext');
    rows.push({ kind: 'note', key: 'next note', text });
  }
  return rows;
}
