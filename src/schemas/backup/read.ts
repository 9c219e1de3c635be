import { t } from 'i18next';
import { z } from 'zod';
import { RECORD_TABLES, type RecordTable } from '@/domain/records';
import { sum } from '@/domain/rounding';
import { fileRecords, settings } from '../records';
import { accept, Refusal } from '../refusal';
import { completeBackup, type Backup } from './complete';
import { BACKUP_FORMAT, BACKUP_VERSION, nameRecord, type FileRecords } from './format';
import { checkLinks } from './links';

const WORK_BETWEEN_PAINTS_MS = 200;

const schemas: { [Table in RecordTable]: z.ZodType<FileRecords[Table]> } = fileRecords;

/** The fields of a backup that this release can read. Its records are not checked yet. */
export type OpenedBackup = Partial<Record<string, unknown>>;

export function openBackup(text: string): OpenedBackup {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new Refusal(t(text.includes(BACKUP_FORMAT) ? 'backup.damaged' : 'backup.notJson'));
  }
  const file: OpenedBackup = Object(json);
  if (file.format !== BACKUP_FORMAT) throw new Refusal(t('backup.foreign'));
  if (!z.int().min(1).max(BACKUP_VERSION).safeParse(file.version).success) {
    const isNewer = typeof file.version === 'number' && file.version > BACKUP_VERSION;
    throw new Refusal(t(isNewer ? 'backup.newer' : 'backup.noVersion'));
  }
  return file;
}

/** The date is only shown, so a file without a good one still imports. */
export function exportDateOf({ exportedAt }: OpenedBackup) {
  const date = new Date(typeof exportedAt === 'string' ? exportedAt : NaN);
  return Number.isNaN(date.getTime()) ? null : date;
}

/** Checks an opened backup in full, or refuses it with the cause. */
export async function checkBackup(
  opened: OpenedBackup,
  onProgress?: (done: number) => void,
): Promise<Backup> {
  function listOf(table: RecordTable): unknown[] {
    const list = opened[table];
    if (!Array.isArray(list)) throw new Refusal(t('backup.noList', { table }));
    return list;
  }

  const total = sum(RECORD_TABLES.map((table) => listOf(table).length));
  let done = 0;
  let paintedAt = Date.now();

  async function checked<Table extends RecordTable>(table: Table) {
    const list = listOf(table);
    const schema = z.compile(schemas[table]);
    const records: FileRecords[Table][] = [];
    for (const [index, record] of list.entries()) {
      records.push(accept(schema, record, () => nameRecord(table, index, record)));
      // A large file is not held twice over.
      list[index] = null;
      if (++done % 100 === 0 && Date.now() - paintedAt > WORK_BETWEEN_PAINTS_MS) {
        onProgress?.(done / total);
        await new Promise((resume) => setTimeout(resume));
        paintedAt = Date.now();
      }
    }
    return records;
  }

  const file = {
    settings: accept(settings, opened.settings, () => t('settings.title')),
    items: await checked('items'),
    recipes: await checked('recipes'),
    recipeLines: await checked('recipeLines'),
    orders: await checked('orders'),
    orderCakes: await checked('orderCakes'),
    orderMaterials: await checked('orderMaterials'),
    stockMovements: await checked('stockMovements'),
    tasks: await checked('tasks'),
  };
  checkLinks(file);
  return completeBackup(file);
}
