import type { Item } from './records';
import {
  baseUnitOf,
  fits,
  isMetric,
  METRIC_UNITS,
  UNITS,
  type BaseUnit,
  type LengthUnit,
  type Measurable,
  type MeasureSystem,
  type Unit,
} from './units';

// Which units a field offers. Any that fits can still be typed or picked.

const REGIONS: Partial<Record<string, MeasureSystem>> = { US: 'us', PR: 'us', GB: 'uk', AU: 'au' };

export const measuresIn = (region: string | null) => REGIONS[region ?? ''] ?? 'metric';

export const panUnitIn = (system: MeasureSystem): LengthUnit => (system === 'us' ? 'in' : 'cm');

const ON_PACKS: Record<MeasureSystem, Unit[]> = {
  metric: [],
  au: [],
  uk: ['pint'],
  us: ['oz', 'lb', 'floz', 'gallon', 'dozen'],
};

const IN_RECIPES: Record<MeasureSystem, Unit[]> = {
  metric: ['tbsp', 'tsp'],
  au: ['cup', 'tbsp', 'tsp'],
  uk: ['oz', 'tbsp', 'tsp'],
  us: ['cup', 'tbsp', 'tsp', 'oz', 'lb', 'stick', 'floz'],
};

export interface UnitChoices {
  first: Unit[];
  others: Unit[];
}

function choices(usual: Unit[], isOffered: (unit: Unit) => boolean, always: readonly Unit[] = []) {
  const first = [...METRIC_UNITS, ...usual].filter(isOffered);
  const all = new Set([...UNITS.filter(isOffered), ...always]);
  return { first, others: [...all].filter((unit) => !first.includes(unit)) };
}

/** For a pack, or for what is on the shelf. */
export const shelfUnits = (base: BaseUnit, system: MeasureSystem): UnitChoices =>
  choices(ON_PACKS[system], (unit) => baseUnitOf(unit) === base);

/** For a recipe's line. The metric units that do not fit come last, and get a message. */
export const lineUnits = (base: BaseUnit, system: MeasureSystem): UnitChoices =>
  choices(IN_RECIPES[system], (unit) => fits(unit, base), METRIC_UNITS);

/** For an order's own line, which takes cups only where they need no weighing first. */
export const materialUnits = ({ baseUnit, cupWeight }: Measurable, system: MeasureSystem) =>
  choices(ON_PACKS[system], (unit) =>
    cupWeight ? fits(unit, baseUnit) : baseUnitOf(unit) === baseUnit,
  );

// For an item that is yet to be created, whose pack decides its base unit.
export const anyPackUnits = (system: MeasureSystem) => choices(ON_PACKS[system], () => true);
export const anyLineUnits = (system: MeasureSystem) => choices(IN_RECIPES[system], () => true);

export const takesFractions = (unit: Unit) => !isMetric(unit);

/** The unit that an item is counted in, where its pack is in this one. */
export const stockUnitOf = (packUnit: Unit) =>
  isMetric(packUnit) || baseUnitOf(packUnit) === 'pcs' ? baseUnitOf(packUnit) : packUnit;

const METRIC_PRICE_UNITS: Record<BaseUnit, Unit[]> = {
  g: ['g', 'kg'],
  ml: ['ml', 'l'],
  pcs: ['pcs'],
};

/** The small and the large unit that prices are compared in, for a pack in this one. */
export function priceUnitsOf(packUnit: Unit): Unit[] {
  const base = baseUnitOf(packUnit);
  if (stockUnitOf(packUnit) === base) return METRIC_PRICE_UNITS[base];
  return base === 'g' ? ['oz', 'lb'] : [...new Set<Unit>(['floz', packUnit])];
}

export const USUAL_BASE_UNIT: Record<Item['kind'], BaseUnit> = { ingredient: 'g', material: 'pcs' };
