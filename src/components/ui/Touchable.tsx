import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from './layout';
import { useMeantPress } from './useMeantPress';

interface Props extends Omit<PressableProps, 'style'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, onPress, ...props }: Props) {
  const press = useMeantPress(onPress);
  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [style, (pressed || props.disabled) && layout.pressed]}
      {...props}
    />
  );
}
