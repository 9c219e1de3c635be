import { t } from 'i18next';
import { linesByOrder, withIngredients } from '@/domain/assemble';
import { byId } from '@/domain/catalog';
import { breakdownOf, sheetToday } from '@/domain/costing';
import type { Bakery, Item, Order } from '@/domain/records';
import { netByItem, shownStock } from '@/domain/stock';
import { accept, Refusal } from '../refusal';
import { amount } from '../rules';
import { nameRecord, type BackupFile } from './format';

export interface Backup {
  bakery: Bakery;
  /** The items whose stock in the file was not the sum of their movements. */
  recounted: string[];
}

function completeOrders(file: BackupFile, items: Item[]): Order[] {
  const recipes = withIngredients(file.recipes, file.recipeLines);
  const catalog = { items: byId(items), recipes: byId(recipes) };
  const linesOf = linesByOrder(file.orderCakes, file.orderMaterials);

  return file.orders.map((order, index) => {
    const name = () => nameRecord('orders', index, order);
    const lines = linesOf(order.id);
    const costSheet = order.costSheet ?? sheetToday(lines, catalog);
    if (
      costSheet.cakes.length !== lines.cakes.length ||
      costSheet.materials.length !== lines.materials.length
    ) {
      throw new Refusal(`${name()}: ${t('backup.sheetMismatch')}`);
    }

    const extras = order.extras ?? [];
    if (extras.length === 0 && order.extraCost > 0) {
      const value = accept(amount, order.extraCost, () => `${name()}: extraCost`);
      extras.push({ name: t('order.extraCost'), kind: 'amount', value });
    }
    const extraCost = breakdownOf(costSheet, { ...order, extras }).extras;
    return { ...order, extras, extraCost, costSheet };
  });
}

/** Fills in what a file may leave out, and works out again what the app derives. */
export function completeBackup(file: BackupFile): Backup {
  const stocks = netByItem(file.stockMovements);
  const recounted: string[] = [];
  const items = file.items.map((item) => {
    const stock = stocks.get(item.id) ?? 0;
    if (shownStock(stock - item.stock) !== 0) recounted.push(item.name);
    return { ...item, packUnit: item.packUnit ?? item.baseUnit, stock };
  });
  return { bakery: { ...file, items, orders: completeOrders(file, items) }, recounted };
}
