import { backupWith, filesIn, offerFile, replaceBy } from '../support/backups';
import { dump } from '../support/bakery';
import { device } from '../support/device';
import { tierOrder, tierPantry } from '../support/drafts';
import {
  byId,
  go,
  hides,
  openApp,
  phoneBakery,
  screen,
  settle,
  shows,
  tab,
  tap,
} from '../support/screens';

let bakery, app, before;
const stored = async () => ({ ...(await dump(bakery)), exportedAt: null });
const itemNames = async () => (await bakery.listItems()).map(({ name }) => name);

beforeEach(async () => {
  bakery = await phoneBakery();
  await bakery.createOrder(tierOrder(await tierPantry(bakery)));
  app = await openApp('/more');
  before = await stored();
});

async function importOne(name) {
  offerFile(await backupWith(name));
  await replaceBy('Import data', 'Replace data');
}

describe('export', () => {
  test.each([
    [/No space left/, { freeBytes: 500 }, 0],
    [/No app can take the file/, { canShare: false }, 1],
  ])('that fails with %s says so, and does not count as one', async (cause, phone, filesLeft) => {
    Object.assign(device, phone);
    await tap('Export data');
    shows(cause);
    shows(/^Not exported yet/);
    expect(device.shared).toEqual([]);
    expect(filesIn('cache')).toHaveLength(filesLeft);
  });

  test('is asked for once 30 days of work are in none, and never while nothing changes', async () => {
    const REMINDER = /^Your work since Thu, Apr 1 is in no export/;
    async function returnOn(month, day) {
      jest.setSystemTime(new Date(2027, month - 1, day, 10));
      app = await app.restart('/more');
    }
    async function work() {
      await go('/settings');
      await tap('Save');
    }

    await tap('Export data');
    await returnOn(4, 1);
    shows(/^Last exported Mon, Mar 1/);
    hides(/in no export/);
    await work();
    await returnOn(4, 30);
    await work();
    hides(REMINDER);

    await returnOn(5, 1);
    shows(REMINDER);
    expect(byId('export-reminder-dot')).toBeOnTheScreen();
    await tap('Export data');
    hides(REMINDER);
    shows(/^Last exported Sat, May 1/);
  });
});

describe('import', () => {
  test('does nothing where she closes the picker', async () => {
    await replaceBy('Import data');
    expect(screen.queryByTestId(/^import-/)).toBeNull();
    hides(/Replace data|Checking the file/);
  });

  test('names the file and its date, and says it is done until she moves on', async () => {
    offerFile(await backupWith('Rye'), 'february.json');
    await replaceBy('Import data');
    shows(/“february.json”, exported on Wed, Feb 3 at 09:15/);
    await tap('Replace data');
    await settle(60_000);
    expect(byId('import-done')).toBeOnTheScreen();
    await tab('Inventory');
    await tab('More');
    expect(screen.queryByTestId('import-done')).toBeNull();
  });

  test('reads a large file a megabyte at a time, and leaves no copy of it', async () => {
    const padding = '🎂'.repeat(700_000);
    offerFile(JSON.stringify({ padding, ...JSON.parse(await backupWith('Rye')), exportedAt: 7 }));
    await replaceBy('Import data');
    shows(/exported on an unknown date/);
    await tap('Replace data');
    expect(await itemNames()).toEqual(['Rye']);
    expect(device.largestRead).toBe(2 ** 20);
    expect(filesIn('cache')).toEqual([]);
  });

  test.each([
    ['an unreadable file', /offline/, () => offerFile(new Error('The drive is offline'))],
    ['no room to fetch the file', /No space/, () => (device.freeBytes = 100)],
    ['no room to keep a copy', /No space/, (size) => (device.freeBytes = size + 500)],
    ['no room in the database', /disk is full/, () => (device.failOn = /COMMIT/)],
  ])('with %s says why, and leaves nothing changed or behind', async (_, cause, arrange) => {
    const text = await backupWith('Rye');
    offerFile(text);
    arrange(text.length);
    await replaceBy('Import data');
    if (screen.queryByText('Replace data')) await tap('Replace data');
    expect(byId('import-error')).toHaveTextContent(cause);
    expect(await stored()).toEqual(before);
    expect(filesIn('documents')).toEqual([]);
  });
});

describe('Undo import', () => {
  test('says what it discards, and brings back every record after a restart', async () => {
    hides('Undo import');
    await importOne('Rye');
    await app.restart('/more');
    await replaceBy('Undo import');
    shows(/how it was on Mon, Mar 1 at 10:00. This discards what you imported and every change/);
    shows('1 now, 6 after');
    await tap('Cancel');
    expect(await itemNames()).toEqual(['Rye']);

    await replaceBy('Undo import', 'Undo import');
    expect(await stored()).toEqual(before);
    hides('Undo import');
    await tab('Inventory');
    shows('Butter');
  });

  test('outlasts a later import that fails, and its own failure', async () => {
    await importOne('Rye');
    device.failOn = /COMMIT/;
    await importOne('Spelt');
    await replaceBy('Undo import', 'Undo import');
    expect(await itemNames()).toEqual(['Rye']);
    device.failOn = null;
    await replaceBy('Undo import', 'Undo import');
    expect(await stored()).toEqual(before);
  });

  test('goes back one import only, as the second one warns', async () => {
    await importOne('Rye');
    offerFile(await backupWith('Spelt'));
    await replaceBy('Import data');
    shows(/no longer the one before it/);
    await tap('Replace data');
    await replaceBy('Undo import', 'Undo import');
    expect(await itemNames()).toEqual(['Rye']);
    expect(filesIn('documents')).toEqual([]);
  });
});
