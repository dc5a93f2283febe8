import { z } from 'zod';
import { clockTime, localDay, weekdayOf, type Moment } from './time';
import { Weekday } from './values';

const DAY_MIN = 24 * 60;
const WEEK_MIN = 7 * DAY_MIN;

/** The days in the order that a week is shown in. */
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0] as const;

export const SPANS_PER_DAY = 6;

const ClockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 09:00');

/** A close at or before its open runs past midnight. */
const OpeningSpan = z.object({ day: Weekday, open: ClockTime, close: ClockTime });
export type OpeningSpan = z.infer<typeof OpeningSpan>;

export const OpeningHours = z
  .array(OpeningSpan)
  .refine(
    (hours) => MONDAY_FIRST.every((day) => hours.filter((span) => span.day === day).length <= SPANS_PER_DAY),
    `A day has at most ${SPANS_PER_DAY} opening times`,
  );

export const isAllDay = ({ open, close }: Omit<OpeningSpan, 'day'>) => open === '00:00' && close === '00:00';

/** Monday to Sunday, each with its spans in order. A day without spans is closed. */
export const weekOfHours = (hours: readonly OpeningSpan[]) =>
  MONDAY_FIRST.map((day) => ({
    day,
    spans: hours.filter((span) => span.day === day).sort((a, b) => minuteOf(a.open) - minuteOf(b.open)),
  }));

/** `day` is left out where the time alone is clear: a closing within 24 hours, or an opening later today. */
interface Turn {
  time: string;
  day?: number;
}

export type OpenState =
  | { state: 'unknown' }
  /** Without `until`, it never closes. */
  | { state: 'open'; until?: Turn }
  | { state: 'closed'; opens: Turn };

const minuteOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const wrapped = (minutes: number, periodMin: number) => ((minutes % periodMin) + periodMin) % periodMin;

/** Hours follow the station's clock, also on the nights when that clock is changed. */
export function openState(hours: readonly OpeningSpan[], now: Moment, timeZone: string): OpenState {
  const todayMin = minuteOf(clockTime(now, timeZone));
  const nowMin = weekdayOf(localDay(now, timeZone)) * DAY_MIN + todayMin;

  // Each span's last and next occurrence, in minutes from now.
  const [first, ...later] = hours
    .flatMap((span) => {
      const next = wrapped(span.day * DAY_MIN + minuteOf(span.open) - nowMin, WEEK_MIN);
      const lengthMin = wrapped(minuteOf(span.close) - minuteOf(span.open), DAY_MIN) || DAY_MIN;
      return [next - WEEK_MIN, next].map((start) => ({ span, start, end: start + lengthMin }));
    })
    .filter(({ end }) => end > 0)
    .sort((a, b) => a.start - b.start);

  if (!first) return { state: 'unknown' };
  if (first.start > 0) {
    const day = todayMin + first.start < DAY_MIN ? undefined : first.span.day;
    return { state: 'closed', opens: { time: first.span.open, day } };
  }

  const last = later.reduce(
    (open, next) => (next.start <= open.end && next.end > open.end ? next : open),
    first,
  );
  if (last.end >= WEEK_MIN) return { state: 'open' };
  const day = last.end < DAY_MIN ? undefined : Math.floor(wrapped(nowMin + last.end, WEEK_MIN) / DAY_MIN);
  return { state: 'open', until: { time: last.span.close, day } };
}
