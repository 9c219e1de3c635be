import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  createFormControl,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { afterPaint } from '@/hooks/afterPaint';

/** The names of the fields that have an error. */
const faultyFields = (errors: object, within = ''): string[] =>
  Object.entries<object | undefined>({ ...errors }).flatMap(([key, error = {}]) =>
    'message' in error ? within + key : faultyFields(error, `${within}${key}.`),
  );

function createSchemaForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  values: Values,
) {
  const { formControl } = createFormControl<Values, unknown, Output>({
    defaultValues: values as DefaultValues<Values>,
    resolver: (...args) => zodResolver(schema)(...args),
  });

  return {
    ...formControl,
    setSchema: (latest: typeof schema) => void (schema = latest),
    /** The form's values, or null once its faults are marked and the first has the focus. */
    async read(): Promise<Output | null> {
      const result = schema.safeParse(formControl.getValues());
      if (result.success) return result.data;
      // Kept for faults, because handleSubmit redraws every field.
      await formControl.handleSubmit(() => {})();
      return null;
    },
  };
}

export type SchemaForm<Values extends FieldValues, Output extends FieldValues> = ReturnType<
  typeof createSchemaForm<Values, Output>
>;

export type FormOf<Schema extends z.ZodType<FieldValues, FieldValues>> = SchemaForm<
  z.input<Schema>,
  z.output<Schema>
>;

/** Unlike useForm, this never redraws its screen: each field listens for its own state. */
export function useSchemaForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  values: NoInfer<Values>,
): SchemaForm<Values, Output> {
  const [form] = useState(() => createSchemaForm(schema, values));
  useEffect(() => form.setSchema(schema), [form, schema]);
  // Checking a field runs the whole schema, so the keystroke and its total are drawn first.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, type, errors = {} }) {
          if (type !== 'change') return;
          // A choice can mend its neighbour, as g does a pack that was too large in kg.
          const names = new Set([name, ...faultyFields(errors)] as FieldPath<Values>[]);
          afterPaint(() => names.forEach((field) => form.trigger(field)));
        },
      }),
    [form],
  );
  return form;
}
