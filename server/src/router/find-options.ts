import type { End } from './lower-bounds';
import { fromFrameTime, NEVER, toFrameTime, type Network, type Period, type Schedule } from './network';
import { networkFor } from './networks';
import { Selection } from './selection';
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
  /** With 'first': how long after the period an option may arrive if it leaves before another, or alone. */
  overrunSeconds?: number;
}

const USUAL_WAIT_SECONDS = 3600;

/** In the network's own time, where every search looks forwards. */
interface Times {
  start: number;
  goal: number;
}

const overrunOf = ({ take, overrunSeconds = 0 }: OptionsQuery) => (take === 'first' ? overrunSeconds : 0);

function inFrame(network: Network, { fromSec, untilSec }: Period) {
  const [a, b] = [toFrameTime(network, fromSec), toFrameTime(network, untilSec)];
  return { earliest: Math.min(a, b) | 0, latest: Math.max(a, b) | 0 };
}

/**
 * Starts a search by taking all departures from `farLater` on in one pass. They leave so long after the wanted
 * period that the first to arrive ousts every option with a change that arrives no sooner. Without a limit that
 * pass would ride every train there is, so it looks twice as far each time until it gets there.
 */
function setOut(network: Network, query: OptionsQuery, farLater: number, arriveBy: number) {
  const { origins, destinations, wishes, running } = query;
  for (let reach = 2; ; reach *= 2) {
    const sweep = new Sweep(network, network.mirrored ? origins : destinations, wishes, running, arriveBy);
    const starts = new Starts(sweep, network.mirrored ? destinations : origins, arriveBy);
    const limit = farLater + reach * (starts.fewestSeconds + USUAL_WAIT_SECONDS);
    sweep.tighten(2, limit);
    const soonest = sweep.explore(starts.take(farLater)).at(-1)?.time ?? NEVER;
    sweep.tighten(2, soonest);
    if (soonest < limit || limit > arriveBy) return { sweep, starts };
  }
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
  const { slowerSeconds } = query;
  const overrunSeconds = overrunOf(query);
  const startTimes = inFrame(network, mirrored ? arrival : departure);
  const goalTimes = inFrame(network, mirrored ? departure : arrival);

  const { sweep, starts } = setOut(network, query, startTimes.latest + slowerSeconds + 1, goalTimes.latest);
  const selection = new Selection(query, mirrored ? goalTimes : startTimes);
  const found: Times[] = [];
  for (
    let start = starts.nextTime();
    start >= startTimes.earliest - overrunSeconds;
    start = starts.nextTime()
  ) {
    if (start < startTimes.earliest) selection.close();
    narrow(sweep, query, found, start);
    retire(sweep, query, starts.fewestTrains, goalTimes.earliest);
    if (sweep.limits[starts.fewestTrains] === -NEVER) break;

    const arrivals = sweep.explore(starts.take(start));
    for (const { trains, time: goal } of arrivals) {
      found.push({ start, goal });
      const isTooSlow = trains > 1 && goal - arrivals[arrivals.length - 1].time > slowerSeconds;
      if (isTooSlow || start > startTimes.latest || goal < goalTimes.earliest) continue;

      const [leaves, arrives] = mirrored ? [goal, start] : [start, goal];
      const option = {
        departureSec: fromFrameTime(network, leaves),
        arrivalSec: fromFrameTime(network, arrives),
        changes: trains - 1,
        spans: trace(sweep, starts, { trains, time: goal }),
      };
      selection.add(option, leaves);
    }
  }
  return selection.sorted();
}

/**
 * The way into the router: the first or last options in a period, by departure.
 *
 * The first ones are found in mirrored time, by trying each arrival at the destination in turn and seeking
 * the latest departure that makes it. The asked time then bounds the search from its very first step.
 */
export async function findOptions(schedule: Schedule, query: OptionsQuery): Promise<Option[]> {
  const { departure, arrival, longestSeconds } = query;
  const fromSec = Math.max(departure.fromSec, arrival.fromSec - longestSeconds);
  const untilSec = Math.min(arrival.untilSec, departure.untilSec + longestSeconds);
  const leaving = { fromSec, untilSec: Math.min(departure.untilSec, untilSec) };
  const arriving = { fromSec: Math.max(arrival.fromSec, fromSec), untilSec };
  if (leaving.untilSec < fromSec || arriving.fromSec > untilSec) return [];

  const frame = { mirrored: query.take === 'first', fromSec, untilSec: untilSec + overrunOf(query) };
  return search(await networkFor(schedule, frame), query, leaving, arriving);
}
