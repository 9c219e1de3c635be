import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

export function useSchemaForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  values: NoInfer<Values>,
) {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: values as DefaultValues<Values>,
    mode: 'onChange',
  });
}
