import { StyleSheet } from 'react-native';
import { colors, radii } from '@/theme';
import { layout } from './layout';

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

const styles = StyleSheet.create({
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
