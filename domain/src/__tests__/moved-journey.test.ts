import { expect, test } from 'vitest';
import { movedToDay } from '../moved-journey';

const ZONE = 'Europe/Amsterdam';
const place = (stationId: string) => ({ stationId, label: stationId });
const leg = (kind: string, plannedDep: string, plannedArr: string, more = {}) => ({
  kind,
  fromPlace: place('Alder'),
  toPlace: place('Birch'),
  serviceDate: plannedDep.slice(0, 10),
  plannedDep,
  plannedArr,
  stops: [],
  ...more,
});
const journey = (legs, more = {}) => ({
  id: 'j',
  legs,
  plannedDeparture: legs[0].plannedDep,
  changes: [],
  ...more,
});

test('keeps its local times when the clocks go back', () => {
  const friday = journey([leg('train', '2026-10-23T06:00:30Z', '2026-10-23T06:40:00Z')]);
  expect(movedToDay(friday, '2026-10-26', ZONE)).toMatchObject({
    plannedDeparture: '2026-10-26T07:00:30Z',
    plannedArrival: '2026-10-26T07:40:00Z',
  });
});

test('a train after midnight keeps belonging to the service day before', () => {
  const night = journey([leg('train', '2026-10-23T22:30:00Z', '2026-10-23T23:00:00Z')]);
  expect(movedToDay(night, '2026-10-31', ZONE).legs[0].serviceDate).toBe('2026-10-30');
});

test('a night train stays the same train on the night that the clocks change', () => {
  const night = journey([
    leg('train', '2026-10-24T02:00:00Z', '2026-10-24T03:00:00Z', { serviceDate: '2026-10-23' }),
  ]);
  expect(movedToDay(night, '2026-10-25', ZONE).plannedDeparture).toBe('2026-10-25T02:00:00Z');
});

test("leaves behind that day's delay, cancellation, platform and retiming, with the walk that followed it", () => {
  const trouble = {
    cancelled: true,
    expectedArr: '2026-10-20T07:00:00Z',
    platformActual: '6',
    timetableChange: {
      kind: 'retimed',
      formerDep: '2026-10-20T06:00:00Z',
      formerArr: '2026-10-20T06:40:00Z',
    },
  };
  const legs = [
    leg('walk', '2026-10-20T05:55:00Z', '2026-10-20T06:05:00Z'),
    leg('train', '2026-10-20T06:05:00Z', '2026-10-20T06:45:00Z', trouble),
    leg('train', '2026-10-20T06:46:00Z', '2026-10-20T07:10:00Z'),
  ];
  const bad = journey(legs, {
    status: 'cancelled',
    changes: [{ neededMin: 3, minutes: -14, state: 'missed' }],
  });
  const moved = movedToDay(movedToDay(bad, '2026-10-21', ZONE), '2026-10-22', ZONE);

  expect(moved).toMatchObject({
    id: 'j@2026-10-22',
    status: 'normal',
    plannedDeparture: '2026-10-22T05:50:00Z',
    changes: [{ minutes: 6, state: 'ok' }],
  });
  expect(moved.legs[1]).toMatchObject({
    plannedDep: '2026-10-22T06:00:00Z',
    cancelled: false,
    expectedArr: undefined,
    platformActual: undefined,
    timetableChange: undefined,
  });
});
