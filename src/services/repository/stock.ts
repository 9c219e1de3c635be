import { t } from 'i18next';
import { byId } from '@/domain/catalog';
import type { AdjustReason, Item } from '@/domain/records';
import { unrecordedOf } from '@/domain/shopping';
import { addStock, adjustmentOf, keptStock, netByItem, type Move } from '@/domain/stock';
import { accept, Refusal } from '@/schemas/refusal';
import * as rule from '@/schemas/rules';
import { findItems } from './catalog';
import { existing, findOne, type Context } from './context';
import { listToBeMade } from './holdings';
import { findHeadings } from './orderLists';

/** The one way that stock changes: movements are appended, and each item's cached sum follows. */
export async function applyMoves(
  { tables, now, newId }: Context,
  moves: (Move & { orderId?: string })[],
  items: ReadonlyMap<string, Item>,
) {
  const at = now.toISOString();
  const moved = [...netByItem(moves)].flatMap(([itemId, delta]) => {
    const item = existing(items.get(itemId));
    return delta === 0 ? [] : { ...item, stock: addStock(item.stock, delta), updatedAt: at };
  });
  await tables.add(
    'stockMovements',
    moves.map((move) => ({ id: newId(), ...move, orderId: move.orderId ?? null, at })),
  );
  await tables.put('items', moved);
}

export interface Adjusting {
  /** First corrects to 0 what past orders have left below it. */
  clearUnrecorded?: boolean;
}

/** Returns the movements that it wrote. */
export async function adjustStock(
  context: Context,
  itemId: string,
  qty: number,
  reason: AdjustReason,
  { clearUnrecorded }: Adjusting = {},
) {
  const item = existing(await findOne(context, 'items', itemId));
  const delta = adjustmentOf(keptStock(accept(rule.signed, qty)), reason);
  if (delta === null) throw new Refusal(t('rule.negativePurchase'));

  const unrecorded = clearUnrecorded ? unrecordedOf(item, await listToBeMade(context, itemId)) : 0;
  const moves: Move[] = [{ itemId, delta, reason }];
  if (unrecorded > 0) moves.unshift({ itemId, delta: unrecorded, reason: 'correction' });
  await applyMoves(context, moves, byId([item]));
  return moves;
}

async function setPackPrice(context: Context, itemId: string, packPrice: number) {
  const item = existing(await findOne(context, 'items', itemId));
  await context.tables.put('items', [{ ...item, packPrice: accept(rule.amount, packPrice) }]);
  return item;
}

export interface PacksBought extends Adjusting {
  itemId: string;
  packs: number;
  packPrice: number;
}

/** What undoing a purchase needs. */
export interface Receipt extends PacksBought {
  priceBefore: number;
  moves: Move[];
}

export async function buyPacks(context: Context, bought: PacksBought): Promise<Receipt> {
  const before = await setPackPrice(context, bought.itemId, bought.packPrice);
  const qty = accept(rule.quantity, bought.packs) * before.packQty;
  const moves = await adjustStock(context, before.id, qty, 'purchase', bought);
  return { ...bought, priceBefore: before.packPrice, moves };
}

export async function undoPurchase(context: Context, { itemId, priceBefore, moves }: Receipt) {
  await setPackPrice(context, itemId, priceBefore);
  const undoing = moves.map(({ delta }): Move => ({ itemId, delta: -delta, reason: 'correction' }));
  await applyMoves(context, undoing, await findItems(context, [itemId]));
}

/** A page of an item's movements, latest first. */
export async function listMovements(context: Context, itemId: string, limit: number, offset = 0) {
  const movements = await context.tables.find('stockMovements', {
    where: { itemId },
    orderBy: 'at',
    descending: true,
    limit,
    offset,
  });
  const orders = byId(
    await findHeadings(
      context,
      movements.map(({ orderId }) => orderId),
    ),
  );
  return movements.map((movement) => ({
    ...movement,
    order: orders.get(movement.orderId ?? '') ?? null,
  }));
}
