import { at, SAMPLE_DAY, SAMPLE_NOW, STATIONS } from '@perron/dev-mobile/backend/sample-network';
import { stationPlace } from '@perron/domain/station';
import { shiftDay, toMs } from '@perron/domain/time';
import { stationDirectory } from '../../stations/station-directory';
import { queryFromParams, queryParams } from '../query-params';
import { newestRoutes, searchAgain } from '../recent-searches';
import { checkSearch, withFavourite } from '../search';

const overseas = { ...STATIONS.elm, id: 'gb:STP/1 a', timeZone: 'Europe/London', formerIds: ['stp'] };
const stations = stationDirectory([...Object.values(STATIONS), overseas], 'en', 'Europe/Amsterdam');
const [alder, birch, london] = [STATIONS.alder, STATIONS.birch, overseas].map(stationPlace);
const door = { type: 'address', label: 'Quai d’Été 12, R&D = 100%', lat: -33.5, lon: 5.123456 };
const nowMs = toMs(SAMPLE_NOW);
const check = (search, atMs = nowMs) =>
  checkSearch({ from: alder, to: birch, mode: 'depart', ...search }, {}, stations, atMs);

describe('a search', () => {
  test.each([
    [
      { from: undefined, to: undefined },
      { from: 'from_missing', to: 'to_missing' },
    ],
    [{ to: alder }, { to: 'same_place' }],
    [{ from: door, to: { ...door, label: 'The same door' } }, { to: 'same_place' }],
    [{ from: london, to: { ...london, stationId: 'stp' } }, { to: 'same_place' }],
    [{ to: { ...birch, stationId: 'closed' } }, { to: 'unknown_station' }],
    [{ at: { day: shiftDay(SAMPLE_DAY, -1), time: '07:54' } }, { when: 'date_out_of_range' }],
    [{ at: { day: shiftDay(SAMPLE_DAY, 90), time: '07:56' } }, { when: 'date_out_of_range' }],
  ])('is refused: %j', (search, faults) => {
    expect(check(search)).toEqual({ faults });
  });

  test.each([-1, 90])('may be %i days from now', (days) => {
    expect(check({ at: { day: shiftDay(SAMPLE_DAY, days), time: '07:55' } }).faults).toEqual({});
  });

  test('for now still offers the train of this minute', () => {
    expect(check({}, nowMs + 40_000).query.dateTime).toBe(SAMPLE_NOW);
  });

  test('reads its time on the clock of the station that it is about', () => {
    const nine = { to: london, at: { day: SAMPLE_DAY, time: '09:00' } };
    expect(check(nine).query.dateTime).toBe(at('09:00'));
    expect(check({ ...nine, mode: 'arrive' }).query.dateTime).toBe(at('10:00'));
  });
});

test.each([
  [{}, { to: door }],
  [{ to: alder }, { from: door }],
  [{ from: alder, to: birch }, { to: door }],
  [
    { from: door, to: birch },
    { from: birch, to: door },
  ],
])('a favourite fills the field that makes sense', (search, expected) => {
  expect(withFavourite(search, door)).toEqual(expected);
});

describe('recent searches', () => {
  const recent = (to, more) => ({
    query: { from: alder, to, dateTime: SAMPLE_NOW, mode: 'depart', ...more },
    usedAt: SAMPLE_NOW,
  });

  test('hold each route once, and ten at most', () => {
    const dozen = Array.from({ length: 12 }, (_, lat) => recent({ ...door, lat }));
    const kept = newestRoutes([dozen[3], ...dozen]);
    expect(kept.map(({ query }) => query.to.lat)).toEqual([3, 0, 1, 2, 4, 5, 6, 7, 8, 9]);
  });

  test('keep their time only while it is ahead', () => {
    const byNoon = recent(birch, { mode: 'arrive', dateTime: at('12:00') });
    expect(searchAgain(byNoon, stations, nowMs)).toMatchObject({
      mode: 'arrive',
      at: { day: SAMPLE_DAY, time: '12:00' },
    });
    expect(searchAgain(byNoon, stations, toMs(at('12:01')))).toEqual({
      from: alder,
      to: birch,
      mode: 'depart',
    });
  });
});

describe('a link', () => {
  const options = {
    via: 'birch',
    minTransferMin: 10,
    maxTransfers: 0,
    walkSpeed: 3,
    stepFree: true,
    bike: true,
  };
  const query = { from: door, to: london, dateTime: SAMPLE_NOW, mode: 'arrive', options };

  test('carries the whole search', () => {
    expect(queryFromParams(queryParams(query), stations)).toEqual(query);
  });

  test('follows a station that was renumbered', () => {
    expect(queryFromParams({ ...queryParams(query), to: 'stp' }, stations).to).toEqual(london);
  });

  test.each([
    { to: 'nowhere' },
    { to: undefined },
    { from: '52,' },
    { from: '95,5' },
    { arrive: 'soon' },
    { maxTransfers: 'x' },
  ])('is refused with %j', (damage) => {
    expect(queryFromParams({ ...queryParams(query), ...damage }, stations)).toBeUndefined();
  });
});
