import memoize from 'lodash/memoize';
import { z } from 'zod';
import type { Quotable } from '@/domain/quote';
import {
  EXTRA_KINDS,
  ORDER_STATUSES,
  type CakeLine,
  type CakeSize,
  type OrderDraft,
} from '@/domain/records';
import { writeNumber } from '@/domain/typedNumbers';
import * as rule from '../rules';
import { notesField, numberFields, trimmed, within, type NumberStyle } from './fields';

function buildOrderForm(numberStyle: NumberStyle) {
  const number = numberFields(numberStyle);
  const extraValue = {
    amount: number.required(rule.amount, 'money'),
    percent: number.required(rule.amount, 'percent'),
  };

  return z.object({
    customerLabel: trimmed(rule.label),
    dueAt: z.string(),
    status: z.enum(ORDER_STATUSES),
    cakes: z.array(
      z.object({
        recipeId: z.string(),
        factor: number.required(rule.factor),
        size: z.custom<CakeSize | null>(),
      }),
    ),
    materials: z.array(z.object({ itemId: z.string(), qty: number.required(rule.quantity) })),
    labourHours: number.orZero(rule.amount),
    hourlyRate: number.orZero(rule.amount, 'money'),
    extras: z.array(
      z
        .object({ name: trimmed(rule.label), kind: z.enum(EXTRA_KINDS), value: z.string() })
        .transform((extra, context) => ({
          ...extra,
          value: within(extraValue[extra.kind], extra.value, context, ['value']),
        })),
    ),
    salePrice: number.orNull(rule.amount, 'money'),
    servings: number.orNull(rule.servings),
    notes: notesField,
  });
}

/** Kept from one order to the next, because it is slow to build. */
export const orderForm = memoize(buildOrderForm);

export type OrderForm = ReturnType<typeof orderForm>;
export type OrderValues = z.input<OrderForm>;

export const cakeValues = (cake: CakeLine, { mark }: NumberStyle) => ({
  ...cake,
  factor: writeNumber(cake.factor, mark),
});

export function orderValues(order: OrderDraft, numberStyle: NumberStyle): OrderValues {
  const text = (value: number | null) => writeNumber(value, numberStyle.mark);
  return {
    customerLabel: order.customerLabel,
    dueAt: order.dueAt,
    status: order.status,
    cakes: order.cakes.map((cake) => cakeValues(cake, numberStyle)),
    materials: order.materials.map((line) => ({ ...line, qty: text(line.qty) })),
    labourHours: text(order.labourHours || null),
    hourlyRate: text(order.hourlyRate || null),
    extras: order.extras.map((extra) => ({ ...extra, value: text(extra.value) })),
    salePrice: text(order.salePrice),
    servings: text(order.servings),
    notes: order.notes,
  };
}

/** A field that the total needs and that cannot be read yet. `index` is its line. */
export interface Gap {
  field: 'cakes' | 'materials' | 'extras' | 'labourHours' | 'hourlyRate';
  index: number;
}

/** Reads an order in the middle of typing. Each gap counts as 0, and is reported. */
export function readUnfinished({ shape }: OrderForm, values: OrderValues) {
  const gaps: Gap[] = [];
  function read(value: number | undefined, field: Gap['field'], index = 0) {
    if (value === undefined) gaps.push({ field, index });
    return value ?? 0;
  }
  const { factor } = shape.cakes.element.shape;
  const { qty } = shape.materials.element.shape;

  const order: Quotable = {
    status: values.status,
    cakes: values.cakes.map((cake, index) => ({
      ...cake,
      factor: read(factor.safeParse(cake.factor).data, 'cakes', index),
    })),
    materials: values.materials.map((line, index) => ({
      ...line,
      qty: read(qty.safeParse(line.qty).data, 'materials', index),
    })),
    labourHours: read(shape.labourHours.safeParse(values.labourHours).data, 'labourHours'),
    hourlyRate: read(shape.hourlyRate.safeParse(values.hourlyRate).data, 'hourlyRate'),
    extras: values.extras.map((extra, index) => ({
      ...extra,
      value: read(shape.extras.element.safeParse(extra).data?.value, 'extras', index),
    })),
    salePrice: shape.salePrice.safeParse(values.salePrice).data ?? null,
    servings: shape.servings.safeParse(values.servings).data ?? null,
  };
  return { order, gaps };
}
