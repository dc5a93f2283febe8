import type { Network } from '@perron/domain/network';
import type { Station } from '@perron/domain/station';
import { localMoment, toInstant } from '@perron/domain/time';

const TIME_ZONE = 'Europe/Amsterdam';

/** A Tuesday. */
export const SAMPLE_DAY = '2027-05-11';

/** The instant of `HH:mm` on the network's clocks. */
export const at = (time: string, day = SAMPLE_DAY) => toInstant(localMoment(day, time, TIME_ZONE));

export const SAMPLE_NOW = at('07:55');

const station = (name: string, code: string, lat: number, lon: number, dailyDepartures: number): Station => ({
  id: name.toLowerCase(),
  code,
  name,
  names: {},
  lat,
  lon,
  platforms: ['1', '2', '4', '6'],
  hasRealtime: true,
  timeZone: TIME_ZONE,
  stepFree: 'unknown',
  dailyDepartures,
});

export const STATIONS = {
  alder: { ...station('Alder', 'ALD', 52.0, 5.0, 400), stepFree: 'yes' },
  birch: station('Birch', 'BRC', 52.1, 5.1, 300),
  elm: station('Elm', 'ELM', 52.2, 5.0, 100),
  harbour: { ...station('Harbour', 'HBR', 52.3, 5.2, 200), names: { nl: 'Haven' } },
} satisfies Record<string, Station>;

export const NETWORK: Network = {
  name: 'Sample Rail',
  timeZone: TIME_ZONE,
  bounds: { south: 51.9, west: 4.9, north: 52.4, east: 5.3 },
  validFrom: '2027-01-01',
  validUntil: '2027-12-11',
  now: SAMPLE_NOW,
  live: { state: 'live', updatedAt: SAMPLE_NOW },
  features: { mail: true, sms: false, push: true, addresses: true },
  credits: [{ subject: 'timetable', name: 'Sample Rail' }],
};
