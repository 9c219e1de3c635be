import { Share } from 'react-native';
import { colors } from '@/theme';
import { dump, stockOf } from '../support/bakery';
import { device } from '../support/device';
import {
  anItem,
  anOrder,
  aRecipe,
  cake,
  flourAndSponge,
  line,
  round,
  tierOrder,
  tierPantry,
} from '../support/drafts';
import {
  byId,
  choose,
  control,
  field,
  fill,
  fillAll,
  go,
  hides,
  openApp,
  phoneBakery,
  pick,
  press,
  screen,
  setStatus,
  shows,
  tap,
  tapText,
} from '../support/screens';

let bakery;
beforeEach(async () => {
  bakery = await phoneBakery();
});

const total = () => byId('order-total-cost');

test('a quote takes no stock and has its own mark and list; accepting it says that its cost moved', async () => {
  const { flour } = await flourAndSponge(bakery);
  await openApp('/orders');
  await tap('Add order');
  await pick('Add cake', 'Sponge');
  await fillAll({ Customer: 'Ann', 'Sale price': '30' });
  await tap('Save as quote');
  expect([await stockOf(bakery, flour), screen.queryByTestId('dot-2027-03-01')]).toEqual([
    1000,
    null,
  ]);
  expect(byId('quote-2027-03-01')).toBeOnTheScreen();

  await go(`/item/${flour}`);
  await fill('Pack price', '3');
  await tap('Save');
  await choose('Quotes');
  await tapText('Ann');
  hides('Generate tasks');
  await tap('Accept quote');
  shows('Quote accepted. Its cost is up $0.50 since saved.');
  shows('No open quotes');
  await choose('Calendar');
  expect(byId('month-sales')).toHaveTextContent('Sales $30.00 · Cost $1.50 · Margin $28.50');
  expect(await stockOf(bakery, flour)).toBe(500);
});

test('the shared quote is shown first, and holds no cost, margin, rate or note', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openApp(
    `/order/${await bakery.createOrder(tierOrder(await tierPantry(bakery), { notes: 'Pays late' }))}`,
  );
  await fill('Sale price', '');
  await tap('Share quote');
  shows('Enter a sale price to share.');
  await fill('Sale price', '263');
  await tap('Share quote');
  expect(share).not.toHaveBeenCalled();

  await tap('Share');
  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    'Quote for Three-tier wedding cake',
    'Sunday, March 14, 2027',
    '',
    '• Round 15 cm: Sponge, Buttercream',
    '• Round 20 cm: Sponge, Buttercream',
    '• Round 30 cm: Sponge, Buttercream',
    '',
    'Serves 60',
    'Price: $263.00',
  ]);
});

test('one tap repeats her last order of a recipe, at today’s rate', async () => {
  await bakery.createOrder(tierOrder(await tierPantry(bakery), { status: 'delivered' }));
  await bakery.saveSettings({ ...(await bakery.getSettings()), defaultHourlyRate: 20 });
  await openApp('/order/new');
  await pick('Add cake', 'Sponge');
  await tap('Same as last time');
  expect(total()).toHaveTextContent('$196.82');
  expect(field('Quantity of Board')).toHaveDisplayValue('3');
  await tap('Remove Sponge (2)');
  await tap('Save');
  expect((await dump(bakery)).orderCakes.slice(6).map(({ size }) => size.panA)).toEqual([
    15, 15, 30, 30,
  ]);
});

test('an extra that she always charges starts the next order, once', async () => {
  await openApp('/order/new');
  await tap('Add extra cost');
  await fill('Extra cost 1', '2.5');
  await press(control('switch', /^Start every order/));
  await fill('Extra cost 1 is for', 'Energy');
  await press(control('switch', /^Start every order/));
  await tap('Save');
  await tap('Add order');
  expect(total()).toHaveTextContent('$2.50');
});

test('more guests than the cake serves are offered the pan for them', async () => {
  await flourAndSponge(bakery);
  await openApp('/order/new');
  await pick('Add cake', 'Sponge');
  await fill('Servings', '18');
  await tap('Make it Round 25 cm, to serve 19');
  expect(byId('tier-0')).toHaveTextContent(/^Sponge19 servings\$1\.56/);
});

test('a tall tier says that one of its parts has no height, and offers to enter it', async () => {
  const { flour, sponge } = await flourAndSponge(bakery);
  const filling = await bakery.createRecipe(
    aRecipe([line(flour, 500)], { name: 'Filling', heightCm: null }),
  );
  const parts = [sponge, filling].map((id) => cake(id, 1, round(20, 15), { tier: 0 }));
  await openApp(`/order/${await bakery.createOrder(anOrder(parts))}`);
  await press(byId('tier-0'));
  await fill('How high is the recipe’s pan?', '5');
  await tap('Add to recipe');
  shows('Round 20 cm, 15 cm high');
  expect(total()).toHaveTextContent('$5.00');
  expect(byId(`stock-row-${flour}`)).toHaveTextContent(/^FlourNow −1500 gNegative/);
});

test('hours with no rate get no suggested price and no green margin, until she gives one', async () => {
  await openApp('/order/new');
  await fillAll({ 'Labour hours': '14', 'Sale price': '100' });
  shows(/What is your hourly rate/);
  hides(/^Use \$/);
  expect(byId('order-margin')).not.toHaveStyle({ color: colors.good });

  await fillAll({ 'Labour hours': '1:15', 'Hourly rate': '12.5', 'Sale price': '40' });
  expect([total(), byId('order-margin')].map(({ children }) => children[0])).toEqual([
    '$15.63',
    '$24.37',
  ]);
  expect(byId('order-margin')).toHaveStyle({ color: colors.good });
  await tap('Save');
  await tap('Add order');
  expect(field('Hourly rate')).toHaveDisplayValue('12.50');
});

test('a duplicate takes today’s default rate', async () => {
  const id = await bakery.createOrder(anOrder([], { hourlyRate: 10 }));
  await bakery.saveSettings({ ...(await bakery.getSettings()), defaultHourlyRate: 18.5 });
  await openApp(`/order/${id}`);
  await tap('Duplicate');
  expect(field('Hourly rate')).toHaveDisplayValue('18.50');
});

test('one tap brings a ready order up to today’s prices', async () => {
  const { flour, sponge } = await flourAndSponge(bakery);
  const id = await bakery.createOrder(anOrder([cake(sponge)], { status: 'ready' }));
  await bakery.updateItem(flour, anItem({ packPrice: 3, stock: undefined }));
  await openApp(`/order/${id}`);
  expect(total()).toHaveTextContent('$1.00');
  await tap('Use today’s recipes and prices');
  await tap('Save');
  expect(byId(`order-row-${id}`)).toHaveTextContent(/Cost \$1\.50/);
});

test('reactivating a written-off order asks whether it is baked again', async () => {
  const { flour, sponge } = await flourAndSponge(bakery);
  const id = await bakery.createOrder(anOrder([cake(sponge)]));
  await bakery.setStatus(id, 'cancelled', { used: true });
  await openApp(`/order/${id}`);
  await setStatus('Planned');
  await tap('Save');
  await tap('No, it is already baked');
  expect([(await bakery.getOrder(id)).status, await stockOf(bakery, flour)]).toEqual([
    'ready',
    500,
  ]);
});

test('a recipe’s save says how many orders changed, and asks before one loses its size', async () => {
  const { sponge } = await flourAndSponge(bakery);
  await bakery.createOrder(anOrder([cake(sponge, 1.44, round(24))]));
  await openApp(`/recipe/${sponge}`);
  await choose('None');
  await tap('Save');
  shows('Birthday');
  await tap('Save anyway');
  shows('Recipe saved. 1 order changed with it.');
});

test('an order from years ago is found by its customer', async () => {
  await bakery.createOrder(
    anOrder([], { customerLabel: 'Zoë', dueAt: '2019-05-05T12:00:00.000Z', status: 'delivered' }),
  );
  await openApp('/orders');
  await fill('Find a customer or cake', 'zoe');
  shows('Zoë');
});

test('days later, the calendar opens on today', async () => {
  const app = await openApp('/orders');
  await press(byId('day-2027-03-03'));
  jest.setSystemTime(new Date(2027, 2, 9, 8));
  await app.restart('/orders');
  await tap('Add order');
  expect(control('button', 'Due date: Tue, Mar 9')).toBeOnTheScreen();
});

test('a tier keeps its pan while its cake is swapped, and a size replaces a fractional factor', async () => {
  const { flour, sponge } = await flourAndSponge(bakery);
  await bakery.createOrder(anOrder([cake(sponge)]));
  await bakery.createRecipe(aRecipe([line(flour, 120)], { name: 'Jam', panShape: 'none' }));
  await openApp('/order/new');
  await pick('Add cake', 'Sponge');
  await fill('Factor for Sponge', '1.5');
  hides('Same as last time');
  await choose('30 cm');
  expect(total()).toHaveTextContent('$2.25');

  await pick('Add filling or icing', 'Jam');
  await tap('Remove Sponge from this tier');
  await pick('Add filling or icing', 'Sponge');
  shows('Round 30 cm');
  expect(byId('tier-0')).toHaveTextContent(/27 servings\$2\.79/);
});

test('a quote whose day has passed is accepted only after a question about its date', async () => {
  const id = await bakery.createOrder(
    anOrder([], { status: 'quote', dueAt: '2027-02-20T12:00:00.000Z' }),
  );
  await openApp(`/order/${id}`);
  for (const [answer, status] of [
    ['Change the date', 'quote'],
    ['Keep the date', 'planned'],
  ]) {
    await tap('Accept quote');
    await tap(answer);
    expect((await bakery.getOrder(id)).status).toBe(status);
  }
});

test('a shared quote counts no batches, and she is told where it promises too much', async () => {
  const { flour } = await flourAndSponge(bakery);
  const cupcakes = await bakery.createRecipe(
    aRecipe([line(flour, 100)], { name: 'Cupcakes', panShape: 'none' }),
  );
  await openApp(`/order/${await bakery.createOrder(anOrder([cake(cupcakes, 3)]))}`);
  await fillAll({ 'Sale price': '80', Servings: '40' });
  await tap('Share quote');
  expect(byId('quote-text')).toHaveTextContent(/• Cupcakes Serves 40 Price: \$80\.00$/);
  shows('By your recipes, these cakes are 4 servings short of that.');
});

test('an extra cost typed as 10% is a percentage', async () => {
  await openApp('/order/new');
  await fillAll({ 'Labour hours': '2', 'Hourly rate': '15' });
  await tap('Add extra cost');
  await fill('Extra cost 1', '10%');
  hides(/not a number/);
  expect(total()).toHaveTextContent('$33.00');
});

test('a quote that loses its size keeps the cost that it had, in the list too', async () => {
  const { sponge } = await flourAndSponge(bakery);
  const id = await bakery.createOrder(
    anOrder([cake(sponge, 1.44, round(24))], { status: 'quote' }),
  );
  await openApp('/orders');
  await go(`/recipe/${sponge}`);
  await fill('Diameter', '12');
  await tap('Save');
  await go(`/recipe/${sponge}`);
  await choose('None');
  await tap('Save');
  await tap('Save anyway');
  expect(byId(`order-row-${id}`)).toHaveTextContent(/Cost \$4\.00/);
});

test('the quotes say so when they cannot be read again after a save', async () => {
  await bakery.createOrder(anOrder([], { status: 'quote', salePrice: 10 }));
  await openApp('/orders');
  await choose('Quotes');
  await tapText('Birthday');
  await fill('Sale price', '99');
  device.failOn = /FROM orders .*dueAt DESC/;
  await tap('Save');
  shows(/disk is full/);

  device.failOn = null;
  await tap('Try again');
  shows('$99.00');
});

test('a started cake keeps the pan that its recipe had, and a filling added later takes it', async () => {
  const { flour, sponge } = await flourAndSponge(bakery);
  const id = await bakery.createOrder(anOrder([cake(sponge)], { status: 'ready', salePrice: 30 }));
  await bakery.updateRecipe(sponge, aRecipe([line(flour, 900)], { panA: 30, baseServings: 24 }));
  await bakery.createRecipe(aRecipe([line(flour, 100)], { name: 'Jam' }));
  await openApp(`/order/${id}`);
  await tap('Share quote');
  expect(byId('quote-text')).toHaveTextContent(/Round 20 cm: Sponge \(12 servings\)/);
  await tap('Close');

  await press(byId('tier-0'));
  await pick('Add filling or icing', 'Jam');
  shows('Round 20 cm');
  expect(byId('tier-0')).toHaveTextContent(/12 servings\$1\.20/);
});

test('a started tier whose cake is removed and added again still has its servings', async () => {
  const order = tierOrder(await tierPantry(bakery), { status: 'ready', servings: null });
  await openApp(`/order/${await bakery.createOrder(order)}`);
  await press(byId('tier-2'));
  await tap('Remove Sponge from this tier');
  await pick('Add filling or icing', 'Sponge');
  expect(field('Servings')).toHaveDisplayValue('46');
});

test('one and a half pans stay so through the calculator', async () => {
  await flourAndSponge(bakery);
  await openApp('/order/new');
  await pick('Add cake', 'Sponge');
  await choose('30 cm');
  await fill('How many of Sponge', '1.5');
  await tap(/^Scale Sponge/);
  await tap('Use in order');
  expect(total()).toHaveTextContent('$3.38');
});
