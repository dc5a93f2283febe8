import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { startTestServer } from '@perron/dev/testing/test-server';
import { Network } from '@perron/domain/network';
import { StationList } from '@perron/domain/station';
import { afterAll, expect, test } from 'vitest';

const timetable = new GtfsFeed()
  .station('Abroad', { stop_lat: 41, stop_lon: 29, wheelchair_boarding: 1 })
  .trip('IC1', ['Abroad 01:00', ...[...'ABCDEFGHI'].map((id, index) => `${id} 09:0${index}`)].join())
  .add('attributions', { organization_name: 'Open Rail Data', attribution_url: 'javascript:alert(1)' });
const server = await startTestServer({ timetable, services: { sms: undefined } });
afterAll(server.stop);

test('the network tells its validity, its country and what is set up', async () => {
  const { body } = await server.api.get('/v1/network').expect(200);
  expect(Network.parse(body)).toMatchObject({
    name: 'Test Rail',
    timeZone: 'Europe/Amsterdam',
    validFrom: '2026-01-01',
    validUntil: '2026-12-31',
    bounds: { south: 52, west: 4.625, east: 5.625 },
    features: { mail: true, sms: false, push: true, addresses: false },
  });
  expect(body.credits).toEqual([{ subject: 'timetable', name: 'Open Rail Data' }]);
});

test.each(['br', 'gzip', 'identity'])('the station list is served as %s', async (encoding) => {
  const { body, headers } = await server.api.get('/v1/stations').set('Accept-Encoding', encoding).expect(200);
  expect(headers['content-encoding'] ?? 'identity').toBe(encoding);
  expect(StationList.parse(body).stations).toHaveLength(10);
  expect(body.stations[0]).toMatchObject({ id: 'Abroad', hasRealtime: true });
});

test("the list's tag holds until an editor overrules the feed", async () => {
  const { etag } = (await server.api.get('/v1/stations')).headers;
  const askAgain = () => fetch(`${server.url}/v1/stations`, { headers: { 'If-None-Match': etag } });
  expect((await askAgain()).status).toBe(304);

  server.context.snapshots.setEditorial({ disruptions: [], stepFree: new Map([['Abroad', 'no']]) });
  expect((await (await askAgain()).json()).stations[0]).toMatchObject({ id: 'Abroad', stepFree: 'no' });
});
