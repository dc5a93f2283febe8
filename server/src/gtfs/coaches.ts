import type { Calls } from './calls';
import { groupBy } from './columns';
import type { Route } from './routes';
import type { Stop } from './stops';
import type { Trip } from './trips';

const CLEAR_MAJORITY = 0.75;
const LEAST_SHARED_STATIONS = 20;

const stopsOf = (calls: Calls, { firstCall, endCall }: Trip) => calls.stop.subarray(firstCall, endCall);

const ofKind = (trips: Trip[], kind: Route['kind']) => trips.filter(({ route }) => route.kind === kind);

/** Splits trips into networks that have no stop in common. */
function networksOf(trips: Trip[], calls: Calls, stopCount: number): Trip[][] {
  const leader = Int32Array.from({ length: stopCount }, (_, stop) => stop);
  const rootOf = (stop: number) => {
    while (leader[stop] !== stop) stop = leader[stop] = leader[leader[stop]];
    return stop;
  };
  for (const trip of trips) {
    const root = rootOf(calls.stop[trip.firstCall]);
    for (const stop of stopsOf(calls, trip)) leader[rootOf(stop)] = root;
  }
  return [...groupBy(trips, (trip) => rootOf(calls.stop[trip.firstCall])).values()];
}

/**
 * Some feeds give a station no platforms but one stop for its trains and another for its coaches, and then
 * put coaches on a rail route. A "train" that keeps to such coach stops is marked as the bus that it is.
 */
export function markCoaches(trips: Trip[], calls: Calls, stops: Stop[]): void {
  if (stops.some(({ platform }) => platform) || !stops.some(({ parent }) => parent)) return;
  const networks = networksOf(trips, calls, stops.length);
  const trainCount = ofKind(trips, 'train').length;
  const railway = networks.find((network) => ofKind(network, 'train').length > CLEAR_MAJORITY * trainCount);
  if (!railway) return;

  /** One entry for each stop in use. */
  function stationsOf(network: Trip[]): Stop[] {
    const used = new Set<number>();
    for (const trip of network) for (const stop of stopsOf(calls, trip)) used.add(stop);
    return [...used].map((stop) => stops[stop].parent ?? stops[stop]);
  }
  const railStops = stationsOf(railway);
  const railStations = new Set(railStops);
  if (railStops.length > railStations.size) return;

  const sharedStations = (network: Trip[]) =>
    stationsOf(network).filter((station) => railStations.has(station)).length;
  const beside = networks.filter((network) => network !== railway && sharedStations(network) > 0).flat();
  if (
    sharedStations(beside) < LEAST_SHARED_STATIONS ||
    ofKind(beside, 'bus').length < CLEAR_MAJORITY * beside.length
  )
    return;

  for (const [route, onRoute] of groupBy(ofKind(beside, 'train'), (trip) => trip.route)) {
    const byRoad: Route = { ...route, kind: 'bus' };
    for (const trip of onRoute) trip.route = byRoad;
  }
}
