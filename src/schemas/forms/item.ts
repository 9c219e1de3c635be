import { z } from 'zod';
import { ADJUST_REASONS, BASE_UNITS, ITEM_KINDS, UNITS, type Item } from '@/domain/records';
import { fromBase, toBase } from '@/domain/specUnits';
import { shownStock } from '@/domain/stock';
import { writeNumber } from '@/domain/typedNumbers';
import * as rule from '../rules';
import { numberFields, trimmed, within, type NumberStyle } from './fields';

/** The part of the item form that gives the unit cost. */
export function packForm(numberStyle: NumberStyle) {
  const number = numberFields(numberStyle);
  return z
    .object({
      packQty: number.required(rule.quantity),
      packUnit: z.enum(UNITS),
      packPrice: number.required(rule.amount, 'money'),
    })
    .transform((pack, context) => ({
      ...pack,
      packQty: within(rule.quantity, toBase(pack.packQty, pack.packUnit), context, ['packQty']),
    }));
}

export function itemForm(numberStyle: NumberStyle) {
  const number = numberFields(numberStyle);
  return z.object({
    name: trimmed(rule.itemName),
    kind: z.enum(ITEM_KINDS),
    baseUnit: z.enum(BASE_UNITS),
    pack: packForm(numberStyle),
    stock: number.orZero(rule.signed),
    lowThreshold: number.orZero(rule.amount),
  });
}

export type ItemForm = ReturnType<typeof itemForm>;

export type ItemStart = Pick<Item, 'name' | 'kind' | 'baseUnit' | 'packUnit' | 'lowThreshold'> &
  Partial<Item>;

export const stockText = (stock: number, { mark }: NumberStyle) =>
  writeNumber(shownStock(stock), mark);

export const itemValues = (item: ItemStart, numberStyle: NumberStyle): z.input<ItemForm> => ({
  name: item.name,
  kind: item.kind,
  baseUnit: item.baseUnit,
  pack: {
    packQty: writeNumber(
      item.packQty ? fromBase(item.packQty, item.packUnit) : null,
      numberStyle.mark,
    ),
    packUnit: item.packUnit,
    packPrice: writeNumber(item.packPrice ?? null, numberStyle.mark),
  },
  stock: item.stock === undefined ? '' : stockText(item.stock, numberStyle),
  lowThreshold: writeNumber(item.lowThreshold || null, numberStyle.mark),
});

export const DIRECTIONS = ['add', 'remove'] as const;

export function adjustmentForm(numberStyle: NumberStyle) {
  return z
    .object({
      direction: z.enum(DIRECTIONS),
      qty: numberFields(numberStyle).required(rule.signed),
      unit: z.enum(UNITS),
      reason: z.enum(ADJUST_REASONS),
    })
    .transform(({ direction, qty, unit, reason }, context) => {
      const size = within(rule.quantity, toBase(Math.abs(qty), unit), context, ['qty']);
      // A typed minus means "remove", whichever way the switch stands.
      return { delta: direction === 'remove' || qty < 0 ? -size : size, reason };
    });
}
