import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

export function useSchemaForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  values: NoInfer<Values>,
) {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: values as DefaultValues<Values>,
    mode: 'onChange',
  });

  /** The form's values, or null once its faults are marked and the first has the focus. */
  async function read(): Promise<Output | null> {
    const result = schema.safeParse(form.getValues());
    if (result.success) return result.data;
    // Kept for faults, because handleSubmit redraws every field.
    await form.handleSubmit(() => {})();
    return null;
  }

  return { ...form, read };
}

export type SchemaForm<Values extends FieldValues, Output extends FieldValues> = ReturnType<
  typeof useSchemaForm<Values, Output>
>;
