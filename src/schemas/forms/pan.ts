import { z } from 'zod';
import { PAN_SHAPES, type Recipe } from '@/domain/records';
import { writeNumber } from '@/domain/typedNumbers';
import { checkPan } from '../records';
import * as rule from '../rules';
import { numberFields, within, type NumberStyle } from './fields';

/** Only the sides that the shape has are read: the others are hidden and may hold anything. */
export function panForm(numberStyle: NumberStyle) {
  const side = numberFields(numberStyle).orNull(rule.quantity);
  const shape = z.enum([...PAN_SHAPES, 'none']);
  const sides = z
    .object({ panShape: shape, panA: side, panB: side, heightCm: side })
    .superRefine(checkPan);

  return z
    .object({ panShape: shape, panA: z.string(), panB: z.string(), heightCm: z.string() })
    .transform((pan, context) => {
      const hidden = pan.panShape === 'none' ? { panA: '', heightCm: '' } : {};
      const panB = pan.panShape === 'rect' ? pan.panB : '';
      return within(sides, { ...pan, ...hidden, panB }, context);
    });
}

export type PanValues = z.input<ReturnType<typeof panForm>>;

export const panValues = (
  pan: Pick<Recipe, keyof PanValues>,
  { mark }: NumberStyle,
): PanValues => ({
  panShape: pan.panShape,
  panA: writeNumber(pan.panA, mark),
  panB: writeNumber(pan.panB, mark),
  heightCm: writeNumber(pan.heightCm, mark),
});

export const heightForm = (numberStyle: NumberStyle) =>
  z.object({ heightCm: numberFields(numberStyle).required(rule.quantity) });
