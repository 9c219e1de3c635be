import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TOUCH } from '@/theme';
import { IconButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  add?: { label: string; onPress: () => void };
  /** Sits beside the title. */
  aside?: ReactNode;
  /** Search and filters, which stay put while the list scrolls. */
  controls?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, add, aside, controls, children }: TabScreenProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.page, { paddingTop: top }]}>
      <View style={styles.head}>
        <View style={[layout.row, styles.titleLine]}>
          <View style={[layout.wrap, layout.fill]}>
            <Text variant="screen" role="heading" style={layout.grow}>
              {title}
            </Text>
            {aside}
          </View>
          {add && <IconButton filled icon="add" {...add} />}
        </View>
        {controls}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.sm },
  titleLine: { minHeight: TOUCH },
});
