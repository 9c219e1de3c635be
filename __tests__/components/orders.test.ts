import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dump, stockOf } from '../support/bakery';
import { device } from '../support/device';
import { aMaterial, anItem, anOrder, cake, flourAndSponge, round } from '../support/drafts';
import {
  byId,
  control,
  field,
  fill,
  go,
  hides,
  openApp,
  phoneBakery,
  pick,
  press,
  screen,
  setStatus,
  settle,
  shows,
  tab,
  tap,
} from '../support/screens';

let bakery, flour, sponge;
beforeEach(async () => {
  bakery = await phoneBakery();
  ({ flour, sponge } = await flourAndSponge(bakery, { grams: 400 }));
});

const total = () => byId('order-total-cost');
const savedOrders = async () => (await dump(bakery)).orders;

test('a half-typed line holds back the total and is named', async () => {
  await openApp('/order/new');
  await pick('Add cake', 'Sponge');
  await fill('Factor for Sponge', '');
  expect(total()).toHaveTextContent('—');
  shows('Finish “Sponge” to see the total.');
  hides(/NaN/);

  await fill('Factor for Sponge', '2,');
  expect(field('Factor for Sponge')).toHaveDisplayValue('2,');
  expect(total()).toHaveTextContent('$1.60');
  expect(field('Servings')).toHaveDisplayValue('24');

  await fill('Factor for Sponge', '51');
  await tap('Save');
  shows('The factor must be from 0.05 to 50.');
  expect(await savedOrders()).toEqual([]);
});

test('a loss and an ingredient priced at zero are each said plainly', async () => {
  await bakery.createItem(aMaterial({ name: 'Ribbon', packPrice: 0 }));
  await openApp('/order/new');
  await pick('Add material', 'Ribbon');
  await fill('Labour hours', '1');
  await fill('Hourly rate', '43');
  await fill('Sale price', '0');
  expect(byId('order-margin')).toHaveTextContent('−$43.00');
  expect(byId('order-margin-percent')).toHaveTextContent('—');
  shows('At this price you lose $43.00.');
  shows(/Priced at zero.*Ribbon/);
});

test('Save tapped twice makes one order, and a blank price is null', async () => {
  await openApp('/order/new');
  await pick('Add cake', 'Sponge');
  const save = control('button', 'Save');
  await act(async () => {
    save.props.onClick({ nativeEvent: {} });
    save.props.onClick({ nativeEvent: {} });
  });
  await settle();
  expect(await savedOrders()).toMatchObject([{ salePrice: null }]);
});

test('a failed save shows a toast, changes nothing and leaves the form as typed', async () => {
  await openApp('/order/new');
  await fill('Customer', 'Wedding');
  await pick('Add cake', 'Sponge');
  device.failOn = /INSERT INTO items/;
  await tap('Save');
  shows(/nothing was changed.*disk is full/);
  expect(field('Customer')).toHaveDisplayValue('Wedding');
  expect(await savedOrders()).toEqual([]);

  device.failOn = null;
  await tap('Save');
  expect(await stockOf(bakery, flour)).toBe(600);
});

test('Cancel asks before typing is discarded', async () => {
  await openApp('/order/new');
  await fill('Customer', 'Wedding');
  await tap('Cancel');
  await tap('Keep editing');
  expect(field('Customer')).toHaveDisplayValue('Wedding');
  await tap('Cancel');
  await tap('Discard');
  shows('Next 14 days');
});

test('removing a line counts as a change', async () => {
  await openApp(`/order/${await bakery.createOrder(anOrder([cake(sponge)]))}`);
  await tap('Remove Sponge');
  await tap('Cancel');
  shows('Discard your changes?');
});

test('a missing recipe, and its missing item, are created without losing the order', async () => {
  await openApp('/order/new');
  await fill('Customer', 'Wedding');
  await tap('Add cake');
  await fill('Search', 'Brownie');
  await tap('Create “Brownie”');
  await tap('Add ingredient');
  await fill('Search', 'Cocoa');
  await tap('Create “Cocoa”');
  await fill('Pack size', '250');
  await fill('Pack price', '5');
  await tap('Save');
  await fill('Quantity of Cocoa', '100');
  await tap('Save');

  expect(field('Customer')).toHaveDisplayValue('Wedding');
  expect(field('Factor for Brownie')).toHaveDisplayValue('1');
  expect(total()).toHaveTextContent('$2.00');
});

test('a missing material and a missing filling are created from a changed order', async () => {
  await openApp('/order/new');
  await pick('Add cake', 'Sponge');
  await tap('Add material');
  await fill('Search', 'Drum');
  await tap('Create “Drum”');
  await fill('Pack size', '5');
  await fill('Pack price', '6');
  await tap('Save');
  expect(total()).toHaveTextContent('$2.00');

  await tap('Add filling or icing');
  await fill('Search', 'Paste');
  await tap('Create “Paste”');
  await pick('Add ingredient', 'Flour');
  await fill('Quantity of Flour', '100');
  await tap('Save');
  expect(total()).toHaveTextContent('$2.20');
});

test('a new price moves an open order at once and leaves a delivered one', async () => {
  const open = await bakery.createOrder(anOrder([cake(sponge)]));
  const delivered = await bakery.createOrder(anOrder([cake(sponge)], { status: 'delivered' }));
  await openApp('/orders');
  await go(`/item/${flour}`);
  await fill('Pack price', '3');
  await tap('Save');

  expect(byId(`order-row-${open}`)).toHaveTextContent(/Cost \$1\.20.*up \$0\.40 since saved/);
  expect(byId(`order-row-${delivered}`)).toHaveTextContent(/Cost \$0\.80 · Margin —$/);
  await press(byId(`order-row-${open}`));
  shows(/up \$0\.40 since saved/);
  await tap('Cancel');

  await press(byId(`order-row-${delivered}`));
  await fill('Sale price', '20');
  expect(total()).toHaveTextContent('$0.80');
  await fill('Factor for Sponge', '2');
  expect(total()).toHaveTextContent('$1.60');
  hides('Use today’s recipes and prices');
});

test('cancelling says what returns, and reactivating takes it again', async () => {
  const id = await bakery.createOrder(anOrder([cake(sponge)]));
  await openApp(`/order/${id}`);
  await setStatus('Cancelled');
  await tap('Save');
  shows('+400 g');
  shows(/open generated tasks are removed/);
  await tap('Cancel the order');
  expect(await stockOf(bakery, flour)).toBe(1000);

  await press(byId(`order-row-${id}`));
  await setStatus('Planned');
  await tap('Save');
  expect(await stockOf(bakery, flour)).toBe(600);
});

test('deleting a started order can write its ingredients off', async () => {
  await openApp(`/order/${await bakery.createOrder(anOrder([cake(sponge)], { status: 'ready' }))}`);
  await tap('Delete');
  await tap('Ingredients were used');
  expect((await dump(bakery)).stockMovements.slice(-2)).toMatchObject([
    { reason: 'order_reversal', delta: 400 },
    { reason: 'waste', delta: -400 },
  ]);
  expect(await savedOrders()).toEqual([]);
});

test('Duplicate opens a planned copy at today’s prices', async () => {
  const id = await bakery.createOrder(
    anOrder([cake(sponge, 1.44, round(24))], { status: 'delivered' }),
  );
  await bakery.updateItem(flour, anItem({ packPrice: 4, stock: undefined }));
  await openApp(`/order/${id}`);
  await tap('Duplicate');
  shows('Round 24 cm');
  expect(total()).toHaveTextContent('$2.30');
  await tap('Save');
  expect(await savedOrders()).toMatchObject([{ id, status: 'delivered' }, { status: 'planned' }]);
});

test('Duplicate copies changes that were not saved yet', async () => {
  await openApp(`/order/${await bakery.createOrder(anOrder([cake(sponge)]))}`);
  await fill('Factor for Sponge', '2');
  await tap('Duplicate');
  await tap('Save and duplicate');
  shows('New order');
  expect(field('Factor for Sponge')).toHaveDisplayValue('2');
});

test('the phone’s own pickers set the due day and time', async () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  async function pickMoment(label, moment) {
    await tap(label);
    if (Platform.OS === 'android')
      return act(async () => open.mock.lastCall[0].onValueChange({}, moment));
    const [wheel] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
    await fireEvent(wheel, 'change', { nativeEvent: { timestamp: moment.getTime() } });
    await tap('Done');
  }
  await openApp('/order/new');
  await pickMoment(/^Due date/, new Date(2027, 3, 9, 1, 1));
  await pickMoment(/^Time/, new Date(2027, 2, 1, 18, 30));
  await tap('Save');
  expect(await savedOrders()).toMatchObject([
    { dueAt: new Date(2027, 3, 9, 18, 30).toISOString() },
  ]);
});

test('the calendar keeps overdue orders in sight and remembers its day', async () => {
  const dueAt = new Date(2026, 10, 3, 12).toISOString();
  const late = await bakery.createOrder(anOrder([], { dueAt }));
  const done = await bakery.createOrder(anOrder([], { dueAt, status: 'delivered' }));
  const app = await openApp('/orders');
  expect(byId(`order-row-${late}`)).toHaveTextContent(/Overdue/);
  expect(screen.queryByTestId(`order-row-${done}`)).toBeNull();

  await tap('Next month');
  await press(byId('day-2027-04-20'));
  await app.restart('/orders');
  shows('Tue, Apr 20');
  shows('1 overdue');
});

test('the calendar and the shelf follow each write in turn', async () => {
  await openApp('/orders');
  await tap('Add order');
  await pick('Add cake', 'Sponge');
  await tap('Save');
  const row = `order-row-${(await savedOrders())[0].id}`;
  expect(byId(row)).toHaveTextContent(/Cost \$0\.80/);

  await tab('Inventory');
  expect(byId(`item-row-${flour}`)).toHaveTextContent(/600 g/);
  await press(byId(`item-row-${flour}`));
  await fill('Pack price', '4');
  await tap('Save');
  await tab('Orders');
  expect(byId(row)).toHaveTextContent(/Cost \$1\.60/);

  await tab('Recipes');
  await press(byId(`recipe-row-${sponge}`));
  await fill('Quantity of Flour', '500');
  await tap('Save');
  expect(byId(`recipe-row-${sponge}`)).toHaveTextContent(/\$2\.00/);
  await tab('Orders');
  expect(byId(row)).toHaveTextContent(/Cost \$2\.00/);
});

test('a field’s fault shows as she types, and goes when it is put right', async () => {
  await openApp('/order/new');
  await pick('Add cake', 'Sponge');
  await fill('Factor for Sponge', '51');
  shows('The factor must be from 0.05 to 50.');
  await fill('Factor for Sponge', '5');
  hides('The factor must be from 0.05 to 50.');
});

test('a double tap on Delete does not answer its own question', async () => {
  await openApp(`/order/${await bakery.createOrder(anOrder([cake(sponge)]))}`);
  await tap('Delete');
  await press(control('button', 'Delete'), 150);
  expect(await savedOrders()).toHaveLength(1);
  await tap('Delete');
  expect(await savedOrders()).toEqual([]);
});

test('an error goes when the choice beside it mends the field', async () => {
  await openApp('/order/new');
  await tap('Add extra cost');
  await fill('Extra cost 1', '10%');
  await press(control('radio', '$'));
  shows(/not a number/);
  await press(control('radio', '%'));
  hides(/not a number/);
});
