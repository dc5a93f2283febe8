import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { alert, cancelled, delayed, liveMessage } from '@perron/dev/feeds/live-message';
import { createStandInServer } from '@perron/dev/stand-in-server';
import { serverForTest } from '@perron/dev/testing/server-for-test';
import { at } from '@perron/dev/testing/test-day';
import { until } from '@perron/dev/testing/until';
import { expect, test } from 'vitest';
import { expectedTimes } from '../../live/__tests__/expected-times';
import { createLog } from '../../log';
import { LiveStore } from '../live-store';
import { liveMessages } from '../live-tables';

const timetable = new GtfsFeed()
  .trip('IC1', 'Alder 08:00, Birch 08:30')
  .trip('IC2', 'Alder 08:30, Birch 09:00');

const times = ({ context }) =>
  ['IC1', 'IC2'].map((tripId) => expectedTimes(context.snapshots.current(), tripId));
const stored = async ({ context }) => (await context.db.select().from(liveMessages))[0];
const untilStored = (server, text) =>
  until('the stored message', async () => (await stored(server))?.bytes.includes(text));

test('failed polls change nothing, and what was known outlasts going stale and a restart', async () => {
  const lines = [];
  const log = createLog('warn', { write: (line) => lines.push(line) });
  const server = await serverForTest({ timetable, services: { log } });
  const disruptions = async () => (await server.api.get('/v1/disruptions')).body.disruptions;
  await server.publish(alert({ title: 'Storm' }));
  const firstSeen = await disruptions();

  server.clock.set(at('07:02'));
  await server.publish(delayed('IC1', 5), cancelled('IC2'), alert({ title: 'Storm' }));
  server.feed.cut = true;
  await server.publish();
  await server.publish();
  expect(times(server)).toEqual(['08:05 08:35', 'x x']);
  expect(lines.filter((line) => line.includes('The live feed failed'))).toEqual([
    expect.stringContaining('503'),
  ]);
  expect(await server.context.metrics.metrics()).toMatch(
    /perron_live_failed_polls_total\{source="1"\} [1-9]/,
  );

  server.clock.set(at('07:30'));
  await server.restart();
  expect(times(server)).toEqual(['? ?', 'x x']);
  expect(await disruptions()).toEqual(firstSeen);
  expect(await server.context.metrics.metrics()).toMatch(
    /perron_live_feed_age_seconds\{source="1"\} 1\d{3}\b/,
  );
  expect(lines.join() + (await stored(server)).source).not.toContain('live.pb');
});

test('a cancellation outlasts a feed that has turned to another timetable, across a restart too', async () => {
  const server = await serverForTest({ timetable });
  await server.publish(cancelled('IC2'));
  await server.publish(delayed('renumbered', 5));
  await untilStored(server, 'renumbered');
  await server.restart();
  expect(times(server)).toEqual(['? ?', 'x x']);
});

test('a second process follows the first without asking the provider, until it has to take over', async () => {
  const first = await serverForTest({ timetable, settings: { GTFS_RT_POLL_SECONDS: '3600' } });
  await untilStored(first, '2.0');
  const settings = { DATABASE_URL: first.databaseUrl, GTFS_RT_POLL_SECONDS: '0.05', LOG_LEVEL: 'error' };
  const second = await createStandInServer(first, settings);
  try {
    await until('the timetable', () => second.context.snapshots.ready);
    const bytes = liveMessage([delayed('IC1', 5)], first.clock.now());
    await new LiveStore(first.context.db, first.feed.liveUrl).save(first.context.snapshots.receive(0, bytes));
    await expect.poll(() => times(second)[0]).toBe('08:05 08:35');
    expect(first.feed.livePolls).toBe(1);

    first.feed.live = () => [delayed('IC1', 9)];
    await first.context.schedule.stop();
    await first.context.db.$client.query(
      `select pg_terminate_backend(pid) from pg_locks
       where locktype = 'advisory' and database = (select oid from pg_database where datname = current_database())`,
    );
    await expect.poll(() => times(second)[0]).toBe('08:09 08:39');
  } finally {
    await second.stop();
  }
});

test('polling goes on while the database hangs or refuses, and the newest message is stored afterwards', async () => {
  const server = await serverForTest({ timetable });
  const client = await server.context.db.$client.connect();
  try {
    await client.query('begin; alter table live_messages rename to away');
    await server.publish(delayed('IC1', 5));
    expect(times(server)[0]).toBe('08:05 08:35');

    await client.query('commit');
    await server.publish(cancelled('IC2'));
    expect(times(server)).toEqual(['? ?', 'x x']);

    server.feed.cut = true;
    await server.publish();
    await client.query('alter table away rename to live_messages');
    await untilStored(server, 'IC2');
  } finally {
    client.release(true);
  }
});
