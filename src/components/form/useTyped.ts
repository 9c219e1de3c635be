import { useWatch, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

/**
 * A list's values, in step with its rows. What `useWatch` returns is one draw behind them when a row
 * is added or removed.
 */
export function useTyped<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  { control, getValues }: UseFormReturn<Values, unknown, Output>,
  name: Name,
) {
  useWatch({ control, name });
  return getValues(name);
}
