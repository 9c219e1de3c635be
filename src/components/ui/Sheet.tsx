import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, outline, radii, space } from '@/theme';
import { AboveKeyboard } from './keyboard';
import { layout } from './layout';
import { Text } from './Text';
import { useMeantPress } from './useMeantPress';

export function SheetTitle({ children }: { children: string }) {
  return (
    <Text variant="title" role="heading" style={layout.centred}>
      {children}
    </Text>
  );
}

export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      testID="scrim"
      tabIndex={-1}
      onPress={useMeantPress(onPress)}
      style={[StyleSheet.absoluteFill, sheetStyles.scrim]}
    />
  );
}

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Scrim onPress={onClose} />
      <AboveKeyboard>
        <View style={[sheetStyles.room, { paddingTop: top, paddingBottom: bottom }]}>
          <View style={[sheetStyles.panel, sheetStyles.content, sheetStyles.floating]}>
            <SheetTitle>{title}</SheetTitle>
            {children}
          </View>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

export const sheetStyles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { ...outline, borderRadius: radii.xl, backgroundColor: colors.paper },
  content: { padding: space.md, gap: space.sm + space.xs },
  floating: { flexShrink: 1, margin: space.md },
});
