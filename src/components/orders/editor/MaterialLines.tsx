import { t } from 'i18next';
import { memo } from 'react';
import { useFieldArray } from 'react-hook-form';
import { lookUp } from '@/domain/catalog';
import { lineCost } from '@/domain/costing';
import { NEW_LINE } from '@/domain/drafts';
import type { Item } from '@/domain/records';
import { materialUnits } from '@/domain/unitChoices';
import { useItemsById } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { blankMeasure } from '@/schemas/forms/measure';
import { MeasureField } from '../../form/MeasureField';
import { RemoveLine } from '../../form/RemoveLine';
import { AddItemLine } from '../../inventory/AddItemLine';
import { RoundingNote } from '../../recipes/RoundingNote';
import { Card, Section } from '../../ui/Card';
import { distinctLabels } from '../../ui/distinctLabels';
import { Figure } from '../../ui/Figure';
import { hasGap, useQuote, type OrderFormProps } from './QuoteContext';

function MaterialCost({ index, item }: { index: number; item: Item }) {
  const format = useFormat();
  const quote = useQuote();
  const line = quote.sheet.materials[index];
  return (
    <Figure
      label={item.name}
      detail={line && format.unitCosts(line.unitCost, item)[0]}
      value={format.money(line && !hasGap(quote, 'materials', index) ? lineCost(line) : null)}
    />
  );
}

const MaterialRounding = () => <RoundingNote parts={useQuote().sheet.materials.map(lineCost)} />;

interface RowProps extends OrderFormProps {
  index: number;
  item: Item;
  name: string;
  isBlank: boolean;
  remove: (index: number) => void;
}

const MaterialRow = memo(function MaterialRow({
  form,
  index,
  item,
  name,
  isBlank,
  remove,
}: RowProps) {
  const { system } = useFormat().numberStyle;
  return (
    <>
      <MaterialCost index={index} item={item} />
      <MeasureField
        bare
        control={form.control}
        name={`materials.${index}.qty`}
        label={t('field.quantityOf', { name })}
        placeholder={t('field.quantity')}
        unitLabel={t('field.unitOf', { name })}
        units={materialUnits(item, system)}
        autoFocus={isBlank}
      >
        <RemoveLine name={name} onPress={() => remove(index)} />
      </MeasureField>
    </>
  );
});

export function MaterialLines({ form }: OrderFormProps) {
  const { numberStyle } = useFormat();
  const items = useItemsById();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'materials' });
  const names = distinctLabels(fields.map(({ itemId }) => lookUp(items, itemId).name));
  return (
    <Section title={t('order.materials')}>
      <Card>
        {fields.map(({ id, itemId, qty }, index) => (
          <MaterialRow
            key={id}
            isBlank={qty.text === ''}
            item={lookUp(items, itemId)}
            name={names[index] ?? ''}
            {...{ form, index, remove }}
          />
        ))}
      </Card>
      <MaterialRounding />
      <AddItemLine
        kind="material"
        onPick={({ id, baseUnit }) =>
          append(
            {
              lineId: NEW_LINE,
              itemId: id,
              qty: blankMeasure(baseUnit, numberStyle, baseUnit === 'pcs' ? '1' : ''),
            },
            { shouldFocus: false },
          )
        }
      />
    </Section>
  );
}
