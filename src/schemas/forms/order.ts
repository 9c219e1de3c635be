import { z } from 'zod';
import type { Catalog } from '@/domain/catalog';
import type { MaterialDraft, OrderDraft } from '@/domain/drafts';
import type { Quotable } from '@/domain/quote';
import { EXTRA_KINDS, ORDER_STATUSES } from '@/domain/records';
import { measureOf, measureText, writeAmount } from '@/domain/typedMeasures';
import { writeMoney, writeNumber } from '@/domain/typedNumbers';
import { measureProblem } from '../measures';
import * as rule from '../rules';
import {
  fault,
  notesField,
  numberFields,
  passOn,
  perStyle,
  trimmed,
  type NumberStyle,
} from './fields';
import { quantityField } from './measure';
import { cakesOfTiers, countedParts, tierForm, tierValues } from './tier';

export const orderFormFields = perStyle((style) => {
  const number = numberFields(style);
  const extraValue = {
    amount: number.required(rule.amount, 'money'),
    percent: number.required(rule.amount, 'percent'),
  };

  return z.object({
    customerLabel: trimmed(rule.label),
    dueAt: z.string(),
    status: z.enum(ORDER_STATUSES),
    tiers: z.array(tierForm(style)),
    materials: z.array(
      z
        .object({ lineId: z.string(), itemId: z.string(), qty: quantityField(style) })
        .transform(({ lineId, itemId, qty }): MaterialDraft => ({
          id: lineId,
          itemId,
          measure: qty,
        })),
    ),
    labourHours: number.orZero(rule.amount, 'hours'),
    hourlyRate: number.orNull(rule.amount, 'money'),
    extras: z.array(
      z
        .object({ name: trimmed(rule.label), kind: z.enum(EXTRA_KINDS), value: z.string() })
        .transform((extra, context) => ({
          ...extra,
          value: passOn(extraValue[extra.kind].safeParse(extra.value), context, ['value']),
        })),
    ),
    salePrice: number.orNull(rule.amount, 'money'),
    servings: number.orNull(rule.servings),
    notes: notesField,
    /** She has asked for a started order to take today's recipes and prices. */
    refresh: z.literal('all').nullable(),
  });
});

const rateOf = (rate: number | null) => ({ hourlyRate: rate ?? 0, rateGiven: rate !== null });

const materialProblem = ({ itemId, measure }: MaterialDraft, items: Catalog['items']) => {
  const item = items.get(itemId);
  return item && measureProblem(measure, item);
};

export function orderForm(style: NumberStyle, items: Catalog['items']) {
  const fields = orderFormFields(style);
  const material = fields.shape.materials.element.transform((line, context) => {
    const problem = materialProblem(line, items);
    return problem ? fault(context, ['qty'], problem) : line;
  });
  return fields
    .extend({ materials: z.array(material) })
    .transform(({ tiers, hourlyRate, refresh, ...rest }) => {
      const draft: OrderDraft = { ...rest, ...rateOf(hourlyRate), cakes: cakesOfTiers(tiers) };
      return { draft, refresh };
    });
}

export type OrderForm = ReturnType<typeof orderForm>;
export type OrderSubmission = z.output<OrderForm>;
export type OrderValues = z.input<OrderForm>;

export function orderValues(order: OrderDraft, style: NumberStyle): OrderValues {
  const { mark } = style;
  return {
    customerLabel: order.customerLabel,
    dueAt: order.dueAt,
    status: order.status,
    tiers: tierValues(order.cakes, style),
    materials: order.materials.map(({ id, itemId, measure }) => ({
      lineId: id,
      itemId,
      qty: measureText(measure, mark),
    })),
    labourHours: order.labourHours ? writeAmount(order.labourHours, mark) : '',
    hourlyRate: writeMoney(order.rateGiven ? order.hourlyRate : null, mark),
    extras: order.extras.map((extra) => ({
      ...extra,
      value: (extra.kind === 'amount' ? writeMoney : writeNumber)(extra.value, mark),
    })),
    salePrice: writeMoney(order.salePrice, mark),
    servings: writeNumber(order.servings, mark),
    notes: order.notes,
    refresh: null,
  };
}

/** A field that the total needs and that cannot be read yet. `index` is its line. */
export interface Gap {
  field: 'tiers' | 'materials' | 'extras' | 'labourHours' | 'hourlyRate';
  index: number;
}

/** Reads an order in the middle of typing. Each gap gets a stand-in, and is reported. */
export function readUnfinished(values: OrderValues, style: NumberStyle, items: Catalog['items']) {
  const { shape } = orderFormFields(style);
  const gaps: Gap[] = [];
  function gap<Value>(field: Gap['field'], index: number, standIn: Value) {
    gaps.push({ field, index });
    return standIn;
  }

  const tiers = values.tiers.map(
    (tier, index) =>
      shape.tiers.element.safeParse(tier).data ?? gap('tiers', index, countedParts(tier.parts, 1)),
  );
  const materials = values.materials.map((typed, index) => {
    const line = shape.materials.element.safeParse(typed).data;
    if (line && !materialProblem(line, items)) return line;
    return gap('materials', index, {
      id: typed.lineId,
      itemId: typed.itemId,
      measure: measureOf(typed.qty, 0),
    });
  });
  const labourHours =
    shape.labourHours.safeParse(values.labourHours).data ?? gap('labourHours', 0, 0);
  const rate = shape.hourlyRate.safeParse(values.hourlyRate);

  const order: Quotable = {
    dueAt: values.dueAt,
    status: values.status,
    cakes: cakesOfTiers(tiers),
    materials,
    labourHours,
    ...rateOf(rate.success ? rate.data : gap('hourlyRate', 0, 0)),
    extras: values.extras.map(
      (extra, index) =>
        shape.extras.element.safeParse(extra).data ?? gap('extras', index, { ...extra, value: 0 }),
    ),
    salePrice: shape.salePrice.safeParse(values.salePrice).data ?? null,
    servings: shape.servings.safeParse(values.servings).data ?? null,
  };
  return { order, gaps };
}
