import { randomBytes } from 'node:crypto';
import { GtfsFeed, zipFiles } from '@perron/dev/feeds/gtfs-feed';
import { createStandInServer } from '@perron/dev/stand-in-server';
import { serverForTest } from '@perron/dev/testing/server-for-test';
import { until } from '@perron/dev/testing/until';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../../http/listen';
import { findStation } from '../../timetable/lookup';
import { timetableFiles } from '../tables';

const feedOf = (trip, period) => new GtfsFeed(period).trip(trip, 'A 08:00, B 09:00');
const planOf = ({ context }) => context.snapshots.current().plan;
const figure = async ({ context }, name) => (await context.metrics.getSingleMetric(name).get()).values;
const failures = async (server, cause) =>
  (await figure(server, 'perron_timetable_import_failures_total')).find(
    ({ labels }) => labels.cause === cause,
  ).value;

/** A provider that sends its whole file every time. */
async function plainProvider(body) {
  const { port, close } = await listen(
    (_request, response) => response.end(provider.body, () => provider.reads++),
    0,
    '127.0.0.1',
  );
  onTestFinished(close);
  const provider = {
    body,
    reads: 0,
    url: `http://127.0.0.1:${port}/`,
    readThrice() {
      const { reads } = provider;
      return until('three more reads', () => provider.reads >= reads + 3);
    },
  };
  return provider;
}

test('neither an unchanged file nor a refused one is imported again', async () => {
  const provider = await plainProvider(feedOf('good').zip());
  const server = await serverForTest({ timetable: provider.body, settings: { GTFS_URL: provider.url } });
  const plan = planOf(server);
  await provider.readThrice();
  provider.body = '<html>Sign in</html>';
  await provider.readThrice();
  expect(planOf(server)).toBe(plan);
  expect(await failures(server, 'file')).toBe(1);
  expect(await figure(server, 'perron_timetable_days_left')).toMatchObject([{ value: 204 }]);
});

test('the files in use serve after a restart while the source is down', async () => {
  const severalChunks = zipFiles({ ...feedOf('old').files(), 'shapes.txt': randomBytes(600_000) });
  const server = await serverForTest({ timetable: severalChunks });
  await server.publishTimetable(feedOf('draft', { from: '2026-07-01' }));
  await server.publishTimetable(feedOf('next', { from: '2026-07-01' }));
  const plan = planOf(server);
  expect(plan.trips.ids).toEqual(['next', 'old']);
  expect(await server.context.db.$count(timetableFiles)).toBe(2);

  server.feed.cut = true;
  await server.restart();
  expect(planOf(server)).toEqual(plan);
  await expect.poll(() => failures(server, 'source')).toBeGreaterThan(0);
});

test('an import that fails halfway through saving changes nothing, and is tried again', async () => {
  const provider = await plainProvider(feedOf('old').zip());
  const server = await serverForTest({ timetable: provider.body, settings: { GTFS_URL: provider.url } });
  const { db } = server.context;
  const stored = await db.select().from(timetableFiles);
  await db.execute(sql`alter table timetable_sources add constraint refuse check (false) not valid`);
  provider.body = feedOf('new').zip();
  await provider.readThrice();
  expect(await db.select().from(timetableFiles)).toEqual(stored);
  expect(planOf(server).trips.ids).toEqual(['old']);

  await db.execute(sql`alter table timetable_sources drop constraint refuse`);
  await expect.poll(() => planOf(server).trips.ids).toEqual(['new']);
});

test('each timetable year may have its own address', async () => {
  const years = await Promise.all(
    ['2026', '2027'].map((year) =>
      plainProvider(feedOf(year, { from: `${year}-01-01`, until: `${year}-12-31` }).zip()),
    ),
  );
  const server = await serverForTest({
    timetable: years[0].body,
    settings: { GTFS_URL: years.map(({ url }) => url).join() },
  });
  expect(planOf(server).trips.ids).toEqual(['2027', '2026']);
  years[0].body = feedOf('amended').zip();
  await expect.poll(() => planOf(server).trips.ids).toEqual(['amended', '2027']);
});

test('a second process follows through the database, and never asks the provider', async () => {
  const server = await serverForTest({ timetable: feedOf('old') });
  const provider = await plainProvider('');
  const second = await createStandInServer(server, {
    DATABASE_URL: server.databaseUrl,
    GTFS_URL: provider.url,
    LOG_LEVEL: 'error',
  });
  onTestFinished(second.stop);
  await server.publishTimetable(feedOf('new'));
  await expect.poll(() => planOf(second).version).toBe(planOf(server).version);
  expect(provider.reads).toBe(0);
});

test('a server without a timetable does not wait for the next refresh', async () => {
  const server = await serverForTest({ settings: { GTFS_REFRESH_SECONDS: '3600' } });
  await expect.poll(() => failures(server, 'file')).toBe(1);
  await server.api.get('/v1/stations').expect(503);
  server.feed.timetable = feedOf('IC1').zip();
  await until('the timetable', () => server.context.snapshots.ready);
});

test("a station's old ids lead to it after renumberings, an absence, a new name and a restart", async () => {
  const withAlder = (id, stop_name = 'Alder') =>
    new GtfsFeed().station(id, { stop_name }).trip('IC1', `${id} 08:00, B 09:00`);
  const server = await serverForTest({ timetable: withAlder('first') });
  await server.publishTimetable(withAlder('other', 'Elm'));
  await server.publishTimetable(withAlder('second', 'ALDER'));
  await server.publishTimetable(withAlder('second', 'Alder Central'));
  await server.publishTimetable(withAlder('third', 'Alder Central'));
  await server.restart();
  const plan = planOf(server);
  expect(plan.stations[findStation(plan, 'first')]).toMatchObject({
    id: 'third',
    formerIds: ['first', 'second'],
  });
});
