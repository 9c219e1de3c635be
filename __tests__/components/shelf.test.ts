import { stockOf } from '../support/bakery';
import { anOrder, cake, flourAndSponge } from '../support/drafts';
import {
  byId,
  choose,
  control,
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
  tapText,
} from '../support/screens';

let bakery, flour, sponge;
beforeEach(async () => {
  bakery = await phoneBakery();
  ({ flour, sponge } = await flourAndSponge(bakery));
});

const stock = () => stockOf(bakery, flour);
const order = (fields, factor) => bakery.createOrder(anOrder([cake(sponge, factor)], fields));

test('waste takes stock, whether she taps it before or after typing', async () => {
  await openApp(`/item/${flour}`);
  await tap('Adjust stock');
  await fill('Quantity', '200');
  await choose('Waste');
  await tap('Apply');
  await tap('Adjust stock');
  await choose('Waste');
  await fill('Quantity', '0,25');
  await choose('kg');
  await tap('Apply');

  expect(field('Current stock')).toHaveDisplayValue('550');
  expect(byId('item-movements')).toHaveTextContent(/^Waste.*−250 g/);
  await tap('Cancel');
  hides('Discard your changes?');
  expect(await stock()).toBe(550);
});

test('a minus with Purchase gets a message, and a tap outside closes the sheet', async () => {
  await openApp(`/item/${flour}`);
  await tap('Adjust stock');
  await fill('Quantity', '-5');
  await tap('Apply');
  shows(/A purchase adds stock/);
  await press(screen.getByTestId('scrim', { includeHiddenElements: true }));
  hides('Apply');
});

test('a count names the orders that hold the item, and one tap says that a share is used', async () => {
  const id = await order();
  await openApp(`/item/${flour}`);
  expect(field('On the shelf')).toHaveDisplayValue('1000');
  await fill('On the shelf', '500');
  expect(byId('item-holders')).toHaveTextContent(/Birthday500 g/);
  expect(byId('item-shelf')).toHaveTextContent('Held for orders500 gStock left0 g');

  await choose('Used');
  expect(byId('item-shelf')).toHaveTextContent('Held for orders0 gStock left500 g');
  await tap('Save');
  expect([await stock(), (await bakery.getOrder(id)).status]).toEqual([500, 'in_progress']);
});

test('a count of 300, then a purchase of 1000, is saved as 1300', async () => {
  await openApp(`/item/${flour}`);
  await fill('Current stock', '300');
  await tap('Adjust stock');
  await fill('Quantity', '1000');
  await tap('Apply');
  await tap('Save');
  expect(await stock()).toBe(1300);
});

test('older movements come on a tap', async () => {
  for (let count = 0; count < 12; count++) await bakery.adjustStock(flour, 1, 'purchase');
  await openApp(`/item/${flour}`);
  hides('+1000 g');
  await tap('Show older movements');
  shows('+1000 g');
  hides('Show older movements');
});

test('the shopping list stops at a day, takes other packs and prices, and undoes', async () => {
  await order({}, 3);
  await order({ customerLabel: 'Wedding', dueAt: '2027-03-27T12:00:00.000Z' }, 4);
  await openApp('/tasks');
  await tap(/^Shopping/);
  expect(byId(`shopping-row-${flour}`)).toHaveTextContent(
    /\$6\.003 packs of 1000 g.*Birthday by Sun, Mar 14 · Wedding by/,
  );
  await choose('Up to Sun, Mar 14');
  expect(byId('shopping-total')).toHaveTextContent('$2.00');

  await tapText('Change');
  await fillAll({ Packs: '2', 'Pack price': '2.85' });
  await tap('Bought');
  expect(control('checkbox', 'Bought Flour')).toBeChecked();
  await choose('All orders');
  expect(byId('shopping-total')).toHaveTextContent('$2.85');

  await tap('Undo buying Flour');
  expect(byId('shopping-total')).toHaveTextContent('$6.00');
  expect(await stock()).toBe(-2500);
});

test('the shopping list asks before a price that is typed but not bought is lost', async () => {
  await order({}, 3);
  await openApp('/tasks');
  await tap(/^Shopping/);
  await tapText('Change');
  await fill('Pack price', '2.85');
  await tap('Close');
  await tap('Keep editing');
  expect(field('Pack price')).toHaveDisplayValue('2.85');

  await tap('Bought');
  await tap('Close');
  expect(screen.queryByTestId('shopping-total')).toBeNull();
  expect(await bakery.listItems()).toMatchObject([{ packPrice: 2.85 }]);
});

describe('where past orders left the shelf at −900 g', () => {
  const WAYS = {
    async 'the shopping list'() {
      await openApp('/shopping');
      await press(control('checkbox', 'Bought Flour'));
    },
    async 'Adjust stock'() {
      await openApp(`/item/${flour}`);
      await tap('Adjust stock');
      await fill('Quantity', '1 kg');
      await tap('Apply');
    },
  };

  test.each(Object.keys(WAYS))(
    'a purchase by %s names the overdue order and offers to correct it',
    async (way) => {
      await order({ customerLabel: 'Forgotten', dueAt: '2027-02-20T12:00:00.000Z' }, 3.8);
      await order();
      await WAYS[way]();
      shows('Past orders left Flour at −900 g');
      shows('Forgotten');
      await tap('Correct it to 0');
      expect(await stock()).toBe(500);
    },
  );

  test('typed packs outlast backing out of that question', async () => {
    await order({ dueAt: '2027-02-20T12:00:00.000Z' }, 3.8);
    await order();
    await openApp('/shopping');
    await tapText('Change');
    await fill('Packs', '4');
    await tap('Bought');
    await tap('Cancel');
    expect(field('Packs')).toHaveDisplayValue('4');
  });
});
