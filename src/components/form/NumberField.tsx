import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from './bound';
import { NumberInput, type NumberLook } from './NumberInput';
import { useActiveField } from './useActiveField';

type Props<Values extends FieldValues, Output> = Bound<Values, Output> &
  NumberLook & { onType?: (text: string) => void };

export function NumberField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { control, name, onType, onFocusChange, ...look } = props;
  const { field, fieldState, formState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const { isActive, activate } = useActiveField();
  const isHours = look.kind === 'hours';

  return (
    <NumberInput
      {...look}
      ref={ref}
      text={value}
      onChangeText={(text) => {
        onChange(text);
        onType?.(text);
      }}
      onFocusChange={(hasFocus) => {
        if (hasFocus && isHours) activate();
        onFocusChange?.(hasFocus);
      }}
      error={fieldState.error?.message}
      isSubmitted={formState.isSubmitted}
      offersFractions={isActive}
    />
  );
}
