import { useEffect, type RefObject } from 'react';
import { AppState, Platform, type TextInputInstance } from 'react-native';

/**
 * Android raises no keyboard for a field that takes the focus while a sheet's window is still
 * closing, so the field asks again once the app's own window is back.
 */
export function useKeyboardAfterSheet(input: RefObject<TextInputInstance | null>, wanted = false) {
  useEffect(() => {
    if (!wanted || Platform.OS !== 'android') return;
    const subscription = AppState.addEventListener('focus', () => {
      subscription.remove();
      if (!input.current?.isFocused()) return;
      input.current.blur();
      input.current.focus();
    });
    return () => subscription.remove();
  }, [input, wanted]);
}
