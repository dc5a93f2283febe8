import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { TEST_DAY } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { expect, test } from 'vitest';
import { dayOf } from '../calendar';
import { formerRuns, onwardRuns } from '../through-runs';

const block = { block_id: 'unit' };
const arriving = () => new GtfsFeed().trip('in', 'A 08:00, B 08:30, C 08:45, Hub 09:00', block);

/** What the first trip goes on as. Each of those must know it as its former run. */
async function goesOnAs(feed, date = TEST_DAY) {
  const [plan, day] = [await timetableOf(feed), dayOf(date)];
  return onwardRuns(plan, 0, day).map((next) => {
    expect(formerRuns(plan, next.trip, next.day)).toContainEqual({ trip: 0, day });
    return plan.trips.ids[next.trip] + (next.day > day ? ' next day' : '');
  });
}

test.each([
  ['goes on at once', 'Hub 09:00, D 10:00', ['out']],
  ['goes on after 30 minutes', 'Hub 09:30, D 10:00', ['out']],
  ['waits longer', 'Hub 09:31, D 10:00', []],
  ['starts elsewhere', 'D 09:05, E 10:00', []],
  ['turns back', 'Hub 09:05, C 09:20, D 10:00', []],
  ['turns back as an express', 'Hub 09:05, A 09:40', []],
  ['goes round its ring again', 'Hub 09:05, A 09:20, B 09:50, C 10:05, Hub 10:20', ['out']],
])('a train of one block that %s', async (_name, calls, onward) => {
  expect(await goesOnAs(arriving().trip('out', calls, block))).toEqual(onward);
});

test('a block goes on as whichever trip is next on that day', async () => {
  const feed = arriving()
    .add('calendar_dates', { service_id: 'once', date: '20260610', exception_type: 1 })
    .trip('special', 'Hub 09:02, E 10:00', { ...block, service_id: 'once' })
    .trip('usual', 'Hub 09:05, D 10:00', block);
  expect([await goesOnAs(feed), await goesOnAs(feed, '2026-06-11')]).toEqual([['special'], ['usual']]);
});

test('nobody stays seated through a shuttle out and back', async () => {
  const feed = arriving()
    .trip('back', 'Hub 09:02, C 09:10, Hub 09:20', block)
    .trip('out', 'Hub 09:25, D 10:00', block);
  expect(await goesOnAs(feed)).toEqual([]);
});

test('transfers.txt overrules the block, and can split a train', async () => {
  const feed = () =>
    arriving()
      .trip('out', 'Hub 09:02, D 10:00', block)
      .trip('left', 'Hub 09:40, E 10:00')
      .trip('right', 'Hub 09:45, F 10:00');
  const row = (to_trip_id, transfer_type) => ({ from_trip_id: 'in', to_trip_id, transfer_type });
  expect(await goesOnAs(feed().add('transfers', row('out', 5)))).toEqual([]);
  expect(await goesOnAs(feed().add('transfers', row('left', 4)).add('transfers', row('right', 4)))).toEqual([
    'left',
    'right',
  ]);
});

test('a night train can go on as a trip of the next service day', async () => {
  const night = (row) =>
    new GtfsFeed().trip('in', 'A 22:00, Hub 24:10', row).trip('out', 'Hub 00:15, D 06:00', row);
  expect(await goesOnAs(night(block))).toEqual(['out next day']);
  expect(
    await goesOnAs(night().add('transfers', { from_trip_id: 'in', to_trip_id: 'out', transfer_type: 4 })),
  ).toEqual(['out next day']);
  expect(await goesOnAs(night(block), '2026-12-31')).toEqual([]);
});
