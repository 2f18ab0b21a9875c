// Every colour, size and type style of the app. LOOK.md says what they are for.

const brandWash = (strength) => `rgba(81, 45, 168, ${strength})`;

export const colors = {
  brand: '#512da8',
  brand0: brandWash(0),
  brand8: brandWash(0.08),
  brand12: brandWash(0.12),
  brand25: brandWash(0.25),
  brand50: brandWash(0.5),
  brand95: brandWash(0.95),
  wordmark: '#2f276a',
  lilac: '#d1c4e9',
  white: '#ffffff',
  frost: 'rgba(255, 255, 255, 0.86)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  listPage: '#f0f0f0',
  field: '#f0f0f4',
  figures: '#f7f6fa',
  hairline: '#e2e2e6',
  text: '#222222',
  body: '#333333',
  secondary: '#666666',
  offline: '#616161',
  green: '#2e7d32',
  greenWash: '#f0f8f0',
  amber: '#fb8c00',
  amberText: '#8a4b00',
  amberWash: '#fff3e0',
  red: '#c62828',
  redWash: '#fdeeee',
};

/** Text and ground of badges and notes. */
export const tones = {
  neutral: { ink: colors.body, ground: colors.field },
  brand: { ink: colors.brand, ground: colors.brand8 },
  green: { ink: colors.green, ground: colors.greenWash },
  amber: { ink: colors.amberText, ground: colors.amberWash },
  red: { ink: colors.red, ground: colors.redWash },
};

export const mapColors = {
  ground: '#f1eff4',
  grid: '#e8e5ee',
  edge: '#d9d4e3',
  sea: '#d5e0ee',
  position: '#1976d2',
};

/** For the lines of a chart, in order. */
export const seriesColors = [colors.brand, colors.amber, '#1976d2', colors.offline, colors.red];

export const fonts = { wordmark: 'AdventPro-SemiBold' };

const aligned = { fontVariant: ['tabular-nums'] };

export const type = {
  display: { fontSize: 44, fontWeight: '700', color: colors.text, ...aligned },
  large: { fontSize: 26, fontWeight: '700', color: colors.text, ...aligned },
  title: { fontSize: 19, fontWeight: '700', color: colors.text },
  figure: { fontSize: 18, fontWeight: '700', color: colors.brand, ...aligned },
  strong: { fontSize: 16, fontWeight: '600', color: colors.text },
  row: { fontSize: 16, color: colors.text },
  body: { fontSize: 15, color: colors.body },
  heading: {
    fontSize: 13,
    fontWeight: '700',
    color: colors.secondary,
    textTransform: 'uppercase',
    letterSpacing: 0.4,
  },
  label: { fontSize: 13, fontWeight: '600', color: colors.body },
  small: { fontSize: 13, color: colors.secondary },
  caption: { fontSize: 12, color: colors.secondary },
  tab: { fontSize: 11, fontWeight: '600', color: colors.body },
  wordmark: { fontSize: 22, fontFamily: fonts.wordmark, color: colors.wordmark },
};

export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, section: 28 };

export const radii = { list: 10, card: 16, dialog: 20, pill: 999 };

export const sizes = {
  touch: 44,
  button: 49,
  field: 48,
  row: 48,
  header: 50,
  tabBar: 58,
  tabBarLift: 20,
  tabBarWidth: 308,
  column: 600,
};

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.18)' },
};
