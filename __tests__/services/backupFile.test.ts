import { MAX_BACKUP_MB } from '@/schemas/backup/format';
import { openBackupFile, shareBackup } from '@/services/device/backupFile';
import { exportText, newBakery } from '../support/bakery';
import { flourAndSponge } from '../support/drafts';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  FileMode: {},
  File: class {
    create() {}
    open = () => ({ writeBytes: async () => {}, close() {} });
  },
}));

test('a file cut inside an emoji is cut short, and a photo is no text', async () => {
  const bakery = await newBakery();
  await flourAndSponge(bakery, { name: '🎂' });
  const bytes = Buffer.from(await exportText(bakery));
  const open = (content) => openBackupFile(new Blob([content]));
  await expect(open(bytes.subarray(0, bytes.indexOf('🎂') + 2))).rejects.toThrow(/cut short/);
  await expect(open(Buffer.from('ffd8ffe000104a464946', 'hex'))).rejects.toThrow(/photo/);
});

test('export hands over the largest file that import takes, and not a byte more', async () => {
  const { shareAsync } = jest.requireMock('expo-sharing');
  // Two bytes each: the limit is on the file, not on its characters.
  const megabyte = 'é'.repeat(2 ** 19);
  const history = (last) => ({
    async exportData(write) {
      for (let count = 0; count < MAX_BACKUP_MB; count++) await write(megabyte);
      await write(last);
    },
  });
  await expect(shareBackup('a.json', history('}'))).rejects.toThrow(/No backup was made.*200 MB/);
  expect(shareAsync).not.toHaveBeenCalled();
  await shareBackup('a.json', history(''));
  expect(shareAsync).toHaveBeenCalledTimes(1);
});
