import { inTurns } from './in-turns';
import { ENDS, NEVER, NO_BOARDING, type Departures, type Network } from './network';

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
  events: { place, departure, flags },
}: Pick<Network, 'fromSec' | 'untilSec' | 'placeCount' | 'events'>): Promise<Departures> {
  const lastSecond = untilSec - fromSec;
  const departs = (event: number) =>
    (flags[event] & (NO_BOARDING | ENDS)) === 0 && departure[event] >= 0 && departure[event] <= lastSecond;

  const nextBySecond = new Int32Array(lastSecond + 2);
  const first = new Int32Array(placeCount + 1).fill(1, 1);
  await inTurns(place.length, (from, until) => {
    for (let event = from; event < until; event++) {
      if (!departs(event)) continue;
      nextBySecond[departure[event] + 1]++;
      first[place[event] + 1]++;
    }
  });

  const byTime = new Int32Array(accumulate(nextBySecond));
  await inTurns(place.length, (from, until) => {
    for (let event = from; event < until; event++) {
      if (departs(event)) byTime[nextBySecond[departure[event]]++] = event;
    }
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
