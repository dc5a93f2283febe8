import { distanceM } from '@perron/domain/geo';
import { bisect, groupBy, groupRows } from '../../gtfs/columns';
import type { Trip } from '../../gtfs/trips';
import { DAY_SECONDS } from '../../gtfs/values';
import { endOf, placeOfStop, startOf } from '../lookup';
import type { Continuation, Timetable } from '../timetable';
import type { Draft } from './draft';
import { NEIGHBOUR_M } from './neighbours';

const LONGEST_BLOCK_WAIT = 30 * 60;
/** A longer wait comes from a slip in the feed, such as a departure a minute before the arrival. */
const LONGEST_STATED_WAIT = 12 * 3600;

const firstStop = ({ trips, calls }: Draft, trip: number) => calls.stop[trips.firstCall[trip]];
const lastStop = ({ trips, calls }: Draft, trip: number) => calls.stop[trips.firstCall[trip + 1] - 1];

/** The first service day, counted from that of `from`, on which `to` leaves after it, and the wait. */
function timing(draft: Draft, from: number, to: number) {
  const gap = startOf(draft, to) - endOf(draft, from);
  const daysLater = gap >= 0 ? 0 : Math.ceil(-gap / DAY_SECONDS);
  return { from, to, daysLater, wait: gap + daysLater * DAY_SECONDS };
}

/** Where a trip stops for travellers, leaving out the place where it joins another. */
function stationsOf({ trips, calls, stops }: Draft, trip: number, join: number): number[] {
  const stations: number[] = [];
  for (let call = trips.firstCall[trip]; call < trips.firstCall[trip + 1]; call++) {
    const place = stops.place[calls.stop[call]];
    if (calls.flags[call] !== 0 && place !== join) stations.push(place);
  }
  return stations;
}

/**
 * A train turns back when the last station it shared with its next trip is the first that it sees again,
 * and one of the two trips runs straight there. A ring line sees its stations again in the same order.
 */
function turnsBack(draft: Draft, from: number, to: number): boolean {
  const join = draft.stops.place[lastStop(draft, from)];
  const behind = stationsOf(draft, from, join).reverse();
  const ahead = stationsOf(draft, to, join);
  const shared = ahead.find((station) => behind.includes(station));
  if (shared === undefined || shared !== behind.find((station) => ahead.includes(station))) return false;
  return shared === ahead[0] || shared === behind[0];
}

function* withinBlocks(draft: Draft, trips: Trip[]): Iterable<Continuation> {
  const inBlocks = trips.filter(({ block, starts }) => block && !starts);
  for (const block of groupBy(inBlocks, ({ block, route }) => `${route.kind} ${block}`).values()) {
    if (block.length < 2) continue;
    const members = block
      .flatMap((trip) => draft.tripIndexes.get(trip) ?? [])
      .sort((a, b) => startOf(draft, a) - startOf(draft, b));
    const byOrigin = groupBy(members, (trip) => draft.stops.place[firstStop(draft, trip)]);

    for (const from of members) {
      const leaving = byOrigin.get(draft.stops.place[lastStop(draft, from)]) ?? [];
      for (
        let daysLater = 0, time = endOf(draft, from);
        time >= -LONGEST_BLOCK_WAIT;
        daysLater++, time -= DAY_SECONDS
      ) {
        const first = bisect(leaving.length, (index) => startOf(draft, leaving[index]) < time);
        const end = bisect(
          leaving.length,
          (index) => startOf(draft, leaving[index]) <= time + LONGEST_BLOCK_WAIT,
        );
        for (const to of leaving.slice(first, end)) {
          yield { from, to, daysLater, isSeated: !turnsBack(draft, from, to), isStated: false };
        }
      }
    }
  }
}

function* stated(draft: Draft): Iterable<Continuation> {
  const runsOf = (trip?: Trip) => {
    const first = trip && draft.tripIndexes.get(trip);
    return first === undefined ? [] : (trip?.starts ?? [0]).map((_, run) => first + run);
  };
  for (const transfer of draft.feeds.flatMap(({ transfers }) => transfers)) {
    if (transfer.type !== 'seated' && transfer.type !== 'reboard') continue;
    for (const from of runsOf(transfer.from.trip)) {
      const next = runsOf(transfer.to.trip)
        .map((to) => timing(draft, from, to))
        .sort((a, b) => a.wait - b.wait)
        .at(0);
      if (!next || next.wait > LONGEST_STATED_WAIT) continue;
      const apartM = distanceM(
        placeOfStop(draft, lastStop(draft, from)),
        placeOfStop(draft, firstStop(draft, next.to)),
      );
      if (apartM > NEIGHBOUR_M) continue;
      yield {
        from,
        to: next.to,
        daysLater: next.daysLater,
        isSeated: transfer.type === 'seated',
        isStated: true,
      };
    }
  }
}

export function buildContinuations(draft: Draft): Timetable['continuations'] {
  const tripCount = draft.trips.ids.length;
  const found = [...draft.feeds.flatMap(({ trips }) => [...withinBlocks(draft, trips)]), ...stated(draft)];
  const all = [...new Map(found.map((next) => [next.from * tripCount + next.to, next])).values()].filter(
    // Trips that take no time could otherwise go on as one another for ever.
    ({ from, to, daysLater }) =>
      daysLater > 0 || startOf(draft, to) > startOf(draft, from) || endOf(draft, to) > endOf(draft, from),
  );
  return {
    all,
    onward: groupRows(new Int32Array(all.map(({ from }) => from)), tripCount),
    former: groupRows(new Int32Array(all.map(({ to }) => to)), tripCount),
  };
}
