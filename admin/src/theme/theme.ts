import { alpha, lighten, type Shadows } from '@mui/material/styles';
import { palettes, type Palette } from '@perron/domain/palette';
import type { RaThemeOptions } from 'react-admin';
import { RADIUS, tonesOf } from './tokens';

declare module '@mui/material/styles' {
  interface PaletteOptions {
    tones?: ReturnType<typeof tonesOf>;
    outline?: string;
  }
}

const size = (fontPx: number, linePx: number) => ({
  fontSize: `${fontPx / 16}rem`,
  lineHeight: linePx / fontPx,
});
const SERIF = { fontFamily: '"Playfair Display", serif', fontWeight: 700, fontVariantNumeric: 'lining-nums' };

const typography: RaThemeOptions['typography'] = {
  fontFamily: 'Inter, system-ui, sans-serif',
  fontWeightMedium: 600,
  fontWeightBold: 600,
  h1: { ...SERIF, ...size(32, 40) },
  h2: { ...SERIF, ...size(24, 32) },
  h3: { ...size(20, 28), fontWeight: 600 },
  subtitle1: { ...size(16, 24), fontWeight: 600 },
  subtitle2: { ...size(14, 20), fontWeight: 600 },
  body1: size(16, 24),
  body2: size(14, 20),
  caption: size(12, 16),
  button: { ...size(15, 20), textTransform: 'none' },
};

function components({ card, ink, muted, link, accent, accentInk, outline, hairline, paper }: Palette) {
  const edge = `1px solid ${hairline}`;
  const focusRing = { outline: `2px solid ${accentInk}`, outlineOffset: 2 };
  return {
    MuiCssBaseline: {
      styleOverrides: {
        'a:focus-visible': focusRing,
        body: { overflowWrap: 'anywhere' },
        // Keeps a focused field clear of the bar with Save.
        html: { scrollPaddingBottom: 112 },
      },
    },
    MuiTypography: { defaultProps: { variantMapping: { subtitle1: 'p', subtitle2: 'p' } } },
    MuiPaper: { styleOverrides: { root: { backgroundImage: 'none', border: edge } } },
    MuiCard: { styleOverrides: { root: { borderRadius: RADIUS.card } } },
    MuiButtonBase: {
      defaultProps: { disableRipple: true },
      styleOverrides: { root: { '&.Mui-focusVisible': focusRing, '&:active': { opacity: 0.8 } } },
    },
    MuiButton: {
      styleOverrides: {
        root: { minHeight: 44, paddingInline: 16, borderRadius: RADIUS.card, whiteSpace: 'nowrap' },
        containedPrimary: {
          paddingInline: 24,
          color: accent.ink,
          backgroundColor: accent.fill,
          '&:hover': { backgroundColor: lighten(accent.fill, 0.15) },
        },
        outlinedPrimary: { color: ink, borderColor: outline },
        textPrimary: { color: link },
        sizeSmall: { ...size(14, 20), minHeight: 40, paddingInline: 10 },
      },
    },
    MuiIconButton: { styleOverrides: { root: { color: muted } } },
    MuiToggleButtonGroup: {
      styleOverrides: {
        root: { flexWrap: 'wrap', gap: 4, padding: 4, backgroundColor: paper, borderRadius: RADIUS.card },
        grouped: { margin: 0, border: 0, borderRadius: RADIUS.field, '&.Mui-disabled': { border: 0 } },
      },
    },
    MuiToggleButton: {
      styleOverrides: {
        root: {
          ...size(14, 20),
          gap: 8,
          padding: '8px 14px',
          color: muted,
          '&.Mui-selected, &.Mui-selected:hover': { color: card, backgroundColor: ink },
        },
      },
    },
    MuiLink: { styleOverrides: { root: { color: link, textDecorationColor: 'inherit' } } },
    MuiTextField: { defaultProps: { fullWidth: true } },
    MuiOutlinedInput: { styleOverrides: { notchedOutline: { borderColor: outline } } },
    MuiInputBase: { styleOverrides: { input: { '&::placeholder': { color: muted, opacity: 1 } } } },
    MuiFormLabel: { styleOverrides: { root: { '&.Mui-focused:not(.Mui-error)': { color: ink } } } },
    MuiFormHelperText: { styleOverrides: { contained: { marginBottom: 6 } } },
    MuiMenu: { styleOverrides: { paper: { borderColor: outline } } },
    MuiMenuItem: { styleOverrides: { root: { '&&.Mui-focusVisible': { outlineOffset: -2 } } } },
    MuiAutocomplete: {
      styleOverrides: {
        paper: { marginBlock: 4, borderColor: outline },
        listbox: { '&& .Mui-focused': { backgroundColor: hairline } },
      },
    },
    MuiChip: { styleOverrides: { root: { borderRadius: RADIUS.tag }, deleteIcon: { color: muted } } },
    MuiDialog: { styleOverrides: { paper: { padding: 8, borderRadius: RADIUS.sheet } } },
    MuiDialogTitle: { defaultProps: { variant: 'h2' } },
    MuiSkeleton: { styleOverrides: { root: { backgroundColor: hairline } } },
    MuiTableCell: {
      styleOverrides: {
        root: {
          padding: '14px 16px',
          borderBottom: edge,
          '&:first-of-type': { paddingLeft: 24 },
          '&:last-of-type': { paddingRight: 24 },
        },
        head: { color: muted, whiteSpace: 'nowrap' },
        alignRight: { fontVariantNumeric: 'tabular-nums' },
      },
    },
    MuiPaginationItem: { styleOverrides: { root: { borderRadius: RADIUS.field } } },
    MuiTooltip: { styleOverrides: { tooltip: { ...size(12, 16), color: card, backgroundColor: ink } } },
    RaNotification: {
      styleOverrides: {
        root: { '&& .MuiSnackbarContent-root': { border: 0, color: card, backgroundColor: ink } },
      },
    },
  } satisfies RaThemeOptions['components'];
}

const themeOf = (mode: 'light' | 'dark', tokens: Palette): RaThemeOptions => ({
  palette: {
    mode,
    primary: { main: tokens.accentInk },
    secondary: { main: tokens.link },
    error: { main: tokens.critical.ink },
    background: { default: tokens.paper, paper: tokens.card },
    text: { primary: tokens.ink, secondary: tokens.muted },
    action: { hover: alpha(tokens.ink, 0.04) },
    divider: tokens.hairline,
    outline: tokens.outline,
    tones: tonesOf(tokens),
  },
  typography,
  shape: { borderRadius: parseInt(RADIUS.field) },
  shadows: Array(25).fill('none') as Shadows,
  components: components(tokens),
});

export const lightTheme = themeOf('light', palettes.light);
export const darkTheme = themeOf('dark', palettes.dark);
