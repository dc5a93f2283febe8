import { palettes, type Palette } from '@perron/domain/palette';
import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

export { palettes };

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
  const sheets: Partial<Record<keyof typeof palettes, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}
