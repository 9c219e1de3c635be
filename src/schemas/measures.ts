import { t } from 'i18next';
import { z } from 'zod';
import type { Item } from '@/domain/records';
import {
  fits,
  MEASURE_SYSTEMS,
  needsCupWeight,
  quantityOf,
  UNITS,
  type CupWeight,
  type Measurable,
  type Measure,
  type Unit,
} from '@/domain/units';
import { Refusal } from './refusal';
import * as rule from './rules';
import type { ShapeOf } from './shape';

const system = z.enum(MEASURE_SYSTEMS);

export const measure = z.object({
  amount: rule.amount,
  unit: z.enum(UNITS),
  system,
  fraction: z.boolean(),
} satisfies ShapeOf<Measure>);

export const cupWeight = z.object({
  unit: z.enum(UNITS.filter((unit) => needsCupWeight(unit, 'g'))),
  system,
  grams: rule.quantity,
} satisfies ShapeOf<CupWeight>);

type NamedMeasurable = Measurable & Pick<Item, 'name'>;

export function unitProblem(unit: Unit, item: Pick<Item, 'name' | 'baseUnit'>): string | null {
  const { name, baseUnit: base } = item;
  if (fits(unit, base)) return null;
  const why = fits(unit, 'pcs') || base === 'pcs' ? 'rule.unitPieces' : 'rule.unitDensity';
  return t(why, { name, base, unit: t(`unit.${unit}`), ways: t(`rule.unitWays.${base}`) });
}

/** Why a measure gives no quantity of an item that keeps the rule, or null where it does. */
export function measureProblem(
  typed: Measure,
  item: NamedMeasurable,
  valueRule: z.ZodType<number> = rule.quantity,
): string | null {
  const qty = quantityOf(typed, item);
  if (qty !== null) return valueRule.safeParse(qty).error?.issues[0]?.message ?? null;
  return (
    unitProblem(typed.unit, item) ??
    t('rule.cupUnweighed', { name: item.name, unit: t(`unit.${typed.unit}`) })
  );
}

/** The quantity in the item's base unit, or a refusal. */
export function acceptMeasure(...args: Parameters<typeof measureProblem>): number {
  const problem = measureProblem(...args);
  if (problem) throw new Refusal(problem);
  return quantityOf(args[0], args[1]) ?? 0;
}
