import { t } from 'i18next';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { BASE_UNITS, ITEM_KINDS } from '@/domain/records';
import { unitsOf } from '@/domain/specUnits';
import type { ItemForm } from '@/schemas/forms/item';
import type { FormOf } from '../form/bound';
import { ChoiceField } from '../form/ChoiceField';
import { NumberField } from '../form/NumberField';
import { UnitCost } from './UnitCost';
import { usePackUnits } from './usePackUnits';

interface Props {
  form: FormOf<ItemForm>;
  schema: ItemForm;
}

/** What an item is and how it is bought, which gives its unit cost. */
export const PackFields = memo(function PackFields({ form, schema }: Props) {
  const { control } = form;
  const baseUnit = useWatch({ control, name: 'baseUnit' });
  const packUnitFor = usePackUnits();
  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label={t('item.kind')}
        options={ITEM_KINDS}
        labelOf={(kind) => t(`kind.${kind}`)}
      />
      <ChoiceField
        control={control}
        name="baseUnit"
        label={t('item.baseUnit')}
        options={BASE_UNITS}
        labelOf={(option) => t(`unit.${option}`)}
        onChoose={(chosen) =>
          form.setValue('pack.packUnit', packUnitFor(form.getValues('pack.packUnit'), chosen))
        }
      />
      <NumberField control={control} name="pack.packQty" label={t('item.packSize')}>
        <ChoiceField
          bare
          control={control}
          name="pack.packUnit"
          deps="pack.packQty"
          label={t('item.packUnit')}
          options={unitsOf(baseUnit)}
          labelOf={(option) => t(`unit.${option}`)}
        />
      </NumberField>
      <NumberField
        control={control}
        name="pack.packPrice"
        label={t('item.packPrice')}
        measure="money"
      />
      <UnitCost control={control} schema={schema} baseUnit={baseUnit} />
    </>
  );
});
