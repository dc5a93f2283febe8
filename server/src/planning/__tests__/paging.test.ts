import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { at } from '@perron/dev/testing/test-day';
import type { Journey } from '@perron/domain/journey';
import { journeyArrivalMs, journeyDepartureMs, works } from '@perron/domain/journey-state';
import { MINUTE_MS, toInstant, toMs } from '@perron/domain/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bruteForce } from '../../router/__tests__/brute-force';
import { forManySeeds, randomOptions, randomRailway, type Dice } from '../../router/__tests__/random-railway';
import { searchOf } from '../search';
import { oneDay, oneLine, planner, plannerOn } from './planner';

const halfHourly = (feed = oneDay()) => {
  for (let hour = 10; hour < 22; hour++) {
    for (const minute of ['00', '30'])
      feed.trip(`${hour}${minute}`, `Alder ${hour}:${minute}, Harbour ${hour + 1}:${minute}`);
  }
  return feed;
};

test('a page starts at the asked minute, or ends with the last train that is in time', async () => {
  const { trains } = await planner(halfHourly());
  expect(await trains('Alder', 'Harbour', '15:00')).toEqual(['1500', '1530', '1600', '1630', '1700', '1730']);
  expect((await trains('Alder', 'Harbour', '15:00', { mode: 'arrive' })).at(-1)).toBe('1400');
  expect((await trains('Alder', 'Harbour', '14:59', { mode: 'arrive' })).at(-1)).toBe('1330');
});

test("a page goes on into tomorrow's trains, and is never padded", async () => {
  expect(await (await planner(halfHourly())).trains('Alder', 'Harbour', '20:45')).toEqual(['2100', '2130']);
  const { trains } = await planner(halfHourly(new GtfsFeed()));
  expect(await trains('Alder', 'Harbour', '20:45')).toEqual(['2100', '2130', '1000', '1030', '1100', '1130']);
});

test('a page looks ahead for 24 hours plus the longest run', async () => {
  const { trains } = await planner(oneDay().trip('IC1', 'Alder 08:00, Harbour 11:00'));
  expect(await trains('Alder', 'Harbour', at('08:00', '2026-06-09'))).toEqual(['IC1']);
  expect(await trains('Alder', 'Harbour', at('07:59', '2026-06-09'))).toEqual([]);
});

test('a slow train that arrives past the horizon is not lost between two pages', async () => {
  const feed = oneDay()
    .trip('S1', 'Alder 08:00, Harbour 11:00')
    .trip('IC2', 'Alder 08:10, Birch 08:30')
    .trip('IC3', 'Birch 08:40, Harbour 09:00');
  expect(await (await planner(feed)).trains('Alder', 'Harbour', at('07:00', '2026-06-09'))).toEqual([
    'S1',
    'IC2 IC3',
  ]);
});

test("a long journey that runs once a day is found when today's has just left, and on every later page", async () => {
  const { page } = await planner(
    new GtfsFeed().trip('S1', 'Alder 08:00, Birch 09:00').trip('S2', 'Birch 15:00, Harbour 16:00'),
  );
  const first = await page('Alder', 'Harbour', '08:01');
  const second = await page('Alder', 'Harbour', '08:01', { cursor: first.later });
  expect([first.journeys, second.journeys]).toMatchObject([
    [{ plannedDeparture: at('08:00', '2026-06-11') }],
    [{ plannedDeparture: at('08:00', '2026-06-12') }],
  ]);
});

describe('at the end of the timetable', () => {
  const ends = { code: 'timetable_ends', date: '2026-06-10' };

  test.each(['depart', 'arrive'] as const)('there is a notice and no option to %s', async (mode) => {
    const { page } = await planner(halfHourly());
    expect(await page('Alder', 'Harbour', at('09:00', '2026-06-11'), { mode })).toMatchObject({
      journeys: [],
      notices: [ends],
    });
  });

  test("the last day's night train is still offered after midnight", async () => {
    const { trains } = await planner(oneDay().trip('IC1', 'Alder 24:20, Harbour 25:00'));
    expect(await trains('Alder', 'Harbour', at('00:05', '2026-06-11'))).toEqual(['IC1']);
  });

  test('paging on ends with the notice', async () => {
    const { page } = await planner(halfHourly());
    const { later } = await page('Alder', 'Harbour', '21:00');
    const last = await page('Alder', 'Harbour', '21:00', { cursor: later });
    expect([last.journeys, last.notices, last.later]).toEqual([[], [ends], undefined]);
  });
});

test('a cursor that was tampered with is refused, or else gives a page', async () => {
  const { page } = await planner(halfHourly());
  const { later = '' } = await page('Alder', 'Harbour');
  const ask = (cursor: string) => page('Alder', 'Harbour', '07:30', { cursor });
  const encoded = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const refused = { code: 'invalid_cursor' };

  const nonsense = fc.oneof(
    fc.string(),
    fc.jsonValue().map(encoded),
    fc.nat(later.length - 1).map((length) => later.slice(0, length)),
  );
  await fc.assert(
    fc.asyncProperty(nonsense, async (cursor) => {
      await expect(ask(cursor)).rejects.toMatchObject(refused);
    }),
    { seed: 1 },
  );

  const nearby = fc.integer({ min: -1e6, max: 1e6 }).map((seconds) => toMs(at('07:30')) / 1000 + seconds);
  const rank = fc.array(fc.oneof(nearby, nearby, fc.maxSafeInteger()), { minLength: 5, maxLength: 5 });
  const forged = fc
    .tuple(fc.constantFrom('earlier', 'later'), fc.constantFrom('before', 'after'), rank)
    .map(encoded);
  await fc.assert(
    fc.asyncProperty(forged, async (cursor) => {
      await ask(cursor).then(
        ({ journeys }) => expect(journeys.length).toBeLessThanOrEqual(8),
        (error) => expect(error).toMatchObject(refused),
      );
    }),
    { seed: 1 },
  );
});

describe('paging through a random network in both directions', () => {
  const timesOf = (departureMs: number, arrivalMs: number, changes: number) => ({
    departureSec: departureMs / 1000,
    arrivalSec: arrivalMs / 1000,
    changes,
  });
  const asPlanned = (journey: Journey) =>
    timesOf(toMs(journey.plannedDeparture), toMs(journey.plannedArrival), journey.transfers);
  const asExpected = (journey: Journey) =>
    timesOf(journeyDepartureMs(journey), journeyArrivalMs(journey), journey.transfers);
  // A cancelled ride and its alternative read alike where a train calls at a station twice in one minute.
  const lineOf = (journey: Journey) =>
    `${oneLine(journey)}${journey.status === 'cancelled' ? ', cancelled' : ''}`;
  const linesOf = (pages: { journeys: Journey[] }[]) =>
    pages.flatMap(({ journeys }) => journeys.map(lineOf)).sort();

  async function pageThrough(dice: Dice, isLive: boolean) {
    const snapshot = await randomRailway(dice, { isLive });
    const { page, query, surroundings } = plannerOn(snapshot);
    const ids = snapshot.plan.stations.map(({ id }) => id);
    const when = toInstant(toMs(at('06:00')) + dice.int(0, 72) * 5 * MINUTE_MS);
    const asked = [ids[0], ids[ids.length - 1], when] as const;
    const more = { mode: dice.pick(['depart', 'arrive'] as const), options: randomOptions(dice, ids) };
    const search = await searchOf(snapshot, query(...asked, more), surroundings);
    const { from, to, wishes, walk } = search;
    fc.pre(
      !walk && !from.stations.some(({ station }) => to.stations.some((other) => other.station === station)),
    );

    const first = await page(...asked, more);
    fc.pre(first.journeys.length > 0);
    async function follow(start: typeof first, way: 'earlier' | 'later') {
      const pages = [start];
      for (
        let next = start;
        next[way] && (next = await page(...asked, { ...more, cursor: next[way] })).journeys.length > 0;
      )
        pages.push(next);
      for (const { journeys } of pages.slice(1, -1)) expect(journeys.length).toBeGreaterThanOrEqual(5);
      return pages;
    }
    const pages = [...(await follow(first, 'earlier')).reverse(), ...(await follow(first, 'later')).slice(1)];
    const judged = (running: 'planned' | 'expected') =>
      bruteForce(snapshot, {
        origins: from.stations,
        destinations: to.stations,
        wishes,
        running,
        slowerSeconds: 3600,
        longestSeconds: search.horizonSeconds,
      }).options;
    return {
      snapshot,
      pages,
      forwards: await follow(pages[0], 'later'),
      backwards: await follow(pages[pages.length - 1], 'earlier'),
      judged,
    };
  }

  test.each([false, true])('shows every option once, with live data: %s', (isLive) =>
    forManySeeds(50, async (dice) => {
      const { snapshot, pages, forwards, backwards, judged } = await pageThrough(dice, isLive);
      // A ninth may come again.
      fc.pre([...pages, ...forwards, ...backwards].every(({ journeys }) => journeys.length <= 8));

      const lines = linesOf(pages);
      expect(lines).toEqual([...new Set(lines)]);
      expect([linesOf(forwards), linesOf(backwards)]).toEqual([lines, lines]);
      for (const { journeys } of pages) {
        const departures = journeys.map(({ plannedDeparture }) => plannedDeparture);
        expect(departures).toEqual(departures.toSorted());
      }

      const journeys = pages.flatMap((page) => page.journeys);
      const timetabled = journeys.filter(({ alternative }) => !alternative).map(asPlanned);
      expect(judged('planned')).toEqual(expect.arrayContaining(timetabled));
      if (![...snapshot.overlay.values()].some(({ state }) => state === 'deleted')) {
        expect(timetabled).toHaveLength(judged('planned').length);
      }
      expect(journeys.filter(works).map(asExpected)).toEqual(expect.arrayContaining(judged('expected')));
      expect(judged('expected')).toEqual(
        expect.arrayContaining(journeys.filter(({ alternative }) => alternative).map(asExpected)),
      );
    }),
  );
});
