import { extrasOf } from '../live/extras';
import { runKey, type LiveRun, type Run, type Snapshot } from '../live/snapshot';
import { derived, remembered } from '../remembered';
import { dayOrigin, runsOn, serviceDaysOverlapping } from '../timetable/calendar';
import { callsAt } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';

export type BoardEvent = 'arrival' | 'departure';

export interface StationCall extends Run {
  position: number;
  /** Planned, in seconds since 1970. */
  time: number;
}

const longestWaits = derived((_plan: Timetable) => new Map<number, number>());

/** A station's calls are indexed by departure, which can be this long after the arrival. */
const longestWait = (plan: Timetable, station: number) =>
  remembered(longestWaits(plan), station, () => {
    const { arrival, departure } = plan.calls;
    return callsAt(plan, station).reduce((most, call) => Math.max(most, departure[call] - arrival[call]), 0);
  });

/** By station: how far back a board must look for late trains, and the calls of extra trains. */
const liveAtStations = derived(({ plan, lastKnown }: Snapshot) => {
  const mostDelay = new Int32Array(plan.stations.length);
  for (const { stop, arrival, departure, planned } of lastKnown.values()) {
    for (let at = 0; at < stop.length; at++) {
      const station = plan.stops.station[stop[at]];
      const delay = Math.max(arrival[at] - planned.arrival[at], departure[at] - planned.departure[at]);
      if (station >= 0 && delay > mostDelay[station]) mostDelay[station] = delay;
    }
  }
  const extras = new Map<number, { run: LiveRun; position: number }[]>();
  for (const run of extrasOf(lastKnown)) {
    run.stop.forEach((stop, position) =>
      remembered(extras, plan.stops.station[stop], () => []).push({ run, position }),
    );
  }
  return { mostDelay, extras };
});

/** The calls planned up to `until` that are planned or last expected from `from` on, in order of planned time. */
export function stationCalls(
  snapshot: Snapshot,
  station: number,
  event: BoardEvent,
  from: number,
  until: number,
): StationCall[] {
  const { plan, lastKnown } = snapshot;
  const { mostDelay, extras } = liveAtStations(snapshot);
  const found: StationCall[] = [];
  const consider = (trip: number, day: number, position: number, planned: number) => {
    const origin = dayOrigin(plan, day);
    const live = lastKnown.get(runKey(trip, day));
    const latest = Math.max(planned, live?.[event][position] ?? planned);
    if (origin + planned <= until && origin + latest >= from && live?.state !== 'deleted') {
      found.push({ trip, day, position, time: origin + planned });
    }
  };

  const earliest = from - mostDelay[station];
  const latest = until + (event === 'arrival' ? longestWait(plan, station) : 0);
  for (const day of serviceDaysOverlapping(plan, earliest, until)) {
    const origin = dayOrigin(plan, day);
    for (const call of callsAt(plan, station, earliest - origin, latest - origin)) {
      const trip = plan.calls.trip[call];
      if (runsOn(plan, trip, day))
        consider(trip, day, call - plan.trips.firstCall[trip], plan.calls[event][call]);
    }
  }
  for (const { run, position } of extras.get(station) ?? []) {
    consider(run.trip, run.day, position, run.planned[event][position]);
  }
  return found.sort((a, b) => a.time - b.time);
}
