import { t } from 'i18next';
import { z } from 'zod';
import type { ItemDraft, OrderDraft, RecipeDraft, TaskDraft } from '@/domain/drafts';
import {
  EXTRA_KINDS,
  ITEM_KINDS,
  ORDER_STATUSES,
  PAN_SHAPES,
  TASK_CATEGORIES,
  type CakeLine,
  type OptionalPan,
  type Recipe,
} from '@/domain/records';
import { BASE_UNITS, LENGTH_UNITS } from '@/domain/units';
import { cupWeight, measure } from './measures';
import * as rule from './rules';
import type { ShapeOf } from './shape';

// What the repository accepts to be saved.

export function checkPan(
  pan: OptionalPan & Partial<Pick<Recipe, 'isCovering'>>,
  context: z.RefinementCtx,
  at: PropertyKey[] = [],
) {
  const need = (field: string, message: string) =>
    context.addIssue({ code: 'custom', path: [...at, field], message });
  if (pan.panShape === 'none') {
    if (pan.isCovering) need('panShape', t('rule.coveringPan'));
    return;
  }
  if (pan.panA === null) need('panA', t('rule.panSide'));
  if (pan.panShape === 'rect' && pan.panB === null) need('panB', t('rule.panSide'));
  if (pan.isCovering && pan.heightCm === null) need('heightCm', t('rule.coveringHeight'));
}

const panFields = {
  panShape: z.enum([...PAN_SHAPES, 'none']),
  panA: rule.quantity.nullable(),
  panB: rule.quantity.nullable(),
  panUnit: z.enum(LENGTH_UNITS).default('cm'),
  heightCm: rule.quantity.nullable(),
  heightUnit: z.enum(LENGTH_UNITS).default('cm'),
} satisfies ShapeOf<OptionalPan>;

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

export const extras = z.array(
  z.object({ name: rule.label, kind: z.enum(EXTRA_KINDS), value: rule.amount }),
);

export const itemFields = {
  name: rule.itemName,
  kind: z.enum(ITEM_KINDS),
  baseUnit: z.enum(BASE_UNITS),
  packPrice: rule.amount,
};

export const itemDraft = z.object({
  ...itemFields,
  packMeasure: measure,
  lowMeasure: measure,
  cupWeight: cupWeight.nullable(),
  count: z.object({ qty: rule.signed, used: z.record(z.string(), z.boolean()) }).optional(),
} satisfies ShapeOf<ItemDraft>);

export const recipeFields = {
  name: rule.title,
  baseServings: rule.servings,
  ...panFields,
  isCovering: z.boolean().default(false),
  notes: rule.notes,
};

export const recipeDraft = z
  .object({
    ...recipeFields,
    lines: z.array(
      z.object({ itemId: rule.id, measure: measure.extend({ amount: rule.quantity }) }),
    ),
  } satisfies ShapeOf<RecipeDraft>)
  .superRefine(checkPan);

export const orderFields = {
  customerLabel: rule.label,
  dueAt: rule.moment,
  status: z.enum(ORDER_STATUSES),
  labourHours: rule.amount,
  hourlyRate: rule.amount,
  salePrice: rule.amount.nullable(),
  servings: rule.servings.nullable().default(null),
  notes: rule.notes.default(''),
};

export const cakeLine = z.object({
  id: z.string(),
  recipeId: rule.id,
  factor: rule.factor,
  size: cakeSize.nullable().default(null),
  count: rule.quantity,
  tier: rule.amount.int(),
} satisfies ShapeOf<CakeLine>);

export const orderDraft = z.object({
  ...orderFields,
  rateGiven: z.boolean(),
  extras,
  cakes: z.array(cakeLine),
  materials: z.array(z.object({ id: z.string(), itemId: rule.id, measure })),
} satisfies ShapeOf<OrderDraft>);

export const taskDraft = z.object({
  title: rule.title,
  category: z.enum(TASK_CATEGORIES),
  dueAt: rule.moment.nullable(),
  orderId: rule.id.nullable(),
  done: z.boolean(),
  notes: rule.notes,
} satisfies ShapeOf<TaskDraft>);
