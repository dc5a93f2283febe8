import { parseDate, parseTime, parsingOnce } from '../gtfs/values';
import { DAY_SECONDS, dayOrigin, runsOn, serviceDaysOverlapping } from '../timetable/calendar';
import { startTimeOf } from '../timetable/labels';
import { endOf, findTrips, startOf } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';
import { matchCalls } from './match-calls';
import { epochSeconds, sent, type TripDescriptor, type TripUpdate } from './message';
import { plannedRun } from './planned-run';
import { tripsOfRoute } from './route-trips';
import type { Run } from './snapshot';

const startDayOf = parsingOnce(parseDate);

/** The trips that a descriptor can mean: those with its id, or else with its route, direction and start. */
export function describedTrips(plan: Timetable, descriptor: TripDescriptor): number[] {
  const { tripId, routeId, startTime } = descriptor;
  const start = startTime ? parseTime(startTime) : undefined;
  if (tripId) {
    // The start tells only frequency runs apart. Feeds often get that of an ordinary trip wrong.
    return findTrips(plan, tripId.trim()).filter(
      (trip) => start === undefined || startOf(plan, trip) === start || !startTimeOf(plan, trip),
    );
  }
  const direction = sent(descriptor, 'directionId');
  return tripsOfRoute(plan, routeId?.trim() ?? '').filter(
    (trip) => startOf(plan, trip) === start && headsThatWay(plan.trips.direction[trip], direction),
  );
}

/** Either may be unknown, which rules nothing out. */
export const headsThatWay = (direction: number, wanted: number | undefined) =>
  wanted === undefined || direction < 0 || direction === wanted;

function onlyRun(plan: Timetable, trips: number[], day: number): Run | undefined {
  const running = trips.filter((trip) => runsOn(plan, trip, day));
  return running.length === 1 ? { trip: running[0], day } : undefined;
}

/**
 * How far an update lies from a run: its first time from that of the same call, which tells apart the runs of
 * a train that is under way for days; or else the feed's own time, less the delay, from the run as a whole.
 */
function secondsAway(
  plan: Timetable,
  run: Run,
  { stopTimeUpdate, delay }: TripUpdate,
  feedTime: number,
): number {
  const first = stopTimeUpdate?.find((update) => update.arrival ?? update.departure);
  const event = first?.departure ?? first?.arrival;
  const given = epochSeconds(event?.time);
  const time = (given ?? feedTime) - (event?.delay ?? delay ?? 0) - dayOrigin(plan, run.day);
  if (first && given) {
    const calls = plannedRun(plan, run);
    const position = matchCalls(plan, calls, run.trip, [first]).findIndex(Boolean);
    if (position >= 0) return Math.abs(time - calls.departure[position]);
  }
  return Math.max(startOf(plan, run.trip) - time, time - endOf(plan, run.trip), 0);
}

/** The one run that an update is about, the nearest if it has no date; none if it fits no run, or several. */
export function matchRun(plan: Timetable, update: TripUpdate, feedTime: number): Run | undefined {
  const trips = describedTrips(plan, update.trip);
  if (trips.length === 0) return undefined;
  if (update.trip.startDate) return onlyRun(plan, trips, startDayOf(update.trip.startDate));

  return serviceDaysOverlapping(plan, feedTime - DAY_SECONDS, feedTime + DAY_SECONDS)
    .flatMap((day) => onlyRun(plan, trips, day) ?? [])
    .map((run) => ({ run, seconds: secondsAway(plan, run, update, feedTime) }))
    .sort((a, b) => a.seconds - b.seconds)
    .at(0)?.run;
}
