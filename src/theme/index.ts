export const colors = {
  paper: '#FFF8E7',
  card: '#FFFEFA',
  ink: '#1A1A1D',
  muted: '#6B7280',
  hairline: '#E7DFC9',
  scrim: 'rgba(0, 0, 0, 0.5)',
  good: '#166534',
  low: '#92400E',
  bad: '#B91C1C',
  info: '#1D4ED8',
} as const;

export type Tone = 'ink' | 'muted' | 'card' | 'good' | 'low' | 'bad' | 'info';

export const tints = { good: '#DCFCE7', low: '#FEF3C7', bad: '#FEE2E2', info: '#DBEAFE' } as const;

export const shareColors = {
  cakes: colors.ink,
  materials: '#C08A3E',
  labour: colors.muted,
  extras: '#EAD9AE',
  margin: colors.good,
} as const;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;
export const iconSizes = { small: 18, usual: 22, large: 26, picture: 56 } as const;
export const TOUCH = 44;

export const fonts = { title: 'Overlock_900Black', text: 'Shanti_400Regular' } as const;

export const type = {
  screen: { fontFamily: fonts.title, fontSize: 24 },
  title: { fontFamily: fonts.title, fontSize: 20 },
  section: { fontFamily: fonts.title, fontSize: 18 },
  strong: { fontFamily: fonts.title, fontSize: 16 },
  body: { fontFamily: fonts.text, fontSize: 16 },
  small: { fontFamily: fonts.text, fontSize: 14 },
  caption: { fontFamily: fonts.text, fontSize: 12 },
} as const;

export const outline = { borderWidth: 1, borderColor: colors.ink } as const;

/** How far text may grow in the places that cannot: tabs, headers, calendar cells. */
export const TIGHT_FONT_SCALE = 1.3;
