import { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { openBakery } from '@/services/openBakery';
import { createQueue, type Queue } from '@/services/queue';
import type { Repository } from '@/services/repository';
import { useProvided } from './provided';

export interface Bakery {
  repository: Repository;
  client: QueryClient;
  /** Refreshes take turns, or a late one could put back what another had replaced. */
  refreshInTurn: Queue;
}

export async function connect(): Promise<Bakery> {
  // Data changes only through this app's writes, and each write says what it made stale.
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
  return { client, refreshInTurn: createQueue(), repository: await openBakery() };
}

export const BakeryContext = createContext<Bakery | null>(null);

export const useBakery = () => useProvided(BakeryContext);
