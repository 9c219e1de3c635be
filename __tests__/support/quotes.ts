import { byId } from '@/domain/catalog';
import { standingCost } from '@/domain/costing';
import { quoteOrder } from '@/domain/quote';

const catalogOf = async (bakery) => ({
  items: byId(await bakery.listItems()),
  recipes: byId(await bakery.listRecipes()),
});

/** What the editor shows for a draft, which may be an edit of the order `id`. */
export const quote = async (bakery, draft, id) =>
  quoteOrder(draft, id ? await bakery.getOrder(id) : null, await catalogOf(bakery));

/** What the lists show for a stored order. */
export const listed = async (bakery, id) =>
  standingCost(await bakery.getOrder(id), await catalogOf(bakery));
