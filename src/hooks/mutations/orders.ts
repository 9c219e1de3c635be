import type { OrderDraft } from '@/domain/records';
import type { Release } from '@/services/repository/orders';
import { catalogKeys } from '../queries/catalog';
import { orderKeys } from '../queries/orders';
import { stockKeys } from '../queries/stock';
import { taskKeys } from '../queries/tasks';
import { useWrite } from './useWrite';

export type { Release };

const touched = {
  invalidates: [orderKeys.lists, catalogKeys.items, stockKeys.all, taskKeys.lists],
};

export const useSaveOrder = (id: string | null) =>
  useWrite(
    (repository, { draft, release }: { draft: OrderDraft; release: Release }) =>
      id === null ? repository.createOrder(draft) : repository.updateOrder(id, draft, release),
    touched,
  );

export const useDeleteOrder = () =>
  useWrite(
    (repository, { id, release }: { id: string; release: Release }) =>
      repository.deleteOrder(id, release),
    touched,
  );
