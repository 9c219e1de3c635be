import { act, fireEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { dump, stockOf } from '../support/bakery';
import { device } from '../support/device';
import { anOrder, flourAndSponge } from '../support/drafts';
import { fill, openApp, phoneBakery, screen, settle, tap } from '../support/screens';

let bakery;
beforeEach(async () => {
  bakery = await phoneBakery();
});

const DUE = new Date(2027, 2, 14, 18, 30);
const native = (name) => screen.container.queryAll(({ type }) => type === name)[0];
const wheel = () => native('RNDateTimePicker');

const picker = Platform.select({
  android: {
    opensOn: () => device.dateDialog.options.value,
    accept: (_, ...part) => act(async () => device.dateDialog.accept(...part)),
    leave: () => act(async () => device.dateDialog.cancel()),
  },
  ios: {
    opensOn: () => wheel().props.date,
    async accept(setPart, ...part) {
      const timestamp = new Date(picker.opensOn())[setPart](...part);
      // The wheel says nothing unless it is turned.
      if (timestamp !== picker.opensOn()) {
        await fireEvent(wheel(), 'change', { nativeEvent: { timestamp } });
      }
      await tap('Done');
    },
    leave: () => fireEvent(native('Modal'), 'requestClose'),
  },
});

test('a picked day keeps the order’s time, and a picked time keeps its day', async () => {
  const id = await bakery.createOrder(anOrder([], { dueAt: DUE.toISOString() }));
  await openApp(`/order/${id}`);
  await tap(/^Due date/);
  expect(picker.opensOn()).toBe(new Date(2027, 2, 14, 12).getTime());
  await picker.accept('setFullYear', 2027, 3, 2);
  await tap(/^Time: 18:30/);
  await picker.accept('setHours', 0, 15);
  await tap('Save');
  expect((await bakery.getOrder(id)).dueAt).toBe(new Date(2027, 3, 2, 0, 15).toISOString());
});

test.each([
  ['accepted as it opened gives today', () => picker.accept('setFullYear', 2027, 2, 1), 1],
  ['left gives no date', () => picker.leave(), null],
])('an undated task’s date picker %s', async (_, answer, day) => {
  await openApp('/task/new');
  await fill('Title', 'Order ribbon');
  await tap('Clear Due date');
  await tap(/^Due date/);
  await answer();
  await tap('Save');
  const [{ dueAt }] = (await dump(bakery)).tasks;
  expect(dueAt && new Date(dueAt).getDate()).toBe(day);
});

describe('the stock sheet', () => {
  let flour;
  beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    ({ flour } = await flourAndSponge(bakery));
    await openApp(`/item/${flour}`);
    await tap('Adjust stock');
    await fill('Quantity', '250');
  });

  test('lets a screen reader at its fields, which take and lose the focus', async () => {
    expect(screen.queryByRole('adjustable')).toBeNull();
    for (const event of ['focus', 'blur']) {
      await fireEvent(screen.getByLabelText('Quantity'), event, { nativeEvent: { target: 1 } });
    }
    await tap('Apply');
    expect(await stockOf(bakery, flour)).toBe(1250);
  });

  if (Platform.OS === 'android') {
    test('closes on the back button, which goes no further', async () => {
      const [, onBack] = BackHandler.addEventListener.mock.lastCall;
      await act(async () => expect(onBack()).toBe(true));
      await settle();
      expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
      expect(await stockOf(bakery, flour)).toBe(1000);
    });
  }
});
