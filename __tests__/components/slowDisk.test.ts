import { dump } from '../support/bakery';
import { device } from '../support/device';
import { anItem, anOrder, aTask, cake, flourAndSponge, material } from '../support/drafts';
import {
  byId,
  control,
  fill,
  go,
  hides,
  openApp,
  phoneBakery,
  pick,
  press,
  settle,
  shows,
  tab,
  tap,
  tapText,
} from '../support/screens';

let bakery;
beforeEach(async () => {
  bakery = await phoneBakery();
});

/** The baker goes on while the database is busy, as it is during a long export. */
async function whileBusy(steps) {
  device.lagMs = 10_000;
  await steps();
  device.lagMs = 0;
  await settle(10_000);
}

test('a screen opened during a save closes with its editor', async () => {
  await flourAndSponge(bakery);
  await openApp('/orders');
  await tap('Add order');
  await pick('Add cake', 'Sponge');
  await whileBusy(async () => {
    await tap('Save');
    await tap('Scale Sponge');
  });
  hides('New order');
  expect(control('tab', 'Orders')).toBeSelected();
  expect((await dump(bakery)).orders).toHaveLength(1);
});

test('an editor that gives way to another is not left beneath it', async () => {
  await flourAndSponge(bakery);
  await openApp('/recipes');
  await go('/recipe/new');
  await fill('Name', 'Brownies');
  await whileBusy(async () => {
    await tap('Price an order');
    await tap('Add ingredient');
    await tap('New ingredient');
  });
  shows('New order');
  await tap('Cancel');
  expect(control('tab', 'Recipes')).toBeSelected();
});

test('a save that ends after its editor was left closes no other screen', async () => {
  const { flour } = await flourAndSponge(bakery);
  await openApp('/inventory');
  await press(byId(`item-row-${flour}`));
  await whileBusy(async () => {
    await tap('Save');
    await go('..');
    await go('/task/new');
  });
  shows('New task');
});

test('a slow save shows that it is working', async () => {
  await openApp('/order/new');
  expect(control('button', 'Save')).not.toBeBusy();
  await whileBusy(async () => {
    await tap('Save');
    expect(control('button', 'Save')).toBeBusy();
  });
  expect((await dump(bakery)).orders).toHaveLength(1);
});

test('a task opened while its tick is being stored stays ticked', async () => {
  const id = await bakery.saveTask(null, aTask({ title: 'Bake' }));
  await openApp('/tasks');
  await whileBusy(async () => {
    await press(control('checkbox', 'Bake'));
    await tapText('Bake');
  });
  await tap('Save');
  expect(await bakery.getTask(id)).toMatchObject({ done: true });
});

test('a task ticked while its edit is being stored keeps the edit', async () => {
  const id = await bakery.saveTask(null, aTask({ title: 'Bake' }));
  await openApp('/tasks');
  await tapText('Bake');
  await fill('Title', 'Bake twice');
  await whileBusy(async () => {
    await tap('Save');
    await go('..');
    await tap('Discard');
    await press(control('checkbox', 'Bake'));
  });
  expect(await bakery.getTask(id)).toMatchObject({ title: 'Bake twice', done: true });
});

test('writes that wait together all reach the inventory, each once', async () => {
  const flour = await bakery.createItem(anItem({ stock: 0 }));
  const sugar = await bakery.createItem(anItem({ name: 'Sugar', stock: 0 }));
  await bakery.createOrder(
    anOrder([], { materials: [flour, sugar].map((id) => material(id, 100, 'g')) }),
  );
  await openApp('/inventory');
  await tap(/^Shopping/);
  await whileBusy(async () => {
    for (const name of ['Flour', 'Flour', 'Sugar'])
      await press(control('checkbox', `Bought ${name}`));
    await tap('Close');
  });
  expect(byId(`item-row-${flour}`)).toHaveTextContent(/Flour900 g/);
  expect(byId(`item-row-${sugar}`)).toHaveTextContent(/Sugar900 g/);
});

/** Saves while the read that follows fails, sees that reported, and tries again. */
async function saveAndRetryRead(read) {
  // React logs what its error boundary catches.
  console.error.mockImplementation(() => {});
  device.failOn = read;
  await tap('Save');
  shows(/disk is full/);
  jest.spyOn(console, 'error').mockRestore();
  jest.spyOn(console, 'error');

  device.failOn = null;
  await tap('Try again');
}

test('stock that cannot be read after a save is not shown as it was', async () => {
  const { flour, sponge } = await flourAndSponge(bakery);
  const id = await bakery.createOrder(anOrder([cake(sponge)]));
  await openApp('/inventory');
  await go(`/order/${id}`);
  await fill('Factor for Sponge', '1.5');
  await saveAndRetryRead(/FROM items +ORDER/);
  await tab('Inventory');
  expect(byId(`item-row-${flour}`)).toHaveTextContent(/250 g/);
});

test('settings that cannot be read after a save are not shown as they were', async () => {
  await openApp('/more');
  await tap(/^Currency symbol/);
  await fill('Target margin', '40');
  await saveAndRetryRead(/FROM settings/);
  await tab('More');
  shows('40%');
});
