import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { at } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { toInstant, toMs } from '@perron/domain/time';
import { expect, test } from 'vitest';
import { formatTime } from '../../gtfs/values';
import { dateOf, dayOf, dayOrigin, runsOn, serviceDaysOverlapping } from '../calendar';
import { startTimeOf } from '../labels';
import { findTrips } from '../lookup';

const juneDays = (plan) =>
  Array.from({ length: 30 }, (_, index) => index + 1).filter((day) =>
    runsOn(plan, 0, dayOf('2026-05-31') + day),
  );

test('a calendar includes its last day, and its exceptions overrule it', async () => {
  const feed = new GtfsFeed({ from: '2026-06-08', until: '2026-06-15' })
    .add('calendar_dates', { service_id: 'daily', date: '20260620', exception_type: 1 })
    .add('calendar_dates', { service_id: 'daily', date: '20260608', exception_type: 2 })
    .trip('IC1', 'A 08:00, B 09:00');
  Object.assign(feed.tables.calendar[0], { saturday: 0, sunday: 0 });
  const plan = await timetableOf(feed);
  expect(juneDays(plan)).toEqual([9, 10, 11, 12, 15, 20]);
  expect([plan.firstDay, plan.lastDay].map(dateOf)).toEqual(['2026-06-09', '2026-06-20']);
});

test('the days on which trains run are the validity, whatever the feed claims', async () => {
  const feed = new GtfsFeed()
    .add('feed_info', { feed_publisher_name: 'Rail', feed_start_date: '20260101', feed_end_date: '20261231' })
    .add('calendar_dates', { service_id: 'daily', date: '20260610', exception_type: 1 })
    .trip('IC1', 'A 08:00, B 09:00');
  delete feed.tables.calendar;
  const plan = await timetableOf(feed);
  expect(juneDays(plan)).toEqual([10]);
  expect([plan.firstDay, plan.lastDay].map(dateOf)).toEqual(['2026-06-10', '2026-06-10']);
});

test('a calendar may run for ever', async () => {
  const plan = await timetableOf(new GtfsFeed({ until: '9999-12-31' }).trip('IC1', 'A 08:00, B 09:00'));
  expect(runsOn(plan, 0, dayOf('2100-01-01'))).toBe(true);
});

test('a service day counts from noon less 12 hours, also when the clocks change', async () => {
  const plan = await timetableOf(new GtfsFeed().trip('IC1', 'A 08:00, B 09:00'));
  const origins = ['2026-03-28', '2026-03-29', '2026-10-25'].map((date) =>
    toInstant(dayOrigin(plan, dayOf(date)) * 1000),
  );
  expect(origins).toEqual(['2026-03-27T23:00:00Z', '2026-03-28T22:00:00Z', '2026-10-24T23:00:00Z']);
});

test('a train of two days ago can still be under way', async () => {
  const plan = await timetableOf(new GtfsFeed().trip('EN1', 'A 20:00, B 55:00'));
  const datesAt = (time) =>
    serviceDaysOverlapping(plan, toMs(at(time)) / 1000, toMs(at(time)) / 1000 + 7200).map(dateOf);
  expect(datesAt('07:00')).toEqual(['2026-06-08', '2026-06-09', '2026-06-10']);
  expect(datesAt('22:00')).toEqual(['2026-06-09', '2026-06-10', '2026-06-11']);
  expect(plan.longestRunSeconds).toBe(35 * 3600);
});

test('a frequency repeats a trip up to, and not at, its end time', async () => {
  const plan = await timetableOf(
    new GtfsFeed()
      .trip('S1', 'A 00:00-00:01, B 00:11')
      .add('frequencies', { trip_id: 'S1', start_time: '09:00:00', end_time: '09:01:00', headway_secs: 600 })
      .add('frequencies', {
        trip_id: 'S1',
        start_time: '08:00:00',
        end_time: '09:00:00',
        headway_secs: 1800,
      }),
  );
  const runs = findTrips(plan, 'S1').map(
    (trip) => `${startTimeOf(plan, trip)} ${formatTime(plan.calls.arrival[plan.trips.firstCall[trip] + 1])}`,
  );
  expect(runs).toEqual(['08:00:00 08:10:00', '08:30:00 08:40:00', '09:00:00 09:10:00']);
});
