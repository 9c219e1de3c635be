import { t } from 'i18next';
import { z } from 'zod';
import { readNumber, withoutCurrency, type DecimalMark } from '@/domain/typedNumbers';
import * as rule from '../rules';

/** How this baker writes numbers. */
export interface NumberStyle {
  mark: DecimalMark;
  currency: string;
}

export type Measure = 'plain' | 'money' | 'percent';

export function readTyped(text: string, measure: Measure, { mark, currency }: NumberStyle) {
  if (measure === 'money') return readNumber(withoutCurrency(text, currency), mark);
  return readNumber(measure === 'percent' ? text.replace(/%\s*$/, '') : text, mark);
}

/** Schemas that turn a field's text into a number that keeps a rule. */
export function numberFields(numberStyle: NumberStyle) {
  const typed = (measure: Measure) =>
    z.string().transform((text, context) => {
      const reading = readTyped(text, measure, numberStyle);
      if (reading.kind === 'number') return reading.value;
      if (reading.kind === 'blank') return null;
      context.addIssue(t(`rule.${reading.kind}`, { example: `2${numberStyle.mark}5` }));
      return z.NEVER;
    });

  type Rule = z.ZodType<number, number>;
  return {
    required: (valueRule: Rule, measure: Measure = 'plain') =>
      typed(measure)
        .pipe(z.number({ error: () => t('rule.required') }))
        .pipe(valueRule),
    orNull: (valueRule: Rule, measure: Measure = 'plain') =>
      typed(measure).pipe(valueRule.nullable()),
    orZero: (valueRule: Rule, measure: Measure = 'plain') =>
      typed(measure)
        .transform((value) => value ?? 0)
        .pipe(valueRule),
  };
}

export const trimmed = (textRule: z.ZodType<string, string>) => z.string().trim().pipe(textRule);

/** Passes on the issues of a schema that could only be chosen once other fields were read. */
export function within<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  context: z.RefinementCtx,
  at: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(input);
  for (const { path, message } of result.error?.issues ?? []) {
    context.addIssue({ code: 'custom', path: [...at, ...path], message });
  }
  return result.success ? result.data : z.NEVER;
}

export const notesField = trimmed(rule.notes);
