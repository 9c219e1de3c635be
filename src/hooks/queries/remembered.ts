import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { recall, remember } from '@/services/device/remembered';

export const REMEMBERED = ['inventoryFilter', 'calendarDay'] as const;
type Choice = (typeof REMEMBERED)[number];

export const rememberedQuery = (choice: Choice) =>
  queryOptions({
    queryKey: ['remembered', choice],
    queryFn: () => recall(choice),
    gcTime: Infinity,
  });

export const useRemembered = (choice: Choice) => useQuery(rememberedQuery(choice)).data;

export function useRemember(choice: Choice) {
  const client = useQueryClient();
  return useCallback(
    (value: string) => {
      client.setQueryData(rememberedQuery(choice).queryKey, value);
      void remember(choice, value);
    },
    [client, choice],
  );
}
