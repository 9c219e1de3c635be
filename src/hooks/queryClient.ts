import { QueryClient } from '@tanstack/react-query';

// Data changes only through this app's mutations, and each says what it made stale. A list that is
// out of use is dropped, so that it cannot come back with old figures.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
