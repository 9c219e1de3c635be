import { t } from 'i18next';
import { z } from 'zod';
import { panOf } from '@/domain/pans';
import type { CakeSize, Recipe } from '@/domain/records';
import {
  byPan,
  factorFor,
  MAX_FACTOR,
  MIN_FACTOR,
  scaleTo,
  servingsAt,
  type Scale,
} from '@/domain/scaling';
import { writeAmount } from '@/domain/typedMeasures';
import * as rule from '../rules';
import { fault, numberFields, passOn, type NumberStyle } from './fields';
import { panForm, panValues, type PanValues } from './pan';

export const SCALE_WAYS = ['pan', 'servings', 'multiplier'] as const;

/** Why a recipe cannot be made in a size. */
export function sizeProblem(recipe: Recipe, size: CakeSize | null) {
  const factor = size && factorFor(recipe, size);
  if (factor === null) return t('scale.noPan');
  return t('rule.sizeOutOfRange', { factor, min: MIN_FACTOR, max: MAX_FACTOR });
}

/** Reads the target that is chosen and ignores the other two. The size is as she typed it. */
export function scaleForm(style: NumberStyle, recipe: Recipe) {
  const number = numberFields(style);
  const multiplier = number.required(rule.factor, 'amount');
  const servings = number.required(rule.servings);

  return z
    .object({
      by: z.enum(SCALE_WAYS),
      pan: z.custom<PanValues>(),
      servings: z.string(),
      multiplier: z.string(),
    })
    .transform((values, context): Scale => {
      const { by } = values;
      const read = <Value>(schema: z.ZodType<Value>) =>
        passOn(schema.safeParse(values[by]), context, [by]);
      if (by === 'multiplier') return { factor: read(multiplier), size: null };

      const pan = by === 'pan' ? panOf(read(panForm(style))) : null;
      const size: CakeSize | null =
        by === 'servings' ? { by, servings: read(servings) } : pan && byPan(pan);
      if (context.issues.length > 0) return z.NEVER;

      const scale = size && scaleTo(recipe, size);
      return scale ? { ...scale, size } : fault(context, ['by'], sizeProblem(recipe, size));
    });
}

export type ScaleForm = ReturnType<typeof scaleForm>;
export type ScaleValues = z.input<ScaleForm>;

/** What is wrong with the size as a whole, where no single field is at fault. */
export const faultOfSize = (error?: z.ZodError) =>
  error?.issues.find((issue) => issue.path[0] === 'by')?.message;

export function scaleValues(recipe: Recipe, scale: Scale, style: NumberStyle): ScaleValues {
  const { size, factor } = scale;
  const usualWay = panOf(recipe) ? 'pan' : 'servings';
  return {
    by: size?.by ?? (factor === 1 ? usualWay : 'multiplier'),
    pan: panValues(size?.by === 'pan' ? size : recipe, style),
    servings: String(servingsAt(recipe, scale)),
    multiplier: writeAmount(factor, style.mark),
  };
}
