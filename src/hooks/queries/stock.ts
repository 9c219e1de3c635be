import { useQuery } from '@tanstack/react-query';
import { useRepository } from '../useRepository';

export const stockKeys = {
  all: ['stock'],
  history: (itemId: string) => ['stock', 'history', itemId],
} as const;

export function useStockHistory(itemId: string) {
  const repository = useRepository();
  return useQuery({
    queryKey: stockKeys.history(itemId),
    queryFn: () => repository.getStockHistory(itemId),
  });
}
