import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { iconSizes, type Tone } from '@/theme';
import { tones } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

const glyph = (fontSize: number) => ({ fontSize, fontFamily: Ionicons.getFontFamily() });

const sizes = StyleSheet.create({
  small: glyph(iconSizes.small),
  usual: glyph(iconSizes.usual),
  large: glyph(iconSizes.large),
  picture: glyph(iconSizes.picture),
});

interface Props {
  name: IconName;
  size?: keyof typeof sizes;
  tone?: Tone;
}

/** The glyph as plain text. The font is loaded at start-up, so the library's wrappers have no job. */
export const Icon = memo(function Icon({ name, size = 'usual', tone = 'ink' }: Props) {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[sizes[size], tones[tone]]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
