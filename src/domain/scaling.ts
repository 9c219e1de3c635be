import type { RecipeDraft } from './drafts';
import { scaleMeasure } from './kitchenMeasures';
import { areaOf, noPan, panOf, sideOf, surfaceOf, withoutHeight, withSide } from './pans';
import type { CakeSize, Pan, Recipe } from './records';
import { roundTo, tidy } from './rounding';

export const MIN_FACTOR = 0.05;
export const MAX_FACTOR = 50;

export type Yield = Omit<Recipe, 'id' | 'name' | 'notes'>;

/** One cake of a recipe. Without a size, the factor is a plain multiplier. */
export interface Scale {
  factor: number;
  size: CakeSize | null;
}

export const AS_WRITTEN: Scale = { factor: 1, size: null };

export const byPan = (pan: Pan): CakeSize => ({ ...pan, by: 'pan' });

export const isAllowedFactor = (factor: number) => factor >= MIN_FACTOR && factor <= MAX_FACTOR;

/** Null where a pan is asked of a recipe that has none. The result may be out of range. */
export function factorFor(recipe: Yield, size: CakeSize): number | null {
  if (size.by === 'servings') return size.servings / recipe.baseServings;
  const base = panOf(recipe);
  if (!base) return null;
  if (base.heightCm === null) return tidy(areaOf(size) / areaOf(base));

  const height = size.heightCm ?? base.heightCm;
  return tidy(
    recipe.isCovering
      ? surfaceOf(size, height) / surfaceOf(base, base.heightCm)
      : (areaOf(size) / areaOf(base)) * (height / base.heightCm),
  );
}

/** The size without a height that the recipe cannot cost. */
export const costedSize = (recipe: Pick<Yield, 'heightCm'>, size: CakeSize): CakeSize =>
  size.by === 'pan' && recipe.heightCm === null ? withoutHeight(size) : size;

/** Null where the recipe cannot be made in that size. */
export function scaleTo(recipe: Yield, size: CakeSize): Scale | null {
  const factor = factorFor(recipe, size);
  return factor !== null && isAllowedFactor(factor)
    ? { factor, size: costedSize(recipe, size) }
    : null;
}

/** A pan's servings go by its area, since a taller cake is cut the same. */
export function servingsAt(recipe: Yield, { factor, size }: Scale): number {
  if (size?.by === 'servings') return size.servings;
  const base = panOf(recipe);
  const times = size && base ? areaOf(size) / areaOf(base) : factor;
  return Math.max(1, roundTo(recipe.baseServings * times, 0));
}

/** The smallest pan like `like` that serves the guests and is a whole number across. */
export function panServing(recipe: Yield, like: Pan, guests: number) {
  const servingsOf = (pan: Pan) => servingsAt(recipe, { factor: 1, size: byPan(pan) });
  if (guests > recipe.baseServings * MAX_FACTOR) return null;
  // Servings are rounded, so the search starts well short of the estimate.
  const estimate = sideOf(like) * Math.sqrt(guests / servingsOf(like));
  let side = Math.max(1, Math.floor(estimate / 2));
  while (servingsOf(withSide(like, side)) < guests && side < estimate * 2) side++;

  const pan = withSide(like, side);
  const servings = servingsOf(pan);
  return servings >= guests && scaleTo(recipe, byPan(pan)) ? { pan, servings } : null;
}

function scaledPan(recipe: Yield, { factor, size }: Scale): Pan | null {
  if (size?.by !== 'pan') return factor === 1 ? panOf(recipe) : null;
  // An ignored height leaves the cake as high as the recipe's.
  const { heightCm, heightUnit } = recipe.heightCm && size.heightCm ? size : recipe;
  return panOf({ ...size, heightCm, heightUnit });
}

export function scaleRecipe(recipe: RecipeDraft, scale: Scale, name: string): RecipeDraft {
  const pan = scaledPan(recipe, scale);
  return {
    name,
    notes: recipe.notes,
    baseServings: servingsAt(recipe, scale),
    ...(pan ?? noPan(recipe.panUnit)),
    isCovering: recipe.isCovering && pan !== null,
    lines: recipe.lines.map(({ itemId, measure }) => ({
      itemId,
      measure: scaleMeasure(measure, scale.factor),
    })),
  };
}
