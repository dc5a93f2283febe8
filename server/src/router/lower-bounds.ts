import { LIMITS } from '@perron/domain/limits';
import FlatQueue from 'flatqueue';
import { LRUCache } from 'lru-cache';
import { derived, remembered } from '../remembered';
import type { ChangeTable } from './change-table';
import { ENDS, NEVER, NO_ALIGHTING, type Network } from './network';

export const MOST_TRAINS = LIMITS.transfers + 1;
const TOO_MANY = MOST_TRAINS + 1;
/** A table for every station would grow with the square of their number. */
const GOALS_KEPT = 512;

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
  /** Every time at which a train brings someone to the goal, rising, after one that is before all others. */
  goalTimes: Int32Array;
}

const queue = new FlatQueue<number>();

/** Dijkstra's search back from the goals, over each hop's quickest train. Waits and walks count for nothing. */
function fewestSeconds({ plan, placeCount, hops }: Network, walks: ChangeTable, goals: End[]) {
  const { first, rows } = hops;
  const seconds = new Int32Array(placeCount).fill(NEVER);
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
  return seconds;
}

/** A breadth-first search from the goals, a corridor at a time. */
function fewestTrains({ plan, placeCount, corridors }: Network, walks: ChangeTable, goals: End[]) {
  const { places, byPlace } = corridors;
  const trains = new Uint8Array(placeCount).fill(TOO_MANY);
  const isRidden = new Uint8Array(places.first.length);
  const isBoarded = new Uint8Array(placeCount);
  const found = goals.map(({ station }) => station);
  for (const station of found) trains[station] = 0;

  for (let next = 0; next < found.length && trains[found[next]] < MOST_TRAINS; next++) {
    const count = trains[found[next]] + 1;
    for (let index = byPlace.first[found[next]]; index < byPlace.first[found[next] + 1]; index++) {
      const corridor = byPlace.rows[index];
      if (isRidden[corridor]) continue;
      isRidden[corridor] = 1;
      for (let visit = places.first[corridor]; visit < places.first[corridor + 1]; visit++) {
        const place = places.rows[visit];
        if (isBoarded[place]) continue;
        isBoarded[place] = 1;
        if (place >= plan.stations.length) trains[place] = count;
        else markAround(walks, place, count, trains, found);
      }
    }
  }
  return trains;
}

function markAround(walks: ChangeTable, station: number, count: number, trains: Uint8Array, found: number[]) {
  for (let link = walks.first[station]; link < walks.first[station + 1]; link++) {
    if (trains[walks.to[link]] <= count) continue;
    trains[walks.to[link]] = count;
    found.push(walks.to[link]);
  }
}

function goalTimes({ departures: { first, event }, events }: Network, goals: End[]) {
  const times = [-NEVER - 1];
  for (const { station, seconds } of goals) {
    for (let index = first[station] + 1; index < first[station + 1]; index++) {
      const isArrival = event[index] > 0 && (events.flags[event[index] - 1] & ENDS) === 0;
      if (isArrival && (events.flags[event[index]] & NO_ALIGHTING) === 0)
        times.push(events.arrival[event[index]] + seconds);
    }
  }
  return new Int32Array(times).sort();
}

const boundsKept = derived((_network: Network) => new LRUCache<string, LowerBounds>({ max: GOALS_KEPT }));

function boundsTo(network: Network, walks: ChangeTable, goals: End[]) {
  const key = goals.map(({ station, seconds }) => `${station}+${seconds}`).join();
  return remembered<string, LowerBounds>(boundsKept(network), key, () => ({
    seconds: fewestSeconds(network, walks, goals),
    trains: fewestTrains(network, walks, goals),
    goalTimes: goalTimes(network, goals),
  }));
}

export function lowerBounds(network: Network, walks: ChangeTable, goals: End[], via?: number): LowerBounds {
  const toGoal = boundsTo(network, walks, goals);
  if (via === undefined) return toGoal;

  const { placeCount } = network;
  const toVia = boundsTo(network, walks, [{ station: via, seconds: 0, distanceM: 0 }]);
  const seconds = new Int32Array(2 * placeCount);
  const trains = new Uint8Array(2 * placeCount);
  seconds.set(toGoal.seconds);
  trains.set(toGoal.trains);
  for (let place = 0; place < placeCount; place++) {
    const [before, after] = [toVia.trains[place], toGoal.trains[via]];
    seconds[placeCount + place] = toVia.seconds[place] + toGoal.seconds[via];
    // One train may serve both halves.
    trains[placeCount + place] = Math.min(TOO_MANY, Math.max(before, after, before + after - 1));
  }
  return { seconds, trains, goalTimes: toGoal.goalTimes };
}
