import type { OrderDraft } from '@/domain/drafts';
import type { OrderChoices } from '@/domain/orderLife';
import { catalogKeys } from '../queries/catalog';
import { orderKeys } from '../queries/orders';
import { settingsKey } from '../queries/settings';
import { stockKeys } from '../queries/stock';
import { taskKeys } from '../queries/tasks';
import { useWrite } from './useWrite';

const touched = () => ({
  invalidates: [orderKeys.lists, settingsKey, catalogKeys.items, stockKeys.all, taskKeys.lists],
});

/** Creates the order where `id` is null. */
export const useSaveOrder = (id: string | null) =>
  useWrite(
    (repository, { draft, choices }: { draft: OrderDraft; choices: OrderChoices }) =>
      id === null ? repository.createOrder(draft) : repository.updateOrder(id, draft, choices),
    touched,
  );

export const useDeleteOrder = () =>
  useWrite(
    (repository, { id, choices }: { id: string; choices: OrderChoices }) =>
      repository.deleteOrder(id, choices),
    touched,
  );
