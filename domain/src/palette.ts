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

export type Palette = typeof light;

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

/** The colours of LOOK.md, for the app and the panel. */
export const palettes = { light, dark };
