import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { MINUTE_MS, shiftDay, toMs } from '@perron/domain/time';
import { expect, test } from 'vitest';
import { judge } from '../check';

const EVE = shiftDay(TEST_DAY, -1);
const trip = { repetition: {}, day: TEST_DAY, planVersion: 'same', walkBeforeMs: 0, walkAfterMs: 0 };
const observation = {
  sighting: { timeZone: 'Europe/Amsterdam' },
  watchedFromMs: toMs(at('06:00')),
  updateArrival: () => toMs(at('08:30')),
};

test.each([
  ['15:00', at('19:00', EVE)],
  ['19:00', at('19:10', EVE)],
  ['21:52', at('21:58', EVE)],
  ['22:00', at('06:00')],
])("tomorrow's trip, looked at at %s, is next due at %s", (time, due) => {
  const check = {
    nowMs: toMs(at(time, EVE)),
    roundMs: 2 * MINUTE_MS,
    snapshot: { plan: { version: 'same' } },
  };
  expect(judge(check, observation, trip, {}).row.dueAtMs).toBe(toMs(due));
});
