import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { isBarelyStarted, writeNumber } from '@/domain/typedNumbers';
import { useFormat } from '@/hooks/useFormat';
import { readTyped, type Measure } from '@/schemas/forms/fields';
import { Chip } from '../ui/Chips';
import { FieldFrame, Input, type FieldLook, type InputProps } from '../ui/Input';
import { layout } from '../ui/layout';
import type { Bound } from './bound';

type Props<Values extends FieldValues, Output> = Bound<Values, Output> &
  FieldLook &
  Pick<InputProps, 'placeholder' | 'autoFocus' | 'prefix' | 'suffix' | 'as'> & {
    measure?: Measure;
    signed?: boolean;
    /** Shown as the value while the field is empty and not being typed in. */
    automatic?: string;
    /** Controls on the same line, which the field's messages run beneath. */
    children?: ReactNode;
  };

// The iOS decimal pad has no minus key.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { control, name, label, bare, hint, style, children, ...rest } = props;
  const { measure = 'plain', signed, automatic = '', ...input } = rest;
  const { numberStyle } = useFormat();
  const { field, fieldState, formState } = useController({ control, name });
  const { ref, onChange } = field;
  const [focused, setFocused] = useState(false);

  const text: string = field.value;
  const reading = readTyped(text, measure, numberStyle);
  const readings =
    reading.kind === 'ambiguous'
      ? {
          whole: writeNumber(reading.whole, numberStyle.mark),
          fraction: writeNumber(reading.fraction, numberStyle.mark),
        }
      : null;

  const isUnfinished = text === '' || (focused && isBarelyStarted(text));
  let error = fieldState.error?.message;
  if (readings) error = t('rule.which', readings);
  else if (error && isUnfinished && !formState.isSubmitted) error = undefined;

  const box = (
    <Input
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      returnKeyType="done"
      autoComplete="off"
      selectTextOnFocus
      prefix={measure === 'money' ? numberStyle.currency : undefined}
      suffix={measure === 'percent' ? '%' : undefined}
      placeholder={automatic}
      {...input}
      {...{ ref, label }}
      value={text === '' && !focused ? automatic : text}
      onChangeText={onChange}
      onFocusChange={setFocused}
      invalid={error !== undefined}
      style={children ? styles.beside : undefined}
    />
  );

  const choices = readings && (
    <View style={layout.wrap}>
      {Object.values(readings).map((option) => (
        <Chip key={option} label={option} onPress={() => onChange(option)} />
      ))}
    </View>
  );

  return (
    <FieldFrame {...{ label, bare, hint, error, style }} after={choices}>
      {children ? (
        <View style={layout.wrap}>
          {box}
          {children}
        </View>
      ) : (
        box
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ beside: { flexGrow: 1, flexShrink: 1, flexBasis: 88 } });
