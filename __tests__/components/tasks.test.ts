import { dump } from '../support/bakery';
import { anOrder, aTask, cake, flourAndSponge } from '../support/drafts';
import {
  byId,
  choose,
  control,
  fill,
  hides,
  openApp,
  phoneBakery,
  pick,
  press,
  setStatus,
  shows,
  tab,
  tap,
  tapText,
} from '../support/screens';

let bakery;
beforeEach(async () => {
  bakery = await phoneBakery();
});

test('a task is written, linked, ticked, filtered and deleted', async () => {
  const orderId = await bakery.createOrder(anOrder([]));
  await openApp('/tasks');
  await tap('Add a task');
  await fill('Title', 'Box it up');
  await choose('Packing');
  await pick('Order: None', 'Birthday');
  await tap('Save');
  shows('Today');
  expect((await dump(bakery)).tasks).toMatchObject([{ category: 'packing', orderId, done: false }]);

  await press(control('checkbox', 'Box it up'));
  expect(control('checkbox', 'Box it up')).toBeChecked();
  await choose('Done');
  await choose('Baking');
  hides('Box it up');
  await choose('Packing');
  await tapText('Box it up');
  await tap('Delete');
  await tap('Delete');
  hides('Box it up');
  expect((await dump(bakery)).tasks).toEqual([]);
});

test('an open task from yesterday is overdue, in words too', async () => {
  const late = await bakery.saveTask(
    null,
    aTask({ dueAt: new Date(2027, 1, 28, 23).toISOString() }),
  );
  const today = await bakery.saveTask(
    null,
    aTask({ dueAt: new Date(2027, 2, 1, 0).toISOString() }),
  );
  await openApp('/tasks');
  expect(byId(`task-row-${late}`)).toHaveTextContent(/Overdue/);
  expect(byId(`task-row-${today}`)).not.toHaveTextContent(/Overdue/);
});

test('the shopping task shows today’s list, and opens its order', async () => {
  const { sponge } = await flourAndSponge(bakery, { stock: 0, packQty: 300 });
  await openApp(`/order/${await bakery.createOrder(anOrder([cake(sponge)]))}`);
  await tap('Generate tasks');
  shows('3 tasks planned');
  await tap('Cancel');
  await tab('Tasks');
  await tapText('Shop for Birthday');
  expect(byId('task-shopping')).toHaveTextContent(/2 packs of 300 g, \$4\.00/);

  await tap('Open the order');
  await fill('Factor for Sponge', '2');
  await fill('Customer', 'Bo');
  await tap('Save');
  shows('Shop for Bo');
  shows('Flour: $8.00');
  hides(/Birthday/);
});

test('ticking the bake starts its order, and her own task says when the order is cancelled', async () => {
  const orderId = await bakery.createOrder(anOrder([]));
  await bakery.generateTasks(orderId);
  await bakery.saveTask(null, aTask({ orderId }));
  await openApp('/tasks');
  await press(control('checkbox', 'Bake for Birthday'));
  shows('Birthday is now In progress');

  await tab('Orders');
  await tapText('In progress');
  await setStatus('Cancelled');
  await tap('Save');
  await tap('Cancel the order');
  await tab('Tasks');
  shows(/for a cancelled order: Birthday/);
  hides('Decorate for Birthday');
});

test('a task opens as it was last saved or ticked', async () => {
  const id = await bakery.saveTask(null, aTask({ title: 'Bake' }));
  await openApp('/tasks');
  await tapText('Bake');
  await fill('Title', 'Bake twice');
  await tap('Save');
  await press(control('checkbox', 'Bake twice'));
  await tapText('Bake twice');
  await fill('Notes', 'Low oven');
  await tap('Save');
  expect(await bakery.getTask(id)).toMatchObject({
    title: 'Bake twice',
    done: true,
    notes: 'Low oven',
  });
});
