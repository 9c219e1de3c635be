import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { recall, remember } from '@/services/device/remembered';

export const REMEMBERED = [
  'inventoryFilter',
  'calendarDay',
  'exportedOn',
  'unexportedSince',
] as const;
type Choice = (typeof REMEMBERED)[number];

export const rememberedQuery = (choice: Choice) =>
  queryOptions({
    queryKey: ['remembered', choice],
    queryFn: () => recall(choice),
    gcTime: Infinity,
  });

export const useRemembered = (choice: Choice) => useQuery(rememberedQuery(choice)).data;

export function setRemembered(client: QueryClient, choice: Choice, value: string) {
  client.setQueryData(rememberedQuery(choice).queryKey, value);
  void remember(choice, value);
}

export function useRemember(choice: Choice) {
  const client = useQueryClient();
  return useCallback((value: string) => setRemembered(client, choice, value), [client, choice]);
}
