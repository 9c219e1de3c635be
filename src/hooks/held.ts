import { useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';

/** Data held in memory. A failed read throws, where react-query would go on showing the old data. */
export function useHeld<Data>(options: UseSuspenseQueryOptions<Data, Error, Data, string[]>) {
  const query = useSuspenseQuery(options);
  if (query.error && !query.isFetching) throw query.error;
  return query.data;
}
