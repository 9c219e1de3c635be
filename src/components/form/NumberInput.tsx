import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { splitUnit, withFraction } from '@/domain/typedAmounts';
import { isBarelyStarted, writeNumber } from '@/domain/typedNumbers';
import { useFormat } from '@/hooks/useFormat';
import { readTyped, type NumberKind } from '@/schemas/forms/fields';
import { Chip } from '../ui/Chips';
import { FieldFrame, type FieldLook } from '../ui/FieldFrame';
import { Input, type InputProps } from '../ui/Input';
import { layout } from '../ui/layout';

export type NumberLook = FieldLook &
  Pick<
    InputProps,
    'spoken' | 'placeholder' | 'autoFocus' | 'prefix' | 'suffix' | 'as' | 'onFocusChange'
  > & {
    kind?: NumberKind;
    signed?: boolean;
    /** Half a screen wide, with room for quarters but not for thirds too. */
    narrow?: boolean;
    /** Shown as the value while the field is empty and not being typed in. */
    automatic?: string;
    /** Controls on the same line, which the field's messages run beneath. */
    children?: ReactNode;
  };

interface Props extends NumberLook, Pick<InputProps, 'ref'> {
  text: string;
  onChangeText: (text: string) => void;
  error?: string;
  /** Until she has tried to save, a number that is barely started gets no message. */
  isSubmitted: boolean;
  /** Number pads have no slash, so fractions are offered as taps. */
  offersFractions?: boolean;
}

// The iOS decimal pad has no minus key.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const FRACTIONS = [...'¼⅓½⅔¾'];
const QUARTERS = [...'¼½¾'];

export function NumberInput(props: Props) {
  const { label, bare, hint, style, children, text, onChangeText, ...rest } = props;
  const {
    kind = 'plain',
    signed,
    narrow,
    automatic = '',
    error: fault,
    isSubmitted,
    offersFractions,
    onFocusChange,
    ...input
  } = rest;
  const { numberStyle } = useFormat();
  const [focused, setFocused] = useState(false);

  const reading = readTyped(text, kind, numberStyle);
  const readings =
    reading.kind === 'ambiguous'
      ? {
          whole: writeNumber(reading.whole, numberStyle.mark),
          fraction: writeNumber(reading.fraction, numberStyle.mark),
        }
      : null;
  const typedUnit = () =>
    kind === 'withUnit' ? text.trim().slice(splitUnit(text).number.length) : '';

  const isEarly = !isSubmitted && (text === '' || (focused && isBarelyStarted(text)));
  const shownFault = isEarly ? undefined : fault;
  const error = readings ? t('rule.which', readings) : shownFault;

  const box = (
    <Input
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      returnKeyType="done"
      autoComplete="off"
      selectTextOnFocus
      prefix={kind === 'money' ? numberStyle.currency : undefined}
      suffix={kind === 'percent' ? '%' : undefined}
      placeholder={automatic}
      {...input}
      {...{ label, onChangeText }}
      value={text === '' && !focused ? automatic : text}
      onFocusChange={(hasFocus) => {
        setFocused(hasFocus);
        onFocusChange?.(hasFocus);
      }}
      invalid={error !== undefined}
      style={children ? styles.beside : undefined}
    />
  );

  const chips = (options: string[], textOf: (option: string) => string) => (
    <View style={layout.wrap}>
      {options.map((option) => (
        <Chip key={option} label={option} onPress={() => onChangeText(textOf(option))} />
      ))}
    </View>
  );
  const after = readings
    ? chips(Object.values(readings), (number) => number + typedUnit())
    : offersFractions && chips(narrow ? QUARTERS : FRACTIONS, (glyph) => withFraction(text, glyph));

  return (
    <FieldFrame {...{ label, bare, hint, error, style, after }}>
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

const styles = StyleSheet.create({ beside: { flexGrow: 1, flexShrink: 1, flexBasis: 76 } });
