import { t } from 'i18next';
import { z } from 'zod';
import { lookUp, type Catalog } from '@/domain/catalog';
import type { ItemDraft } from '@/domain/drafts';
import { findTwin, nameKey } from '@/domain/names';
import {
  MAX_LINE_LENGTH,
  MAX_PASTED_LINES,
  measureFor,
  pasteProblem,
  readPastedList,
} from '@/domain/pastedList';
import type { Item } from '@/domain/records';
import { measureText } from '@/domain/typedMeasures';
import { takesFractions } from '@/domain/unitChoices';
import { baseUnitOf, fits, metricMeasure, type BaseUnit } from '@/domain/units';
import { unitProblem } from '../measures';
import * as rule from '../rules';
import { fault, numberFields, passOn, trimmed, type NumberStyle } from './fields';
import { blankMeasure, measureValues, quantityField } from './measure';

export const pasteForm = z.object({
  text: z.string().superRefine((text, context) => {
    const problem = pasteProblem(text);
    const limits = { lines: MAX_PASTED_LINES, characters: MAX_LINE_LENGTH };
    if (problem) fault(context, [], t(`paste.${problem.kind}`, { line: 0, ...problem, ...limits }));
    else if (readPastedList(text, [], 'metric').length === 0) fault(context, [], t('paste.empty'));
  }),
});

export type PastedLine = ReturnType<typeof readPastedList<Item>>[number];

/** The `itemId` of a row that she has yet to settle, and of one whose item is to be created. */
export const UNSETTLED = '';
export const NEW_ITEM = 'new';

const rowValues = z.object({
  /** Which of the pasted lines it is. */
  place: z.number(),
  itemId: z.string(),
  qty: measureValues,
  name: z.string(),
  pack: measureValues,
  packPrice: z.string(),
});

type RowValues = z.input<typeof rowValues>;

export function pastedQuantity({ measures }: PastedLine, baseUnit: BaseUnit, style: NumberStyle) {
  const read = measureFor(measures, baseUnit);
  if (!read) return blankMeasure(baseUnit, style);
  return measureText(
    { ...read, system: style.system, fraction: takesFractions(read.unit) },
    style.mark,
  );
}

export function pastedRowValues(line: PastedLine, place: number, style: NumberStyle): RowValues {
  const qty = pastedQuantity(line, line.match?.baseUnit ?? 'g', style);
  return {
    place,
    itemId: line.match?.id ?? (line.near.length > 0 ? UNSETTLED : NEW_ITEM),
    qty,
    name: line.name.charAt(0).toUpperCase() + line.name.slice(1),
    pack: blankMeasure(fits(qty.unit, 'g') ? 'g' : baseUnitOf(qty.unit), style),
    packPrice: '',
  };
}

/** For each row of a new item, the first row of that item: butter may be in the cake and the icing. */
export function creatingRows(rows: RowValues[]) {
  const keys = rows.map(({ itemId, name, place }) =>
    itemId === NEW_ITEM ? nameKey(name) || place : null,
  );
  return keys.map((key) => (key === null ? -1 : keys.indexOf(key)));
}

export function pastedRowsForm(style: NumberStyle, items: Catalog['items'], lowThreshold: number) {
  const newItem = z
    .object({
      name: trimmed(rule.itemName).refine((name) => !findTwin([...items.values()], name), {
        error: () => t('paste.twin'),
      }),
      pack: quantityField(style),
      packPrice: numberFields(style).required(rule.amount, 'money'),
    })
    .transform(({ pack, ...fields }): ItemDraft => {
      const baseUnit = baseUnitOf(pack.unit);
      const lowMeasure = metricMeasure(lowThreshold, baseUnit);
      return {
        ...fields,
        kind: 'ingredient',
        baseUnit,
        packMeasure: pack,
        lowMeasure,
        cupWeight: null,
      };
    });

  return z.object({ rows: z.array(rowValues) }).transform(({ rows }, context) => {
    const creating = creatingRows(rows);
    const drafts = new Map<number, ItemDraft | undefined>();

    function itemOf(row: RowValues, index: number): Item | ItemDraft | undefined {
      if (row.itemId === UNSETTLED)
        return void fault(context, ['rows', index, 'itemId'], t('paste.chooseItem'));
      if (row.itemId !== NEW_ITEM) return lookUp(items, row.itemId);
      const first = creating[index] ?? index;
      if (first === index) {
        const result = newItem.safeParse(row);
        passOn(result, context, ['rows', index]);
        drafts.set(index, result.data);
      }
      return drafts.get(first);
    }

    const lines = rows.map((row, index) => {
      const at = ['rows', index, 'qty'];
      const item = itemOf(row, index);
      const result = quantityField(style).safeParse(row.qty);
      const problem = item && result.data && unitProblem(result.data.unit, item);
      const measure = problem ? fault(context, at, problem) : passOn(result, context, at);
      return {
        itemId: row.itemId,
        measure,
        placeInNewItems: [...drafts.keys()].indexOf(creating[index] ?? -1),
      };
    });
    return { lines, newItems: [...drafts.values()].filter((draft) => draft !== undefined) };
  });
}

export type PastedRowsForm = ReturnType<typeof pastedRowsForm>;
