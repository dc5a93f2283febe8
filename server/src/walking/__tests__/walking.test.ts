import { offset } from '@perron/dev/feeds/offset';
import { OsmMap } from '@perron/dev/feeds/osm-pbf';
import { importFiles } from '@perron/dev/testing/import-files';
import { startTestServer } from '@perron/dev/testing/test-server';
import { distanceM } from '@perron/domain/geo';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ImportedData } from '../../places/imported-data';
import { createWalking } from '../walking';

let server, walking;
beforeAll(async () => {
  server = await startTestServer({ settings: { LOG_LEVEL: 'silent', GTFS_REFRESH_SECONDS: '600' } });
  walking = createWalking(new ImportedData(server.context));
});
afterAll(() => server.stop());

let towns = 0;

/** A map of its own for each test. A course reads "0,0 300,0": metres to the east and the north. */
function town(centre = { lat: 52, lon: 5 + towns++ }) {
  const map = new OsmMap();
  const at = (pair) => offset(centre, ...pair.split(',').map(Number));
  const self = {
    map,
    at,
    street(name, course, tags = {}) {
      map.way(course.split(' ').map(at), { highway: 'residential', ...(name && { name }), ...tags });
      return self;
    },
    async imported() {
      await importFiles(server.context.db, { 'map.pbf': map.pbf() });
      return self;
    },
    async walks(from, targets, options = {}) {
      const found = await walking.from(at(from), targets.map(at), options);
      return found.map((walk) => walk && { distanceM: walk.distanceM, ...walk.trace() });
    },
    walk: async (from, to, options?) => (await self.walks(from, [to], options))[0],
  };
  return self;
}

const point = ([lat, lon]) => ({ lat, lon });
const lengthOf = (path) =>
  path.slice(1).reduce((sum, next, at) => sum + distanceM(point(path[at]), point(next)), 0);

test.each([
  ['in the north-east', undefined],
  ['across the equator and the prime meridian', { lat: -0.002, lon: -0.002 }],
  ['in the south-west', { lat: -34.6, lon: -58.4 }],
])('follows the streets from door to door %s', async (_, centre) => {
  const { walk, at } = await town(centre)
    .street('Quay', '0,0 900,0')
    .street('Mill Lane', '900,0 900,1000')
    .imported();
  const { distanceM: lengthM, path, streets, estimated } = await walk('100,-10', '920,700');
  expect({ lengthM, streets, estimated }).toEqual({
    lengthM: 10 + 800 + 700 + 20,
    streets: ['Quay', 'Mill Lane'],
  });
  expect(distanceM(point(path[0]), at('100,-10'))).toBeLessThan(0.2);
  expect(distanceM(point(path.at(-1)), at('920,700'))).toBeLessThan(0.2);
  expect(Math.abs(lengthOf(path) - lengthM)).toBeLessThan(2);
});

test('answers each target in its place, and none that is over 2 km on foot', async () => {
  const { walks } = await town().street('Loop', '0,0 1000,0 1000,400 0,400').imported();
  const found = await walks('10,0', ['500,400', '0,400', '9000,0', '30,5']);
  expect(found.map((walk) => walk?.distanceM)).toEqual([1890, undefined, undefined, 25]);
});

test('names neither a street that is only crossed nor the same street twice in a row', async () => {
  const { walk } = await town()
    .street('Quay', '0,0 200,0')
    .street('Ring', '200,0 200,8')
    .street('', '200,8 260,8')
    .street('Quay', '260,8 500,8')
    .imported();
  expect((await walk('0,0', '500,8')).streets).toEqual(['Quay']);
});

test.each([
  [{ highway: 'steps' }, 400, 1000],
  [{ highway: 'steps', 'ramp:wheelchair': 'yes' }, 400, 400],
  [{ highway: 'path', wheelchair: 'no' }, 400, 1000],
  [{ highway: 'motorway' }, 1000, 1000],
  [{ highway: 'trunk', motorroad: 'yes' }, 1000, 1000],
  [{ highway: 'cycleway', foot: 'no' }, 1000, 1000],
  [{ highway: 'service', access: 'private' }, 1000, 1000],
  [{ highway: 'service', access: 'private', foot: 'yes' }, 400, 400],
  [{ highway: 'construction', foot: 'designated' }, 1000, 1000],
  [{ oneway: '-1' }, 400, 400],
])('with the short cut %j, a walk is %i m, or %i m step-free', async (tags, plainM, stepFreeM) => {
  const { walk } = await town()
    .street('Ramp', '0,0 300,0 300,400 0,400')
    .street('Short Cut', '0,0 0,400', tags)
    .imported();
  expect((await walk('0,0', '0,400')).distanceM).toBe(plainM);
  expect((await walk('0,0', '0,400', { stepFree: true })).distanceM).toBe(stepFreeM);
});

test('passes over a cut-off path beside the door, at either end', async () => {
  const { walk } = await town()
    .street('Quay', '0,0 900,0')
    .street('Yard', '780,45 820,45', { highway: 'footway' })
    .imported();
  expect(await walk('0,0', '800,50')).toMatchObject({ distanceM: 850, streets: ['Quay'] });
  expect(await walk('800,50', '0,0')).toMatchObject({ distanceM: 850, streets: ['Quay'] });
});

test('does not cross a river that has no bridge nearby', async () => {
  const { walk } = await town()
    .street('South Bank', '-6000,0 6000,0')
    .street('North Bank', '-6000,100 6000,100')
    .imported();
  expect(await walk('0,-10', '0,110')).toBeUndefined();
});

test('estimates, and says so, where streets are missing or stop short', async () => {
  const { walk, walks } = await town()
    .street('Quay', '0,0 300,0')
    .street('Far Quay', '700,0 1000,0')
    .imported();
  expect(await walks('0,0', ['1000,0', '0,600', '0,1600'])).toEqual([
    { distanceM: 1300, estimated: true },
    { distanceM: 780, estimated: true },
    undefined,
  ]);
  expect(await walk('0,600', '0,0')).toEqual({ distanceM: 780, estimated: true });
});

test('does not draw a street through the part that the extract left out', async () => {
  const clipped = town().street('Crescent', '0,0 0,100 300,900 600,100 600,0');
  clipped.map.nodes.splice(2, 1);
  await clipped.imported();
  expect((await clipped.walk('0,0', '600,0')).estimated).toBe(true);
});

test('joins neighbouring extracts, and notices the second import by itself', async () => {
  const centre = { lat: 48.004, lon: 2.001 };
  const { walk } = await town(centre).street('Quay', '0,0 300,0').imported();
  expect((await walk('0,0', '300,500')).estimated).toBe(true);
  await town(centre).street('Mill Lane', '300,0 300,500').imported();
  await expect
    .poll(() => walk('0,0', '300,500'))
    .toMatchObject({ distanceM: 800, streets: ['Quay', 'Mill Lane'] });
});

test('finds the shortest way through a maze that spans many tiles', async () => {
  const [side, blockM] = [14, 130];
  const crossings = Array.from(
    { length: side * side },
    (_, at) => `${(at % side) * blockM},${Math.floor(at / side) * blockM}`,
  );
  const open = fc.sample(fc.nat(4), { seed: 3, numRuns: crossings.length });
  // Every row runs through, and the first column joins the rows; the other links are left to chance.
  const links = crossings.flatMap((_, at) => [
    ...((at + 1) % side > 0 ? [[at, at + 1]] : []),
    ...(at + side < crossings.length && (at % side === 0 || open[at] === 2) ? [[at, at + side]] : []),
  ]);
  const maze = town();
  for (const [from, to] of links) maze.street('', `${crossings[from]} ${crossings[to]}`);
  await maze.imported();

  const start = side * 7 + 7;
  const blocks = new Map([[start, 0]]);
  for (const [from, count] of blocks) {
    const neighbours = links.filter((link) => link.includes(from)).flat();
    for (const next of neighbours) if (!blocks.has(next)) blocks.set(next, count + 1);
  }
  const found = await maze.walks(crossings[start], crossings);
  const expected = crossings
    .map((_, at) => blocks.get(at) * blockM)
    .map((lengthM) => (lengthM > 2000 ? undefined : lengthM));
  expect(found.map((walk) => walk?.distanceM)).toEqual(expected);
});
