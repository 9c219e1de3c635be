import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { z } from 'zod';
import {
  BASE_UNITS,
  DEFAULT_SETTINGS,
  EXTRA_KINDS,
  ITEM_KINDS,
  MOVEMENT_REASONS,
  ORDER_STATUSES,
  PAN_SHAPES,
  TASK_CATEGORIES,
  UNITS,
  type Item,
  type Recipe,
  type Unit,
} from '@/domain/records';
import { convertsTo } from '@/domain/specUnits';
import * as rule from './rules';

const ISO_MOMENT = /^[12]\d{3}-\d\d-\d\d([T ][\d:.]{5,18}(Z|[+-]\d\d(:?\d\d)?)?)?$/;
const STORED_MOMENT = z.regexes.datetime({ precision: 3 });

/** Any ISO date, stored in UTC with milliseconds so that moments compare as text. */
const moment = z.string().transform((text, context) => {
  if (ISO_MOMENT.test(text)) {
    if (STORED_MOMENT.test(text)) return text;
    const date = parseISO(text);
    if (!Number.isNaN(date.getTime())) return date.toISOString();
  }
  context.addIssue(t('rule.date'));
  return z.NEVER;
});

export function unitProblem(unit: Unit, item: Pick<Item, 'name' | 'baseUnit'>): string | null {
  if (convertsTo(unit, item.baseUnit)) return null;
  const why = unit === 'pcs' || item.baseUnit === 'pcs' ? 'rule.unitPieces' : 'rule.unitDensity';
  return t(why, { name: item.name, unit, base: item.baseUnit });
}

type PanFields = Pick<Recipe, 'panShape' | 'panA' | 'panB'>;

export function checkPan(pan: PanFields, context: z.RefinementCtx) {
  const need = (side: string) =>
    context.addIssue({ code: 'custom', path: [side], message: t('rule.panSide') });
  if (pan.panShape !== 'none' && pan.panA === null) need('panA');
  if (pan.panShape === 'rect' && pan.panB === null) need('panB');
}

function checkPack(
  item: Pick<Item, 'name' | 'baseUnit'> & { packUnit?: Unit },
  context: z.RefinementCtx,
) {
  const message = item.packUnit && unitProblem(item.packUnit, item);
  if (message) context.addIssue({ code: 'custom', path: ['packUnit'], message });
}

const itemFields = {
  name: rule.itemName,
  kind: z.enum(ITEM_KINDS),
  baseUnit: z.enum(BASE_UNITS),
  packQty: rule.quantity,
  packUnit: z.enum(UNITS),
  packPrice: rule.amount,
  lowThreshold: rule.amount,
};

const panFields = {
  panShape: z.enum([...PAN_SHAPES, 'none']),
  panA: rule.quantity.nullable(),
  panB: rule.quantity.nullable(),
  heightCm: rule.quantity.nullable(),
};

const recipeFields = {
  name: rule.title,
  baseServings: rule.servings,
  ...panFields,
  notes: rule.notes,
};

const ingredient = z.object({ itemId: rule.id, qty: rule.quantity, unit: z.enum(UNITS) });

export const cakeSize = z.discriminatedUnion('by', [
  z.object({ by: z.literal('servings'), servings: rule.servings }),
  z
    .object({
      by: z.literal('pan'),
      ...panFields,
      panShape: z.enum(PAN_SHAPES),
      panA: rule.quantity,
    })
    .superRefine(checkPan),
]);

export const cakeLine = z.object({
  recipeId: rule.id,
  factor: rule.factor,
  size: cakeSize.nullable().default(null),
});
const materialLine = z.object({ itemId: rule.id, qty: rule.quantity });
const extras = z.array(
  z.object({ name: rule.label, kind: z.enum(EXTRA_KINDS), value: rule.amount }),
);

const orderFields = {
  customerLabel: rule.label,
  dueAt: moment,
  status: z.enum(ORDER_STATUSES),
  labourHours: rule.amount,
  hourlyRate: rule.amount,
  salePrice: rule.amount.nullable(),
  servings: rule.servings.nullable().default(null),
  notes: rule.notes.default(''),
};

const costLines = z.array(
  z.object({
    name: rule.itemName,
    unit: z.enum(BASE_UNITS),
    qty: rule.derivedAmount,
    unitCost: rule.derivedAmount,
  }),
);

export const itemDraft = z
  .object({ ...itemFields, stock: rule.signed.optional() })
  .superRefine(checkPack);

export const recipeDraft = z
  .object({ ...recipeFields, lines: z.array(ingredient) })
  .superRefine(checkPan);

export const orderDraft = z.object({
  ...orderFields,
  extras,
  cakes: z.array(cakeLine),
  materials: z.array(materialLine),
});

export const taskDraft = z.object({
  title: rule.title,
  category: z.enum(TASK_CATEGORIES),
  dueAt: moment.nullable(),
  orderId: rule.id.nullable(),
  done: z.boolean(),
  notes: rule.notes,
});

export const settings = z.object({
  currency: rule.currency,
  defaultHourlyRate: rule.amount,
  defaultLowThreshold: rule.amount,
  targetMarginPercent: rule.targetMargin.default(DEFAULT_SETTINGS.targetMarginPercent),
  priceStep: rule.priceStep.default(DEFAULT_SETTINGS.priceStep),
});

const { id } = rule;

/** Records as a backup file holds them. What the app adds to the basic fields is optional. */
export const fileRecords = {
  items: z
    .object({
      id,
      ...itemFields,
      packUnit: itemFields.packUnit.optional(),
      stock: rule.derived,
      createdAt: moment,
      updatedAt: moment,
    })
    .superRefine(checkPack),
  recipes: z.object({ id, ...recipeFields }).superRefine(checkPan),
  recipeLines: ingredient.extend({ id, recipeId: id }),
  orders: z.object({
    id,
    ...orderFields,
    extraCost: rule.derivedAmount,
    extras: extras.optional(),
    costSheet: z.object({ cakes: z.array(costLines), materials: costLines }).optional(),
  }),
  orderCakes: cakeLine.extend({ id, orderId: id }),
  orderMaterials: materialLine.extend({ id, orderId: id }),
  stockMovements: z.object({
    id,
    itemId: id,
    delta: rule.derived,
    reason: z.enum(MOVEMENT_REASONS),
    orderId: id.nullable(),
    at: moment,
  }),
  tasks: taskDraft.extend({ id }),
};
