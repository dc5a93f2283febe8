import {
  changingJourney,
  journeyOf,
  lateJourney,
  ride,
  SAMPLE_QUERY,
} from '@perron/dev-mobile/backend/sample-journeys';
import { at, NETWORK, SAMPLE_DAY, STATIONS } from '@perron/dev-mobile/backend/sample-network';
import { movedToDay } from '@perron/domain/moved-journey';
import { shiftDay } from '@perron/domain/time';
import { i18n } from '../../i18n';
import { arrangeTrips, isAtLimit, tripOnTheWay } from '../trip-list';
import { tripStatus } from '../trip-words';

const NOON = Date.parse(at('12:00'));
const inDays = (days: number, more = {}) => ({
  id: String(days),
  journey: movedToDay(lateJourney(), shiftDay(SAMPLE_DAY, days), NETWORK.timeZone),
  ...more,
});
const range = (from: number, count: number) => Array.from({ length: count }, (_, index) => from + index);

test('lists the next trip first, and keeps only the newest 20 expired ones', () => {
  const { coming, past, surplus } = arrangeTrips(
    range(-22, 25)
      .reverse()
      .map((days) => inDays(days)),
    NOON,
  );
  expect(coming.map(({ id }) => id)).toEqual(['1', '2']);
  expect(past.map(({ id }) => Number(id))).toEqual(range(-20, 21).reverse());
  expect(surplus.map(({ id }) => id)).toEqual(['-21', '-22']);
});

test("neither expired trips nor another account's count towards the 50, and a repeating one always does", () => {
  const trips = range(1, 49).map((days) => inDays(days));
  expect(isAtLimit([...trips, inDays(-1), inDays(1, { userId: 'bo' })], 'ada', NOON)).toBe(false);
  expect(isAtLimit([...trips, inDays(-9, { repeatDays: [0] })], 'ada', NOON)).toBe(true);
});

test('on the way, a cancelled trip yields only to another that goes to the same place', () => {
  const failed = { query: SAMPLE_QUERY, journey: { ...lateJourney(), status: 'cancelled' } };
  const next = { query: SAMPLE_QUERY, journey: changingJourney() };
  const elsewhere = { ...next, query: { ...SAMPLE_QUERY, to: SAMPLE_QUERY.from } };
  expect(tripOnTheWay([next, failed], Date.parse(at('07:55')))).toBe(next);
  expect(tripOnTheWay([elsewhere, failed], Date.parse(at('07:55')))).toBe(failed);
  expect(tripOnTheWay([next, failed], Date.parse(at('05:59')))).toBeUndefined();
});

const catchingUp = journeyOf([
  ride('IC 215', STATIONS.alder, '08:00', STATIONS.harbour, '08:40', {
    expectedDep: at('08:09'),
    expectedArr: at('08:41'),
  }),
]);

test.each([
  ['Delayed by 9 min', catchingUp, at('08:05')],
  ['On time', catchingUp, at('08:10')],
  ['No live data', changingJourney(), at('08:00')],
  ['Delayed by 7 min', lateJourney(), at('08:45')],
  ['Arrived', lateJourney(), at('08:39', '2027-05-12')],
  ['Expired', lateJourney(), at('08:41', '2027-05-12')],
])('a status counts only what is still ahead: %s', (label, journey, now) => {
  expect(tripStatus(i18n.t, { journey }, Date.parse(now)).label).toBe(label);
});
