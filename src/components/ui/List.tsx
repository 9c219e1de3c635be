import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space, TOUCH } from '@/theme';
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

export function List<Row>(props: FlatListProps<Row> & { ref?: Ref<FlatList<Row>> }) {
  return (
    <FlatList
      initialNumToRender={10}
      maxToRenderPerBatch={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
      {...props}
    />
  );
}

export interface Place {
  first: boolean;
  last: boolean;
}

export const placeIn = (rows: readonly unknown[], index: number): Place => ({
  first: index === 0,
  last: index === rows.length - 1,
});

/** Draws a row as its part of one outlined card, which a virtual list cannot wrap around it. */
export const cardRow = ({ first, last }: Place) => [
  styles.row,
  first ? styles.first : layout.divided,
  last && styles.last,
];

export function ListHeading({ text, tone }: { text: string; tone?: 'bad' }) {
  return (
    <Text variant="section" role="heading" tone={tone} style={styles.heading}>
      {text}
    </Text>
  );
}

export const listStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.md },
});

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.sm },
  titleLine: { minHeight: TOUCH },
  heading: { marginTop: space.md, marginBottom: space.sm },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.ink,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
