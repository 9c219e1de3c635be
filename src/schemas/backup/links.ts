import { t } from 'i18next';
import { byParent } from '@/domain/catalog';
import { holdingsOf } from '@/domain/orderStock';
import type { RecordTable } from '@/domain/records';
import { rulesOf } from '@/domain/statuses';
import { shownStock } from '@/domain/stock';
import { unitProblem } from '../measures';
import { Refusal } from '../refusal';
import { nameRecord, type BackupFile, type FileRecords } from './format';

type Problem = string | null | undefined | false;

/** Checks what no record can tell alone: that ids are unique and that the records agree. */
export function checkLinks(file: BackupFile): void {
  function check<Table extends RecordTable>(
    table: Table,
    problemOf: (record: FileRecords[Table]) => Problem = () => null,
  ) {
    const tables: { [Name in RecordTable]: FileRecords[Name][] } = file;
    const seen = new Map<string, FileRecords[Table]>();
    tables[table].forEach((record, index) => {
      const problem = seen.has(record.id) ? t('backup.duplicate') : problemOf(record);
      if (problem) throw new Refusal(`${nameRecord(table, index, record)}: ${problem}`);
      seen.set(record.id, record);
    });
    return seen;
  }

  const items = check('items');
  const recipes = check('recipes');

  const released = new Set(file.orders.filter((o) => !rulesOf(o).holdsStock).map((o) => o.id));
  const movementsOf = byParent(
    file.stockMovements.filter(({ orderId }) => orderId !== null && released.has(orderId)),
    ({ orderId }) => orderId ?? '',
  );
  const holdsStock = (orderId: string) =>
    [...holdingsOf(movementsOf(orderId)).values()].some((qty) => shownStock(qty) !== 0);
  const orders = check(
    'orders',
    ({ id, status }) => holdsStock(id) && t('rule.holdsStock', { status: t(`status.${status}`) }),
  );

  const noItem = (id: string) => !items.has(id) && t('backup.missingItem', { id });
  const noRecipe = (id: string) => !recipes.has(id) && t('backup.missingRecipe', { id });
  const noOrder = (id: string) => !orders.has(id) && t('backup.missingOrder', { id });

  check('recipeLines', (line) => {
    const item = items.get(line.itemId);
    return noRecipe(line.recipeId) || (item ? unitProblem(line.unit, item) : noItem(line.itemId));
  });
  check('orderCakes', (cake) => noOrder(cake.orderId) || noRecipe(cake.recipeId));
  check('orderMaterials', (line) => noOrder(line.orderId) || noItem(line.itemId));
  // A movement outlives its order, so its orderId may point nowhere.
  check('stockMovements', (movement) => noItem(movement.itemId));
  check('tasks', (task) => task.orderId !== null && noOrder(task.orderId));
}
