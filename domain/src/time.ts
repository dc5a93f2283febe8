import { TZDate, tzOffset } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** An ISO 8601 instant, or milliseconds since 1970. */
export type Moment = string | number;

export const toMs = (moment: Moment) => (typeof moment === 'number' ? moment : Date.parse(moment));

export const toInstant = (ms: number) => new Date(ms).toISOString().replace('.000Z', 'Z');

function wallClock(moment: Moment, timeZone: string): string {
  const date = new Date(moment);
  return new Date(date.getTime() + tzOffset(timeZone, date) * MINUTE_MS).toISOString();
}

/** `HH:mm` in that zone. */
export const clockTime = (moment: Moment, timeZone: string) => wallClock(moment, timeZone).slice(11, 16);

/** `YYYY-MM-DD` in that zone. */
export const localDay = (moment: Moment, timeZone: string) => wallClock(moment, timeZone).slice(0, 10);

/** When that zone's clocks show `HH:mm` on that day, in milliseconds since 1970. */
export function localMoment(day: string, time: string, timeZone: string): number {
  const wall = new Date(`${day}T${time}Z`);
  return new TZDate(
    wall.getUTCFullYear(),
    wall.getUTCMonth(),
    wall.getUTCDate(),
    wall.getUTCHours(),
    wall.getUTCMinutes(),
    timeZone,
  ).getTime();
}

export const shiftDay = (day: string, days: number) => toInstant(toMs(day) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from: string, to: string) => (toMs(to) - toMs(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (day: string) => new Date(day).getUTCDay();
