import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isSecondTap } from './secondTap';

let lastPressed: string | undefined;

/**
 * Drops the second half of a double tap when it lands on a control that the first half brought
 * under the finger: Save where + was, a dialog's Delete, the next line's bin.
 */
export function useMeantPress(onPress: () => void) {
  const control = useId();
  return (event: GestureResponderEvent) => {
    if (isSecondTap(event) && control !== lastPressed) return;
    lastPressed = control;
    onPress();
  };
}
