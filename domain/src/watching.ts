import type { Journey } from './journey';
import { journeyArrivalMs } from './journey-state';
import { isRepeating, type Repetition } from './repeats';
import { DAY_MS, HOUR_MS, toMs } from './time';

export const WATCH_AHEAD_MS = 2 * HOUR_MS;
export const EXPIRES_AFTER_MS = DAY_MS;

export const watchedFromMs = (journey: Journey) => toMs(journey.plannedDeparture) - WATCH_AHEAD_MS;

export const hasArrived = (journey: Journey, nowMs: number) => nowMs >= journeyArrivalMs(journey);

export const isWatched = (journey: Journey, nowMs: number) =>
  nowMs >= watchedFromMs(journey) && !hasArrived(journey, nowMs);

/** A repeating trip never expires. */
export const isExpired = (trip: Repetition & { journey: Journey }, nowMs: number) =>
  !isRepeating(trip) && nowMs > toMs(trip.journey.plannedArrival) + EXPIRES_AFTER_MS;
