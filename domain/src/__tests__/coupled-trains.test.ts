import { expect, test } from 'vitest';
import { oncePerTrain } from '../coupled-trains';

const portion = (more = {}) => ({
  trainType: 'IC',
  routeName: 'IC 738',
  headsign: 'Harbour',
  plannedTime: '2026-06-10T08:00:00Z',
  cancelled: false,
  ...more,
});

test('portions that read alike share a row, which has all that is known of either', () => {
  const expectedTime = '2026-06-10T08:04:00Z';
  expect(oncePerTrain([portion({ platformPlanned: '3' }), portion({ expectedTime })])).toEqual([
    portion({ platformPlanned: '3', expectedTime }),
  ]);
});

test.each([
  ['leave at other times', {}, { plannedTime: '2026-06-10T08:30:00Z' }],
  ['come from other stations', { origin: 'Ivy' }, { origin: 'Larch' }],
  ['use other platforms', { platformPlanned: '3' }, { platformPlanned: '4' }],
  ['do not both run', {}, { cancelled: true }],
  ['have no number', { routeName: 'IC' }, { routeName: 'IC' }],
])('trains that %s keep their rows', (_name, first, second) => {
  expect(oncePerTrain([portion(first), portion(second)])).toHaveLength(2);
});
