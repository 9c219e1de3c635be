import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { Chips, type Choices } from '../ui/Chips';
import { FieldFrame, type FieldLook } from '../ui/FieldFrame';
import { Select } from '../ui/Select';
import type { Bound } from './bound';

type Props<Values extends FieldValues, Output, Value> = Bound<Values, Output> &
  FieldLook &
  Choices<Value> & {
    /** Opens the options in a sheet, where there is no room for chips. */
    compact?: boolean;
    /** The field beside it that a choice can mend, as g does a pack that was too large in kg. */
    deps?: FieldPath<Values>;
    showsError?: boolean;
    onChoose?: (option: Value, before: Value) => void;
  };

export function ChoiceField<Values extends FieldValues, Output, Value extends string>(
  props: Props<Values, Output, Value>,
) {
  const { control, name, bare, hint, style, compact, deps, showsError, onChoose, ...choices } =
    props;
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  const value: Value = field.value;

  function onChange(option: Value) {
    field.onChange(option);
    onChoose?.(option, value);
  }

  return (
    <FieldFrame
      label={choices.label}
      {...{ bare, hint, style }}
      error={showsError ? fieldState.error?.message : undefined}
    >
      {compact ? (
        <Select {...choices} {...{ value, onChange }} invalid={fieldState.invalid} />
      ) : (
        <Chips {...choices} {...{ value, onChange }} />
      )}
    </FieldFrame>
  );
}
