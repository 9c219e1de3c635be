import { useQueryClient } from '@tanstack/react-query';
import { catalogKeys, readItems, readRecipes } from '../queries/catalog';
import { orderKeys } from '../queries/orders';
import { settingsKey } from '../queries/settings';
import { stockKeys } from '../queries/stock';
import { taskKeys } from '../queries/tasks';
import { useRepository } from '../useRepository';

/** For when all the data has been replaced. It never fails, since the write stands regardless. */
export function useReloadAll() {
  const repository = useRepository();
  const client = useQueryClient();

  return async () => {
    const catalog = await Promise.all([readItems(repository), readRecipes(repository)]).catch(
      () => null,
    );
    // In one step, so that no screen sees an order or a recipe whose items are gone.
    if (catalog) {
      client.setQueryData(catalogKeys.items, catalog[0]);
      client.setQueryData(catalogKeys.recipes, catalog[1]);
    } else {
      void client.resetQueries({ queryKey: catalogKeys.all });
    }
    for (const queryKey of [orderKeys.lists, stockKeys.all, taskKeys.lists]) {
      void client.resetQueries({ queryKey });
    }
    await client.invalidateQueries({ queryKey: settingsKey });
  };
}
