import { byId } from '@/domain/catalog';
import { standingCost } from '@/domain/orderLife';
import { quoteOrder } from '@/domain/quote';
import { shoppingList } from '@/domain/shopping';
import { nowOf } from './bakery';

export const catalogOf = async (bakery) => ({
  items: byId(await bakery.listItems()),
  recipes: byId(await bakery.listRecipes()),
});

/** What the editor shows for a draft, which may be an edit of the order `id`. */
export const quote = async (bakery, draft, id, choices) =>
  quoteOrder(draft, {
    saved: id ? await bakery.getOrder(id) : null,
    catalog: await catalogOf(bakery),
    toBeMade: await bakery.listToBeMade(),
    now: nowOf(bakery),
    choices,
  });

/** What the editor shows for a stored order. */
export const opened = async (bakery, id) => quote(bakery, await bakery.getOrder(id), id);

/** What the lists show for a stored order. */
export const listed = async (bakery, id) =>
  standingCost(await bakery.getOrder(id), await catalogOf(bakery), nowOf(bakery));

export const shopping = async (bakery, upTo) =>
  shoppingList(await bakery.listItems(), await bakery.listToBeMade(), upTo);
