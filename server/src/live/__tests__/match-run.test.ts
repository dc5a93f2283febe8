import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { delayed, runUpdate } from '@perron/dev/feeds/live-message';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { expect, test } from 'vitest';
import { RunView } from '../run-view';
import { tripUpdate } from './expected-times';

const plan = await timetableOf(
  new GtfsFeed()
    .trip('IC1', 'Alder 08:00, Birch 08:30', { direction_id: 0 })
    .trip('IC2', 'Birch 08:00, Alder 08:30', { direction_id: 1 })
    .trip('N1', 'Alder 23:30, Birch 25:30')
    .trip('N2', 'Alder 00:10, Birch 00:40')
    .trip('X1', 'Coast 05:00, Prairie 32:00, Pass 56:00, Ocean 60:00')
    .trip('S1', 'Alder 06:00, Birch 06:10')
    .add('frequencies', { trip_id: 'S1', start_time: '07:00:00', end_time: '08:00:00', headway_secs: 900 }),
);

function matched(update, now = at('07:00')) {
  const snapshot = snapshotOf(plan, [update], now);
  return [...snapshot.overlay.values()].map((run) => {
    const { tripId, serviceDate, startTime = '' } = new RunView(snapshot, run).label(0);
    return `${tripId} ${serviceDate} ${startTime}`.trim();
  });
}

test('an update without a date belongs to the run nearest in time', () => {
  expect(matched(delayed('N1', 5), at('00:30'))).toEqual(['N1 2026-06-09']);
  expect(matched(delayed('N1', 5), at('22:00'))).toEqual(['N1 2026-06-10']);
  expect(matched(delayed('N2', 5), at('23:50'))).toEqual(['N2 2026-06-11']);
});

test('its own times tell the day better than the clock does', () => {
  const update = runUpdate({ tripId: 'N1', calls: [{ sequence: 1, time: at('23:35') }] });
  expect(matched(update, at('07:00'))).toEqual(['N1 2026-06-10']);
});

test('of several runs that are under way, it is the one that is due at that stop then', () => {
  const due = (stopId) => runUpdate({ tripId: 'X1', calls: [{ stopId, time: at('09:30') }] });
  expect(matched(due('Prairie/'))).toEqual(['X1 2026-06-09']);
  expect(matched(due('Pass/'))).toEqual(['X1 2026-06-08']);
});

test('a date is taken at its word', () => {
  expect(matched(delayed('IC1', 5, '2026-06-12'))).toEqual(['IC1 2026-06-12']);
  expect(matched(delayed('IC1', 5, '2027-06-12'))).toEqual([]);
  expect(matched(tripUpdate({ tripId: 'IC1', startDate: 'today' }))).toEqual([]);
});

test('a run of a repeating trip needs its start time, and an ordinary trip does not', () => {
  expect(matched(tripUpdate({ tripId: 'S1', startTime: '7:15:00' }))).toEqual(['S1 2026-06-10 07:15:00']);
  expect(matched(tripUpdate({ tripId: 'S1' }))).toEqual([]);
  expect(matched(tripUpdate({ tripId: 'IC1', startTime: '07:58:00' }))).toEqual(['IC1 2026-06-10']);
});

test('without a trip id, route, direction and start must fit exactly one run', () => {
  const train = { routeId: 'IC', startTime: '08:00:00' };
  expect(matched(tripUpdate({ ...train, directionId: 0 }))).toEqual(['IC1 2026-06-10']);
  expect(matched(tripUpdate({ ...train, directionId: 1 }))).toEqual(['IC2 2026-06-10']);
  expect(matched(tripUpdate(train))).toEqual([]);
});
