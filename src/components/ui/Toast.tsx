import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { outline, radii, space, TOUCH } from '@/theme';
import { Notice } from './Notice';

export const toast = {
  success: (text1: string) => Toast.show({ type: 'good', text1, visibilityTime: 2000 }),
  error: (text1: string) => Toast.show({ type: 'bad', text1, visibilityTime: 5000 }),
};

const draw: ToastConfig[string] = ({ type, text1 = '', isVisible }) =>
  isVisible && (
    <View style={styles.toast}>
      <Notice role="status" meaning={type === 'bad' ? 'bad' : 'good'} text={text1} />
    </View>
  );

// The default spring redraws on the JavaScript thread for most of a second, except on iOS.
const SLIDE = { type: 'timing', duration: 150 } as const;

const config = { good: draw, bad: draw };

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  // Below the header, so that Cancel and Save stay in sight.
  return (
    <Toast
      config={config}
      topOffset={top + TOUCH + space.md}
      swipeable={false}
      animationConfig={SLIDE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    ...outline,
    alignSelf: 'stretch',
    marginHorizontal: space.md,
    borderRadius: radii.md + 1,
    pointerEvents: 'none',
  },
});
