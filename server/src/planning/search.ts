import type { JourneyQuery, SearchOptions } from '@perron/domain/journey-query';
import { toMs } from '@perron/domain/time';
import type { Snapshot } from '../live/snapshot';
import { findOptions, type Option, type OptionsQuery } from '../router/find-options';
import type { Period } from '../router/network';
import type { Running, Wishes } from '../router/sweep';
import { DAY_SECONDS } from '../timetable/calendar';
import { findStation } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';
import type { Walking } from '../walking/walking';
import { journeyEnd, knownStation, wholeWalk, type JourneyEnd, type TimedWalk } from './ends';

/** An option that only saves changes may be this much slower. */
const SLOWER_SECONDS = 3600;

export const ANY_TIME: Period = { fromSec: -Infinity, untilSec: Infinity };

export interface Surroundings {
  walking: Walking;
  nowMs: number;
}

/** A query, with its places turned into stations and walks. */
export interface Search {
  snapshot: Snapshot;
  nowMs: number;
  from: JourneyEnd;
  to: JourneyEnd;
  walk?: TimedWalk;
  mode: JourneyQuery['mode'];
  askedSec: number;
  options: SearchOptions;
  wishes: Wishes;
  horizonSeconds: number;
}

/** A saved query may name a station that the timetable has lost since. */
export const hasKnownStations = (plan: Timetable, { from, to, options }: JourneyQuery) =>
  [from.stationId, to.stationId, options?.via].every(
    (id) => id === undefined || findStation(plan, id) !== undefined,
  );

export async function searchOf(
  snapshot: Snapshot,
  query: JourneyQuery,
  { walking, nowMs }: Surroundings,
): Promise<Search> {
  const { plan } = snapshot;
  const { mode, options = {} } = query;
  const via = options.via === undefined ? undefined : knownStation(plan, options.via);
  const walker = { plan, walking, options };
  const [from, to, walk] = await Promise.all([
    journeyEnd(walker, query.from, 'from'),
    journeyEnd(walker, query.to, 'to'),
    wholeWalk(walker, query.from, query.to),
  ]);
  const isDetour =
    via !== undefined && ![from, to].some(({ place }) => place.stationId === plan.stations[via].id);
  const { minTransferMin, maxTransfers, walkSpeed, stepFree, bike } = options;
  return {
    snapshot,
    nowMs,
    from,
    to,
    walk: isDetour ? undefined : walk,
    mode,
    askedSec: Math.floor(toMs(query.dateTime) / 1000),
    options,
    wishes: {
      viaStation: isDetour ? via : undefined,
      minTransferMin,
      maxTransfers,
      walkSpeed,
      stepFree,
      bike,
    },
    horizonSeconds: DAY_SECONDS + plan.longestRunSeconds,
  };
}

/** No journey is worth taking that is slower than walking, all the way or past a station that both ends reach. */
function longestSeconds({ from, to, walk, wishes, horizonSeconds }: Search): number {
  if (wishes.viaStation !== undefined) return horizonSeconds;
  let longest = Math.min(horizonSeconds, walk?.seconds ?? Infinity);
  for (const there of from.stations) {
    const back = to.stations.find(({ station }) => station === there.station);
    if (back) longest = Math.min(longest, there.seconds + back.seconds);
  }
  return longest;
}

export type Sought = Pick<
  OptionsQuery,
  'departure' | 'arrival' | 'take' | 'count' | 'counts' | 'overrunSeconds'
>;

export const optionsOf = (search: Search, running: Running, sought: Sought): Promise<Option[]> =>
  findOptions(search.snapshot, {
    origins: search.from.stations,
    destinations: search.to.stations,
    wishes: search.wishes,
    running,
    slowerSeconds: SLOWER_SECONDS,
    longestSeconds: longestSeconds(search),
    ...sought,
  });

/** Within the horizon, the option nearest to the asked time that can be travelled. */
export async function nearestOption(search: Search): Promise<Option | undefined> {
  const { askedSec, horizonSeconds } = search;
  const leaves = search.mode === 'depart';
  const period = leaves
    ? { fromSec: askedSec, untilSec: askedSec + horizonSeconds }
    : { fromSec: askedSec - horizonSeconds, untilSec: askedSec };
  const take = leaves ? 'first' : 'last';
  return (await optionsOf(search, 'expected', { departure: period, arrival: period, take, count: 1 })).at(0);
}
