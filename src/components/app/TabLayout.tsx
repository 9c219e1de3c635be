import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { useOpenOnReport } from '../backup/replacement';
import { TabBar, TABS } from './TabBar';

const tabBar = ({ state }: BottomTabBarProps) => (
  <TabBar current={state.routes[state.index]?.name} />
);

export function TabLayout() {
  // A tab that is first drawn when it is tapped takes four times as long to show.
  useEffect(() => TABS.forEach(({ name }) => router.prefetch(`/${name}`)), []);
  useOpenOnReport();
  return (
    <Tabs tabBar={tabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
