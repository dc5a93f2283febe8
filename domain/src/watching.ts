import type { Journey } from './journey';
import { arrivalMs } from './journey-state';
import { isRepeating, type Repetition } from './repeats';
import { DAY_MS, HOUR_MS, toMs } from './time';

const WATCH_AHEAD_MS = 2 * HOUR_MS;

export const watchedFromMs = (journey: Journey) => toMs(journey.plannedDeparture) - WATCH_AHEAD_MS;

/** When the last of its legs arrives, which after a missed change need not be the last leg. */
export const watchedUntilMs = (journey: Journey) => Math.max(...journey.legs.map(arrivalMs));

export const hasArrived = (journey: Journey, nowMs: number) => nowMs >= watchedUntilMs(journey);

export const isWatched = (journey: Journey, nowMs: number) =>
  nowMs >= watchedFromMs(journey) && !hasArrived(journey, nowMs);

/** A repeating trip never expires. */
export const expiryMs = (trip: Repetition & { journey: Journey }) =>
  isRepeating(trip) ? undefined : toMs(trip.journey.plannedArrival) + DAY_MS;

export const isExpired = (trip: Repetition & { journey: Journey }, nowMs: number) =>
  nowMs >= (expiryMs(trip) ?? Infinity);
