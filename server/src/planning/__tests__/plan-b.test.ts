import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { cancelled, delayed, runUpdate, type LiveEntity } from '@perron/dev/feeds/live-message';
import { at } from '@perron/dev/testing/test-day';
import type { PageRequest } from '@perron/domain/journey-query';
import { describe, expect, test } from 'vitest';
import { refreshJourney } from '../../journeys/refresh';
import { planB } from '../plan-b';
import { wayOut } from '../way-out';
import { address, grid, north, oneDay, oneLine, planner, trainsOf } from './planner';

const railway = (feed = oneDay()) =>
  grid(
    `
  train  Alder  Birch        Cedar        Elm    Harbour
  IC1    08:00  08:10-08:11  08:20-08:22  08:30  -
  S2     -      -            08:29        -      08:50
  S3     -      -            08:59        -      09:20
  RE4    -      08:25        -            -      09:10
  IC5    08:30  08:40        08:50        -      -`,
    feed,
  );

interface Morning {
  feed?: GtfsFeed;
  /** The timetable by now. */
  nowFeed?: GtfsFeed;
  chosen?: string;
  asked?: Partial<PageRequest>;
}

/** A journey from Alder to Harbour that was chosen when all was well, as it stands at `now`. */
async function morning(
  now: string,
  live: LiveEntity[],
  { feed = railway(), nowFeed = feed, chosen = 'IC1 S2', asked }: Morning = {},
) {
  const calm = await planner(feed);
  const query = calm.query('Alder', 'Harbour', '07:00', asked);
  const saved = (await calm.page('Alder', 'Harbour', '07:00', asked)).journeys.find(
    (journey) => trainsOf(journey) === chosen,
  );
  if (!saved) throw new Error(`${chosen} is not offered`);

  const { snapshot, surroundings } = await planner(nowFeed, live, at(now));
  const planned = { query, journey: refreshJourney(snapshot, saved, surroundings.nowMs) };
  const { replacement, fallbacks, lastOfDay } = await planB(snapshot, planned, surroundings);
  const { onward } = (await wayOut(snapshot, planned, surroundings)) ?? {};
  return {
    replacement: replacement && oneLine(replacement),
    onward: onward && oneLine(onward),
    fallbacks: fallbacks.map(({ changeIndex, journey }) => [changeIndex, oneLine(journey)]),
    lastOfDay,
  };
}

const skipping = (tripId: string, ...sequences: number[]) =>
  runUpdate({ tripId, calls: sequences.map((sequence) => ({ sequence, state: 'SKIPPED' })) });

test('a journey that works needs none', async () => {
  expect(await morning('07:30', [delayed('IC1', 2)])).toEqual({ fallbacks: [], lastOfDay: false });
});

describe('before setting out', () => {
  test('the way that arrives first replaces a cancelled train', async () => {
    const feed = railway().trip('S6', 'Alder 08:05, Harbour 09:40');
    const { replacement, onward } = await morning('07:30', [cancelled('IC1')], { feed });
    expect(replacement).toBe('Alder 08:30 IC5 08:50 Cedar 08:59 S3 09:20 Harbour');
    expect(onward).toBe(replacement);
  });

  test('an earlier train is only for those who must be there in time, and can still catch it', async () => {
    const feed = railway().trip('S0', 'Alder 07:40, Harbour 08:45');
    const asked = { mode: 'arrive', dateTime: at('09:00') } as const;
    expect((await morning('07:30', [cancelled('IC1')], { feed })).replacement).toContain('IC5');
    expect((await morning('07:30', [cancelled('IC1')], { feed, asked })).replacement).toContain('S0');
    expect((await morning('07:45', [cancelled('IC1')], { feed, asked })).replacement).toContain('IC5');
  });

  test("the query's options still hold", async () => {
    const { replacement } = await morning('07:30', [cancelled('S2')], {
      asked: { options: { via: 'Cedar' } },
    });
    expect(replacement).toBe('Alder 08:30 IC5 08:50 Cedar 08:59 S3 09:20 Harbour');
  });

  test('a train that a new timetable has dropped is replaced too', async () => {
    const nowFeed = oneDay().trip('S7', 'Alder 08:40, Cedar 09:10, Harbour 09:30');
    expect((await morning('06:00', [], { nowFeed })).replacement).toBe('Alder 08:40 S7 09:30 Harbour');
  });

  test('there is none if nothing runs, or the station is gone', async () => {
    expect((await morning('07:30', [cancelled('IC1'), cancelled('IC5')])).replacement).toBeUndefined();
    const nowFeed = oneDay().trip('S7', 'Cedar 09:10, Harbour 09:30');
    expect(await morning('06:00', [], { nowFeed })).toEqual({ fallbacks: [], lastOfDay: false });
  });

  test('someone who has walked to the station goes on from there', async () => {
    const feed = railway(oneDay().station('Alder', north(1000))).trip('S6', 'Alder 08:05, Harbour 09:15');
    const { onward, replacement } = await morning('07:58', [cancelled('IC1')], {
      feed,
      chosen: 'walk IC1 S2',
      asked: { from: address('Home', 0) },
    });
    expect(onward).toBe('Alder 08:05 S6 09:15 Harbour');
    expect(replacement).toBe(`Home 07:47 walk 08:05 ${onward}`);
  });
});

describe('under way', () => {
  test('gets off early while that station is still ahead', async () => {
    expect(await morning('08:05', [cancelled('S2')])).toMatchObject({
      replacement: 'Alder 08:00 IC1 08:10 Birch 08:25 RE4 09:10 Harbour',
      onward: 'Birch 08:25 RE4 09:10 Harbour',
    });
    expect((await morning('08:12', [cancelled('S2')])).onward).toBe('Cedar 08:59 S3 09:20 Harbour');
  });

  test('stays aboard for longer, unless the train has gone on without the traveller', async () => {
    const feed = railway().trip('S6', 'Elm 08:40, Harbour 09:00');
    expect((await morning('08:15', [cancelled('S2')], { feed })).replacement).toBe(
      'Alder 08:00 IC1 08:30 Elm 08:40 S6 09:00 Harbour',
    );
    expect((await morning('08:23', [cancelled('S2')], { feed })).onward).toBe('Cedar 08:59 S3 09:20 Harbour');
  });

  test('after a missed change, takes the next train that has not left', async () => {
    const feed = railway().trip('S6', 'Cedar 09:29, Harbour 09:50');
    expect((await morning('08:40', [delayed('IC1', 15)], { feed })).replacement).toBe(
      'Alder 08:00 IC1 08:20 Cedar 08:59 S3 09:20 Harbour',
    );
    expect((await morning('09:00', [delayed('IC1', 15)], { feed })).onward).toBe(
      'Cedar 09:29 S6 09:50 Harbour',
    );
  });

  test.each(['08:05', '08:24'])('goes on from where a train was cut short, at %s', async (now) => {
    expect((await morning(now, [skipping('IC1', 3, 4)])).replacement).toBe(
      'Alder 08:00 IC1 08:10 Birch 08:25 RE4 09:10 Harbour',
    );
  });

  test('rides on when the train has run through the station of the change', async () => {
    const feed = railway().trip('S6', 'Elm 09:40, Harbour 10:00');
    expect((await morning('08:23', [skipping('IC1', 3)], { feed })).onward).toBe(
      'Elm 09:40 S6 10:00 Harbour',
    );
  });

  test.each([
    { options: { via: 'Birch' }, onward: 'Elm 08:45 S4 08:50 Fenwick 08:55 S5 09:05 Harbour' },
    { options: { maxTransfers: 2 }, onward: 'Elm 09:00 S6 09:30 Harbour' },
  ])('counts what lies behind towards $options', async ({ options, onward }) => {
    const feed = grid(`
      train  Alder  Birch  Cedar  Elm    Fenwick  Harbour
      IC1    08:00  08:10  -      -      -        -
      IC2    -      08:20  08:25  08:30  -        -
      S3     -      -      -      08:40  -        09:00
      S4     -      -      -      08:45  08:50    -
      S5     -      -      -      -      08:55    09:05
      S6     -      -      -      09:00  -        09:30`);
    const found = await morning('08:27', [cancelled('S3')], {
      feed,
      chosen: 'IC1 IC2 S3',
      asked: { options },
    });
    expect(found.onward).toBe(onward);
  });

  test('keeps the trips of a through train that lie behind', async () => {
    const block = { block_id: 1 };
    const feed = grid(
      `
      train  Alder  Birch  Cedar  Harbour
      IC0    08:00  08:10  -      -
      IC1    -      08:11  08:20  -
      S2     -      -      08:29  08:50
      S3     -      -      08:59  09:20`,
      oneDay(),
      { IC0: block, IC1: block },
    );
    const { replacement } = await morning('08:15', [cancelled('S2')], { feed, chosen: 'IC0 IC1 S2' });
    expect(replacement).toBe('Alder 08:00 IC0 08:10 Birch 08:11 =IC1 08:20 Cedar 08:59 S3 09:20 Harbour');
  });
});

test('a tight change has its fallback ahead of time', async () => {
  expect(await morning('07:30', [delayed('IC1', 8)])).toEqual({
    fallbacks: [[0, 'Cedar 08:59 S3 09:20 Harbour']],
    lastOfDay: false,
  });
});

describe("the day's last connection", () => {
  const daily = () => railway(new GtfsFeed());

  test('is the one after which the next arrives in the morning', async () => {
    const feed = daily().trip('IC7', 'Alder 23:00, Cedar 23:20');
    expect((await morning('07:30', [], { feed, chosen: 'IC5 S3' })).lastOfDay).toBe(true);
  });

  test('may leave after midnight', async () => {
    const feed = daily().trip('S7', 'Alder 24:30, Harbour 25:30');
    expect((await morning('07:30', [], { feed, chosen: 'IC5 S3' })).lastOfDay).toBe(false);
    expect((await morning('07:30', [], { feed, chosen: 'S7' })).lastOfDay).toBe(true);
  });

  test('is an earlier one once the last is cancelled', async () => {
    expect((await morning('07:30', [cancelled('IC5')], { feed: daily() })).lastOfDay).toBe(true);
  });
});
