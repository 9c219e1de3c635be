import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, outline, radii, space, tints, TOUCH, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  primary: 'card',
  outlined: 'ink',
  add: 'ink',
  danger: 'bad',
  plain: 'ink',
} as const;

export type ButtonVariant = keyof typeof TONES;

interface Props {
  label: string;
  /** What a screen reader says, where the label alone does not tell one button from the next. */
  spoken?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  loading?: boolean;
  tight?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props) {
  const { label, spoken, variant = 'outlined', icon, loading, tight, style, ...press } = props;
  const tone = TONES[variant];
  const shownIcon = icon ?? (variant === 'add' && 'add');
  return (
    <Touchable
      aria-label={spoken ?? label}
      aria-busy={loading}
      style={[styles.button, styles[variant], style]}
      {...press}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        shownIcon && <Icon name={shownIcon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} tight={tight} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
  'aria-expanded'?: boolean;
}

export function IconButton({ icon, label, tone, filled, ...press }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.round, filled && styles.primary]} {...press}>
      <Icon name={icon} size={filled ? 'large' : 'usual'} tone={filled ? 'card' : tone} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
  primary: { backgroundColor: colors.ink },
  outlined: { ...outline, backgroundColor: colors.card },
  add: { ...outline, borderStyle: 'dashed' },
  danger: { ...outline, borderColor: colors.bad, backgroundColor: tints.bad },
  plain: { paddingHorizontal: space.sm },
  round: { ...centred, width: TOUCH, height: TOUCH, borderRadius: radii.pill },
});
