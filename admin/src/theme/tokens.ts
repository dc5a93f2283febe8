import type { Palette } from '@perron/domain/palette';

/** Each is a fill with the ink that is readable on it. */
export const tonesOf = ({ onTime, late, critical, neutral }: Palette) => ({
  good: onTime,
  warning: late,
  critical,
  neutral,
});

export type Tone = keyof ReturnType<typeof tonesOf>;

export const RADIUS = { tag: '6px', field: '12px', card: '16px', sheet: '24px' };

/** For `sx`. */
export const toned = (tone: Tone) => ({ color: `tones.${tone}.ink`, bgcolor: `tones.${tone}.fill` });
