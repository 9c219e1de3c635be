import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/theme';
import { Button } from '../ui/Button';
import { FormScroll } from '../ui/keyboard';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  onCancel: () => void;
  onSave?: () => void;
  saving?: boolean;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  children: ReactNode;
}

export function EditorScreen({ title, onCancel, onSave, saving, footer, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.page, { paddingTop: top }]}>
      <View style={[layout.row, styles.header]}>
        <Button variant="plain" label={t('action.cancel')} onPress={onCancel} tight />
        <Text variant="title" role="heading" tight style={[layout.fill, layout.centred]}>
          {title}
        </Text>
        {onSave ? (
          <Button
            variant="primary"
            label={t('action.save')}
            onPress={onSave}
            loading={saving}
            tight
          />
        ) : (
          <View style={styles.balance} />
        )}
      </View>
      <FormScroll
        footer={
          footer && (
            <View style={[styles.footer, { paddingBottom: bottom + space.sm }]}>{footer}</View>
          )
        }
      >
        <View style={[styles.content, { paddingBottom: space.lg + (footer ? 0 : bottom) }]}>
          {children}
        </View>
      </FormScroll>
    </View>
  );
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
  content: { padding: space.md, gap: space.md },
  footer: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    gap: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.ink,
    backgroundColor: colors.card,
  },
});
