import { expect, test } from 'vitest';
import type { Walking } from '../../walking/walking';
import { planPage } from '../page';
import { address, grid, north, oneDay, oneLine, planner } from './planner';

const town = () =>
  grid(
    `
  train  Halt   Main   City
  S1     08:00  -      09:30
  IC2    -      07:35  08:05
  IC3    -      08:30  09:00
  S4     12:00  12:02  -`,
    oneDay().station('Halt', north(400)).station('Main', north(-1000)).station('City', north(50_000)),
  );

const [home, work] = [address('Home', 0), address('Work', 50_500)];

test('walks to the station with the best trains, not the nearest', async () => {
  const { lines } = await planner(town());
  expect(await lines(home, work)).toEqual([
    'Home 08:12 walk 08:30 Main 08:30 IC3 09:00 City 09:00 walk 09:09 Work',
  ]);
});

test('counts the walks in the asked time, at the pace that the traveller chose', async () => {
  const { trains } = await planner(town());
  expect(await trains(home, work, '08:13')).toEqual([]);
  expect(await trains(home, work, '08:13', { options: { walkSpeed: 6 } })).toEqual(['walk IC3 walk']);
  expect(await trains(home, work, '09:08', { mode: 'arrive' })).toEqual(['walk IC2 walk']);
});

test('traces the last walk from the station to the door', async () => {
  const { snapshot, query, surroundings } = await planner(town());
  const walking: Walking = {
    from: async (door, stations) =>
      stations.map(({ lat, lon }) => ({
        distanceM: 600,
        trace: () => ({
          path: [
            [door.lat, door.lon],
            [lat, lon],
          ],
          streets: ['Quay Street', 'Station Road'],
        }),
      })),
  };
  const { journeys } = await planPage(snapshot, query('Main', work), { ...surroundings, walking });
  expect(journeys[0].legs[1]).toMatchObject({
    streets: ['Station Road', 'Quay Street'],
    path: [expect.anything(), [work.lat, work.lon]],
  });
});

test('plans from the nearest station, without a walk, when none is within 2 km', async () => {
  const { journeys, notices } = await (await planner(town())).page(address('Farm', -5000), 'City', '08:00');
  expect(journeys.map(oneLine)).toEqual(['Main 08:30 IC3 09:00 City']);
  expect(notices).toEqual([
    { code: 'walk_too_far', end: 'from', stationId: 'Main', stationName: 'Main', distanceM: 5200 },
  ]);
});

test('offers no round trip when the nearest station is the destination', async () => {
  const feed = town().trip('IC5', 'City 10:00, Main 10:30');
  const { journeys, notices } = await (await planner(feed)).page(address('Farm', -5000), 'Main');
  expect([journeys, notices.map(({ code }) => code)]).toEqual([[], ['walk_too_far', 'no_service']]);
});

test('walks all the way when that is quicker than any train', async () => {
  const { lines, page } = await planner(town());
  const shop = address('Shop', -700);
  expect(await lines(home, shop, '11:30')).toEqual(['Home 11:30 walk 11:43 Shop']);
  expect(await lines(home, shop, '13:00', { mode: 'arrive' })).toEqual(['Home 12:47 walk 13:00 Shop']);
  expect((await page(home, shop)).notices).toEqual([]);
});

test('offers the walk beside a quicker train only while waiting for it would take longer', async () => {
  const { trains } = await planner(town());
  expect(await trains('Halt', 'Main', '11:00')).toEqual(['walk', 'S4']);
  expect(await trains('Halt', 'Main', '11:50')).toEqual(['S4']);
});
