import { queryOptions } from '@tanstack/react-query';
import { byId, type Catalog } from '@/domain/catalog';
import type { Repository } from '@/services/repository';
import { useBakery, type Bakery } from './bakery';
import { useHeld } from './held';

const collator = new Intl.Collator();
const byName = <Row extends { name: string }>(rows: Row[]) =>
  rows.sort((a, b) => collator.compare(a.name, b.name));

/** A table that is held in memory, in the order of its names. */
function heldList<Row extends { id: string; name: string }>(
  topic: string,
  read: (repository: Repository, ids?: string[]) => Promise<Row[]>,
) {
  const query = ({ repository }: Bakery) =>
    queryOptions({
      queryKey: [topic],
      queryFn: async () => byName(await read(repository)),
      gcTime: Infinity,
    });

  async function load(bakery: Bakery) {
    const rows = await bakery.client.fetchQuery(query(bakery));
    // In the cache's copy an unchanged row is the same object, so its line is not redrawn.
    return bakery.client.getQueryData<Row[]>([topic]) ?? rows;
  }

  /** Reads one row again, which is far quicker than reading them all. */
  async function reload(bakery: Bakery, id: string) {
    const others = (await load(bakery)).filter((row) => row.id !== id);
    const stored = await read(bakery.repository, [id]);
    bakery.client.setQueryData([topic], byName([...others, ...stored]));
  }

  return { topic, query, load, reload };
}

export type HeldList = Pick<ReturnType<typeof heldList>, 'topic' | 'reload'>;

export const heldItems = heldList('items', (repository, ids) => repository.listItems(ids));
export const heldRecipes = heldList('recipes', (repository, ids) => repository.listRecipes(ids));

/** Items and recipes reach the screens together, so a recipe never names an unknown item. */
export const catalogQuery = (bakery: Bakery) =>
  queryOptions({
    queryKey: ['catalog'],
    async queryFn() {
      const [recipeList, itemList] = await Promise.all([
        heldRecipes.load(bakery),
        heldItems.load(bakery),
      ]);
      return { itemList, recipeList, items: byId(itemList), recipes: byId(recipeList) };
    },
    structuralSharing: false,
    gcTime: Infinity,
  });

/** The catalog for costing. Its stock may be behind, so saving an order does not hold it up. */
export const loadPrices = (bakery: Bakery): Promise<Catalog> =>
  bakery.client.fetchQuery({
    queryKey: ['prices'],
    queryFn: () => bakery.client.fetchQuery(catalogQuery(bakery)),
    structuralSharing: false,
  });

/** Loaded before the first screen shows, so it never suspends. */
export const useItemList = () => useHeld(heldItems.query(useBakery()));

/** Suspends only just after start-up, while the recipes are first read. */
export const useCatalog = () => useHeld(catalogQuery(useBakery()));
