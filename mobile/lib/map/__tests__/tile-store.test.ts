import fc from 'fast-check';
import { TileStore } from '../tile-store';

function setUp(limit = 100) {
  const files = new Map();
  const tiles = () => [...files].filter(([name]) => name !== 'index.json');
  const read = async (name) => files.get(name) ?? Promise.reject(new Error('No such file'));
  const world = {
    files,
    nowMs: 0,
    mostBytes: 0,
    names: () =>
      tiles()
        .map(([name]) => name)
        .sort(),
    open: () => new TileStore(folder, { now: () => world.nowMs }, limit),
  };
  const folder = {
    uri: '',
    list: async () => [...files.keys()],
    bytes: read,
    text: read,
    remove: async (name) => void files.delete(name),
    async write(name, content) {
      files.set(name, content);
      world.mostBytes = Math.max(
        world.mostBytes,
        tiles().reduce((sum, [, image]) => sum + image.length, 0),
      );
    },
  };
  return Object.assign(world, { folder });
}

const provider = (size, cacheControl = 'private, max-age=60, must-revalidate') =>
  jest.fn(async (asked) => {
    const headers = { 'Cache-Control': cacheControl, ETag: '"one"' };
    const unchanged = asked['If-None-Match'] === '"one"';
    return new Response(unchanged ? null : new Uint8Array(size), { status: unchanged ? 304 : 200, headers });
  });

beforeEach(() => jest.useFakeTimers());

test('never passes its limit, and evicts the least recently used, also across restarts', async () => {
  const steps = fc.array(
    fc.oneof({ weight: 8, arbitrary: fc.nat(11) }, fc.constantFrom('restart', 'clear')),
    { maxLength: 60, size: 'max' },
  );
  const sizes = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 12, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(steps, sizes, async (taken, sizeOf) => {
      const world = setUp();
      let store = world.open();
      let used = [];
      const total = () => used.reduce((sum, tile) => sum + sizeOf[tile], 0);
      for (const step of taken) {
        if (step === 'restart') {
          await jest.runAllTimersAsync();
          store = world.open();
        } else if (step === 'clear') {
          await store.clear();
          used = [];
        } else {
          await store.load(String(step), provider(sizeOf[step]));
          used = [...used.filter((tile) => tile !== step), step];
          while (total() > 100) used.shift();
        }
        expect(await store.sizeBytes()).toBe(total());
        expect(world.names()).toEqual(used.map(String).sort());
      }
      expect(world.mostBytes).toBeLessThanOrEqual(100);
    }),
    { seed: 20270108, numRuns: 60 },
  );
});

test('holds its limit when many tiles arrive at once', async () => {
  const world = setUp();
  const store = world.open();
  await Promise.all([...'abcabcdefg'].map((name) => store.load(name, provider(30))));
  expect([world.mostBytes, await store.sizeBytes()]).toEqual([90, 90]);
});

test('asks nothing while a tile is fresh, then revalidates it by its ETag', async () => {
  const world = setUp();
  const [store, download] = [world.open(), provider(10)];
  for (world.nowMs of [0, 59_000, 61_000, 62_000])
    expect((await store.load('a', download)).image).toHaveLength(10);
  expect(download.mock.calls).toEqual([[{}], [{ 'If-None-Match': '"one"' }]]);
});

test('drops a stale tile that cannot be revalidated', async () => {
  const world = setUp();
  const store = world.open();
  await store.load('a', provider(10));
  world.nowMs = 61_000;
  await expect(store.load('a', async () => new Response(null, { status: 429 }))).rejects.toThrow('429');
  expect(world.names()).toEqual([]);
});

test('shows but does not keep a tile marked no-store, or one that the disk has no room for', async () => {
  const world = setUp();
  const store = world.open();
  expect(await store.load('a', provider(1, 'no-store'))).toEqual({ image: new Uint8Array(1), kept: false });
  world.folder.write = () => Promise.reject(new Error('Disk full'));
  expect(await store.load('b', provider(1))).toEqual({ image: new Uint8Array(1), kept: false });
  expect([world.names(), await store.sizeBytes()]).toEqual([[], 0]);
});

test('fetches a tile again when the system has removed its file', async () => {
  const world = setUp();
  const [store, download] = [world.open(), provider(10)];
  await store.load('a', download);
  world.files.clear();
  await store.load('a', download);
  expect([download.mock.calls, world.names(), await store.sizeBytes()]).toEqual([[[{}], [{}]], ['a'], 10]);
});

test('removes the files that a damaged index no longer counts', async () => {
  const world = setUp();
  world.files.set('stray', new Uint8Array(50)).set('index.json', '[["stray"');
  expect([await world.open().sizeBytes(), world.names()]).toEqual([0, []]);
});
