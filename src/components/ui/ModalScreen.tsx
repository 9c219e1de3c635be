import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/theme';
import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** The button on the right of the header. */
  action?: ReactNode;
  children: ReactNode;
}

/** A screen that slides up over the tabs. */
export function ModalScreen({ title, closeLabel, onClose, action, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.page, { paddingTop: top }]}>
      <View style={[layout.row, styles.header]}>
        <Button variant="plain" label={closeLabel} onPress={onClose} tight />
        <Text variant="title" role="heading" tight style={[layout.fill, layout.centred]}>
          {title}
        </Text>
        {action ?? <View style={styles.balance} />}
      </View>
      {children}
    </View>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + space.sm }]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  balance: { width: space.xxl },
  footer: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    gap: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.ink,
    backgroundColor: colors.card,
  },
});
