import { ScrollView } from 'react-native';
import type { FormScrollProps } from './keyboard';
import { layout } from './layout';

// A browser makes room for its own keyboard, and the sheet's input throws there on blur.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from 'react';
export { TextInput as SheetTextInput } from 'react-native';

export function FormScroll({ children, footer }: FormScrollProps) {
  return (
    <>
      <ScrollView style={layout.fill}>{children}</ScrollView>
      {footer}
    </>
  );
}
