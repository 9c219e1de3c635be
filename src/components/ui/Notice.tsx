import { StyleSheet, View } from 'react-native';
import { radii, space, tints } from '@/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type Meaning = keyof typeof tints;

const ICONS = {
  good: 'checkmark-circle-outline',
  low: 'alert-circle-outline',
  bad: 'warning-outline',
  info: 'information-circle-outline',
} as const;

interface Props {
  meaning: Meaning;
  text: string;
  testID?: string;
  role?: 'alert' | 'status';
}

export function Notice({ meaning, text, ...view }: Props) {
  useAnnouncement(view.role && text);
  return (
    <View style={[layout.row, styles.notice, { backgroundColor: tints[meaning] }]} {...view}>
      <Icon name={ICONS[meaning]} tone={meaning} />
      <Text variant="small" tone={meaning} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

export function Badge({ meaning, text }: Pick<Props, 'meaning' | 'text'>) {
  return (
    <View style={[styles.badge, { backgroundColor: tints[meaning] }]}>
      <Text variant="caption" tone={meaning}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.sm + space.xs, borderRadius: radii.md },
  badge: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radii.pill },
});
