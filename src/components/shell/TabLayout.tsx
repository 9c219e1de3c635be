import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { colors, space, TOUCH } from '@/theme';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useWarmUp } from './useWarmUp';

// Off by default on the web, which leaves hidden tabs within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

const TABS = [
  { name: 'inventory', icon: 'basket' },
  { name: 'recipes', icon: 'book' },
  { name: 'orders', icon: 'calendar' },
  { name: 'tasks', icon: 'checkbox' },
  { name: 'more', icon: 'ellipsis-horizontal-circle' },
] as const;

function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, layout.divided, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        const selected = route === state.routes[state.index];
        const tone = selected ? 'ink' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tab.${name}`)}
            aria-selected={selected}
            onPress={() => route && navigateToTab(route.key)}
            style={styles.tab}
          >
            <Icon name={selected ? icon : `${icon}-outline`} size={26} tone={tone} />
            <Text variant="caption" tone={tone} tight>
              {t(`tab.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabLayout() {
  const lazy = !useWarmUp();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false, lazy }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.paper },
  tab: { flex: 1, alignItems: 'center', minHeight: TOUCH, paddingVertical: space.sm },
});
