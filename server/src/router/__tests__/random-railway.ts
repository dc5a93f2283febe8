import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { runUpdate, type CallUpdate, type LiveEntity } from '@perron/dev/feeds/live-message';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import type { SearchOptions } from '@perron/domain/journey-query';
import { MINUTE_MS, shiftDay, toMs } from '@perron/domain/time';
import fc from 'fast-check';

export type Dice = ReturnType<typeof diceOf>;

function diceOf(throws: Iterator<number>) {
  const int = (from: number, to: number) => from + (throws.next().value % (to - from + 1));
  return {
    int,
    oneIn: (times: number) => int(1, times) === 1,
    pick: <T>(items: readonly T[]) => items[int(0, items.length - 1)],
  };
}

/** Checks a property with dice of many seeds. Set PROPERTY_RUNS to try more of them. */
export const forManySeeds = (runs: number, check: (dice: Dice) => Promise<void>) =>
  fc.assert(
    fc.asyncProperty(fc.noBias(fc.infiniteStream(fc.nat(), { noHistory: true })), (throws) =>
      check(diceOf(throws)),
    ),
    { seed: 1, numRuns: Number(process.env.PROPERTY_RUNS ?? runs) },
  );

export const clock = (minute: number) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');

interface Trip {
  id: string;
  route: string;
  stops: string[];
  endMinute: number;
}

function addTrips(feed: GtfsFeed, { int, oneIn, pick }: Dice, stations: string[], lastHour: number): Trip[] {
  // Times on a coarse grid make many journeys tie.
  const step = pick([1, 5, 5, 10]);
  const trips: Trip[] = [];
  let block = 0;
  for (let count = int(12, 45); trips.length < count;) {
    const former = oneIn(4) ? (oneIn(3) ? pick([undefined, ...trips]) : trips.at(-1)) : undefined;
    const route = pick(['IC', 'RE']);
    const id = `${route}${trips.length}`;
    const stops = [former?.stops.at(-1) ?? `${pick(stations)}/${int(1, 2)}`];
    for (let length = int(2, 5); stops.length < length;) {
      const station = pick(stations);
      if (!stops[stops.length - 1].startsWith(station)) stops.push(`${station}/${int(1, 2)}`);
    }

    let minute = former
      ? former.endMinute + int(0, 2) * step
      : int((6 * 60) / step, (lastHour * 60) / step) * step;
    const calls = stops.map((stop, index) => {
      if (index > 0) minute += int(0, (oneIn(8) ? 120 : 30) / step) * step;
      const arrival = clock(minute);
      if (oneIn(3)) minute += step;
      return `${stop} ${arrival}-${clock(minute)} ${oneIn(9) ? 'no-board' : ''} ${oneIn(9) ? 'no-alight' : ''}`;
    });
    const sharesBlock = former !== undefined && former === trips.at(-1) && oneIn(2);
    feed.trip(id, calls.join(','), {
      block_id: sharesBlock ? block : ++block,
      wheelchair_accessible: pick([0, 0, 1, 1, 1, 2]),
      bikes_allowed: pick([0, 0, 1, 1, 1, 2]),
    });
    if (former && !sharesBlock)
      feed.add('transfers', { from_trip_id: former.id, to_trip_id: id, transfer_type: 4 });
    trips.push({ id, route, stops, endMinute: minute });
  }
  return trips;
}

function addTransferRules(feed: GtfsFeed, { int, oneIn, pick }: Dice, trips: Trip[]) {
  for (let count = int(0, 8); count > 0; count--) {
    const from = pick(trips);
    const fromStop = pick(from.stops);
    const [station] = fromStop.split('/');
    const isHere = (stop: string) => stop.startsWith(station);
    const to = pick(trips.filter(({ stops }) => stops.some(isHere)));
    const toStop = pick(oneIn(5) ? to.stops : to.stops.filter(isHere));
    const scope = pick(['station', 'stop', 'route', 'trip']);
    const transfer_type = pick([1, 2, 2, 3]);
    feed.add('transfers', {
      from_stop_id: scope === 'station' ? station : fromStop,
      to_stop_id: scope === 'station' ? toStop.split('/')[0] : toStop,
      ...(scope === 'route' && { from_route_id: from.route, to_route_id: to.route }),
      ...(scope === 'trip' && { from_trip_id: from.id, to_trip_id: to.id }),
      transfer_type,
      min_transfer_time: transfer_type === 2 ? int(1, 20) * 60 : undefined,
    });
  }
}

function liveEntities({ int, oneIn, pick }: Dice, trips: Trip[], day: string): LiveEntity[] {
  const updates = trips.flatMap(({ id, stops }) => {
    if (oneIn(2)) return [];
    if (oneIn(6)) return runUpdate({ tripId: id, day, state: oneIn(4) ? 'DELETED' : 'CANCELED' });
    const calls = stops.flatMap((_, index): CallUpdate | [] => {
      if (oneIn(2)) return [];
      return oneIn(6)
        ? { sequence: index + 1, state: 'SKIPPED' }
        : { sequence: index + 1, delayMin: int(-1, 8) * 5 };
    });
    return runUpdate({ tripId: id, day, calls });
  });
  for (let count = int(0, 2); count > 0; count--) {
    let time = toMs(at('06:00', day)) + int(0, 60) * 5 * MINUTE_MS;
    const calls = pick(trips)
      .stops.toReversed()
      .map((stopId) => ({ stopId, time: (time += int(1, 4) * 5 * MINUTE_MS) }));
    updates.push(runUpdate({ tripId: `extra${count}`, day, routeId: trips[0].route, state: 'ADDED', calls }));
  }
  return updates;
}

/** A small network with walks, through trains and transfer rules, on one morning or around the clock for days. */
export async function randomRailway(dice: Dice, { isLive = false, days = 1, day = TEST_DAY } = {}) {
  const { int, oneIn, pick } = dice;
  const from = shiftDay(day, -Math.floor(days / 2));
  const feed = new GtfsFeed({ from, until: shiftDay(from, days - 1) });
  const stations = [...'ABCDEFGHIJKL'].slice(0, int(4, 12));
  let lat = 52;
  for (const id of stations)
    feed.station(id, { stop_lat: (lat += oneIn(4) ? int(1, 5) / 1000 : 0.1), stop_lon: 5 });
  const trips = addTrips(feed, dice, stations, days > 1 ? 28 : 10);
  addTransferRules(feed, dice, trips);

  const snapshot = snapshotOf(
    await timetableOf(feed),
    isLive ? liveEntities(dice, trips, day) : [],
    at('06:00', day),
  );
  const stepFree = new Map(oneIn(2) ? [[pick(stations), 'no' as const]] : []);
  return { ...snapshot, editorial: { disruptions: [], stepFree } };
}

export const randomOptions = ({ int, oneIn, pick }: Dice, stationIds: string[]): SearchOptions => ({
  via: oneIn(4) ? pick(stationIds) : undefined,
  minTransferMin: oneIn(4) ? int(0, 15) : undefined,
  maxTransfers: oneIn(4) ? int(0, 3) : undefined,
  walkSpeed: oneIn(4) ? int(2, 7) : undefined,
  stepFree: oneIn(5),
  bike: oneIn(5),
});
