import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, type, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', style, ...props }: Props) {
  return <NativeText style={[variants[variant], tones[tone], style]} {...props} />;
}

const variants = StyleSheet.create(type);
const tones = StyleSheet.create({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  card: { color: colors.card },
  good: { color: colors.good },
  low: { color: colors.low },
  bad: { color: colors.bad },
  info: { color: colors.info },
});
