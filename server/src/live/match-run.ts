import { parseDate, parseTime } from '../gtfs/values';
import { DAY_SECONDS, dayOrigin, runsOn, serviceDaysOverlapping } from '../timetable/calendar';
import { startTimeOf } from '../timetable/labels';
import { findTrips } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';
import { epochSeconds, sent, type TripDescriptor, type TripUpdate } from './message';
import { tripsOfRoute } from './route-trips';
import type { Run } from './snapshot';

export const startOf = ({ trips, calls }: Timetable, trip: number) => calls.departure[trips.firstCall[trip]];

const endOf = ({ trips, calls }: Timetable, trip: number) => calls.arrival[trips.firstCall[trip + 1] - 1];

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

/** The moment of the timetable that an update speaks of: its first time, or else the feed's, less the delay. */
function plannedMoment({ stopTimeUpdate, delay }: TripUpdate, feedTime: number): number {
  const first = stopTimeUpdate?.find((update) => update.arrival ?? update.departure);
  const event = first?.departure ?? first?.arrival;
  return (epochSeconds(event?.time) ?? feedTime) - (event?.delay ?? delay ?? 0);
}

function onlyRun(plan: Timetable, trips: number[], day: number): Run | undefined {
  const running = trips.filter((trip) => runsOn(plan, trip, day));
  return running.length === 1 ? { trip: running[0], day } : undefined;
}

function secondsAway(plan: Timetable, { trip, day }: Run, moment: number): number {
  const time = moment - dayOrigin(plan, day);
  return Math.max(startOf(plan, trip) - time, time - endOf(plan, trip), 0);
}

/** The one run that an update is about, the nearest if it has no date; none if it fits no run, or several. */
export function matchRun(plan: Timetable, update: TripUpdate, feedTime: number): Run | undefined {
  const trips = describedTrips(plan, update.trip);
  if (trips.length === 0) return undefined;
  if (update.trip.startDate) return onlyRun(plan, trips, parseDate(update.trip.startDate));

  const moment = plannedMoment(update, feedTime);
  return serviceDaysOverlapping(plan, feedTime - DAY_SECONDS, feedTime + DAY_SECONDS)
    .flatMap((day) => onlyRun(plan, trips, day) ?? [])
    .sort((a, b) => secondsAway(plan, a, moment) - secondsAway(plan, b, moment))
    .at(0);
}
