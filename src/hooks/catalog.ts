import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';
import { byId } from '@/domain/catalog';
import { useBakery, type Bakery } from './bakery';

const collator = new Intl.Collator();
const byName = <Row extends { name: string }>(rows: Row[]) =>
  rows.sort((a, b) => collator.compare(a.name, b.name));

/** Items and recipes reach the screens together, so a recipe never names an unknown item. */
export const catalogQuery = ({ client, repository }: Bakery) =>
  queryOptions({
    queryKey: ['catalog'],
    structuralSharing: false,
    async queryFn() {
      const [recipeList, itemList] = await Promise.all([
        client.fetchQuery({
          queryKey: ['recipes'],
          gcTime: Infinity,
          queryFn: async () => byName(await repository.listRecipes()),
        }),
        client.fetchQuery({
          queryKey: ['items'],
          gcTime: Infinity,
          queryFn: async () => byName(await repository.listItems()),
        }),
      ]);
      return { itemList, recipeList, items: byId(itemList), recipes: byId(recipeList) };
    },
    gcTime: Infinity,
  });

/** Loaded before the first screen shows, so it never suspends. */
export const useCatalog = () => useSuspenseQuery(catalogQuery(useBakery())).data;
