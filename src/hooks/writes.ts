import type { Query } from '@tanstack/react-query';
import { useMemo } from 'react';
import { afterPaint } from './afterPaint';
import { useBakery, type Bakery } from './bakery';
import { catalogQuery, heldItems, heldRecipes, type HeldList } from './catalog';
import { settingsQuery } from './settings';

export { InUse, type OrderName, type Users } from '@/services/repository/users';
export type { Release } from '@/services/repository/orders';

// What each kind of write makes stale, by the first part of its query keys.
const STOCK = ['catalog', 'stockHistory'];
const PRICES = [...STOCK, 'prices', 'orders'];
const ORDERS = [...STOCK, 'items', 'orders', 'tasks'];
const EVERYTHING = [...ORDERS, 'prices', 'recipes', 'settings'];

const about = (topics: string[]) => (query: Query) =>
  topics.some((topic) => topic === query.queryKey[0]);

interface Refresh {
  stale: string[];
  /** Loads what the next screen may start a form from, before the write is reported. */
  catchUp?: () => Promise<unknown>;
  /** The list that the next screen shows. It is read at once, and the rest a paint after it. */
  shown?: string;
}

function createWrites(bakery: Bakery) {
  const { client, repository, refreshInTurn } = bakery;

  const refetch = (topics: string[]) =>
    client.refetchQueries(
      { predicate: about(topics), type: 'active', stale: true },
      { cancelRefetch: false },
    );

  async function refresh({ stale, catchUp, shown }: Refresh) {
    const predicate = about(stale);
    // A read that began before the write must not be taken for a fresh one.
    await client.cancelQueries({ predicate });
    // A list that is out of use is dropped, so it cannot come back with old figures.
    client.removeQueries({
      type: 'inactive',
      predicate: (query) => predicate(query) && query.queryKey.length > 1,
    });
    await client.invalidateQueries({ predicate, refetchType: 'none' });
    void refetch(shown ? [shown] : []).then(() => afterPaint(() => refetch(stale)));
    // The write stands even if this read fails, and must not be reported as undone.
    await catchUp?.().catch(() => {});
  }

  const write =
    <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>, after: Refresh) =>
    async (...args: Args) => {
      const result = await call(...args);
      await refreshInTurn(() => refresh(after));
      return result;
    };

  const loadCatalog = () => client.fetchQuery(catalogQuery(bakery));
  const loadSettings = () => client.fetchQuery(settingsQuery(bakery));

  /** A write to one row of a held list: the row whose id it is given or, for a new one, returns. */
  const writeRow =
    <Args extends [string | null, ...unknown[]], Result extends string | void>(
      list: HeldList,
      call: (...args: Args) => Promise<Result>,
      stale: string[],
    ) =>
    async (...args: Args) => {
      const result = await call(...args);
      const id = String(args[0] ?? result);
      await refreshInTurn(async () => {
        await list.reload(bakery, id).catch(() => refresh({ stale: [list.topic] }));
        await refresh({ stale, catchUp: loadCatalog });
      });
      return result;
    };

  const orders = { stale: ORDERS, shown: 'orders' };
  const tasks = { stale: ['tasks'], shown: 'tasks' };

  return {
    saveItem: writeRow(heldItems, repository.saveItem, PRICES),
    deleteItem: writeRow(heldItems, repository.deleteItem, STOCK),
    adjustStock: writeRow(heldItems, repository.adjustStock, STOCK),
    saveRecipe: writeRow(heldRecipes, repository.saveRecipe, PRICES),
    deleteRecipe: writeRow(heldRecipes, repository.deleteRecipe, PRICES),
    createOrder: write(repository.createOrder, orders),
    updateOrder: write(repository.updateOrder, orders),
    deleteOrder: write(repository.deleteOrder, orders),
    saveTask: write(repository.saveTask, tasks),
    deleteTask: write(repository.deleteTask, tasks),
    generateTasks: write(repository.generateTasks, { stale: ['tasks'] }),
    saveSettings: write(repository.saveSettings, { stale: ['settings'], catchUp: loadSettings }),
    replaceData: write(repository.replaceData, {
      stale: EVERYTHING,
      catchUp: () => loadSettings().then(loadCatalog),
    }),
  };
}

/** The repository's writes, each followed by a refresh of what it made stale. */
export function useWrites() {
  const bakery = useBakery();
  return useMemo(() => createWrites(bakery), [bakery]);
}
