import { dump } from '../support/bakery';
import { device } from '../support/device';
import { aMaterial } from '../support/drafts';
import {
  byId,
  choose,
  control,
  field,
  fill,
  fillAll,
  go,
  openApp,
  phoneBakery,
  pick,
  press,
  shows,
  tap,
  tapText,
} from '../support/screens';

const ITEMS = [
  ['All-purpose flour', '5 lb', '3.49'],
  ['Granulated sugar', '4 lb', '3.29'],
  ['Butter', '1 lb', '4.79'],
  ['Eggs', '1 dozen', '3.60', 'pcs'],
  ['Milk', '1 gallon', '3.84', 'ml'],
  ['Baking powder', '8.1 oz', '2.99'],
  ['Vanilla extract', '2 fl oz', '7.20', 'ml'],
  ['Powdered sugar', '2 lb', '2.50'],
];

async function writeRecipe(name, lines) {
  await go('/recipe/new');
  await choose('Round');
  await fillAll({ Name: name, Servings: '24', Diameter: '8', Height: '4' });
  for (const [item, qty, weight] of lines) {
    await pick('Add ingredient', item);
    await fill(`Quantity of ${item}`, qty);
    if (weight) await tap(`Use ${weight}`);
  }
}

test('an American wedding cake goes in as it is written, and gives every figure', async () => {
  const bakery = await phoneBakery();
  device.locale = { ...device.locale, regionCode: 'US' };
  await bakery.createItem(aMaterial({ name: 'Board', packQty: 10, packPrice: 12 }));
  await bakery.createItem(aMaterial({ packPrice: 8.5 }));
  await openApp();

  for (const [Name, pack, price, baseUnit] of ITEMS) {
    await tap('Add item');
    await fillAll({ Name, 'Pack size': pack, 'Pack price': price });
    if (baseUnit) await tap(`Measure it in ${baseUnit}`);
    await tap('Save');
  }

  await writeRecipe('Vanilla cake', [
    ['Granulated sugar', '1 3/4 cups', '200 g'],
    ['Butter', '2 sticks'],
    ['Eggs', '4'],
    ['Milk', '1 cup'],
    ['Baking powder', '1 tbsp', '13.8 g'],
    ['Vanilla extract', '2 tsp'],
    ['All-purpose flour', '2 cups', '125 g'],
  ]);
  await tap('¾');
  expect(byId('recipe-total-cost')).toHaveTextContent('$6.38');
  await tap('Save');
  await writeRecipe('Frosting', [
    ['Butter', '3 sticks'],
    ['Vanilla extract', '1 tbsp'],
    ['Powdered sugar', '5 cups', '120 g'],
  ]);
  await press(control('switch', 'Covers the cake'));
  expect(byId('recipe-total-cost')).toHaveTextContent('$7.05');
  await tap('Save');

  await go('/order/new');
  await pick('Add cake', 'Vanilla cake');
  await pick('Add filling or icing', 'Frosting');
  await choose('6 in');
  await tap('Add tier');
  await tap('Add tier');
  ['14 servings$8.43', '24 servings$13.42', '38 servings$19.51'].forEach((figures, index) =>
    expect(byId(`tier-${index}`)).toHaveTextContent(figures, { exact: false }),
  );
  expect(field('Servings')).toHaveDisplayValue('76');

  await pick('Add material', 'Board');
  await pick('Add material', 'Box');
  await tap('Add extra cost');
  await tap('Add extra cost');
  await choose('%');
  await fillAll({
    'Quantity of Board': '3',
    'Labour hours': '9',
    'Hourly rate': '22',
    'Extra cost 1 is for': 'Delivery',
    'Extra cost 1': '30',
    'Extra cost 2 is for': 'Overhead',
    'Extra cost 2': '10',
  });
  expect(byId('order-breakdown')).toHaveTextContent(
    'Cakes$41.36Materials$12.10Labour$198.00Delivery$30.00Overhead (10%)$25.15Total cost$306.61',
    { exact: false },
  );
  await tap('Use $439.00 for a 30% margin');
  await tap('Markup, per hour and per serving');
  const shown = ['order-price', 'order-margin', 'order-margin-percent', 'earnings-pricePerServing'];
  expect(shown.map((id) => byId(id).children[0])).toEqual(['$439.00', '$132.39', '30.2%', '$5.78']);
  await tap('Save');
  shows('−2 lb 5.9 oz');

  // Another setting changes no stored quantity, and her cup stays the cup that it was.
  const { recipeLines, stockMovements } = await dump(bakery);
  await go('/settings');
  await choose('Australian');
  await tap('Save');
  await go('/recipes');
  await tapText('Vanilla cake');
  expect(field('Quantity of All-purpose flour')).toHaveDisplayValue('2¾');
  expect(control('button', 'Unit of All-purpose flour: US cup')).toBeOnTheScreen();
  await tap('Save');
  expect(await dump(bakery)).toMatchObject({ stockMovements });
  expect((await dump(bakery)).recipeLines.map(({ qty }) => qty).sort()).toEqual(
    recipeLines.map(({ qty }) => qty).sort(),
  );
}, 300_000);
