import { useQueryClient } from '@tanstack/react-query';
import type { OrderDraft } from '@/domain/drafts';
import type { OrderChoices } from '@/domain/orderLife';
import { catalogKeys } from '../queries/catalog';
import { orderKeys, placeOrder } from '../queries/orders';
import { settingsKey } from '../queries/settings';
import { stockKeys } from '../queries/stock';
import { taskKeys } from '../queries/tasks';
import { useWrite } from './useWrite';

const STOCK_AND_TASKS = [catalogKeys.items, stockKeys.all, taskKeys.lists];

/** Creates the order where `id` is null. */
export function useSaveOrder(id: string | null) {
  const client = useQueryClient();
  return useWrite(
    async (repository, { draft, choices }: { draft: OrderDraft; choices: OrderChoices }) => {
      const savedId = await (id === null
        ? repository.createOrder(draft)
        : repository.updateOrder(id, draft, choices));
      // The save stands even if this read fails, and must not be reported as undone.
      const order = await repository.getOrder(savedId).catch(() => null);
      if (order) placeOrder(client, order);
      else void client.invalidateQueries({ queryKey: orderKeys.spans });
      return savedId;
    },
    () => ({ invalidates: [orderKeys.others, settingsKey, ...STOCK_AND_TASKS] }),
  );
}

export const useDeleteOrder = () =>
  useWrite(
    (repository, { id, choices }: { id: string; choices: OrderChoices }) =>
      repository.deleteOrder(id, choices),
    () => ({ invalidates: [orderKeys.lists, ...STOCK_AND_TASKS] }),
  );
