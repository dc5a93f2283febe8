import type { SearchOptions } from '@perron/domain/journey-query';
import { LRUCache } from 'lru-cache';
import { remembered } from '../remembered';
import { DAY_SECONDS } from '../timetable/calendar';
import { changeSeconds, changeSecondsRange, neighboursOf } from '../timetable/changes';
import { perPlan } from '../timetable/per-plan';
import type { Timetable } from '../timetable/timetable';
import { NEVER, type Network } from './network';

const TABLES_KEPT = 32;

/** The links from each station, first to itself and then to its neighbours. */
export interface ChangeTable {
  first: Int32Array;
  to: Int32Array;
  /** They differ where the time depends on platforms, routes or trips, and are NEVER for a forbidden change. */
  leastSeconds: Int32Array;
  mostSeconds: Int32Array;
  distanceM: Int32Array;
  /** No change anywhere takes less. */
  quickestSeconds: number;
}

function buildTable(plan: Timetable, mirrored: boolean, options: SearchOptions): ChangeTable {
  const count = plan.neighbours.reduce((sum, { length }) => sum + length + 1, 0);
  const table = {
    first: new Int32Array(plan.stations.length + 1),
    to: new Int32Array(count),
    leastSeconds: new Int32Array(count),
    mostSeconds: new Int32Array(count),
    distanceM: new Int32Array(count),
    quickestSeconds: DAY_SECONDS,
  };
  let link = 0;
  for (let here = 0; here < plan.stations.length; here++) {
    for (const { station, distanceM } of [{ station: here, distanceM: 0 }, ...neighboursOf(plan, here)]) {
      const [least, most] = changeSecondsRange(
        plan,
        mirrored ? station : here,
        mirrored ? here : station,
        options,
      );
      table.to[link] = station;
      table.leastSeconds[link] = Math.min(least, NEVER);
      table.mostSeconds[link] = Math.min(most, NEVER);
      table.distanceM[link++] = distanceM;
      table.quickestSeconds = Math.min(table.quickestSeconds, least);
    }
    table.first[here + 1] = link;
  }
  return table;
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
