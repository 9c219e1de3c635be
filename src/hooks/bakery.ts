import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { openBakery } from '@/services/openBakery';
import type { Repository } from '@/services/repository';

export interface Bakery {
  repository: Repository;
  client: QueryClient;
}

export async function connect(): Promise<Bakery> {
  // Data changes only through this app's writes, and each write says what it made stale.
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
  return { client, repository: await openBakery() };
}

export const BakeryContext = createContext<Bakery | null>(null);

export function provided<Value>(value: Value | null): Value {
  if (value === null) throw new Error('Used outside its provider');
  return value;
}

export const useBakery = () => provided(use(BakeryContext));
