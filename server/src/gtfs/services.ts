import type { Archive } from './archive';
import { bisect } from './columns';
import { FeedError, quoted } from './problems';
import { parseDate, parsingOnce } from './values';

/** Both ends included, in days since 1970. */
export interface Period {
  firstDay: number;
  lastDay: number;
}

/** The days on which trips run. */
export interface Service {
  /** A bit for each weekday, Sunday's the lowest, which holds from `from` to `until`. */
  weekdays: number;
  from: number;
  until: number;
  /** Rising: twice the day, plus 1 where that day is added and not removed. */
  exceptions: Int32Array;
}

const WEEK = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;
const THURSDAY = 4;
/** In 2149. Feeds say "for ever" with the year 9999, and a day must fit 16 bits. */
const LATEST_DAY = 65_500;

export const covers = ({ firstDay, lastDay }: Period, day: number) => firstDay <= day && day <= lastDay;

export function serviceRunsOn({ weekdays, from, until, exceptions }: Service, day: number): boolean {
  const at = bisect(exceptions.length, (index) => exceptions[index] < day * 2);
  if (at < exceptions.length && exceptions[at] >> 1 === day) return (exceptions[at] & 1) === 1;
  return from <= day && day <= until && ((weekdays >> ((day + THURSDAY) % 7)) & 1) === 1;
}

/** From the first day on which one of these runs to the last; undefined when none ever does. */
export function periodOf(services: Iterable<Service>): Period | undefined {
  let firstDay = Infinity;
  let lastDay = -Infinity;
  for (const service of services) {
    const { weekdays, from, until, exceptions } = service;
    const added = exceptions.filter((exception) => exception & 1).map((exception) => exception >> 1);
    let first = Math.min(weekdays ? from : Infinity, added.at(0) ?? Infinity);
    let last = Math.max(weekdays ? until : -Infinity, added.at(-1) ?? -Infinity);
    while (first <= last && !serviceRunsOn(service, first)) first++;
    while (first <= last && !serviceRunsOn(service, last)) last--;
    if (first > last) continue;
    firstDay = Math.min(firstDay, first);
    lastDay = Math.max(lastDay, last);
  }
  return firstDay <= lastDay ? { firstDay, lastDay } : undefined;
}

const notADate = (text: string) => `${quoted(text)} is not a date written as YYYYMMDD. The row is skipped.`;

/** Those of the `wanted` services that either calendar file describes. */
export async function readServices(archive: Archive, wanted: Set<string>): Promise<Map<string, Service>> {
  if (!archive.has('calendar.txt') && !archive.has('calendar_dates.txt')) {
    throw new FeedError('The zip has neither calendar.txt nor calendar_dates.txt.');
  }
  const services = new Map<string, Omit<Service, 'exceptions'> & { exceptions: number[] }>();

  await archive.read(
    { file: 'calendar.txt', needs: ['service_id', ...WEEK, 'start_date', 'end_date'] },
    (row) => {
      const id = row.service_id;
      if (!wanted.has(id)) return;
      if (services.has(id)) return `service ${quoted(id)} is listed twice. The first is used.`;
      const from = Math.max(parseDate(row.start_date), 0);
      const until = Math.min(parseDate(row.end_date), LATEST_DAY);
      if (Number.isNaN(from + until)) return notADate(Number.isNaN(from) ? row.start_date : row.end_date);
      const weekdays = WEEK.reduce(
        (bits, name, weekday) => bits | (Number(row[name]) === 1 ? 1 << weekday : 0),
        0,
      );
      services.set(id, { weekdays, from, until, exceptions: [] });
      const unclear = WEEK.find((name) => ![0, 1].includes(Number(row[name])));
      return unclear && `${unclear} ${quoted(row[unclear])} is neither 0 nor 1. It is read as 0.`;
    },
  );

  const dayOf = parsingOnce(parseDate);
  await archive.read(
    { file: 'calendar_dates.txt', needs: ['service_id', 'date', 'exception_type'] },
    ({ service_id: id, date, exception_type }) => {
      if (!wanted.has(id)) return;
      const day = dayOf(date);
      const type = Number(exception_type);
      if (!(day >= 0 && day <= LATEST_DAY)) return notADate(date);
      if (type !== 1 && type !== 2)
        return `exception_type ${quoted(exception_type)} is neither 1 nor 2. The row is skipped.`;
      let service = services.get(id);
      if (!service) services.set(id, (service = { weekdays: 0, from: 0, until: 0, exceptions: [] }));
      service.exceptions.push(day * 2 + (type === 1 ? 1 : 0));
    },
  );

  return new Map(
    [...services].map(([id, service]) => [
      id,
      { ...service, exceptions: new Int32Array(service.exceptions).sort() },
    ]),
  );
}
