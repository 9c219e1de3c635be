import { router } from 'expo-router';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, TOUCH } from '@/theme';
import { ReminderDot } from '../backup/ExportReminder';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TABS = [
  { name: 'inventory', icon: 'basket' },
  { name: 'recipes', icon: 'book' },
  { name: 'orders', icon: 'calendar' },
  { name: 'tasks', icon: 'checkbox' },
  { name: 'more', icon: 'ellipsis-horizontal-circle' },
] as const;

const Tab = memo(function Tab(props: (typeof TABS)[number] & { selected: boolean }) {
  const { name, icon, selected } = props;
  const label = t(`tab.${name}`);
  const tone = selected ? 'ink' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={() => router.navigate(`/${name}`)}
      style={styles.tab}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size="large" tone={tone} />
      <Text variant="caption" tone={tone} tight>
        {label}
      </Text>
      {name === 'more' && <ReminderDot />}
    </Touchable>
  );
});

export const TabBar = memo(function TabBar({ current }: { current?: string }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, layout.divided, { paddingBottom: bottom }]}>
      {TABS.map((tab) => (
        <Tab key={tab.name} {...tab} selected={tab.name === current} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.paper },
  tab: { flex: 1, alignItems: 'center', minHeight: TOUCH, paddingVertical: space.sm },
});
