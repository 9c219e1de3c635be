import { lookUp } from './catalog';
import { NEW_LINE } from './drafts';
import { nextTierPan, panOf } from './pans';
import type { CakeLine, CakeSize } from './records';
import { tidy } from './rounding';
import {
  AS_WRITTEN,
  byPan,
  isAllowedFactor,
  scaleTo,
  servingsAt,
  type Scale,
  type Yield,
} from './scaling';

/** The parts of each tier, in order. One that has lost the tier's size or count stands alone. */
export function tiersOf<Part extends CakeLine>(cakes: Part[]): [Part, ...Part[]][] {
  const tiers = new Map<string, [Part, ...Part[]]>();
  for (const cake of cakes) {
    const key = [cake.tier, cake.count, cake.size === null].join();
    const parts = tiers.get(key);
    if (parts) parts.push(cake);
    else tiers.set(key, [cake]);
  }
  return [...tiers.values()];
}

function givenSize(parts: Pick<Scale, 'size'>[]): CakeSize | null {
  // A part without a pan, or without a height, holds less of the size than the others.
  const sizes = parts.flatMap(({ size }) => size ?? []);
  const pans = sizes.filter((size) => size.by === 'pan');
  return pans.find((pan) => pan.heightCm !== null) ?? pans[0] ?? sizes[0] ?? null;
}

/** The size that a tier was given, or else the one that its cake is written for. */
export const tierSize = (
  parts: Pick<CakeLine, 'size' | 'recipeId'>[],
  recipes: ReadonlyMap<string, Yield>,
) => givenSize(parts) ?? ownSize(mainPart(parts.map(({ recipeId }) => lookUp(recipes, recipeId))));

/** The size to name a tier by. It has a height only if every part with a pan was costed at it. */
export function costedSize(parts: Pick<Scale, 'size'>[]): CakeSize | null {
  const flat = parts.find(({ size }) => size?.by === 'pan' && size.heightCm === null);
  return flat?.size ?? givenSize(parts);
}

const cakeRank = (recipe: Yield) => (recipe.isCovering ? 0 : 1 + Number(panOf(recipe) !== null));

/** The part that a tier is sized by: the cake itself, rather than its filling or icing. */
export const mainPart = <Part extends Yield>(recipes: Part[]) =>
  recipes.reduce((main, recipe) => (cakeRank(recipe) > cakeRank(main) ? recipe : main));

/** The size that a recipe is written for. */
function ownSize(recipe: Yield): CakeSize {
  const pan = panOf(recipe);
  return pan ? byPan(pan) : { by: 'servings', servings: recipe.baseServings };
}

/**
 * Each part's scale for one cake of the size, or null for a part that cannot be made in it.
 * A part with no pan of its own, such as a jam, follows the tier's servings.
 */
export function scaleParts(recipes: Yield[], size: CakeSize | null): (Scale | null)[] {
  if (!size) return recipes.map(() => AS_WRITTEN);
  const main = mainPart(recipes);
  const byServings: CakeSize = panOf(main)
    ? { by: 'servings', servings: servingsAt(main, { factor: 1, size }) }
    : size;
  return recipes.map((recipe) => scaleTo(recipe, panOf(recipe) ? size : byServings));
}

/** The size of a tier added after `last`: a step larger, or smaller where the tiers are shrinking. */
export function nextTierSize(last: CakeSize, previous?: CakeSize): CakeSize {
  if (last.by !== 'pan') return last;
  return byPan(nextTierPan(last, previous?.by === 'pan' && previous.panA > last.panA ? -1 : 1));
}

export const timesCount = (factor: number, count: number) =>
  count === 1 ? factor : tidy(factor * count);

/** A new order line for a scaled recipe. A plain multiplier is its count. */
export const cakeOf = (recipeId: string, { factor, size }: Scale = AS_WRITTEN): CakeLine => ({
  id: NEW_LINE,
  recipeId,
  factor,
  size,
  count: size ? 1 : factor,
  tier: 0,
});

function inOwnSize(cake: CakeLine, recipe: Yield): CakeLine | null {
  const scale = cake.size && scaleTo(recipe, cake.size);
  if (!scale) return null;
  const factor = timesCount(scale.factor, cake.count);
  return isAllowedFactor(factor) ? { ...cake, size: scale.size, factor } : null;
}

export const losesSize = (cake: CakeLine, recipe: Yield) =>
  cake.size !== null && !inOwnSize(cake, recipe);

/**
 * A cake ordered as "Round 24 cm" stays that cake when its recipe is rewritten for another pan.
 * Where it cannot, it keeps its last factor.
 */
export const followRecipe = (cake: CakeLine, recipe: Yield): CakeLine =>
  inOwnSize(cake, recipe) ?? { ...cake, size: null, count: cake.factor };
