import { DEV_DATABASE_URL } from '@perron/dev/database';
import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { offset } from '@perron/dev/feeds/offset';
import { OsmMap } from '@perron/dev/feeds/osm-pbf';
import { importFiles } from '@perron/dev/testing/import-files';
import { startTestServer } from '@perron/dev/testing/test-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../db/database';
import { createWalking } from '../../walking/walking';
import { ImportedData } from '../imported-data';

const DOOR = { lat: 51, lon: 5 };
const CORNER = offset(DOOR, 100, 0);

let server;
beforeAll(async () => {
  const timetable = new GtfsFeed().trip('IC1', 'Alder 08:00, Birch 09:00');
  server = await startTestServer({ timetable, settings: { LOG_LEVEL: 'silent' } });
  const map = new OsmMap();
  map.way([DOOR, CORNER], { highway: 'residential', name: 'Alder Lane' });
  await importFiles(server.context.db, { 'map.pbf': map.pbf() });
});
afterAll(() => server.stop());

const labels = async () =>
  (await server.api.get('/v1/places?q=alder').expect(200)).body.places.map(({ label }) => label);

test('while the database is away, stations are found, points named and walks estimated', async () => {
  const walking = createWalking(new ImportedData(server.context));
  const answers = async () => [
    await labels(),
    (await server.api.get('/v1/places/reverse').query(DOOR).expect(200)).body.place.label,
    (await walking.from(DOOR, [CORNER], {}))[0].trace().estimated,
  ];
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const admin = openDatabase(Object.assign(new URL(DEV_DATABASE_URL), { pathname: 'postgres' }).href).$client;
  onTestFinished(() => admin.end());

  await admin.query(`alter database ${name} allow_connections false`);
  await admin.query('select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1', [
    name,
  ]);
  const without = await answers().finally(() => admin.query(`alter database ${name} allow_connections true`));

  expect(without).toEqual([['Alder'], '51.00000, 5.00000', true]);
  await expect.poll(answers).toEqual([['Alder', 'Alder Lane'], 'Alder Lane', undefined]);
});

test('a database that hangs does not take the stations with it', async () => {
  await server.context.db.transaction(async (tx) => {
    await tx.execute('lock table places');
    expect(await labels()).toEqual(['Alder']);
  });
  await expect.poll(labels).toEqual(['Alder', 'Alder Lane']);
});
