import { expect, test } from 'vitest';
import { nextTravelDay } from '../repeats';

const WEDNESDAY = '2026-06-10';

test.each([
  ['starts on the day that it was saved for', { repeatDays: [1] }, '2026-06-01', WEDNESDAY],
  ['goes on to its next weekday', { repeatDays: [0, 3] }, '2026-06-11', '2026-06-14'],
  [
    'leaves out skipped days',
    { repeatDays: [3], skipDates: [WEDNESDAY, '2026-06-17'] },
    WEDNESDAY,
    '2026-06-24',
  ],
  [
    'rests through the last day of a pause',
    { repeatDays: [3, 4], pausedUntil: '2026-12-31' },
    WEDNESDAY,
    '2027-01-06',
  ],
  ['has no next day without weekdays', { repeatDays: [] }, WEDNESDAY, undefined],
])('a repeating trip %s', (_what, repetition, fromDay, expected) => {
  expect(nextTravelDay(repetition, WEDNESDAY, fromDay)).toBe(expected);
});
