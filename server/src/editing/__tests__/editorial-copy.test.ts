import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { createStandInServer } from '@perron/dev/stand-in-server';
import { editorApi } from '@perron/dev/testing/editor';
import { at } from '@perron/dev/testing/test-day';
import { startTestServer } from '@perron/dev/testing/test-server';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../db/database';
import { Snapshots } from '../../live/snapshots';
import { EditorialCopy } from '../editorial-copy';

const FLOOD = {
  kind: 'disruption',
  title: 'Fewer trains',
  cause: 'Flooding',
  advice: 'Allow more time.',
  alternativeTransport: 'Buses',
  affectedStationIds: ['Birch', 'Cedar'],
  start: at('06:00'),
};

let server, editor;

beforeAll(async () => {
  const timetable = new GtfsFeed()
    .station('Alder', { wheelchair_boarding: 1 })
    .trip('IC1', 'Alder 08:00, Birch 08:30, Cedar 09:00')
    .trip('IC2', 'Alder 12:00, Birch 12:30, Cedar 13:00');
  server = await startTestServer({ timetable });
  editor = await editorApi(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set(at('07:00'));
  await server.context.db.execute('delete from written_disruptions; delete from step_free_states');
});

const write = async (more) =>
  (
    await editor
      .post('/disruptions')
      .send({ ...FLOOD, ...more })
      .expect(201)
  ).body;
const listed = async () => (await server.api.get('/v1/disruptions')).body.disruptions;
const setStepFree = (id, stepFree, was) => editor.put(`/stations/${id}/step-free`).send({ stepFree, was });

test('a written disruption is listed at once, and marks the journeys in its period', async () => {
  const { id } = await write({ end: at('10:00') });
  expect(await listed()).toEqual([
    { ...FLOOD, id, route: 'Birch – Cedar', end: at('10:00'), updatedAt: expect.any(String) },
  ]);

  const { body } = await server.api.post('/v1/journeys').send(server.query('Alder', 'Cedar')).expect(200);
  expect(body.journeys.slice(0, 2).map(({ disruptionIds }) => disruptionIds)).toEqual([[id], []]);

  await editor.delete(`/disruptions/${id}`).expect(204);
  expect(await listed()).toEqual([]);
});

test('it is planned work until it starts, and gone when it ends', async () => {
  await write({ start: at('09:00'), end: at('10:00') });
  const kinds = [];
  for (const time of ['08:00', '09:00', '10:00']) {
    server.clock.set(at(time));
    kinds.push((await listed())[0]?.kind);
  }
  expect(kinds).toEqual(['planned_work', 'disruption', undefined]);
});

test('an editor overrules the timetable’s step-free state, for the station list and the planner', async () => {
  const stateOfAlder = async () =>
    (await server.api.get('/v1/stations')).body.stations.find(({ id }) => id === 'Alder').stepFree;
  const stepFreeJourneys = async () =>
    (
      await server.api
        .post('/v1/journeys')
        .send(server.query('Alder', 'Cedar', { options: { stepFree: true } }))
    ).body.journeys;

  await setStepFree('Alder', 'no', null).expect(204);
  expect(await stateOfAlder()).toBe('no');
  expect(await stepFreeJourneys()).toEqual([]);

  await setStepFree('Alder', 'unknown', null).expect(409);
  await setStepFree('Alder', null, 'no').expect(204);
  expect(await stateOfAlder()).toBe('yes');
  expect((await stepFreeJourneys()).length).toBeGreaterThan(0);
  await setStepFree('Nowhere', 'no', null).expect(404);
});

test('another process hears of an edit by itself', async () => {
  const other = await createStandInServer(server, { DATABASE_URL: server.databaseUrl, LOG_LEVEL: 'error' });
  onTestFinished(other.stop);
  await write();
  await expect.poll(() => other.context.snapshots.current().editorial.disruptions).toMatchObject([FLOOD]);
});

test('the copy keeps each part while it is unchanged, and all while the database is away', async () => {
  const snapshots = new Snapshots(server.clock, server.context.snapshots.live);
  snapshots.setPlan(server.context.snapshots.current().plan);
  const db = openDatabase(server.databaseUrl);
  const copy = new EditorialCopy({ ...server.context, snapshots, db });
  const refreshed = () => copy.refresh().then(() => snapshots.current().editorial);

  await setStepFree('Birch', 'no', null).expect(204);
  const first = await refreshed();
  expect(await refreshed()).toBe(first);

  await write();
  const second = await refreshed();
  expect(second.disruptions).toHaveLength(1);
  expect(second.stepFree).toBe(first.stepFree);

  await db.$client.end();
  expect(await refreshed()).toBe(second);
});
