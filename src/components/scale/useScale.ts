import { useWatch } from 'react-hook-form';
import type { FullRecipe } from '@/domain/records';
import { faultOfSize, type ScaleForm } from '@/schemas/forms/scale';
import type { ControlOf } from '../form/bound';

export interface ScaleProps {
  recipe: FullRecipe;
  control: ControlOf<ScaleForm>;
  schema: ScaleForm;
}

/** The scale as typed, if it can be read. */
export function useScale({ control, schema }: ScaleProps) {
  const { data: scale, error } = schema.safeParse(useWatch({ control }));
  return { scale, outOfRange: faultOfSize(error) };
}
