import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { unitCostOf } from '@/domain/costing';
import { ITEM_KINDS, type Item } from '@/domain/records';
import type { MeasureText } from '@/domain/typedMeasures';
import { shelfUnits, stockUnitOf, USUAL_BASE_UNIT } from '@/domain/unitChoices';
import { BASE_UNITS, baseUnitOf, type BaseUnit } from '@/domain/units';
import { useFormat } from '@/hooks/useFormat';
import { NO_FIGURE } from '@/i18n/format';
import type { ItemForm, ItemFormFields } from '@/schemas/forms/item';
import { settled } from '@/schemas/forms/measure';
import type { FormOf } from '../form/bound';
import { ChoiceField } from '../form/ChoiceField';
import { MeasureField } from '../form/MeasureField';
import { NumberField } from '../form/NumberField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FieldFrame } from '../ui/FieldFrame';
import { Figure } from '../ui/Figure';

export interface ItemFormProps {
  form: FormOf<ItemForm>;
  fields: ItemFormFields;
  baseUnit: BaseUnit;
  saved?: Item;
}

function UnitCost({ form: { control }, fields }: ItemFormProps) {
  const format = useFormat();
  const [typedPack, typedPrice] = useWatch({ control, name: ['pack', 'packPrice'] });
  const pack = fields.pack.safeParse(typedPack).data;
  const packPrice = fields.packPrice.safeParse(typedPrice).data;
  const [value, detail] =
    pack && packPrice !== undefined
      ? format.unitCosts(unitCostOf({ packQty: pack.qty, packPrice }), {
          packMeasure: pack.measure,
        })
      : [undefined, t('item.unitCostHint')];
  return (
    <Card>
      <Figure
        size="strong"
        testID="item-unit-cost"
        label={t('item.unitCost')}
        detail={detail}
        value={value ?? NO_FIGURE}
      />
    </Card>
  );
}

interface Props extends ItemFormProps {
  chooseBaseUnit: (unit: BaseUnit) => void;
}

/** Offers the base unit that the pack she typed needs. */
function BaseUnitOffer({ form: { control }, baseUnit, chooseBaseUnit }: Props) {
  const needed = baseUnitOf(
    settled(useWatch({ control, name: 'pack' }), useFormat().numberStyle).unit,
  );
  if (needed === baseUnit) return null;
  return (
    <Button label={t('item.measureIn', { unit: needed })} onPress={() => chooseBaseUnit(needed)} />
  );
}

/** What an item is and how it is bought, which gives its unit cost. */
export function PackFields(props: Props) {
  const { form, baseUnit, saved, chooseBaseUnit } = props;
  const { control } = form;

  /** Boxes are counted, until she has chosen a unit or typed a pack. */
  function leadBaseUnit(kind: Item['kind'], before: Item['kind']) {
    if (!saved && baseUnit === USUAL_BASE_UNIT[before] && form.getValues('pack.text') === '')
      chooseBaseUnit(USUAL_BASE_UNIT[kind]);
  }

  /** What is bought by the pound is counted in pounds. */
  function leadEmptyFields({ unit, system }: MeasureText) {
    if (baseUnitOf(unit) !== baseUnit) return;
    for (const field of ['count', 'low'] as const) {
      const typed = form.getValues(field);
      if (typed.text === '' && typed.unit !== stockUnitOf(unit)) {
        form.setValue(field, { text: '', unit: stockUnitOf(unit), system });
      }
    }
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label={t('item.kind')}
        options={ITEM_KINDS}
        labelOf={(kind) => t(`kind.${kind}`)}
        onChoose={leadBaseUnit}
      />
      <FieldFrame
        label={t('item.baseUnit')}
        hint={
          saved && saved.baseUnit !== baseUnit
            ? t('item.newUnit', { unit: baseUnit, old: saved.baseUnit })
            : undefined
        }
      >
        <Chips
          label={t('item.baseUnit')}
          options={BASE_UNITS}
          labelOf={(unit) => t(`unit.${unit}`)}
          value={baseUnit}
          onChange={chooseBaseUnit}
        />
      </FieldFrame>
      <MeasureField
        unitChips
        control={control}
        name="pack"
        label={t('item.packSize')}
        unitLabel={t('item.packUnit')}
        units={shelfUnits(baseUnit, useFormat().numberStyle.system)}
        onEdit={leadEmptyFields}
      />
      <BaseUnitOffer {...props} />
      <NumberField control={control} name="packPrice" label={t('item.packPrice')} kind="money" />
      <UnitCost {...props} />
      {saved?.cupWeight && saved.baseUnit === baseUnit && (
        <NumberField
          control={control}
          name="cupGrams"
          kind="grams"
          label={t('item.cupWeight', { unit: t(`unit.${saved.cupWeight.unit}`) })}
          hint={t('item.cupWeightHint')}
          suffix={t('unit.g')}
        />
      )}
    </>
  );
}
