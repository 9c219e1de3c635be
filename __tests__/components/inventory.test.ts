import { dump, stockOf } from '../support/bakery';
import { device } from '../support/device';
import { aMaterial, anItem, anOrder, cake, flourAndSponge } from '../support/drafts';
import {
  byId,
  choose,
  field,
  fill,
  fillAll,
  hides,
  openApp,
  phoneBakery,
  press,
  screen,
  shows,
  tap,
} from '../support/screens';

let bakery;
beforeEach(async () => {
  bakery = await phoneBakery();
});

test('filters and search narrow the list, and the filter outlives a restart', async () => {
  await bakery.createItem(anItem({ name: 'Crème fraîche' }));
  await bakery.createItem(aMaterial({ name: '100% {{x}} $t(tab.more)', stock: 0 }));
  const app = await openApp();
  await fill('Search items', 'creme');
  shows('Crème fraîche');
  await fill('Search items', '%');
  hides('Crème fraîche');
  shows('100% {{x}} $t(tab.more)');
  await tap('Clear the search');

  await choose('Low/Negative');
  await app.restart();
  expect(screen.getAllByTestId(/^item-row-/)).toHaveLength(1);
  await choose('Ingredients');
  shows('Crème fraîche');
});

test('an ambiguous number is asked about, and bad text is kept with its message', async () => {
  await openApp('/item/new');
  await fill('Name', 'Flour');
  await fill('Pack size', '1,250');
  await fill('Pack price', '1.2.3');
  await tap('Save');
  shows('1250 or 1.25?');
  shows('This is not a number. Write it like 2.5.');
  expect(field('Pack price')).toHaveDisplayValue('1.2.3');
  expect(await bakery.listItems()).toEqual([]);

  await tap('1250');
  await fill('Pack price', '$2,50');
  await tap('Save');
  expect(await bakery.listItems()).toMatchObject([{ packQty: 1250, packPrice: 2.5 }]);
});

test('1.005 kg saved, reopened and saved is still 1005 g on a comma phone', async () => {
  device.locale = { languageTag: 'de-DE', decimalSeparator: ',', currencySymbol: '€' };
  await openApp('/item/new');
  await fill('Name', 'Mehl');
  await fill('Pack size', '1,005');
  await choose('kg');
  await fill('Pack price', '2,01');
  expect(byId('item-unit-cost')).toHaveTextContent('0,002 € per g');
  await tap('Save');

  await press(screen.getByTestId(/^item-row-/));
  expect(field('Pack size')).toHaveDisplayValue('1,005');
  await tap('Save');
  expect(await dump(bakery)).toMatchObject({ items: [{ packQty: 1005 }], stockMovements: [] });
});

test('a slip to another base unit and back leaves a pack in kg', async () => {
  await openApp(`/item/${await bakery.createItem(anItem({ packQty: 1, packUnit: 'kg' }))}`);
  await choose('ml');
  expect(field('Pack size')).toHaveDisplayValue('');
  await choose('pcs');
  await choose('g');
  await tap('Save');
  expect(await bakery.listItems()).toMatchObject([
    { packQty: 1000, packMeasure: { unit: 'kg' }, stock: 1000 },
  ]);
});

test('the stock field writes a correction only when it is changed', async () => {
  const flour = await bakery.createItem(anItem({ stock: 0.12345 }));
  await openApp(`/item/${flour}`);
  await fill('Name', 'Plain flour');
  await tap('Save');
  expect((await dump(bakery)).stockMovements).toHaveLength(1);

  await press(byId(`item-row-${flour}`));
  await fill('Current stock', '800');
  await tap('Save');
  expect(await stockOf(bakery, flour)).toBe(800);
});

test('a blocked delete lists what uses the item', async () => {
  const { flour, sponge } = await flourAndSponge(bakery);
  await bakery.createOrder(anOrder([cake(sponge)]));
  await openApp(`/item/${flour}`);
  await tap('Delete');
  hides(/cannot be undone/);
  shows('“Flour” cannot be deleted while these use it:');
  shows('Sponge');
  shows(/^Birthday, /);
  expect(await bakery.listItems()).toHaveLength(1);
});

test('an unused item that goes from g to pcs asks for its pack and count anew', async () => {
  await openApp(`/item/${await bakery.createItem(anItem({ stock: 486 }))}`);
  await choose('pcs');
  await tap('Save');
  expect(screen.getAllByText('This needs filling in.')).toHaveLength(2);
  await fill('Pack size', '1 dozen');
  await fill('Current stock', '9');
  await tap('Save');
  expect(await bakery.listItems()).toMatchObject([{ baseUnit: 'pcs', packQty: 12, stock: 9 }]);
});

test('a used item keeps its base unit', async () => {
  await openApp(`/item/${(await flourAndSponge(bakery)).flour}`);
  await choose('ml');
  shows('The base unit of “Flour” cannot change while these use it:');
});

test('a saved item stays in sight, whatever the filter', async () => {
  await bakery.createItem(anItem());
  await openApp();
  await choose('Low/Negative');
  await tap('Add item');
  await fillAll({
    Name: 'Sugar',
    'Pack size': '1kg',
    'Pack price': '7.5',
    'Current stock': '2 kg',
  });
  await tap('Save');
  expect(screen.getByTestId(/^item-row-/)).toHaveTextContent(/^Sugar2000 g/);
  await press(screen.getByTestId(/^item-row-/));
  expect(field('Pack price')).toHaveDisplayValue('7.50');
});

test('a second Butter asks first, and offers the one she has', async () => {
  await bakery.createItem(anItem({ name: 'Butter' }));
  await openApp('/item/new');
  await fillAll({ Name: 'butter', 'Pack size': '250', 'Pack price': '3' });
  await tap('Save');
  await tap('Use the existing one');
  expect(field('Pack size')).toHaveDisplayValue('1000');
  expect(await bakery.listItems()).toHaveLength(1);
});

test.each([
  ['pcs', []],
  ['ml', ['ml']],
])('a new material is measured in %s after the choices %j', async (baseUnit, choices) => {
  await openApp('/item/new');
  for (const choice of [...choices, 'Material']) await choose(choice);
  await fillAll({ Name: 'Drum', 'Pack size': '10', 'Pack price': '12' });
  await tap('Save');
  expect(await bakery.listItems()).toMatchObject([{ baseUnit, packQty: 10 }]);
});

test('a slip of the base unit while the pack is blank keeps the stock and the threshold', async () => {
  await openApp(`/item/${await bakery.createItem(anItem({ stock: 486, lowThreshold: 200 }))}`);
  await fill('Pack size', '');
  for (const name of ['ml', 'g']) await press(screen.getAllByRole('radio', { name })[0]);
  await fill('Pack size', '1500');
  await tap('Save');
  expect(await bakery.listItems()).toMatchObject([
    { stock: 486, lowThreshold: 200, packQty: 1500 },
  ]);
});
