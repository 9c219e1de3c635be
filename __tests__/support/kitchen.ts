import { dump, newBakery, stockOf, STORAGES } from './bakery';
import { anItem, anOrder, aRecipe, cake, flourAndSponge, line } from './drafts';
import { listed } from './quotes';

export const march = (day, clock = '12:00') =>
  `2027-03-${String(day).padStart(2, '0')}T${clock}:00.000Z`;

/** A bakery on 11 March, with a kilo of flour and a sponge that takes half of it. */
export async function newKitchen(storage) {
  let now = march(11, '10:00');
  const bakery = await newBakery(storage, () => new Date(now));
  const { flour, sponge } = await flourAndSponge(bakery);
  return {
    bakery,
    flour,
    sponge,
    turnTo: (day) => (now = march(day, '10:00')),
    order: (fields, factor) =>
      bakery.createOrder(anOrder([cake(sponge, factor)], { dueAt: march(20), ...fields })),
    async edit(id, change, choices) {
      const saved = await bakery.getOrder(id);
      return bakery.updateOrder(
        id,
        { ...saved, ...(typeof change === 'function' ? change(saved) : change) },
        choices,
      );
    },
    setFlour: (fields) => bakery.updateItem(flour, anItem({ stock: undefined, ...fields })),
    setSponge: (grams, fields, answers) =>
      bakery.updateRecipe(
        sponge,
        aRecipe(
          [grams].flat().map((qty) => line(flour, qty)),
          fields,
        ),
        answers,
      ),
    stock: (id = flour) => stockOf(bakery, id),
    cost: async (id) => Number((await listed(bakery, id)).total.toFixed(6)),
    moves: async (id = flour) =>
      (await dump(bakery)).stockMovements
        .filter(({ itemId }) => itemId === id)
        .map(({ reason, delta }) => [reason, delta]),
  };
}

/** One contract: a test that gets a new kitchen on each storage. */
export const kitchenTest = (name, body) =>
  Object.keys(STORAGES).forEach((storage) =>
    test(`${name} (${storage})`, async () => body(await newKitchen(storage))),
  );
