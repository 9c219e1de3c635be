import { t } from 'i18next';
import { memo } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { byId, lookUp } from '@/domain/catalog';
import { recipeCost } from '@/domain/costing';
import { UNITS, type Item } from '@/domain/records';
import { useCatalog } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import type { RecipeForm } from '@/schemas/forms/recipe';
import { unitProblem } from '@/schemas/records';
import type { ControlOf } from '../form/bound';
import { ChoiceField } from '../form/ChoiceField';
import { NumberField } from '../form/NumberField';
import { RemoveLine } from '../form/RemoveLine';
import { AddItemLine } from '../inventory/AddItemLine';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { FieldError } from '../ui/Input';

export interface RecipeFormProps {
  control: ControlOf<RecipeForm>;
  schema: RecipeForm;
}

interface LineProps extends RecipeFormProps {
  index: number;
  item: Item;
  remove: (index: number) => void;
}

const IngredientLine = memo(function IngredientLine({
  control,
  schema,
  index,
  item,
  remove,
}: LineProps) {
  const format = useFormat();
  const typed = useWatch({ control, name: `lines.${index}` });
  if (!typed) return null;

  const { name } = item;
  const line = schema.shape.lines.element.safeParse(typed).data;
  return (
    <>
      <Figure label={name} value={format.money(line ? recipeCost([line], byId([item])) : null)} />
      <NumberField
        bare
        control={control}
        name={`lines.${index}.qty`}
        label={t('field.quantityOf', { name })}
        placeholder={t('field.quantity')}
        autoFocus={typed.qty === ''}
      >
        <ChoiceField
          bare
          compact
          control={control}
          name={`lines.${index}.unit`}
          label={t('field.unitOf', { name })}
          options={UNITS}
          labelOf={(unit) => t(`unit.${unit}`)}
        />
        <RemoveLine name={name} onPress={() => remove(index)} />
      </NumberField>
      <FieldError message={unitProblem(typed.unit, item) ?? undefined} />
    </>
  );
});

export function IngredientLines(props: RecipeFormProps) {
  const { fields, append, remove } = useFieldArray({ control: props.control, name: 'lines' });
  const { items } = useCatalog();
  return (
    <>
      <Card>
        {fields.map(({ id, itemId }, index) => (
          <IngredientLine key={id} {...props} item={lookUp(items, itemId)} {...{ index, remove }} />
        ))}
      </Card>
      <AddItemLine
        kind="ingredient"
        onPick={(item) =>
          append({ itemId: item.id, qty: '', unit: item.baseUnit }, { shouldFocus: false })
        }
      />
    </>
  );
}
