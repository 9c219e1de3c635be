import { useQuery } from '@tanstack/react-query';
import { useBakery } from './bakery';

export function useStockHistory(itemId: string) {
  const { repository } = useBakery();
  return useQuery({
    queryKey: ['stockHistory', itemId],
    queryFn: () => repository.getStockHistory(itemId),
  });
}
