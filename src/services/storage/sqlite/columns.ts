import type { Rows, Table } from '../storage';
import type { SqlValue } from './connection';

const DECODERS = { plain: undefined, flag: Boolean, json: JSON.parse };

type Encoding = keyof typeof DECODERS;

/** How every field of every record is stored, in a column of its name. Parents come first. */
const ENCODINGS: { [Name in Table]: Record<keyof Rows[Name], Encoding> } = {
  settings: {
    id: 'plain',
    currency: 'plain',
    defaultHourlyRate: 'plain',
    rateGiven: 'flag',
    defaultLowThreshold: 'plain',
    targetMarginPercent: 'plain',
    priceStep: 'plain',
    measures: 'plain',
    usualExtras: 'json',
  },
  items: {
    id: 'plain',
    name: 'plain',
    kind: 'plain',
    baseUnit: 'plain',
    packQty: 'plain',
    packMeasure: 'json',
    packPrice: 'plain',
    stock: 'plain',
    lowThreshold: 'plain',
    lowMeasure: 'json',
    cupWeight: 'json',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
  recipes: {
    id: 'plain',
    name: 'plain',
    baseServings: 'plain',
    panShape: 'plain',
    panA: 'plain',
    panB: 'plain',
    panUnit: 'plain',
    heightCm: 'plain',
    heightUnit: 'plain',
    isCovering: 'flag',
    notes: 'plain',
  },
  recipeLines: {
    id: 'plain',
    recipeId: 'plain',
    itemId: 'plain',
    qty: 'plain',
    unit: 'plain',
    measure: 'json',
  },
  orders: {
    id: 'plain',
    customerLabel: 'plain',
    customerKey: 'plain',
    dueAt: 'plain',
    status: 'plain',
    labourHours: 'plain',
    hourlyRate: 'plain',
    rateGiven: 'flag',
    extraCost: 'plain',
    salePrice: 'plain',
    extras: 'json',
    servings: 'plain',
    notes: 'plain',
    costSheet: 'json',
  },
  orderCakes: {
    id: 'plain',
    orderId: 'plain',
    recipeId: 'plain',
    factor: 'plain',
    size: 'json',
    count: 'plain',
    tier: 'plain',
  },
  orderMaterials: { id: 'plain', orderId: 'plain', itemId: 'plain', qty: 'plain', measure: 'json' },
  stockMovements: {
    id: 'plain',
    itemId: 'plain',
    delta: 'plain',
    reason: 'plain',
    orderId: 'plain',
    at: 'plain',
  },
  tasks: {
    id: 'plain',
    title: 'plain',
    category: 'plain',
    dueAt: 'plain',
    orderId: 'plain',
    done: 'flag',
    notes: 'plain',
    origin: 'plain',
  },
};

export const COLUMNS = Object.fromEntries(
  Object.entries(ENCODINGS).map(([table, fields]) => [table, Object.keys(fields)]),
) as { [Name in Table]: (keyof Rows[Name] & string)[] };

export function encode(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

export function decodeRows<Row>(table: Table, fields: string[], rows: SqlValue[][]): Row[] {
  const encodings: Partial<Record<string, Encoding>> = ENCODINGS[table];
  const decoders = fields.map((field) => DECODERS[encodings[field] ?? 'plain']);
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
