import { byId } from '@/domain/catalog';
import type { AdjustReason, Item } from '@/domain/records';
import { addStock, holdingsOf, netByItem, type Move } from '@/domain/stock';
import { accept } from '@/schemas/refusal';
import { signed } from '@/schemas/rules';
import { existing, findOne, type Context } from './context';
import { findOrderNames } from './users';

const LATEST_MOVEMENTS = 10;

/** The one way that stock changes: movements are appended, and each item's cached sum follows. */
export async function applyMoves(
  { tables, now, newId }: Context,
  moves: Move[],
  items: ReadonlyMap<string, Item>,
  orderId: string | null = null,
) {
  const at = now.toISOString();
  const moved = [...netByItem(moves)].flatMap(([itemId, delta]) => {
    const item = existing(items.get(itemId));
    return delta === 0 ? [] : { ...item, stock: addStock(item.stock, delta), updatedAt: at };
  });
  await tables.add(
    'stockMovements',
    moves.map((move) => ({ id: newId(), ...move, orderId, at })),
  );
  await tables.put('items', moved);
}

export async function adjustStock(
  context: Context,
  itemId: string,
  delta: number,
  reason: AdjustReason,
) {
  const item = existing(await findOne(context, 'items', itemId));
  await applyMoves(context, [{ itemId, delta: accept(signed, delta), reason }], byId([item]));
}

/** An item's latest movements, and how much of it planned orders have taken ahead of time. */
export async function getStockHistory(context: Context, itemId: string) {
  const { tables } = context;
  const latest = await tables.find('stockMovements', {
    where: { itemId },
    orderBy: 'at',
    descending: true,
    limit: LATEST_MOVEMENTS,
  });
  const orders = byId(
    await findOrderNames(
      context,
      latest.map(({ orderId }) => orderId),
    ),
  );
  const planned = await tables.find('orders', { where: { status: 'planned' }, fields: ['id'] });
  const taken = await tables.find('stockMovements', {
    where: { orderId: planned.map(({ id }) => id), itemId },
  });
  return {
    movements: latest.map((movement) => ({
      ...movement,
      order: orders.get(movement.orderId ?? '') ?? null,
    })),
    takenByPlanned: holdingsOf(taken).get(itemId) ?? 0,
  };
}
