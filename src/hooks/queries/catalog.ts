import { queryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { byId, type Catalog } from '@/domain/catalog';
import type { Repository } from '@/services/repository';
import { useRepository } from '../useRepository';
import { useLoaded } from './useLoaded';

export const catalogKeys = {
  all: ['catalog'],
  items: ['catalog', 'items'],
  recipes: ['catalog', 'recipes'],
} as const;

const collator = new Intl.Collator();
const byName = <Row extends { name: string }>(rows: Row[]) =>
  rows.sort((a, b) => collator.compare(a.name, b.name));

export const readItems = async (repository: Repository) => byName(await repository.listItems());
export const readRecipes = async (repository: Repository) => byName(await repository.listRecipes());

export const itemsQuery = (repository: Repository) =>
  queryOptions({
    queryKey: catalogKeys.items,
    queryFn: () => readItems(repository),
    gcTime: Infinity,
  });

export const recipesQuery = (repository: Repository) =>
  queryOptions({
    queryKey: catalogKeys.recipes,
    queryFn: () => readRecipes(repository),
    gcTime: Infinity,
  });

export const useItems = () => useLoaded(itemsQuery(useRepository()));
export const useRecipes = () => useLoaded(recipesQuery(useRepository()));

export function useCatalog(): Catalog {
  const itemList = useItems();
  const recipeList = useRecipes();
  const items = useMemo(() => byId(itemList), [itemList]);
  const recipes = useMemo(() => byId(recipeList), [recipeList]);
  return useMemo(() => ({ items, recipes }), [items, recipes]);
}
