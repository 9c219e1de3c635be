import chunk from 'lodash/chunk';
import { completeCatalog } from '@/schemas/backup/completeCatalog';
import { completeOrders } from '@/schemas/backup/completeOrders';
import type { FileRecords } from '@/schemas/backup/format';
import { cakeSize } from '@/schemas/drafts';
import type { Query, Rows } from '../storage';
import { COLUMNS, decodeRows } from './columns';
import { keptStatements, type Connection } from './connection';
import { select, upsert } from './statements';

const ROWS_AT_A_TIME = 500;

/** What version 1 stored. Its `packUnit` lies in the column that is now `packMeasure`. */
const STORED: Record<keyof FileRecords, string> = {
  items:
    'id,name,kind,baseUnit,packQty,packMeasure AS packUnit,packPrice,stock,lowThreshold,createdAt,updatedAt',
  recipes: COLUMNS.recipes.join(),
  recipeLines: 'id,recipeId,itemId,qty,unit',
  orders:
    'id,customerLabel,dueAt,status,labourHours,hourlyRate,extraCost,salePrice,extras,servings,notes,costSheet',
  orderCakes: 'id,orderId,recipeId,factor,size',
  orderMaterials: 'id,orderId,itemId,qty',
  stockMovements: 'itemId,delta,reason,orderId',
  tasks: 'id,title,category,dueAt,orderId,done,notes',
};

/** Fills the columns that a version-1 database has just gained, as for a backup of that version. */
export async function completeVersion1(db: Connection) {
  const query = keptStatements(db);

  async function read<Name extends keyof FileRecords>(table: Name, wanted: Query<Rows[Name]> = {}) {
    const columns = STORED[table].split(',');
    const fields = columns.map((column) => column.replace(/.* AS /, ''));
    return decodeRows<FileRecords[Name]>(
      table,
      fields,
      await query(...select(table, columns, wanted)),
    );
  }

  async function write<Name extends keyof FileRecords>(table: Name, rows: Rows[Name][]) {
    for (const batch of chunk(rows, ROWS_AT_A_TIME)) await db.runAsync(...upsert(table, batch));
  }

  await db.execAsync('UPDATE settings SET rateGiven = defaultHourlyRate > 0');
  const { catalog, items, recipeLines } = completeCatalog({
    items: await read('items'),
    recipes: await read('recipes'),
    recipeLines: await read('recipeLines'),
  });
  await write('items', items);
  await write('recipeLines', recipeLines);

  const orderIds = (await query<[string]>('SELECT id FROM orders ORDER BY seq')).flat();
  for (const ids of chunk(orderIds, ROWS_AT_A_TIME)) {
    const where = { orderId: ids };
    const cakes = await read('orderCakes', { where });
    const page = {
      orders: await read('orders', { where: { id: ids } }),
      orderCakes: cakes.map((cake) => ({ ...cake, size: cake.size && cakeSize.parse(cake.size) })),
      orderMaterials: await read('orderMaterials', { where }),
      stockMovements: await read('stockMovements', { where }),
      tasks: await read('tasks', { where }),
    };
    const { orders, orderCakes, orderMaterials, tasks } = completeOrders(page, catalog);
    await write('orders', orders);
    await write('orderCakes', orderCakes);
    await write('orderMaterials', orderMaterials);
    await write('tasks', tasks);
  }
}
