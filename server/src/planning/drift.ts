import { remembered } from '../live/remembered';
import { derived } from '../timetable/per-plan';
import type { Overlay, Snapshot } from '../live/snapshot';
import type { End } from '../router/lower-bounds';
import type { Period } from '../router/network';
import { dayOrigin } from '../timetable/calendar';
import type { Timetable } from '../timetable/timetable';

interface Drift {
  /** From the first to the last time of any run that live data speaks of, planned or expected. */
  extent: Period;
  /** By station: for each call that is off its plan, the first and the last of its times. */
  byStation: Map<number, number[]>;
}

function measureDrift(plan: Timetable, overlay: Overlay): Drift {
  const extent = { fromSec: Infinity, untilSec: -Infinity };
  const byStation = new Map<number, number[]>();
  for (const { day, stop, arrival, departure, planned } of overlay.values()) {
    const originSec = dayOrigin(plan, day);
    for (let call = 0; call < stop.length; call++) {
      const firstSec = originSec + Math.min(arrival[call], planned.arrival[call]);
      const lastSec = originSec + Math.max(departure[call], planned.departure[call]);
      extent.fromSec = Math.min(extent.fromSec, firstSec);
      extent.untilSec = Math.max(extent.untilSec, lastSec);
      const isOnPlan = arrival[call] === planned.arrival[call] && departure[call] === planned.departure[call];
      if (isOnPlan || planned.flags[call] === 0) continue;
      remembered(byStation, plan.stops.station[stop[call]], (): number[] => []).push(firstSec, lastSec);
    }
  }
  return { extent, byStation };
}

const driftsOf = derived((plan: Timetable) => derived((overlay: Overlay) => measureDrift(plan, overlay)));

export function isLiveDuring({ plan, overlay }: Snapshot, { fromSec, untilSec }: Period): boolean {
  const { extent } = driftsOf(plan)(overlay);
  return extent.fromSec <= untilSec && extent.untilSec >= fromSec;
}

/**
 * A journey may be planned to start or end on one side of a moment, and expected to on the other. This is a
 * period around the moment that holds both times of every such journey.
 */
export function driftAround(
  { plan, overlay }: Snapshot,
  ends: End[],
  end: 'from' | 'to',
  sec: number,
): Period {
  const { byStation } = driftsOf(plan)(overlay);
  const period = { fromSec: sec, untilSec: sec };
  for (const { station, seconds } of ends) {
    const lead = end === 'from' ? seconds : -seconds;
    const times = byStation.get(station) ?? [];
    for (let index = 0; index < times.length; index += 2) {
      if (times[index] - lead > sec || times[index + 1] - lead < sec) continue;
      period.fromSec = Math.min(period.fromSec, times[index] - lead);
      period.untilSec = Math.max(period.untilSec, times[index + 1] - lead);
    }
  }
  return period;
}
