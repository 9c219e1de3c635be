import { t } from 'i18next';
import type { z } from 'zod';
import type { RecordTable, Settings } from '@/domain/records';
import type { fileRecords } from '../records';

export const BACKUP_FORMAT = 'bakery-cost-planner';
export const BACKUP_VERSION = 2;
export const MAX_BACKUP_MB = 200;

export type FileRecords = { [Table in RecordTable]: z.output<(typeof fileRecords)[Table]> };
export type BackupFile = { [Table in RecordTable]: FileRecords[Table][] } & { settings: Settings };

/** Names a record of a file, however broken: its kind, its place, and its name and id if any. */
export function nameRecord(table: RecordTable, index: number, record: unknown): string {
  const fields: Partial<Record<string, unknown>> = Object(record);
  const short = (value: unknown) => (typeof value === 'string' ? value.slice(0, 64) : '');
  const name = short(fields.name ?? fields.title ?? fields.customerLabel);
  const id = short(fields.id);
  return [t(`backup.record.${table}`, { place: index + 1 }), name && `“${name}”`, id && `(${id})`]
    .filter(Boolean)
    .join(' ');
}
