import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { outline, radii, space, TOUCH } from '@/theme';
import { Notice } from './Notice';

let shown = 0;

// Each toast is drawn afresh, so that a screen reader says the same words again.
const show = (type: 'good' | 'bad', text1: string, visibilityTime: number) =>
  Toast.show({ type, text1, visibilityTime, props: { id: ++shown } });

export const toast = {
  // News that takes longer to read stays as long as an error does.
  success: (text: string) => show('good', text, text.length > 40 ? 5000 : 2000),
  error: (text: string) => show('bad', text, 5000),
};

const draw = ({ type, text1 = '', isVisible, props }: ToastConfigParams<{ id: number }>) =>
  isVisible && (
    <View key={props.id} style={styles.toast}>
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
