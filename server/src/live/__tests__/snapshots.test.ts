import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { alert, cancelled, delayed, liveMessage, runUpdate } from '@perron/dev/feeds/live-message';
import { at } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import bindings from 'gtfs-realtime-bindings';
import { describe, expect, test } from 'vitest';
import { Snapshots } from '../snapshots';
import { callsOf, expectedTimes } from './expected-times';

const withTrains = (feed) =>
  feed.trip('IC1', 'Alder/4 08:00, Birch 08:30, Cedar 09:00').trip('IC2', 'Alder/6 09:00, Birch 09:30');
const plan = await timetableOf(
  withTrains(new GtfsFeed())
    .add('routes', { route_id: 'T', agency_id: 'town', route_type: 3 })
    .trip('T1', 'Alder 08:00, Market 08:10')
    .trip('T2', 'Alder 09:00, Market 09:10'),
);

function twoSources() {
  let now = at('07:00');
  const snapshots = new Snapshots({ now: () => Date.parse(now) }, { sources: ['a', 'b'], staleSeconds: 300 });
  snapshots.setPlan(plan);
  return {
    snapshots,
    send: (source, entities, sentAt = now) => snapshots.receive(source, liveMessage(entities, sentAt)),
    setTime: (time) => (now = at(time)),
    times: () => ['IC1', 'IC2'].map((tripId) => expectedTimes(snapshots.current(), tripId)),
    state: () => snapshots.current().live.state,
  };
}

const headed = (header) =>
  bindings.transit_realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0', ...header },
  }).finish();

test('a message withdraws what its own source said before, and leaves the other source alone', () => {
  const { send, times, state } = twoSources();
  expect(state()).toBe('none');
  send(0, [cancelled('IC1')]);
  send(1, [delayed('IC2', 5)]);
  send(0, []);
  expect([times(), state()]).toEqual([['? ? ?', '09:05 09:35'], 'live']);
});

test.each([
  ['an empty body', new Uint8Array(), /no GTFS-Realtime header/],
  ['an error page', Buffer.from('<html>Bad gateway</html>'), /not GTFS-Realtime/],
  [
    'a message that is cut short',
    liveMessage([cancelled('IC1'), cancelled('IC2')], at('07:00')).slice(0, -3),
    /cut short/,
  ],
  ['a DIFFERENTIAL message', headed({ incrementality: 1 }), /DIFFERENTIAL/],
  ['a timestamp far in the future', liveMessage([], at('08:00')), /future/],
])('%s is refused, and changes nothing', (_name, bytes, reason) => {
  const { snapshots, send } = twoSources();
  send(0, [delayed('IC2', 5)]);
  const before = snapshots.current();
  expect(() => snapshots.receive(0, bytes)).toThrow(reason);
  expect(snapshots.current()).toBe(before);
});

test('an older message is ignored, unless our own clock was put back', () => {
  const { send, times, setTime } = twoSources();
  send(0, [delayed('IC2', 5)]);
  send(0, [], at('06:59'));
  expect(times()[1]).toBe('09:05 09:35');
  setTime('06:00');
  send(0, []);
  expect(times()[1]).toBe('? ?');
});

test('a message without a timestamp is as old as its first arrival', () => {
  const { snapshots, setTime } = twoSources();
  snapshots.receive(0, headed({}));
  setTime('07:06');
  snapshots.receive(0, headed({}));
  expect(snapshots.current().live).toEqual({ state: 'stale', updatedAt: at('07:00') });
});

describe('a stale source', () => {
  test('loses its expected times after five minutes, and keeps the rest', () => {
    const { snapshots, send, times, setTime, state } = twoSources();
    const calls = [
      { sequence: 1, delayMin: 5, assignedStopId: 'Alder/6' },
      { sequence: 2, state: 'SKIPPED' },
    ];
    send(0, [runUpdate({ tripId: 'IC1', calls }), cancelled('IC2'), alert({ title: 'Storm' })]);
    setTime('07:05');
    expect([times(), state()]).toEqual([['08:05 x 09:05', 'x x'], 'live']);
    setTime('07:06');
    expect([times(), state()]).toEqual([['? x ?', 'x x'], 'stale']);
    expect(callsOf(snapshots.current(), 'IC1')[0].platformActual).toBe('6');
    expect(snapshots.current().alerts).toHaveLength(1);
  });

  test('is not made fresh by a source of alerts, nor does an old one of those make trip updates stale', () => {
    const { snapshots, send, state, setTime } = twoSources();
    send(0, [delayed('IC1', 5)], at('06:50'));
    send(1, [alert({ title: 'Storm' })]);
    expect(snapshots.current().live).toEqual({ state: 'stale', updatedAt: at('07:00') });
    setTime('07:30');
    send(0, [delayed('IC1', 5)]);
    expect(state()).toBe('live');
  });

  test('gives way to a fresh one, while of two fresh ones a cancellation wins', () => {
    const { send, times } = twoSources();
    send(0, [delayed('IC2', 5)]);
    send(1, [cancelled('IC2')], at('06:50'));
    expect(times()[1]).toBe('09:05 09:35');
    send(1, [cancelled('IC2')]);
    expect(times()[1]).toBe('x x');
  });
});

describe('a feed whose updates match no run', () => {
  const strangers = (more = {}) => ['x', 'y'].map((tripId) => runUpdate({ tripId, ...more }));

  test.each([
    ['is stale when they are most', [delayed('IC2', 5), ...strangers()], 'stale'],
    ['is not when they are half', [delayed('IC2', 5), strangers()[0]], 'live'],
    ['is not for extra trains', [delayed('IC2', 5), ...strangers({ state: 'NEW' })], 'live'],
    ['is not for trips that we drop', [delayed('IC2', 5), delayed('T1', 1), delayed('T2', 1)], 'live'],
    ['is not for routes that the file lacks', [delayed('IC2', 5), ...strangers({ routeId: 'city' })], 'live'],
    ['is stale when it knows none of our routes', strangers({ routeId: 'city' }), 'stale'],
  ])('%s', (_name, updates, expected) => {
    const { send, state, times } = twoSources();
    send(0, updates);
    expect([state(), times()[1]]).toEqual([expected, expected === 'live' ? '09:05 09:35' : '? ?']);
  });

  test('withdraws no cancellation until it matches again', () => {
    const { send, times, state } = twoSources();
    send(0, [delayed('IC1', 5), cancelled('IC2')]);
    send(0, strangers());
    send(0, strangers({ state: 'CANCELED' }));
    expect([times(), state()]).toEqual([['? ? ?', 'x x'], 'stale']);
    send(0, [delayed('IC1', 5)]);
    send(0, strangers());
    expect(times()).toEqual(['? ? ?', '? ?']);
  });

  test('is not stale at night, when only the buses that we drop are running', () => {
    const { send, state } = twoSources();
    send(0, [delayed('T1', 1), ...strangers({ routeId: 'T' })]);
    expect(state()).toBe('live');
  });
});

test('the overlay and the alerts keep their identity until they say something else', () => {
  const { snapshots, send, setTime } = twoSources();
  const extra = runUpdate({
    tripId: 'extra',
    state: 'NEW',
    calls: [
      { stopId: 'Birch/', time: at('10:00') },
      { stopId: 'Cedar/', time: at('10:30') },
    ],
  });
  const unchanged = [extra, alert({ title: 'Storm' }), delayed('IC2', 5)];
  const moved = (assignedStopId) => runUpdate({ tripId: 'IC1', calls: [{ sequence: 1, assignedStopId }] });
  send(0, [...unchanged, moved('Alder/6')]);
  const first = snapshots.current();

  setTime('07:01');
  send(0, [moved('Alder/6'), ...unchanged]);
  expect(snapshots.current().live.updatedAt).toBe(at('07:01'));
  expect(snapshots.current().overlay).toBe(first.overlay);

  const { alerts } = snapshots.current();
  send(0, [moved('Alder/4'), ...unchanged]);
  expect(snapshots.current().overlay).not.toBe(first.overlay);
  expect(snapshots.current().alerts).toBe(alerts);
});

test('a new plan gets the messages in hand', async () => {
  const { snapshots, send, times } = twoSources();
  send(0, [delayed('IC2', 5)]);
  snapshots.setPlan(await timetableOf(withTrains(new GtfsFeed().trip('A1', 'Dune 06:00, Elm 06:30'))));
  expect(times()).toEqual(['? ? ?', '09:05 09:35']);
});
