import type { Query } from '@tanstack/react-query';
import { useMemo } from 'react';
import { afterPaint } from './afterPaint';
import { useBakery, type Bakery } from './bakery';
import { catalogQuery, heldItems, heldRecipes, type HeldList } from './catalog';
import { settingsQuery } from './settings';

export { InUse, type OrderName, type Users } from '@/services/repository/users';
export type { Release } from '@/services/repository/orders';

const STOCK = ['catalog', 'stockHistory'];
const PRICES = [...STOCK, 'orders'];
const RECIPES = ['catalog', 'orders'];
const ORDERS = [...PRICES, 'items', 'tasks'];
const EVERYTHING = [...ORDERS, 'recipes', 'settings'];

function createWrites(bakery: Bakery) {
  const { client, repository } = bakery;

  async function markStale(topics: string[]) {
    const predicate = ({ queryKey }: Query) => topics.some((topic) => topic === queryKey[0]);
    // A read that began before the write must not be taken for a fresh one.
    await client.cancelQueries({ predicate });
    // A list that is out of use is dropped, so it cannot come back with old figures.
    client.removeQueries({
      type: 'inactive',
      predicate: (query) => predicate(query) && query.queryKey.length > 1,
    });
    await client.invalidateQueries({ predicate, refetchType: 'none' });
    afterPaint(() =>
      client.refetchQueries({ predicate, type: 'active', stale: true }, { cancelRefetch: false }),
    );
  }

  /** `catchUp` loads what the next screen may start a form from; the rest follows a paint later. */
  const write =
    <Args extends unknown[], Result>(
      call: (...args: Args) => Promise<Result>,
      topics: string[],
      catchUp?: () => Promise<unknown>,
    ) =>
    async (...args: Args) => {
      const result = await call(...args);
      await markStale(topics);
      // The write stands even if this read fails, and must not be reported as undone.
      await catchUp?.().catch(() => {});
      return result;
    };

  const loadCatalog = () => client.fetchQuery(catalogQuery(bakery));
  const loadSettings = () => client.fetchQuery(settingsQuery(bakery));

  /** A write to one row of a held list: the row whose id it is given or, for a new one, returns. */
  const writeRow = <Args extends [string | null, ...unknown[]], Result extends string | void>(
    list: HeldList,
    call: (...args: Args) => Promise<Result>,
    topics: string[],
  ) =>
    write(
      async (...args: Args) => {
        const result = await call(...args);
        await list.reload(bakery, String(args[0] ?? result)).catch(() => markStale([list.topic]));
        return result;
      },
      topics,
      loadCatalog,
    );

  return {
    saveItem: writeRow(heldItems, repository.saveItem, PRICES),
    deleteItem: writeRow(heldItems, repository.deleteItem, STOCK),
    adjustStock: writeRow(heldItems, repository.adjustStock, STOCK),
    saveRecipe: writeRow(heldRecipes, repository.saveRecipe, RECIPES),
    deleteRecipe: writeRow(heldRecipes, repository.deleteRecipe, RECIPES),
    createOrder: write(repository.createOrder, ORDERS),
    updateOrder: write(repository.updateOrder, ORDERS),
    deleteOrder: write(repository.deleteOrder, ORDERS),
    saveTask: write(repository.saveTask, ['tasks']),
    deleteTask: write(repository.deleteTask, ['tasks']),
    generateTasks: write(repository.generateTasks, ['tasks']),
    saveSettings: write(repository.saveSettings, ['settings'], loadSettings),
    replaceData: write(repository.replaceData, EVERYTHING, () => loadSettings().then(loadCatalog)),
  };
}

/** The repository's writes, each followed by a refresh of what it made stale. */
export function useWrites() {
  const bakery = useBakery();
  return useMemo(() => createWrites(bakery), [bakery]);
}
