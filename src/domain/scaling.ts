import type { CakeLine, CakeSize, Pan, Recipe, RecipeDraft } from './records';
import { roundTo, tidy } from './rounding';

export const MIN_FACTOR = 0.05;
export const MAX_FACTOR = 50;

type Yield = Pick<Recipe, 'baseServings' | 'panShape' | 'panA' | 'panB' | 'heightCm'>;
export type Scale = Pick<CakeLine, 'factor' | 'size'>;

export const unscaledCake = (recipeId: string): CakeLine => ({ recipeId, factor: 1, size: null });

export const isAllowedFactor = (factor: number) => factor >= MIN_FACTOR && factor <= MAX_FACTOR;

export function panOf({ panShape, panA, panB, heightCm }: Omit<Yield, 'baseServings'>): Pan | null {
  return panShape === 'none' || panA === null ? null : { panShape, panA, panB, heightCm };
}

export const panWidth = (pan: Pan) => (pan.panShape === 'rect' && pan.panB ? pan.panB : pan.panA);

const areaOf = (pan: Pan) =>
  pan.panShape === 'round' ? Math.PI * (pan.panA / 2) ** 2 : pan.panA * panWidth(pan);

/** Null where a pan is asked of a recipe that has none. The result may be out of range. */
export function factorFor(recipe: Yield, size: CakeSize): number | null {
  if (size.by === 'servings') return size.servings / recipe.baseServings;
  const base = panOf(recipe);
  if (!base) return null;
  const heights = size.heightCm && base.heightCm ? size.heightCm / base.heightCm : 1;
  return tidy((areaOf(size) / areaOf(base)) * heights);
}

/** Null where the recipe cannot be made in that size. */
export function scaleTo(recipe: Yield, size: CakeSize) {
  const factor = factorFor(recipe, size);
  return factor !== null && isAllowedFactor(factor) ? { factor, size } : null;
}

/** A cake ordered as "Round 24 cm" stays that cake when its recipe is rewritten for another pan. */
export function followRecipe(cake: CakeLine, recipe: Yield): CakeLine {
  return cake.size ? { ...cake, ...(scaleTo(recipe, cake.size) ?? { size: null }) } : cake;
}

/** Whose height is missing, where only one of the two is known and height is therefore ignored. */
export function missingHeight(base: Pan, target: Pan): 'recipe' | 'target' | null {
  if ((base.heightCm === null) === (target.heightCm === null)) return null;
  return base.heightCm === null ? 'recipe' : 'target';
}

export const servingsAt = (recipe: Yield, factor: number) =>
  Math.max(1, roundTo(recipe.baseServings * factor, 0));

function scaledPan(recipe: Yield, { factor, size }: Scale): Omit<Yield, 'baseServings'> {
  if (size?.by === 'pan') {
    // An ignored height leaves the cake as high as the recipe's.
    const heightCm = recipe.heightCm === null ? null : (size.heightCm ?? recipe.heightCm);
    return { panShape: size.panShape, panA: size.panA, panB: size.panB, heightCm };
  }
  const noPan = { panShape: 'none', panA: null, panB: null, heightCm: null } as const;
  return (factor === 1 && panOf(recipe)) || noPan;
}

export const scaleRecipe = (recipe: RecipeDraft, scale: Scale, name: string): RecipeDraft => ({
  name,
  notes: recipe.notes,
  baseServings: servingsAt(recipe, scale.factor),
  ...scaledPan(recipe, scale),
  lines: recipe.lines.map((line) => ({ ...line, qty: tidy(line.qty * scale.factor) })),
});
