import { punctuality } from '@perron/domain/delay';
import type { Disruption } from '@perron/domain/disruption';
import type { Journey } from '@perron/domain/journey';
import { journeyDelayMin, journeyDepartureMs, ridesOf } from '@perron/domain/journey-state';
import { MINUTE_MS, toMs, type Moment } from '@perron/domain/time';
import { shownMoment } from '../format/formatter';
import { outerStops } from './stops';

const SOON_MIN = 60;

const minuteOf = (moment: Moment) => Math.floor(toMs(moment) / MINUTE_MS);

/** Between the two times that are shown, so that the figures on the screen add up. */
export function durationMin(journey: Pick<Journey, 'legs'>): number {
  const [start, end] = outerStops(journey);
  const [, connection] = ridesOf(journey);
  const waitsLess = connection !== undefined && toMs(shownMoment(start)) < toMs(connection.plannedDep);
  // With no prediction for the arrival, a late start makes a journey quicker only by shortening a change.
  const from = end.expected !== undefined || waitsLess ? shownMoment(start) : start.planned;
  return Math.max(0, minuteOf(shownMoment(end)) - minuteOf(from));
}

/** The one thing to say of a whole journey. It is on time only when that is known of every ride. */
export function outlookOf(journey: Journey) {
  const rides = ridesOf(journey);
  if (rides.length === 0) return 'on_foot';
  if (journey.status === 'cancelled') return 'cancelled';
  if (journey.changes.some(({ state }) => state === 'missed')) return 'missed';
  const state = punctuality(journeyDelayMin(journey));
  return state === 'on_time' && rides.some((ride) => !ride.expectedDep && !ride.expectedArr)
    ? 'partly_known'
    : state;
}

/** The minutes until it leaves, within the hour before; then that it has left. */
export function countdownOf(journey: Journey, nowMs: number) {
  const minutes = minuteOf(shownMoment(outerStops(journey)[0])) - minuteOf(nowMs);
  if (journey.status === 'cancelled' || minutes >= SOON_MIN || ridesOf(journey).length === 0)
    return undefined;
  return minuteOf(nowMs) > minuteOf(journeyDepartureMs(journey)) ? 'left' : Math.max(0, minutes);
}

export type Countdown = ReturnType<typeof countdownOf>;

/** Those that touch a journey, or one of its rides. */
export const disruptionsOf = ({ disruptionIds }: { disruptionIds?: string[] }, all: Disruption[]) =>
  all.filter(({ id }) => disruptionIds?.includes(id));
