import { t } from 'i18next';
import { byId } from '@/domain/catalog';
import type { Item, ItemDraft } from '@/domain/records';
import { planCorrection } from '@/domain/stock';
import { itemDraft } from '@/schemas/records';
import { accept } from '@/schemas/refusal';
import { existing, findOne, type Context } from './context';
import { applyMoves } from './stock';
import { refuseIfItemUsed } from './users';

/** Every item, or those with the given ids. */
export const listItems = ({ tables }: Context, ids?: string[]): Promise<Item[]> =>
  tables.find('items', { where: { id: ids } });

export const findItems = async (context: Context, ids: string[]) =>
  byId(await listItems(context, ids));

/** Creates the item where `id` is null. Returns its id. */
export async function saveItem(context: Context, id: string | null, draft: ItemDraft) {
  const { stock, ...fields } = accept(itemDraft, draft);
  const at = context.now.toISOString();
  const saved = id === null ? null : existing(await findOne(context, 'items', id));
  if (saved && saved.baseUnit !== fields.baseUnit) {
    await refuseIfItemUsed(context, saved.id, t('refusal.baseUnit', { name: saved.name }));
  }

  const base = saved ?? { id: context.newId(), stock: 0, createdAt: at };
  const item = { ...base, ...fields, updatedAt: at };
  await context.tables.put('items', [item]);
  if (stock !== undefined) await applyMoves(context, planCorrection(item, stock), byId([item]));
  return item.id;
}

export async function deleteItem(context: Context, id: string) {
  const { name } = existing(await findOne(context, 'items', id));
  await refuseIfItemUsed(context, id, t('refusal.delete', { name }));
  await context.tables.remove('stockMovements', { itemId: id });
  await context.tables.remove('items', { id });
}
