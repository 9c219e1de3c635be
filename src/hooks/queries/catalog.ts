import { queryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { byId, type Catalog } from '@/domain/catalog';
import { compareNames } from '@/domain/names';
import type { Repository } from '@/services/repository';
import { useRepository } from '../useRepository';
import { useLoaded } from './useLoaded';

export const catalogKeys = {
  all: ['catalog'],
  items: ['catalog', 'items'],
  recipes: ['catalog', 'recipes'],
} as const;

const byName = <Row extends { name: string }>(rows: Row[]) =>
  rows.sort((a, b) => compareNames(a.name, b.name));

export const itemsQuery = (repository: Repository) =>
  queryOptions({
    queryKey: catalogKeys.items,
    queryFn: async () => byName(await repository.listItems()),
    gcTime: Infinity,
  });

const recipesQuery = (repository: Repository) =>
  queryOptions({
    queryKey: catalogKeys.recipes,
    queryFn: async () => byName(await repository.listRecipes()),
    gcTime: Infinity,
  });

export const useItems = () => useLoaded(itemsQuery(useRepository()));
export const useRecipes = () => useLoaded(recipesQuery(useRepository()));

// Every screen that looks records up shares one map of each list.
const maps = new WeakMap<object, Map<string, unknown>>();

function mapOf<Row extends { id: string }>(rows: Row[]) {
  if (!maps.has(rows)) maps.set(rows, byId(rows));
  return maps.get(rows) as ReadonlyMap<string, Row>;
}

export const useItemsById = () => mapOf(useItems());
export const useRecipesById = () => mapOf(useRecipes());

export function useCatalog(): Catalog {
  const items = useItemsById();
  const recipes = useRecipesById();
  return useMemo(() => ({ items, recipes }), [items, recipes]);
}
