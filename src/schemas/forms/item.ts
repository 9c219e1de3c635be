import { z } from 'zod';
import type { ItemDraft } from '@/domain/drafts';
import { ITEM_KINDS, type Item } from '@/domain/records';
import { roundTo } from '@/domain/rounding';
import { shownStock } from '@/domain/stock';
import { measureText, type MeasureText } from '@/domain/typedMeasures';
import { writeMoney, writeNumber } from '@/domain/typedNumbers';
import { stockUnitOf, USUAL_BASE_UNIT } from '@/domain/unitChoices';
import { BASE_UNITS, isMetric, sizeOf, type BaseUnit, type Measure } from '@/domain/units';
import * as rule from '../rules';
import { numberFields, trimmed, type NumberStyle } from './fields';
import { blankMeasure, shelfField } from './measure';

/** The schema of each field that is read as the baker types. */
export function itemFormFields(style: NumberStyle, baseUnit: BaseUnit, saved?: Item) {
  const number = numberFields(style);
  const hasCup = !!saved?.cupWeight && saved.baseUnit === baseUnit;
  const needsCount = !!saved?.stock && saved.baseUnit !== baseUnit;
  return {
    pack: shelfField(style, baseUnit, rule.quantity),
    packPrice: number.required(rule.amount, 'money'),
    count: shelfField(style, baseUnit, rule.signed, needsCount ? 'required' : 'orZero'),
    low: shelfField(style, baseUnit, rule.amount, 'orZero'),
    cupGrams: number[hasCup ? 'required' : 'orNull'](rule.quantity, 'grams'),
  };
}

export type ItemFormFields = ReturnType<typeof itemFormFields>;

export const itemForm = (fields: ItemFormFields, saved?: Item) =>
  z
    .object({
      name: trimmed(rule.itemName),
      kind: z.enum(ITEM_KINDS),
      baseUnit: z.enum(BASE_UNITS),
      ...fields,
      /** False until she types a count. Until then the field shows what the shelf should hold. */
      counted: z.boolean(),
      used: z.record(z.string(), z.boolean()),
    })
    .transform(({ pack, low, cupGrams, count, counted, used, ...item }): ItemDraft => ({
      ...item,
      packMeasure: pack.measure,
      lowMeasure: low.measure,
      cupWeight:
        saved?.cupWeight && cupGrams && saved.baseUnit === item.baseUnit
          ? { ...saved.cupWeight, grams: cupGrams }
          : null,
      count: counted ? { qty: count.qty, used } : undefined,
    }));

export type ItemForm = ReturnType<typeof itemForm>;
export type ItemValues = z.input<ItemForm>;

/** A base quantity in a field's unit, to the thousandth that stock is compared to. */
export function countText(
  qty: number,
  { unit, system }: Pick<Measure, 'unit' | 'system'>,
  style: NumberStyle,
): MeasureText {
  const amount = roundTo(shownStock(qty) / sizeOf({ unit, system }), isMetric(unit) ? 6 : 3);
  return { text: writeNumber(amount, style.mark), unit, system };
}

export function itemValues(item: Item, shelf: number, style: NumberStyle): ItemValues {
  const { packMeasure, lowMeasure } = item;
  const stockUnit = { unit: stockUnitOf(packMeasure.unit), system: packMeasure.system };
  return {
    name: item.name,
    kind: item.kind,
    baseUnit: item.baseUnit,
    pack: measureText(packMeasure, style.mark),
    packPrice: writeMoney(item.packPrice, style.mark),
    count: countText(shelf, stockUnit, style),
    counted: false,
    used: {},
    low: lowMeasure.amount ? measureText(lowMeasure, style.mark) : { text: '', ...stockUnit },
    cupGrams: writeNumber(item.cupWeight?.grams ?? null, style.mark),
  };
}

export function newItemValues(
  start: Pick<Item, 'name' | 'kind' | 'lowThreshold'>,
  style: NumberStyle,
): ItemValues {
  const baseUnit = USUAL_BASE_UNIT[start.kind];
  return {
    name: start.name,
    kind: start.kind,
    baseUnit,
    pack: blankMeasure(baseUnit, style),
    packPrice: '',
    count: blankMeasure(baseUnit, style),
    counted: false,
    used: {},
    low: blankMeasure(baseUnit, style, writeNumber(start.lowThreshold || null, style.mark)),
    cupGrams: '',
  };
}
