import { t } from 'i18next';
import { z } from 'zod';
import { splitUnit } from '@/domain/typedAmounts';
import { measureOf, withTypedUnit, type MeasureText } from '@/domain/typedMeasures';
import { baseUnitOf, quantityOf, type BaseUnit, type Unit } from '@/domain/units';
import * as rule from '../rules';
import { fault, numberFields, passOn, perStyle, type NumberRule, type NumberStyle } from './fields';

export const measureValues = z.custom<MeasureText>();

export const blankMeasure = (unit: Unit, { system }: NumberStyle, text = ''): MeasureText => ({
  text,
  unit,
  system,
});

export const settled = (field: MeasureText, { mark, system }: NumberStyle) =>
  withTypedUnit(field, mark, system);

function measureField(style: NumberStyle, amount: z.ZodType<number, string>) {
  return measureValues.transform((values, context) => {
    const field = settled(values, style);
    const { unit: length } = splitUnit(field.text);
    if (length) return fault(context, [], t('rule.lengthUnit', { unit: t(`unit.${length}`) }));
    return measureOf(field, passOn(amount.safeParse(field.text), context));
  });
}

/** A quantity above zero, in any unit. */
export const quantityField = perStyle((style) =>
  measureField(style, numberFields(style).required(rule.quantity, 'amount')),
);

/** A pack or a stock. It is never in cups of something bought by weight, so it has a `qty` at once. */
export function shelfField(
  style: NumberStyle,
  baseUnit: BaseUnit,
  valueRule: NumberRule,
  presence: 'required' | 'orZero' = 'required',
) {
  const amount = numberFields(style)[presence](valueRule, 'amount');
  return measureField(style, amount).transform((measure, context) => {
    const qty = quantityOf(measure, { baseUnit, cupWeight: null });
    if (qty !== null) return { measure, qty: passOn(valueRule.safeParse(qty), context) };
    const { unit } = measure;
    return fault(
      context,
      [],
      t('rule.shelfUnit', { unit: t(`unit.${unit}`), base: baseUnit, needed: baseUnitOf(unit) }),
    );
  });
}
