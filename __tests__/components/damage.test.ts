import { backupWith, offerFile, replaceBy } from '../support/backups';
import { newDatabase } from '../support/bakery';
import { badHeader, cutInHalf, zeroedPage } from '../support/damage';
import { device } from '../support/device';
import { anOrder, cake, flourAndSponge } from '../support/drafts';
import { byId, go, hides, openApp, phoneBakery, shows, tap } from '../support/screens';

let orderId;
beforeEach(async () => {
  const bakery = await phoneBakery();
  await bakery.startSettings('$');
  const { sponge } = await flourAndSponge(bakery);
  orderId = await bakery.createOrder(anOrder([cake(sponge)]));
  offerFile(await backupWith('Rye'));
});

async function damage(how) {
  device.database = await newDatabase(Uint8Array.from(await how(device.database.export())));
}

const restore = () => replaceBy('Restore a backup', 'Replace data');

test.each([
  ['a bad header', badHeader, '/', 'Your data could not be opened'],
  ['a file cut in half', cutInHalf, '/', 'Your data could not be opened'],
  ['unreadable items', zeroedPage('items'), '/', 'Your data could not be opened'],
  ['an unreadable list', zeroedPage('orders'), '/orders', /could not be read/],
  ['an unreadable order', zeroedPage('orders'), '/order/ID', 'This could not be loaded'],
])('after %s a backup is restored for good, and the file is kept', async (_, how, url, words) => {
  await damage(how);
  const damaged = device.database;
  const app = await openApp(url.replace('ID', orderId));
  shows(words);
  await replaceBy('Restore a backup');
  shows(/set aside, not deleted/);
  await tap('Replace data');
  expect(byId('import-done')).toBeOnTheScreen();
  await go('/inventory');
  shows('Rye');

  await app.restart('/inventory');
  shows('Rye');
  expect(device.database).toBe(damaged);
});

test('a backup is restored from the screen that a crash leaves', async () => {
  await damage(zeroedPage('recipes'));
  console.error.mockImplementation(() => {});
  await openApp('/recipes');
  console.error.mockRestore();
  jest.spyOn(console, 'error');
  shows('Something went wrong');
  await restore();
  await go('/recipes');
  shows('Sponge');
});

test('Import data gets past damage that no screen has met', async () => {
  await damage(zeroedPage('tasksByOrder'));
  await openApp('/more');
  await replaceBy('Import data', 'Replace data');
  await go('/inventory');
  shows('Rye');
});

test.each([
  ['a bad file', /cut short/, async () => offerFile((await backupWith('Rye')).slice(0, 300))],
  ['a full database', /disk is full/, () => (device.failOn = /INSERT INTO recipes/)],
])('a restore that meets %s says so, and sets nothing aside', async (name, cause, arrange) => {
  await damage(badHeader);
  await openApp();
  await arrange();
  await replaceBy('Restore a backup', name === 'a bad file' ? null : 'Replace data');
  expect(byId('import-error')).toHaveTextContent(cause);
  expect(device.laterDatabases.size).toBe(0);
  await tap('Try again');
  shows('Your data could not be opened');
});

test('a restore after a passing failure is an import, and can be undone', async () => {
  device.failOn = /user_version/;
  await openApp('/more');
  device.failOn = null;
  await restore();
  await replaceBy('Undo import', 'Undo import');
  await go('/inventory');
  shows('Flour');
  expect(device.laterDatabases.size).toBe(0);
});

test('a database from a newer release is offered no restore', async () => {
  device.database.exec('PRAGMA user_version = 99');
  await openApp();
  shows('Update the app');
  hides('Restore a backup');
});
