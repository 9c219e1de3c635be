import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { lookUp } from '@/domain/catalog';
import { standingCost } from '@/domain/costing';
import { dayOf, monthOf, spanOf, type Day, type Span } from '@/domain/days';
import { earningsOf } from '@/domain/pricing';
import type { FullOrder, OrderDraft } from '@/domain/records';
import { useBakery, type Bakery } from './bakery';
import { loadPrices } from './catalog';

async function summarise(bakery: Bakery, orders: FullOrder[]) {
  const catalog = await loadPrices(bakery);
  return orders.map((order) => {
    const { id, customerLabel, dueAt, status } = order;
    const cost = standingCost(order, catalog);
    const names = order.cakes.map((cake) => lookUp(catalog.recipes, cake.recipeId).name);
    const earnings = earningsOf(cost.total, order.salePrice);
    return { id, customerLabel, dueAt, status, cakes: [...new Set(names)], ...cost, ...earnings };
  });
}

export type OrderSummary = Awaited<ReturnType<typeof summarise>>[number];

export function useOrdersIn(span: Span) {
  const bakery = useBakery();
  return useQuery({
    queryKey: ['orders', 'due', span],
    queryFn: async () => summarise(bakery, await bakery.repository.listOrders(span)),
  });
}

export function useOverdue(now: Date, limit: number) {
  const bakery = useBakery();
  return useQuery({
    queryKey: ['orders', 'overdue', now, limit],
    placeholderData: keepPreviousData,
    async queryFn() {
      const { orders, count } = await bakery.repository.listOverdue(limit);
      return { orders: await summarise(bakery, orders), count };
    },
  });
}

/** For each day of a month that has orders, how many of them are not cancelled. */
export function useDueCounts(month: Day) {
  const { repository } = useBakery();
  return useQuery({
    queryKey: ['orders', 'month', month],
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
  const { repository } = useBakery();
  return useQuery({ queryKey: ['orders', 'open'], queryFn: () => repository.listOpenOrders() });
}

const openingQuery = ({ repository }: Bakery, id: string) =>
  queryOptions({ queryKey: ['orders', 'opening', id], queryFn: () => repository.getOrder(id) });

/** Reads an order ahead of its editor, which can then open without a blank frame. */
export function useReadAhead() {
  const bakery = useBakery();
  return (id: string) => bakery.client.prefetchQuery(openingQuery(bakery, id));
}

/** An order as it stood when this editor opened. */
export function useSavedOrder(id: string) {
  const bakery = useBakery();
  return useQuery({
    queryKey: ['savedOrder', id, useId()],
    queryFn: () => bakery.repository.getOrder(id),
    initialData: () => bakery.client.getQueryData(openingQuery(bakery, id).queryKey),
    gcTime: 0,
  });
}

/** Goes through saving an order, and keeps none of it. */
export function useRehearsedSave(order: OrderDraft) {
  const { repository } = useBakery();
  useEffect(() => void repository.rehearseOrder(order), [repository, order]);
}
