import type { AdjustReason, ItemDraft } from '@/domain/records';
import { catalogKeys } from '../queries/catalog';
import { stockKeys } from '../queries/stock';
import { useWrite } from './useWrite';

export { InUse, type OrderName, type Users } from '@/services/repository/users';

const touched = { awaits: [catalogKeys.items], invalidates: [stockKeys.all] };

export const useSaveItem = (id: string | null) =>
  useWrite((repository, draft: ItemDraft) => repository.saveItem(id, draft), touched);

export const useDeleteItem = () =>
  useWrite((repository, id: string) => repository.deleteItem(id), touched);

export const useAdjustStock = (id: string) =>
  useWrite(
    (repository, { delta, reason }: { delta: number; reason: AdjustReason }) =>
      repository.adjustStock(id, delta, reason),
    touched,
  );
