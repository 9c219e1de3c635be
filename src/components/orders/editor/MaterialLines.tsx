import { t } from 'i18next';
import { memo } from 'react';
import { useFieldArray } from 'react-hook-form';
import { lookUp } from '@/domain/catalog';
import { lineCost } from '@/domain/costing';
import type { Item } from '@/domain/records';
import { useCatalog } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { NumberField } from '../../form/NumberField';
import { RemoveLine } from '../../form/RemoveLine';
import { AddItemLine } from '../../inventory/AddItemLine';
import { Card, Section } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { hasGap, useQuote, type OrderFormProps } from './quote';

function MaterialCost({ index, item }: { index: number; item: Item }) {
  const format = useFormat();
  const costs = useQuote();
  const line = costs.sheet.materials[index];
  return (
    <Figure
      label={item.name}
      detail={line && format.unitCost(line.unitCost, line.unit)}
      value={format.money(line && !hasGap(costs, 'materials', index) ? lineCost(line) : null)}
    />
  );
}

interface RowProps extends OrderFormProps {
  index: number;
  item: Item;
  isBlank: boolean;
  remove: (index: number) => void;
}

const MaterialRow = memo(function MaterialRow({ control, index, item, isBlank, remove }: RowProps) {
  return (
    <>
      <MaterialCost index={index} item={item} />
      <NumberField
        bare
        control={control}
        name={`materials.${index}.qty`}
        label={t('field.quantityOf', { name: item.name })}
        placeholder={t('field.quantity')}
        suffix={t(`unit.${item.baseUnit}`)}
        autoFocus={isBlank}
      >
        <RemoveLine name={item.name} onPress={() => remove(index)} />
      </NumberField>
    </>
  );
});

export function MaterialLines({ control }: OrderFormProps) {
  const { items } = useCatalog();
  const { fields, append, remove } = useFieldArray({ control, name: 'materials' });
  return (
    <Section title={t('order.materials')}>
      <Card>
        {fields.map(({ id, itemId, qty }, index) => (
          <MaterialRow
            key={id}
            isBlank={qty === ''}
            item={lookUp(items, itemId)}
            {...{ control, index, remove }}
          />
        ))}
      </Card>
      <AddItemLine
        kind="material"
        onPick={({ id, baseUnit }) =>
          append({ itemId: id, qty: baseUnit === 'pcs' ? '1' : '' }, { shouldFocus: false })
        }
      />
    </Section>
  );
}
