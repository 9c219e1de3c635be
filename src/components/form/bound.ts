import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

/** The form that a field belongs to, and its place there. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export type ControlOf<Schema extends z.ZodType<FieldValues, FieldValues>> = Control<
  z.input<Schema>,
  unknown,
  z.output<Schema>
>;
