import type { Records, Settings } from '@/domain/records';

export interface Rows extends Records {
  settings: Settings & { id: string };
}

export type Table = keyof Rows;

interface Range {
  from?: string;
  before?: string;
}

interface Words {
  contains: string[];
}

/** Each field equals a value, is one of a list of texts, lies in a range, or holds some words. */
export type Where<Row> = {
  [Field in keyof Row]?: Row[Field] | readonly Row[Field][] | Range | Words;
};

export interface Query<Row, Field extends keyof Row = keyof Row> {
  where?: Where<Row>;
  /** The only fields that the caller needs. */
  fields?: Field[];
  /** Nulls come last. Rows that tie, and all rows without it, keep the order they were added in. */
  orderBy?: keyof Row;
  descending?: boolean;
  limit?: number;
  offset?: number;
}

export type Contents = { [Name in Table]: Rows[Name][] };

/** Plain tables that know no rules of the bakery. */
export interface Tables {
  find<Name extends Table, Field extends keyof Rows[Name] = keyof Rows[Name]>(
    table: Name,
    query?: Query<Rows[Name], Field>,
  ): Promise<Pick<Rows[Name], Field>[]>;
  count<Name extends Table>(table: Name, where?: Where<Rows[Name]>): Promise<number>;
  /** A whole table, a page at a time. */
  scan<Name extends Table>(
    table: Name,
    onPage: (rows: Rows[Name][]) => Promise<void>,
  ): Promise<void>;
  add<Name extends Table>(table: Name, rows: Rows[Name][]): Promise<void>;
  /** Adds rows, or overwrites those with the same id. Movements are only ever added. */
  put<Name extends Exclude<Table, 'stockMovements'>>(
    table: Name,
    rows: Rows[Name][],
  ): Promise<void>;
  remove<Name extends Table>(table: Name, where: Where<Rows[Name]>): Promise<void>;
  replaceAll(contents: Contents, onRows?: (count: number) => void): Promise<void>;
}

/** The caller runs one call at a time, except that reads of different tables may overlap. */
export interface Storage extends Tables {
  /** Keeps all of the work's writes, or none if it throws. */
  transaction<Result>(work: () => Promise<Result>): Promise<Result>;
}

export const isWords = (condition: unknown): condition is Words =>
  typeof condition === 'object' && condition !== null && 'contains' in condition;

export const isRange = (condition: unknown): condition is Range =>
  typeof condition === 'object' && condition !== null && !Array.isArray(condition);
