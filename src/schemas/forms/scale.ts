import { t } from 'i18next';
import { z } from 'zod';
import type { CakeSize, Recipe } from '@/domain/records';
import { roundTo } from '@/domain/rounding';
import {
  factorFor,
  isAllowedFactor,
  MAX_FACTOR,
  MIN_FACTOR,
  panOf,
  servingsAt,
  type Scale,
} from '@/domain/scaling';
import { writeNumber } from '@/domain/typedNumbers';
import * as rule from '../rules';
import { numberFields, within, type NumberStyle } from './fields';
import { panForm, panValues, type PanValues } from './pan';

export const SCALE_WAYS = ['pan', 'servings', 'multiplier'] as const;

/** Reads the target that is chosen and ignores the other two. */
export function scaleForm(numberStyle: NumberStyle, recipe: Recipe) {
  const number = numberFields(numberStyle);
  const multiplier = number.required(rule.factor);
  const servings = number.required(rule.servings);
  const pan = panForm(numberStyle);

  return z
    .object({
      by: z.enum(SCALE_WAYS),
      pan: z.custom<PanValues>(),
      servings: z.string(),
      multiplier: z.string(),
    })
    .transform((values, context): Scale => {
      if (values.by === 'multiplier') {
        return {
          factor: within(multiplier, values.multiplier, context, ['multiplier']),
          size: null,
        };
      }

      let size: CakeSize | null;
      if (values.by === 'servings') {
        size = {
          by: 'servings',
          servings: within(servings, values.servings, context, ['servings']),
        };
      } else {
        const target = panOf(within(pan, values.pan, context, ['pan']));
        size = target && { by: 'pan', ...target };
      }
      if (context.issues.length > 0) return z.NEVER;

      const factor = size && factorFor(recipe, size);
      if (factor !== null && isAllowedFactor(factor)) return { factor, size };
      const written = (value: number) => writeNumber(roundTo(value, 4), numberStyle.mark);
      context.addIssue({
        code: 'custom',
        path: ['by'],
        message:
          factor === null
            ? t('scale.noPan')
            : t('rule.sizeOutOfRange', {
                factor: written(factor),
                min: written(MIN_FACTOR),
                max: written(MAX_FACTOR),
              }),
      });
      return z.NEVER;
    });
}

export type ScaleForm = ReturnType<typeof scaleForm>;

/** What is wrong with the size as a whole, where no single field is at fault. */
export const faultOfSize = (error?: z.ZodError) =>
  error?.issues.find((issue) => issue.path[0] === 'by')?.message;

export function scaleValues(
  recipe: Recipe,
  scale: Scale,
  numberStyle: NumberStyle,
): z.input<ScaleForm> {
  const { size, factor } = scale;
  const usualWay = panOf(recipe) ? 'pan' : 'servings';
  return {
    by: size?.by ?? (factor === 1 ? usualWay : 'multiplier'),
    pan: panValues(size?.by === 'pan' ? size : recipe, numberStyle),
    servings: writeNumber(servingsAt(recipe, factor), numberStyle.mark),
    multiplier: writeNumber(factor, numberStyle.mark),
  };
}
