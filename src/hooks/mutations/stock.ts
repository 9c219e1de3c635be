import type { AdjustReason } from '@/domain/records';
import type { Adjusting, PacksBought, Receipt } from '@/services/repository/stock';
import { catalogKeys } from '../queries/catalog';
import { stockKeys } from '../queries/stock';
import { useWrite } from './useWrite';

export type { Adjusting, PacksBought, Receipt };

interface Adjustment extends Adjusting {
  itemId: string;
  delta: number;
  reason: AdjustReason;
}

const touched = (itemId: string) => ({
  awaits: [catalogKeys.items],
  invalidates: [stockKeys.movements(itemId)],
});

export const useAdjustStock = () =>
  useWrite(
    (repository, { itemId, delta, reason, ...adjusting }: Adjustment) =>
      repository.adjustStock(itemId, delta, reason, adjusting),
    ({ itemId }) => touched(itemId),
  );

export const useBuyPacks = () =>
  useWrite(
    (repository, bought: PacksBought) => repository.buyPacks(bought),
    ({ itemId }) => touched(itemId),
  );

export const useUndoPurchase = () =>
  useWrite(
    (repository, receipt: Receipt) => repository.undoPurchase(receipt),
    ({ itemId }) => touched(itemId),
  );
