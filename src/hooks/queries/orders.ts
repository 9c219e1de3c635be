import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { dayOf, monthOf, spanOf, type Day, type Span } from '@/domain/days';
import { useRepository } from '../useRepository';

export const orderKeys = {
  lists: ['orders'],
  due: (span: Span) => ['orders', 'due', span],
  month: (month: Day) => ['orders', 'month', month],
  overdue: (now: Date, limit: number) => ['orders', 'overdue', now, limit],
  open: ['orders', 'open'],
  opened: (id: string, editor: string) => ['order', id, editor],
} as const;

export function useOrdersIn(span: Span) {
  const repository = useRepository();
  return useQuery({ queryKey: orderKeys.due(span), queryFn: () => repository.listOrders(span) });
}

export function useOverdueOrders(now: Date, limit: number) {
  const repository = useRepository();
  return useQuery({
    queryKey: orderKeys.overdue(now, limit),
    queryFn: () => repository.listOverdue(limit),
    placeholderData: keepPreviousData,
  });
}

/** For each day of a month that has orders, how many of them are not cancelled. */
export function useDueCounts(month: Day) {
  const repository = useRepository();
  return useQuery({
    queryKey: orderKeys.month(month),
    async queryFn() {
      const counts: Partial<Record<Day, number>> = {};
      for (const order of await repository.listDueDates(spanOf(month, monthOf(month, 1)))) {
        const day = dayOf(order.dueAt);
        counts[day] = (counts[day] ?? 0) + Number(order.status !== 'cancelled');
      }
      return counts;
    },
  });
}

export function useOpenOrders() {
  const repository = useRepository();
  return useQuery({ queryKey: orderKeys.open, queryFn: () => repository.listOpenOrders() });
}

/** An order as it stood when this editor opened. */
export function useSavedOrder(id: string) {
  const repository = useRepository();
  return useQuery({
    queryKey: orderKeys.opened(id, useId()),
    queryFn: () => repository.getOrder(id),
  });
}
