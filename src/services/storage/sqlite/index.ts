import type { Rows, Storage, Table } from '../storage';
import { COLUMNS, decodeRows } from './columns';
import { inTransaction, keptStatements, type Connection, type SqlValue } from './connection';
import { startLog } from './log';
import { migrate } from './migrations';
import { insert, select, upsert, whereClause } from './statements';

// 12 columns at most, so a batch stays well under SQLite's 32,766 parameters.
const BATCH = 1000;
// Statements for this few rows, or for a full batch, recur and are worth keeping prepared.
const FEW = 20;

// A scan asks for several pages at once, so that SQLite reads one while the last is written out.
const PAGES_AHEAD = [0, 1, 2, 3];

const TABLES = Object.keys(COLUMNS) as Table[];

export async function openSqliteStorage(db: Connection): Promise<Storage> {
  await db.execAsync('PRAGMA foreign_keys = ON');
  await migrate(db);
  await db.execAsync('PRAGMA cache_size = -16000');
  const log = await startLog(db);
  const query = keptStatements(db);

  async function write<Name extends Table>(
    statement: typeof insert,
    table: Name,
    rows: Rows[Name][],
    onRows?: (count: number) => void,
  ) {
    for (let start = 0; start < rows.length; start += BATCH) {
      const batch = rows.slice(start, start + BATCH);
      const [sql, params] = statement(table, batch);
      const recurs = batch.length <= FEW || batch.length === BATCH;
      await (recurs ? query(sql, params) : db.runAsync(sql, params));
      onRows?.(batch.length);
    }
  }

  return {
    transaction: (work) => inTransaction(db, work).finally(log.afterTransaction),

    async find(table, wanted = {}) {
      const fields = wanted.fields?.map(String) ?? COLUMNS[table];
      return decodeRows(table, fields, await query(...select(table, fields, wanted)));
    },

    async count(table, where) {
      const [clause, params] = whereClause(where);
      const [row] = await query<[number]>(`SELECT count(*) FROM ${table} ${clause}`, params);
      return row?.[0] ?? 0;
    },

    async scan(table, onPage) {
      const fields = COLUMNS[table];
      const sql = `SELECT ${fields.join()}, seq FROM ${table} WHERE seq > ? ORDER BY seq LIMIT ${BATCH}`;
      for (let lastSeq: SqlValue = 0; ;) {
        const params: SqlValue[] = [lastSeq];
        const pages = PAGES_AHEAD.map((ahead) => query(`${sql} OFFSET ${ahead * BATCH}`, params));
        const ended = Promise.allSettled(pages);
        try {
          for (const reading of pages) {
            const page = await reading;
            if (page.length === 0) return;
            lastSeq = page.at(-1)?.at(-1) ?? null;
            await onPage(decodeRows(table, fields, page));
          }
        } finally {
          await ended;
        }
      }
    },

    add: (table, rows) => write(insert, table, rows),
    put: (table, rows) => write(upsert, table, rows),

    async remove(table, where) {
      const [clause, params] = whereClause(where);
      await query(`DELETE FROM ${table} ${clause}`, params);
    },

    async replaceAll(contents, onRows) {
      log.markLarge();
      // Building an index once is far quicker than keeping it up over rows with random ids.
      const indexes = await query<[string, string]>(
        "SELECT name, sql FROM sqlite_master WHERE type = 'index' AND sql IS NOT NULL",
      );
      await db.execAsync(indexes.map(([name]) => `DROP INDEX ${name}`).join(';'));
      for (const table of [...TABLES].reverse()) await db.execAsync(`DELETE FROM ${table}`);
      for (const table of TABLES) await write(insert, table, contents[table], onRows);
      await db.execAsync(indexes.map(([, sql]) => sql).join(';'));
    },
  };
}
