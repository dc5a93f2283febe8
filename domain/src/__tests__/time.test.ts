import { expect, test } from 'vitest';
import { clockTime, daysBetween, localDay, localMoment, shiftDay, toInstant, weekdayOf } from '../time';

const zone = 'Europe/Amsterdam';

test('reads clocks and days in the given zone', () => {
  expect(clockTime('2026-06-10T22:30:00Z', zone)).toBe('00:30');
  expect(localDay('2026-06-10T22:30:00Z', zone)).toBe('2026-06-11');
  expect(clockTime('2026-06-10T22:30:00Z', 'America/St_Johns')).toBe('20:00');
});

test('keeps a local time across a clock change', () => {
  expect(toInstant(localMoment('2027-03-27', '08:00', zone))).toBe('2027-03-27T07:00:00Z');
  expect(toInstant(localMoment('2027-03-28', '08:00', zone))).toBe('2027-03-28T06:00:00Z');
});

test('counts calendar days', () => {
  expect(shiftDay('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
  expect(weekdayOf('2027-03-28')).toBe(0);
});
