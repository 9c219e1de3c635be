import type { Control, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** The form that a field belongs to, and its place there. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type FormSchema = z.ZodType<unknown, FieldValues>;

export type FormOf<Schema extends FormSchema> = UseFormReturn<
  z.input<Schema>,
  unknown,
  z.output<Schema>
>;

export type ControlOf<Schema extends FormSchema> = FormOf<Schema>['control'];
