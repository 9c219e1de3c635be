import type { Rows, Storage, Table } from '../storage';
import { COLUMNS, decodeRows } from './columns';
import { inTransaction, type Connection } from './connection';
import { migrate } from './migrations';
import { insert, select, upsert, whereClause } from './statements';

// 12 columns at most, so a batch stays well under SQLite's 32,766 parameters.
const BATCH = 1000;

const TABLES = Object.keys(COLUMNS) as Table[];

type RawRow = Record<string, unknown>;

export async function openSqliteStorage(db: Connection): Promise<Storage> {
  await migrate(db);
  await db.execAsync('PRAGMA foreign_keys = ON');

  async function write<Name extends Table>(
    statement: typeof insert,
    table: Name,
    rows: Rows[Name][],
    onRows?: (count: number) => void,
  ) {
    for (let start = 0; start < rows.length; start += BATCH) {
      const batch = rows.slice(start, start + BATCH);
      await db.runAsync(...statement(table, batch));
      onRows?.(batch.length);
    }
  }

  return {
    transaction: (work) => inTransaction(db, work),

    async find(table, query = {}) {
      return decodeRows(table, await db.getAllAsync<RawRow>(...select(table, query)));
    },

    async count(table, where) {
      const [clause, params] = whereClause(where);
      const sql = `SELECT count(*) AS count FROM ${table} ${clause}`;
      const [row] = await db.getAllAsync<{ count: number }>(sql, params);
      return row?.count ?? 0;
    },

    async scan(table, onPage) {
      const range = `FROM ${table} WHERE seq >= ? AND seq < ? ORDER BY seq`;
      const next = `SELECT min(seq) AS seq FROM ${table} WHERE seq >= ?`;
      for (let end = 0; ;) {
        const [first] = await db.getAllAsync<{ seq: number | null }>(next, [end]);
        if (!first?.seq) return;
        end = first.seq + BATCH;
        const sql = `SELECT ${COLUMNS[table].join()} ${range}`;
        await onPage(decodeRows(table, await db.getAllAsync<RawRow>(sql, [first.seq, end])));
      }
    },

    put: (table, rows) => write(upsert, table, rows),

    async remove(table, where) {
      const [clause, params] = whereClause(where);
      await db.runAsync(`DELETE FROM ${table} ${clause}`, params);
    },

    async replaceAll(contents, onRows) {
      // Building an index once is far quicker than keeping it up over rows with random ids.
      const indexes = await db.getAllAsync<{ name: string; sql: string }>(
        "SELECT name, sql FROM sqlite_master WHERE type = 'index' AND sql IS NOT NULL",
        [],
      );
      await db.execAsync(indexes.map(({ name }) => `DROP INDEX ${name}`).join(';'));
      for (const table of [...TABLES].reverse()) await db.execAsync(`DELETE FROM ${table}`);
      for (const table of TABLES) await write(insert, table, contents[table], onRows);
      await db.execAsync(indexes.map(({ sql }) => sql).join(';'));
    },
  };
}
