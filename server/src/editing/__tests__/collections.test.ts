import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { editorApi } from '@perron/dev/testing/editor';
import { at } from '@perron/dev/testing/test-day';
import { startTestServer } from '@perron/dev/testing/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { revokeEditor } from '../../accounts/users';

const KIOSK = {
  stationId: 'Birch',
  name: 'Kiosk',
  category: 'Food',
  openingHours: [{ day: 3, open: '18:00', close: '01:30' }],
};
const LIFT = { stationId: 'Birch', category: 'lifts', description: 'To all platforms', location: 'Hall' };
const FAULT = {
  kind: 'disruption',
  title: 'Signal fault',
  affectedStationIds: ['Birch'],
  start: at('06:00'),
};

let server, ann, bob;

beforeAll(async () => {
  server = await startTestServer({
    timetable: new GtfsFeed().trip('IC1', 'Alder 08:00, Birch 08:30, Cedar 09:00'),
  });
  ann = await editorApi(server, 'ann@rail.example');
  bob = await editorApi(server, 'bob@rail.example');
});
afterAll(() => server.stop());
beforeEach(() =>
  server.context.db.execute(
    'delete from facilities; delete from shops; delete from written_disruptions; delete from edit_log',
  ),
);

const add = async (name, draft) => (await ann.post(`/${name}`).send(draft).expect(201)).body;
const list = async (path) => (await ann.get(path).expect(200)).body;

test('every call under /v1/admin is for editors, and the role is checked each time', async () => {
  const former = await editorApi(server, 'former@rail.example');
  await former.get('/shops').expect(200);
  await revokeEditor(server.context.db, 'former@rail.example');

  const { paths } = (await server.api.get('/v1/openapi.json').expect(200)).body;
  const calls = Object.keys(paths)
    .filter((path) => path.startsWith('/v1/admin/'))
    .flatMap((path) => Object.keys(paths[path]).map((method) => [method, path.replace('{id}', 'x')]));
  expect(calls.length).toBeGreaterThan(25);
  for (const [method, path] of calls) {
    await server.api[method](path).expect(401);
    await former[method](path.replace('/v1/admin', '')).expect(403);
  }
});

test('the station page shows content as typed, and nothing of who wrote it', async () => {
  const shop = { ...KIOSK, name: 'Tom & Co <Bakery>' };
  const [{ id: shopId }, { id: liftId }] = [await add('shops', shop), await add('facilities', LIFT)];
  expect((await server.api.get('/v1/stations/Birch')).body).toEqual({
    station: expect.objectContaining({ id: 'Birch', timeZone: 'Europe/Amsterdam' }),
    shops: [{ id: shopId, ...shop }],
    facilities: [{ id: liftId, ...LIFT }],
  });
  expect((await server.api.get('/v1/stations/Alder')).body).toMatchObject({ shops: [], facilities: [] });
  await server.api.get('/v1/stations/no%00where').expect(404);
});

test.each([
  ['shops', { ...KIOSK, stationId: 'Nowhere' }, 'stationId'],
  ['shops', { ...KIOSK, name: ' ' }, 'name'],
  ['shops', { ...KIOSK, name: 'x'.repeat(121) }, 'name'],
  ['shops', { ...KIOSK, name: 'Ki\0sk' }, 'name'],
  ['shops', { ...KIOSK, openingHours: [{ day: 1, open: '25:00', close: '12:00' }] }, 'openingHours.0.open'],
  ['facilities', { ...LIFT, category: 'sauna' }, 'category'],
  ['disruptions', { ...FAULT, affectedStationIds: ['Nowhere'] }, 'affectedStationIds'],
  ['disruptions', { ...FAULT, end: FAULT.start }, 'end'],
  ['disruptions', { ...FAULT, start: '0000-01-01T00:00:00Z' }, 'start'],
])('bad %s are refused by field (%#)', async (name, draft, path) => {
  const { body } = await ann.post(`/${name}`).send(draft).expect(422);
  expect(body.errors[0].path).toBe(path);
  expect((await list('/changes')).total).toBe(0);
});

describe.each([
  ['shops', KIOSK, 'name'],
  ['facilities', LIFT, 'location'],
  ['disruptions', FAULT, 'title'],
])('two editors of %s', (name, draft, field) => {
  test('cannot overwrite or remove a change that they have not seen', async () => {
    const opened = await add(name, draft);
    const path = `/${name}/${opened.id}`;
    await bob
      .put(path)
      .send({ ...opened, [field]: 'Bob’s' })
      .expect(200);

    expect(
      (
        await ann
          .put(path)
          .send({ ...opened, [field]: 'Ann’s' })
          .expect(409)
      ).body.code,
    ).toBe('edit_conflict');
    await ann.put(path).send(draft).expect(422);
    await ann.delete(`${path}?version=1`).expect(409);
    expect(await list(path)).toMatchObject({ [field]: 'Bob’s', version: 2, updatedBy: 'bob@rail.example' });

    await ann.delete(`${path}?version=2`).expect(204);
    await bob
      .put(path)
      .send({ ...opened, version: 2 })
      .expect(404);
  });

  test('who save at the same moment get one success', async () => {
    const opened = await add(name, draft);
    const saves = [ann, bob, ann, bob].map((editor, turn) =>
      editor.put(`/${name}/${opened.id}`).send({ ...opened, [field]: `Try ${turn}` }),
    );
    expect((await Promise.all(saves)).map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });
});

test('the log says who changed what and when, and skips a save that changes nothing', async () => {
  const shop = await add('shops', KIOSK);
  await add('facilities', { ...LIFT, stationId: 'Alder' });
  await bob.put(`/shops/${shop.id}`).send(shop).expect(200);
  server.clock.set(at('07:30'));
  await bob
    .put(`/shops/${shop.id}`)
    .send({ ...shop, category: 'Coffee' })
    .expect(200);
  await ann.delete(`/shops/${shop.id}`).expect(204);

  const { items } = await list('/changes?stationId=Birch');
  expect(items).toMatchObject([
    {
      action: 'removed',
      editor: 'ann@rail.example',
      fields: expect.arrayContaining([{ name: 'wednesday', before: '18:00-01:30', after: '' }]),
    },
    {
      action: 'changed',
      editor: 'bob@rail.example',
      at: expect.stringContaining('T05:30'),
      fields: [{ name: 'category', before: 'Food', after: 'Coffee' }],
    },
    { action: 'added', subject: 'shop', label: 'Kiosk', place: 'Birch', recordId: shop.id },
  ]);
  expect((await list('/changes?q=bob')).total).toBe(1);
  expect((await list('/changes?subject=facility')).total).toBe(1);
});

test('lists are paged, sorted, filtered and searched', async () => {
  for (const [stationId, name] of [
    ['Cedar', 'bakery'],
    ['Alder', 'Café Zoë'],
    ['Birch', 'Deli'],
    ['Birch', 'Apotheek'],
  ]) {
    await add('shops', { ...KIOSK, stationId, name });
  }
  const names = async (query) => (await list(`/shops?${query}`)).items.map(({ name }) => name);
  expect(await names('')).toEqual(['Café Zoë', 'Apotheek', 'Deli', 'bakery']);
  expect(await names('sort=name&order=desc&perPage=2&page=2')).toEqual(['bakery', 'Apotheek']);
  expect(await names('stationId=Birch')).toEqual(['Apotheek', 'Deli']);
  expect(await names(`q=${encodeURIComponent("zoe' & CAF:*")}`)).toEqual(['Café Zoë']);
  expect(await list('/shops?page=9')).toEqual({ items: [], total: 4 });
  for (const wrong of ['?sort=words', '?perPage=0', '?page=x', '/no-uuid'])
    await ann.get(`/shops${wrong}`).expect(422);
});

test('disruptions are filtered by period and by station', async () => {
  await add('disruptions', { ...FAULT, title: 'current' });
  await add('disruptions', { ...FAULT, title: 'ended', end: at('06:30') });
  await add('disruptions', {
    ...FAULT,
    title: 'upcoming',
    start: at('22:00'),
    affectedStationIds: ['Alder', 'Cedar'],
  });
  for (const period of ['current', 'ended', 'upcoming']) {
    expect((await list(`/disruptions?period=${period}`)).items).toMatchObject([{ title: period }]);
  }
  expect((await list('/disruptions?stationId=Cedar')).items).toMatchObject([{ title: 'upcoming' }]);
});

test('the stations without content are listed', async () => {
  await add('shops', KIOSK);
  await add('facilities', { ...LIFT, stationId: 'Cedar' });
  expect((await list('/stations?state=empty')).items).toMatchObject([{ id: 'Alder' }]);
  expect((await list('/stations?q=birh')).items).toMatchObject([
    { id: 'Birch', shopCount: 1, facilityCount: 0 },
  ]);
});
