import groupBy from 'lodash/groupBy';
import type { OrderCake } from '@/domain/records';
import { searchWords, wordsNotIn } from '@/domain/search';
import { isCancelled } from '@/domain/statuses';
import type { Where } from '../storage/storage';
import { distinct, together, type Context } from './context';
import { findOrders, idsOf, latest, listHeadings } from './orderLists';

const MAX_SEARCH_WORDS = 8;
const LINES_FOR_EACH_ORDER = 10;
const LATEST_ORDERS = 10;
// Ten years of a weekly order.
const ORDERS_OF_A_CUSTOMER = 520;

/** The ids of the orders that were last saved with such a cake. */
async function latestWith({ tables }: Context, where: Where<OrderCake>, orders: number) {
  const cakes = await tables.find('orderCakes', {
    where,
    fields: ['orderId'],
    descending: true,
    limit: orders * LINES_FOR_EACH_ORDER,
  });
  return distinct(cakes.map(({ orderId }) => orderId));
}

/** The ids of the latest orders whose customer's name holds the words. */
const latestFor = async ({ tables }: Context, contains: string[], limit: number) =>
  idsOf(
    await tables.find('orders', {
      ...latest(limit),
      where: { customerKey: { contains } },
      fields: ['id'],
    }),
  );

/** The newest order or quote with the recipe that was not cancelled. */
export async function getLastOrderOf(context: Context, recipeId: string) {
  const id = await latestWith(context, { recipeId }, LATEST_ORDERS);
  const headings = await listHeadings(context, { where: { id }, descending: true });
  const last = headings.find((order) => !isCancelled(order));
  return (last && (await findOrders(context, { where: { id: last.id } }))[0]) ?? null;
}

/** The latest orders that hold each word in their customer's name or in that of one cake. */
export async function searchOrders(context: Context, search: string, limit: number) {
  const words = searchWords(search).slice(0, MAX_SEARCH_WORDS);
  const [id, recipes] = await together(
    latestFor(context, words, limit),
    context.tables.find('recipes', { fields: ['id', 'name'] }),
  );
  const named = recipes
    .map((recipe) => ({ id: recipe.id, rest: wordsNotIn(recipe, words) }))
    .filter(({ rest }) => rest.length < words.length);

  for (const alike of Object.values(groupBy(named, ({ rest }) => rest.join(' ')))) {
    const rest = alike[0]?.rest ?? [];
    const orderId =
      rest.length > 0 ? await latestFor(context, rest, ORDERS_OF_A_CUSTOMER) : undefined;
    id.push(...(await latestWith(context, { recipeId: idsOf(alike), orderId }, limit)));
  }
  return findOrders(context, { ...latest(limit), where: { id } });
}
