import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldLook } from '../ui/FieldFrame';
import { Input, type InputProps } from '../ui/Input';
import type { Bound } from './bound';

type Props<Values extends FieldValues, Output> = Bound<Values, Output> &
  FieldLook &
  Pick<
    InputProps,
    'spoken' | 'placeholder' | 'numberOfLines' | 'multiline' | 'autoFocus' | 'autoCapitalize'
  >;

export function TextField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { control, name, label, bare, hint, style, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <FieldFrame {...{ label, bare, hint, style }} error={fieldState.error?.message}>
      <Input
        {...input}
        {...{ ref, label, value }}
        onChangeText={onChange}
        invalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
