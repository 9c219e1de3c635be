import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';
import { byId } from '@/domain/catalog';
import { useBakery, type Bakery } from './bakery';

const collator = new Intl.Collator();
const byName = <Row extends { name: string }>(rows: Row[]) =>
  rows.sort((a, b) => collator.compare(a.name, b.name));

const itemsQuery = ({ repository }: Bakery) =>
  queryOptions({
    queryKey: ['items'],
    queryFn: async () => byName(await repository.listItems()),
    gcTime: Infinity,
  });

const recipesQuery = ({ repository }: Bakery) =>
  queryOptions({
    queryKey: ['recipes'],
    queryFn: async () => byName(await repository.listRecipes()),
    gcTime: Infinity,
  });

/** Items and recipes reach the screens together, so a recipe never names an unknown item. */
export const catalogQuery = (bakery: Bakery) =>
  queryOptions({
    queryKey: ['catalog'],
    async queryFn() {
      const [recipeList, itemList] = await Promise.all([
        bakery.client.fetchQuery(recipesQuery(bakery)),
        bakery.client.fetchQuery(itemsQuery(bakery)),
      ]);
      return { itemList, recipeList, items: byId(itemList), recipes: byId(recipeList) };
    },
    structuralSharing: false,
    gcTime: Infinity,
  });

/** Reads one recipe again, which is far quicker than reading the lines of them all. */
export async function reloadRecipe(bakery: Bakery, id: string) {
  const query = recipesQuery(bakery);
  const others = (await bakery.client.fetchQuery(query)).filter((recipe) => recipe.id !== id);
  const stored = await bakery.repository.listRecipes([id]);
  bakery.client.setQueryData(query.queryKey, byName([...others, ...stored]));
}

/** Loaded before the first screen shows, so it never suspends. */
export const useCatalog = () => useSuspenseQuery(catalogQuery(useBakery())).data;
