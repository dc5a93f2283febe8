import { JourneyQuery } from '@perron/domain/journey-query';
import type { Place } from '@perron/domain/place';
import { stationPlace } from '@perron/domain/station';
import type { StationDirectory } from '../stations/station-directory';

export type Params = Record<string, string | undefined>;

/** A station is its id. Any other place is `lat,lon`, and has a name beside it. */
const endParams = (end: 'from' | 'to', { stationId, lat, lon, label }: Place) => ({
  [end]: stationId ?? `${lat},${lon}`,
  [`${end}Name`]: stationId === undefined ? label : undefined,
});

/** A search as the parameters of a link, short enough to share. */
export function queryParams({ from, to, dateTime, mode, options }: JourneyQuery): Record<string, string> {
  const all = { ...endParams('from', from), ...endParams('to', to), [mode]: dateTime, ...options };
  return Object.fromEntries(
    Object.entries(all).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]])),
  );
}

/** Undefined for a link that is damaged, or names a station that the timetable lacks. */
export function queryFromParams(
  params: Params,
  { byId }: Pick<StationDirectory, 'byId'>,
): JourneyQuery | undefined {
  function place(end: 'from' | 'to') {
    const label = params[`${end}Name`];
    if (label === undefined) {
      const station = byId(params[end]);
      return station && stationPlace(station);
    }
    const [lat, lon] = String(params[end]).split(',').map(parseFloat);
    return { type: 'address', label, lat, lon };
  }
  const number = (name: string) => (params[name] ? Number(params[name]) : undefined);
  const flag = (name: string) => params[name] === 'true' || undefined;

  return JourneyQuery.safeParse({
    from: place('from'),
    to: place('to'),
    dateTime: params.arrive ?? params.depart,
    mode: params.arrive ? 'arrive' : 'depart',
    options: {
      via: params.via,
      minTransferMin: number('minTransferMin'),
      maxTransfers: number('maxTransfers'),
      walkSpeed: number('walkSpeed'),
      stepFree: flag('stepFree'),
      bike: flag('bike'),
    },
  }).data;
}
