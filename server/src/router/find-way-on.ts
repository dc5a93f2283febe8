import type { Run } from '../live/snapshot';
import type { End } from './lower-bounds';
import { ENDS, toFrameTime, type Network, type Period, type Schedule } from './network';
import { networkFor } from './networks';
import { Sweep, type Wishes } from './sweep';
import { trace, type RideSpan } from './trace';

/** A traveller who has left the call `from` on this run and, if `to` is given, has got off there. */
export interface Aboard extends Run {
  from: number;
  to?: number;
}

interface WayOnQuery {
  aboard: Aboard;
  destinations: End[];
  wishes: Wishes;
  nowSec: number;
  /** From some time on that run until the latest arrival. */
  period: Period;
}

/** The run's last event up to that call. */
function eventAt({ runs, events }: Network, run: number, position: number): number {
  let event = runs.firstEvent[run + 1] - 1;
  while (events.position[event] > position) event--;
  return event;
}

/** Keeps the search from riding on past an event, by marking what follows as reached already. */
function endRideAt({ network: { events, seats }, reached, via }: Sweep, event: number): void {
  for (const left of events.flags[event] & ENDS ? (seats.get(event) ?? []) : [event]) {
    reached[left + 1] = 0;
    if (via >= 0) reached[left + 1 + events.flags.length] = 0;
  }
}

/** The rides that arrive first, with the fewest changes. The first of them is on the traveller's own run. */
export async function findWayOn(schedule: Schedule, query: WayOnQuery): Promise<RideSpan[] | undefined> {
  const { aboard, period } = query;
  const network = await networkFor(schedule, { mirrored: false, ...period });
  const { runs, events } = network;
  // A run's expected copy stands after its planned one.
  const run = runs.trip.findLastIndex(
    (trip, index) => trip === aboard.trip && runs.day[index] === aboard.day,
  );
  if (run < 0) return undefined;
  const boarding = eventAt(network, run, aboard.from);
  if (events.flags[boarding] & ENDS) return undefined;

  const sweep = new Sweep(
    network,
    query.destinations,
    query.wishes,
    'expected',
    toFrameTime(network, period.untilSec),
  );
  if (aboard.to !== undefined) endRideAt(sweep, eventAt(network, run, aboard.to));
  const start = { boardings: [boarding], walkM: () => 0 };
  const soonest = sweep.explore(start.boardings, toFrameTime(network, query.nowSec)).at(-1);
  return soonest && trace(sweep, start, soonest);
}
