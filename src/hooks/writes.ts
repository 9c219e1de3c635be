import { useMemo } from 'react';
import { useBakery, type Bakery } from './bakery';

export { InUse, type OrderName, type Users } from '@/services/repository/users';
export type { Release } from '@/services/repository/orders';

const STOCK = ['items', 'catalog', 'stockHistory'];
const ORDERS = [...STOCK, 'orders', 'tasks'];
const PRICES = [...STOCK, 'orders'];
const RECIPES = ['recipes', 'catalog', 'orders'];
const EVERYTHING = [...ORDERS, 'recipes', 'settings'];

function createWrites({ client, repository }: Bakery) {
  async function refresh(topics: string[]) {
    const stale = {
      predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
        topics.some((topic) => topic === queryKey[0]),
    };
    // A read that began before the write must not be taken for a fresh one.
    await client.cancelQueries(stale);
    // A list that is out of sight is dropped, so it cannot come back with old figures.
    client.removeQueries({
      type: 'inactive',
      predicate: (query) => stale.predicate(query) && query.queryKey.length > 1,
    });
    await client.invalidateQueries(stale);
  }

  /** With `wait`, the call ends only once the screens have the new data. */
  const write =
    <Args extends unknown[], Result>(
      call: (...args: Args) => Promise<Result>,
      topics: string[],
      wait = false,
    ) =>
    async (...args: Args) => {
      const result = await call(...args);
      const refreshed = refresh(topics);
      if (wait) await refreshed;
      return result;
    };

  return {
    saveItem: write(repository.saveItem, PRICES, true),
    deleteItem: write(repository.deleteItem, STOCK),
    adjustStock: write(repository.adjustStock, STOCK),
    saveRecipe: write(repository.saveRecipe, RECIPES, true),
    deleteRecipe: write(repository.deleteRecipe, RECIPES),
    createOrder: write(repository.createOrder, ORDERS),
    updateOrder: write(repository.updateOrder, ORDERS),
    setStatus: write(repository.setStatus, ORDERS),
    deleteOrder: write(repository.deleteOrder, ORDERS),
    saveTask: write(repository.saveTask, ['tasks']),
    deleteTask: write(repository.deleteTask, ['tasks']),
    generateTasks: write(repository.generateTasks, ['tasks']),
    saveSettings: write(repository.saveSettings, ['settings'], true),
    replaceData: write(repository.replaceData, EVERYTHING, true),
  };
}

/** The repository's writes, each followed by a refresh of what it made stale. */
export function useWrites() {
  const bakery = useBakery();
  return useMemo(() => createWrites(bakery), [bakery]);
}
