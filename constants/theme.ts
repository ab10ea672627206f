import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FAF8F3',
  surface: '#FFFFFF',
  surfaceMuted: '#F1ECE0',
  text: '#121216',
  textSecondary: '#62626A',
  tint: '#0F2D52',
  primary: '#0F2D52',
  onPrimary: '#FFFFFF',
  accent: '#B3841B',
  accentText: '#7F6415',
  onAccent: '#0B1326',
  highlight: '#FBF3DD',
  highlightBorder: '#E9D6A4',
  track: '#E4DFD2',
  separator: '#E7E2D6',
  success: '#2D6A4F',
  danger: '#B91C1C',
  /** Translucent fill of controls that sit on a sky as well as on the page. */
  overlay: '#1212160F',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0B1326',
  surface: '#16223D',
  surfaceMuted: '#1F3158',
  text: '#F5F5F7',
  textSecondary: '#A3ADC2',
  tint: '#8FBDEB',
  primary: '#E8C76B',
  onPrimary: '#0B1326',
  accent: '#E8C76B',
  accentText: '#E8C76B',
  onAccent: '#0B1326',
  highlight: '#2A2F3F',
  highlightBorder: '#6B6247',
  track: '#27385C',
  separator: '#24355A',
  success: '#6BCB9B',
  danger: '#F87171',
  overlay: '#F5F5F714',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export type SkyName = 'brand' | 'fajr' | 'sunrise' | 'dhuhr' | 'asr' | 'maghrib' | 'isha';

/** The top and middle stops of each sky. The third stop is the page's background. */
export const skies: Record<ColorScheme, Record<SkyName, readonly [string, string]>> = {
  light: {
    brand: ['#EBD9AE', '#F5ECD7'],
    fajr: ['#B9C4E0', '#E2DFE8'],
    sunrise: ['#F5CFA8', '#F9E8D2'],
    dhuhr: ['#B5D2EE', '#DEEAF3'],
    asr: ['#E4CA98', '#F1E4C8'],
    maghrib: ['#E2B6BF', '#F1DDD8'],
    isha: ['#B6BDD8', '#DDDFE8'],
  },
  dark: {
    brand: ['#1F3158', '#131D39'],
    fajr: ['#232C5C', '#161C3E'],
    sunrise: ['#46301F', '#211E30'],
    dhuhr: ['#173A63', '#112443'],
    asr: ['#3A2440', '#1B1A3A'],
    maghrib: ['#44203A', '#1F1735'],
    isha: ['#1B1D42', '#111733'],
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };
export const radii = { card: 20, control: 14, cell: 9, full: 999 };
export const SCREEN_INSET = spacing.xl;
export const TOUCH_TARGET = 44;

export const fonts = {
  light: 'Sora_300Light',
  medium: 'Sora_500Medium',
  semibold: 'Sora_600SemiBold',
  arabic: 'AmiriQuran_400Regular',
};

export const ARABIC_FONT_SIZE = 26;
export const ARABIC_LINE_HEIGHT_RATIO = 2.2;

export const typography = {
  display: {
    fontFamily: fonts.light,
    fontSize: 66,
    lineHeight: 76,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  largeTitle: { fontFamily: fonts.medium, fontSize: 28, lineHeight: 35, letterSpacing: -0.5 },
  title: { fontFamily: fonts.medium, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  quote: { fontFamily: fonts.light, fontSize: 19, lineHeight: 28 },
  body: { fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  subhead: { fontSize: 15, lineHeight: 21 },
  subheadStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18 },
  footnoteStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: { fontSize: 13, lineHeight: 18, fontWeight: '600', letterSpacing: 0.6 },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const springs = {
  quick: { damping: 22, stiffness: 320, mass: 0.7 },
  gentle: { damping: 20, stiffness: 160, mass: 1 },
};
