import memoize from 'lodash/memoize';
import { useMemo } from 'react';
import { summaryOf } from '@/domain/orderSummary';
import type { FullOrder } from '@/domain/records';
import { useCatalog } from '@/hooks/queries/catalog';

/** Costs each order once, until the items, the recipes or the time change. */
export function useSummarise(now: Date) {
  const catalog = useCatalog();
  return useMemo(
    () => memoize((order: FullOrder) => summaryOf(order, catalog, now)),
    [catalog, now],
  );
}
