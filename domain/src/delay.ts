import { MINUTE_MS, toMs, type Moment } from './time';

export type Punctuality = 'unknown' | 'on_time' | 'slightly_late' | 'late';

/** Whole minutes, rounded down, and so below zero for a train that is early. */
export const minutesOffPlan = (planned: Moment, expected: Moment) =>
  Math.floor((toMs(expected) - toMs(planned)) / MINUTE_MS);

/** Running early is no delay. No expected time is no live data, not "on time". */
export const delayMinutes = (planned: Moment, expected: Moment | undefined) =>
  expected === undefined ? undefined : Math.max(0, minutesOffPlan(planned, expected));

export function punctuality(delayMin: number | undefined): Punctuality {
  if (delayMin === undefined) return 'unknown';
  if (delayMin <= 1) return 'on_time';
  return delayMin < 3 ? 'slightly_late' : 'late';
}
