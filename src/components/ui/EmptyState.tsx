import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  line: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({ icon, title, line, action, children }: Props) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size="picture" />
      <Text variant="title" role="heading" style={layout.centred}>
        {title}
      </Text>
      <Text tone="muted" style={layout.centred}>
        {line}
      </Text>
      {action && <Button variant="primary" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

export function NoMatch({ onShowAll }: { onShowAll: () => void }) {
  return (
    <EmptyState
      icon="search"
      title={t('list.noMatch')}
      line={t('list.noMatchLine')}
      action={{ label: t('list.showAll'), onPress: onShowAll }}
    />
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  action: { marginTop: space.sm },
});
