import { distanceM, type Point } from '@perron/domain/geo';
import type { Trip } from './trips';
import { formatTime } from './values';

/** Bits of `calls.flags`. A call with neither is a train passing through. */
export const BOARDS = 1;
export const ALIGHTS = 2;

/** A time that the feed leaves open. */
export const BLANK = -1;

export type Calls = ReturnType<typeof emptyCalls>;

export const emptyCalls = (count: number, ints = (length: number): Int32Array => new Int32Array(length)) => ({
  stop: ints(count),
  arrival: ints(count),
  departure: ints(count),
  flags: new Uint8Array(count),
  sequence: ints(count),
  headsign: ints(count),
});

/** Spreads the time between two timed calls over those between them, by distance and in whole minutes. */
function interpolate(
  { stop, arrival, departure }: Calls,
  from: number,
  to: number,
  positions: Point[],
): void {
  const reachedM = [0];
  for (let call = from; call < to; call++) {
    reachedM.push(reachedM[call - from] + (distanceM(positions[stop[call]], positions[stop[call + 1]]) || 1));
  }
  for (let call = from + 1; call < to; call++) {
    const seconds = ((arrival[to] - departure[from]) * reachedM[call - from]) / reachedM[to - from];
    arrival[call] = departure[call] = Math.min(arrival[to], departure[from] + Math.round(seconds / 60) * 60);
  }
}

/** Fills in a trip's blank times, or says at which call it is broken. */
export function settleTimes(calls: Calls, { firstCall, endCall }: Trip, positions: Point[]) {
  const { arrival, departure, sequence } = calls;
  let timed = firstCall;
  for (let call = firstCall; call < endCall; call++) {
    if (call > firstCall && sequence[call] === sequence[call - 1]) {
      return { call, text: `stop_sequence ${sequence[call]} is used twice` };
    }
    if (arrival[call] === BLANK) {
      if (call === firstCall || call === endCall - 1)
        return { call, text: 'the first and last stops need a time' };
      continue;
    }
    const left = call > firstCall ? departure[timed] : 0;
    if (arrival[call] < left) return { call, text: goesBack(left, arrival[call]) };
    if (departure[call] < arrival[call]) return { call, text: goesBack(arrival[call], departure[call]) };
    if (call > timed + 1) interpolate(calls, timed, call, positions);
    timed = call;
  }
  return undefined;
}

const goesBack = (from: number, to: number) =>
  `the time goes back from ${formatTime(from)} to ${formatTime(to)}`;
