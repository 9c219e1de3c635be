import { getDocumentAsync } from 'expo-document-picker';
import { t } from 'i18next';
import { MAX_BACKUP_MB } from '@/schemas/backup/format';
import { openBackup } from '@/schemas/backup/read';
import { Refusal } from '@/schemas/refusal';
import type { Repository } from '../repository';
import { PICKER_COPIES, readPicked, shareFile, type Fill, type Readable } from './files';

type Source = Pick<Repository, 'exportData'>;

function checkSize(bytes: number, refusal: 'tooLarge' | 'tooLargeToExport') {
  if (bytes > MAX_BACKUP_MB * 2 ** 20) {
    throw new Refusal(t(`backup.${refusal}`, { max: MAX_BACKUP_MB }));
  }
}

export const backupOf =
  (source: Source): Fill =>
  (write) =>
    source.exportData((piece) => write(new TextEncoder().encode(piece)));

/** Hands over only a file that import would take. */
export function shareBackup(name: string, source: Source) {
  let size = 0;
  return shareFile(name, (write) =>
    backupOf(source)((bytes) => {
      size += bytes.length;
      checkSize(size, 'tooLargeToExport');
      return write(bytes);
    }),
  );
}

export async function textOf(file: Readable) {
  const bytes = await file.arrayBuffer();
  try {
    // As a stream, so that a file that stops inside a character counts as cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new Refusal(t('backup.notUtf8'));
  }
}

export async function openBackupFile(file: Readable) {
  checkSize(file.size, 'tooLarge');
  return openBackup(await textOf(file));
}

/** Null where the baker closed the picker. */
export async function pickBackupFile() {
  const { assets } = await getDocumentAsync({
    // Android greys out JSON files under a narrower type.
    type: '*/*',
    base64: false,
    copyToCacheDirectory: PICKER_COPIES,
  });
  // iOS drops a sheet that is opened while the picker is still sliding away.
  if (process.env.EXPO_OS === 'ios') await new Promise((resume) => setTimeout(resume, 500));
  const picked = assets?.[0];
  if (!picked) return null;
  return {
    name: picked.name,
    async open() {
      checkSize(picked.size ?? 0, 'tooLarge');
      return readPicked(picked, openBackupFile);
    },
  };
}
