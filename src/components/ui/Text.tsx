import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, TIGHT_FONT_SCALE, type, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  tone?: Tone;
  /** Grows only a little with the phone's text size, where there is no room to scroll. */
  tight?: boolean;
}

// The web ignores the cap, so the browser's layout checks read it from the data attribute.
const TIGHT = { maxFontSizeMultiplier: TIGHT_FONT_SCALE, dataSet: { maxScale: TIGHT_FONT_SCALE } };

export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  tight,
  style,
  ...props
}: Props) {
  return (
    <NativeText style={[variants[variant], tones[tone], style]} {...(tight && TIGHT)} {...props} />
  );
});

const variants = StyleSheet.create(type);
export const tones = StyleSheet.create({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  card: { color: colors.card },
  good: { color: colors.good },
  low: { color: colors.low },
  bad: { color: colors.bad },
  info: { color: colors.info },
});
