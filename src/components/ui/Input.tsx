import { t } from 'i18next';
import {
  memo,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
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
import { IconButton } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useKeyboardAfterSheet } from './useKeyboardAfterSheet';

export interface FieldLook {
  label: string;
  /** In a line of a list, the label is spoken and not shown. */
  bare?: boolean;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="small" tone="bad" role="alert">
      {message}
    </Text>
  );
}

interface FrameProps extends FieldLook {
  error?: string;
  /** Goes beneath the messages. */
  after?: ReactNode;
  children: ReactNode;
}

export function FieldFrame({ label, bare, hint, error, style, after, children }: FrameProps) {
  return (
    <View style={[inputStyles.frame, style]}>
      {!bare && <Text variant="small">{label}</Text>}
      {children}
      {error && <FieldError message={error} />}
      {hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
      {after}
    </View>
  );
}

type InputRef = Ref<{ focus(): void }>;

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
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
        aria-label={label}
        // Android and the web can select again after the first digit, which the second replaces.
        selectTextOnFocus={selectTextOnFocus && Platform.OS === 'ios'}
        placeholderTextColor={colors.muted}
        style={[
          inputStyles.text,
          prefix !== undefined && inputStyles.prefixed,
          props.multiline && inputStyles.tall,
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

interface SearchProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export const SearchField = memo(function SearchField({ label, value, onChange }: SearchProps) {
  return (
    <View style={[inputStyles.box, inputStyles.pill]}>
      <Icon name="search" size="small" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={[inputStyles.text, layout.fill]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('action.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
});

const PADDING = space.sm + space.xs;

export const inputStyles = StyleSheet.create({
  frame: { gap: space.xs },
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
  tall: { minHeight: 2 * TOUCH, textAlignVertical: 'top' },
  prefix: { paddingLeft: PADDING },
  suffix: { paddingRight: PADDING },
});
