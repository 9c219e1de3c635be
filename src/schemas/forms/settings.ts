import { z } from 'zod';
import type { Settings } from '@/domain/records';
import { writeMoney, writeNumber } from '@/domain/typedNumbers';
import { MEASURE_SYSTEMS } from '@/domain/units';
import * as rule from '../rules';
import { numberFields, perStyle, trimmed, type NumberStyle } from './fields';

export const settingsForm = perStyle((style) => {
  const number = numberFields(style);
  return z
    .object({
      currency: trimmed(rule.currency),
      measures: z.enum(MEASURE_SYSTEMS),
      defaultHourlyRate: number.orNull(rule.amount, 'money'),
      defaultLowThreshold: number.orZero(rule.amount),
      targetMarginPercent: number.required(rule.targetMargin, 'percent'),
      priceStep: number.required(rule.priceStep, 'money'),
    })
    .transform(({ defaultHourlyRate, ...fields }): Omit<Settings, 'usualExtras'> => ({
      ...fields,
      defaultHourlyRate: defaultHourlyRate ?? 0,
      rateGiven: defaultHourlyRate !== null,
    }));
});

export const settingsValues = (settings: Settings, { mark, system }: NumberStyle) => ({
  currency: settings.currency,
  measures: system,
  defaultHourlyRate: writeMoney(settings.rateGiven ? settings.defaultHourlyRate : null, mark),
  defaultLowThreshold: writeNumber(settings.defaultLowThreshold, mark),
  targetMarginPercent: writeNumber(settings.targetMarginPercent, mark),
  priceStep: writeMoney(settings.priceStep, mark),
});
