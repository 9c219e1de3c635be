import { lookUp } from './catalog';
import { NEW_LINE } from './drafts';
import { nextTierPan, panOf, withArea } from './pans';
import type { CakeLine, CakeSize } from './records';
import { tidy } from './rounding';
import {
  AS_WRITTEN,
  byPan,
  costedSize,
  isAllowedFactor,
  scaleTo,
  servingsAt,
  type Scale,
  type Yield,
} from './scaling';

type Recipes = ReadonlyMap<string, Yield>;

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

const cakeRank = (recipe: Yield) => (recipe.isCovering ? 0 : 1 + Number(panOf(recipe) !== null));

/** The part that a tier is sized by: the cake itself, rather than its filling or icing. */
export function mainPart<Part extends Pick<CakeLine, 'recipeId'>>(parts: Part[], recipes: Recipes) {
  const rankOf = ({ recipeId }: Part) => cakeRank(lookUp(recipes, recipeId));
  return parts.reduce((main, part) => (rankOf(part) > rankOf(main) ? part : main));
}

/** The size that a tier was given, or else the one that its cake is written for. */
export function tierSize(parts: Pick<CakeLine, 'size' | 'recipeId'>[], recipes: Recipes): CakeSize {
  const { size, recipeId } = mainPart(parts, recipes);
  const recipe = lookUp(recipes, recipeId);
  const pan = panOf(recipe);
  return size ?? (pan ? byPan(pan) : { by: 'servings', servings: recipe.baseServings });
}

export const writtenSize = (cake: CakeLine, recipes: Recipes) =>
  cake.size ? null : tierSize([cake], recipes);

/** A filling with no pan goes by its cake's servings, and a covering always by its cake's pan. */
function sizeForPart(part: Yield, cake: Yield, size: CakeSize): CakeSize {
  const pan = panOf(cake);
  if (!pan || part === cake) return size;
  if (size.by === 'servings') {
    return part.isCovering ? byPan(withArea(pan, size.servings / cake.baseServings)) : size;
  }
  return panOf(part) ? size : { by: 'servings', servings: servingsAt(cake, { factor: 1, size }) };
}

/** One part of one `cake` of the size. Null where the part cannot be made in it. */
export function scalePart(part: Yield, cake: Yield, size: CakeSize): Scale | null {
  const scale = scaleTo(part, sizeForPart(part, cake, size));
  return scale && { factor: scale.factor, size: part === cake ? costedSize(cake, size) : size };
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

/**
 * A cake ordered as "Round 24 cm" stays that cake when its recipe is rewritten for another pan.
 * Where it cannot, it keeps its last factor. `cakes` are all the lines of its order.
 */
export function followRecipe(cake: CakeLine, cakes: CakeLine[], recipes: Recipes): CakeLine {
  if (cake.size) {
    const main = mainPart(
      cakes.filter(({ tier, size }) => size && tier === cake.tier),
      recipes,
    );
    const scale = scalePart(
      lookUp(recipes, cake.recipeId),
      lookUp(recipes, main.recipeId),
      cake.size,
    );
    const factor = scale ? timesCount(scale.factor, cake.count) : 0;
    if (scale && isAllowedFactor(factor)) return { ...cake, size: scale.size, factor };
  }
  return { ...cake, size: null, count: cake.factor };
}

/** Whether an edit of the recipes takes its size, or the pan that it was scaled by, from a line. */
export const losesSize = (cakes: CakeLine[], before: Recipes, after: Recipes) =>
  cakes.some((cake) => {
    const hasPan = (recipes: Recipes) => panOf(lookUp(recipes, cake.recipeId)) !== null;
    if (!followRecipe(cake, cakes, before).size) return false;
    return (
      !followRecipe(cake, cakes, after).size ||
      (cake.size?.by === 'pan' && hasPan(before) && !hasPan(after))
    );
  });
