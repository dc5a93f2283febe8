import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { alert, cancelled } from '@perron/dev/feeds/live-message';
import { at } from '@perron/dev/testing/test-day';
import { startTestServer, type TestServer } from '@perron/dev/testing/test-server';
import { JourneyPage, PlanB } from '@perron/domain/planning';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { grid, north, trainsOf } from './planner';

let server: TestServer;

beforeAll(async () => {
  const twins = new GtfsFeed()
    .station('Alder', north(0))
    .station('Alder2', { ...north(50), stop_name: 'Alder' });
  const timetable = grid(
    `
    train  Alder  Alder2  Harbour
    IC1    08:00  -       08:30
    IC2    -      09:00   09:30`,
    twins,
  );
  server = await startTestServer({ timetable });
});
afterAll(() => server.stop());

const plan = (more = {}) =>
  server.api.post('/v1/journeys').send({ ...server.query('Alder', 'Harbour'), ...more });

const stationWith = (stationId: string) => ({
  type: 'station',
  label: 'Somewhere',
  lat: 0,
  lon: 0,
  stationId,
});

test('answers with a page, its disruptions and a cursor to the next', async () => {
  await server.publish(alert({ title: 'Signal fault', about: [{ stopId: 'Harbour' }] }));
  const page = JourneyPage.parse((await plan().expect(200)).body);
  expect(page.journeys.map(trainsOf)).toEqual(['IC1', 'IC2']);
  expect(page.disruptions).toMatchObject([{ title: 'Signal fault' }]);

  const next = JourneyPage.parse((await plan({ cursor: page.later }).expect(200)).body);
  expect(next.journeys[0].plannedDeparture).toBe(at('08:00', '2026-06-11'));
});

test.each([
  ['same_place', { to: stationWith('Alder') }],
  ['same_place', { to: stationWith('Alder2') }],
  ['unknown_station', { to: stationWith('Nowhere') }],
  ['unknown_station', { options: { via: 'Nowhere' } }],
  ['date_out_of_range', { dateTime: at('06:00', '2026-06-09') }],
  ['date_out_of_range', { dateTime: at('08:00', '2026-09-08') }],
  ['invalid_cursor', { cursor: 'next please' }],
  ['invalid', { options: { maxTransfers: 8 } }],
])('refuses with %s: %j', async (code, more) => {
  expect((await plan(more).expect(422)).body.code).toBe(code);
});

test('finds a plan B for a journey as it was saved', async () => {
  const [journey] = JourneyPage.parse((await plan()).body).journeys;
  await server.publish(cancelled('IC1'));
  const query = server.query('Alder', 'Harbour');
  const { body } = await server.api.post('/v1/journeys/plan-b').send({ query, journey }).expect(200);
  expect(PlanB.parse(body).replacement?.plannedDeparture).toBe(at('09:00'));
});
