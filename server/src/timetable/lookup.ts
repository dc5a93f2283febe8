import { bisect, rowsOf } from '../gtfs/columns';
import { serviceRunsOn } from '../gtfs/services';
import { perPlan } from './per-plan';
import type { Spot, Timetable } from './timetable';

const stationIndexes = perPlan(({ stations }) => {
  const indexes = new Map<string, number>();
  stations.forEach(({ id, formerIds = [] }, station) => {
    for (const known of [id, ...formerIds]) indexes.set(known, station);
  });
  return indexes;
});

/** Also finds a station by an id that was merged into it, or that it had in an earlier timetable. */
export const findStation = (plan: Timetable, id: string) => stationIndexes(plan).get(id);

const stopIndexes = perPlan(({ stops: { ids } }) => {
  const indexes = new Map<string, number>();
  for (let stop = ids.length - 1; stop >= 0; stop--) indexes.set(ids[stop], stop);
  return indexes;
});

/** Where files disagree about a stop, the newest one's. */
export const findStop = (plan: Timetable, id: string) => stopIndexes(plan).get(id);

/** Every entry of a GTFS trip: one for each file that has it, and for each repeat by frequency. */
export function findTrips({ trips: { ids, byId } }: Timetable, id: string): number[] {
  const found: number[] = [];
  let at = bisect(byId.length, (index) => ids[byId[index]] < id);
  while (at < byId.length && ids[byId[at]] === id) found.push(byId[at++]);
  return found;
}

type TripTimes = Pick<Timetable, 'trips' | 'calls'>;

export const startOf = ({ trips, calls }: TripTimes, trip: number) => calls.departure[trips.firstCall[trip]];

export const endOf = ({ trips, calls }: TripTimes, trip: number) =>
  calls.arrival[trips.firstCall[trip + 1] - 1];

export function placeOfStop(
  { stops, stations, passingPoints }: Pick<Timetable, 'stops' | 'stations' | 'passingPoints'>,
  stop: number,
): Spot {
  const place = stops.place[stop];
  return place < stations.length ? stations[place] : passingPoints[place - stations.length];
}

/** The calls of all days at which people board or alight here, by departure. Both times are included. */
export function callsAt(plan: Timetable, station: number, fromTime = 0, untilTime = Infinity): Int32Array {
  const calls = rowsOf(plan.stationCalls, station);
  const { departure } = plan.calls;
  return calls.subarray(
    bisect(calls.length, (index) => departure[calls[index]] < fromTime),
    bisect(calls.length, (index) => departure[calls[index]] <= untilTime),
  );
}

/** The stop, and so the platform, that the timetable gives a call on that service day. */
export function plannedStop(plan: Timetable, call: number, day: number): number {
  const { first, service, stop } = plan.platformOverrides;
  if (first.length === 0) return plan.calls.stop[call];
  for (let at = first[call]; at < first[call + 1]; at++) {
    if (serviceRunsOn(plan.services[service[at]], day)) return stop[at];
  }
  return plan.calls.stop[call];
}
