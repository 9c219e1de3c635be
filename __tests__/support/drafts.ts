export const measure = (amount, unit, system = 'metric') => ({
  amount,
  unit,
  system,
  fraction: false,
});

/** `stock: undefined` leaves the stock as it is. */
export function anItem(fields = {}) {
  const { baseUnit = 'g', system } = fields;
  const { packQty, packUnit, stock, used, lowThreshold, ...rest } = {
    packQty: 1000,
    packUnit: baseUnit,
    stock: 1000,
    used: {},
    lowThreshold: 0,
    ...fields,
  };
  return {
    name: 'Flour',
    kind: 'ingredient',
    baseUnit,
    packMeasure: measure(packQty, packUnit, system),
    packPrice: 2,
    lowMeasure: measure(lowThreshold, baseUnit),
    cupWeight: null,
    count: stock === undefined ? undefined : { qty: stock, used },
    ...rest,
  };
}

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

export const line = (itemId, qty, unit = 'g', system) => ({
  itemId,
  measure: measure(qty, unit, system),
});

export const material = (itemId, qty, unit = 'pcs') => ({ id: '', ...line(itemId, qty, unit) });

export const aRecipe = (lines, fields = {}) => ({
  name: 'Sponge',
  baseServings: 12,
  panShape: 'round',
  panA: 20,
  panB: null,
  panUnit: 'cm',
  heightCm: 7.5,
  heightUnit: 'cm',
  isCovering: false,
  notes: '',
  lines,
  ...fields,
});

export const cake = (recipeId, factor = 1, size = null, fields = {}) => ({
  id: '',
  recipeId,
  factor,
  size,
  count: size ? 1 : factor,
  ...fields,
});

export const round = (panA, heightCm = null) => ({
  by: 'pan',
  panShape: 'round',
  panA,
  panB: null,
  panUnit: 'cm',
  heightCm,
  heightUnit: 'cm',
});

export const anOrder = (cakes, fields = {}) => ({
  customerLabel: 'Birthday',
  dueAt: '2027-03-14T12:00:00.000Z',
  status: 'planned',
  cakes: cakes.map((one, tier) => ({ tier, ...one })),
  materials: [],
  labourHours: 0,
  hourlyRate: 0,
  rateGiven: 'hourlyRate' in fields,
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
  const flour = await bakery.createItem(anItem(item));
  return { flour, sponge: await bakery.createRecipe(aRecipe([line(flour, grams)])) };
}

/** The shelves and recipes of a three-tier cake. */
export async function tierPantry(bakery) {
  const add = (name, packQty, packPrice, stock, draft = anItem, more = {}) =>
    bakery.createItem(draft({ name, packQty, packPrice, stock, ...more }));
  const flour = await add('Flour', 1000, 2, 3000);
  const butter = await add('Butter', 250, 2.6, 1000);
  const sugar = await add('Sugar', 1000, 0.79, 5000);
  const eggs = await add('Eggs', 12, 4.2, 12, anItem, { baseUnit: 'pcs' });
  const board = await add('Board', 5, 6, 5, aMaterial);
  const box = await add('Box', 1, 3.5, 2, aMaterial);
  const sponge = await bakery.createRecipe(
    aRecipe([line(flour, 500), line(butter, 250), line(sugar, 300), line(eggs, 4, 'pcs')]),
  );
  const buttercream = await bakery.createRecipe(
    aRecipe([line(butter, 200), line(sugar, 400)], { name: 'Buttercream' }),
  );
  return { flour, butter, sugar, eggs, board, box, sponge, buttercream };
}

export const tierOrder = ({ sponge, buttercream, board, box }, fields = {}) =>
  anOrder(
    [15, 20, 30].flatMap((cm, tier) =>
      [sponge, buttercream].map((id) => cake(id, (cm / 20) ** 2, round(cm, 7.5), { tier })),
    ),
    {
      customerLabel: 'Three-tier wedding cake',
      materials: [material(board, 3), material(box, 1)],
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

export const inches = (across, high, panShape = 'round') => ({
  panShape,
  panA: Number((across * 2.54).toFixed(6)),
  panB: null,
  panUnit: 'in',
  heightCm: high ? Number((high * 2.54).toFixed(6)) : null,
  heightUnit: 'in',
});

/** The shelves and recipes of an American wedding cake. */
export async function americanPantry(bakery) {
  const add = (name, packQty, packUnit, packPrice, baseUnit, [unit, grams] = []) =>
    bakery.createItem(
      anItem({
        name,
        baseUnit,
        packQty,
        packUnit,
        packPrice,
        system: 'us',
        stock: undefined,
        cupWeight: unit ? { unit, grams, system: 'us' } : null,
      }),
    );
  const flour = await add('All-purpose flour', 5, 'lb', 3.49, 'g', ['cup', 125]);
  const sugar = await add('Granulated sugar', 4, 'lb', 3.29, 'g', ['cup', 200]);
  const butter = await add('Butter', 1, 'lb', 4.79, 'g');
  const eggs = await add('Eggs', 1, 'dozen', 3.6, 'pcs');
  const milk = await add('Milk', 1, 'gallon', 3.84, 'ml');
  const powder = await add('Baking powder', 8.1, 'oz', 2.99, 'g', ['tsp', 4.6]);
  const vanilla = await add('Vanilla extract', 2, 'floz', 7.2, 'ml');
  const icing = await add('Powdered sugar', 2, 'lb', 2.5, 'g', ['cup', 120]);
  const board = await bakery.createItem(aMaterial({ name: 'Board', packQty: 10, packPrice: 12 }));
  const box = await bakery.createItem(aMaterial({ packPrice: 8.5 }));

  const recipe = (fields, lines) =>
    bakery.createRecipe(
      aRecipe(
        lines.map((one) => line(...one, 'us')),
        { baseServings: 24, ...inches(8, 4), ...fields },
      ),
    );
  const sponge = await recipe({ name: 'Vanilla cake' }, [
    [flour, 2.75, 'cup'],
    [sugar, 1.75, 'cup'],
    [butter, 2, 'stick'],
    [eggs, 4, 'pcs'],
    [milk, 1, 'cup'],
    [powder, 1, 'tbsp'],
    [vanilla, 2, 'tsp'],
  ]);
  const frosting = await recipe({ name: 'Frosting', isCovering: true }, [
    [butter, 3, 'stick'],
    [vanilla, 1, 'tbsp'],
    [icing, 5, 'cup'],
  ]);
  return { flour, butter, board, box, sponge, frosting };
}
