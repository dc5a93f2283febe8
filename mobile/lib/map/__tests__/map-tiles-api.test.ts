import { mapTilesApi } from '../map-tiles-api';

const tile = { z: 14, x: 8424, y: 5405 };
const style = { scheme: 'light', language: 'nl' };
const refusal = (status, reason) =>
  Response.json({ error: { code: status, errors: [{ reason }] } }, { status });

function setUp(answer = (_url) => new Response('image')) {
  const world = { nowMs: 0, asked: [], sessions: [] };
  async function send(url, { body }) {
    world.asked.push(url.replace('https://tile.googleapis.com', ''));
    if (!url.includes('createSession')) return answer(url);
    const expiry = String(world.nowMs / 1000 + 3600);
    return Response.json({ session: `s${world.sessions.push(JSON.parse(body))}`, expiry });
  }
  return Object.assign(world, {
    api: mapTilesApi({ key: 'K', region: 'NL', clock: { now: () => world.nowMs }, send }),
  });
}

test('shares one session between tiles until it expires', async () => {
  const world = setUp();
  await Promise.all([1, 2].map(() => world.api.fetchTile(tile, style, {})));
  world.nowMs = 3_601_000;
  await world.api.fetchTile(tile, style, {});
  expect(world.asked).toEqual([
    '/v1/createSession?key=K',
    '/v1/2dtiles/14/8424/5405?session=s1&key=K',
    '/v1/2dtiles/14/8424/5405?session=s1&key=K',
    '/v1/createSession?key=K',
    '/v1/2dtiles/14/8424/5405?session=s2&key=K',
  ]);
  expect(world.sessions[0]).toMatchObject({ mapType: 'roadmap', language: 'nl', region: 'NL' });
});

test('renews a session that Google calls expired, but only once', async () => {
  const world = setUp(() => refusal(400, 'expired'));
  expect((await world.api.fetchTile(tile, style, {})).status).toBe(400);
  expect(world.sessions).toHaveLength(2);
});

test('stops asking for a while when the quota is spent', async () => {
  const world = setUp(() => refusal(429, 'quotaExceeded'));
  await world.api.fetchTile(tile, style, {});
  await expect(world.api.fetchTile(tile, style, {})).rejects.toThrow('refused');
  expect(world.asked).toHaveLength(2);
  world.nowMs = 16 * 60_000;
  expect((await world.api.fetchTile(tile, style, {})).status).toBe(429);
});

test("reads the view's copyright", async () => {
  const world = setUp(() => Response.json({ copyright: 'Map data ©2027', maxZoomRects: [] }));
  const viewport = { bounds: { south: 52, west: 5, north: 53, east: 6 }, zoom: 8.6 };
  expect(await world.api.copyright(viewport, style)).toBe('Map data ©2027');
  expect(world.asked[1]).toBe('/tile/v1/viewport?session=s1&south=52&west=5&north=53&east=6&zoom=9&key=K');
});
