import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { colors, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({ name, size = 20, tone = 'ink' }: Props) {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
});
