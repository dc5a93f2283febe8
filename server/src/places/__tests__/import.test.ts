import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { scratchDatabase } from '@perron/dev/database';
import { zipFiles } from '@perron/dev/feeds/gtfs-feed';
import { offset } from '@perron/dev/feeds/offset';
import { headerBlock, nodeBlocks, OsmMap, wayBlocks } from '@perron/dev/feeds/osm-pbf';
import { withFiles } from '@perron/dev/feeds/with-files';
import { addressCsv, importFiles } from '@perron/dev/testing/import-files';
import { until } from '@perron/dev/testing/until';
import { distanceM } from '@perron/domain/geo';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { migrateDatabase, openDatabase } from '../../db/database';
import { streetTiles } from '../../walking/tables';
import { importPlaces } from '../import/import-places';
import { openPlacesFile } from '../import/read-file';
import { UnreadableFile } from '../import/source';
import { findPlaces } from '../lookup';
import { placeCredits, places } from '../tables';

const HERE = { lat: 49.873, lon: 8.632 };
const HEADER = 'LON,LAT,NUMBER,STREET,CITY,POSTCODE';
const ROW = '8.632,49.873,21,Poststraße,Darmstadt,64293';
const CLEAN = `${HEADER}\n${ROW}\n`;
const ADDRESS_TAGS = { 'addr:street': 'Poststraße', 'addr:housenumber': '21' };

let database, db, migratedLayout;
beforeAll(async () => {
  database = await scratchDatabase();
  db = openDatabase(database.url);
  await migrateDatabase(database.url);
  migratedLayout = await layout();
});
afterAll(async () => {
  await db.$client.end();
  await database.drop();
});

const startWith = (file) => importFiles(db, { file }, { replace: true });
const find = async (typed) => (await findPlaces(db, typed, { near: HERE })).map(({ place }) => place);
const labels = async (typed) => (await find(typed)).map(({ label }) => label);
const credits = async () => (await db.select().from(placeCredits)).map(({ name }) => name).sort();
const ring = (centre) =>
  [
    [-9, -9],
    [9, -9],
    [9, 9],
    [-9, 9],
    [-9, -9],
  ].map((corner) => offset(centre, ...corner));

const isWaiting = async () =>
  (
    await db.execute(
      sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    )
  ).rowCount;
const layout = async () =>
  (
    await db.execute(
      sql`select indexdef, pg_get_serial_sequence('places', 'id') from pg_indexes where tablename = 'places' order by 1`,
    )
  ).rows;

async function everything() {
  const doors = (await db.select().from(places)).flatMap(({ name, town, doors }) =>
    doors.map((door) => [name, town, ...door].join()),
  );
  const tiles = await db.select().from(streetTiles).orderBy(streetTiles.cell);
  return { doors: doors.sort(), tiles, credits: await credits() };
}

function smallMap() {
  const map = new OsmMap();
  map.way(ring(offset(HERE, 5, 0)), { building: 'yes', ...ADDRESS_TAGS });
  map.node(offset(HERE, 60, 0), { ...ADDRESS_TAGS, 'addr:housenumber': '23;25', 'addr:city': 'Darmstadt' });
  map.node(offset(HERE, 0, 90), { 'addr:housenumber': '4' });
  map.node(offset(HERE, 0, 300), { name: 'Café Gleis', amenity: 'cafe' });
  map.way(ring(offset(HERE, 5, 300)), { name: 'Café Gleis', building: 'yes' });
  map.node(offset(HERE, 400, 300), { name: 'Café Gleis', amenity: 'cafe' });
  map.node(offset(HERE, 0, 200), { name: 'Gleisblick', amenity: 'bench' });
  map.node(offset(HERE, 0, 210), { name: 'Gleisdreieck', railway: 'station', building: 'yes' });
  map.relation([map.way(ring(offset(HERE, -500, 0)))], {
    type: 'multipolygon',
    name: 'Herrngarten',
    leisure: 'park',
  });
  map.way([offset(HERE, -900, -10), offset(HERE, 900, -10)], { highway: 'residential', name: 'Poststraße' });
  map.node(offset(HERE, 20_000, 0), { name: 'Dieburg', place: 'town' });
  map.way([offset(HERE, 21_000, 0), offset(HERE, 21_000, 300)], { highway: 'track', name: 'Feldweg' });
  return map;
}

describe('a CSV as people save it', () => {
  test.each(
    Object.entries({
      clean: CLEAN,
      gzipped: gzipSync(CLEAN),
      'with a byte-order mark and CRLF': `\ufeff${HEADER}\r\n${ROW}\r\n`,
      'with CR alone and no last line end': `${HEADER}\r${ROW}`,
      'with semicolons and decimal commas': CLEAN.replaceAll(',', ';').replaceAll('.', ','),
      'with a postcode written as an amount': CLEAN.replace('64293', '"64,293.00"'),
      'with tabs': CLEAN.replaceAll(',', '\t'),
      'with every value quoted': CLEAN.replace(/[^,\n]+/g, '"$&"'),
      padded: CLEAN.replaceAll(',', ' ,\u00a0'),
      'under a title, with empty rows': `sep=,\nAddresses,,\n\n${HEADER},,\n,,,,,\n${ROW},,\n\n`,
      'with its own column names':
        'Street name,House Number,Town,ZIP,Latitude,Longitude\nPoststraße,21.0,Darmstadt,64293,49.873,8.632',
      'after a row with a stray quote': `${HEADER}\n8.7,49.9,1,"Alte Gasse,Darmstadt,64293\n${ROW}\n`,
      'with control characters': CLEAN.replace('Darmstadt', '"Darmstadt\0\n"'),
    }),
  )('%s', async (_, file) => {
    await startWith(file);
    expect(await find('poststr 21')).toEqual([
      { type: 'address', label: 'Poststraße 21, Darmstadt', detail: '64293 Darmstadt', ...HERE },
    ]);
  });

  test('from the French register', async () => {
    await startWith(
      'id;numero;rep;nom_voie;code_postal;nom_commune;x;y;lon;lat\n' +
        'a;12;bis;Rue Haute;29200;Brest;146632.1;6836262.3;-4.486;48.39\n' +
        'b;99999;;Kerango;29200;Brest;146632.1;6836262.3;-4.5;48.4\n',
    );
    expect(await find('12 bis rue haute')).toMatchObject([
      { label: '12 bis Rue Haute, Brest', lat: 48.39, lon: -4.486 },
    ]);
    expect(await labels('kerango 99999')).toEqual(['Kerango, Brest']);
    expect(await credits()).toEqual(['Base Adresse Nationale']);
  });

  test('bad rows are counted, and the first of each kind is named', async () => {
    const bad = [
      '8.6,49.8,1,,Darmstadt,',
      ',,1,Ring,,',
      '0,0,1,Ring,,',
      '8.6,49.8,1,Ring, Oberer,Darmstadt,64293',
    ];
    const [report] = await startWith([HEADER, ROW, ...bad].join('\n'));
    expect(report.addresses).toBe(1);
    expect(Object.fromEntries(report.skipped)).toEqual({
      'no street': { count: 1, first: 'line 3' },
      'no latitude and longitude in degrees': { count: 2, first: 'line 4' },
      'more values than the header has columns': { count: 1, first: 'line 6' },
    });
  });

  test('a large file in no order loses nothing', async () => {
    const addresses = Array.from({ length: 21_000 }, (_, at) => {
      const [street, number] = at < 9000 ? [0, at + 1] : [1 + (at % 1000), Math.floor(at / 1000)];
      return { street: `Lane ${street}`, number, city: 'Alder', ...offset(HERE, number / 10, street) };
    });
    await startWith(addressCsv(addresses));
    expect(new Set((await everything()).doors).size).toBe(21_000);
    expect(await db.$count(places)).toBe(1001);
  });
});

describe('an OpenStreetMap extract', () => {
  beforeAll(() => startWith(smallMap().pbf()));

  test('has addresses on buildings and nodes, and a missing town is that of the neighbours', async () => {
    const [building] = await find('poststr 21');
    expect(building.label).toBe('Poststraße 21, Darmstadt');
    expect(distanceM(building, offset(HERE, 5, 0))).toBeLessThan(1);
    expect(await labels('poststr 25')).toEqual(['Poststraße 25, Darmstadt']);
    expect((await labels('poststr 21 64293'))[0]).toBe('Poststraße 21, Darmstadt');
  });

  test('has each named place once, but no benches or stations', async () => {
    expect(await labels('gleis')).toEqual(['Café Gleis, Darmstadt', 'Café Gleis, Darmstadt']);
    expect(distanceM((await find('herrngarten'))[0], offset(HERE, -500, 0))).toBeLessThan(15);
  });

  test('has towns, and streets without houses', async () => {
    expect(await labels('dieburg')).toEqual(['Dieburg']);
    expect(await labels('feldweg')).toEqual(['Feldweg, Dieburg']);
  });

  test.each(['rising', 'falling'])('places buildings among thousands of nodes with %s ids', async (order) => {
    const map = new OsmMap();
    const centre = (number) => offset(HERE, number * 20, 0);
    for (let number = 1; number <= 600; number++)
      map.way(ring(centre(number)), { ...ADDRESS_TAGS, 'addr:housenumber': String(number) });
    if (order === 'falling') map.nodes.reverse();
    await startWith(map.pbf());
    for (const number of [1, 64, 65, 333, 600]) {
      expect(distanceM((await find(`poststr ${number}`))[0], centre(number))).toBeLessThan(1);
    }
  });
});

describe('importing again', () => {
  test('doubles nothing, whatever the files are called', async () => {
    await importFiles(db, { 'a.pbf': smallMap().pbf(), 'a.csv': CLEAN }, { replace: true });
    const before = await everything();
    await Promise.all([
      importFiles(db, { 'b.pbf': smallMap().pbf(), 'b.csv': CLEAN }),
      importFiles(db, { 'c.csv': CLEAN, 'd.gz': gzipSync(CLEAN) }),
    ]);
    expect(await everything()).toEqual(before);
  });

  test('joins what two sources know of one address, and believes the later', async () => {
    await startWith(CLEAN.replace('Poststraße', 'Poststr.'));
    await importFiles(db, { file: smallMap().pbf() });
    const [place, ...others] = await find('poststr 21');
    expect([place.label, place.detail, others]).toEqual(['Poststraße 21, Darmstadt', '64293 Darmstadt', []]);
    expect(distanceM(place, offset(HERE, 5, 0))).toBeLessThan(1);
    expect(await credits()).toEqual(['OpenAddresses', '© OpenStreetMap contributors']);
  });

  test('moves an address that has been corrected', async () => {
    await startWith(CLEAN);
    await importFiles(db, { file: CLEAN.replace('49.873', '49.95') });
    expect(await find('poststr 21')).toMatchObject([{ lat: 49.95 }]);
  });

  test('keeps the same number on both sides of a town border', async () => {
    await startWith(`${CLEAN}8.6325,49.873,21,Poststraße,Griesheim,64347`);
    expect(await labels('poststr 21')).toEqual(['Poststraße 21, Darmstadt', 'Poststraße 21, Griesheim']);
  });

  test('leaves the table as the migrations made it', async () => {
    await startWith(CLEAN);
    expect(await layout()).toEqual(migratedLayout);
  });

  test('waits for a backup to end, and lets lookups through meanwhile', async () => {
    await startWith(CLEAN);
    const backup = await db.$client.connect();
    await backup.query('begin; select from places');
    const importing = startWith(CLEAN.replace('Poststraße', 'Zeil'));
    await until('the import to be held up', isWaiting);
    expect(await labels('poststr 21').finally(() => backup.release(true))).toEqual([
      'Poststraße 21, Darmstadt',
    ]);
    await importing;
    expect(await labels('zeil')).toEqual(['Zeil, Darmstadt']);
  });

  test('with `replace` keeps only the new files', async () => {
    await startWith(smallMap().pbf());
    await startWith(CLEAN);
    expect(await everything()).toEqual({
      doors: ['Poststraße,Darmstadt,21,64293,49873000,8632000'],
      tiles: [],
      credits: ['OpenAddresses'],
    });
  });
});

describe('a file that cannot be read', () => {
  const { nodes, ways } = smallMap();
  const pbf = smallMap().pbf();

  test.each(
    [
      ['', /is empty/],
      [HEADER, /holds no addresses/],
      [CLEAN.replace('LAT', 'Y'), /no column lat/],
      [
        CLEAN.replace('8.632,49.873', '650852.9,6862571.2'),
        /line 2 has no latitude and longitude in degrees/,
      ],
      [Buffer.from(CLEAN, 'latin1'), /UTF-8/],
      [Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /UTF-8/],
      [`${CLEAN}${'x'.repeat(2_000_000)}`, /line 3 is over/],
      [gzipSync(CLEAN).subarray(0, 40), /cut short/],
      [zipFiles({ 'a.csv': CLEAN }), /zip archive/],
      ['<!DOCTYPE html><p>Sign in', /web page/],
      ['<?xml version="1.0"?><osm/>', /osmium cat/],
      ['{"type":"Feature"}', /JSON/],
      [pbf.subarray(0, -20), /cut short/],
      [Buffer.from(pbf).fill(7, pbf.length - 60, pbf.length - 40), /damaged/],
      [Buffer.concat([headerBlock(), ...wayBlocks(ways), ...nodeBlocks(nodes)]), /osmium sort/],
      [headerBlock(['HistoricalInformation']), /HistoricalInformation/],
    ].map(([file, cause]) => [cause, file]),
  )('is refused with %s, and nothing changes', async (cause, file) => {
    await startWith(CLEAN);
    const before = await everything();
    const error = await importFiles(db, { good: pbf, 'bad-file': file }, { replace: true }).catch(
      (error) => error,
    );
    expect(error.message).toMatch(cause);
    expect(error.message).toContain('bad-file');
    expect(await everything()).toEqual(before);
  });

  test('a missing file and a folder are named as such', async () => {
    await expect(importPlaces(db, ['no-such.csv'])).rejects.toThrow(
      'Cannot read no-such.csv. There is no such file.',
    );
    await expect(importPlaces(db, [tmpdir()])).rejects.toThrow('It is a folder');
  });

  test('any damage is either read past or refused in words', async () => {
    async function readAll([path]) {
      for await (const [batch] of (await openPlacesFile(path)).batches()) {
        for (const { lat, lon } of batch.spots) expect(lat + lon).not.toBeNaN();
      }
    }
    const damage = fc.asyncProperty(
      fc.constantFrom(pbf, Buffer.from(CLEAN), gzipSync(CLEAN)),
      fc.nat(),
      fc.nat(255),
      async (sound, at, byte) => {
        const file = Uint8Array.from(sound).with(at % sound.length, byte);
        await withFiles({ file }, readAll).catch((error) => expect(error).toBeInstanceOf(UnreadableFile));
      },
    );
    await fc.assert(damage, { seed: 9, numRuns: 200 });
  });
});

describe('the command', () => {
  const start = (...words) =>
    spawn(
      process.execPath,
      [
        '--import',
        'tsx',
        fileURLToPath(new URL('../../ops/main.ts', import.meta.url)),
        'import-places',
        ...words,
      ],
      {
        env: { ...process.env, DATABASE_URL: database.url },
      },
    );

  test('reports what it read, and records the credit that it is given', async () => {
    const output = await withFiles({ file: CLEAN }, ([path]) =>
      text(start(path, '--replace', '--credit', 'Land Hessen', '--licence', 'DL-DE').stdout),
    );
    expect(output).toContain('Addresses: 1,');
    expect(await db.select().from(placeCredits)).toMatchObject([{ name: 'Land Hessen', licence: 'DL-DE' }]);
  });

  test('leaves the old data searchable while it works, and whole when it is killed', async () => {
    await startWith(smallMap().pbf());
    const before = await everything();

    // An uncommitted word that the import needs as well holds it up just before the end.
    const blocker = await db.$client.connect();
    await blocker.query(`begin; insert into place_words values ('nzeil')`);
    await withFiles({ file: CLEAN.replace('Poststraße', 'Zeil') }, async ([path]) => {
      const command = start(path, '--replace');
      await until('the import to be held up', isWaiting);
      expect([await labels('poststr 21'), await labels('zeil')]).toEqual([['Poststraße 21, Darmstadt'], []]);
      command.kill('SIGKILL');
      await once(command, 'exit');
    }).finally(() => blocker.release(true));

    expect(await everything()).toEqual(before);
    await importFiles(db, { file: CLEAN.replace('Poststraße', 'Zeil') });
    expect([await labels('poststr 21'), await labels('zeil')]).toEqual([
      ['Poststraße 21, Darmstadt'],
      ['Zeil, Darmstadt'],
    ]);
  });
});
