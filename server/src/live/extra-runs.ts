import { localDay } from '@perron/domain/time';
import { formatTime, isTrainNumber, parseDate, parseTime } from '../gtfs/values';
import { DAY_SECONDS, dayOf, dayOrigin, runsOn } from '../timetable/calendar';
import { headsignOf, routeName, trainType } from '../timetable/labels';
import { findStop, findTrips, plannedStop, startOf } from '../timetable/lookup';
import { ALIGHTS, BOARDS, type Route, type Timetable } from '../timetable/timetable';
import { matchCalls } from './match-calls';
import { epochSeconds, plainText, sent, type StopEvent, type StopUpdate, type TripUpdate } from './message';
import { asPlanned, plannedCalls, plannedRun, trainOf } from './planned-run';
import { neverBackwards, predict } from './predict';
import { findRoute, isDropped } from './route-trips';
import type { ExtraTrain, LiveRun, Run, RunCalls } from './snapshot';

/** An extra train further than this from the feed's own time is a mistake. */
const FURTHEST_DAYS = 100;

/** A `pickup_type` or `drop_off_type`. */
const NOBODY = 1;

const isNear = (time: number, feedTime: number) => Math.abs(time - feedTime) < FURTHEST_DAYS * DAY_SECONDS;

/** A call that an update lists. Its planned times are in seconds since 1970. */
interface ListedCall {
  stop: number;
  arrival: number;
  departure: number;
}

const namedStop = (plan: Timetable, { stopId, stopTimeProperties }: StopUpdate) =>
  findStop(plan, (stopId || stopTimeProperties?.assignedStopId || '').trim());

function plannedTime(event: StopEvent | null | undefined, timetabled: number | undefined) {
  const time = epochSeconds(event?.time);
  return epochSeconds(event?.scheduledTime) ?? timetabled ?? (time && time - (event?.delay ?? 0));
}

/** Named as its update says. It gets its own trip index once the sources are merged. */
function extraRun(
  plan: Timetable,
  { trip, tripProperties }: TripUpdate,
  day: number,
  planned: RunCalls,
  train: ExtraTrain,
): LiveRun {
  const headsign = plainText(tripProperties?.tripHeadsign);
  const number = plainText(tripProperties?.tripShortName) || (isTrainNumber(headsign) ? headsign : '');
  // Some feeds add a train under the id of the one that it copies. Its start then tells them apart.
  const sharesId =
    !train.isReplacement && findTrips(plan, train.tripId).some((each) => runsOn(plan, each, day));
  const start = parseTime(tripProperties?.startTime || trip.startTime || '');
  return asPlanned({ trip: plan.trips.ids.length, day }, planned, {
    ...train,
    startTime: sharesId ? formatTime(start || Math.max(0, planned.departure[0])) : train.startTime,
    headsign: headsign && !isTrainNumber(headsign) ? headsign : train.headsign,
    routeName: number ? routeName(train.trainType, number) : train.routeName,
  });
}

/** A run whose updates are its whole list of calls. Those without a time or a known station are left out. */
function listedRun(
  plan: Timetable,
  update: TripUpdate,
  feedTime: number,
  train: Omit<ExtraTrain, 'headsign'>,
  replaced?: { day: number; calls: Map<StopUpdate, ListedCall> },
): LiveRun | undefined {
  const calls = (update.stopTimeUpdate ?? []).flatMap((each) => {
    const former = replaced?.calls.get(each);
    const named = namedStop(plan, each);
    const stop = former?.stop ?? named;
    const arrival = plannedTime(each.arrival ?? each.departure, former?.arrival);
    const departure = plannedTime(each.departure ?? each.arrival, former?.departure);
    if (stop === undefined || plan.stops.station[stop] < 0 || !arrival || !departure) return [];
    if (!isNear(arrival, feedTime) || !isNear(departure, feedTime)) return [];
    return { update: each, stop: named, plannedStop: stop, arrival, departure };
  });
  if (calls.length < 2) return undefined;

  const { startDate } = update.trip;
  const day =
    replaced?.day ??
    (startDate ? parseDate(startDate) : dayOf(localDay(calls[0].departure * 1000, plan.timeZone)));
  if (!isNear(day * DAY_SECONDS, feedTime)) return undefined;

  const origin = dayOrigin(plan, day);
  const planned = {
    stop: Int32Array.from(calls, (call) => call.plannedStop),
    flags: Uint8Array.from(calls, ({ update: { stopTimeProperties: properties } }) => {
      return (
        (properties?.pickupType === NOBODY ? 0 : BOARDS) | (properties?.dropOffType === NOBODY ? 0 : ALIGHTS)
      );
    }),
    arrival: Int32Array.from(calls, (call) => call.arrival - origin),
    departure: Int32Array.from(calls, (call) => call.departure - origin),
  };
  neverBackwards(planned);
  const headsign = plan.stations[plan.stops.station[calls[calls.length - 1].plannedStop]].name;
  const run = extraRun(plan, update, day, planned, { ...train, headsign });
  return predict(plan, run, calls, sent(update, 'delay'));
}

/** On a route that the file lacks, it counts as a train only if all its stops are ours: it may be a city bus. */
function routeOfNew(plan: Timetable, { trip, stopTimeUpdate }: TripUpdate): Route | undefined {
  const id = trip.routeId?.trim() ?? '';
  const route = findRoute(plan, id);
  if (route) return route;
  const leavesNetwork = stopTimeUpdate?.some((each) => namedStop(plan, each) === undefined);
  if (isDropped(plan, trip) || (id && leavesNetwork)) return undefined;
  const like = plan.routes.find(({ kind }) => kind === 'train') ?? plan.routes[0];
  return { ...like, id, shortName: '', longName: '' };
}

/** A NEW or ADDED trip. One without an id is known by its route, direction and start. */
export function newRun(plan: Timetable, update: TripUpdate, feedTime: number): LiveRun | undefined {
  const { routeId, directionId, startTime } = update.trip;
  const tripId = update.trip.tripId?.trim() || (startTime && [routeId, directionId, startTime].join(' '));
  const route = routeOfNew(plan, update);
  if (!tripId || !route) return undefined;
  return listedRun(plan, update, feedTime, {
    route,
    direction: sent(update.trip, 'directionId') ?? -1,
    isReplacement: false,
    kind: route.kind,
    tripId,
    trainType: trainType(route),
    routeName: trainType(route),
  });
}

/** The run that a REPLACEMENT puts in the place of a timetabled one. Calls that both have keep their plan. */
export function replacementRun(plan: Timetable, update: TripUpdate, feedTime: number, { trip, day }: Run) {
  const former = plannedRun(plan, { trip, day });
  const origin = dayOrigin(plan, day);
  const calls = new Map<StopUpdate, ListedCall>();
  matchCalls(plan, former, trip, update.stopTimeUpdate ?? []).forEach((named, position) => {
    if (!named) return;
    calls.set(named.update, {
      stop: plannedStop(plan, plan.trips.firstCall[trip] + position, day),
      arrival: origin + former.arrival[position],
      departure: origin + former.departure[position],
    });
  });
  return listedRun(plan, update, feedTime, { ...trainOf(plan, trip), isReplacement: true }, { day, calls });
}

/** A DUPLICATED trip: a copy under another id, moved to another start. */
export function copiedRun(plan: Timetable, update: TripUpdate, feedTime: number): LiveRun | undefined {
  const { tripId, startDate, startTime } = update.tripProperties ?? {};
  const [day, start] = [parseDate(startDate ?? ''), parseTime(startTime ?? '')];
  const originals = findTrips(plan, update.trip.tripId?.trim() ?? '');
  if (!tripId || originals.length === 0 || !isNear(day * DAY_SECONDS + start, feedTime)) return undefined;

  const trip = originals.find((each) => runsOn(plan, each, day)) ?? originals[0];
  const { arrival, departure, ...stops } = plannedCalls(plan, trip);
  const moved = (time: number) => time + start - startOf(plan, trip);
  const train = {
    ...trainOf(plan, trip),
    tripId,
    startTime: undefined,
    headsign: headsignOf(plan, plan.trips.firstCall[trip], day),
    isReplacement: false,
  };
  const planned = { ...stops, arrival: arrival.map(moved), departure: departure.map(moved) };
  const run = extraRun(plan, update, day, planned, train);
  return predict(plan, run, matchCalls(plan, run, trip, update.stopTimeUpdate ?? []), sent(update, 'delay'));
}
