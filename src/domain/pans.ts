import type { OptionalPan, Pan } from './records';
import { fromCm, toCm, type LengthUnit } from './units';

export const noPan = (unit: LengthUnit): OptionalPan => ({
  panShape: 'none',
  panA: null,
  panB: null,
  panUnit: unit,
  heightCm: null,
  heightUnit: unit,
});

export function panOf(pan: OptionalPan): Pan | null {
  const { panShape, panA, panB, panUnit, heightCm, heightUnit } = pan;
  if (panShape === 'none' || panA === null) return null;
  return { panShape, panA, panB, panUnit, heightCm, heightUnit };
}

export const panWidth = (pan: Pan) => (pan.panShape === 'rect' && pan.panB ? pan.panB : pan.panA);

export const areaOf = (pan: Pan) =>
  pan.panShape === 'round' ? Math.PI * (pan.panA / 2) ** 2 : pan.panA * panWidth(pan);

const rimOf = (pan: Pan) =>
  pan.panShape === 'round' ? Math.PI * pan.panA : 2 * (pan.panA + panWidth(pan));

/** A cake's top and sides. */
export const surfaceOf = (pan: Pan, heightCm: number) => areaOf(pan) + rimOf(pan) * heightCm;

/** The diameter, side or length, in the pan's own unit. */
export const sideOf = (pan: Pan) => fromCm(pan.panA, pan.panUnit);

/** The same pan in another size. A rectangle keeps its proportions, to a whole number. */
export function withSide(pan: Pan, side: number): Pan {
  const width = pan.panB && Math.max(1, Math.round((side * pan.panB) / pan.panA));
  return { ...pan, panA: toCm(side, pan.panUnit), panB: width && toCm(width, pan.panUnit) };
}

/** The same pan with some times the area. */
export function withArea(pan: Pan, times: number): Pan {
  const stretch = Math.sqrt(times);
  return { ...pan, panA: pan.panA * stretch, panB: pan.panB && pan.panB * stretch };
}

export const withoutHeight = <Sized extends Pan>(pan: Sized) => ({ ...pan, heightCm: null });

export const COMMON_SIDES: Record<LengthUnit, number[]> = {
  cm: [15, 18, 20, 23, 25, 30],
  in: [4, 6, 8, 9, 10, 12],
};

const TIER_STEP: Record<LengthUnit, number> = { cm: 5, in: 2 };

/** The pan of the tier beneath, or of the one above. */
export const nextTierPan = (pan: Pan, direction: 1 | -1) =>
  withSide(pan, Math.max(1, sideOf(pan) + direction * TIER_STEP[pan.panUnit]));

/** Whose height is missing, where only one of the two is known and height is therefore ignored. */
export function missingHeight(base: Pan, target: Pan): 'recipe' | 'target' | null {
  if ((base.heightCm === null) === (target.heightCm === null)) return null;
  return base.heightCm === null ? 'recipe' : 'target';
}
