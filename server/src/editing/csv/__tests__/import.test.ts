import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { editorApi } from '@perron/dev/testing/editor';
import { startTestServer } from '@perron/dev/testing/test-server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

let server, editor;

beforeAll(async () => {
  const timetable = new GtfsFeed()
    .station('0084', { stop_name: 'Köln Süd', stop_code: 'KS' })
    .station('N1', { stop_name: 'Newtown' })
    .station('N2', { stop_name: 'Newtown' })
    .trip('IC1', 'Alder 08:00, 0084 08:30, N1 09:00, N2 09:30');
  server = await startTestServer({ timetable, settings: { LOG_LEVEL: 'silent' } });
  editor = await editorApi(server, 'ann@rail.example');
});
afterAll(() => server.stop());
beforeEach(() =>
  server.context.db.execute('delete from facilities; delete from shops; delete from edit_log'),
);

const preview = async (csv, name = 'shops') =>
  (await editor.post(`/${name}/import/preview`).type('text/csv').send(csv).expect(200)).body;
const apply = (csv, { fingerprint }, name = 'shops') =>
  editor.post(`/${name}/import`).query({ fingerprint }).type('text/csv').send(csv);
const imported = async (csv, name = 'shops') =>
  (await apply(csv, await preview(csv, name), name).expect(200)).body;
const exported = async (name = 'shops', delimiter = ',') =>
  (await editor.get(`/${name}/export`).query({ delimiter }).expect('Content-Type', /csv/)).text;
const stored = async (name = 'shops') => (await editor.get(`/${name}`)).body.items;
const counts = (some) => ({ added: 0, changed: 0, removed: 0, unchanged: 0, ...some });
const places = ({ problems }) => problems.map(({ row, column }) => `${row} ${column}`);

const WEEK = 'station,name,category,mon,tue,wed,thu,fri,sat,sun';

test('a preview changes nothing, and the import does what it showed', async () => {
  const csv = `${WEEK}\nAlder,Kiosk,Food,"9:00-12:00, 13:00-1:00",,closed,,,,all day`;
  const shown = await preview(csv);
  expect(shown).toMatchObject({
    counts: counts({ added: 1 }),
    edits: [{ row: 2, action: 'added', label: 'Kiosk', place: 'Alder' }],
  });
  expect(await stored()).toEqual([]);

  await apply(csv, shown).expect(200, shown.counts);
  expect((await server.api.get('/v1/stations/Alder')).body.shops[0].openingHours).toEqual([
    { day: 1, open: '09:00', close: '12:00' },
    { day: 1, open: '13:00', close: '01:00' },
    { day: 0, open: '00:00', close: '00:00' },
  ]);
  expect((await editor.get('/changes')).body.items).toMatchObject([
    { via: 'import', editor: 'ann@rail.example' },
  ]);
});

test('a station is found by name, code or id, also without its leading zeros', async () => {
  await imported('station_id,station,name\n,koln sud,A\n,ks,B\n84,,C\n0084,Köln Süd,D\nN2,Newtown,E');
  expect((await stored()).map(({ stationId }) => stationId)).toEqual(['0084', '0084', '0084', '0084', 'N2']);
});

test('every bad cell is named, and one is enough to import nothing', async () => {
  const csv = [
    `${WEEK},station_id,remove`,
    'Alder,Good',
    'Atlantis,,,9-5,,,,,,25:00-26:00',
    'Newtown,Which one',
    'Alder,Two stations,,,,,,,,,N1',
    'Alder,Unsure,,,,,,,,,,maybe',
    'Alder,Tom, Dick,,,,,,,,,,Harry',
    ',No station',
  ].join('\n');
  const shown = await preview(csv);
  expect(places(shown)).toEqual([
    '3 station',
    '3 monday',
    '3 sunday',
    '3 name',
    '4 station',
    '5 station',
    '6 remove',
    '7 undefined',
    '8 station',
  ]);
  expect(shown.problems[4].message).toContain('N1, N2');
  await apply(csv, shown).expect(422);
  expect(await stored()).toEqual([]);
});

test('facility categories are read as people write them', async () => {
  await imported('Station;Category\nAlder;Bike parking\nAlder;TOILET\nAlder;ticket_machines', 'facilities');
  expect((await stored('facilities')).map(({ category }) => category)).toEqual([
    'bike_parking',
    'ticket_machines',
    'toilets',
  ]);
  expect(places(await preview('station,category\nAlder,Sauna', 'facilities'))).toEqual(['2 category']);
});

test('rows without ids change their namesakes, and the same file again changes nothing', async () => {
  const csv = 'station,name,category\nAlder,Kiosk,East\nAlder,Kiosk,West';
  expect(await imported(csv)).toEqual(counts({ added: 2 }));
  expect(await imported(csv)).toEqual(counts({ unchanged: 2 }));
  expect(await imported('station,name,category\nAlder,Kiosk,North\nAlder,Kiosk,East')).toEqual(
    counts({ changed: 1, unchanged: 1 }),
  );
});

test('a column or a record that the file lacks is left alone, and removing has to be asked for', async () => {
  await imported(`${WEEK}\nAlder,Books,,9-17\nAlder,Deli\nAlder,Kiosk`);
  expect(await imported('station,name,category,remove\nAlder,Books,Reading,\nAlder,Deli,,yes')).toEqual(
    counts({ changed: 1, removed: 1 }),
  );
  expect(await stored()).toMatchObject([
    { name: 'Books', category: 'Reading', openingHours: [{ day: 1 }] },
    { name: 'Kiosk' },
  ]);
  expect(places(await preview('station,name,remove\nAlder,Kiosc,yes'))).toEqual(['2 remove']);
});

test.each([',', ';'])('importing an export changes nothing (%s)', async (delimiter) => {
  const openingHours = [
    { day: 0, open: '18:00', close: '01:00' },
    { day: 0, open: '00:00', close: '00:00' },
  ];
  const texts = ['=cmd|x', "'=x", "'t Winkeltje", 'Tom; "Dick", Co', '7-11', '007', '007', 'Two\r\nlines'];
  for (const text of texts) {
    await editor
      .post('/shops')
      .send({ stationId: '0084', name: text, category: text, openingHours })
      .expect(201);
    await editor
      .post('/facilities')
      .send({ stationId: 'N1', category: 'lifts', description: text })
      .expect(201);
  }
  for (const name of ['shops', 'facilities']) {
    expect(await preview(await exported(name, delimiter), name)).toMatchObject({
      counts: counts({ unchanged: texts.length }),
      problems: [],
      ignoredColumns: [],
    });
  }
});

test('an exported row renames its record, and a copied one must lose its id', async () => {
  await imported('station,name\nAlder,Kiosk');
  const [header, row] = (await exported()).split('\r\n');
  expect(places(await preview([header, row, row].join('\n')))).toEqual(['3 id']);
  expect(await imported([header, row.replace('Kiosk', 'Deli')].join('\n'))).toEqual(counts({ changed: 1 }));
});

test('an old export does not silently undo what was changed or removed since', async () => {
  await imported('station,name\nAlder,Deli\nAlder,Kiosk');
  const csv = await exported();
  const [deli, kiosk] = await stored();
  await editor
    .put(`/shops/${deli.id}`)
    .send({ ...deli, category: 'Food' })
    .expect(200);
  await editor.delete(`/shops/${kiosk.id}`).expect(204);

  expect((await preview(csv)).problems).toMatchObject([
    { row: 2, column: 'version', message: expect.stringContaining('ann@rail.example has changed') },
    { row: 3, column: 'version', message: expect.stringContaining('ann@rail.example has removed') },
  ]);
  expect(await imported(csv.replaceAll(',1\r', ',\r'))).toEqual(counts({ added: 1, changed: 1 }));
});

test('an import is refused when its records changed after the preview, but not for others', async () => {
  await imported('station,name\nAlder,Kiosk');
  const csv = 'station,name,category\nAlder,Kiosk,Food';
  const first = await preview(csv);
  const [kiosk] = await stored();
  await editor
    .put(`/shops/${kiosk.id}`)
    .send({ ...kiosk, category: 'Coffee' })
    .expect(200);
  await apply(csv, first).expect(409);
  expect(await stored()).toMatchObject([{ category: 'Coffee' }]);

  const second = await preview(csv);
  await editor.post('/shops').send({ stationId: 'Alder', name: 'Books' }).expect(201);
  await apply(csv, second).expect(200);
});

test('an import that fails halfway leaves nothing behind', async () => {
  const { db } = server.context;
  const csv = ['station,name', ...Array.from({ length: 600 }, (_, row) => `Alder,Shop ${row}`)].join('\n');
  await db.execute(`alter table shops add constraint last_row_fails check (name <> 'Shop 599')`);
  await apply(csv, await preview(csv)).expect(500);
  await db.execute('alter table shops drop constraint last_row_fails');
  expect(await stored()).toEqual([]);
  expect(await stored('changes')).toEqual([]);
});

test('a file past the size limit, or none at all, is refused', async () => {
  await editor
    .post('/shops/import/preview')
    .type('text/csv')
    .send(Buffer.alloc(11 * 2 ** 20, 'x'))
    .expect(413);
  await editor.post('/shops/import/preview').expect(422);
});
