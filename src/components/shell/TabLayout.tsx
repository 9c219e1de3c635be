import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useState } from 'react';
import type { Tab } from './navigation';
import { TabBar, TABS } from './TabBar';
import { WarmUp } from './WarmUp';

const tabBar = ({ state }: BottomTabBarProps) => (
  <TabBar current={state.routes[state.index]?.name} />
);

export function TabLayout() {
  const [drawn, setDrawn] = useState<Tab[]>([]);
  return (
    <>
      <Tabs tabBar={tabBar} screenOptions={{ headerShown: false }}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} options={{ lazy: !drawn.includes(name) }} />
        ))}
      </Tabs>
      <WarmUp drawTab={(name) => setDrawn([...drawn, name])} />
    </>
  );
}
