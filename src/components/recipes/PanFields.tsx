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
}

export function LengthField<Values extends WithPan, Output>(
  props: FormProps<Values, Output> & LengthProps,
) {
  const { side, label } = props;
  const { control, getValues, setValue } = panPartOf(props);
  const name = `pan.${side}` as const;
  const unitName = side === 'heightCm' ? 'pan.heightUnit' : 'pan.panUnit';
  const unit = useWatch({ control, name: unitName });

  /** Only an empty height follows: 7.5 cm must not turn into 7.5 in. */
  function setUnit(chosen: LengthUnit) {
    if (getValues('pan.heightCm') === '') setValue('pan.heightUnit', chosen);
    setValue(unitName, chosen, { shouldDirty: true });
  }

  /** The sides share a unit, so a width in another one keeps it in its text. */
  function onType(text: string) {
    const typed = typedLengthUnit(text);
    if (!typed || typed === unit || side === 'panB') return;
    const width = getValues('pan.panB');
    if (side === 'panA' && width !== '' && !typedLengthUnit(width))
      setValue('pan.panB', `${width} ${unit}`);
    setUnit(typed);
  }

  function dropTypedUnit() {
    const text = getValues(name);
    if (typedLengthUnit(text) === unit) setValue(name, splitUnit(text).number);
  }

  return (
    <NumberField
      {...{ control, name, label }}
      kind="withUnit"
      onType={onType}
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
          <LengthField form={form} side="heightCm" label={t('pan.height')} />
        </View>
      )}
    </>
  );
}
