export const anItem = (fields = {}) => ({
  name: 'Flour',
  kind: 'ingredient',
  baseUnit: 'g',
  packQty: 1000,
  packUnit: fields.baseUnit ?? 'g',
  packPrice: 2,
  stock: 1000,
  lowThreshold: 0,
  ...fields,
});

export const aMaterial = (fields = {}) =>
  anItem({
    name: 'Box',
    kind: 'material',
    baseUnit: 'pcs',
    packQty: 1,
    packPrice: 3,
    stock: 10,
    ...fields,
  });

export const line = (itemId, qty, unit = 'g') => ({ itemId, qty, unit });

export const aRecipe = (lines, fields = {}) => ({
  name: 'Sponge',
  baseServings: 12,
  panShape: 'round',
  panA: 20,
  panB: null,
  heightCm: 7.5,
  notes: '',
  lines,
  ...fields,
});

export const cake = (recipeId, factor = 1, size = null) => ({ recipeId, factor, size });

export const round = (panA, heightCm = null) => ({
  by: 'pan',
  panShape: 'round',
  panA,
  panB: null,
  heightCm,
});

export const anOrder = (cakes, fields = {}) => ({
  customerLabel: 'Birthday',
  dueAt: '2027-03-14T12:00:00.000Z',
  status: 'planned',
  cakes,
  materials: [],
  labourHours: 0,
  hourlyRate: 0,
  extras: [],
  salePrice: null,
  servings: null,
  notes: '',
  ...fields,
});

export const aTask = (fields = {}) => ({
  title: 'Order ribbon',
  category: 'other',
  dueAt: null,
  orderId: null,
  done: false,
  notes: '',
  ...fields,
});

/** Flour at 2.00 a kg, and a sponge that takes `grams` of it. */
export async function flourAndSponge(bakery, { grams = 500, ...item } = {}) {
  const flour = await bakery.saveItem(null, anItem(item));
  return { flour, sponge: await bakery.saveRecipe(null, aRecipe([line(flour, grams)])) };
}

/** The shelves and recipes of a three-tier cake. */
export async function tierPantry(bakery) {
  const add = (name, packQty, packPrice, stock, draft = anItem, more = {}) =>
    bakery.saveItem(null, draft({ name, packQty, packPrice, stock, ...more }));
  const flour = await add('Flour', 1000, 2, 3000);
  const butter = await add('Butter', 250, 2.6, 1000);
  const sugar = await add('Sugar', 1000, 0.79, 5000);
  const eggs = await add('Eggs', 12, 4.2, 12, anItem, { baseUnit: 'pcs' });
  const board = await add('Board', 5, 6, 5, aMaterial);
  const box = await add('Box', 1, 3.5, 2, aMaterial);
  const sponge = await bakery.saveRecipe(
    null,
    aRecipe([line(flour, 500), line(butter, 250), line(sugar, 300), line(eggs, 4, 'pcs')]),
  );
  const buttercream = await bakery.saveRecipe(
    null,
    aRecipe([line(butter, 200), line(sugar, 400)], { name: 'Buttercream' }),
  );
  return { flour, butter, sugar, eggs, board, box, sponge, buttercream };
}

export const tierOrder = ({ sponge, buttercream, board, box }, fields = {}) =>
  anOrder(
    [15, 20, 30].flatMap((cm) =>
      [sponge, buttercream].map((id) => cake(id, (cm / 20) ** 2, round(cm, 7.5))),
    ),
    {
      customerLabel: 'Three-tier wedding cake',
      materials: [
        { itemId: board, qty: 3 },
        { itemId: box, qty: 1 },
      ],
      labourHours: 6,
      hourlyRate: 18,
      extras: [
        { name: 'Delivery', kind: 'amount', value: 25 },
        { name: 'Overhead', kind: 'percent', value: 10 },
      ],
      salePrice: 263,
      servings: 60,
      ...fields,
    },
  );
