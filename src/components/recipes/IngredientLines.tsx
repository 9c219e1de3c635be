import { memo } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { recipeCost } from '@/domain/costing';
import { UNITS } from '@/domain/records';
import { useCatalog } from '@/hooks/catalog';
import { useFormat } from '@/hooks/settings';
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
import { useUnfolding } from '../ui/useUnfolding';

export interface RecipeFormProps {
  control: ControlOf<RecipeForm>;
  schema: RecipeForm;
}

interface LineProps extends RecipeFormProps {
  index: number;
  itemId: string;
  remove: (index: number) => void;
}

const IngredientLine = memo(function IngredientLine({
  control,
  schema,
  index,
  itemId,
  remove,
}: LineProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { items } = useCatalog();
  const item = items.get(itemId);
  const typed = useWatch({ control, name: `lines.${index}` });
  if (!item || !typed) return null;

  const { name } = item;
  const line = schema.shape.lines.element.safeParse(typed).data;
  return (
    <>
      <Figure label={name} value={format.money(line ? recipeCost([line], items) : null)} />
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
  const shown = useUnfolding(3);
  return (
    <>
      <Card>
        {fields.slice(0, shown).map(({ id, itemId }, index) => (
          <IngredientLine key={id} {...props} {...{ index, itemId, remove }} />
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
