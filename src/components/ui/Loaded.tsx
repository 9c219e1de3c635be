import type { UseQueryResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Failure, NotFound } from './ErrorScreen';
import { layout } from './layout';

interface Props<Row> {
  query: UseQueryResult<Row | null>;
  home: Href;
  children: (row: Row) => ReactNode;
}

/** Holds an editor back until its record is read. */
export function Loaded<Row>({ query, home, children }: Props<Row>) {
  if (query.data) return children(query.data);
  if (query.error) return <Failure kind="read" error={query.error} retry={query.refetch} />;
  return query.data === null ? <NotFound home={home} /> : <View style={layout.page} />;
}
