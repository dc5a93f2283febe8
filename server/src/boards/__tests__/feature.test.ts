import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { alert, cancelled, runUpdate } from '@perron/dev/feeds/live-message';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { startTestServer } from '@perron/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const { api, publish, stop } = await startTestServer({
  timetable: new GtfsFeed()
    .trip('IC215', 'Alder/4 08:00, Fork 08:10 no-board no-alight, Birch 08:20-08:22, Harbour 09:00')
    .platform('Alder/6')
    .trip('OCE:7/a b?', 'Gare:Évry 07:30, Harbour 08:00')
    .trip('S1', 'Cedar 06:00, Dune 06:10')
    .add('frequencies', { trip_id: 'S1', start_time: '08:00:00', end_time: '09:00:00', headway_secs: 300 }),
});
afterAll(stop);

const get = async (path) => (await api.get(path).expect(200)).body;

test('a board follows the live feed at once', async () => {
  await publish();
  expect((await get('/v1/stations/Alder/departures')).departures[0]).not.toHaveProperty('expectedTime');
  await publish(
    runUpdate({ tripId: 'IC215', calls: [{ sequence: 1, delayMin: 7, assignedStopId: 'Alder/6' }] }),
  );
  const board = await get('/v1/stations/Alder/departures');
  expect(board.live.state).toBe('live');
  expect(board.departures).toEqual([
    {
      stationId: 'Alder',
      tripId: 'IC215',
      serviceDate: TEST_DAY,
      kind: 'train',
      trainType: 'IC',
      routeName: 'IC 215',
      headsign: 'Harbour',
      plannedTime: at('08:00'),
      expectedTime: at('08:07'),
      delayMin: 7,
      platformPlanned: '4',
      platformActual: '6',
      cancelled: false,
    },
  ]);
});

test('a long board is packed only for those who can unpack it', async () => {
  for (const [accepted, used] of [
    ['gzip', 'gzip'],
    ['identity', undefined],
  ]) {
    const { headers, body } = await api.get('/v1/stations/Cedar/departures').set('Accept-Encoding', accepted);
    expect([headers['content-encoding'], body.departures.length]).toEqual([used, 12]);
    expect(headers.vary).toContain('Accept-Encoding');
  }
});

test('boards take any moment', async () => {
  const arrivals = (moment) => get(`/v1/stations/Birch/arrivals?at=${encodeURIComponent(moment)}`);
  expect((await arrivals('2026-06-11T08:00:00+02:00')).arrivals).toMatchObject([
    { origin: 'Alder', serviceDate: '2026-06-11' },
  ]);
  expect((await arrivals('0000-01-01T00:00:00Z')).next.serviceDate).toBe('2026-01-01');
  expect(await arrivals('9999-12-31T23:59:59Z')).not.toHaveProperty('next');
});

test("a train's stops leave out where it only passes, and come with what touches it", async () => {
  await publish(
    cancelled('IC215'),
    alert({ title: 'Flood', about: [{ stopId: 'Birch' }] }),
    alert({ title: 'Fire', about: [{ stopId: 'Dune' }] }),
  );
  const { trip, disruptions } = await get(`/v1/trips/IC215?date=${TEST_DAY}`);
  expect(trip).toMatchObject({ routeName: 'IC 215', headsign: 'Harbour', cancelled: true });
  expect(trip.calls).toEqual([
    { stationId: 'Alder', name: 'Alder', plannedDep: at('08:00'), platformPlanned: '4', cancelled: true },
    { stationId: 'Birch', name: 'Birch', plannedArr: at('08:20'), plannedDep: at('08:22'), cancelled: true },
    { stationId: 'Harbour', name: 'Harbour', plannedArr: at('09:00'), cancelled: true },
  ]);
  expect(disruptions).toMatchObject([{ title: 'Flood' }]);
});

test('a row leads to its own run, whatever its ids hold', async () => {
  for (const station of ['Gare:Évry', 'Cedar']) {
    const { departures } = await get(`/v1/stations/${encodeURIComponent(station)}/departures`);
    const { tripId, serviceDate, startTime, plannedTime } = departures.at(-1);
    const { body } = await api
      .get(`/v1/trips/${encodeURIComponent(tripId)}`)
      .query({ date: serviceDate, startTime });
    expect(body.trip.calls[0].plannedDep).toBe(plannedTime);
  }
});

test.each([
  ['/v1/stations/nowhere/departures', 404],
  ['/v1/stations/Alder/departures?at=soon', 422],
  ['/v1/trips/nothing?date=2026-06-10', 404],
  ['/v1/trips/IC215?date=2027-06-10', 404],
  ['/v1/trips/IC215?date=2026-02-30', 422],
  ['/v1/trips/S1?date=2026-06-10&startTime=08:01:00', 404],
])('%s is refused with %i', (path, status) => api.get(path).expect(status));

test('a deleted train has no stops', async () => {
  await publish(runUpdate({ tripId: 'IC215', state: 'DELETED' }));
  await api.get(`/v1/trips/IC215?date=${TEST_DAY}`).expect(404);
});

test('disruptions come in the language that the caller accepts', async () => {
  await publish(alert({ title: { en: 'Flood', nl: 'Overstroming' } }));
  const { body } = await api.get('/v1/disruptions').set('Accept-Language', 'fr, nl-BE;q=0.8, en;q=0.5');
  expect(body.disruptions).toMatchObject([{ title: 'Overstroming' }]);
});
