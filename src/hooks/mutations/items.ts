import type { ItemDraft } from '@/domain/drafts';
import { catalogKeys } from '../queries/catalog';
import { orderKeys } from '../queries/orders';
import { stockKeys } from '../queries/stock';
import { useRepository } from '../useRepository';
import { useWrite } from './useWrite';

export { InUse, type Usage } from '@/services/repository/usage';

const ITEMS = { awaits: [catalogKeys.items] };

export const useCreateItem = () =>
  useWrite(
    (repository, draft: ItemDraft) => repository.createItem(draft),
    () => ITEMS,
  );

export const useCreateItems = () =>
  useWrite(
    (repository, drafts: ItemDraft[]) => repository.createItems(drafts),
    () => ITEMS,
  );

/** A count can start orders, and the weight of a cup reaches recipes and their orders. */
export const useUpdateItem = () =>
  useWrite(
    (repository, { id, draft }: { id: string; draft: ItemDraft }) =>
      repository.updateItem(id, draft),
    ({ draft }) => ({
      awaits: [draft.cupWeight ? catalogKeys.all : catalogKeys.items],
      invalidates: draft.cupWeight || draft.count ? [orderKeys.lists, stockKeys.all] : [],
    }),
  );

export const useDeleteItem = () =>
  useWrite(
    (repository, id: string) => repository.deleteItem(id),
    () => ITEMS,
  );

export const useCheckItemUnused = () => useRepository().checkItemUnused;
