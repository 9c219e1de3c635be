import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { Span } from '@/domain/days';
import { useRepository } from '../useRepository';

export const orderKeys = {
  lists: ['orders'],
  due: (span: Span) => ['orders', 'due', span],
  overdue: (now: Date, limit: number) => ['orders', 'overdue', now, limit],
  open: ['orders', 'open'],
  quotes: (limit: number) => ['orders', 'quotes', limit],
  found: (search: string, limit: number) => ['orders', 'found', search, limit],
  lastOf: (recipeId: string) => ['lastOrder', recipeId],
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
