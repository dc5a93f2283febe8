import { DAY_MS } from '@perron/domain/time';

export const DAY_SECONDS = 86_400;

const TIME = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
const DATE = /^(\d{4})[-/]?(\d\d)[-/]?(\d\d)$/;

/** Seconds from the service day's origin, or NaN. Spreadsheets leave off the seconds. */
export function parseTime(text: string): number {
  const parts = TIME.exec(text);
  return parts ? Number(parts[1]) * 3600 + Number(parts[2]) * 60 + Number(parts[3] ?? 0) : NaN;
}

export const formatTime = (seconds: number) =>
  [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');

/** Data tools write 4 as "4.0" in a column that has gaps. */
export const withoutZeroDecimal = (text: string) => text.replace(/^(\d+)\.0$/, '$1');

/** `YYYYMMDD` in days since 1970, or NaN. */
export function parseDate(text: string): number {
  const parts = DATE.exec(withoutZeroDecimal(text));
  if (!parts) return NaN;
  const month = Number(parts[2]) - 1;
  const date = new Date(Date.UTC(Number(parts[1]), month, Number(parts[3])));
  return date.getUTCMonth() === month ? date.getTime() / DAY_MS : NaN;
}

/** A feed has few distinct times and dates in its millions of rows, so each valid one is parsed once. */
export function parsingOnce(parse: (text: string) => number): typeof parse {
  const known = new Map<string, number>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined && !Number.isNaN((value = parse(text)))) known.set(text, value);
    return value;
  };
}

/** A whole number from 0 that fits 32 bits, or NaN. */
export function parseCount(text: string): number {
  const value = Number(text);
  return text !== '' && value >= 0 && value === (value | 0) ? value : NaN;
}

/** Degrees up to `limit` either way, or NaN. Spreadsheets in much of Europe write a decimal comma. */
export function parseDegrees(text: string, limit: number): number {
  const value = Number(text.replace(',', '.'));
  return text !== '' && Math.abs(value) <= limit ? value : NaN;
}

/** 1 is yes and 2 is no. All else is 0, unknown. */
export function parseAccess(text: string): number {
  const value = Number(text);
  return value === 1 || value === 2 ? value : 0;
}

/** The zone's name, or undefined when there is no such zone. */
export function parseTimeZone(timeZone: string): string | undefined {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    return undefined;
  }
}

export const tidyName = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ').normalize();

/** Some railways put the train's number where its destination belongs. */
export const isTrainNumber = (headsign: string) => /^\d+$/.test(headsign);
