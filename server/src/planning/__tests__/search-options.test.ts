import type { SearchOptions } from '@perron/domain/journey-query';
import type { Availability } from '@perron/domain/values';
import { describe, expect, test } from 'vitest';
import { grid, oneDay, planner, plannerOn } from './planner';

const ways = (feed = oneDay()) =>
  grid(
    `
  train  Alder  Birch  Cedar  Harbour  Elm
  IC1    08:00  08:20  -      -        -
  S2     -      08:25  -      08:50    09:05
  S3     -      08:35  -      09:00    -
  RE4    07:55  -      08:30  09:20    -`,
    feed,
    { IC1: { bikes_allowed: 2 }, S2: { wheelchair_accessible: 2 } },
  );

test.each<[SearchOptions, string[]]>([
  [{}, ['RE4', 'IC1 S2']],
  [{ minTransferMin: 10 }, ['RE4', 'IC1 S3']],
  [{ maxTransfers: 0 }, ['RE4']],
  [{ bike: true }, ['RE4']],
  [{ stepFree: true, minTransferMin: 3 }, ['RE4', 'IC1 S3']],
  [{ via: 'Cedar' }, ['RE4']],
  [{ via: 'Birch' }, ['IC1 S2']],
  [{ via: 'Alder' }, ['RE4', 'IC1 S2']],
])('with %j offers %j', async (options, offered) => {
  const { trains } = await planner(ways());
  expect(await trains('Alder', 'Harbour', '07:30', { options })).toEqual(offered);
});

test('rides past the destination and back to call at the via station', async () => {
  const { trains } = await planner(ways().trip('S5', 'Elm 09:30, Harbour 09:45'));
  expect(await trains('Alder', 'Harbour', '07:30', { options: { via: 'Elm' } })).toEqual(['IC1 S2 S5']);
});

test('does not count running through a station as calling there', async () => {
  const feed = ways().trip('IC5', 'Alder 10:00, Cedar 10:10 no-board no-alight, Harbour 10:20');
  expect(
    await (await planner(feed)).trains('Alder', 'Harbour', '07:30', { options: { via: 'Cedar' } }),
  ).toEqual(['RE4']);
});

test.each<{ feed: number; editor?: Availability; offered: string[] }>([
  { feed: 0, offered: ['RE4', 'IC1 S3'] },
  { feed: 2, offered: ['RE4'] },
  { feed: 1, editor: 'no', offered: ['RE4'] },
  { feed: 2, editor: 'yes', offered: ['RE4', 'IC1 S3'] },
])(
  'step-free, where the feed says $feed of two stations and an editor $editor, offers $offered',
  async ({ feed, editor, offered }) => {
    const access = { wheelchair_boarding: feed };
    const { snapshot } = await planner(ways(oneDay().station('Birch', access).station('Cedar', access)));
    const stepFree = new Map(editor && ['Birch', 'Cedar'].map((id) => [id, editor]));
    const { trains } = plannerOn({ ...snapshot, editorial: { disruptions: [], stepFree } });
    expect(await trains('Alder', 'Harbour', '07:30', { options: { stepFree: true } })).toEqual(offered);
  },
);

describe('when nothing is found', () => {
  test.each<[SearchOptions, string[]]>([
    [{ bike: true }, ['bike']],
    [{ maxTransfers: 0, walkSpeed: 3, stepFree: false }, ['maxTransfers']],
    [{ maxTransfers: 0, walkSpeed: 3, bike: true }, ['maxTransfers', 'bike']],
  ])('with %j blames %j', async (options, blockedBy) => {
    const { notices } = await (await planner(ways())).page('Alder', 'Elm', '07:30', { options });
    expect(notices).toEqual([{ code: 'no_service', blockedBy }]);
  });

  test('blames no option if there is no journey without them either', async () => {
    const { notices } = await (
      await planner(ways())
    ).page('Elm', 'Alder', '07:30', { options: { bike: true } });
    expect(notices).toEqual([{ code: 'no_service' }]);
  });
});
