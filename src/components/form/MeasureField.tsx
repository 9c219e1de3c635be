import { useController, type FieldValues } from 'react-hook-form';
import type { MeasureText } from '@/domain/typedMeasures';
import { takesFractions, type UnitChoices } from '@/domain/unitChoices';
import type { Unit } from '@/domain/units';
import { useFormat } from '@/hooks/useFormat';
import { blankMeasure, settled } from '@/schemas/forms/measure';
import type { Bound } from './bound';
import { NumberInput, type NumberLook } from './NumberInput';
import { UnitSelect } from './UnitSelect';
import { useActiveField } from './useActiveField';

type Props<Values extends FieldValues, Output> = Bound<Values, Output> &
  Omit<NumberLook, 'kind' | 'onFocusChange'> & {
    units: UnitChoices;
    unitLabel: string;
    /** Shows the usual units as chips, where there is room. */
    unitChips?: boolean;
    /** Stands in for the form's own message, where the caller reads the line as she types. */
    problem?: string | null;
    onEdit?: (value: MeasureText, part: 'text' | 'unit') => void;
  };

/** A quantity and its unit. A unit that is typed after the number becomes the chosen one. */
export function MeasureField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { control, name, units, unitLabel, unitChips, problem, onEdit, children, ...look } = props;
  const { numberStyle } = useFormat();
  const { field, fieldState, formState } = useController({ control, name });
  const { ref, onChange } = field;
  const { isActive, activate } = useActiveField();

  const typed: MeasureText = field.value;
  const read = settled(typed, numberStyle);

  function edit(value: MeasureText, part: 'text' | 'unit') {
    onChange(value);
    activate();
    onEdit?.(settled(value, numberStyle), part);
  }

  // Choosing the same cup again leaves it the cup that it was.
  const choose = (unit: Unit) =>
    edit(unit === read.unit ? read : blankMeasure(unit, numberStyle, read.text), 'unit');

  function onFocusChange(hasFocus: boolean) {
    if (hasFocus) activate();
    else if (read.text !== typed.text) onChange(read);
  }

  return (
    <NumberInput
      {...look}
      {...{ ref, onFocusChange }}
      kind="withUnit"
      text={typed.text}
      onChangeText={(text) => edit({ ...typed, text }, 'text')}
      error={problem === undefined ? fieldState.error?.message : (problem ?? undefined)}
      isSubmitted={formState.isSubmitted}
      offersFractions={isActive && takesFractions(read.unit)}
    >
      <UnitSelect
        label={unitLabel}
        units={units}
        chips={unitChips}
        value={read}
        onChange={choose}
      />
      {children}
    </NumberInput>
  );
}
