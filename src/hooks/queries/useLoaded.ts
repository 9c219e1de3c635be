import {
  useSuspenseQuery,
  type QueryKey,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query';

/** A query's data. A failed refetch throws, where react-query would go on showing old figures. */
export function useLoaded<Data, Key extends QueryKey>(
  options: UseSuspenseQueryOptions<Data, Error, Data, Key>,
) {
  const query = useSuspenseQuery(options);
  if (query.error && !query.isFetching) throw query.error;
  return query.data;
}
