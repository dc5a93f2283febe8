import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { liveMessage } from '@perron/dev/feeds/live-message';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { ArrivalBoard, DepartureBoard } from '@perron/domain/board';
import { Disruption } from '@perron/domain/disruption';
import { trainCalls, Trip } from '@perron/domain/trip';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrivalBoard, departureBoard } from '../../boards/board';
import { describeTrip } from '../../boards/trip';
import { listDisruptions } from '../../disruptions/list';
import { findRun } from '../find-run';
import { UnusableMessageError } from '../message';
import { RunView } from '../run-view';
import { Snapshots } from '../snapshots';
import { seconds } from './expected-times';

const plan = await timetableOf(
  new GtfsFeed()
    .trip('IC1', 'A/1 07:30, B 07:40-07:42, P 07:45 no-board no-alight, C 07:50', { block_id: 'b' })
    .trip('IC2', 'C 07:52, D 08:00, E 08:10', { block_id: 'b' })
    .trip('S1', 'A/2 07:30, B 07:40, A/1 07:50, D 24:30'),
);
const pristine = structuredClone(plan.calls);
const nowMs = Date.parse(at('07:00'));

const some = (fields) => fc.record(fields, { requiredKeys: [] });
const mostly = (usual, ...odd) => fc.oneof({ arbitrary: usual, weight: 8 }, fc.constantFrom(...odd));
const time = mostly(
  fc.integer({ min: seconds(at('07:00')), max: seconds(at('09:00')) }),
  0,
  1,
  nowMs,
  2 ** 53 - 1,
);
const delay = mostly(fc.integer({ min: -600, max: 3600 }), 2 ** 31 - 1, -(2 ** 31), 70_000);
const stopId = mostly(fc.constantFrom('A/1', 'A/2', 'B/', 'C/', 'D/', 'E/'), 'A', 'B', 'P/', '', 'nowhere');
const event = some({ time, delay, scheduledTime: time });
const name = {
  tripId: mostly(fc.constantFrom('IC1', 'IC2', 'S1', 'extra'), '', '__proto__', 'a\0b'),
  startDate: mostly(fc.constant('20260610'), '20260609', '00000000', '99991231', 'x'),
  startTime: mostly(fc.constantFrom('07:30:00', '08:00:00'), '999:00:00', 'x\0'),
};
const routeId = fc.constantFrom('IC', 'S', 'other');
const trip = fc.record(
  { ...name, routeId, scheduleRelationship: fc.constantFrom(0, 0, 0, 1, 2, 3, 5, 6, 7, 8) },
  { requiredKeys: ['tripId'] },
);
const call = some({
  stopId,
  stopSequence: fc.nat(5),
  arrival: event,
  departure: event,
  scheduleRelationship: mostly(fc.constant(0), 1, 2, 3),
  stopTimeProperties: some({ assignedStopId: stopId, pickupType: fc.nat(3) }),
});
const words = fc.constantFrom('', 'Storm', '12', 'a\0b');
const tripUpdate = fc.record(
  {
    trip,
    stopTimeUpdate: fc.array(call, { maxLength: 6 }),
    delay,
    tripProperties: some({ ...name, tripHeadsign: words, tripShortName: words }),
  },
  { requiredKeys: ['trip', 'stopTimeUpdate'] },
);
const periods = fc.array(some({ start: time, end: time }), { maxLength: 3 });
const alert = some({
  headerText: fc.record({ translation: fc.array(fc.record({ text: words }), { maxLength: 2 }) }),
  activePeriod: periods,
  impactPeriod: periods,
  informedEntity: fc.array(some({ stopId, routeId, trip, routeType: fc.nat(3) }), { maxLength: 2 }),
});
const entities = fc.array(
  fc.oneof({ arbitrary: fc.record({ tripUpdate }), weight: 4 }, fc.record({ alert })),
  { maxLength: 6 },
);

const expectRising = (times) => expect(times).toEqual(times.toSorted((a, b) => a - b));

function expectSound(snapshot) {
  plan.stations.forEach((_station, index) => {
    const { departures } = DepartureBoard.parse(departureBoard(snapshot, index, nowMs));
    ArrivalBoard.parse(arrivalBoard(snapshot, index, nowMs));
    expectRising(departures.map(({ plannedTime }) => Date.parse(plannedTime)));
    for (const row of departures) expect(findRun(snapshot, row)?.state).toMatch(/running|cancelled/);
  });
  for (const run of snapshot.overlay.values()) {
    expectRising([...run.arrival].flatMap((arrival, position) => [arrival, run.departure[position]]));
    const calls = trainCalls(Trip.parse(describeTrip(snapshot, new RunView(snapshot, run))));
    expectRising(
      calls.flatMap((each) => [each.expectedArr ?? [], each.expectedDep ?? []].flat()).map(Date.parse),
    );
  }
  Disruption.array().parse(listDisruptions(snapshot, ['nl'], nowMs));
}

test('any well-formed message gives valid answers, with times in order, and leaves the plan as it was', () => {
  fc.assert(
    fc.property(entities, fc.constantFrom('07:00', '07:00', '06:00'), (sent, sentAt) =>
      expectSound(snapshotOf(plan, sent, nowMs, at(sentAt))),
    ),
    { seed: 1, numRuns: 600 },
  );
  expect(plan.calls).toEqual(pristine);
});

test('a damaged message is refused or read, and never breaks an answer', () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(entities, damage, (sent, changes) => {
      const bytes = Uint8Array.from(liveMessage(sent, nowMs));
      for (const [index, value] of changes) bytes[index % bytes.length] = value;
      const snapshots = new Snapshots({ now: () => nowMs }, { sources: ['a'], staleSeconds: 300 });
      snapshots.setPlan(plan);
      try {
        snapshots.receive(0, bytes);
      } catch (error) {
        expect(error).toBeInstanceOf(UnusableMessageError);
      }
      expectSound(snapshots.current());
    }),
    { seed: 2, numRuns: 600 },
  );
});
