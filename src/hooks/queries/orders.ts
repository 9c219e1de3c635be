import { keepPreviousData, useQuery, type QueryClient } from '@tanstack/react-query';
import { useId } from 'react';
import { byId } from '@/domain/catalog';
import { byDueDate, dueWithin, type Span } from '@/domain/days';
import type { FullOrder } from '@/domain/records';
import { useRepository } from '../useRepository';

export const orderKeys = {
  lists: ['orders'],
  spans: ['orders', 'due'],
  due: (span: Span) => ['orders', 'due', span] as const,
  others: ['orders', 'other'],
  overdue: (now: Date, limit: number) => ['orders', 'other', 'overdue', now, limit],
  open: ['orders', 'other', 'open'],
  quotes: (limit: number) => ['orders', 'other', 'quotes', limit],
  found: (search: string, limit: number) => ['orders', 'other', 'found', search, limit],
  lastOf: (recipeId: string) => ['lastOrder', recipeId],
  inEditors: ['order'],
  opened: (id: string, editor: string) => ['order', id, editor],
} as const;

export function useOrdersIn(span: Span) {
  const repository = useRepository();
  return useQuery({
    queryKey: orderKeys.due(span),
    queryFn: () => repository.listOrders(span),
    // It compares by place, so one new order would have it copy all the later ones.
    structuralSharing: false,
  });
}

/** Puts one order into the lists of its day, which is far quicker than reading a month again. */
export function placeOrder(client: QueryClient, order: FullOrder) {
  for (const [key, orders] of client.getQueriesData<FullOrder[]>({ queryKey: orderKeys.spans })) {
    const [, , span] = key as ReturnType<typeof orderKeys.due>;
    const placed = orders && [...byId([...orders, order]).values()].filter(dueWithin(span));
    client.setQueryData(key, placed?.sort(byDueDate));
  }
}

export function useOverdueOrders(now: Date, limit: number) {
  const repository = useRepository();
  return useQuery({
    queryKey: orderKeys.overdue(now, limit),
    queryFn: () => repository.listOverdue(limit),
    placeholderData: keepPreviousData,
  });
}

export function useOpenOrders() {
  const repository = useRepository();
  return useQuery({ queryKey: orderKeys.open, queryFn: () => repository.listOpenOrders() });
}

export function useQuotes(limit: number) {
  const repository = useRepository();
  return useQuery({
    queryKey: orderKeys.quotes(limit),
    queryFn: () => repository.listQuotes(limit),
    placeholderData: keepPreviousData,
  });
}

export function useFoundOrders(search: string, limit: number) {
  const repository = useRepository();
  return useQuery({
    queryKey: orderKeys.found(search, limit),
    queryFn: () => repository.searchOrders(search, limit),
    placeholderData: keepPreviousData,
  });
}

export function useLastOrderOf(recipeId: string) {
  const repository = useRepository();
  return useQuery({
    queryKey: orderKeys.lastOf(recipeId),
    queryFn: () => repository.getLastOrderOf(recipeId),
  });
}

/** An order as it stood when this editor opened. */
export function useSavedOrder(id: string) {
  const repository = useRepository();
  return useQuery({
    queryKey: orderKeys.opened(id, useId()),
    queryFn: () => repository.getOrder(id),
  });
}
