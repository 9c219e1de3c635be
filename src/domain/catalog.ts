import type { FullRecipe, Item } from './records';

/** Today's items and recipes, by id. */
export interface Catalog {
  items: ReadonlyMap<string, Item>;
  recipes: ReadonlyMap<string, FullRecipe>;
}

export const byId = <Row extends { id: string }>(rows: readonly Row[]) =>
  new Map(rows.map((row) => [row.id, row]));

export function lookUp<Row>(rows: ReadonlyMap<string, Row>, id: string): Row {
  const row = rows.get(id);
  if (!row) throw new Error(`No record has the id ${id}`);
  return row;
}

/** Rows under the id of their parent, in their own order. */
export function byParent<Row>(rows: readonly Row[], parentOf: (row: Row) => string) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(parentOf(row));
    if (group) group.push(row);
    else groups.set(parentOf(row), [row]);
  }
  return (parentId: string) => groups.get(parentId) ?? [];
}
