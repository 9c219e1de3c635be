import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { OrderDraft } from '@/domain/drafts';
import type { OrderChoices } from '@/domain/orderLife';
import { catalogKeys } from '../queries/catalog';
import { orderKeys, placeOrder } from '../queries/orders';
import { settingsKey, useSettings } from '../queries/settings';
import { stockKeys } from '../queries/stock';
import { taskKeys } from '../queries/tasks';
import { useWrite } from './useWrite';

const STOCK = [catalogKeys.items, stockKeys.all];

/** Creates the order where `id` is null. */
export function useSaveOrder(id: string | null) {
  const client = useQueryClient();
  const invalidates: QueryKey[] = [orderKeys.others, ...STOCK];
  if (id !== null) invalidates.push(taskKeys.lists);
  if (!useSettings().rateGiven) invalidates.push(settingsKey);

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
    () => ({ invalidates }),
  );
}

export const useDeleteOrder = () =>
  useWrite(
    (repository, { id, choices }: { id: string; choices: OrderChoices }) =>
      repository.deleteOrder(id, choices),
    () => ({ invalidates: [orderKeys.lists, ...STOCK, taskKeys.lists] }),
  );
