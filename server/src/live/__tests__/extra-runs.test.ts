import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { runUpdate } from '@perron/dev/feeds/live-message';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { expect, test } from 'vitest';
import { extrasOf } from '../extras';
import { RunView } from '../run-view';
import { callsOf, expectedTimes, seconds, tripUpdate } from './expected-times';

const plan = await timetableOf(
  new GtfsFeed()
    .trip('IC1', 'Alder/4 08:00, Birch 08:30, Cedar 09:00')
    .trip('BUS1', 'Alder/6 08:00, Dune 09:00')
    .add('routes', { route_id: 'standby', agency_id: 'rail', route_type: 714 })
    .add('routes', { route_id: 'town', agency_id: 'town', route_type: 3 }),
);

const calls = [
  { stopId: 'Alder/6', time: at('08:05') },
  { stopId: 'Dune/', time: at('08:45'), delayMin: 5 },
];
const added = (state, more = {}) => runUpdate({ tripId: 'extra', routeId: 'IC', state, calls, ...more });
const copy = tripUpdate(
  { tripId: 'IC1', scheduleRelationship: 'DUPLICATED' },
  [{ stopSequence: 2, arrival: { delay: 120 } }],
  {
    tripProperties: { tripId: 'relief', startDate: '20260610', startTime: '08:15:00' },
  },
);

function labels(...updates) {
  const snapshot = snapshotOf(plan, updates);
  return extrasOf(snapshot.overlay).map((run) => new RunView(snapshot, run).label(0));
}

test.each(['NEW', 'ADDED'])('a %s trip is an extra train, with the calls that it lists', (state) => {
  expect(labels(added(state))).toEqual([
    {
      kind: 'train',
      tripId: 'extra',
      serviceDate: TEST_DAY,
      routeName: 'IC',
      trainType: 'IC',
      headsign: 'Dune',
      extra: true,
    },
  ]);
  expect(callsOf(snapshotOf(plan, [added(state)]), 'extra')).toMatchObject([
    { stationId: 'Alder', platformPlanned: '6', plannedDep: at('08:05'), expectedDep: at('08:05') },
    { stationId: 'Dune', plannedArr: at('08:40'), expectedArr: at('08:45') },
  ]);
});

test('it takes its number, destination and planned times from the update', () => {
  const event = (planned, expected) => ({ scheduledTime: seconds(at(planned)), time: seconds(at(expected)) });
  const update = tripUpdate(
    { tripId: 'extra', routeId: 'IC', scheduleRelationship: 'NEW' },
    [
      { stopId: 'Birch/', departure: event('09:00', '09:04') },
      { stopId: 'Dune', arrival: event('09:30', '09:31') },
    ],
    { tripProperties: { tripShortName: '900', tripHeadsign: 'Beach' } },
  );
  expect(labels(update)).toMatchObject([{ routeName: 'IC 900', headsign: 'Beach' }]);
  expect(callsOf(snapshotOf(plan, [update]), 'extra')[0]).toMatchObject({
    plannedDep: at('09:00'),
    expectedDep: at('09:04'),
  });
});

test('an extra bus is a bus, and one of a route that we do not keep is left out', () => {
  expect(labels(added('NEW', { routeId: 'BUS' }))).toMatchObject([{ kind: 'bus' }]);
  expect(
    labels(added('NEW', { routeId: 'city', calls: [...calls, { stopId: 'market', time: at('09:00') }] })),
  ).toEqual([]);
});

test('a bus never passes for a train, though its route has no trips or was dropped', () => {
  expect(labels(added('NEW', { routeId: 'standby' }))).toMatchObject([{ kind: 'bus' }]);
  expect(labels(added('NEW', { routeId: 'town' }))).toEqual([]);
});

test('it may name a station in place of a platform', () => {
  const update = added('NEW', { calls: [{ stopId: 'Alder', time: at('08:05') }, calls[1]] });
  expect(callsOf(snapshotOf(plan, [update]), 'extra')).toMatchObject([
    { stationId: 'Alder', platformPlanned: undefined },
    { stationId: 'Dune' },
  ]);
});

test('without a trip id, it is known by its route, direction and start', () => {
  const nameless = (startTime) =>
    tripUpdate(
      { routeId: 'IC', directionId: 1, startTime, scheduleRelationship: 'ADDED' },
      calls.map(({ stopId, time }) => ({ stopId, departure: { time: seconds(time) } })),
    );
  expect(labels(nameless('08:05:00'))).toMatchObject([{ tripId: 'IC 1 08:05:00', extra: true }]);
  expect(labels(nameless('08:00:00'))).toEqual([]);
});

test('one with fewer than two usable calls is left out', () => {
  expect(labels(added('NEW', { calls: [calls[0], { stopId: 'Dune/', delayMin: 5 }] }))).toEqual([]);
});

test('a DUPLICATED trip is a moved copy, and the original still runs', () => {
  const snapshot = snapshotOf(plan, [copy]);
  expect(callsOf(snapshot, 'relief')[0]).toMatchObject({ plannedDep: at('08:15'), platformPlanned: '4' });
  expect(expectedTimes(snapshot, 'relief')).toBe('? 08:47 09:17');
  expect(expectedTimes(snapshot, 'IC1')).toBe('? ? ?');
});

test('the ADDED twin of a NEW or DUPLICATED trip is dropped', () => {
  expect(labels(added('ADDED', { routeId: 'BUS' }), added('NEW'))).toMatchObject([{ kind: 'train' }]);
  for (const tripId of ['IC1', 'relief']) {
    const snapshot = snapshotOf(plan, [added('ADDED', { tripId }), copy]);
    expect([snapshot.overlay.size, callsOf(snapshot, 'relief').length]).toEqual([1, 3]);
  }
});

test('an added train that the timetable has since taken in does not run twice', () => {
  const snapshot = snapshotOf(plan, [added('ADDED', { tripId: 'IC1' })]);
  expect([snapshot.overlay.size, expectedTimes(snapshot, 'IC1')]).toEqual([1, '08:05 08:35 09:05']);
});

test('a REPLACEMENT runs instead of its trip, and is late or moved against that trip', () => {
  const snapshot = snapshotOf(plan, [added('REPLACEMENT', { tripId: 'IC1' })]);
  expect([...snapshot.overlay.values()].map(({ state }) => state)).toEqual(['deleted', 'running']);
  expect(labels(added('REPLACEMENT', { tripId: 'IC1' }))).toMatchObject([
    { routeName: 'IC 1', headsign: 'Dune', extra: undefined },
  ]);
  expect(callsOf(snapshot, 'IC1')).toMatchObject([
    {
      stationId: 'Alder',
      plannedDep: at('08:00'),
      expectedDep: at('08:05'),
      platformPlanned: '4',
      platformActual: '6',
    },
    { stationId: 'Dune' },
  ]);
});
