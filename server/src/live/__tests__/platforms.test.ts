import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { runUpdate } from '@perron/dev/feeds/live-message';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { isPlatformChanged } from '@perron/domain/trip';
import bindings from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs';
import { expect, test } from 'vitest';
import { callsOf, tripUpdate } from './expected-times';

const plan = await timetableOf(
  new GtfsFeed()
    .trip('IC1', 'Alder/4 08:00, Birch 08:30, Cedar 09:00')
    .platform('Alder/6')
    .platform('Alder/')
    .platform('Birch/2')
    .platform('Cedar/9')
    .add('stop_time_overrides', {
      trip_id: 'IC1',
      stop_sequence: 3,
      service_id: 'daily',
      stop_id: 'Cedar/9',
    }),
);

const platforms = (update) =>
  callsOf(snapshotOf(plan, [update]), 'IC1')
    .map((call) =>
      isPlatformChanged(call)
        ? `${call.platformPlanned}>${call.platformActual}`
        : (call.platformActual ?? call.platformPlanned ?? '?'),
    )
    .join(' ');

test.each([
  ['an assigned stop changes the platform', { sequence: 1, assignedStopId: 'Alder/6' }, '4>6 ? 9'],
  [
    'also when it comes with NO_DATA',
    { sequence: 1, assignedStopId: 'Alder/6', state: 'NO_DATA' },
    '4>6 ? 9',
  ],
  ['so does another stop of the same station', { stopId: 'Alder/6', delayMin: 0 }, '4>6 ? 9'],
  ['a stop of another station does not', { sequence: 1, assignedStopId: 'Birch/2' }, '4 ? 9'],
  ['nor does a stop without a platform', { stopId: 'Alder/', delayMin: 0 }, '4 ? 9'],
  [
    "nor the trip's own stop, where the day's platform is given apart",
    { stopId: 'Cedar/', delayMin: 0 },
    '4 ? 9',
  ],
  ['a platform where none was planned is no change', { sequence: 2, assignedStopId: 'Birch/2' }, '4 2 9'],
])('%s', (_name, call, shown) => {
  expect(platforms(runUpdate({ tripId: 'IC1', calls: [call] }))).toBe(shown);
});

const DutchUpdate = protobuf
  .parse(
    `message Tracks { optional string scheduled_track = 2; optional string actual_track = 3; }
     message Update { optional uint32 stop_sequence = 1; optional Tracks ovapi = 1003; optional Tracks other = 1001; }`,
  )
  .root.lookupType('Update');

test.each([
  [{ stopSequence: 1, ovapi: { scheduledTrack: '4', actualTrack: '5b' } }, '4>5b ? 9'],
  [{ stopSequence: 1, ovapi: { scheduledTrack: '4' } }, '4 ? 9'],
  [{ stopSequence: 2, ovapi: { scheduledTrack: '1', actualTrack: '3' } }, '4 1>3 9'],
  [{ stopSequence: 2, ovapi: { actualTrack: '3' } }, '4 3 9'],
  [{ stopSequence: 1, other: { actualTrack: '3' } }, '4 ? 9'],
])('reads the Dutch tracks in %j', (fields, shown) => {
  const update = bindings.transit_realtime.TripUpdate.StopTimeUpdate.decode(
    DutchUpdate.encode(fields).finish(),
  );
  expect(platforms(tripUpdate({ tripId: 'IC1' }, [update]))).toBe(shown);
});
