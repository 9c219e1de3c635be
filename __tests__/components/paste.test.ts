import { anItem } from '../support/drafts';
import {
  byId,
  field,
  fill,
  fillAll,
  hides,
  openApp,
  phoneBakery,
  shows,
  tap,
} from '../support/screens';

let bakery;
beforeEach(async () => {
  bakery = await phoneBakery();
});

async function paste(...lines) {
  await bakery.createItem(anItem({ name: 'Plain flour' }));
  await bakery.createItem(anItem({ name: 'Sugar', packPrice: 1 }));
  await bakery.createItem(anItem({ name: 'Milk', baseUnit: 'ml' }));
  await openApp('/recipe/new');
  await fill('Name', 'Sponge');
  await tap('Paste a list');
  await fill('Ingredient list', lines.join('\n'));
}

test('unsure rows are marked and settled in place, and nothing is stored before she confirms', async () => {
  await paste(
    '2 cups (250g) plain flour, sifted',
    '45 ml/3 tbsp milk',
    '100 g brown sugar',
    '100g butter',
    '',
    'For the icing:',
    '50 g butter',
    'Sprinkles, to decorate',
  );
  await tap('Read the list');
  shows('3 lines to settle or remove');
  await tap('Add to recipe');
  shows('Choose its item, or remove the line.');

  await tap('Use Sugar');
  await fillAll({ 'Pack size of butter': '250', 'Pack price of butter': '2.50' });
  await tap('Remove Sprinkles');
  shows('5 lines are ready');
  expect(await bakery.listItems()).toHaveLength(3);

  await tap('Add to recipe');
  expect(byId('recipe-total-cost')).toHaveTextContent('$2.19');
  await tap('Save');
  expect(await bakery.listItems()).toHaveLength(4);
  expect((await bakery.listRecipes())[0].lines.map(({ qty }) => qty)).toEqual([
    250, 45, 100, 100, 50,
  ]);
});

test('a measure in two parts is added up in her own spoons', async () => {
  await bakery.saveSettings({ ...(await bakery.getSettings()), measures: 'au' });
  await paste('1 tbsp + 2 tsp milk');
  await tap('Read the list');
  await tap('Add to recipe');
  await tap('Save');
  expect((await bakery.listRecipes())[0].lines.map(({ qty }) => qty)).toEqual([30]);
});

test('a line in a unit that does not fit its item is marked', async () => {
  await paste('200 g milk');
  await tap('Read the list');
  await tap('Add to recipe');
  shows(/Milk is measured in ml/);
});

test('a spoon of something that the table lacks is asked about, with no suggestion', async () => {
  await paste('1 tsp matcha');
  await tap('Read the list');
  await fillAll({ 'Pack size of matcha': '30', 'Pack price of matcha': '9' });
  await tap('Add to recipe');
  hides(/^Use /);
  await tap('Save');
  shows(/Say what your tsp of Matcha weighs/);
  await fill('What does your tsp of Matcha weigh?', '2');
  expect(byId('recipe-total-cost')).toHaveTextContent('$0.60');
});

test.each([
  [Array(201).fill('1 egg'), 'This is too long. The limit is 200 lines.'],
  [['1 egg', 'x'.repeat(501)], 'Line 2 is too long. The limit is 500 characters.'],
])('too much text is refused at once, and stays (%#)', async (lines, message) => {
  await paste(...lines);
  shows(message);
  expect(field('Ingredient list').props.value).toBe(lines.join('\n'));
});
