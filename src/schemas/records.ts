import { z } from 'zod';
import {
  DEFAULT_SETTINGS,
  MOVEMENT_REASONS,
  TASK_ORIGINS,
  type CostLine,
  type Item,
  type Order,
  type OrderCake,
  type OrderMaterial,
  type Recipe,
  type RecipeLine,
  type Settings,
  type StockMovement,
  type Task,
} from '@/domain/records';
import { BASE_UNITS, MEASURE_SYSTEMS, METRIC_UNITS } from '@/domain/units';
import {
  cakeSize,
  cakeLine,
  checkPan,
  extras,
  itemFields,
  orderFields,
  recipeFields,
  taskDraft,
} from './drafts';
import { cupWeight, measure } from './measures';
import * as rule from './rules';
import type { FieldsOf } from './shape';

const { id, moment } = rule;

export const settings = z
  .object({
    currency: rule.storedCurrency,
    defaultHourlyRate: rule.amount,
    rateGiven: z.boolean().default(false),
    defaultLowThreshold: rule.amount,
    targetMarginPercent: rule.targetMargin.default(DEFAULT_SETTINGS.targetMarginPercent),
    priceStep: rule.priceStep.default(DEFAULT_SETTINGS.priceStep),
    measures: z.enum(MEASURE_SYSTEMS).nullable().default(null),
    usualExtras: extras.default([]),
  } satisfies FieldsOf<Settings>)
  .transform((fields) => ({
    ...fields,
    rateGiven: fields.rateGiven || fields.defaultHourlyRate > 0,
  }));

const costLine = z.object({
  itemId: id.nullable().optional(),
  name: rule.itemName,
  unit: z.enum(BASE_UNITS),
  qty: rule.derivedAmount,
  unitCost: rule.derivedAmount,
} satisfies FieldsOf<CostLine>);

const costLines = z.array(costLine);

// In version 1 an entry had no id, and went with the line in the same place.
const costSheet = z.object({
  cakes: z.array(
    z.union([
      z.object({
        id,
        servings: rule.derivedAmount,
        writtenFor: cakeSize.nullish(),
        lines: costLines,
      }),
      costLines,
    ]),
  ),
  materials: z.array(costLine.extend({ id: id.optional() })),
});

/** Records as a backup file holds them. What the app adds to the basic fields is optional. */
export const fileRecords = {
  items: z.object({
    id,
    ...itemFields,
    packQty: rule.quantity,
    packMeasure: measure.optional(),
    // All that version 1 kept of the pack's measure.
    packUnit: z.enum(METRIC_UNITS).optional(),
    stock: rule.derived,
    lowThreshold: rule.amount,
    lowMeasure: measure.optional(),
    cupWeight: cupWeight.nullable().optional(),
    createdAt: moment,
    updatedAt: moment,
  } satisfies FieldsOf<Item & { packUnit: unknown }>),
  recipes: z.object({ id, ...recipeFields } satisfies FieldsOf<Recipe>).superRefine(checkPan),
  recipeLines: z.object({
    id,
    recipeId: id,
    itemId: id,
    qty: rule.quantity,
    unit: z.enum(METRIC_UNITS),
    measure: measure.optional(),
  } satisfies FieldsOf<RecipeLine>),
  orders: z.object({
    id,
    ...orderFields,
    rateGiven: z.boolean().optional(),
    extraCost: rule.derivedAmount,
    extras: extras.optional(),
    costSheet: costSheet.optional(),
  } satisfies FieldsOf<Omit<Order, 'customerKey'>>),
  orderCakes: z.object({
    ...cakeLine.partial({ count: true, tier: true }).shape,
    id,
    orderId: id,
  } satisfies FieldsOf<OrderCake>),
  orderMaterials: z.object({
    id,
    orderId: id,
    itemId: id,
    qty: rule.quantity,
    measure: measure.optional(),
  } satisfies FieldsOf<OrderMaterial>),
  stockMovements: z.object({
    id,
    itemId: id,
    delta: rule.derived,
    reason: z.enum(MOVEMENT_REASONS),
    orderId: id.nullable(),
    at: moment,
  } satisfies FieldsOf<StockMovement>),
  tasks: z.object({
    id,
    ...taskDraft.shape,
    origin: z.enum(TASK_ORIGINS).optional(),
  } satisfies FieldsOf<Task>),
};
