import { t } from 'i18next';
import { Refusal } from '@/schemas/refusal';
import type { Rows, Table, Tables } from '../storage/storage';

/** What one repository call works with. */
export interface Context {
  tables: Tables;
  now: Date;
  newId: () => string;
}

export async function findOne<Name extends Table>({ tables }: Context, table: Name, id: string) {
  const [row] = await tables.find<Table>(table, { where: { id } });
  return (row ?? null) as Rows[Name] | null;
}

/** Reads different tables at once. All have ended before a failure is passed on. */
export async function together<const Reads extends Promise<unknown>[]>(...reads: Reads) {
  await Promise.allSettled(reads);
  return Promise.all(reads);
}

export function existing<Row>(row: Row | null | undefined): Row {
  if (!row) throw new Refusal(t('refusal.gone'));
  return row;
}

export const distinct = (ids: (string | null)[]) => [...new Set(ids)].filter((id) => id !== null);
