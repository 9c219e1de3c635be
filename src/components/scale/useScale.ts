import { useWatch } from 'react-hook-form';
import type { FullRecipe } from '@/domain/records';
import { faultOfSize, type ScaleForm } from '@/schemas/forms/scale';
import type { FormOf } from '../form/bound';

export interface ScaleProps {
  recipe: FullRecipe;
  form: FormOf<ScaleForm>;
  schema: ScaleForm;
}

/** The scale as typed, if it can be read. */
export function useScale({ form: { control }, schema }: ScaleProps) {
  const { data: scale, error } = schema.safeParse(useWatch({ control }));
  return { scale, outOfRange: faultOfSize(error) };
}
