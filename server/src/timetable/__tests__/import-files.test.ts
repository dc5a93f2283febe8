import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { TEST_DAY } from '@perron/dev/testing/test-day';
import { fileOf, timetableOf } from '@perron/dev/testing/timetable-of';
import { expect, test } from 'vitest';
import { dayOf, runsOn } from '../calendar';
import { importFiles } from '../import-files';
import { findStation, placeOfStop } from '../lookup';
import { pack, unpack } from '../parcel';

const feedOf = (trip, period, calls = 'A 08:00, B 09:00') => new GtfsFeed(period).trip(trip, calls);
const tripsOn = (plan, date) => plan.trips.ids.filter((_, trip) => runsOn(plan, trip, dayOf(date))).join();
const keptToday = async (...feeds) =>
  (await importFiles({ files: feeds.map(fileOf), today: dayOf(TEST_DAY) })).plan.trips.ids;

test('each service day comes from the newest file that covers it', async () => {
  const plan = await timetableOf(
    feedOf('works', { from: '2026-06-10', until: '2026-06-11' }),
    feedOf('year'),
  );
  expect(['09', '10', '11', '12'].map((day) => tripsOn(plan, `2026-06-${day}`))).toEqual([
    'year',
    'works',
    'works',
    'year',
  ]);
});

test('a day on which the newest file runs nothing is not filled from an older one', async () => {
  const strike = feedOf('new').add('calendar_dates', {
    service_id: 'daily',
    date: '20260610',
    exception_type: 2,
  });
  expect(tripsOn(await timetableOf(strike, feedOf('old', { from: '2025-01-01' })), TEST_DAY)).toBe('');
});

test('an older file goes once it serves no day from two days ago on', async () => {
  expect(await keptToday(feedOf('new', { from: '2026-06-09' }), feedOf('old'))).toEqual(['new', 'old']);
  expect(await keptToday(feedOf('new', { from: '2026-06-08' }), feedOf('old'))).toEqual(['new']);
});

test('an older file stays for as long as its trains are under way', async () => {
  expect(
    await keptToday(feedOf('new', { from: '2026-06-08' }), feedOf('old', {}, 'A 08:00, B 80:00')),
  ).toEqual(['new', 'old']);
});

test('the newest file stays even when it has ended', async () => {
  expect(await keptToday(feedOf('ended', { until: '2026-02-01' }))).toEqual(['ended']);
});

test("a new operator's file leaves the days before it alone", async () => {
  const other = feedOf('other', {
    from: '2026-08-01',
    agency: { agency_id: 'x', agency_name: 'Other Rail' },
  });
  expect(await keptToday(other, feedOf('old'))).toEqual(['other', 'old']);
});

test('a file in another time zone replaces all that came before', async () => {
  const other = feedOf('other', { from: '2026-08-01', agency: { agency_timezone: 'Europe/Helsinki' } });
  expect(await keptToday(other, feedOf('old'))).toEqual(['other']);
});

test('files that number their stations differently still share them', async () => {
  const numbered = (period, [alder, birch], third = 'Elm') =>
    new GtfsFeed(period)
      .station(alder, { stop_name: 'Alder' })
      .station(birch, { stop_name: 'Birch' })
      .station('9', { stop_name: third, stop_lat: third.length })
      .trip('IC1', `${alder} 08:00, ${birch} 09:00, 9 10:00`);
  const plan = await timetableOf(
    numbered({ from: '2026-07-01' }, ['2', '3']),
    numbered({}, ['1', '2'], 'Cedar'),
  );
  expect([...plan.calls.stop].map((stop) => placeOfStop(plan, stop).name)).toEqual([
    'Alder',
    'Birch',
    'Elm',
    'Alder',
    'Birch',
    'Cedar',
  ]);
  expect(new Set(plan.stations.map(({ id }) => id)).size).toBe(4);
  expect(plan.stations[findStation(plan, '1')]).toMatchObject({ id: '2', name: 'Alder' });
});

test('a plan crosses between threads unchanged, and its columns are moved', async () => {
  const feed = feedOf('IC1').add('frequencies', {
    trip_id: 'IC1',
    start_time: '0:00:00',
    end_time: '24:00:00',
    headway_secs: 30,
  });
  const [plan, buffers] = [await timetableOf(feed), new Set()];
  const parcel = pack(plan, buffers);
  expect(await unpack(structuredClone(parcel, { transfer: [...buffers] }))).toEqual(await timetableOf(feed));
  expect(plan.calls.stop.length).toBe(0);
});
