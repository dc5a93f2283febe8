import type { RideKind } from '@perron/domain/trip';
import { formatTime } from '../gtfs/values';
import { placeOfStop, startOf } from './lookup';
import { onwardRuns } from './through-runs';
import type { Route, Timetable } from './timetable';

const MODE_WORDS: Record<RideKind, string> = { train: 'Train', bus: 'Bus', tram: 'Tram', metro: 'Metro' };
const MOST_JOINS_FOLLOWED = 10;

export const trainType = (route: Pick<Route, 'kind' | 'shortName'>) =>
  route.shortName || MODE_WORDS[route.kind];

/** "RE11 - 2650" is " re 11 2650 ". */
const words = (text: string) =>
  ` ${
    text
      .toLowerCase()
      .match(/\p{L}+|\d+/gu)
      ?.join(' ') ?? text
  } `;

/** "IC 215", without repeating a type that the number already holds. */
export function routeName(type: string, number: string): string {
  if (!number) return type;
  const holdsType = words(number).startsWith(words(type)) || number.split(' ').includes(type);
  return holdsType ? number : `${type} ${number}`;
}

const routeOf = (plan: Timetable, trip: number) => plan.routes[plan.trips.route[trip]];

export const kindOf = (plan: Timetable, trip: number) => routeOf(plan, trip).kind;

export const trainTypeOf = (plan: Timetable, trip: number) => trainType(routeOf(plan, trip));

export const routeNameOf = (plan: Timetable, trip: number) =>
  routeName(trainTypeOf(plan, trip), plan.texts[plan.trips.number[trip]]);

/** `HH:MM:SS` for a run of a trip that repeats by frequency. */
export const startTimeOf = (plan: Timetable, trip: number) =>
  plan.trips.template[trip] >= 0 ? formatTime(startOf(plan, trip)) : undefined;

/** A trip that ends where the train does not stop, such as a border, takes the last station of the next. */
function lastStation(plan: Timetable, trip: number, day: number, joins = 0): string {
  const { trips, calls } = plan;
  let call = trips.firstCall[trip + 1] - 1;
  const next = calls.flags[call] === 0 && joins < MOST_JOINS_FOLLOWED && onwardRuns(plan, trip, day).at(0);
  if (next) return lastStation(plan, next.trip, next.day, joins + 1);
  while (calls.flags[call] === 0 && call > trips.firstCall[trip] + 1) call--;
  return placeOfStop(plan, calls.stop[call]).name;
}

/** The destination that the train shows at this call. */
export function headsignOf(plan: Timetable, call: number, day: number): string {
  const trip = plan.calls.trip[call];
  return plan.texts[plan.calls.headsign[call] || plan.trips.headsign[trip]] || lastStation(plan, trip, day);
}
