import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { cancelled, delayed, runUpdate } from '@perron/dev/feeds/live-message';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { describe, expect, test } from 'vitest';
import { expectedTimes, seconds, tripUpdate } from './expected-times';

const plan = await timetableOf(
  new GtfsFeed()
    .trip('IC1', 'Alder 08:00, Birch 08:20-08:22, Fork 08:30 no-board no-alight, Cedar 08:40, Dune 09:00')
    .trip('S1', 'Alder/1 08:00, Birch 08:10, Alder/2 08:30, Cedar 08:50')
    .trip('RE1', 'Alder 10:00, Birch 10:20', { block_id: 'through' })
    .trip('RE2', 'Birch 10:23, Cedar 10:40, Dune 11:00', { block_id: 'through' })
    .trip('RE3', 'Dune 11:01, Elm 11:30', { block_id: 'through' }),
);

const timesWith = (calls, tripId = 'IC1') =>
  expectedTimes(snapshotOf(plan, [runUpdate({ tripId, calls })]), tripId);

test.each([
  ['no update is no prediction', [], '? ? ? ?'],
  ['a delay of zero is a prediction', [{ sequence: 1, delayMin: 0 }], '08:00 08:20-08:22 08:40 09:00'],
  ['a delay carries forward only', [{ sequence: 2, delayMin: 7 }], '? 08:27-08:29 08:47 09:07'],
  ['a train may be early', [{ sequence: 4, delayMin: -2 }], '? ? 08:38 08:58'],
  [
    'the next update takes over',
    [
      { sequence: 1, delayMin: 7 },
      { sequence: 4, delayMin: 2 },
    ],
    '08:07 08:27-08:29 08:42 09:02',
  ],
  [
    'updates may come in any order',
    [
      { sequence: 4, delayMin: 2 },
      { sequence: 1, delayMin: 7 },
    ],
    '08:07 08:27-08:29 08:42 09:02',
  ],
  [
    'NO_DATA ends a delay',
    [
      { sequence: 1, delayMin: 7 },
      { sequence: 4, state: 'NO_DATA' },
    ],
    '08:07 08:27-08:29 ? ?',
  ],
  [
    'a delay passes over a skipped call',
    [
      { sequence: 1, delayMin: 7 },
      { sequence: 2, state: 'SKIPPED' },
    ],
    '08:07 x 08:47 09:07',
  ],
  ['a time beats a delay', [{ sequence: 4, delayMin: 1, time: at('08:50') }], '? ? 08:50 09:10'],
  [
    'a time on another day gives way to the delay',
    [{ sequence: 4, delayMin: 1, time: at('08:50', '2026-07-20') }],
    '? ? 08:41 09:01',
  ],
  ['the stop beats the sequence', [{ sequence: 2, stopId: 'Cedar/', delayMin: 5 }], '? ? 08:45 09:05'],
  ["a station's own id finds its call", [{ stopId: 'Cedar', delayMin: 5 }], '? ? 08:45 09:05'],
  ['an unknown stop leaves the sequence', [{ sequence: 4, stopId: 'new', delayMin: 5 }], '? ? 08:45 09:05'],
  ['a station that is not on the run is ignored', [{ sequence: 2, stopId: 'Elm/', delayMin: 5 }], '? ? ? ?'],
  ['a delay where the train only passes counts', [{ stopId: 'Fork/', delayMin: 5 }], '? ? 08:45 09:05'],
  [
    'times never go backwards',
    [
      { sequence: 1, delayMin: 30 },
      { sequence: 2, delayMin: 0 },
    ],
    '08:30 08:30 08:40 09:00',
  ],
  [
    "a carried delay gives way to a later call's own time",
    [
      { sequence: 1, delayMin: 25 },
      { sequence: 4, delayMin: 2 },
    ],
    '08:25 08:42 08:42 09:02',
  ],
])('%s', (_name, calls, times) => {
  expect(
    expectedTimes(snapshotOf(plan, [runUpdate({ tripId: 'IC1', day: '2026-06-10', calls })]), 'IC1'),
  ).toBe(times);
});

test.each([
  ['only an arrival', [{ stopSequence: 2, arrival: { delay: 300 } }], {}, '? 08:25-08:27 08:45 09:05'],
  [
    'only a departure',
    [{ stopSequence: 2, departure: { time: seconds(at('08:25')) } }],
    {},
    '? 08:23-08:25 08:43 09:03',
  ],
  [
    "the trip's delay, until a call has its own",
    [{ stopSequence: 4, arrival: { delay: 60 } }],
    { delay: 240 },
    '08:04 08:24-08:26 08:41 09:01',
  ],
])('an update may hold %s', (_name, calls, more, times) => {
  expect(expectedTimes(snapshotOf(plan, [tripUpdate({ tripId: 'IC1' }, calls, more)]), 'IC1')).toBe(times);
});

test('a cancellation beats its own stop updates', () => {
  const update = runUpdate({ tripId: 'IC1', state: 'CANCELED', calls: [{ sequence: 1, delayMin: 5 }] });
  expect(expectedTimes(snapshotOf(plan, [update]), 'IC1')).toBe('x x x x');
});

describe('a train that calls twice', () => {
  test.each([
    ['the sequence', [{ sequence: 3, stopId: 'Alder/1', delayMin: 5 }]],
    ['the platform', [{ stopId: 'Alder/2', delayMin: 5 }]],
    ['the time', [{ stopId: 'Alder', time: at('08:35') }]],
    [
      'the update before',
      [
        { stopId: 'Birch/', state: 'NO_DATA' },
        { stopId: 'Alder', delayMin: 5 },
      ],
    ],
  ])('has its second call told by %s', (_name, calls) => {
    expect(timesWith(calls, 'S1')).toBe('? ? 08:35 08:55');
  });
});

describe('a train that goes on as another trip', () => {
  const onward = (...updates) =>
    ['RE2', 'RE3'].map((tripId) => expectedTimes(snapshotOf(plan, updates), tripId));

  test('takes along the delay that its wait does not absorb', () => {
    expect(onward(delayed('RE1', 10))).toEqual(['10:30 10:47 11:07', '11:07 11:36']);
  });

  test('gets no prediction from a delay that its wait absorbs', () => {
    expect(onward(delayed('RE1', 3))).toEqual(['? ? ?', '? ?']);
  });

  test('does not leave before it has come in, and keeps its own later predictions', () => {
    const own = runUpdate({
      tripId: 'RE2',
      calls: [
        { sequence: 1, delayMin: 0 },
        { sequence: 3, delayMin: 1 },
      ],
    });
    expect(onward(own, delayed('RE1', 10))).toEqual(['10:30 10:47 11:01', '? ?']);
  });

  test('runs on when only its first part is cancelled, and stays cancelled when that part is late', () => {
    expect(onward(cancelled('RE1'))).toEqual(['? ? ?', '? ?']);
    expect(onward(delayed('RE1', 60), cancelled('RE2'))).toEqual(['x x x', '? ?']);
  });
});
