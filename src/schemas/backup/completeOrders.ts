import isEqual from 'lodash/isEqual';
import { byId, byParent, lookUp, type Catalog } from '@/domain/catalog';
import { breakdownOf } from '@/domain/costing';
import { lineServings, sheetToday } from '@/domain/costSheet';
import { panOf } from '@/domain/pans';
import type {
  CostSheet,
  Order,
  OrderCake,
  OrderLines,
  OrderMaterial,
  Task,
} from '@/domain/records';
import { searchKey } from '@/domain/search';
import type { Move } from '@/domain/stock';
import { writtenSize } from '@/domain/tiers';
import { metricMeasure, needsCupWeight } from '@/domain/units';
import { agreeing } from './completeCatalog';
import type { BackupFile, FileRecords } from './format';
import { costedSizeOf, originOf, recoverItemIds } from './version1';

type FileOrder = FileRecords['orders'];

export class SheetMismatch extends Error {
  constructor(readonly index: number) {
    super('A cost sheet does not match its order');
  }
}

/** Without tier numbers, neighbouring lines of one pan and different recipes are one tier. */
function completeCakes(cakes: BackupFile['orderCakes'], catalog: Catalog): OrderCake[] {
  const lastTiers = new Map<string, OrderCake[]>();
  return cakes.map((cake) => {
    const parts = lastTiers.get(cake.orderId) ?? [];
    const isOld = cake.tier === undefined;
    const size = isOld ? costedSizeOf(cake, lookUp(catalog.recipes, cake.recipeId)) : cake.size;
    const joins =
      size?.by === 'pan' &&
      [cake, ...parts].every(({ recipeId }) => panOf(lookUp(catalog.recipes, recipeId))) &&
      isEqual({ ...size, heightCm: null }, { ...parts[0]?.size, heightCm: null }) &&
      parts.every(({ recipeId }) => recipeId !== cake.recipeId);
    const tier = cake.tier ?? (parts[0]?.tier ?? -1) + (joins ? 0 : 1);
    const line = { ...cake, size, tier, count: size ? (cake.count ?? 1) : cake.factor };
    lastTiers.set(cake.orderId, joins ? [...parts, line] : [line]);
    return line;
  });
}

/** Null where the stored sheet is not that of these lines. */
function completeSheet(
  stored: NonNullable<FileOrder['costSheet']>,
  lines: OrderLines,
  movements: Move[],
  catalog: Catalog,
): CostSheet | null {
  const materials = lines.materials.flatMap(({ id, itemId }, index) => {
    const entry = stored.materials.find((one, place) => (one.id ? one.id === id : place === index));
    if (!entry) return [];
    const { name, unit, qty, unitCost } = entry;
    return { id, itemId, name, unit, qty, unitCost };
  });
  const cakes = lines.cakes.flatMap((cake, index) => {
    const { id } = cake;
    const entry = stored.cakes.find((one, place) =>
      'id' in one ? one.id === id : place === index,
    );
    const writtenFor = writtenSize(cake, catalog.recipes);
    if (!entry) return [];
    if (!Array.isArray(entry)) return { ...entry, writtenFor: entry.writtenFor ?? writtenFor };
    return {
      id,
      servings: lineServings(cake, lines.cakes, catalog.recipes),
      writtenFor,
      lines: entry,
    };
  });

  const isWhole = (...lists: unknown[][]) => new Set(lists.map(({ length }) => length)).size === 1;
  if (!isWhole(cakes, lines.cakes, stored.cakes)) return null;
  if (!isWhole(materials, lines.materials, stored.materials)) return null;
  return { cakes: recoverItemIds({ cakes, materials }, movements, catalog.items), materials };
}

type OrderTables = Omit<BackupFile, 'items' | 'recipes' | 'recipeLines' | 'settings'>;

/** Orders, their lines and their tasks with every field, from those of any version. */
export function completeOrders(file: OrderTables, catalog: Catalog) {
  const orderCakes = completeCakes(file.orderCakes, catalog);
  const orderMaterials = file.orderMaterials.map((line): OrderMaterial => {
    const item = lookUp(catalog.items, line.itemId);
    const stored = metricMeasure(line.qty, item.baseUnit);
    // A started order keeps what its cups weighed then, so those need not agree.
    const isInCups =
      line.measure && item.cupWeight && needsCupWeight(line.measure.unit, item.baseUnit);
    return { ...line, measure: (isInCups && line.measure) || agreeing(line.measure, stored, item) };
  });
  const cakesOf = byParent(orderCakes, ({ orderId }) => orderId);
  const materialsOf = byParent(orderMaterials, ({ orderId }) => orderId);
  const movementsOf = byParent(file.stockMovements, ({ orderId }) => orderId ?? '');

  const orders = file.orders.map((order, index): Order => {
    const lines = { cakes: cakesOf(order.id), materials: materialsOf(order.id) };
    const costSheet = order.costSheet
      ? completeSheet(order.costSheet, lines, movementsOf(order.id), catalog)
      : sheetToday(lines, catalog);
    if (!costSheet) throw new SheetMismatch(index);

    const extras = order.extras ?? [];
    return {
      ...order,
      customerKey: searchKey(order.customerLabel),
      rateGiven: order.rateGiven || order.hourlyRate > 0,
      extras,
      extraCost: breakdownOf(costSheet, { ...order, extras }).extras,
      costSheet,
    };
  });

  const ordersById = byId(orders);
  const tasks = file.tasks.map((task): Task => ({
    ...task,
    origin: task.origin ?? originOf(task, ordersById.get(task.orderId ?? '')),
  }));
  return { orders, orderCakes, orderMaterials, tasks };
}
