import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { toMs } from '@perron/domain/time';
import { describe, expect, test, vi } from 'vitest';
import { findStation } from '../../timetable/lookup';
import { findOptions, type Option } from '../find-options';
import type { Period } from '../network';
import { bruteForce, type Outcome } from './brute-force';
import { randomQuestion } from './random-question';
import { forManySeeds, randomRailway } from './random-railway';

const HOUR = 3600;
const QUESTIONS = 6;

const outcomeOf = ({ spans: _, ...outcome }: Option): Outcome => outcome;

const isIn = (sec: number, { fromSec, untilSec }: Period) => sec >= fromSec && sec <= untilSec;

describe.each([
  { when: 'on one morning', runs: 40, day: TEST_DAY },
  {
    when: 'with delays, cancellations, skipped calls and extra trains',
    runs: 40,
    day: TEST_DAY,
    isLive: true,
  },
  { when: 'over the night when the clocks go forward', runs: 8, day: '2026-03-29', days: 3, isLive: true },
  { when: 'over the night when the clocks go back', runs: 8, day: '2026-10-25', days: 3 },
])('on random networks $when', ({ runs, ...railway }) => {
  test('finds just what a brute-force search does, with the same rides in both directions', async () => {
    let compared = 0;
    await forManySeeds(runs, async (dice) => {
      const snapshot = await randomRailway(dice, railway);
      for (let asked = 0; asked < QUESTIONS; asked++) {
        const question = randomQuestion(dice, snapshot, railway.day);
        const judge = bruteForce(snapshot, question);
        const expected = judge.options.filter(
          ({ departureSec, arrivalSec }) =>
            isIn(departureSec, question.departure) && isIn(arrivalSec, question.arrival),
        );
        const find = (take: 'first' | 'last', count: number) =>
          findOptions(snapshot, { ...question, take, count });

        const all = await find('first', Infinity);
        expect(all.map(outcomeOf)).toEqual(expected);
        expect(all.map(({ spans }) => judge.travel(spans))).toEqual(expected);
        expect(await find('last', Infinity)).toEqual(all);

        const count = dice.int(1, 4);
        const untilSec = all.at(count - 1)?.departureSec ?? Infinity;
        const fromSec = all.at(-count)?.departureSec ?? -Infinity;
        expect(await find('first', count)).toEqual(
          all.filter(({ departureSec }) => departureSec <= untilSec),
        );
        expect(await find('last', count)).toEqual(all.filter(({ departureSec }) => departureSec >= fromSec));
        compared += expected.length;
      }
    });
    expect(compared).toBeGreaterThan(runs * QUESTIONS);
  });
});

test.each(['first', 'last'] as const)('stops searching once it has the %s options', async (take) => {
  const feed = new GtfsFeed();
  for (let hour = 10; hour < 20; hour++) feed.trip(`S${hour}`, `Alder ${hour}:00, Harbour ${hour}:30`);
  const plan = await timetableOf(feed);
  const [origins, destinations] = ['Alder', 'Harbour'].map((id) => [
    { station: findStation(plan, id), seconds: 0, distanceM: 0 },
  ]);
  const day = { fromSec: toMs(at('06:00')) / 1000, untilSec: toMs(at('23:00')) / 1000 };
  const counts = vi.fn(() => true);

  await findOptions(snapshotOf(plan), {
    origins,
    destinations,
    wishes: {},
    running: 'planned',
    departure: day,
    arrival: day,
    take,
    count: 2,
    counts,
    slowerSeconds: HOUR,
    longestSeconds: 24 * HOUR,
  });
  expect(counts).toHaveBeenCalledTimes(2);
});
