import { router, useNavigation } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { useOpenOnReport } from '../backup/replacement';
import { TabBar, TABS } from './TabBar';

const tabBar = ({ state }: BottomTabBarProps) => (
  <TabBar current={state.routes[state.index]?.name} />
);

// Long enough for the first screen to be drawn alone.
const PRELOAD_AFTER_MS = 250;

export function TabLayout() {
  const navigation = useNavigation();
  // A tab that is first drawn when it is tapped takes four times as long to show.
  useEffect(() => {
    const preload = () => TABS.forEach(({ name }) => router.prefetch(`/${name}`));
    const timer = setTimeout(() => navigation.isFocused() && preload(), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation]);
  useOpenOnReport();
  return (
    <Tabs tabBar={tabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
