import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { toMs } from '@perron/domain/time';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, expect, test, vi } from 'vitest';
import { findStation } from '../../timetable/lookup';
import { findOptions } from '../find-options';
import { findWayOn } from '../find-way-on';
import { labelSteps } from '../labels';
import { Sweep } from '../sweep';
import { timelineDemand } from '../timeline-demand';
import { randomQuestion } from './random-question';
import { clock, forManySeeds, randomRailway } from './random-railway';

vi.mock('../timeline-demand', { spy: true });
vi.mock('../labels', { spy: true });

const pickedChanges = vi.spyOn(Sweep.prototype, 'tryChange');

beforeEach(() => void vi.clearAllMocks());

const demands = () => vi.mocked(timelineDemand).mock.results.flatMap(({ value }) => value ?? []);

async function withoutAndWith(search) {
  const without = await search();
  await Promise.all(demands().map((demand) => demand.build()));
  vi.clearAllMocks();
  return [without, await search()];
}

test.each([
  { when: 'on one morning', runs: 60, day: TEST_DAY, isLive: true },
  { when: 'around the clock', runs: 20, day: '2026-03-29', days: 3, isLive: true },
])('an outlook changes no answer on random networks $when', async ({ runs, ...railway }) => {
  let picked = 0;
  await forManySeeds(runs, async (dice) => {
    const snapshot = await randomRailway(dice, railway);
    async function expectSame(find, query) {
      const unsearched = { ...snapshot, plan: { ...snapshot.plan } };
      const [without, withOutlook] = await withoutAndWith(() => find(unsearched, query));
      expect(withOutlook).toEqual(without);
      picked += pickedChanges.mock.calls.length;
      return without;
    }

    for (const take of ['first', 'last']) {
      const question = randomQuestion(dice, snapshot, railway.day);
      question.wishes.viaStation = dice.int(0, snapshot.plan.stations.length - 1);
      const [option] = await expectSame(findOptions, { ...question, take, count: dice.pick([2, Infinity]) });
      if (!option) continue;
      await expectSame(findWayOn, {
        ...question,
        aboard: { ...option.spans[0], to: dice.pick([undefined, option.spans[0].to]) },
        nowSec: option.departureSec + dice.int(0, 60) * 60,
        period: { fromSec: option.departureSec, untilSec: option.arrivalSec + 6 * 3600 },
      });
    }
  });
  expect(picked).toBeGreaterThan(runs);
});

/** From Alder to Harbour by way of Birch, all day. */
async function searchViaBirch(feed: GtfsFeed) {
  const snapshot = snapshotOf(await timetableOf(feed));
  const endAt = (id: string) => [{ station: findStation(snapshot.plan, id), seconds: 0, distanceM: 0 }];
  const day = { fromSec: toMs(at('05:00')) / 1000, untilSec: toMs(at('23:00')) / 1000 };
  return () =>
    findOptions(snapshot, {
      origins: endAt('Alder'),
      destinations: endAt('Harbour'),
      wishes: { viaStation: findStation(snapshot.plan, 'Birch') },
      running: 'planned',
      departure: day,
      arrival: day,
      take: 'last',
      count: Infinity,
      slowerSeconds: 3600,
      longestSeconds: 24 * 3600,
    });
}

const viaBirch = async (feed: GtfsFeed) => withoutAndWith(await searchViaBirch(feed));

test.each([
  { where: 'where most trains are tried', others: 0, isBuilt: true },
  { where: 'but not where few are', others: 400, isBuilt: false },
])('searches have a timeline built $where', async ({ others, isBuilt }) => {
  const feed = new GtfsFeed();
  for (let hour = 10; hour < 14; hour++) {
    feed
      .trip(`IC${hour}`, `Alder ${hour}:00, Birch ${hour}:10`)
      .trip(`S${hour}`, `Birch ${hour}:30, Harbour ${hour}:50`);
  }
  for (let minute = 0; minute < others; minute++)
    feed.trip(`RE${minute}`, `Harbour ${clock(480 + minute)}, Elm ${clock(490 + minute)}`);
  const search = await searchViaBirch(feed);
  await search();
  await sleep(0);
  await vi.waitFor(async () => {
    await search();
    expect(vi.mocked(labelSteps).mock.calls.length > 0).toBe(isBuilt);
  });
});

test('a goal with more arrivals than a label has ranks loses none of them', async () => {
  const feed = new GtfsFeed();
  for (let minute = 360; minute < 760; minute++) {
    feed.trip(`S${minute}`, `Alder ${clock(minute)}, Birch ${clock(minute + 10)}`);
    feed.trip(`RE${minute}`, `Birch ${clock(minute + 13)}, Harbour ${clock(minute + 30)}`);
  }
  const [without, withOutlook] = await viaBirch(feed);
  expect(withOutlook).toHaveLength(400);
  expect(withOutlook).toEqual(without);
});

const withDetours = () =>
  new GtfsFeed()
    .trip('IC1', 'Alder 08:00, Birch 08:10')
    .trip('S2', 'Birch 08:15, Cedar 08:20')
    .trip('S3', 'Birch 08:16, Elm 08:20')
    .trip('S4', 'Cedar 07:00, Elm 07:01, Harbour 07:02');

test('trains that lead nowhere at that time of day are not tried', async () => {
  const [, options] = await viaBirch(withDetours().trip('RE5', 'Birch 08:30, Harbour 09:30'));
  expect(options).toHaveLength(1);
  expect(pickedChanges).toHaveBeenCalledTimes(1);
});

test('nor is one that goes on as another run in the second that it sets out', async () => {
  const feed = withDetours()
    .trip('RE5', 'Birch 08:30, Harbour 09:30')
    .trip('S6', 'Fenwick 08:20, Elm 08:40', { block_id: 'shuttle' })
    .trip('S7', 'Birch 08:19, Dune 08:20, Fenwick 08:20', { block_id: 'shuttle' });
  await viaBirch(feed);
  expect(pickedChanges).toHaveBeenCalledTimes(1);
});

test("the trains of another city's network are not labelled", async () => {
  const feed = new GtfsFeed()
    .trip('IC1', 'Alder 08:00, Birch 08:10')
    .trip('S2', 'Birch 08:30, Harbour 09:30');
  for (let minute = 0; minute < 50; minute++)
    feed.trip(`RE${minute}`, `Cedar ${clock(480 + minute)}, Elm ${clock(490 + minute)}`);
  await viaBirch(feed);
  const labelled = vi.mocked(labelSteps).mock.calls.map(([, , from, until]) => until - from);
  expect(labelled.reduce((sum, steps) => sum + steps)).toBe(2);
});
