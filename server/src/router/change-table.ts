import type { SearchOptions } from '@perron/domain/journey-query';
import { LRUCache } from 'lru-cache';
import { remembered } from '../live/remembered';
import { perPlan } from '../timetable/per-plan';
import { DAY_SECONDS } from '../timetable/calendar';
import { changeSeconds, neighboursOf, stationChangeSeconds } from '../timetable/changes';
import type { Timetable } from '../timetable/timetable';
import { NEVER, type Network } from './network';

/** In `seconds`: it depends on the platforms, routes or trips, so ask `secondsBetween`. */
export const PARTICULAR = -1;

const TABLES_KEPT = 32;

/** The links from each station, first to itself and then to its neighbours. */
export interface ChangeTable {
  first: Int32Array;
  to: Int32Array;
  /** NEVER where the change is forbidden. */
  seconds: Int32Array;
  distanceM: Int32Array;
  /** No change anywhere is quicker. */
  leastSeconds: number;
}

function buildTable(plan: Timetable, mirrored: boolean, options: SearchOptions): ChangeTable {
  const { particular } = plan.transfers;
  const first = new Int32Array(plan.stations.length + 1);
  const [to, seconds, distancesM]: number[][] = [[], [], []];
  for (let from = 0; from < plan.stations.length; from++) {
    for (const { station, distanceM } of [{ station: from, distanceM: 0 }, ...neighboursOf(plan, from)]) {
      const needed =
        particular[from] && particular[station]
          ? PARTICULAR
          : stationChangeSeconds(plan, mirrored ? station : from, mirrored ? from : station, options);
      to.push(station);
      seconds.push(Math.min(needed, NEVER));
      distancesM.push(distanceM);
    }
    first[from + 1] = to.length;
  }
  return {
    first,
    to: Int32Array.from(to),
    seconds: Int32Array.from(seconds),
    distanceM: Int32Array.from(distancesM),
    leastSeconds: Math.max(
      0,
      seconds.reduce((a, b) => Math.min(a, b), DAY_SECONDS),
    ),
  };
}

const tablesOf = perPlan(() => new LRUCache<string, ChangeTable>({ max: TABLES_KEPT }));

export function changeTable({ plan, mirrored }: Network, options: SearchOptions): ChangeTable {
  const key = `${mirrored} ${options.minTransferMin} ${options.walkSpeed} ${options.stepFree}`;
  return remembered<string, ChangeTable>(tablesOf(plan), key, () => buildTable(plan, mirrored, options));
}

/** What a change needs between alighting at one event and boarding at another. */
export function secondsBetween(
  network: Network,
  alighting: number,
  boarding: number,
  options: SearchOptions,
) {
  const { plan, mirrored, runs, events } = network;
  const from = mirrored ? boarding : alighting;
  const to = mirrored ? alighting : boarding;
  const { stop, run } = events;
  return changeSeconds(plan, stop[from], runs.trip[run[from]], stop[to], runs.trip[run[to]], options);
}
