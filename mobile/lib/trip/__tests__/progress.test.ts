import { at } from '@perron/dev-mobile/backend/sample-network';
import { toMs } from '@perron/domain/time';
import { progressOf, tappedPosition } from '../progress';

const call = (name, arr, dep, more = {}) => ({
  stationId: name,
  name,
  plannedArr: arr && at(arr),
  plannedDep: dep && at(dep),
  cancelled: false,
  ...more,
});
const [alder, birch, harbour] = [
  call('Alder', undefined, '08:00'),
  call('Birch', '08:18', '08:20'),
  call('Harbour', '08:40'),
];

function where(calls, time, seconds = 0) {
  const progress = progressOf(calls, toMs(at(time)) + seconds * 1000);
  return progress && `${progress.state} ${progress.call.name}`;
}

test.each([
  ['07:00', 0, 'waiting Alder'],
  ['08:00', 59, 'waiting Alder'],
  ['08:01', 0, 'approaching Birch'],
  ['08:18', 0, 'standing Birch'],
  ['08:21', 0, 'approaching Harbour'],
  ['08:40', 0, 'arrived Harbour'],
  ['11:00', 0, 'arrived Harbour'],
])('at %s and %i s the train is %s', (time, seconds, expected) => {
  expect(where([alder, birch, harbour], time, seconds)).toBe(expected);
});

test('a late train has not arrived just because its last stop has no live time', () => {
  const late = { ...birch, expectedArr: at('08:48'), expectedDep: at('08:50') };
  expect(where([alder, late, harbour], '08:45')).toBe('approaching Birch');
});

test('a cancelled stop is never the next one, and a cancelled train is nowhere', () => {
  const skipped = (stop) => ({ ...stop, cancelled: true });
  expect(where([alder, skipped(birch), harbour], '08:10')).toBe('approaching Harbour');
  expect(where([skipped(alder), birch, harbour], '08:10')).toBe('waiting Birch');
  expect(where([alder, birch, skipped(harbour)], '08:30')).toBe('arrived Birch');
  expect(where([alder, birch, harbour].map(skipped), '08:10')).toBeUndefined();
});

test('of two calls at one station, the tapped time tells which is meant', () => {
  const loop = [alder, birch, call('Alder', '08:40')];
  expect(tappedPosition(loop, { stationId: 'Alder', plannedTime: at('08:40') })).toBe(2);
  expect(tappedPosition(loop, { stationId: 'Alder', plannedTime: at('08:00') })).toBe(0);
});
