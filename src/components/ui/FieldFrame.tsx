import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldLook {
  label: string;
  /** In a line of a list, the label is spoken and not shown. */
  bare?: boolean;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="small" tone="bad" role="alert">
      {message}
    </Text>
  );
}

interface FrameProps extends FieldLook {
  error?: string;
  /** Goes beneath the messages. */
  after?: ReactNode;
  children: ReactNode;
}

export function FieldFrame({ label, bare, hint, error, style, after, children }: FrameProps) {
  return (
    <View style={[styles.frame, style]}>
      {!bare && <Text variant="small">{label}</Text>}
      {children}
      {error && <FieldError message={error} />}
      {hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
      {after}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: space.xs } });
