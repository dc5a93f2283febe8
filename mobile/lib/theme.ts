import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const light = {
  paper: '#F2EFE9',
  card: '#FFFFFF',
  ink: '#0F172A',
  muted: '#475569',
  accentInk: '#C2410C',
  link: '#1D4ED8',
  outline: '#64748B',
  hairline: '#E2E8F0',
  scrim: '#0B112099',
  accent: { ink: '#0F172A', fill: '#F97316' },
  onTime: { ink: '#047857', fill: '#D1FAE5' },
  late: { ink: '#854D0E', fill: '#FEF3C7' },
  critical: { ink: '#9F1239', fill: '#FFE4E6' },
  changed: { ink: '#0F172A', fill: '#FDE047' },
  neutral: { ink: '#475569', fill: '#E2E8F0' },
};

type Palette = typeof light;

const dark: Palette = {
  paper: '#0B1120',
  card: '#1A2336',
  ink: '#F2EFE9',
  muted: '#A8B3C5',
  accentInk: '#FDBA74',
  link: '#93C5FD',
  outline: '#7C8BA1',
  hairline: '#2C3850',
  scrim: '#000000B3',
  accent: light.accent,
  onTime: { ink: '#6EE7B7', fill: '#0B3B2E' },
  late: { ink: '#FCD34D', fill: '#422F0A' },
  critical: { ink: '#FDA4AF', fill: '#4C1222' },
  changed: light.changed,
  neutral: { ink: '#A8B3C5', fill: '#2C3850' },
};

export const palettes = { light, dark };

/** A fill with the ink that is readable on it. */
export type Tone = 'accent' | 'onTime' | 'late' | 'critical' | 'changed' | 'neutral';

/** A colour for text and icons. A tone stands for its ink; `card` is for text on an ink fill. */
export type Ink = 'ink' | 'muted' | 'accentInk' | 'link' | 'card' | Tone;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { tag: 6, field: 12, card: 16, sheet: 24, round: 999 } as const;
export const size = { touch: 48, control: 56, page: 640 } as const;

export const typography = {
  display: {
    fontFamily: 'PlayfairDisplay_700Bold',
    fontSize: 32,
    lineHeight: 40,
    fontVariant: ['lining-nums'],
  },
  title: {
    fontFamily: 'PlayfairDisplay_600SemiBold',
    fontSize: 24,
    lineHeight: 32,
    fontVariant: ['lining-nums'],
  },
  time: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 28, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: 'Inter_600SemiBold', fontSize: 20, lineHeight: 28 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 24 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24 },
  smallLabel: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export const SchemeContext = createContext<keyof typeof palettes>('light');

export const useScheme = () => use(SchemeContext);

export const useColors = () => palettes[useScheme()];

export function useInk(ink: Ink): string {
  const colour = useColors()[ink];
  return typeof colour === 'string' ? colour : colour.ink;
}

/** Builds a style sheet once for each theme, and returns the hook that picks the present one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
