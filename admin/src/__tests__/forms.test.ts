import { expect, test } from 'vitest';
import { instantOf, toLocalTime } from '../disruptions/local-time';
import { rebase } from '../forms/rebase';
import { copyDay, weekInBrief } from '../shops/hours';

const ZONE = 'Europe/Amsterdam';

test('after a conflict my changes stay, and theirs fill the rest', () => {
  const opened = { name: 'Kiosk', category: 'Food', stations: ['A'] };
  const mine = { ...opened, name: 'Mine', stations: ['A'] };
  const theirs = { name: 'Theirs', category: 'Food', stations: ['A', 'B'] };
  expect(rebase(mine, opened, theirs)).toEqual({ name: 'Mine', category: 'Food', stations: ['A', 'B'] });
});

test('copying a day replaces the hours of the others', () => {
  const hours = [
    { day: 1, open: '07:00', close: '21:00' },
    { day: 2, open: '10:00', close: '11:00' },
    { day: 0, open: '00:00', close: '00:00' },
  ];
  expect(weekInBrief(copyDay(hours, 1, [1, 2, 3, 4, 5]))).toEqual([
    { days: 'Mon–Fri', hours: '07:00–21:00' },
    { days: 'Sat', hours: 'Closed' },
    { days: 'Sun', hours: 'All day' },
  ]);
});

test('a period is typed on the network’s clock, in summer and in winter', () => {
  expect(instantOf({ day: '2026-06-13', time: '1:30' }, ZONE)).toBe('2026-06-12T23:30:00Z');
  expect(instantOf({ day: '2026-12-13', time: '1:30' }, ZONE)).toBe('2026-12-13T00:30:00Z');
});

test('24:00 is the end of the typed day, not its start', () => {
  expect(instantOf({ day: '2026-06-13', time: '24:00' }, ZONE)).toBe('2026-06-13T22:00:00Z');
});

test('half a moment is not taken for none', () => {
  expect(instantOf({ day: '', time: '' }, ZONE)).toBeUndefined();
  expect(instantOf({ day: '2026-06-13', time: '' }, ZONE)).toBe('');
});

test.each(['2026-10-25T00:30:00Z', '2026-10-25T01:30:00Z'])(
  'saving leaves %s, in the repeated hour, as it was',
  (instant) => {
    expect(instantOf(toLocalTime(instant, ZONE), ZONE)).toBe(instant);
  },
);
