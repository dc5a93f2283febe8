import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { describe, expect, test } from 'vitest';
import { changeSeconds, neighboursOf, stationChangeSeconds } from '../changes';
import { findStation, findStop, findTrips } from '../lookup';

const north = (metres) => ({ stop_lat: 53 + metres / 111_195, stop_lon: 6 });

function network(transfers = [], period = {}) {
  const feed = new GtfsFeed(period)
    .station('Hub', north(0))
    .station('Near', north(590))
    .station('Far', north(-1500))
    .trip('IC1', 'A 08:00, Hub/1 09:00')
    .trip('S2', 'Hub/2 09:10, Near 09:20, Far 09:30, B 10:00');
  for (const row of transfers)
    feed.add('transfers', { from_stop_id: 'Hub', to_stop_id: 'Hub', transfer_type: 2, ...row });
  return feed;
}

async function minutesNeeded(transfers, options = {}, stop = 'Hub/2') {
  const plan = await timetableOf(network(transfers));
  return changeSeconds(plan, findStop(plan, 'Hub/1'), 0, findStop(plan, stop), 1, options) / 60;
}

test.each([
  ['three minutes by default', [], {}, 3],
  ["the feed's time where it is longer", [{ min_transfer_time: 300 }], {}, 5],
  ['the default where the feed asks less', [{ min_transfer_time: 60 }], {}, 3],
  ["the traveller's time where it is longer", [{ min_transfer_time: 300 }], { minTransferMin: 8 }, 8],
  ['ten minutes step-free', [], { stepFree: true }, 10],
  ['no time when it is timed', [{ transfer_type: 1 }], {}, 0],
  ['a chosen minimum even when it is timed', [{ transfer_type: 1 }], { minTransferMin: 3 }, 3],
  ['for ever when it is forbidden', [{ transfer_type: 3 }], {}, Infinity],
  [
    'nothing of a rule for the other direction',
    [{ from_stop_id: 'Hub/2', to_stop_id: 'Hub/1', transfer_type: 3 }],
    {},
    3,
  ],
  [
    'nothing of a rule for other routes',
    [
      { from_route_id: 'S', transfer_type: 3 },
      { to_route_id: 'X', transfer_type: 3 },
    ],
    {},
    3,
  ],
])('a change needs %s', async (_name, transfers, options, minutes) => {
  expect(await minutesNeeded(transfers, options)).toBe(minutes);
});

test('the most specific rule holds', async () => {
  const rules = [
    { from_trip_id: 'IC1', to_trip_id: 'S2' },
    { from_route_id: 'IC', to_trip_id: 'S2' },
    { from_trip_id: 'IC1' },
    { from_route_id: 'IC', to_route_id: 'S' },
    { to_route_id: 'S' },
    { from_stop_id: 'Hub/1', to_stop_id: 'Hub/2' },
    {},
  ].map((rule, index) => ({ ...rule, min_transfer_time: (4 + index) * 60 }));
  const needed = await Promise.all(rules.map((_, index) => minutesNeeded(rules.slice(index).reverse())));
  expect(needed).toEqual([4, 5, 6, 7, 8, 9, 10]);
});

test('a rule for the only stop in use holds for every platform, and for extra trains', async () => {
  const plan = await timetableOf(
    network([{ from_stop_id: 'Far/', to_stop_id: 'Far/', min_transfer_time: 420 }]).platform('Far/7'),
  );
  const [far, platform] = [findStation(plan, 'Far'), findStop(plan, 'Far/7')];
  expect([stationChangeSeconds(plan, far, far), changeSeconds(plan, platform, 99, platform, 1)]).toEqual([
    420, 420,
  ]);
});

test("a later file's change time waits for that file's days", async () => {
  const plan = await timetableOf(network([{ min_transfer_time: 600 }], { from: '2026-07-01' }), network());
  const [from, to] = [findTrips(plan, 'IC1'), findTrips(plan, 'S2')];
  const seconds = [0, 1].map((file) =>
    changeSeconds(plan, findStop(plan, 'Hub/1'), from[file], findStop(plan, 'Hub/2'), to[file]),
  );
  expect(seconds).toEqual([600, 180]);
});

describe('walks between stations', () => {
  const link = { to_stop_id: 'Far', min_transfer_time: 900 };
  async function neighbours(id, transfers) {
    const plan = await timetableOf(network(transfers));
    return neighboursOf(plan, findStation(plan, id)).map(({ station }) => plan.stations[station].id);
  }

  test('join those within 600 m, and those that the feed links', async () => {
    expect(await neighbours('Hub', [])).toEqual(['Near']);
    expect(await neighbours('Hub', [link])).toEqual(['Near', 'Far']);
    expect(await neighbours('Far', [link])).toEqual(['Hub']);
    expect(await minutesNeeded([], {}, 'Far/')).toBe(Infinity);
  });

  test('do not join those that the feed bars', async () => {
    const barred = [
      { to_stop_id: 'Near', transfer_type: 3 },
      { from_stop_id: 'Near', transfer_type: 3 },
    ];
    expect(await neighbours('Hub', barred)).toEqual([]);
    expect(await minutesNeeded(barred.slice(0, 1), {}, 'Near/')).toBe(Infinity);
  });

  test("go at the traveller's pace, and never beat the feed's time", async () => {
    expect(await minutesNeeded([], {}, 'Near/')).toBe(11);
    expect(await minutesNeeded([], { walkSpeed: 6 }, 'Near/')).toBe(8);
    expect(await minutesNeeded([link], { walkSpeed: 9 }, 'Far/')).toBe(15);
    expect(await minutesNeeded([link], { walkSpeed: 2.25 }, 'Far/')).toBe(30);
  });
});
