import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { offset } from '@perron/dev/feeds/offset';
import { OsmMap } from '@perron/dev/feeds/osm-pbf';
import { addressCsv, importFiles } from '@perron/dev/testing/import-files';
import { startTestServer } from '@perron/dev/testing/test-server';
import { distanceM } from '@perron/domain/geo';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const DARMSTADT = { lat: 49.873, lon: 8.632 };
const BERLIN = { lat: 52.51, lon: 13.37 };
const PARIS = { lat: 48.856, lon: 2.35 };
const UTRECHT = { lat: 52.09, lon: 5.12 };
const SOFIA = { lat: 42.69, lon: 23.32 };
const HALT = { lat: 51, lon: 7 };

/** Its houses run east, 20 m apart. */
const street = (name, numbers, postcode, city, start) =>
  numbers.map((number, at) => ({ street: name, number, postcode, city, ...offset(start, at * 20, 0) }));
const letters = (number) => [...String(number)].map((digit) => 'bcdfghklmn'[digit]).join('');
const many = (count, make) => Array.from({ length: count }, (_, at) => make(at)).flat();
const village = (at) => offset(DARMSTADT, 0, 3000 + at * 1500);

const ADDRESSES = [
  ...street('Poststraße', [1, 2, 21, 23, 210], '64293', 'Darmstadt', DARMSTADT),
  ...street('Poststraße', [1, 2], '10178', 'Berlin', BERLIN),
  ...street('Külpstr.', [2], '64293', 'Darmstadt', offset(DARMSTADT, 0, 400)),
  ...street('Potsdamer Straße', [81, '81 A', '81 B', '90-92'], '10785', 'Berlin', offset(BERLIN, 0, 400)),
  ...street('Potsdamer Straße', [81], '14163', 'Berlin', offset(BERLIN, -9000, -8000)),
  ...street('Straße des 17. Juni', [17, 135], '10623', 'Berlin', offset(BERLIN, 0, 800)),
  ...street('Bergmannweg', [1], '13465', 'Berlin', offset(BERLIN, 0, 14_000)),
  ...many(80, (at) => street(`Zeile ${letters(at)}`, [1], '10178', 'Berlin', offset(BERLIN, at, -400))),
  ...street('Rue de Rivoli', [12, '12 bis', '14 t'], '75004', 'Paris', PARIS),
  ...street('Boulevard Saint-Germain', [100], '75005', 'Paris', offset(PARIS, 0, -700)),
  ...street("Rue d'Alésia", [3], '75014', 'Paris', offset(PARIS, 0, -3000)),
  ...street('Rue Paul', [1], '75018', 'Paris', offset(PARIS, 0, 5000)),
  ...many(80, (at) => street(`Rue Paul ${letters(at)}`, [1], '75004', 'Paris', offset(PARIS, at, 300))),
  ...street('Oudegracht', [12], '3511 AB', 'Utrecht', UTRECHT),
  ...street('Oudegracht', [13], '3511 AC', 'Utrecht', offset(UTRECHT, 0, 30)),
  ...street('Витоша', [5], '1000', 'София', SOFIA),
  ...many(200, (at) =>
    street('Hauptstraße', at === 150 ? [1, 312] : [1], `${70000 + at}`, `Dorf ${letters(at)}`, village(at)),
  ),
];

let server;
beforeAll(async () => {
  const timetable = new GtfsFeed()
    .station('DA', { stop_name: 'Darmstadt Hbf', stop_lat: 49.8725, stop_lon: 8.62 })
    .station('OG', { stop_name: 'Oudegraaht', stop_lat: HALT.lat, stop_lon: HALT.lon })
    .add('translations', {
      table_name: 'stops',
      field_name: 'stop_name',
      language: 'nl',
      record_id: 'DA',
      translation: 'Darmstad Centraal',
    })
    .trip('IC1', 'DA 08:00, OG 09:00');
  server = await startTestServer({ timetable });
  const map = new OsmMap();
  map.node(offset(DARMSTADT, 0, -600), { name: 'Staatstheater', amenity: 'theatre' });
  map.node(offset(DARMSTADT, 45, 0), {
    name: 'Darmstadtium',
    amenity: 'cafe',
    'addr:street': 'Poststraße',
    'addr:housenumber': '21',
  });
  await importFiles(server.context.db, { 'map.pbf': map.pbf(), 'addresses.csv': addressCsv(ADDRESSES) });
});
afterAll(() => server.stop());

const search = async (q, near?) =>
  (
    await server.api
      .get('/v1/places')
      .query({ q, near: near && `${near.lat},${near.lon}` })
      .expect(200)
  ).body.places;
const labels = async (q, near?) => (await search(q, near)).map(({ label }) => label);

describe('addresses as people type them', () => {
  test.each([
    ['Poststraße 21, Darmstadt', 'Poststraße 21, Darmstadt'],
    ['POSTSTRASSE 21', 'Poststraße 21, Darmstadt'],
    ['21 poststr.', 'Poststraße 21, Darmstadt'],
    ['poststr21', 'Poststraße 21, Darmstadt'],
    ['post str 21', 'Poststraße 21, Darmstadt'],
    ['64293 darm 21 post', 'Poststraße 21, Darmstadt'],
    ['postsrasse 21', 'Poststraße 21, Darmstadt'],
    ['boststr 21', 'Poststraße 21, Darmstadt'],
    ['poststrassw 21', 'Poststraße 21, Darmstadt'],
    ['poststr 2 belrin', 'Poststraße 2, Berlin'],
    ['Poststraße 21, 64293 Darmstadt, Hessen, Deutschland', 'Poststraße 21, Darmstadt'],
    ['poststr 21c darmstadt', 'Poststraße 21, Darmstadt'],
    ['kuelpstrasse 2', 'Külpstr. 2, Darmstadt'],
    ['potsdamerstr 81a', 'Potsdamer Straße 81 A, Berlin'],
    ['potsdamer str 81 a', 'Potsdamer Straße 81 A, Berlin'],
    ['potsdamer str 81 b', 'Potsdamer Straße 81 B, Berlin'],
    ['potsdamer str 81 be', 'Potsdamer Straße 81, Berlin'],
    ['potsdamer str 92', 'Potsdamer Straße 90-92, Berlin'],
    ['potsdamer str 90-92', 'Potsdamer Straße 90-92, Berlin'],
    ['strasse des 17. juni', 'Straße des 17. Juni, Berlin'],
    ['str des 17 juni 135', 'Straße des 17. Juni 135, Berlin'],
    ['12 rue de rivoli', '12 Rue de Rivoli, Paris'],
    ['rivoli paris 12 bis', '12 bis Rue de Rivoli, Paris'],
    ['12b rue rivoli', '12 bis Rue de Rivoli, Paris'],
    ['14 ter rue de rivoli', '14 t Rue de Rivoli, Paris'],
    ['100 bd st germain', '100 Boulevard Saint-Germain, Paris'],
    ['3 rue d’alesia', "3 Rue d'Alésia, Paris"],
    ['3511 ab 12', 'Oudegracht 12, Utrecht'],
    ['3511AC 13', 'Oudegracht 13, Utrecht'],
    ['ватоша 5', 'Витоша 5, София'],
    ['staatsth darmst', 'Staatstheater, Darmstadt'],
  ])('%s is %s', async (typed, label) => expect((await labels(typed))[0]).toBe(label));

  test('the street stays in the list at every key', async () => {
    const typed = 'Poststraße 21, 64293 Darmstadt';
    for (let length = 1; length <= typed.length; length++) {
      expect((await labels(typed.slice(0, length), DARMSTADT))[0], typed.slice(0, length)).toMatch(
        /^Poststraße.*Darmstadt/,
      );
    }
  });

  test('an address is at its own door, and its postcode tells it from a namesake', async () => {
    const [far, central] = await search('potsdamer str 81', offset(BERLIN, -9000, -9000));
    expect(central).toMatchObject({ type: 'address', label: far.label, detail: '10785 Berlin' });
    expect(far.detail).toBe('14163 Berlin');
    expect(distanceM(central, offset(BERLIN, 0, 400))).toBeLessThan(1);
    expect((await search('potsdamer str 81 14163', BERLIN))[0]).toEqual(far);
  });

  test('an unknown number gives the street, beside the closest number', async () => {
    const [place] = await search('poststr 25 darmstadt');
    expect(place.label).toBe('Poststraße, Darmstadt');
    expect(distanceM(place, offset(DARMSTADT, 60, 0))).toBeLessThan(1);
  });

  test.each(['', '   ', '%', '_', '21', 'nowhere lane 4', 'poststrasse paris'])(
    '"%s" finds nothing',
    async (typed) => {
      expect(await search(typed)).toEqual([]);
    },
  );

  test('whatever is typed stays text', async () => {
    const pieces = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 6 }),
      fc.constantFrom(...'\'\\&|!():*<->"{}, 1', 'post', '𠮷𠮷𠮷a𠮷𠮷𠮷'),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(pieces, { maxLength: 8 }), async (parts) =>
        Array.isArray(await search(parts.join(''))),
      ),
      { seed: 5, numRuns: 60 },
    );
    expect(await search('1 '.repeat(100))).toEqual([]);
    expect(await search('ﷺ'.repeat(200))).toEqual([]);
  });

  test.each([
    `q=${'a'.repeat(201)}`,
    'q=%00',
    'near=1,2',
    'q=a&near=91,0',
    'q=a&near=,',
    'q=a&near=north,east',
    'q=a&q=b',
  ])('refuses %s', (query) => server.api.get(`/v1/places?${query}`).expect(422));
});

describe('the order', () => {
  test('stations come first, named in the reader’s language', async () => {
    expect(await labels('darmstadt')).toEqual(['Darmstadt Hbf', 'Darmstadtium, Darmstadt']);
    const { body } = await server.api.get('/v1/places?q=darmstadt').set('Accept-Language', 'nl-BE');
    expect(body.places[0]).toMatchObject({ type: 'station', stationId: 'DA', label: 'Darmstad Centraal' });
  });

  test('a station with a slip comes after an exact street', async () => {
    expect(await labels('oudegracht')).toEqual(['Oudegracht, Utrecht', 'Oudegraaht']);
  });

  test('of hundreds of namesakes the nearest come first', async () => {
    const found = await labels('haupts', offset(village(120), 0, 100));
    expect(found.slice(0, 3)).toEqual([120, 121, 119].map((at) => `Hauptstraße, Dorf ${letters(at)}`));
  });

  test('the one street that has the number beats the nearer ones', async () => {
    expect((await labels('hauptstr 312', DARMSTADT))[0]).toBe(`Hauptstraße 312, Dorf ${letters(150)}`);
  });

  test('a street is not crowded out by longer names, nor by the name of its town', async () => {
    expect((await labels('rue paul paris', PARIS))[0]).toBe('Rue Paul, Paris');
    expect((await labels('ber', BERLIN))[0]).toBe('Bergmannweg, Berlin');
  });
});

describe('a point on the map', () => {
  const name = async (point) =>
    (await server.api.get('/v1/places/reverse').query(point).expect(200)).body.place;

  test('takes the name of the nearest door, and stays where it is', async () => {
    const point = offset(DARMSTADT, 44, 5);
    expect(await name(point)).toEqual({
      type: 'address',
      label: 'Poststraße 21, Darmstadt',
      detail: '64293 Darmstadt',
      ...point,
    });
  });

  test('without a door nearby is named after a place, a station or its coordinates', async () => {
    expect((await name(offset(DARMSTADT, 0, -640))).label).toBe('Staatstheater, Darmstadt');
    expect(await name(offset(HALT, 100, 0))).toEqual({
      type: 'poi',
      label: 'Oudegraaht',
      ...offset(HALT, 100, 0),
    });
    expect((await name({ lat: -90, lon: -180 })).label).toBe('-90.00000, -180.00000');
  });

  test.each(['lat=52', 'lat=&lon=', 'lat=52&lon=181'])('refuses %s', (query) =>
    server.api.get(`/v1/places/reverse?${query}`).expect(422),
  );
});

test('the running server shows the credits of the import', async () => {
  const network = async () => (await server.api.get('/v1/network')).body;
  await expect.poll(async () => (await network()).features.addresses).toBe(true);
  expect((await network()).credits).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ subject: 'places', name: '© OpenStreetMap contributors', licence: 'ODbL' }),
      expect.objectContaining({ subject: 'places', name: 'OpenAddresses' }),
    ]),
  );
});

test('the OpenAPI document describes the parameters', async () => {
  const { body } = await server.api.get('/v1/openapi.json').expect(200);
  expect(body.paths['/v1/places'].get.parameters.map(({ name, required }) => [name, required])).toEqual([
    ['q', true],
    ['near', false],
  ]);
});
