import { inTurns } from './in-turns';
import { NEVER, type Departures, type Network } from './network';

/** Turns counts into running totals, in place, and gives the last. */
function accumulate(counts: Int32Array): number {
  let total = 0;
  for (let index = 0; index < counts.length; index++) counts[index] = total += counts[index];
  return total;
}

/** Two counting sorts, by second and then by station: several times as quick as sorting each station's list. */
export async function buildDepartures({
  fromSec,
  untilSec,
  placeCount,
  events: { place, departure },
}: Pick<Network, 'fromSec' | 'untilSec' | 'placeCount' | 'events'>): Promise<Departures> {
  // No search boards outside the frame, so events there need no order among themselves.
  const afterFrame = untilSec - fromSec + 2;
  const secondOf = (event: number) => Math.min(afterFrame, Math.max(0, departure[event] + 1));

  const nextBySecond = new Int32Array(afterFrame + 2);
  const first = new Int32Array(placeCount + 1).fill(1, 1);
  await inTurns(place.length, (from, until) => {
    for (let event = from; event < until; event++) {
      nextBySecond[secondOf(event) + 1]++;
      first[place[event] + 1]++;
    }
  });

  const byTime = new Int32Array(accumulate(nextBySecond));
  await inTurns(place.length, (from, until) => {
    for (let event = from; event < until; event++) byTime[nextBySecond[secondOf(event)]++] = event;
  });

  const time = new Int32Array(accumulate(first)).fill(-NEVER);
  const event = new Int32Array(time.length);
  const lastByPlace = first.slice();
  await inTurns(byTime.length, (from, until) => {
    for (let index = from; index < until; index++) {
      const slot = ++lastByPlace[place[byTime[index]]];
      event[slot] = byTime[index];
      time[slot] = departure[byTime[index]];
    }
  });
  return { first, time, event };
}
