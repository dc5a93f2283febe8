import type { Grouping } from '../../gtfs/columns';
import { inTurns } from '../../in-turns';
import { NEVER, type Departures, type Events, type Frame, type Network } from '../network';

/** Turns counts into running totals, in place, and gives the last. */
function accumulate(counts: Int32Array): number {
  let total = 0;
  for (let index = 0; index < counts.length; index++) counts[index] = total += counts[index];
  return total;
}

/**
 * The events from `firstEvent` on, by departure. It is a counting sort, which keeps those of one second in order.
 * No search boards outside the frame, so the events there need no order among themselves.
 */
export async function byDeparture(frame: Frame, { departure }: Events, firstEvent = 0): Promise<Int32Array> {
  const afterFrame = frame.untilSec - frame.fromSec + 2;
  const secondOf = (event: number) => Math.min(afterFrame, Math.max(0, departure[event] + 1));

  const nextBySecond = new Int32Array(afterFrame + 2);
  await inTurns(firstEvent, departure.length, (from, until) => {
    for (let event = from; event < until; event++) nextBySecond[secondOf(event) + 1]++;
  });

  const sorted = new Int32Array(accumulate(nextBySecond));
  await inTurns(firstEvent, departure.length, (from, until) => {
    for (let event = from; event < until; event++) sorted[nextBySecond[secondOf(event)]++] = event;
  });
  return sorted;
}

/** Two counting sorts, by second and then by place: several times as quick as sorting each place's list. */
async function sortAdded(base: Network, events: Events): Promise<Grouping> {
  const { place } = events;
  const firstAdded = base.events.place.length;
  const byTime = await byDeparture(base, events, firstAdded);

  const first = new Int32Array(base.placeCount + 1);
  await inTurns(firstAdded, place.length, (from, until) => {
    for (let event = from; event < until; event++) first[place[event] + 1]++;
  });

  const rows = new Int32Array(accumulate(first));
  const nextByPlace = first.slice();
  await inTurns(0, byTime.length, (from, until) => {
    for (let index = from; index < until; index++) rows[nextByPlace[place[byTime[index]]]++] = byTime[index];
  });
  return { first, rows };
}

/** Merges the added events into the base's lists. */
export async function extendDepartures(base: Network, events: Events): Promise<Departures> {
  const known = base.departures;
  const added = await sortAdded(base, events);
  const first = new Int32Array(base.placeCount + 1);
  const time = new Int32Array(base.placeCount + events.place.length);
  const event = new Int32Array(time.length);

  function merge(place: number) {
    let slot = first[place];
    let nextKnown = known.first[place] + 1;
    let nextAdded = added.first[place];
    const [knownEnd, addedEnd] = [known.first[place + 1], added.first[place + 1]];
    for (time[slot++] = -NEVER; nextKnown < knownEnd || nextAdded < addedEnd; slot++) {
      const isKnownFirst =
        nextAdded === addedEnd ||
        (nextKnown < knownEnd && known.time[nextKnown] <= events.departure[added.rows[nextAdded]]);
      time[slot] = isKnownFirst ? known.time[nextKnown] : events.departure[added.rows[nextAdded]];
      event[slot] = isKnownFirst ? known.event[nextKnown++] : added.rows[nextAdded++];
    }
    first[place + 1] = slot;
  }

  await inTurns(0, base.placeCount, (from, until) => {
    for (let place = from; place < until; place++) merge(place);
  });
  return { first, time, event };
}
