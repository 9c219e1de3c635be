import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { outline, radii, space, TOUCH } from '@/theme';
import { Notice } from './Notice';

function show(type: 'good' | 'bad', text: string, visibilityTime: number) {
  Toast.show({ type, text1: text, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  success: (text: string) => show('good', text, 2000),
  error: (text: string) => show('bad', text, 5000),
};

const draw: ToastConfig[string] = ({ type, text1 = '', isVisible }) =>
  isVisible && (
    <View style={styles.toast}>
      <Notice role="status" meaning={type === 'bad' ? 'bad' : 'good'} text={text1} />
    </View>
  );

const config = { good: draw, bad: draw };

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  // Below the header, so that Cancel and Save stay in sight.
  return <Toast config={config} topOffset={top + TOUCH + space.md} swipeable={false} />;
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
