import { t } from 'i18next';
import { panOf, withoutHeight } from '@/domain/pans';
import type { CakeSize, Pan, Recipe } from '@/domain/records';
import { fromCm, type LengthUnit } from '@/domain/units';
import type { NumberFormats } from './numbers';

export function sizeFormats({ number }: NumberFormats) {
  const length = (cm: number, unit: LengthUnit) => number(fromCm(cm, unit));

  function pan({ panShape, panA, panB, panUnit, heightCm, heightUnit }: Pan) {
    const sides = (panShape === 'rect' && panB ? [panA, panB] : [panA])
      .map((side) => length(side, panUnit))
      .join(' × ');
    const flat = `${t(`shape.${panShape}`)} ${sides} ${t(`unit.${panUnit}`)}`;
    if (!heightCm) return flat;
    const height = `${length(heightCm, heightUnit)} ${t(`unit.${heightUnit}`)}`;
    return t('format.panHigh', { pan: flat, height });
  }

  const servings = (count: number) => t('format.servings', { count });

  return {
    pan,
    servings,
    /** A pan goes without a height that is the recipe's own, or that the recipe cannot cost. */
    size(size: CakeSize, { heightCm }: Pick<Recipe, 'heightCm'>) {
      if (size.by === 'servings') return servings(size.servings);
      return pan(heightCm === null || heightCm === size.heightCm ? withoutHeight(size) : size);
    },
    yieldOf(recipe: Recipe) {
      const base = panOf(recipe);
      const serves = recipe.isCovering ? t('recipe.covering') : servings(recipe.baseServings);
      return base ? `${serves} · ${pan(base)}` : serves;
    },
  };
}
