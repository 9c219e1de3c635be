import type { z } from 'zod';

/** A schema for each field of a record, so that a forgotten field is a type error. */
export type ShapeOf<Row> = { [Field in keyof Row]-?: z.ZodType<Row[Field]> };

/** The same where a field may be left out, or be read into another type. */
export type FieldsOf<Row> = Record<keyof Row, z.ZodType>;
