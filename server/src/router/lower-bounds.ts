import { LIMITS } from '@perron/domain/limits';
import FlatQueue from 'flatqueue';
import type { ChangeTable } from './change-table';
import { NEVER, type Network } from './network';

export const MOST_TRAINS = LIMITS.transfers + 1;
const TOO_MANY = MOST_TRAINS + 1;

/** A station at which a journey may start or end, with the walk between it and the traveller's own end. */
export interface End {
  station: number;
  seconds: number;
  distanceM: number;
}

/**
 * By place: the least that it takes from there to the goal, whatever the time of day. With a via station, a
 * second half holds the same for a traveller who has yet to call there.
 */
export interface LowerBounds {
  seconds: Int32Array;
  trains: Uint8Array;
}

const queue = new FlatQueue<number>();

/** Dijkstra's search back from the goals, over each hop's quickest train. Waits and walks count for nothing. */
function fewestSeconds({ plan, lines }: Network, walks: ChangeTable, goals: End[], seconds: Int32Array) {
  const { first, rows } = lines.hops;
  seconds.fill(NEVER);
  for (const goal of goals) queue.push(goal.station, (seconds[goal.station] = goal.seconds));
  while (queue.length > 0) {
    const known = queue.peekValue() ?? 0;
    const place = queue.pop() ?? 0;
    if (known > seconds[place]) continue;
    for (let hop = first[place]; hop < first[place + 1]; hop += 2) {
      const total = known + rows[hop + 1];
      if (total < seconds[rows[hop]]) queue.push(rows[hop], (seconds[rows[hop]] = total));
    }
    if (place >= plan.stations.length) continue;
    for (let link = walks.first[place]; link < walks.first[place + 1]; link++) {
      if (known < seconds[walks.to[link]]) queue.push(walks.to[link], (seconds[walks.to[link]] = known));
    }
  }
}

/** A breadth-first search back from the goals, a line at a time. */
function fewestTrains({ plan, lines }: Network, walks: ChangeTable, goals: End[], trains: Uint8Array) {
  const { places, lineOfVisit, visits, former } = lines;
  /** By line: its first visit from which no goal is known to be reached. */
  const unseen = places.first.slice();
  const found = goals.map(({ station }) => station);
  trains.fill(TOO_MANY);
  for (const station of found) trains[station] = 0;

  const mark = (place: number, count: number) => {
    if (trains[place] <= count) return;
    trains[place] = count;
    found.push(place);
  };
  const rideTo = (line: number, end: number, count: number) => {
    const start = unseen[line];
    if (start >= end) return;
    unseen[line] = end;
    for (let visit = start; visit < end; visit++) {
      const place = places.rows[visit];
      mark(place, count);
      if (place >= plan.stations.length) continue;
      for (let link = walks.first[place]; link < walks.first[place + 1]; link++) mark(walks.to[link], count);
    }
    if (start > places.first[line]) return;
    for (let join = former.first[line]; join < former.first[line + 1]; join++) {
      rideTo(former.rows[join], places.first[former.rows[join] + 1], count);
    }
  };

  for (const place of found) {
    if (trains[place] === MOST_TRAINS) break;
    for (let index = visits.first[place]; index < visits.first[place + 1]; index++) {
      rideTo(lineOfVisit[visits.rows[index]], visits.rows[index], trains[place] + 1);
    }
  }
}

export function lowerBounds(network: Network, walks: ChangeTable, goals: End[], via?: number): LowerBounds {
  const { placeCount } = network;
  const seconds = new Int32Array(via === undefined ? placeCount : 2 * placeCount);
  const trains = new Uint8Array(seconds.length);
  fewestSeconds(network, walks, goals, seconds);
  fewestTrains(network, walks, goals, trains);
  if (via === undefined) return { seconds, trains };

  const stopover = [{ station: via, seconds: 0, distanceM: 0 }];
  fewestSeconds(network, walks, stopover, seconds.subarray(placeCount));
  fewestTrains(network, walks, stopover, trains.subarray(placeCount));
  for (let node = placeCount; node < seconds.length; node++) {
    seconds[node] += seconds[via];
    // One train may serve both halves.
    const total = Math.max(trains[node], trains[via], trains[node] + trains[via] - 1);
    trains[node] = Math.min(TOO_MANY, total);
  }
  return { seconds, trains };
}
