import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { editorApi } from '@perron/dev/testing/editor';
import { serverForTest } from '@perron/dev/testing/server-for-test';
import { at } from '@perron/dev/testing/test-day';
import { expect, test } from 'vitest';

/** The middle station always stands at the same spot. */
const line = (id, stop_name = 'Birch') =>
  new GtfsFeed().station(id, { stop_name }).trip('IC1', `Alder 08:00, ${id} 08:30, Cedar 09:00`);

async function withContentAtBirch() {
  const server = await serverForTest({ timetable: line('B1') });
  const editor = await editorApi(server);
  const { body: shop } = await editor.post('/shops').send({ stationId: 'B1', name: 'Kiosk' }).expect(201);
  await editor.post('/facilities').send({ stationId: 'B1', category: 'lifts' }).expect(201);
  await editor.put('/stations/B1/step-free').send({ stepFree: 'yes', was: null }).expect(204);
  await editor
    .post('/disruptions')
    .send({ kind: 'disruption', title: 'Flood', affectedStationIds: ['B1'], start: at('06:00') })
    .expect(201);

  async function expectAllAt(stationId) {
    expect((await server.api.get(`/v1/stations/${stationId}`)).body).toMatchObject({
      station: { id: stationId, stepFree: 'yes' },
      facilities: [{ stationId }],
      shops: [{ stationId }],
    });
    expect((await server.api.get('/v1/disruptions')).body.disruptions).toMatchObject([
      { affectedStationIds: [stationId] },
    ]);
    expect((await editor.get('/stations?state=gone')).body.total).toBe(0);
  }
  return { server, editor, shop, expectAllAt };
}

test('content follows a station through two renumberings and a restart', async () => {
  const { server, editor, expectAllAt } = await withContentAtBirch();
  const { text: exported } = await editor.get('/shops/export');
  await server.publishTimetable(line('B2'));
  await expectAllAt('B2');
  await server.publishTimetable(line('B3'));
  await server.restart();
  await expectAllAt('B3');

  expect((await server.api.get('/v1/stations/B1')).body.station.id).toBe('B3');
  const { body } = await editor.post('/shops/import/preview').type('text/csv').send(exported);
  expect(body).toMatchObject({ counts: { unchanged: 1 }, edits: [], problems: [] });
});

test('content waits while its station is missing, and can still be edited', async () => {
  const { server, editor, shop, expectAllAt } = await withContentAtBirch();
  await server.publishTimetable(line('E', 'Elm'));
  await server.api.get('/v1/stations/B1').expect(404);
  expect((await editor.get('/stations?state=gone&q=bir')).body.items).toMatchObject([
    { id: 'B1', name: 'Birch', gone: true, shopCount: 1, facilityCount: 1, editedStepFree: 'yes' },
  ]);
  await editor
    .put(`/shops/${shop.id}`)
    .send({ ...shop, name: 'Deli' })
    .expect(200);
  await editor.post('/shops').send({ stationId: 'B1', name: 'New' }).expect(422);
  const { text: exported } = await editor.get('/shops/export');
  const { body } = await editor.post('/shops/import/preview').type('text/csv').send(exported);
  expect(body).toMatchObject({ counts: { unchanged: 1 }, problems: [] });

  await server.publishTimetable(line('B1'));
  await expectAllAt('B1');
});

test('an editor moves the content of a station that has gone', async () => {
  const { server, editor, expectAllAt } = await withContentAtBirch();
  await editor.post('/stations/B1/move').send({ toStationId: 'Alder' }).expect(409);
  await server.publishTimetable(line('E', 'Elm'));
  await editor.post('/stations/B1/move').send({ toStationId: 'Nowhere' }).expect(422);
  await editor.post('/stations/B1/move').send({ toStationId: 'E' }).expect(200, { moved: 4 });
  await expectAllAt('E');
  await editor.post('/stations/B1/move').send({ toStationId: 'Alder' }).expect(404);
  expect((await editor.get('/changes?subject=shop')).body.items[0]).toMatchObject({
    via: 'move',
    fields: [{ name: 'station', before: 'Birch', after: 'Elm' }],
  });
});

test('a move keeps the step-free state that the new station has already', async () => {
  const { server, editor } = await withContentAtBirch();
  await server.publishTimetable(line('E', 'Elm'));
  await editor.put('/stations/E/step-free').send({ stepFree: 'no', was: null }).expect(204);
  await editor.post('/stations/B1/move').send({ toStationId: 'E' }).expect(200);
  expect((await server.api.get('/v1/stations/E')).body.station.stepFree).toBe('no');
});
