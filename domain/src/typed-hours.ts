import type { OpeningSpan } from './opening-hours';

type Times = Omit<OpeningSpan, 'day'>;

const TIME = /^(\d{1,2})(?:[:.hu]?([0-5]\d)(?::00)?|[hu])? ?(?:([ap])\.?m\.?)?$/;
const CLOSED = /^(closed\.?|[-–—])?$/;
const ALL_DAY = /^(open )?(all day|24 ?h(ours)?)\.?$/;

const plain = (typed: string) => typed.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

/** `HH:mm` for a time as people type it: 9, 930, 9:30, 9.30, 9h30, 09:30:00, 9:30 pm or 24:00. */
export function readClockTime(typed: string): string | undefined {
  const [, hourText, minute = '00', half] = TIME.exec(plain(typed)) ?? [];
  if (hourText === undefined) return undefined;
  const hour = Number(hourText);
  const exists = half ? hour >= 1 && hour <= 12 : hour < 24 || (hour === 24 && minute === '00');
  const dayHour = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24;
  return exists ? `${String(dayHour).padStart(2, '0')}:${minute}` : undefined;
}

/** 24:00 reads as 00:00, but belongs to the next day. */
export const isEndOfDay = (typed: string) =>
  readClockTime(typed) === '00:00' && plain(typed).startsWith('24');

/** "9-5" and "1-5 pm" may well mean the afternoon, where a 24-hour clock says the night. */
function isAmbiguous(from: string, until: string): boolean {
  const areBareHours = /^[1-9]\d?$/.test(until) && /^\d{1,2}$/.test(from);
  if (areBareHours) return Number(from) <= 12 && Number(until) <= Number(from);
  return from.includes('m') !== until.includes('m');
}

function readSpan(typed: string): Times | undefined {
  const [from = '', until = '', ...more] = typed.trim().split(/ ?[-–—] ?| to /);
  const [open, close] = [readClockTime(from), readClockTime(until)];
  if (!open || !close || more.length > 0 || isEndOfDay(from) || isAmbiguous(from, until)) return undefined;
  return { open, close };
}

/** One day's hours, such as "7:00-12:00, 13:00-21:00", "all day" or "closed". Undefined when unclear. */
export function readDayHours(typed: string): Times[] | undefined {
  const text = plain(typed);
  if (CLOSED.test(text)) return [];
  if (ALL_DAY.test(text)) return [{ open: '00:00', close: '00:00' }];
  const spans = text.split(/[,;/&]| and |(?<=\d) (?=\d)/).map(readSpan);
  return spans.every((span) => span !== undefined) ? spans : undefined;
}

export const writeDayHours = (spans: readonly Times[]) =>
  spans.map(({ open, close }) => `${open}-${close}`).join(', ') || 'closed';
