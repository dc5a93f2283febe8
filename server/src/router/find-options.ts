import { MOST_TRAINS, type End } from './lower-bounds';
import { fromFrameTime, NEVER, toFrameTime, type Network, type Period } from './network';
import { networkFor } from './networks';
import type { Schedule } from './runs-within';
import { Starts } from './starts';
import { Sweep, type Running, type Wishes } from './sweep';
import { trace, type RideSpan } from './trace';

/** A journey that no other beats on departure, arrival and changes. Its times include the walks at its ends. */
export interface Option {
  departureSec: number;
  arrivalSec: number;
  changes: number;
  spans: RideSpan[];
}

export interface OptionsQuery {
  origins: End[];
  destinations: End[];
  wishes: Wishes;
  running: Running;
  /** A journey outside these periods is not given, but it still beats the worse ones inside them. */
  departure: Period;
  arrival: Period;
  /** Which options to give, by departure. Those that leave together are never parted. */
  take: 'first' | 'last';
  count: number;
  /** Options that fail this are given too, but do not count. */
  counts?: (option: Option) => boolean;
  /** An option that only saves changes is dropped if it is more than this slower, unless it is direct. */
  slowerSeconds: number;
  longestSeconds: number;
  /** With 'first': an option may arrive this long after the period, if a counted one leaves no earlier. */
  overrunSeconds?: number;
}

/** In the network's own time, where every search looks forwards. */
interface Times {
  start: number;
  goal: number;
}

function inFrame(network: Network, { fromSec, untilSec }: Period) {
  const [a, b] = [toFrameTime(network, fromSec), toFrameTime(network, untilSec)];
  return { earliest: Math.min(a, b) | 0, latest: Math.max(a, b) | 0 };
}

/** Lowers the limits to what is worth finding from this start. */
function narrow(sweep: Sweep, query: OptionsQuery, found: Times[], start: number): void {
  sweep.tighten(1, start + query.longestSeconds + 1);
  for (const quick of found) {
    const tooSlow = start + (quick.goal - quick.start) + query.slowerSeconds + 1;
    sweep.tighten(2, Math.max(quick.goal, tooSlow));
  }
}

/** Gives up on each number of trains that can no longer reach the goal as late as `earliestGoal`. */
function retire(sweep: Sweep, query: OptionsQuery, fewestTrains: number, earliestGoal: number): void {
  let spent = fewestTrains;
  while (sweep.limits[spent] > earliestGoal) spent++;
  // A journey of more trains is still needed while it might show one of fewer to be too slow.
  if (spent <= Math.max(2, fewestTrains) || query.slowerSeconds === Infinity) sweep.tighten(spent, -NEVER);
}

function search(network: Network, query: OptionsQuery, departure: Period, arrival: Period): Option[] {
  const { mirrored } = network;
  const { count, counts, slowerSeconds, overrunSeconds = 0 } = query;
  const [startEnds, goalEnds] = mirrored
    ? [query.destinations, query.origins]
    : [query.origins, query.destinations];
  const startTimes = inFrame(network, mirrored ? arrival : departure);
  const goalTimes = inFrame(network, mirrored ? departure : arrival);
  const horizon = startTimes.earliest;
  if (mirrored) startTimes.earliest -= overrunSeconds;
  /** Narrows as options are counted. */
  const departures = mirrored ? goalTimes : startTimes;

  const sweep = new Sweep(network, goalEnds, query.wishes, query.running, goalTimes.latest);
  const starts = new Starts(sweep, startEnds, goalTimes.latest);
  const nodeShift = sweep.via >= 0 ? network.placeCount : 0;
  let fewestTrains = MOST_TRAINS + 1;
  for (const { station } of startEnds) {
    fewestTrains = Math.min(fewestTrains, sweep.bounds.trains[station + nodeShift] || 1);
  }

  // Of journeys that set out this much too late only the arrival matters, so one pass takes them all.
  const farLater = startTimes.latest + slowerSeconds + 1;
  const found: Times[] = sweep
    .explore(starts.take(farLater))
    .map(({ time }) => ({ start: farLater, goal: time }));
  const options: Option[] = [];
  const counted: number[] = [];

  for (let start = starts.nextTime(); start >= startTimes.earliest; start = starts.nextTime()) {
    if (start < horizon) departures.earliest = Math.max(departures.earliest, counted.at(-1) ?? NEVER);
    narrow(sweep, query, found, start);
    retire(sweep, query, fewestTrains, goalTimes.earliest);
    if (sweep.limits[fewestTrains] === -NEVER) break;

    const arrivals = sweep.explore(starts.take(start));
    for (const { trains, time: goal } of arrivals) {
      found.push({ start, goal });
      const isTooSlow = trains > 1 && goal - arrivals[arrivals.length - 1].time > slowerSeconds;
      if (isTooSlow || start > startTimes.latest || goal < goalTimes.earliest) continue;

      const leaves = mirrored ? goal : start;
      const option = {
        departureSec: fromFrameTime(network, leaves),
        arrivalSec: fromFrameTime(network, mirrored ? start : goal),
        changes: trains - 1,
        spans: trace(sweep, starts, { trains, time: goal }),
      };
      options.push(option);
      if (counts?.(option) === false) continue;
      counted.splice(counted.findLastIndex((other) => other >= leaves) + 1, 0, leaves);
      if (counted.length >= count) departures.earliest = counted[count - 1];
    }
  }
  return options
    .filter(({ departureSec }) => toFrameTime(network, departureSec) >= departures.earliest)
    .sort((a, b) => a.departureSec - b.departureSec || a.arrivalSec - b.arrivalSec);
}

/**
 * The way into the router: the first or last options in a period, by departure.
 *
 * The first ones are found in mirrored time, by trying each arrival at the destination in turn and seeking
 * the latest departure that makes it. The asked time then bounds the search from its very first step.
 */
export async function findOptions(schedule: Schedule, query: OptionsQuery): Promise<Option[]> {
  const { departure, arrival, longestSeconds, overrunSeconds = 0 } = query;
  const fromSec = Math.max(departure.fromSec, arrival.fromSec - longestSeconds);
  const untilSec = Math.min(arrival.untilSec, departure.untilSec + longestSeconds);
  const leaving = { fromSec, untilSec: Math.min(departure.untilSec, untilSec) };
  const arriving = { fromSec: Math.max(arrival.fromSec, fromSec), untilSec };
  if (leaving.untilSec < fromSec || arriving.fromSec > untilSec) return [];

  const mirrored = query.take === 'first';
  const frame = { mirrored, fromSec, untilSec: mirrored ? untilSec + overrunSeconds : untilSec };
  return search(await networkFor(schedule, frame), query, leaving, arriving);
}
