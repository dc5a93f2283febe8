import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatTime, parseDate, parseTime } from '../values';

const seeded = { seed: 7, numRuns: 2000 };

test.each([
  ['08:05:30', 29_130],
  ['8:05:30', 29_130],
  ['8:05', 29_100],
  ['25:10:00', 90_600],
  ['100:00:00', 360_000],
])('%s is %i seconds into the service day', (text, seconds) => {
  expect(parseTime(text)).toBe(seconds);
});

test.each([
  '',
  '8',
  '8.05',
  '08:60:00',
  '08:00:60',
  '-1:00:00',
  '8:5:0',
  '8:00:00 PM',
  '0.3333',
  '1e1:00:00',
])('%j is no time', (text) => expect(parseTime(text)).toBeNaN());

test('every time reads back as it was written', () => {
  fc.assert(
    fc.property(fc.nat(14 * 86_400), (seconds) => parseTime(formatTime(seconds)) === seconds),
    seeded,
  );
});

test('a mangled time is refused, or means just what its digits say', () => {
  const mangled = fc
    .tuple(
      fc.nat(200_000).map(formatTime),
      fc.nat(8),
      fc.nat(3),
      fc.string({ unit: fc.constantFrom(...'069:.- e٣\n'), maxLength: 2 }),
    )
    .map(([time, at, cut, noise]) => time.slice(0, at) + noise + time.slice(at + cut));
  fc.assert(
    fc.property(mangled, (text) => {
      const seconds = parseTime(text);
      if (Number.isNaN(seconds)) return;
      const [hours, minutes, rest = '00'] = text.split(':');
      expect(text).toMatch(/^[\d:]+$/);
      expect(formatTime(seconds)).toBe(`${String(Number(hours)).padStart(2, '0')}:${minutes}:${rest}`);
    }),
    seeded,
  );
});

test('a date must exist, and start with its year', () => {
  expect(['19700102', '1970-01-02', '20240229'].map(parseDate)).toEqual([1, 1, 19_782]);
  expect(['20260229', '20261301', '20260100', '01/02/2026', '260610'].map(parseDate)).toEqual(
    Array(5).fill(NaN),
  );
});
