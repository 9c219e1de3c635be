import { t } from 'i18next';
import { useController } from 'react-hook-form';
import { suggestCupWeight } from '@/domain/cupWeights';
import { writeNumber } from '@/domain/typedNumbers';
import type { Measure } from '@/domain/units';
import { useFormat } from '@/hooks/useFormat';
import type { RecipeForm } from '@/schemas/forms/recipe';
import type { ControlOf } from '../form/bound';
import { NumberInput } from '../form/NumberInput';
import { Chip } from '../ui/Chips';

interface Props extends Pick<Measure, 'unit' | 'system'> {
  control: ControlOf<RecipeForm>;
  index: number;
  itemName: string;
  problem?: string;
}

/** Asked once for each item that is bought by weight and measured in cups or spoons. */
export function CupWeightField({ control, index, itemName, problem, ...cup }: Props) {
  const format = useFormat();
  const { field, formState } = useController({ control, name: `lines.${index}.cupGrams` });
  const { ref, value, onChange } = field;
  const grams = suggestCupWeight(itemName, cup);
  const suggestion = writeNumber(grams, format.numberStyle.mark);

  return (
    <NumberInput
      ref={ref}
      kind="grams"
      label={t('recipe.cupWeight', { unit: t(`unit.${cup.unit}`), name: itemName })}
      suffix={t('unit.g')}
      text={value}
      onChangeText={onChange}
      error={problem}
      isSubmitted={formState.isSubmitted}
    >
      {grams !== null && (
        <Chip
          label={t('recipe.useWeight', { weight: format.measure({ amount: grams, unit: 'g' }) })}
          onPress={() => onChange(suggestion)}
        />
      )}
    </NumberInput>
  );
}
