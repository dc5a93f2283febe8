import { isAllDay, weekOfHours, type OpeningSpan, type OpenState } from '@perron/domain/opening-hours';
import { readClockTime } from '@perron/domain/typed-hours';
import { DAY_NAMES } from '../words';

const shortDay = (day: number) => DAY_NAMES[day].slice(0, 3);

/** "9" becomes "09:00". What is no time stays as typed, for the schema to refuse. */
export const tidyTime = (typed: string) => readClockTime(typed) ?? typed;

export const tidyHours = (hours: OpeningSpan[]) =>
  hours.map(({ day, open, close }) => ({ day, open: tidyTime(open), close: tidyTime(close) }));

/** Gives each of these days the spans of another, in place of its own. */
export const copyDay = (hours: OpeningSpan[], from: number, to: readonly number[]): OpeningSpan[] => [
  ...hours.filter(({ day }) => !to.includes(day)),
  ...to.flatMap((day) => hours.filter((span) => span.day === from).map((span) => ({ ...span, day }))),
];

export const dayInWords = (spans: OpeningSpan[]) =>
  spans.map((span) => (isAllDay(span) ? 'All day' : `${span.open}–${span.close}`)).join(', ') || 'Closed';

/** Days in a row with the same hours as one line: "Mon–Fri", "07:00–21:00". */
export function weekInBrief(hours: OpeningSpan[]) {
  const runs: { first: number; last: number; hours: string }[] = [];
  for (const { day, spans } of weekOfHours(hours)) {
    const run = runs.at(-1);
    if (run?.hours === dayInWords(spans)) run.last = day;
    else runs.push({ first: day, last: day, hours: dayInWords(spans) });
  }
  return runs.map(({ first, last, ...run }) => ({
    ...run,
    days: [...new Set([first, last])].map(shortDay).join('–'),
  }));
}

export function stateInWords(now: OpenState): string {
  const when = ({ day, time }: { day?: number; time: string }) =>
    day === undefined ? time : `${shortDay(day)} ${time}`;
  if (now.state === 'unknown') return 'Hours unknown';
  if (now.state === 'closed') return `Closed · opens ${when(now.opens)}`;
  return now.until ? `Open now · until ${when(now.until)}` : 'Open now · all day';
}
