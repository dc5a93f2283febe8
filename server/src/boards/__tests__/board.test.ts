import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { cancelled, delayed, runUpdate } from '@perron/dev/feeds/live-message';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { describe, expect, test } from 'vitest';
import { findRun } from '../../live/find-run';
import { findStation } from '../../timetable/lookup';
import { arrivalBoard, departureBoard } from '../board';
import { describeTrip } from '../trip';

const plan = await timetableOf(
  new GtfsFeed()
    .trip('IC1', 'Alder 06:50, Birch 07:20')
    .trip('IC2', 'Alder/4 07:30, Birch 07:50, Cedar 08:10')
    .trip('IC3', 'Alder 09:00, Birch 09:30')
    .trip('IC4', 'Alder 09:01, Birch 09:31')
    .trip('ends', 'Birch 07:10, Alder 07:40')
    .trip('sets-down', 'Birch 07:15, Alder 07:45 no-board, Dune 08:15')
    .trip('passes', 'Birch 07:20, Alder 07:50 no-board no-alight, Dune 08:20')
    .trip('to-depot', 'Birch 07:25, Alder 07:55, Depot 08:00 no-board no-alight')
    .trip('waits', 'Birch 08:20, Alder 08:50-09:40, Dune 10:00')
    .trip('N1', 'Night 23:40, Birch 23:59')
    .trip('N2', 'Night 24:30, Birch 24:50')
    .trip('N3', 'Night 00:45, Birch 01:05')
    .trip('beach', 'Beach 10:00, Birch 10:30', { service_id: 'summer' })
    .add('calendar_dates', { service_id: 'summer', date: '20260801', exception_type: 1 })
    .trip('RE1', 'Elm 07:10, Fir 07:20, Gorse 07:30', { block_id: 'through' })
    .trip('RE2', 'Gorse 07:32, Border 07:40 no-board no-alight', { block_id: 'through' })
    .trip('RE3', 'Border 07:40 no-board no-alight, Holly 08:00', { block_id: 'through' })
    .trip('front', 'Ivy 07:10, Junction 07:30, Alder 10:00', { trip_short_name: '738' })
    .trip('rear', 'Larch 07:10, Junction/3 07:30, Alder 10:00', { trip_short_name: '738' }),
);

function board(boardOf, station, { updates = [], time = '07:00', day = TEST_DAY, sentAt = time } = {}) {
  const snapshot = snapshotOf(plan, updates, at(time, day), at(sentAt, day));
  return boardOf(snapshot, findStation(plan, station), Date.parse(at(time, day)));
}
const departures = (...words) => board(departureBoard, ...words).departures;
const arrivals = (...words) => board(arrivalBoard, ...words).arrivals;
const trips = (rows) => rows.map(({ tripId, cancelled }) => (cancelled ? `(${tripId})` : tripId)).join(' ');
const skips = (tripId, ...sequences) =>
  runUpdate({ tripId, calls: sequences.map((sequence) => ({ sequence, state: 'SKIPPED' })) });

test('lists two hours of trains that take travellers somewhere', () => {
  expect(trips(departures('Alder'))).toBe('IC2 IC3');
  expect(departures('Alder')[0]).toMatchObject({ expectedTime: undefined, delayMin: 0 });
});

test('arrivals go by their own time, and name where the train comes from', () => {
  expect(trips(arrivals('Alder'))).toBe('ends sets-down to-depot waits');
  expect(arrivals('Cedar')).toMatchObject([{ origin: 'Alder', plannedTime: at('08:10') }]);
});

test('runs across midnight and service days', () => {
  expect(trips(departures('Night', { time: '23:30' }))).toBe('N1 N2 N3');
  expect(departures('Night', { time: '00:10' }).map((row) => row.serviceDate)).toEqual([
    '2026-06-09',
    TEST_DAY,
  ]);
});

test('a late train keeps its place until it is expected to leave', () => {
  const updates = [delayed('IC1', 45.9)];
  expect(departures('Alder', { updates })[0]).toMatchObject({ tripId: 'IC1', delayMin: 45 });
  expect(trips(departures('Alder', { updates, time: '07:35' }))).toBe('IC1 IC3 IC4');
  expect(trips(departures('Alder', { updates, time: '07:36' }))).toBe('IC3 IC4');
});

test('its last known delay keeps it there while the feed is stale', () => {
  const [row] = departures('Alder', { updates: [delayed('IC1', 20)], sentAt: '06:45' });
  expect(row).toMatchObject({ tripId: 'IC1', expectedTime: undefined, delayMin: 0 });
});

test('a cancelled train or call stays, flagged, and a deleted train vanishes', () => {
  expect(trips(departures('Alder', { updates: [skips('IC2', 1), cancelled('IC3')] }))).toBe('(IC2) (IC3)');
  expect(
    trips(
      departures('Alder', { updates: [skips('IC2', 2), runUpdate({ tripId: 'IC3', state: 'DELETED' })] }),
    ),
  ).toBe('IC2');
});

test('a train that is cut short says where it now ends or starts', () => {
  expect(departures('Alder', { updates: [skips('IC2', 3)] })[0]).toMatchObject({
    headsign: 'Cedar',
    endsAt: 'Birch',
    cancelled: false,
  });
  expect(arrivals('Cedar', { updates: [skips('IC2', 1)] })).toMatchObject([
    { origin: 'Alder', startsAt: 'Birch' },
  ]);
});

test('skipped calls are cancelled there only, even when they are all that is left', () => {
  const [row] = departures('Alder', { updates: [skips('IC2', 2, 3)] });
  expect(row).toMatchObject({ tripId: 'IC2', cancelled: false, endsAt: 'Alder' });
});

test('the delay of an early train is rounded down too', () => {
  expect(departures('Alder', { updates: [delayed('IC2', -1.5)] })[0].delayMin).toBe(-2);
});

test('an extra train takes its place by time', () => {
  const calls = [
    { stopId: 'Alder/', time: at('08:00') },
    { stopId: 'Cedar/', time: at('08:05') },
  ];
  const updates = [runUpdate({ tripId: 'extra', routeId: 'IC', state: 'NEW', calls })];
  expect(trips(departures('Alder', { updates }))).toBe('IC2 extra IC3');
  expect([trips(arrivals('Cedar', { updates })), trips(departures('Cedar', { updates }))]).toEqual([
    'extra IC2',
    '',
  ]);
});

test('an empty board names the next train that runs, however far off', () => {
  const next = (...words) => board(departureBoard, ...words).next;
  expect(next('Night').tripId).toBe('N1');
  expect(next('Night', { updates: [cancelled('N1', TEST_DAY)] }).tripId).toBe('N2');
  expect(next('Beach').plannedTime).toBe(at('10:00', '2026-08-01'));
  expect([next('Alder'), next('Beach', { day: '2026-08-02' })]).toEqual([undefined, undefined]);
});

test('the portions of a coupled train each have their row', () => {
  expect(trips(departures('Junction'))).toBe('front rear');
});

describe('a train of several trips', () => {
  test('shows its true ends, and once on each board where the trips join', () => {
    expect(departures('Fir')).toMatchObject([{ headsign: 'Holly' }]);
    expect(departures('Gorse')).toMatchObject([{ headsign: 'Holly', plannedTime: at('07:32') }]);
    expect(arrivals('Gorse')).toMatchObject([{ origin: 'Elm', headsign: 'Holly', plannedTime: at('07:30') }]);
    expect(arrivals('Holly')).toMatchObject([{ origin: 'Elm' }]);
  });

  test('ends early when a later trip is cancelled', () => {
    expect(departures('Fir', { updates: [cancelled('RE3')] })).toMatchObject([
      { cancelled: false, endsAt: 'Gorse' },
    ]);
  });

  test("lists the trip's own calls, and beside them those of the whole train", () => {
    const snapshot = snapshotOf(plan);
    const trip = describeTrip(snapshot, findRun(snapshot, { tripId: 'RE2', serviceDate: TEST_DAY }));
    expect(trip.calls.map(({ name }) => name)).toEqual(['Gorse']);
    expect(trip.throughCalls.map(({ name }) => name)).toEqual(['Elm', 'Fir', 'Gorse', 'Holly']);
    expect(trip.throughCalls[2]).toMatchObject({ plannedArr: at('07:30'), plannedDep: at('07:32') });
  });
});
