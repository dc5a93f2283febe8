import type { Ride } from '@perron/domain/journey';
import { toMs } from '@perron/domain/time';
import type { RunSpan } from '../live/snapshot';
import { dayOrigin, runsOn, serviceDaysOverlapping } from '../timetable/calendar';
import { routeName, routeNameOf } from '../timetable/labels';
import { callsAt, findStation } from '../timetable/lookup';
import { onwardRuns } from '../timetable/through-runs';
import { ALIGHTS, BOARDS, type Timetable } from '../timetable/timetable';

/** One train from boarding on: a span for each trip that the feed cuts it into. */
interface Candidate {
  spans: RunSpan[];
  /** How far its times lie from those sought. */
  offSeconds: number;
}

/** A candidate that has yet to be followed from this position of this run. */
type Underway = Candidate & Omit<RunSpan, 'to'>;

const TOLERANCE_SECONDS = 10 * 60;
/** A ring line never ends, and a request may name an arrival years away. */
const MOST_RUNS_FOLLOWED = 2000;

function trainsLeaving(plan: Timetable, { fromPlace, plannedDep }: Ride, tolerance: number): Underway[] {
  const { calls, trips } = plan;
  const station = findStation(plan, fromPlace.stationId ?? '');
  if (station === undefined) return [];
  const leaves = toMs(plannedDep) / 1000;
  const leaving: Underway[] = [];
  for (const day of serviceDaysOverlapping(plan, leaves - tolerance, leaves + tolerance)) {
    const time = leaves - dayOrigin(plan, day);
    for (const call of callsAt(plan, station, time - tolerance, time + tolerance)) {
      const trip = calls.trip[call];
      const boards = calls.flags[call] & BOARDS && call < trips.firstCall[trip + 1] - 1;
      if (!boards || !runsOn(plan, trip, day)) continue;
      const offSeconds = Math.abs(calls.departure[call] - time);
      leaving.push({ spans: [], trip, day, from: call - trips.firstCall[trip], offSeconds });
    }
  }
  return leaving;
}

function trainsWithin(plan: Timetable, ride: Ride, tolerance: number): Candidate[] {
  const { calls, stops, trips } = plan;
  const target = findStation(plan, ride.toPlace.stationId ?? '');
  const arrives = toMs(ride.plannedArr) / 1000;
  const underway = trainsLeaving(plan, ride, tolerance);
  const candidates: Candidate[] = [];
  for (const { spans, trip, day, from, offSeconds } of underway) {
    const first = trips.firstCall[trip];
    const last = trips.firstCall[trip + 1] - 1;
    const time = arrives - dayOrigin(plan, day);
    for (let call = first + from + 1; call <= last; call++) {
      const off = Math.abs(calls.arrival[call] - time);
      if (off > tolerance || stops.station[calls.stop[call]] !== target || !(calls.flags[call] & ALIGHTS))
        continue;
      candidates.push({
        spans: [...spans, { trip, day, from, to: call - first }],
        offSeconds: offSeconds + off,
      });
    }
    if (calls.arrival[last] > time + tolerance || underway.length > MOST_RUNS_FOLLOWED) continue;
    for (const next of onwardRuns(plan, trip, day)) {
      underway.push({
        spans: [...spans, { trip, day, from, to: last - first }],
        ...next,
        from: 0,
        offSeconds,
      });
    }
  }
  return candidates;
}

/** The train number counts most, then the type, and then the trip id. */
const likeness = (plan: Timetable, ride: Ride, { spans: [{ trip }] }: Candidate) =>
  4 * Number(routeName(ride.trainType, plan.texts[plan.trips.number[trip]]) === ride.routeName) +
  2 * Number(routeNameOf(plan, trip) === ride.routeName) +
  Number(plan.trips.ids[trip] === ride.tripId);

/** The train between a ride's stations that is nearest to its times, and within 10 minutes of both. */
export function findTrain(plan: Timetable, ride: Ride): RunSpan[] | undefined {
  const unchanged = trainsWithin(plan, ride, 0);
  return (unchanged.length > 0 ? unchanged : trainsWithin(plan, ride, TOLERANCE_SECONDS))
    .sort((a, b) => a.offSeconds - b.offSeconds || likeness(plan, ride, b) - likeness(plan, ride, a))
    .at(0)?.spans;
}
