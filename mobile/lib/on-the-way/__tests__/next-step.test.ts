import { journeyOf, lateJourney, ride } from '@perron/dev-mobile/backend/sample-journeys';
import { at, STATIONS } from '@perron/dev-mobile/backend/sample-network';
import { nextStep } from '../next-step';

const walk = (dep: string, arr: string) => ({ kind: 'walk', plannedDep: at(dep), plannedArr: at(arr) });

// The IC is 7 minutes late: it leaves at 08:07, calls at Birch at 08:26 and reaches Harbour at 08:47.
const journey = journeyOf(
  [
    walk('07:57', '08:05'),
    ...lateJourney().legs,
    ride('S 7', STATIONS.harbour, '08:53', STATIONS.elm, '09:10'),
    walk('09:10', '09:16'),
  ],
  { changes: [{ stationId: 'harbour', minutes: 6, neededMin: 3, state: 'ok' }] },
);

test.each([
  ['07:30', '07:57', { kind: 'leave', ride: { routeName: 'IC 215' } }],
  ['08:06', '08:07', { kind: 'board', ride: { platformActual: '6' } }],
  ['08:25', '08:47', { kind: 'alight', nextStop: { name: 'Birch' }, onward: { change: { minutes: 6 } } }],
  ['08:30', '08:47', { kind: 'alight', nextStop: undefined, onward: { ride: { routeName: 'S 7' } } }],
  ['08:47', '08:53', { kind: 'change', ride: { routeName: 'S 7' } }],
  ['09:00', '09:10', { kind: 'alight', onward: undefined }],
  ['09:12', '09:16', { kind: 'walk' }],
])('at %s, the next thing is at %s', (now, due, step) => {
  expect(nextStep(journey, Date.parse(at(now)))).toMatchObject({ ...step, atMs: Date.parse(at(due)) });
});

test('a stop that the train skips is not the next stop', () => {
  const skipping = lateJourney();
  skipping.legs[0].stops[0].cancelled = true;
  expect(nextStep(skipping, Date.parse(at('08:10'))).nextStop).toBeUndefined();
});

test('there is nothing to do after arriving', () => {
  expect(nextStep(journey, Date.parse(at('09:16')))).toBeUndefined();
});
