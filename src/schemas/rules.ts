import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { z } from 'zod';
import { MAX_TARGET_MARGIN } from '@/domain/pricing';
import { isAllowedFactor, MAX_FACTOR, MIN_FACTOR } from '@/domain/scaling';
import { MAX_TYPED } from '@/domain/typedNumbers';

// What each kind of value may be, for forms, the repository and the backup file alike.

const SMALLEST_QUANTITY = 0.000001;

// Room for what is worked out from typed numbers, such as a pack in kg or a large order's total.
const MAX_DERIVED = 1e60;

const tooLarge = { error: () => t('rule.tooLarge') };
const negative = { error: () => t('rule.negative') };

export const signed = z.number().min(-MAX_TYPED, tooLarge).max(MAX_TYPED, tooLarge);
export const amount = z.number().min(0, negative).max(MAX_TYPED, tooLarge);
export const quantity = z
  .number()
  .positive({ error: () => t('rule.aboveZero'), abort: true })
  .min(SMALLEST_QUANTITY, { error: () => t('rule.tooSmall') })
  .max(MAX_TYPED, tooLarge);
export const servings = quantity.refine(Number.isInteger, { error: () => t('rule.whole') });
export const factor = z.number().refine(isAllowedFactor, {
  error: () => t('rule.factor', { min: MIN_FACTOR, max: MAX_FACTOR }),
});
export const targetMargin = amount.max(MAX_TARGET_MARGIN, {
  error: () => t('rule.atMost', { max: MAX_TARGET_MARGIN }),
});
export const priceStep = quantity.min(0.01, { error: () => t('rule.atLeast', { min: 0.01 }) });

export const derived = z.number().min(-MAX_DERIVED, tooLarge).max(MAX_DERIVED, tooLarge);
export const derivedAmount = derived.min(0, negative);

// SQLite would cut a text at a NUL, and cannot hold half an emoji.
const UNSTORABLE = /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

const text = (max: number) =>
  z
    .string()
    .refine(
      (value) => value.length <= max || (value.length <= 2 * max && [...value].length <= max),
      {
        error: () => t('rule.tooLong', { max }),
        abort: true,
      },
    )
    .refine((value) => !UNSTORABLE.test(value), { error: () => t('rule.badCharacter') });

const required = (max: number) =>
  text(max).refine((value) => value.trim() !== '', { error: () => t('rule.required') });

export const itemName = required(60);
export const title = required(300);
export const label = text(200);
export const notes = text(100_000);
// Version 1 took any three characters.
export const storedCurrency = required(3);
export const currency = storedCurrency.refine((value) => !/\d|^[\s.,+−-]+$/.test(value), {
  error: () => t('rule.currency'),
});

export const id = z.string().regex(/^(?!new$)[\w-]{1,64}$/, { error: () => t('rule.id') });

const ISO_MOMENT = /^[12]\d{3}-\d\d-\d\d([T ][\d:.]{5,18}(Z|[+-]\d\d(:?\d\d)?)?)?$/;
const STORED_MOMENT = z.regexes.datetime({ precision: 3 });

/** Any ISO date, stored in UTC with milliseconds so that moments compare as text. */
export const moment = z.string().transform((text, context) => {
  if (ISO_MOMENT.test(text)) {
    if (STORED_MOMENT.test(text)) return text;
    const date = parseISO(text);
    if (!Number.isNaN(date.getTime())) return date.toISOString();
  }
  context.addIssue(t('rule.date'));
  return z.NEVER;
});
