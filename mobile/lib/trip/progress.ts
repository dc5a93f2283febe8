import { MINUTE_MS, toMs } from '@perron/domain/time';
import type { Call } from '@perron/domain/trip';
import type { TripLink } from './trip-link';

export interface Progress {
  state: 'waiting' | 'approaching' | 'standing' | 'arrived';
  /** The call that the state is about. All before it are passed. */
  position: number;
  call: Call;
  /** False when only the timetable says so. */
  live: boolean;
}

export const hasLiveTimes = (call: Call | undefined) => Boolean(call?.expectedArr ?? call?.expectedDep);

const arrivalOf = (call: Call) => call.expectedArr ?? call.plannedArr;
const departureOf = (call: Call) => call.expectedDep ?? call.plannedDep;

/** Times show whole minutes, so the 08:07 has not left while the clock still says 08:07. */
const hasLeft = (call: Call, nowMs: number) =>
  toMs(departureOf(call) ?? arrivalOf(call) ?? 0) < nowMs - (nowMs % MINUTE_MS);

/** How far the train has come, going by its times. Nothing when it calls nowhere. */
export function progressOf(calls: Call[], nowMs: number): Progress | undefined {
  const served = calls.filter(({ cancelled }) => !cancelled);
  const call = served.find((each) => !hasLeft(each, nowMs)) ?? served.at(-1);
  if (!call) return undefined;
  const where = { call, position: calls.indexOf(call), live: hasLiveTimes(call) };
  if (call === served[0] && !hasLeft(call, nowMs)) return { ...where, state: 'waiting' };
  if (toMs(arrivalOf(call) ?? departureOf(call) ?? 0) > nowMs) return { ...where, state: 'approaching' };
  return { ...where, state: call === served.at(-1) ? 'arrived' : 'standing' };
}

/** Which call the traveller tapped, also when the train calls at that station twice; -1 when none. */
export function tappedPosition(
  calls: Call[],
  { stationId, plannedTime }: Pick<TripLink, 'stationId' | 'plannedTime'>,
) {
  const here = calls.filter((call) => call.stationId === stationId);
  const isThen = (time: string | undefined) => time !== undefined && toMs(time) === toMs(plannedTime);
  const tapped = here.find((call) => isThen(call.plannedDep) || isThen(call.plannedArr)) ?? here[0];
  return tapped ? calls.indexOf(tapped) : -1;
}
