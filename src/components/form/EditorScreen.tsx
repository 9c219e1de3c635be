import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import { Button } from '../ui/Button';
import { FormScroll } from '../ui/keyboard';
import { ModalScreen, ScreenFooter } from '../ui/ModalScreen';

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
  const { bottom } = useSafeAreaInsets();
  return (
    <ModalScreen
      title={title}
      closeLabel={t('action.cancel')}
      onClose={onCancel}
      action={
        onSave && (
          <Button
            variant="primary"
            label={t('action.save')}
            onPress={onSave}
            loading={saving}
            tight
          />
        )
      }
    >
      <FormScroll footer={footer && <ScreenFooter>{footer}</ScreenFooter>}>
        <View style={[styles.content, { paddingBottom: space.lg + (footer ? 0 : bottom) }]}>
          {children}
        </View>
      </FormScroll>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ content: { padding: space.md, gap: space.md } });
