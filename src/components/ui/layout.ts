import { StyleSheet } from 'react-native';
import { colors, outline, radii, space } from '@/theme';

export const layout = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.paper },
  fill: { flex: 1, minWidth: 0 },

  grow: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  stack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  /** Fields side by side, level at the top whatever message grows beneath one. */
  fields: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  abreast: { flexDirection: 'row' },
  centred: { textAlign: 'center' },
  pressed: { opacity: 0.6 },
  card: { ...outline, borderRadius: radii.lg, backgroundColor: colors.card },
  cell: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs, gap: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
