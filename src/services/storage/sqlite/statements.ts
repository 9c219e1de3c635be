import { isRange, isWords, type Query, type Rows, type Table } from '../storage';
import { COLUMNS, encode } from './columns';
import type { SqlValue } from './connection';

// Table and column names come from the code. Whatever the baker wrote travels as a parameter.

type Statement = [sql: string, params: SqlValue[]];

export function whereClause(where: object = {}): Statement {
  const tests: string[] = [];
  const params: SqlValue[] = [];
  function test(sql: string, value: unknown) {
    if (value === undefined) return;
    tests.push(sql);
    params.push(encode(value));
  }

  for (const [column, condition] of Object.entries<unknown>({ ...where })) {
    if (isWords(condition)) {
      for (const word of condition.contains) test(`instr(${column}, ?)`, word);
    } else if (isRange(condition)) {
      test(`${column} >= ?`, condition.from);
      test(`${column} < ?`, condition.before);
    } else if (Array.isArray(condition)) {
      test(`${column} IN (SELECT value FROM json_each(?))`, condition);
    } else {
      test(`${column} IS ?`, condition);
    }
  }
  return [tests.length > 0 ? `WHERE ${tests.join(' AND ')}` : '', params];
}

export function select<Name extends Table>(
  table: Name,
  fields: string[],
  query: Query<Rows[Name]>,
): Statement {
  const { orderBy, limit = -1, offset = 0 } = query;
  const [where, params] = whereClause(query.where);
  const direction = query.descending ? 'DESC' : 'ASC';
  const first = orderBy ? `${String(orderBy)} ${direction} NULLS LAST,` : '';
  return [
    `SELECT ${fields.join()} FROM ${table} ${where} ORDER BY ${first} seq ${direction} LIMIT ? OFFSET ?`,
    [...params, limit, offset],
  ];
}

export function insert<Name extends Table>(table: Name, rows: Rows[Name][]): Statement {
  const columns = COLUMNS[table];
  const slots = `(${columns.map(() => '?').join()})`;
  const params: SqlValue[] = [];
  for (const row of rows) for (const column of columns) params.push(encode(row[column]));
  return [
    `INSERT INTO ${table} (${columns.join()}) VALUES ${rows.map(() => slots).join()}`,
    params,
  ];
}

export function upsert<Name extends Table>(table: Name, rows: Rows[Name][]): Statement {
  const [sql, params] = insert(table, rows);
  const updates = COLUMNS[table].slice(1).map((column) => `${column} = excluded.${column}`);
  return [`${sql} ON CONFLICT (id) DO UPDATE SET ${updates.join()}`, params];
}
