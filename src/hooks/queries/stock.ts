import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { dayOf, type Day } from '@/domain/days';
import { shoppingList } from '@/domain/shopping';
import type { Repository } from '@/services/repository';
import { useToday } from '../useNow';
import { useRepository } from '../useRepository';
import { useItems } from './catalog';

const FIRST_MOVEMENTS = 10;
const MORE_MOVEMENTS = 30;

export const stockKeys = {
  all: ['stock'],
  movements: (itemId: string) => ['stock', 'movements', itemId],
  holders: (itemId: string) => ['stock', 'holders', itemId],
  toBeMade: (today: Day) => ['stock', 'toBeMade', today],
} as const;

const pageSizeAt = (offset: number) => (offset === 0 ? FIRST_MOVEMENTS : MORE_MOVEMENTS);

export function useMovements(itemId: string) {
  const repository = useRepository();
  return useInfiniteQuery({
    queryKey: stockKeys.movements(itemId),
    initialPageParam: 0,
    async queryFn({ pageParam: offset }) {
      const size = pageSizeAt(offset);
      const rows = await repository.listMovements(itemId, size + 1, offset);
      return { movements: rows.slice(0, size), next: rows.length > size ? offset + size : null };
    },
    getNextPageParam: (page) => page.next,
  });
}

const holdersQuery = (repository: Repository, itemId: string) =>
  queryOptions({
    queryKey: stockKeys.holders(itemId),
    queryFn: () => repository.listHolders(itemId),
  });

/** The undelivered orders that hold an item. */
export const useHolders = (itemId: string) => useQuery(holdersQuery(useRepository(), itemId));

export function useFetchHolders() {
  const repository = useRepository();
  const client = useQueryClient();
  return (itemId: string) => client.fetchQuery(holdersQuery(repository, itemId));
}

export function useToBeMade() {
  const repository = useRepository();
  return useQuery({
    queryKey: stockKeys.toBeMade(dayOf(useToday())),
    queryFn: () => repository.listToBeMade(),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

/** The lines are undefined until the orders are read. */
export function useShoppingList(upTo?: Day) {
  const query = useToBeMade();
  const items = useItems();
  const orders = query.data;
  return {
    query,
    lines: useMemo(() => orders && shoppingList(items, orders, upTo), [items, orders, upTo]),
  };
}
