import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { expect, test } from 'vitest';
import { dayOf } from '../calendar';
import { callsAt, findStation, findStop, placeOfStop, plannedStop } from '../lookup';
import { NO, YES } from '../timetable';

const stationOf = (plan, id) => plan.stations[findStation(plan, id)];
const north = (metres) => ({ stop_lat: 53 + metres / 111_195, stop_lon: 6 });

test('a station gathers its platforms, idle ones too', async () => {
  const plan = await timetableOf(
    new GtfsFeed()
      .station('A', { stop_code: 'ald' })
      .platform('A/3b')
      .station('Unused')
      .trip('IC1', 'A/10 08:00, B 09:00')
      .trip('IC2', 'A/2 08:00, B 09:00'),
  );
  expect(plan.stations).toMatchObject([
    { id: 'A', code: 'ald', platforms: ['2', '3b', '10'], dailyDepartures: 2 },
    { id: 'B', code: 'B', platforms: [], dailyDepartures: 0 },
  ]);
  expect(placeOfStop(plan, findStop(plan, 'A/3b')).id).toBe('A');
});

test('a stop without a parent is a station', async () => {
  const plan = await timetableOf(
    new GtfsFeed().platform('A/', { parent_station: '' }).trip('IC1', 'A 08:00, B 09:00'),
  );
  expect(plan.stations.map(({ id }) => id)).toEqual(['A/', 'B']);
});

test('a train that passes through makes no station and no call', async () => {
  const plan = await timetableOf(
    new GtfsFeed()
      .trip('IC1', 'A 08:00, Border 08:10 no-board no-alight, B 08:20 no-board no-alight, C 09:00')
      .trip('S2', 'A 08:00, B 08:30'),
  );
  expect(plan.stations.map(({ id }) => id)).toEqual(['A', 'B', 'C']);
  expect([...callsAt(plan, 1)].map((call) => plan.trips.ids[plan.calls.trip[call]])).toEqual(['S2']);
  expect(plan.stops.station[findStop(plan, 'Border/')]).toBe(-1);
  expect(placeOfStop(plan, findStop(plan, 'Border/')).name).toBe('Border');
});

test('namesakes within 500 m are one station, under the id that sorts first', async () => {
  const plan = await timetableOf(
    new GtfsFeed()
      .station('9', { stop_name: 'Alder (West) Hbf', ...north(0) })
      .station('8', { stop_name: 'alder-west hbf.', ...north(980) })
      .station('10', { stop_name: 'Alder(West) Hbf', ...north(490) })
      .station('far', { stop_name: 'Alder (West) Hbf', ...north(1490) })
      .station('low', { stop_name: 'Alder (West) Hbf (low)', ...north(10) })
      .trip('S1', '9/1 08:00, 8/2 08:05, 10/3 08:10, far 08:15, low 08:20'),
  );
  expect(plan.stations.map(({ id }) => id).sort()).toEqual(['10', 'far', 'low']);
  expect(stationOf(plan, '9')).toMatchObject({ id: '10', platforms: ['1', '2', '3'], formerIds: ['8', '9'] });
});

test('a translation by id beats one by name, and no name is lost', async () => {
  const name = { table_name: 'stops', field_name: 'stop_name' };
  const plan = await timetableOf(
    new GtfsFeed()
      .trip('IC1', 'Liège 08:00, Mons 09:00')
      .add('translations', { ...name, language: 'nl', record_id: 'Liège', translation: 'Luik' })
      .add('translations', { ...name, language: 'nl', field_value: 'Liège', translation: 'Overruled' })
      .add('translations', { ...name, language: 'de-BE', field_value: 'Liège', translation: 'Lüttich' })
      .add('translations', { ...name, language: 'de-CH', field_value: 'Liège', translation: 'Luettich' })
      .add('translations', { ...name, language: 'nl', record_id: 'Mons/', translation: 'Bergen' })
      .add('translations', {
        ...name,
        field_name: 'stop_desc',
        language: 'en',
        record_id: 'Mons',
        translation: 'Lifts',
      }),
  );
  expect(plan.stations.map(({ names }) => names)).toEqual([
    { nl: 'Luik', de: 'Lüttich', 'de-ch': 'Luettich' },
    { nl: 'Bergen' },
  ]);
});

test('a name with odd spaces still gets its translation', async () => {
  const feed = new GtfsFeed()
    .station('Midi', { stop_name: 'Bruxelles\u00a0Midi' })
    .trip('IC1', 'Midi 08:00, B 09:00')
    .add('translations', { trans_id: 'Bruxelles\u00a0Midi', lang: 'nl', translation: 'Brussel  Zuid' });
  expect(stationOf(await timetableOf(feed), 'Midi').names).toEqual({ nl: 'Brussel Zuid' });
});

test('reads the layout that translations had before the standard', async () => {
  const feed = new GtfsFeed()
    .trip('IC1', 'Mons 08:00, B 09:00')
    .add('translations', { trans_id: 'Mons', lang: 'NL', translation: 'Bergen' });
  expect(stationOf(await timetableOf(feed), 'Mons').names).toEqual({ nl: 'Bergen' });
});

test('a platform inherits step-free access, and unknown stays unknown', async () => {
  const plan = await timetableOf(
    new GtfsFeed()
      .station('A', { wheelchair_boarding: 1 })
      .platform('A/2', { wheelchair_boarding: 2 })
      .platform('B/1', { wheelchair_boarding: 2 })
      .platform('C/1', { wheelchair_boarding: 1 })
      .trip('IC1', 'A/1 08:00, B/1 08:30, C/1 09:00')
      .trip('IC2', 'A/2 08:00, C/2 09:00'),
  );
  expect(['A/1', 'A/2', 'C/2'].map((id) => plan.stops.stepFree[findStop(plan, id)])).toEqual([YES, NO, 0]);
  expect(plan.stations.map(({ stepFree }) => stepFree)).toEqual(['yes', 'no', 'unknown']);
});

test('a station abroad has its own zone, while its times stay in that of the agency', async () => {
  const plan = await timetableOf(
    new GtfsFeed().station('London', { stop_timezone: 'Europe/London' }).trip('IC1', 'London 08:00, A 12:00'),
  );
  expect(plan.stations.map(({ timeZone }) => timeZone)).toEqual(['Europe/London', 'Europe/Amsterdam']);
  expect([plan.timeZone, plan.calls.departure[0]]).toEqual(['Europe/Amsterdam', 8 * 3600]);
});

test('a platform can depend on the service day', async () => {
  const feed = new GtfsFeed().trip('IC0', 'A 07:00, B 08:00').trip('IC1', 'A 08:00, B 09:00');
  for (const [date, platform] of [
    ['20260610', '1'],
    ['20260611', '2'],
  ]) {
    feed
      .platform(`B/${platform}`)
      .add('calendar_dates', { service_id: date, date, exception_type: 1 })
      .add('stop_time_overrides', {
        trip_id: 'IC1',
        stop_sequence: 2,
        service_id: date,
        stop_id: `B/${platform}`,
      });
  }
  const plan = await timetableOf(feed);
  const platformsOn = (date) =>
    [0, 1, 2, 3].map((call) => plan.stops.platforms[plannedStop(plan, call, dayOf(date))]).join();
  expect(['2026-06-10', '2026-06-11', '2026-06-12'].map(platformsOn)).toEqual([',,,1', ',,,2', ',,,']);
});
