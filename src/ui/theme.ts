import { createContext, useContext } from 'react';
import { Platform } from 'react-native';

const LIGHT_COLORS = {
  bg: '#F6F3ED',
  card: '#FFFFFF',
  fill: '#EFEBE3',
  tint: '#E0EEE9',
  line: '#E3DFD6',
  body: '#DCE4DF',
  ink: '#1D2623',
  ink2: '#56605B',
  accent: '#14625A',
  onAccent: '#FFFFFF',
  pain: '#7A3F6E',
  /** Outlines only: too faint for text. */
  edge: '#74847D',
  scrim: 'rgba(18, 22, 21, 0.36)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  bg: '#121615',
  card: '#1E2422',
  fill: '#2B3330',
  tint: '#1F3B36',
  line: '#323A37',
  body: '#333E3A',
  ink: '#F2EFE8',
  ink2: '#AAB4AE',
  accent: '#86D3C3',
  onAccent: '#0C2420',
  pain: '#E5AFD6',
  edge: '#82928B',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

// Lightness moves one way at every step, so the ramps also read without colour vision.
const LIGHT_RAMP =
  '#F8F0D6 #F5DFAC #F2CB88 #ECB373 #E09A6B #CE826D #A45978 #894777 #6C3871 #502C64 #372053'.split(' ');
const DARK_RAMP =
  '#484230 #5B4D2A #715625 #865C2B #9A623C #C57D69 #D588A6 #DE9BCA #E3AFE7 #E5C7F9 #EADEFE'.split(' ');

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** The colour of an intensity from 0 to 10, and of the numeral that must go with it. */
  ramp(intensity: number): { fill: string; numeral: string };
}

const LIGHT: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  ramp: (intensity) => ({
    fill: LIGHT_RAMP[Math.round(intensity)] ?? LIGHT_COLORS.fill,
    numeral: Math.round(intensity) <= 5 ? LIGHT_COLORS.ink : '#FFFFFF',
  }),
};

const DARK: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  ramp: (intensity) => ({
    fill: DARK_RAMP[Math.round(intensity)] ?? DARK_COLORS.fill,
    numeral: Math.round(intensity) <= 4 ? '#FFFFFF' : DARK_COLORS.bg,
  }),
};

export const IsDarkContext = createContext(false);

export function useTheme(): Theme {
  return useContext(IsDarkContext) ? DARK : LIGHT;
}

export const space = { tight: 2, keys: 6, buttons: 8, rows: 10, cards: 12, page: 16, section: 24 } as const;
export type Space = keyof typeof space;

export const radius = {
  bar: 8,
  control: 14,
  segmented: 16,
  action: 18,
  card: 22,
  sheet: 28,
  round: 999,
} as const;

export const size = { control: 48, action: 56, dialog: 520, page: 640, widePage: 1000 } as const;

export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, Helvetica, Arial, sans-serif',
});

export const typeScale = {
  timer: { fontSize: 96, lineHeight: 104, fontWeight: '600' },
  title: { fontSize: 34, lineHeight: 41, fontWeight: '700' },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  row: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  secondary: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
  tab: { fontSize: 12, lineHeight: 15, fontWeight: '500' },
} as const;
export type TextVariant = keyof typeof typeScale;
