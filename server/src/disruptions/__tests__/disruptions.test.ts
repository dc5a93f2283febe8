import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { alert, delayed } from '@perron/dev/feeds/live-message';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { describe, expect, test } from 'vitest';
import { assembleJourney } from '../../journeys/describe';
import { seconds } from '../../live/__tests__/expected-times';
import { dayOf } from '../../timetable/calendar';
import { findTrips } from '../../timetable/lookup';
import { disruptionsOf } from '../affected';
import { listDisruptions } from '../list';

const plan = await timetableOf(
  new GtfsFeed()
    .trip('IC1', 'Alder 08:00, Birch/2 08:30, Elm 08:40 no-board no-alight, Cedar 09:00, Fir 09:30', {
      direction_id: 0,
    })
    .trip('RE1', 'Dune 08:00, Birch/3 08:35, Elm 09:00'),
);
const nowMs = Date.parse(at('07:00'));

const listed = (entities, languages = []) => listDisruptions(snapshotOf(plan, entities), languages, nowMs);
const only = (notice, languages = []) => listed([alert({ title: 'Notice', ...notice })], languages)[0];
const withFields = (fields) => ({
  alert: { ...alert({ title: 'Notice', about: [{ stopId: 'Birch' }] }).alert, ...fields },
});
const period = (start, end) => ({ start: seconds(at(start)), end: seconds(at(end)) });

test.each([
  [{ cause: 'TECHNICAL_PROBLEM', start: at('06:00') }, 'disruption'],
  [{}, 'disruption'],
  [{ cause: 'MAINTENANCE' }, 'planned_work'],
  [{ cause: 'CONSTRUCTION' }, 'planned_work'],
  [{ cause: 'STRIKE', start: at('22:00') }, 'planned_work'],
  [{ start: at('05:00'), end: at('07:00') }, undefined],
])('the kind of %j is %s', (notice, kind) => {
  expect(only(notice)?.kind).toBe(kind);
});

test.each([
  [[{ stopId: 'Birch/2' }, { stopId: 'Birch/3' }, { stopId: 'Cedar' }], 'Birch Cedar', 'Birch, Cedar'],
  [[{ routeId: 'RE' }], 'Dune Birch Elm', 'RE Dune – Elm'],
  [[{ trip: { tripId: 'IC1' } }], 'Alder Birch Cedar Fir', 'IC 1 Alder – Fir'],
  [[{ routeId: 'RE', stopId: 'Birch' }], 'Birch', 'RE: Birch'],
  [[{ stopId: 'Dune' }, { stopId: 'market' }], 'Dune', 'Dune'],
  [
    ['Alder', 'Birch', 'Cedar', 'Dune', 'Elm'].map((stopId) => ({ stopId })),
    'Alder Birch Cedar Dune Elm',
    'Alder, Birch, Cedar +2',
  ],
  [[{ agencyId: 'rail' }], '', ''],
  [[], '', ''],
])('an alert about %j is at "%s"', (about, stations, route) => {
  const disruption = only({ about });
  expect([disruption.affectedStationIds.join(' '), disruption.route]).toEqual([stations, route]);
});

test.each([
  { agencyId: 'city' },
  { routeId: 'city' },
  { stopId: 'market' },
  { trip: { tripId: 'unknown' } },
  { routeId: 'city', stopId: 'Birch' },
  { routeType: 0, stopId: 'Birch' },
])('one only about %j is dropped', (selector) => {
  expect(only({ about: [selector] })).toBeUndefined();
});

describe('its words', () => {
  test("are the reader's, else the agency's, else the untagged ones, else any", () => {
    expect(only({ title: { en: 'Storm', nl: 'Noodweer' } }, ['nl-BE']).title).toBe('Noodweer');
    expect(only({ title: { nl: 'Noodweer', '': 'Orkan', EN: 'Storm' } }, ['fr']).title).toBe('Storm');
    expect(only({ title: { nl: 'Noodweer', '': 'Orkan' } }, ['fr']).title).toBe('Orkan');
    expect(only({ title: { nl: 'Noodweer' } }, ['fr']).title).toBe('Noodweer');
  });

  test('name the cause, unless it is unknown', () => {
    expect(only({ cause: 'STRIKE' }, ['nl']).cause).toBe('Staking');
    expect(only({ cause: 'STRIKE', title: ' ' })).toMatchObject({ cause: 'Strike', title: 'Strike' });
    expect(only({ cause: 'OTHER_CAUSE' }).cause).toBe('');
    expect(listed([withFields({ causeDetail: { translation: [{ text: 'Swans' }] } })])[0].cause).toBe(
      'Swans',
    );
  });

  test('are tidied, and stay text', () => {
    const advice = ' Vol de c&acirc;bles\r\n \r\n\r\n<b>A&B</b> ?a=1&copy=2';
    expect(only({ advice }).advice).toBe('Vol de câbles\n\n<b>A&B</b> ?a=1&copy=2');
  });

  test('come once when the feed sends a copy for each language', () => {
    const copies = [{ en: 'Storm' }, { nl: 'Noodweer' }].map((title) => ({
      id: 'same',
      ...alert({ title }),
    }));
    const titles = listed([...copies, alert({ title: { fr: 'Grève' } })], ['nl']).map(({ title }) => title);
    expect(titles).toEqual(['Noodweer', 'Grève']);
  });
});

describe('its period', () => {
  test('is the first that has not ended, with the later ones beside it', () => {
    const activePeriod = [
      period('22:00', '23:00'),
      period('01:00', '02:00'),
      period('10:00', '11:00'),
      period('11:00', '12:00'),
    ];
    const [first, second] = [
      { start: at('10:00'), end: at('12:00') },
      { start: at('22:00'), end: at('23:00') },
    ];
    expect(listed([withFields({ activePeriod })])).toMatchObject([{ ...first, periods: [first, second] }]);
  });

  test('is when trains are hit, and it shows only while travellers are to be told', () => {
    const told = (from) =>
      listed([
        withFields({
          activePeriod: [period('01:00', '23:00')],
          impactPeriod: [period('20:00', '22:00')],
          communicationPeriod: [period(from, '22:00')],
        }),
      ]);
    expect(told('06:00')).toMatchObject([{ start: at('20:00'), end: at('22:00') }]);
    expect(told('12:00')).toEqual([]);
  });
});

test("its id comes from its content, not from the feed's id or order", () => {
  const about = [{ stopId: 'Alder' }, { stopId: 'Birch' }];
  const { id } = only({ about });
  const again = listed([
    { id: 'new', ...alert({ title: 'Notice', about: about.toReversed() }) },
    alert({ title: 'Notice', about }),
  ]);
  expect(again).toMatchObject([{ id }]);
  expect(only({ about, advice: 'Take the bus' }).id).not.toBe(id);
});

describe('a ride from Alder to Cedar', () => {
  function touching(snapshot) {
    const ride = { trip: findTrips(plan, 'IC1')[0], day: dayOf(TEST_DAY), from: 0, to: 3 };
    const journey = assembleJourney(snapshot, [ride], {}, nowMs);
    expect(journey.legs[0].disruptionIds ?? []).toEqual(journey.disruptionIds);
    return disruptionsOf(snapshot, [journey], [], nowMs);
  }
  const isAffected = (...entities) => touching(snapshotOf(plan, entities)).length > 0;

  test.each([
    [{ stopId: 'Birch/3' }, true],
    [{ stopId: 'Cedar' }, true],
    [{ stopId: 'Elm' }, false],
    [{ stopId: 'Fir' }, false],
    [{ routeId: 'IC' }, true],
    [{ routeId: 'RE' }, false],
    [{ routeId: 'IC', directionId: 0 }, true],
    [{ routeId: 'IC', directionId: 1 }, false],
    [{ agencyId: 'rail', routeId: 'IC', routeType: 2, stopId: 'Birch' }, true],
    [{ routeId: 'RE', stopId: 'Birch' }, false],
    [{ routeId: 'IC', stopId: 'Fir' }, false],
    [{ trip: { tripId: 'IC1', startDate: '20260610' } }, true],
    [{ trip: { tripId: 'IC1', startDate: '20260611' } }, false],
    [{ trip: { tripId: 'RE1' }, stopId: 'Birch' }, false],
    [{ agencyId: 'rail' }, false],
  ])('and an alert about %j: %s', (selector, expected) => {
    expect(isAffected(alert({ title: 'Notice', about: [selector] }))).toBe(expected);
  });

  test('is touched only while it is under way, its delay included', () => {
    const around = withFields({ activePeriod: [period('06:00', '08:00'), period('09:10', '10:00')] });
    expect([isAffected(around), isAffected(around, delayed('IC1', 15))]).toEqual([false, true]);
  });

  test('may not run when the effect is no service', () => {
    const closure = alert({ title: 'Closed', effect: 'NO_SERVICE', about: [{ routeId: 'IC' }] });
    expect(touching(snapshotOf(plan, [closure]))).toMatchObject([{ mayNotRun: true }]);
  });

  test("is touched by an editor's disruption as by a feed's", () => {
    const written = {
      ...only({}),
      id: 'written',
      affectedStationIds: ['Birch'],
      start: at('08:15'),
      alternativeTransport: 'Buses',
    };
    const ended = { ...written, id: 'ended', start: at('05:00'), end: at('06:00') };
    const snapshot = {
      ...snapshotOf(plan),
      editorial: { disruptions: [written, ended], stepFree: new Map() },
    };
    const shown = [{ id: 'written', kind: 'planned_work', route: 'Birch', alternativeTransport: 'Buses' }];
    expect(touching(snapshot)).toMatchObject(shown);
    expect(listDisruptions(snapshot, [], nowMs)).toMatchObject(shown);
  });
});
