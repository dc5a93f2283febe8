import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { delayed } from '@perron/dev/feeds/live-message';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { toMs } from '@perron/domain/time';
import { expect, test } from 'vitest';
import { DAY_SECONDS } from '../../timetable/calendar';
import { networkFor } from '../networks';

const dailyTrain = () => timetableOf(new GtfsFeed().trip('IC1', 'Alder 08:00, Harbour 09:00'));

function morningIn(days: number) {
  const fromSec = toMs(at('07:00')) / 1000 + days * DAY_SECONDS;
  return { mirrored: false, fromSec, untilSec: fromSec + DAY_SECONDS / 4 };
}

test('searches at the same moment wait for one build', async () => {
  const snapshot = snapshotOf(await dailyTrain(), [delayed('IC1', 5)]);
  const [one, other] = await Promise.all([
    networkFor(snapshot, morningIn(0)),
    networkFor(snapshot, morningIn(0)),
  ]);
  expect(one).toBe(other);
});

test('a run stands twice only while it is off its plan', async () => {
  const plan = await dailyTrain();
  const runsWith = async (delayMin: number) =>
    (await networkFor(snapshotOf(plan, [delayed('IC1', delayMin)]), morningIn(0))).runs.trip.length;
  expect([await runsWith(5), await runsWith(0)]).toEqual([2, 1]);
});

test("searches for many other days push out each other's networks, but not today's", async () => {
  const snapshot = snapshotOf(await dailyTrain(), [delayed('IC1', 5)]);
  const [today, tomorrow] = [
    await networkFor(snapshot, morningIn(0)),
    await networkFor(snapshot, morningIn(1)),
  ];
  for (let days = 2; days < 20; days++) await networkFor(snapshot, morningIn(days));
  expect(await networkFor(snapshot, morningIn(0))).toBe(today);
  expect(await networkFor(snapshot, morningIn(1))).not.toBe(tomorrow);
});
