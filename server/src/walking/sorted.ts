import { bisect } from '../gtfs/columns';

/** The first index in a rising list whose value is at least this, or else the list's length. */
export const firstAtLeast = (rising: ArrayLike<number>, value: number) =>
  bisect(rising.length, (at) => rising[at] < value);
