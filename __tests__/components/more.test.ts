import { AccessibilityInfo } from 'react-native';
import { dump } from '../support/bakery';
import { device } from '../support/device';
import { anItem } from '../support/drafts';
import {
  byId,
  field,
  fill,
  go,
  openApp,
  phoneBakery,
  pickFileToImport,
  shows,
  tab,
  tap,
} from '../support/screens';

let bakery;
beforeEach(async () => {
  bakery = await phoneBakery();
});

test('settings reach new items, new orders and the suggested price', async () => {
  await openApp('/more');
  await tap(/^Currency symbol/);
  await fill('Currency symbol', '£');
  await fill('Default hourly rate', '12,5');
  await fill('Default low threshold', '200');
  await fill('Target margin', '50');
  await fill('Round prices up to', '10');
  await tap('Save');

  await go('/item/new');
  expect(field('Low threshold')).toHaveDisplayValue('200');
  await tap('Cancel');
  await go('/order/new');
  await fill('Labour hours', '1');
  expect(byId('order-total-cost')).toHaveTextContent('£12.50');
  shows('Use £30.00 for a 50% margin');
});

test('the shared file imports again, after a confirmation with both counts', async () => {
  const flour = await bakery.createItem(anItem());
  await openApp('/more');
  await tap('Export data');
  expect(device.shared).toEqual(['file:///cache/bakery-backup-2027-03-01.json']);

  await bakery.createItem(anItem({ name: 'Sugar' }));
  [device.picked] = device.shared;
  device.files.set(
    device.picked,
    device.files.get(device.picked).replace('"stock":1000', '"stock":5'),
  );
  await pickFileToImport();
  shows('2 now, 1 in the file');
  shows(/The stock of Flour differs from the sum of its movements/);
  await tap('Cancel');
  expect((await dump(bakery)).items).toHaveLength(2);

  await pickFileToImport();
  await tap('Replace data');
  expect(byId('import-done')).toBeOnTheScreen();
  await tab('Inventory');
  expect(byId(`item-row-${flour}`)).toHaveTextContent(/1000 g/);
  expect((await dump(bakery)).items).toHaveLength(1);
});

const heard = (words) =>
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(words),
  );

test('a screen reader hears a refused import, a field’s fault and a toast', async () => {
  await openApp('/more');
  device.picked = 'file:///other.json';
  device.files.set(device.picked, '{}');
  await pickFileToImport();
  heard(/not a Bakery Cost Planner backup/);
  await tap(/^Currency symbol/);
  await fill('Target margin', '100');
  heard(/99/);
  await fill('Target margin', '40');
  await tap('Save');
  heard('Settings saved');
});

test('a screen reader hears a failure again when the save is tried again', async () => {
  await openApp('/settings');
  device.failOn = /INSERT INTO settings/;
  for (let attempt = 0; attempt < 2; attempt++) {
    AccessibilityInfo.announceForAccessibility.mockClear();
    await tap('Save');
    heard(/disk is full/);
  }
});

test('a database from a newer release gets a clear screen', async () => {
  device.database.exec('PRAGMA user_version = 99');
  await openApp();
  shows('Update the app');
});

test('a database that cannot be opened can be tried again', async () => {
  device.failOn = /user_version/;
  await openApp();
  shows('Your data could not be opened');
  device.failOn = null;
  await tap('Try again');
  shows('Add your first ingredient');
});
