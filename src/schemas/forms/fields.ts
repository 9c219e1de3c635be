import { t } from 'i18next';
import memoize from 'lodash/memoize';
import { z } from 'zod';
import { readAmount, readHours, splitUnit } from '@/domain/typedAmounts';
import { readNumber, withoutCurrency, type DecimalMark } from '@/domain/typedNumbers';
import type { MeasureSystem } from '@/domain/units';
import * as rule from '../rules';

/** How this baker writes numbers. */
export interface NumberStyle {
  mark: DecimalMark;
  currency: string;
  system: MeasureSystem;
}

const READERS = {
  plain: (text, { mark }) => readNumber(text, mark),
  money: (text, { mark, currency }) => readNumber(withoutCurrency(text, currency), mark),
  percent: (text, { mark }) => readNumber(text.replace(/%\s*$/, ''), mark),
  hours: (text, { mark }) => readHours(text, mark),
  amount: (text, { mark }) => readAmount(text, mark),
  grams: (text, { mark }) => readAmount(text.replace(/g\s*$/i, ''), mark),
  withUnit: (text, { mark }) => readAmount(splitUnit(text).number, mark),
} satisfies Record<string, (text: string, style: NumberStyle) => unknown>;

export type NumberKind = keyof typeof READERS;

export const readTyped = (text: string, kind: NumberKind, style: NumberStyle) =>
  READERS[kind](text, style);

export type NumberRule = z.ZodType<number, number>;

/** Schemas that turn a field's text into a number that keeps a rule. */
export function numberFields(style: NumberStyle) {
  const typed = (kind: NumberKind) =>
    z.string().transform((text, context) => {
      const reading = readTyped(text, kind, style);
      if (reading.kind === 'number') return reading.value;
      if (reading.kind === 'blank') return null;
      context.addIssue(t(`rule.${reading.kind}`, { example: `2${style.mark}5` }));
      return z.NEVER;
    });

  return {
    required: (valueRule: NumberRule, kind: NumberKind = 'plain') =>
      typed(kind)
        .pipe(z.number({ error: () => t('rule.required') }))
        .pipe(valueRule),
    orNull: (valueRule: NumberRule, kind: NumberKind = 'plain') =>
      typed(kind).pipe(valueRule.nullable()),
    orZero: (valueRule: NumberRule, kind: NumberKind = 'plain') =>
      typed(kind)
        .transform((value) => value ?? 0)
        .pipe(valueRule),
  };
}

/** Builds a form's schema once for each style, because building is slow. */
export const perStyle = <Schema>(build: (style: NumberStyle) => Schema): typeof build =>
  memoize(build);

export const trimmed = (textRule: z.ZodType<string, string>) => z.string().trim().pipe(textRule);

/** Passes on the issues of a result that was read apart from its form. */
export function passOn<Value>(
  result: z.ZodSafeParseResult<Value>,
  context: z.RefinementCtx,
  at: PropertyKey[] = [],
): Value {
  for (const { path, message } of result.error?.issues ?? [])
    fault(context, [...at, ...path], message);
  return result.success ? result.data : z.NEVER;
}

export function fault(context: z.RefinementCtx, path: PropertyKey[], message: string) {
  context.addIssue({ code: 'custom', path, message });
  return z.NEVER;
}

export const notesField = trimmed(rule.notes);
