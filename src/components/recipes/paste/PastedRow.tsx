import { t } from 'i18next';
import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { Catalog } from '@/domain/catalog';
import type { Item } from '@/domain/records';
import { anyLineUnits, anyPackUnits, lineUnits } from '@/domain/unitChoices';
import { useFormat } from '@/hooks/useFormat';
import {
  NEW_ITEM,
  pastedQuantity,
  UNSETTLED,
  type PastedLine,
  type PastedRowsForm,
} from '@/schemas/forms/pastedList';
import type { FormOf } from '../../form/bound';
import { MeasureField } from '../../form/MeasureField';
import { NumberField } from '../../form/NumberField';
import { RemoveLine } from '../../form/RemoveLine';
import { TextField } from '../../form/TextField';
import { ItemPicker } from '../../inventory/ItemPicker';
import { Chip } from '../../ui/Chips';
import { FieldError } from '../../ui/FieldFrame';
import { layout } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { SelectBox } from '../../ui/Select';
import { Text } from '../../ui/Text';

interface RowProps {
  form: FormOf<PastedRowsForm>;
  index: number;
  /** What tells this row's fields from the next one's. */
  name: string;
}

function NewItemFields({ form: { control }, index, name }: RowProps) {
  const { system } = useFormat().numberStyle;
  const field = (label: string) => ({
    control,
    label,
    spoken: t('paste.fieldOf', { label, name }),
  });
  return (
    <>
      <TextField name={`rows.${index}.name`} {...field(t('field.name'))} />
      <View style={layout.pairs}>
        <MeasureField
          name={`rows.${index}.pack`}
          {...field(t('item.packSize'))}
          unitLabel={t('paste.fieldOf', { label: t('item.packUnit'), name })}
          units={anyPackUnits(system)}
          narrow
          style={layout.half}
        />
        <NumberField
          name={`rows.${index}.packPrice`}
          kind="money"
          {...field(t('item.packPrice'))}
          style={layout.third}
        />
      </View>
    </>
  );
}

interface Props extends RowProps {
  line: PastedLine;
  items: Catalog['items'];
  isUnsettled: boolean;
  qtyProblem: string | null;
  /** False where an earlier row creates the same item. */
  createsItem: boolean;
  remove: (index: number) => void;
}

export const PastedRow = memo(function PastedRow(props: Props) {
  const { form, index, name, line, items, isUnsettled, qtyProblem, createsItem, remove } = props;
  const { control, setValue } = form;
  const { numberStyle } = useFormat();
  const { field, fieldState } = useController({ control, name: `rows.${index}.itemId` });
  const [picking, setPicking] = useState(false);
  const item = items.get(field.value);
  const qty = `rows.${index}.qty` as const;

  function pick({ id, baseUnit }: Item) {
    if (!form.getFieldState(qty).isDirty)
      setValue(qty, pastedQuantity(line, baseUnit, numberStyle));
    field.onChange(id);
    form.clearErrors(qty);
  }

  function create(typedName = '') {
    if (typedName) setValue(`rows.${index}.name`, typedName);
    field.onChange(NEW_ITEM);
  }

  const newItem = t(createsItem ? 'paste.newItem' : 'paste.sameNewItem');
  const unknown = field.value === NEW_ITEM ? newItem : t('picker.ingredient');

  return (
    <View style={layout.stack} testID={`pasted-row-${index}`}>
      <View style={layout.row}>
        <Text variant="small" tone="muted" style={layout.fill}>
          {line.text}
        </Text>
        {isUnsettled && <Badge meaning="low" text={t('paste.check')} />}
      </View>
      <SelectBox
        label={t('paste.itemFor', { name })}
        text={item?.name ?? unknown}
        invalid={fieldState.invalid}
        onPress={() => setPicking(true)}
      />
      <FieldError message={fieldState.error?.message} />
      {field.value === UNSETTLED && (
        <View style={layout.wrap}>
          {line.near.map((near) => (
            <Chip
              key={near.id}
              label={t('paste.useItem', { name: near.name })}
              onPress={() => pick(near)}
            />
          ))}
          <Chip
            label={t('paste.newItem')}
            spoken={`${t('paste.newItem')}: ${name}`}
            onPress={() => create()}
          />
        </View>
      )}
      <MeasureField
        bare
        control={control}
        name={qty}
        problem={qtyProblem}
        label={t('field.quantityOf', { name })}
        placeholder={t('paste.needsQuantity')}
        unitLabel={t('field.unitOf', { name })}
        units={
          item ? lineUnits(item.baseUnit, numberStyle.system) : anyLineUnits(numberStyle.system)
        }
      >
        <RemoveLine name={name} onPress={() => remove(index)} />
      </MeasureField>
      {createsItem && <NewItemFields {...{ form, index, name }} />}
      {picking && (
        <ItemPicker
          kind="ingredient"
          onPick={pick}
          onCreate={create}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
});
