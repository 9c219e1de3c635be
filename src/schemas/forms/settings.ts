import { z } from 'zod';
import type { Settings } from '@/domain/records';
import { writeNumber } from '@/domain/typedNumbers';
import * as rule from '../rules';
import { numberFields, trimmed, type NumberStyle } from './fields';

export function settingsForm(numberStyle: NumberStyle) {
  const number = numberFields(numberStyle);
  return z.object({
    currency: trimmed(rule.currency),
    defaultHourlyRate: number.orZero(rule.amount, 'money'),
    defaultLowThreshold: number.orZero(rule.amount),
    targetMarginPercent: number.required(rule.targetMargin, 'percent'),
    priceStep: number.required(rule.priceStep, 'money'),
  });
}

export const settingsValues = (settings: Settings, { mark }: NumberStyle) => ({
  currency: settings.currency,
  defaultHourlyRate: writeNumber(settings.defaultHourlyRate, mark),
  defaultLowThreshold: writeNumber(settings.defaultLowThreshold, mark),
  targetMarginPercent: writeNumber(settings.targetMarginPercent, mark),
  priceStep: writeNumber(settings.priceStep, mark),
});
