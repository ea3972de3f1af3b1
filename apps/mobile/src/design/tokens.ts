const light = {
  background: '#FBFAF6',
  surface: '#FFFFFF',
  surfaceMuted: '#EFF5EF',
  border: '#DDE3DC',
  /** Outlines of inputs, which need 3:1 against the page. */
  outline: '#7C847C',
  text: '#1B1C1A',
  muted: '#5F655F',
  primary: '#006C4C',
  primaryTint: '#D7F6E4',
  onPrimary: '#FFFFFF',
  accent: '#A84300',
  accentTint: '#FFF0E2',
  danger: '#BA1A1A',
  dangerTint: '#FFEDEA',
  header: '#006C4C',
  onHeader: '#FFFFFF',
  scrim: '#00000080',
};

export type Colors = typeof light;

const dark: Colors = {
  background: '#0F1512',
  surface: '#161D19',
  surfaceMuted: '#24322B',
  border: '#38433C',
  outline: '#7F8A82',
  text: '#E2E8E2',
  muted: '#A3ADA5',
  primary: '#73DDA9',
  primaryTint: '#064E38',
  onPrimary: '#003824',
  accent: '#FFB77C',
  accentTint: '#4A2400',
  danger: '#FFB4AB',
  dangerTint: '#4E1512',
  header: '#064E38',
  onHeader: '#FFFFFF',
  scrim: '#000000B3',
};

export const PALETTES = { light, dark };

export type Tone = 'text' | 'muted' | 'primary' | 'onPrimary' | 'accent' | 'danger' | 'onHeader';

/** The ground that each coloured text is set on. */
export const TINTS = {
  primary: 'primaryTint',
  accent: 'accentTint',
  danger: 'dangerTint',
  muted: 'surfaceMuted',
} as const satisfies Partial<Record<Tone, keyof Colors>>;

export type Tint = keyof typeof TINTS;

export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };

export const radius = { small: 10, medium: 16, large: 24, pill: 999 };

export const size = {
  target: 48,
  button: 56,
  header: 72,
  row: 68,
  tabBar: 60,
  tabPill: 60,
  tile: 40,
  emblem: 72,
  icon: 22,
  smallIcon: 18,
  largeIcon: 36,
  bar: 7,
  chart: 128,
  line: 1,
  thickLine: 2,
  /** A row's text wraps its figure onto a new line before it gets narrower than this. */
  label: 96,
  column: 128,
  page: 640,
  dialog: 400,
};

export const DISABLED_OPACITY = 0.38;

export const TYPE = {
  amount: { fontSize: 32, fontWeight: '700' },
  title: { fontSize: 28, fontWeight: '700' },
  section: { fontSize: 20, fontWeight: '700' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 16, fontWeight: '400' },
  strong: { fontSize: 16, fontWeight: '600' },
  caption: { fontSize: 13, fontWeight: '500' },
} as const;

/** In Indian scripts a vowel sign hangs up to 0.4 em below the baseline, and the Latin line would cut it off. */
export const LINE_HEIGHT = { latin: 1.3, indian: 1.5 };
