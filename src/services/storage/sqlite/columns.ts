import type { Rows, Table } from '../storage';
import type { SqlValue } from './connection';

/** Each table's columns, which bear the names of the record's fields. Parents come first. */
export const COLUMNS: { [Name in Table]: (keyof Rows[Name] & string)[] } = {
  settings: [
    'id',
    'currency',
    'defaultHourlyRate',
    'defaultLowThreshold',
    'targetMarginPercent',
    'priceStep',
  ],
  items: [
    'id',
    'name',
    'kind',
    'baseUnit',
    'packQty',
    'packUnit',
    'packPrice',
    'stock',
    'lowThreshold',
    'createdAt',
    'updatedAt',
  ],
  recipes: ['id', 'name', 'baseServings', 'panShape', 'panA', 'panB', 'heightCm', 'notes'],
  recipeLines: ['id', 'recipeId', 'itemId', 'qty', 'unit'],
  orders: [
    'id',
    'customerLabel',
    'dueAt',
    'status',
    'labourHours',
    'hourlyRate',
    'extraCost',
    'salePrice',
    'extras',
    'servings',
    'notes',
    'costSheet',
  ],
  orderCakes: ['id', 'orderId', 'recipeId', 'factor', 'size'],
  orderMaterials: ['id', 'orderId', 'itemId', 'qty'],
  stockMovements: ['id', 'itemId', 'delta', 'reason', 'orderId', 'at'],
  tasks: ['id', 'title', 'category', 'dueAt', 'orderId', 'done', 'notes'],
};

const DECODERS: Partial<Record<Table, Record<string, (stored: string) => unknown>>> = {
  orders: { extras: JSON.parse, costSheet: JSON.parse },
  orderCakes: { size: JSON.parse },
  tasks: { done: Boolean },
};

export function encode(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

export function decodeRows<Row>(table: Table, fields: string[], rows: SqlValue[][]): Row[] {
  const decoders = fields.map((field) => DECODERS[table]?.[field]);
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    let index = 0;
    for (const field of fields) {
      const decode = decoders[index];
      const value = values[index++];
      row[field] = decode && value !== null ? decode(value as string) : value;
    }
    return row as Row;
  });
}
