import { TEST_DAY } from '@perron/dev/testing/test-day';
import { clockTime } from '@perron/domain/time';
import { findRun } from '../find-run';

const clock = (instant) => (instant ? clockTime(instant, 'Europe/Amsterdam') : '?');

export const seconds = (instant) => Date.parse(instant) / 1000;

export const callsOf = (snapshot, tripId, more = {}) =>
  findRun(snapshot, { tripId, serviceDate: TEST_DAY, ...more })?.calls();

/** "? 08:27-08:29 x 09:07": each call's expected times, `?` for none and `x` for a cancelled call. */
export const expectedTimes = (snapshot, tripId, more = {}) =>
  callsOf(snapshot, tripId, more)
    ?.map(({ expectedArr, expectedDep, cancelled }) =>
      cancelled
        ? 'x'
        : [...new Set([expectedArr ?? expectedDep, expectedDep ?? expectedArr])].map(clock).join('-'),
    )
    .join(' ');

/** A trip update with any of the format's fields, by default for the test day. */
export const tripUpdate = (trip, stopTimeUpdate = [], more = {}) => ({
  tripUpdate: { trip: { startDate: TEST_DAY.replaceAll('-', ''), ...trip }, stopTimeUpdate, ...more },
});
