import { t } from 'i18next';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { Recipe } from '@/domain/records';
import { splitUnit } from '@/domain/typedAmounts';
import { LENGTH_UNITS, type LengthUnit } from '@/domain/units';
import { typedLengthUnit, type PanValues } from '@/schemas/forms/pan';
import { ChoiceField } from '../form/ChoiceField';
import { NumberField } from '../form/NumberField';
import { layout } from '../ui/layout';
import { Select } from '../ui/Select';

type WithPan = { pan: PanValues };

interface FormProps<Values extends WithPan, Output> {
  form: UseFormReturn<Values, unknown, Output>;
}

// react-hook-form cannot see that every form with a pan has these paths.
const panPartOf = <Values extends WithPan, Output>({ form }: FormProps<Values, Output>) =>
  form as unknown as UseFormReturn<WithPan>;

interface LengthProps {
  side: 'panA' | 'panB' | 'heightCm';
  label: string;
  placeholder?: string;
}

export function LengthField<Values extends WithPan, Output>(
  props: FormProps<Values, Output> & LengthProps,
) {
  const { side, label, placeholder } = props;
  const { control, getValues, setValue, getFieldState } = panPartOf(props);
  const name = `pan.${side}` as const;
  const unitName = side === 'heightCm' ? 'pan.heightUnit' : 'pan.panUnit';
  const unit = useWatch({ control, name: unitName });

  function setUnit(chosen: LengthUnit | null) {
    if (!chosen || chosen === unit) return;
    // A height that came with the recipe keeps its unit: 7.5 cm must not turn into 7.5 in.
    const isHers = getValues('pan.heightCm') === '' || getFieldState('pan.heightCm').isDirty;
    if (isHers) setValue('pan.heightUnit', chosen);
    setValue(unitName, chosen, { shouldDirty: true });
  }

  function dropTypedUnit() {
    const text = getValues(name);
    if (typedLengthUnit(text)) setValue(name, splitUnit(text).number);
  }

  return (
    <NumberField
      {...{ control, name, label, placeholder }}
      kind="withUnit"
      onType={(text) => setUnit(typedLengthUnit(text))}
      onFocusChange={(hasFocus) => hasFocus || dropTypedUnit()}
      style={layout.half}
    >
      <Select
        label={t('field.unitOf', { name: label })}
        options={LENGTH_UNITS}
        labelOf={(option) => t(`unit.${option}`)}
        value={unit}
        onChange={(chosen) => {
          dropTypedUnit();
          setUnit(chosen);
        }}
      />
    </NumberField>
  );
}

export function PanFields<Values extends WithPan, Output>(
  props: FormProps<Values, Output> & { shapes: readonly Recipe['panShape'][] },
) {
  const form = panPartOf(props);
  const shape = useWatch({ control: form.control, name: 'pan.panShape' });
  return (
    <>
      <ChoiceField
        control={form.control}
        name="pan.panShape"
        showsError
        label={t('pan.shape')}
        options={props.shapes}
        labelOf={(option) => t(`shape.${option}`)}
      />
      {shape !== 'none' && (
        <View style={layout.pairs}>
          <LengthField form={form} side="panA" label={t(`pan.side.${shape}`)} />
          {shape === 'rect' && <LengthField form={form} side="panB" label={t('pan.width')} />}
          <LengthField
            form={form}
            side="heightCm"
            label={t('pan.height')}
            placeholder={t('field.optional')}
          />
        </View>
      )}
    </>
  );
}
