import { remembered } from '../live/remembered';
import type { Overlay } from '../live/snapshot';
import { dayOrigin } from '../timetable/calendar';
import { derived } from '../timetable/per-plan';
import type { Period } from './network';
import type { Schedule } from './runs-within';

/** By service day: the first and the last time, planned or expected, of the runs that live data speaks of. */
const extentsOf = derived((overlay: Overlay) => {
  const extents = new Map<number, { day: number; first: number; last: number }>();
  for (const { day, arrival, departure, planned } of overlay.values()) {
    const extent = remembered(extents, day, () => ({ day, first: Infinity, last: -Infinity }));
    extent.first = Math.min(extent.first, departure[0], planned.departure[0]);
    extent.last = Math.max(extent.last, arrival[arrival.length - 1], planned.arrival[arrival.length - 1]);
  }
  return [...extents.values()];
});

export const isLiveDuring = ({ plan, overlay }: Schedule, { fromSec, untilSec }: Period) =>
  extentsOf(overlay).some(
    ({ day, first, last }) =>
      dayOrigin(plan, day) + first <= untilSec && dayOrigin(plan, day) + last >= fromSec,
  );
