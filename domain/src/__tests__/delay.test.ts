import { expect, test } from 'vitest';
import { delayMinutes, punctuality } from '../delay';

test.each([
  [undefined, undefined, 'unknown'],
  ['07:58:00', 0, 'on_time'],
  ['08:01:59', 1, 'on_time'],
  ['08:02:59', 2, 'slightly_late'],
  ['08:03:00', 3, 'late'],
])('the 08:00 expected at %s is %s minutes late: %s', (expected, minutes, word) => {
  const delay = delayMinutes('2026-06-10T08:00:00Z', expected && `2026-06-10T${expected}Z`);
  expect([delay, punctuality(delay)]).toEqual([minutes, word]);
});
