import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { expect, test } from 'vitest';
import { headsignOf, routeName, routeNameOf } from '../labels';

test("a stop's headsign holds for that stop only", async () => {
  const feed = new GtfsFeed().trip('IC1', 'A 08:00, B 08:30, C 08:45, D 09:00', { trip_headsign: 'Harbour' });
  feed.tables.stop_times[0].stop_headsign = 'Harbour via Birch';
  feed.tables.stop_times[2].stop_headsign = '4711';
  const plan = await timetableOf(feed);
  expect([0, 1, 2].map((call) => headsignOf(plan, call, plan.firstDay))).toEqual([
    'Harbour via Birch',
    'Harbour',
    'Harbour',
  ]);
});

test('a headsign of digits is the train number, and the mode stands in for a missing type', async () => {
  const plan = await timetableOf(
    new GtfsFeed()
      .add('routes', { route_id: 'plain', route_type: 2 })
      .trip('t', 'A 08:00, Harbour 09:00, Depot 09:05 no-board no-alight', {
        route_id: 'plain',
        trip_headsign: '86421',
      }),
  );
  expect([routeNameOf(plan, 0), headsignOf(plan, 0, plan.firstDay)]).toEqual(['Train 86421', 'Harbour']);
});

test('a trip that ends at a border shows where the train goes on to', async () => {
  const plan = await timetableOf(
    new GtfsFeed()
      .trip('IC1', 'A 08:00, Border 08:30 no-board no-alight', { block_id: 1 })
      .trip('IC2', 'Border 08:30 no-board no-alight, Harbour 09:00', { block_id: 1 }),
  );
  expect(headsignOf(plan, 0, plan.firstDay)).toBe('Harbour');
});

test.each([
  ['IC', '215', 'IC 215'],
  ['IC', '', 'IC'],
  ['IC', 'IC 215', 'IC 215'],
  ['IC', 'ic215', 'ic215'],
  ['RE11', 'RE_11 - 2186', 'RE_11 - 2186'],
  ['IC', 'ICE 7', 'IC ICE 7'],
  ['1', '1234', '1 1234'],
  ['A', '1001A', 'A 1001A'],
])('type %j with number %j reads %j', (type, number, name) => {
  expect(routeName(type, number)).toBe(name);
});
