import { z } from 'zod';
import { lookUp } from '@/domain/catalog';
import type { CakeLine, CakeSize, Recipe } from '@/domain/records';
import { AS_WRITTEN, costedSize } from '@/domain/scaling';
import { mainPart, scalePart, tiersOf, timesCount } from '@/domain/tiers';
import { writeAmount } from '@/domain/typedMeasures';
import { Refusal } from '../refusal';
import * as rule from '../rules';
import { numberFields, passOn, perStyle, type NumberStyle } from './fields';
import { sizeProblem } from './scale';

/** A part's factor is that of one cake, whatever the tier's count. */
export type Part = Pick<CakeLine, 'id' | 'recipeId' | 'size' | 'factor'>;

export const countedParts = (parts: Part[], count: number) =>
  parts.map((part) => ({
    ...part,
    count,
    factor: part.size ? timesCount(part.factor, count) : count,
  }));

export const tierForm = perStyle((style) =>
  z
    .object({
      count: numberFields(style).required(z.number(), 'amount'),
      parts: z.custom<Part[]>(),
    })
    .transform(({ count, parts }, context) => {
      const lines = countedParts(parts, count);
      for (const { factor } of lines) passOn(rule.factor.safeParse(factor), context, ['count']);
      return lines;
    }),
);

export type TierValues = z.input<ReturnType<typeof tierForm>>;

export const cakesOfTiers = (tiers: ReturnType<typeof countedParts>[]): CakeLine[] =>
  tiers.flatMap((parts, tier) => parts.map((part) => ({ ...part, tier })));

export const tierValues = (cakes: CakeLine[], { mark }: NumberStyle): TierValues[] =>
  tiersOf(cakes).map((parts) => ({
    count: writeAmount(parts[0].count, mark),
    parts: parts.map(({ id, recipeId, size, factor, count }) => ({
      id,
      recipeId,
      size,
      factor: factor / count,
    })),
  }));

/** Every part at the size, or a refusal that names the one that cannot be made in it. */
export function sizedParts(
  parts: Pick<Part, 'id' | 'recipeId'>[],
  size: CakeSize | null,
  recipes: ReadonlyMap<string, Recipe>,
): Part[] {
  const cake = lookUp(recipes, mainPart(parts, recipes).recipeId);
  return parts.map(({ id, recipeId }) => {
    const recipe = lookUp(recipes, recipeId);
    const scale = size ? scalePart(recipe, cake, costedSize(cake, size)) : AS_WRITTEN;
    if (!scale) throw new Refusal(`${recipe.name}: ${sizeProblem(recipe, size)}`);
    return { id, recipeId, ...scale };
  });
}
