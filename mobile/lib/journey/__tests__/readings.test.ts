import {
  changingJourney,
  journeyOf,
  lateJourney,
  ride,
  SAMPLE_QUERY,
} from '@perron/dev-mobile/backend/sample-journeys';
import { at, STATIONS } from '@perron/dev-mobile/backend/sample-network';
import { toMs } from '@perron/domain/time';
import { stationDirectory } from '../../stations/station-directory';
import { journeyAccess } from '../access';
import { detourQuery } from '../onward-searches';
import { countdownOf, durationMin, outlookOf } from '../outlook';

const { alder, birch, harbour } = STATIONS;
const direct = (more) => journeyOf([ride('IC 1', alder, '08:00', birch, '08:20', more)]);

test('a journey is on time only when that is known of every ride', () => {
  const onTime = direct({ expectedDep: at('08:00'), expectedArr: at('08:21') });
  expect(outlookOf(onTime)).toBe('on_time');
  expect(outlookOf(journeyOf([...onTime.legs, ride('S 2', birch, '08:30', harbour, '08:50')]))).toBe(
    'partly_known',
  );
  expect(outlookOf(direct())).toBe('unknown');
});

test.each([
  [{ expectedDep: at('08:00'), expectedArr: at('08:21') }, 20],
  [{ expectedDep: at('08:02'), expectedArr: at('08:30') }, 28],
  [{ expectedDep: at('08:30') }, 20],
])('the duration follows the times that are shown: %j', (live, minutes) => {
  expect(durationMin(direct(live))).toBe(minutes);
});

test('a late start shortens a journey whose connection has no live data', () => {
  const late = ride('IC 1', alder, '08:00', birch, '08:20', {
    expectedDep: at('08:05'),
    expectedArr: at('08:25'),
  });
  expect(durationMin(journeyOf([late, ride('S 2', birch, '08:33', harbour, '09:00')]))).toBe(55);
});

test.each([
  ['07:07', undefined],
  ['08:02', 5],
  ['08:07', 0],
  ['08:08', 'left'],
])('at %s the countdown to a train expected at 08:07 is %p', (time, expected) => {
  expect(countdownOf(lateJourney(7), toMs(at(time)))).toBe(expected);
});

test('a journey is step-free only when its trains and its stations are known to be', () => {
  const access = (journey, birchIs) =>
    journeyAccess(
      journey,
      'stepFree',
      stationDirectory([alder, { ...birch, stepFree: birchIs }], 'en', 'UTC'),
    );
  expect(access(direct({ stepFree: 'yes' }), 'yes')).toBe('yes');
  expect(access(direct({ stepFree: 'yes' }), 'unknown')).toBe('unknown');
  expect(access(direct(), 'yes')).toBe('unknown');
  expect(access(direct(), 'no')).toBe('no');
});

describe('the way around a cancelled second ride', () => {
  const planned = {
    query: { ...SAMPLE_QUERY, options: { via: 'birch', bike: true } },
    journey: changingJourney(),
  };

  test('starts at the origin before setting out', () => {
    expect(detourQuery(planned, 1, toMs(at('07:00')))).toEqual({ ...planned.query, dateTime: at('08:11') });
  });

  test('starts at the change once under way, without a via that is passed by then', () => {
    const { from, dateTime, options } = detourQuery(planned, 1, toMs(at('08:20')));
    expect([from.label, dateTime, options]).toEqual(['Birch', at('08:38'), { bike: true }]);
  });
});
