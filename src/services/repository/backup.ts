import { RECORD_TABLES, type Bakery } from '@/domain/records';
import { sum } from '@/domain/rounding';
import { BACKUP_FORMAT, BACKUP_VERSION } from '@/schemas/backup/format';
import type { Context } from './context';
import { getSettings, settingsRow } from './settings';

/** Writes the backup's text in pieces, so that the whole of it is never in memory. */
export async function exportData(context: Context, write: (piece: string) => Promise<void> | void) {
  const head = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: context.now.toISOString(),
    settings: await getSettings(context),
  };
  await write(JSON.stringify(head).slice(0, -1));
  for (const table of RECORD_TABLES) {
    await write(`,\n"${table}":[`);
    let comma = '';
    await context.tables.scan(table, async (rows) => {
      await write(comma + JSON.stringify(rows).slice(1, -1));
      comma = ',';
    });
    await write(']');
  }
  await write('}\n');
}

export const countRecords = async ({ tables }: Context) => ({
  items: await tables.count('items'),
  recipes: await tables.count('recipes'),
  orders: await tables.count('orders'),
  tasks: await tables.count('tasks'),
});

/** Takes a bakery that `checkBackup` has passed. */
export function replaceData(
  { tables }: Context,
  bakery: Bakery,
  onProgress?: (done: number) => void,
) {
  const total = 1 + sum(RECORD_TABLES.map((table) => bakery[table].length));
  let done = 0;
  return tables.replaceAll({ ...bakery, settings: [settingsRow(bakery.settings)] }, (count) => {
    done += count;
    onProgress?.(done / total);
  });
}
