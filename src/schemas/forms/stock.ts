import { t } from 'i18next';
import { z } from 'zod';
import { ADJUST_REASONS } from '@/domain/records';
import { adjustmentOf } from '@/domain/stock';
import type { BaseUnit } from '@/domain/units';
import * as rule from '../rules';
import { fault, numberFields, passOn, perStyle, type NumberStyle } from './fields';
import { shelfField } from './measure';

export const DIRECTIONS = ['add', 'remove'] as const;

export const adjustmentForm = (style: NumberStyle, baseUnit: BaseUnit) =>
  z
    .object({
      qty: shelfField(style, baseUnit, rule.signed),
      reason: z.enum(ADJUST_REASONS),
      /** For a correction, since the number pad on iOS has no minus. */
      direction: z.enum(DIRECTIONS),
    })
    .transform(({ qty: { qty }, reason, direction }, context) => {
      const size = passOn(rule.quantity.safeParse(Math.abs(qty)), context, ['qty']);
      const isRemoval = reason === 'correction' && direction === 'remove';
      const delta = adjustmentOf(isRemoval ? -size : qty, reason);
      return { reason, delta: delta ?? fault(context, ['qty'], t('rule.negativePurchase')) };
    });

export const purchaseForm = perStyle((style) => {
  const number = numberFields(style);
  return z.object({
    packs: number.required(rule.quantity, 'amount'),
    packPrice: number.required(rule.amount, 'money'),
  });
});
