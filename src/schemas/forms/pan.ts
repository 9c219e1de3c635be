import { t } from 'i18next';
import { z } from 'zod';
import { PAN_SHAPES, type OptionalPan } from '@/domain/records';
import { splitUnit } from '@/domain/typedAmounts';
import { writeAmount } from '@/domain/typedMeasures';
import { fromCm, LENGTH_UNITS, toCm, type LengthUnit } from '@/domain/units';
import { isLengthUnit } from '@/domain/unitWords';
import { checkPan } from '../drafts';
import * as rule from '../rules';
import type { FieldsOf } from '../shape';
import { fault, numberFields, passOn, perStyle, type NumberStyle } from './fields';

/** The length unit that is typed after a field's number, if one is. */
export function typedLengthUnit(text: string) {
  const { unit } = splitUnit(text);
  return unit && isLengthUnit(unit) ? unit : null;
}

/** Only the sides that the shape has are read: the others are hidden and may hold anything. */
export const panForm = perStyle((style) => {
  const length = numberFields(style).orNull(rule.quantity, 'withUnit');
  const lengthUnit = z.enum(LENGTH_UNITS);

  return z
    .object({
      panShape: z.enum([...PAN_SHAPES, 'none']),
      panA: z.string(),
      panB: z.string(),
      panUnit: lengthUnit,
      heightCm: z.string(),
      heightUnit: lengthUnit,
    } satisfies FieldsOf<OptionalPan>)
    .transform((pan, context): OptionalPan => {
      function inCm(field: 'panA' | 'panB' | 'heightCm', chosen: LengthUnit, isShown: boolean) {
        if (!isShown) return null;
        const unit = splitUnit(pan[field]).unit ?? chosen;
        if (!isLengthUnit(unit)) return fault(context, [field], t('rule.panUnit'));
        const typed = passOn(length.safeParse(pan[field]), context, [field]);
        return typeof typed === 'number' ? toCm(typed, unit) : null;
      }
      const { panShape } = pan;
      const panUnit = typedLengthUnit(pan.panA) ?? pan.panUnit;
      const heightUnit = typedLengthUnit(pan.heightCm) ?? pan.heightUnit;
      return {
        panShape,
        panA: inCm('panA', panUnit, panShape !== 'none'),
        panB: inCm('panB', panUnit, panShape === 'rect'),
        panUnit,
        heightCm: inCm('heightCm', heightUnit, panShape !== 'none'),
        heightUnit,
      };
    })
    .superRefine(checkPan);
});

export type PanValues = z.input<ReturnType<typeof panForm>>;

export function panValues(pan: OptionalPan, { mark }: NumberStyle): PanValues {
  const text = (cm: number | null, unit: LengthUnit) =>
    cm ? writeAmount(fromCm(cm, unit), mark) : '';
  const { panShape, panUnit } = pan;
  const heightUnit = pan.heightCm ? pan.heightUnit : panUnit;
  return {
    panShape,
    panA: text(pan.panA, panUnit),
    panB: text(pan.panB, panUnit),
    panUnit,
    heightCm: text(pan.heightCm, heightUnit),
    heightUnit,
  };
}

/** A recipe's pan, whose height is asked for. */
export const heightForm = perStyle((style) =>
  z.object({
    pan: panForm(style).refine((pan) => pan.heightCm !== null, {
      path: ['heightCm'],
      error: () => t('rule.required'),
    }),
  }),
);
