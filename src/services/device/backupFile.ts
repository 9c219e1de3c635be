import { getDocumentAsync } from 'expo-document-picker';
import { t } from 'i18next';
import { MAX_BACKUP_MB } from '@/schemas/backup/format';
import { openBackup } from '@/schemas/backup/read';
import { Refusal } from '@/schemas/refusal';
import { openPicked } from './files';

/** Null where the baker closed the picker. */
export async function pickBackupFile() {
  // Android greys out JSON files under a narrower type.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  // iOS drops a sheet that is opened while the picker is still sliding away.
  if (process.env.EXPO_OS === 'ios') await new Promise((resume) => setTimeout(resume, 500));
  return assets?.[0] ? openPicked(assets[0]) : null;
}

type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'>;

async function textOf(file: PickedFile) {
  const bytes = await file.arrayBuffer();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(t('backup.notUtf8'));
  }
}

export async function openBackupFile(file: PickedFile) {
  if (file.size > MAX_BACKUP_MB * 1024 * 1024) {
    throw new Refusal(t('backup.tooLarge', { max: MAX_BACKUP_MB }));
  }
  return openBackup(await textOf(file));
}
