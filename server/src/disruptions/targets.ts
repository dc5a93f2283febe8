import { parseDate } from '../gtfs/values';
import { extrasOf } from '../live/extras';
import type { Selector } from '../live/feed-alert';
import { describedTrips, headsThatWay } from '../live/match-run';
import type { TripDescriptor } from '../live/message';
import { plannedCalls, trainOf } from '../live/planned-run';
import { findRoute, tripsOfRoute } from '../live/route-trips';
import type { RunCalls, Snapshot, Train } from '../live/snapshot';
import { derived, remembered } from '../remembered';
import { findStation, findStop } from '../timetable/lookup';
import type { Route, Timetable } from '../timetable/timetable';

interface NamedTrain {
  train: Train;
  /** In the order of its calls. */
  stations: number[];
}

/** What one selector of an alert names. All of it must hold together. */
export interface Target {
  station?: number;
  route?: Route;
  trains?: NamedTrain[];
  day?: number;
  agencyId?: string;
  routeType?: number;
  direction?: number;
}

const RAIL = 2;

/** Alerts often use the basic type for rail where the timetable has an extended one. */
const fitsRoute = ({ route: named, agencyId, routeType }: Target, route: Route) =>
  (named === undefined || named.id === route.id) &&
  (agencyId === undefined || agencyId === route.agencyId || route.agencyId === '') &&
  (routeType === undefined || routeType === route.type || (routeType === RAIL && route.kind === 'train'));

const isSameTrain = (a: Train, b: Train) => a.tripId === b.tripId && a.startTime === b.startTime;

export const fitsTrain = (target: Target, train: Train) =>
  fitsRoute(target, train.route) &&
  headsThatWay(train.direction, target.direction) &&
  (target.trains?.some((named) => isSameTrain(named.train, train)) ?? true);

/** An agency or a mode alone is too wide to warn a journey about. */
export const isGeneral = ({ station, route, trains }: Target) => station === undefined && !route && !trains;

const stationsCalledAt = (plan: Timetable, { stop, flags }: RunCalls) =>
  Array.from(stop, (each) => plan.stops.station[each]).filter(
    (station, position) => station >= 0 && flags[position],
  );

function namedTrains({ plan, overlay }: Snapshot, descriptor: TripDescriptor): NamedTrain[] {
  const timetabled = describedTrips(plan, descriptor).map((trip) => ({
    train: trainOf(plan, trip),
    stations: stationsCalledAt(plan, plannedCalls(plan, trip)),
  }));
  const extras = extrasOf(overlay)
    .filter(({ extra }) => extra.tripId === descriptor.tripId)
    .map(({ extra, planned }) => ({ train: extra, stations: stationsCalledAt(plan, planned) }));
  return [...timetabled, ...extras];
}

function stationOfStop(plan: Timetable, id: string): number {
  const stop = findStop(plan, id);
  return stop === undefined ? (findStation(plan, id) ?? -1) : plan.stops.station[stop];
}

/** Nothing if it is about an agency, route, trip or stop that we do not keep. */
export function targetOf(snapshot: Snapshot, selector: Selector): Target | undefined {
  const { plan } = snapshot;
  const { trip, stopId } = selector;
  const routeId = (selector.routeId || trip?.routeId)?.trim();
  const target: Target = {
    station: stopId ? stationOfStop(plan, stopId.trim()) : undefined,
    route: routeId ? findRoute(plan, routeId) : undefined,
    day: trip?.startDate ? parseDate(trip.startDate) : undefined,
    agencyId: selector.agencyId?.trim() || undefined,
    routeType: selector.routeType ?? undefined,
    direction: selector.directionId ?? trip?.directionId ?? undefined,
  };
  if (trip?.tripId || trip?.startTime) {
    target.trains = namedTrains(snapshot, trip).filter(({ train }) => fitsTrain(target, train));
  }
  const isUnknown = target.station === -1 || (routeId && !target.route) || target.trains?.length === 0;
  return isUnknown || !plan.routes.some((route) => fitsRoute(target, route)) ? undefined : target;
}

interface RouteStations {
  all: number[];
  /** Those of the trip that calls at the most. */
  longest: number[];
}

const routeStations = derived((_plan: Timetable) => new Map<string, RouteStations>());

export const stationsOfRoute = (plan: Timetable, route: Route, direction: number | undefined) =>
  remembered(routeStations(plan), `${direction} ${route.id}`, () => {
    const trips = tripsOfRoute(plan, route.id)
      .filter((trip) => headsThatWay(plan.trips.direction[trip], direction))
      .map((trip) => stationsCalledAt(plan, plannedCalls(plan, trip)))
      .sort((a, b) => b.length - a.length);
    return { all: [...new Set(trips.flat())], longest: trips.at(0) ?? [] };
  });

export const namedStations = (targets: Target[]) => [
  ...new Set(targets.flatMap(({ station }) => station ?? [])),
];

/** The stations that an alert names, or else those that its trips and routes call at. */
export function affectedStations(plan: Timetable, targets: Target[]): number[] {
  const named = namedStations(targets);
  if (named.length > 0) return named;
  const calledAt = ({ trains, route, direction }: Target) =>
    trains?.flatMap(({ stations }) => stations) ?? (route ? stationsOfRoute(plan, route, direction).all : []);
  return [...new Set(targets.flatMap(calledAt))];
}
