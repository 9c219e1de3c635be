import { t } from 'i18next';
import { byId } from '@/domain/catalog';
import type { ItemDraft } from '@/domain/drafts';
import type { Item } from '@/domain/records';
import { isUsed, planCount, type Count } from '@/domain/shelf';
import { isWaiting } from '@/domain/statuses';
import { itemDraft } from '@/schemas/drafts';
import { acceptMeasure } from '@/schemas/measures';
import { accept } from '@/schemas/refusal';
import * as rule from '@/schemas/rules';
import { existing, findOne, type Context } from './context';
import { saveCupWeights } from './cupWeights';
import { updateWaitingOrders } from './followers';
import { listHolders } from './holdings';
import { setStatus } from './orders';
import { applyMoves } from './stock';
import { refuseIfItemUsed } from './usage';

/** A waiting order whose share she says is used has been started. */
async function applyCount(context: Context, id: string, count: Count) {
  const { now } = context;
  for (const order of await listHolders(context, id)) {
    if (isWaiting(order, now) && isUsed(order, count.used, now)) {
      await setStatus(context, order.id, 'in_progress');
    }
  }
  // Read again, because an order catches up with its recipes as it starts.
  const item = existing(await findOne(context, 'items', id));
  await applyMoves(
    context,
    planCount(item, await listHolders(context, id), count, now),
    byId([item]),
  );
}

type Kept = Pick<Item, 'id' | 'stock' | 'cupWeight' | 'createdAt'>;

async function storeItem(context: Context, kept: Kept, { count, ...fields }: ItemDraft) {
  // A pack or a shelf is not measured in cups of something bought by weight.
  const packed = { ...fields, cupWeight: null };
  const { id, stock, cupWeight, createdAt } = kept;
  await context.tables.put('items', [
    {
      ...fields,
      ...{ id, stock, cupWeight, createdAt },
      packQty: acceptMeasure(fields.packMeasure, packed),
      lowThreshold: acceptMeasure(fields.lowMeasure, packed, rule.amount),
      updatedAt: context.now.toISOString(),
    },
  ]);
  if (count) await applyCount(context, id, count);
}

/** Returns its id. */
export async function createItem(context: Context, input: ItemDraft) {
  const draft = accept(itemDraft, input);
  const id = context.newId();
  const createdAt = context.now.toISOString();
  await storeItem(context, { id, stock: 0, cupWeight: draft.cupWeight, createdAt }, draft);
  return id;
}

export async function createItems(context: Context, drafts: ItemDraft[]) {
  const ids: string[] = [];
  for (const draft of drafts) ids.push(await createItem(context, draft));
  return ids;
}

/** Returns how many waiting orders changed with the weight of its cup. */
export async function updateItem(context: Context, id: string, input: ItemDraft) {
  const draft = accept(itemDraft, input);
  let saved = existing(await findOne(context, 'items', id));
  if (saved.baseUnit !== draft.baseUnit) {
    await checkItemUnused(context, id, 'baseUnit');
    // Its stock and history are in the old unit, and mean nothing in the new one.
    await context.tables.remove('stockMovements', { itemId: id });
    saved = { ...saved, stock: 0, cupWeight: null };
  }

  await storeItem(context, saved, draft);
  if (!draft.cupWeight) return 0;
  return updateWaitingOrders(
    context,
    await saveCupWeights(context, new Map([[id, draft.cupWeight]])),
  );
}

export async function checkItemUnused(context: Context, id: string, change: 'delete' | 'baseUnit') {
  const { name } = existing(await findOne(context, 'items', id));
  await refuseIfItemUsed(context, id, t(`refusal.${change}`, { name }));
}

export async function deleteItem(context: Context, id: string) {
  await checkItemUnused(context, id, 'delete');
  await context.tables.remove('stockMovements', { itemId: id });
  await context.tables.remove('items', { id });
}
