import type { RideKind } from '@perron/domain/trip';

const BASIC: Partial<Record<number, RideKind>> = {
  0: 'tram',
  1: 'metro',
  2: 'train',
  3: 'bus',
  5: 'tram',
  11: 'bus',
  12: 'metro',
};

/** The extended route types, by their hundreds. */
const EXTENDED: Partial<Record<number, RideKind>> = {
  1: 'train',
  2: 'bus',
  3: 'train',
  4: 'metro',
  5: 'metro',
  6: 'metro',
  7: 'bus',
  8: 'bus',
  9: 'tram',
};

/** Undefined for ferries, lifts and the other modes that fit no kind of leg. */
export const kindOfRouteType = (type: number) => BASIC[type] ?? EXTENDED[Math.floor(type / 100)];
