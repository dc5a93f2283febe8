/** The colours of LOOK.md. A tone is text on its own fill. */
const ACCENT = { text: '#0F172A', fill: '#F97316' };

export const LIGHT = {
  paper: '#F2EFE9',
  card: '#FFFFFF',
  ink: '#0F172A',
  muted: '#475569',
  accentInk: '#C2410C',
  link: '#1D4ED8',
  outline: '#64748B',
  hairline: '#E2E8F0',
  accent: ACCENT,
  tones: {
    good: { text: '#047857', fill: '#D1FAE5' },
    warning: { text: '#854D0E', fill: '#FEF3C7' },
    critical: { text: '#9F1239', fill: '#FFE4E6' },
    neutral: { text: '#475569', fill: '#E2E8F0' },
  },
};

export type Tokens = typeof LIGHT;
export type Tone = keyof Tokens['tones'];

export const DARK: Tokens = {
  paper: '#0B1120',
  card: '#1A2336',
  ink: '#F2EFE9',
  muted: '#A8B3C5',
  accentInk: '#FDBA74',
  link: '#93C5FD',
  outline: '#7C8BA1',
  hairline: '#2C3850',
  accent: ACCENT,
  tones: {
    good: { text: '#6EE7B7', fill: '#0B3B2E' },
    warning: { text: '#FCD34D', fill: '#422F0A' },
    critical: { text: '#FDA4AF', fill: '#4C1222' },
    neutral: { text: '#A8B3C5', fill: '#2C3850' },
  },
};

export const RADIUS = { tag: '6px', field: '12px', card: '16px', sheet: '24px' };

/** For `sx`. */
export const toned = (tone: Tone) => ({ color: `tones.${tone}.text`, bgcolor: `tones.${tone}.fill` });
