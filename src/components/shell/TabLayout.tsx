import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useUnfolded } from '@/hooks/afterPaint';
import { TabBar, TABS } from './TabBar';
import { WarmUp } from './WarmUp';

const tabBar = ({ state }: BottomTabBarProps) => (
  <TabBar current={state.routes[state.index]?.name} />
);

export function TabLayout() {
  // The first tab shows alone; the others are drawn behind it a moment later.
  const lazy = !useUnfolded();
  return (
    <>
      <Tabs tabBar={tabBar} screenOptions={{ headerShown: false, lazy }}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      {!lazy && <WarmUp />}
    </>
  );
}
