import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { Journey } from '@perron/domain/journey';
import { ridesOf } from '@perron/domain/journey-state';
import { daysBetween, toMs } from '@perron/domain/time';
import { describe, expect, test } from 'vitest';
import { dayOf } from '../../timetable/calendar';
import { assembleJourney } from '../describe';
import { journeyDaysLater } from '../days-later';
import { refreshJourney } from '../refresh';

const nowMs = toMs(at('07:00'));
const snapshotFrom = async (feed) => snapshotOf(await timetableOf(feed), [], nowMs);
const feedOf = (trips, row, period) =>
  Object.entries(trips).reduce((feed, [id, calls]) => feed.trip(id, calls, row), new GtfsFeed(period));

/** A journey along the whole of the feed's first trips, seated throughout. */
async function journeyIn(feed, { tripCount = 1, date = TEST_DAY } = {}) {
  const snapshot = await snapshotFrom(feed);
  const { firstCall } = snapshot.plan.trips;
  const parts = Array.from({ length: tripCount }, (_, trip) => ({
    trip,
    day: dayOf(date),
    from: 0,
    to: firstCall[trip + 1] - firstCall[trip] - 1,
    staySeated: trip > 0,
  }));
  return assembleJourney(snapshot, parts, {}, nowMs);
}

const usual = feedOf({ IC215: 'A 08:00, B 08:30, C 09:00' });
const saved = await journeyIn(usual);

describe('after an import', () => {
  const refreshed = async (feed, journey = saved) => refreshJourney(await snapshotFrom(feed), journey, nowMs);

  test.each([
    ['has another id', { new: 'A 08:00, C 09:00' }, 'new', undefined],
    ['is 10 minutes later', { new: 'A 08:10, C 09:10' }, 'new', 'retimed'],
    ['is the nearest of several', { IC215: 'A 08:06, C 09:06', near: 'A 07:58, C 08:58' }, 'near', 'retimed'],
    ['arrives 11 minutes later', { IC215: 'A 08:00, C 09:11' }, 'IC215', 'gone'],
    ['ends early', { IC215: 'A 08:00, B 08:30' }, 'IC215', 'gone'],
    ['no longer picks up there', { IC215: 'Z 07:00, A 08:00 no-board, C 09:00' }, 'IC215', 'gone'],
    ['belongs to the service day before', { new: 'A 32:00, C 33:00' }, 'new', undefined],
  ])('a saved train that %s', async (_name, trips, tripId, change) => {
    const [leg] = (await refreshed(feedOf(trips))).legs;
    expect([leg.tripId, leg.timetableChange?.kind]).toEqual([tripId, change]);
  });

  test('the train number breaks a tie', async () => {
    const feed = feedOf({ IC215: 'A 08:00, C 09:00' }, { trip_short_name: 7 }).trip('x', 'A 08:00, C 09:00', {
      trip_short_name: 215,
    });
    expect((await refreshed(feed)).legs[0].tripId).toBe('x');
  });

  test('a train past the end of the timetable is unknown, not gone', async () => {
    const { legs, status } = await refreshed(
      feedOf({ other: 'A 12:00, C 13:00' }, {}, { until: '2026-06-09' }),
    );
    expect([status, legs[0].timetableChange]).toEqual(['normal', undefined]);
  });

  test('a train is found however the feed cuts it into trips', async () => {
    const cut = feedOf(
      { west: 'A 08:00, B 08:30 no-board no-alight', east: 'B 08:30 no-board no-alight, C 09:00' },
      { block_id: 1 },
    );
    const split = await refreshed(cut);
    expect(split.legs).toEqual((await journeyIn(cut, { tripCount: 2 })).legs);
    expect(ridesOf(split)).toMatchObject([{ stops: [], cancelled: false, timetableChange: undefined }]);
    expect(await refreshed(usual, split)).toEqual(saved);
  });
});

describe('on another day', () => {
  test('a journey keeps its local times across a change of the clocks, walks included', async () => {
    const [ride] = saved.legs;
    const walk = {
      kind: 'walk',
      fromPlace: ride.fromPlace,
      toPlace: ride.fromPlace,
      plannedDep: at('07:50'),
      plannedArr: at('08:00'),
    };
    const moved = journeyDaysLater(
      await snapshotFrom(usual),
      { ...saved, legs: [walk, ride] },
      daysBetween(TEST_DAY, '2026-10-25'),
      nowMs,
    );
    expect(moved).toMatchObject({
      plannedDeparture: '2026-10-25T06:50:00Z',
      plannedArrival: '2026-10-25T08:00:00Z',
    });
  });

  test('the day is that of the departure, not of the service', async () => {
    const night = feedOf({ owl: 'A 24:30, C 25:00' });
    const { legs } = journeyDaysLater(await snapshotFrom(night), await journeyIn(night), 4, nowMs);
    expect(legs).toMatchObject([{ serviceDate: '2026-06-14', plannedDep: at('00:30', '2026-06-15') }]);
  });

  test('neither a retiming nor a day without the train is carried on', async () => {
    let journey = saved;
    const changes = [];
    for (const calls of ['A 08:08, C 09:08', 'A 08:16, C 09:16', 'A 08:00, C 09:00']) {
      journey = journeyDaysLater(await snapshotFrom(feedOf({ IC215: calls })), journey, 1, nowMs);
      changes.push([journey.status, journey.legs[0].timetableChange?.kind]);
    }
    expect(changes).toEqual([
      ['normal', 'retimed'],
      ['cancelled', 'gone'],
      ['normal', undefined],
    ]);
  });

  test('it is the journey that a search on that day would give', async () => {
    const moved = journeyDaysLater(await snapshotFrom(usual), saved, 7, nowMs);
    const { id, legs } = await journeyIn(usual, { date: '2026-06-17' });
    expect([moved.id, Journey.parse(moved).legs]).toEqual([id, legs]);
  });
});
