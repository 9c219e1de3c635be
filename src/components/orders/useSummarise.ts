import { summaryOf } from '@/domain/orderSummary';
import type { FullOrder } from '@/domain/records';
import { useCatalog } from '@/hooks/queries/catalog';

export function useSummarise(now: Date) {
  const catalog = useCatalog();
  return (order: FullOrder) => summaryOf(order, catalog, now);
}
