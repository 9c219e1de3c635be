import type { FormScrollProps } from './keyboard';

// A browser makes room for its own keyboard, and the sheet's input throws there on blur.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from 'react';
export { TextInput as SheetTextInput } from 'react-native';

// A ScrollView is a flex column, in which a keystroke has the whole form laid out again.
const scroller = {
  flex: 1,
  minHeight: 0,
  overflow: 'hidden auto',
  // Room for the message beneath a field that is scrolled to.
  scrollPaddingBottom: 96,
} as const;

export function FormScroll({ children, footer }: FormScrollProps) {
  return (
    <>
      <div style={scroller}>{children}</div>
      {footer}
    </>
  );
}
