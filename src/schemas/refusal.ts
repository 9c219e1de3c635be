import { t } from 'i18next';
import type { z } from 'zod';

/** A rule said no. The message is written for the baker. */
export class Refusal extends Error {}

const plainWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return t('rule.missing');
  return issue.code === 'invalid_value'
    ? t('rule.oneOf', { values: issue.values.join(', ') })
    : t('rule.wrongType');
};

/** The checked value, or a refusal that names the field and, through `where`, its record. */
export function accept<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  where?: () => string,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // Parsed again for the words: passing options slows each of a backup's many good records.
  const issue = schema.safeParse(input, { error: plainWords }).error?.issues[0];
  throw new Refusal([where?.(), issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
}
