import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import { layout } from './layout';

export { BottomSheetTextInput as SheetTextInput } from '@gorhom/bottom-sheet';
export { KeyboardProvider } from 'react-native-keyboard-controller';

export interface FormScrollProps {
  children: ReactNode;
  footer: ReactNode;
}

/** Scrolls the focused field clear of the keyboard, and of a footer that rides on top of it. */
export function FormScroll({ children, footer }: FormScrollProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        style={layout.fill}
        bottomOffset={footerHeight + space.xl}
        keyboardShouldPersistTaps="handled"
        // The number pad on iOS has no return key.
        keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ overlay: { flex: 1, pointerEvents: 'box-none' } });
