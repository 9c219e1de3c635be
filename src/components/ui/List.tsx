import type { Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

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
  heading: { marginTop: space.md, marginBottom: space.sm },
});
