import { useImperativeHandle, useRef, useState, type ComponentType, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, outline, radii, space, TOUCH, type } from '@/theme';
import { Text } from './Text';
import { useKeyboardAfterSheet } from './useKeyboardAfterSheet';

type InputRef = Ref<{ focus(): void }>;

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** What a screen reader says, where several fields share a label. */
  spoken?: string;
  invalid?: boolean;
  prefix?: string;
  suffix?: string;
  onFocusChange?: (focused: boolean) => void;
  style?: StyleProp<ViewStyle>;
  ref?: InputRef;
  /** Stands in for TextInput, as a bottom sheet needs. */
  as?: ComponentType<TextInputProps>;
}

export function Input({
  label,
  spoken = label,
  invalid,
  prefix,
  suffix,
  onFocusChange,
  style,
  ref,
  selectTextOnFocus,
  as: Native = TextInput,
  ...props
}: InputProps) {
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInputInstance>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  useKeyboardAfterSheet(input, props.autoFocus);

  function setFocus(hasFocus: boolean) {
    if (hasFocus && selectTextOnFocus && Platform.OS === 'android') {
      input.current?.setSelection(0, props.value?.length ?? 0);
    }
    setFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }
  return (
    <View
      style={[
        inputStyles.box,
        focused && inputStyles.focused,
        invalid && inputStyles.invalid,
        style,
      ]}
    >
      {prefix && (
        <Text tone="muted" style={inputStyles.prefix}>
          {prefix}
        </Text>
      )}
      <Native
        {...{ ref: input }}
        aria-label={spoken}
        // Android and the web can select again after the first digit, which the second replaces.
        selectTextOnFocus={selectTextOnFocus && Platform.OS === 'ios'}
        placeholderTextColor={colors.muted}
        style={[
          inputStyles.text,
          prefix !== undefined && inputStyles.prefixed,
          props.multiline && [inputStyles.tall, { minHeight: (props.numberOfLines ?? 3) * LINE }],
        ]}
        onFocus={() => setFocus(true)}
        onBlur={() => setFocus(false)}
        {...props}
      />
      {suffix && (
        <Text variant="small" tone="muted" style={inputStyles.suffix}>
          {suffix}
        </Text>
      )}
    </View>
  );
}

const LINE = 28;
const PADDING = space.sm + space.xs;

export const inputStyles = StyleSheet.create({
  box: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  padded: { paddingHorizontal: PADDING, paddingVertical: space.sm, gap: space.xs },
  focused: { outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.ink },
  invalid: { outlineColor: colors.bad, borderColor: colors.bad },
  pill: { borderRadius: radii.pill, paddingLeft: space.md },
  text: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: PADDING,
    paddingVertical: space.sm,
    color: colors.ink,
    // The box around the text shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  prefixed: { paddingLeft: space.xs },
  tall: { textAlignVertical: 'top' },
  prefix: { paddingLeft: PADDING },
  suffix: { paddingRight: PADDING },
});
