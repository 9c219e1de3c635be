import { t } from 'i18next';
import type { Bakery } from '@/domain/records';
import { netByItem, shownStock } from '@/domain/stock';
import { accept, Refusal } from '../refusal';
import { amount } from '../rules';
import { completeCatalog } from './completeCatalog';
import { completeOrders, SheetMismatch } from './completeOrders';
import { nameRecord, type BackupFile } from './format';

export interface Backup {
  bakery: Bakery;
  /** The items whose stock in the file was not the sum of their movements. */
  recounted: string[];
}

/** An extra cost that the file gives only as a sum becomes one row. */
const withExtraRows = ({ orders }: BackupFile) =>
  orders.map((order, index) => {
    if (order.extras?.length || order.extraCost === 0) return order;
    const where = () => `${nameRecord('orders', index, order)}: extraCost`;
    const value = accept(amount, order.extraCost, where);
    return { ...order, extras: [{ name: t('order.extraCost'), kind: 'amount' as const, value }] };
  });

/** Fills in what a file may leave out, and works out again what the app derives. */
export function completeBackup(file: BackupFile): Backup {
  const stocks = netByItem(file.stockMovements);
  const recounted: string[] = [];
  const items = file.items.map((item) => {
    const stock = stocks.get(item.id) ?? 0;
    if (shownStock(stock - item.stock) !== 0) recounted.push(item.name);
    return { ...item, stock };
  });

  const { catalog, ...records } = completeCatalog({ ...file, items });
  try {
    const orders = completeOrders({ ...file, orders: withExtraRows(file) }, catalog);
    return { bakery: { ...file, ...records, ...orders }, recounted };
  } catch (error) {
    if (!(error instanceof SheetMismatch)) throw error;
    const name = nameRecord('orders', error.index, file.orders[error.index]);
    throw new Refusal(`${name}: ${t('backup.sheetMismatch')}`);
  }
}
