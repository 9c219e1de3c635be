import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from './layout';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, (pressed || props.disabled) && layout.pressed]}
      {...props}
    />
  );
}
