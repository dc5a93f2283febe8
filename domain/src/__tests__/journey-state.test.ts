import { describe, expect, test } from 'vitest';
import { affectsJourney, alongJourneys, disruptionTabs } from '../disruption-filter';
import { arrivalMs, journeyDelayMin, stagesOf, statusOf } from '../journey-state';

const at = (time) => `2026-06-10T${time}:00Z`;
const ms = (time) => Date.parse(at(time));

function ride(text, more = {}) {
  const [from, leaves, to, arrives] = text.split(' ');
  return {
    kind: 'train',
    fromPlace: { stationId: from, label: from },
    toPlace: { stationId: to, label: to },
    plannedDep: at(leaves),
    plannedArr: at(arrives),
    stops: [],
    cancelled: false,
    ...more,
  };
}

test("a journey's delay is the largest at a boarding or alighting still ahead, and unknown without live data", () => {
  const legs = [
    ride('Alder 08:00 Birch 08:30', { expectedDep: at('08:09'), expectedArr: at('08:34') }),
    ride('Birch 08:40 Cedar 09:00'),
  ];
  expect([undefined, ms('08:10'), ms('08:35')].map((nowMs) => journeyDelayMin({ legs }, nowMs))).toEqual([
    9,
    4,
    undefined,
  ]);
});

test('a ride without an expected arrival does not arrive before it leaves', () => {
  expect(arrivalMs(ride('Alder 08:00 Birch 08:10', { expectedDep: at('08:30') }))).toBe(ms('08:30'));
});

test('a cancelled bus comes before a delay, and a delay before being an alternative', () => {
  const late = ride('Alder 08:00 Birch 08:30', { expectedArr: at('08:33') });
  const bus = ride('Birch 08:40 Cedar 09:00', { kind: 'bus' });
  const status = (...legs) => statusOf({ legs }, true);
  expect([status(late, { ...bus, cancelled: true }), status(late, bus), status(bus)]).toEqual([
    'cancelled',
    'delayed',
    'alternative',
  ]);
});

test('a joined ride is retimed only if one of its own ends is', () => {
  const retimed = (dep, arr) => ({
    timetableChange: { kind: 'retimed', formerDep: at(dep), formerArr: at(arr) },
  });
  const change = (second) =>
    stagesOf({
      legs: [
        ride('Alder 08:00 Birch 08:30', retimed('08:00', '08:28')),
        ride('Birch 08:32 Cedar 09:00', { staySeated: true, ...second }),
      ],
    })[0].timetableChange;
  expect(change({})).toBeUndefined();
  expect(change(retimed('08:30', '08:58'))).toEqual(retimed('08:00', '08:58').timetableChange);
});

describe('disruptions', () => {
  const disruption = (id, kind, affectedStationIds, start, end) => ({
    id,
    kind,
    affectedStationIds,
    start: at(start),
    end: end && at(end),
  });
  const all = [
    disruption('fault', 'disruption', ['Dune'], '06:00'),
    disruption('notice', 'disruption', [], '06:00'),
    disruption('over', 'disruption', ['Dune'], '05:00', '06:00'),
    disruption('works', 'planned_work', ['Birch'], '06:00', '12:00'),
    disruption('tonight', 'planned_work', ['Cedar'], '22:00'),
  ];
  const ids = (some) => some.map(({ id }) => id).join(' ');
  const journey = { legs: [ride('Alder 08:00 Cedar 09:00', { stops: [{ stationId: 'Birch' }] })] };

  test('works in progress are on both tabs', () => {
    const { current, planned } = disruptionTabs(all, ms('07:00'));
    expect([ids(current), ids(planned)]).toEqual(['fault notice works', 'works tonight']);
  });

  test('the filter goes by every station called at, whatever the dates, and counts the notices it hides', () => {
    const { shown, hiddenNotices } = alongJourneys(all, [journey]);
    expect([ids(shown), hiddenNotices]).toEqual(['works tonight', 1]);
  });

  test('only those that also overlap in time affect the trip', () => {
    expect(ids(all.filter((each) => affectsJourney(each, journey)))).toBe('works');
    const periods = [
      { start: at('06:00'), end: at('07:30') },
      { start: at('08:45'), end: at('10:00') },
    ];
    expect(affectsJourney({ ...all[3], ...periods[0], periods }, journey)).toBe(true);
  });
});
