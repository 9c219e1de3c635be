import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { layout } from './layout';
import { Text } from './Text';

/** Each child is one row, with a hairline above it. With no children there is no card. */
export function Card({ children, testID }: { children: ReactNode; testID?: string }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={layout.card} testID={testID}>
      {rows.map((row, index) => (
        <View
          key={isValidElement(row) ? row.key : index}
          style={[layout.cell, index > 0 && layout.divided]}
        >
          {row}
        </View>
      ))}
    </View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={layout.stack}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.xs } });
