import {
  isRange,
  isWords,
  type Contents,
  type Query,
  type Rows,
  type Storage,
  type Table,
  type Where,
} from './storage';

function meets(value: unknown, condition: unknown): boolean {
  if (Array.isArray(condition)) return condition.includes(value);
  if (isWords(condition)) return condition.contains.every((word) => String(value).includes(word));
  if (!isRange(condition)) return condition === undefined || value === condition;
  const { from, before } = condition;
  return typeof value === 'string' && (!from || value >= from) && (!before || value < before);
}

const matches = <Row>(row: Row, where: Where<Row> = {}) =>
  (Object.keys(where) as (keyof Row)[]).every((field) => meets(row[field], where[field]));

function sorted<Row>(rows: Row[], { orderBy, descending }: Query<Row>): Row[] {
  if (descending) rows.reverse();
  if (!orderBy) return rows;
  return rows.sort(({ [orderBy]: a }, { [orderBy]: b }) => {
    if (a === b) return 0;
    if (a == null || b == null) return a == null ? 1 : -1;
    return a < b === !descending ? -1 : 1;
  });
}

/** Storage for tests. A write makes a new array, so a shallow copy is enough to roll back. */
export function createMemoryStorage(): Storage {
  let state: Contents = {
    settings: [],
    items: [],
    recipes: [],
    recipeLines: [],
    orders: [],
    orderCakes: [],
    orderMaterials: [],
    stockMovements: [],
    tasks: [],
  };

  const rowsOf = <Name extends Table>(table: Name, where?: Where<Rows[Name]>): Rows[Name][] =>
    state[table].filter((row) => matches(row, where));

  return {
    async find(table, query = {}) {
      const { where, offset = 0, limit = Infinity } = query;
      return sorted(rowsOf(table, where), query).slice(offset, offset + limit);
    },
    async count(table, where) {
      return rowsOf(table, where).length;
    },
    async scan(table, onPage) {
      if (state[table].length > 0) await onPage(rowsOf(table));
    },
    async add(table, rows) {
      state = { ...state, [table]: [...rowsOf(table), ...rows] };
    },
    async put(table, rows) {
      const merged = new Map([...rowsOf(table), ...rows].map((row) => [row.id, row]));
      state = { ...state, [table]: [...merged.values()] };
    },
    async remove(table, where) {
      state = { ...state, [table]: rowsOf(table).filter((row) => !matches(row, where)) };
    },
    async replaceAll(contents, onRows) {
      state = { ...contents };
      onRows?.(Object.values(contents).flat().length);
    },
    async transaction(work) {
      const before = state;
      try {
        return await work();
      } catch (error) {
        state = before;
        throw error;
      }
    },
  };
}
