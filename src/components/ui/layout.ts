import { StyleSheet } from 'react-native';
import { colors, outline, radii, space } from '@/theme';

export const layout = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.paper },
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  shrink: { maxWidth: '100%' },
  stack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  /** Fields side by side, level at the top whatever message grows beneath one. */
  fields: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  /** The same for fields with a unit, which move beneath one another where they lack room. */
  pairs: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 156 },
  third: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  /** Words that leave the rest of a wrapping line to a figure. */
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', minWidth: 0 },
  abreast: { flexDirection: 'row' },
  centred: { textAlign: 'center' },
  pressed: { opacity: 0.6 },
  card: { ...outline, borderRadius: radii.lg, backgroundColor: colors.card },
  cell: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs, gap: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
