import { withIngredients } from '@/domain/assemble';
import { byId, type Catalog } from '@/domain/catalog';
import { sheetLines } from '@/domain/costing';
import type { OrderDraft } from '@/domain/drafts';
import type { SavedOrder } from '@/domain/orderLife';
import type { Item } from '@/domain/records';
import { distinct, existing, together, type Context } from './context';

/** Every item, or those with the given ids. */
export const listItems = ({ tables }: Context, ids?: string[]): Promise<Item[]> =>
  tables.find('items', { where: { id: ids } });

export const findItems = async (context: Context, ids: (string | null)[]) =>
  byId(await listItems(context, distinct(ids)));

/** Every recipe, or those with the given ids. */
export const listRecipes = async ({ tables }: Context, ids?: string[]) =>
  withIngredients(
    ...(await together(
      tables.find('recipes', { where: { id: ids } }),
      tables.find('recipeLines', {
        where: { recipeId: ids },
        fields: ['recipeId', 'itemId', 'qty', 'unit', 'measure'],
      }),
    )),
  );

/** The recipes and items that some orders use, or did when they were stored. */
export async function catalogFor(
  context: Context,
  drafts: Pick<OrderDraft, 'cakes' | 'materials'>[],
  stored: SavedOrder[],
): Promise<Catalog> {
  const recipeIds = distinct(drafts.flatMap(({ cakes }) => cakes.map((cake) => cake.recipeId)));
  const recipes = byId(await listRecipes(context, recipeIds));
  const needed = [
    ...recipeIds.flatMap((id) => existing(recipes.get(id)).lines),
    ...drafts.flatMap(({ materials }) => materials),
  ].map(({ itemId }) => itemId);
  const earlier = stored.flatMap(({ costSheet, holdings, writtenOff }) => [
    ...sheetLines(costSheet).map(({ itemId }) => itemId),
    ...holdings.keys(),
    ...writtenOff.keys(),
  ]);

  const items = await findItems(context, [...needed, ...earlier]);
  for (const id of needed) existing(items.get(id));
  return { recipes, items };
}
