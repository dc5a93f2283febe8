import type { Overlay, Snapshot } from '../live/snapshot';
import { derived } from '../remembered';
import type { End } from '../router/lower-bounds';
import type { Period } from '../router/network';
import { dayOrigin } from '../timetable/calendar';
import { perPlan } from '../timetable/per-plan';
import type { Timetable } from '../timetable/timetable';

/** By station: for each call that is off its plan, the first and the last of its times, one after the other. */
function measureDrift(plan: Timetable, overlay: Overlay): (number[] | undefined)[] {
  const byStation = Array.from<number[] | undefined>({ length: plan.stations.length });
  for (const { day, stop, arrival, departure, planned } of overlay.values()) {
    const originSec = dayOrigin(plan, day);
    for (let call = 0; call < stop.length; call++) {
      const isOnPlan = arrival[call] === planned.arrival[call] && departure[call] === planned.departure[call];
      if (isOnPlan || planned.flags[call] === 0) continue;
      (byStation[plan.stops.place[stop[call]]] ??= []).push(
        originSec + Math.min(arrival[call], planned.arrival[call]),
        originSec + Math.max(departure[call], planned.departure[call]),
      );
    }
  }
  return byStation;
}

const driftsOf = perPlan((plan) => derived((overlay: Overlay) => measureDrift(plan, overlay)));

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
  const byStation = driftsOf(plan)(overlay);
  const period = { fromSec: sec, untilSec: sec };
  for (const { station, seconds } of ends) {
    const lead = end === 'from' ? seconds : -seconds;
    const times = byStation[station] ?? [];
    for (let index = 0; index < times.length; index += 2) {
      if (times[index] - lead > sec || times[index + 1] - lead < sec) continue;
      period.fromSec = Math.min(period.fromSec, times[index] - lead);
      period.untilSec = Math.max(period.untilSec, times[index + 1] - lead);
    }
  }
  return period;
}
