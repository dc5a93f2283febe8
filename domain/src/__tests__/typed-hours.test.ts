import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OpeningHours } from '../opening-hours';
import { readClockTime, readDayHours, writeDayHours } from '../typed-hours';

test.each([
  ['9:00-17:30', '09:00-17:30'],
  ['09:00\u00a0–\u00a017:30', '09:00-17:30'],
  ['9.00 to 17.30', '09:00-17:30'],
  ['9h-17h30', '09:00-17:30'],
  ['0900-1730', '09:00-17:30'],
  ['09:00:00-17:30:00', '09:00-17:30'],
  ['9 AM - 5:30 p.m.', '09:00-17:30'],
  ['12am-12pm', '00:00-12:00'],
  ['9-17', '09:00-17:00'],
  ['22-2', '22:00-02:00'],
  ['7:00-1:00', '07:00-01:00'],
  ['6:00-24:00', '06:00-00:00'],
  ['7:00-12:00; 13:00-21:00', '07:00-12:00, 13:00-21:00'],
  ['7:00-12:00\n13:00-21:00', '07:00-12:00, 13:00-21:00'],
  ['0:00-24:00', '00:00-00:00'],
  ['All day', '00:00-00:00'],
  ['24h', '00:00-00:00'],
  [' Closed. ', 'closed'],
  ['', 'closed'],
])('reads %j', (typed, expected) => {
  expect(writeDayHours(readDayHours(typed))).toBe(expected);
});

test.each([
  '9-5',
  '1-5 pm',
  '9:00',
  '9:00-',
  '9:60-17:00',
  '9:00-25:00',
  '24:00-06:00',
  '9.5-17',
  '13pm-2pm',
  '9-12-17',
  'mornings',
])('does not guess at %j', (typed) => expect(readDayHours(typed)).toBeUndefined());

test('reads back whatever it writes, with or without leading zeros', () => {
  const time = fc
    .integer({ min: 0, max: 1439 })
    .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
  fc.assert(
    fc.property(fc.array(fc.record({ open: time, close: time }), { maxLength: 6 }), (spans) => {
      expect(readDayHours(writeDayHours(spans))).toEqual(spans);
      expect(readDayHours(writeDayHours(spans).replace(/0(\d:)/g, '$1'))).toEqual(spans);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any text gives valid hours or none', () => {
  const piece = fc.constantFrom(
    ...'0 9 12 24 30 59 60 : . - – , h am pm to closed ９ \0'.split(' '),
    ' ',
    '9:00',
    '-17:00',
  );
  const typed = fc.oneof(fc.string({ unit: piece, maxLength: 8 }), fc.string({ unit: 'binary' }));
  let understood = 0;
  fc.assert(
    fc.property(typed, (text) => {
      const time = readClockTime(text);
      const spans = [...(readDayHours(text) ?? []), ...(time ? [{ open: time, close: time }] : [])];
      understood += spans.length;
      for (const span of spans) OpeningHours.parse([{ day: 1, ...span }]);
    }),
    { seed: 2, numRuns: 5000 },
  );
  expect(understood).toBeGreaterThan(50);
});
