import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { cancelled, delayed, runUpdate } from '@perron/dev/feeds/live-message';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { Journey } from '@perron/domain/journey';
import { journeyArrivalMs, ridesOf } from '@perron/domain/journey-state';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findRun } from '../../live/find-run';
import { assembleJourney } from '../describe';
import { feedWordOn, lastKnownJourney } from '../last-known';
import { refreshJourney } from '../refresh';

const nowMs = Date.parse(at('07:00'));
const FIRST = 'Alder/4 08:00, Birch 08:20, Cedar/1 08:40';
const network = (period = {}) => new GtfsFeed(period).trip('S1', 'Cedar/2 08:46, Dune 09:10');
const plan = await timetableOf(
  network()
    .trip('IC1', FIRST)
    .trip('twin1', 'Alder 12:00, Birch 12:20')
    .trip('twin2', 'Alder 12:00, Birch 12:20')
    .trip('RE1', 'Elm 10:00, Fir 10:20', { block_id: 'through' })
    .trip('RE2', 'Fir 10:22, Border 10:30 no-board no-alight', { block_id: 'through' })
    .trip('RE3', 'Border 10:30 no-board no-alight, Gorse 11:00', { block_id: 'through' }),
);

const home = { type: 'address', label: 'Home', lat: 52, lon: 4.5 };
const walk = (from, until) => ({
  kind: 'walk',
  fromPlace: home,
  toPlace: home,
  plannedDep: at(from),
  plannedArr: at(until),
  distanceM: 500,
  cancelled: false,
});

/** Whole trips by id, with `+` before one that is reached by staying seated, and walks. */
function journeyOf(
  steps,
  { snapshot = snapshotOf(plan), options = {}, isAlternative = false, day = TEST_DAY } = {},
) {
  const parts = steps.map((step) => {
    if (typeof step !== 'string') return step;
    const run = findRun(snapshot, { tripId: step.replace('+', ''), serviceDate: day });
    return { trip: run.trip, day: run.day, from: 0, to: run.last, staySeated: step.startsWith('+') };
  });
  return Journey.parse(
    JSON.parse(JSON.stringify(assembleJourney(snapshot, parts, options, nowMs, isAlternative))),
  );
}

const refreshed = (journey, ...updates) => refreshJourney(snapshotOf(plan, updates), journey, nowMs);
const skips = (tripId, sequence) => runUpdate({ tripId, calls: [{ sequence, state: 'SKIPPED' }] });
const commute = journeyOf([walk('07:50', '08:00'), 'IC1', 'S1', walk('09:10', '09:15')]);

test('a refreshed journey is the one that a new search would give', () => {
  const snapshot = snapshotOf(plan, [delayed('IC1', 4), delayed('RE1', 9), skips('RE2', 1)]);
  for (const steps of [
    [walk('07:50', '08:00'), 'IC1', 'S1'],
    ['RE1', '+RE2', '+RE3'],
    [walk('08:00', '08:10')],
  ]) {
    expect(refreshJourney(snapshot, journeyOf(steps), nowMs)).toEqual(journeyOf(steps, { snapshot }));
    expect(refreshed(journeyOf(steps, { snapshot }))).toEqual(journeyOf(steps));
  }
});

test.each([
  [2.9, 'normal', 3, 'ok'],
  [3, 'delayed', 3, 'ok'],
  [3.5, 'delayed', 2, 'tight'],
  [6, 'delayed', 0, 'tight'],
  [6.5, 'delayed', -1, 'missed'],
])('%f minutes late, it is %s and its change of %i minutes is %s', (delayMin, status, minutes, state) => {
  expect(refreshed(commute, delayed('IC1', delayMin))).toMatchObject({
    id: commute.id,
    status,
    transfers: 1,
    changes: [{ stationId: 'Cedar', minutes, neededMin: 3, state }],
  });
});

test("a change keeps the traveller's own minimum", () => {
  const careful = journeyOf(['IC1', 'S1'], { options: { minTransferMin: 6 } });
  expect(refreshed(careful, delayed('IC1', 1)).changes).toMatchObject([{ neededMin: 6, state: 'tight' }]);
});

test.each([
  ['its train is cancelled', cancelled('S1'), 'cancelled'],
  ['its train is deleted', runUpdate({ tripId: 'S1', state: 'DELETED' }), 'cancelled'],
  ['its boarding is skipped', skips('IC1', 1), 'cancelled'],
  ['its alighting is skipped', skips('IC1', 3), 'cancelled'],
  ['a call on the way is skipped', skips('IC1', 2), 'normal'],
])('when %s', (_name, update, status) => {
  expect(refreshed(commute, update).status).toBe(status);
});

test('an alternative is one again once its delay has gone', () => {
  const late = refreshed(journeyOf(['IC1'], { isAlternative: true }), delayed('IC1', 5));
  expect([late.status, refreshed(late).status]).toEqual(['delayed', 'alternative']);
});

test('walks move with the rides that they lead to and from', () => {
  const { legs } = refreshed(commute, delayed('IC1', 2), delayed('S1', 10));
  expect(legs[0]).toMatchObject({
    plannedDep: at('07:50'),
    expectedDep: at('07:52'),
    expectedArr: at('08:02'),
  });
  expect(legs[3]).toMatchObject({ expectedDep: at('09:20'), expectedArr: at('09:25') });
});

describe('staying seated', () => {
  const through = journeyOf(['RE1', '+RE2', '+RE3']);

  test('is one ride without a change, which shows only the joins that are stops', () => {
    expect(through).toMatchObject({ transfers: 0, changes: [] });
    expect(ridesOf(through)).toMatchObject([
      {
        headsign: 'Gorse',
        toPlace: { label: 'Gorse' },
        stops: [{ name: 'Fir', plannedArr: at('10:20'), plannedDep: at('10:22') }],
      },
    ]);
  });

  test('survives a skipped join, but not a cancelled part', () => {
    const [ride] = ridesOf(refreshed(through, skips('RE1', 2), skips('RE2', 1)));
    expect(ride).toMatchObject({ cancelled: false, stops: [{ cancelled: true }] });
    expect(refreshed(through, cancelled('RE2')).status).toBe('cancelled');
  });
});

describe('the id', () => {
  test('differs for each round of an extra shuttle', () => {
    const calls = ['Alder/', 'Birch/', 'Alder/', 'Birch/'].map((stopId, index) => ({
      stopId,
      time: at(`08:${index}0`),
    }));
    const snapshot = snapshotOf(plan, [runUpdate({ tripId: 'shuttle', state: 'NEW', calls })]);
    const [{ trip, day }] = snapshot.overlay.values();
    const idFrom = (from) => assembleJourney(snapshot, [{ trip, day, from, to: from + 1 }], {}, nowMs).id;
    expect(idFrom(0)).not.toBe(idFrom(2));
  });

  test('is the same for the same trains under new trip ids', async () => {
    const snapshot = snapshotOf(await timetableOf(network().trip('renamed', FIRST)));
    expect(journeyOf(['renamed', 'S1'], { snapshot }).id).toBe(commute.id);
  });

  test('differs for another day, and for another train at the same times', () => {
    const ids = [journeyOf(['twin1']), journeyOf(['twin2']), journeyOf(['twin1'], { day: '2026-06-11' })].map(
      ({ id }) => id,
    );
    expect(new Set(ids).size).toBe(3);
  });
});

describe('after an import', () => {
  const against = async (feed, journey = commute) =>
    refreshJourney(snapshotOf(await timetableOf(feed)), journey, nowMs);

  test('a retimed ride remembers its first times and takes its walk along, until it is put back', async () => {
    const once = await against(network().trip('IC1', 'Alder 07:58, Cedar 08:38'));
    const twice = await against(network().trip('IC1', 'Alder 07:55, Cedar 08:38'), once);
    expect(twice).toMatchObject({ id: commute.id, plannedDeparture: at('07:45'), status: 'normal' });
    expect(twice.legs[1].timetableChange).toEqual({
      kind: 'retimed',
      formerDep: at('08:00'),
      formerArr: at('08:40'),
    });
    expect(refreshed(twice)).toEqual(commute);
  });

  test('a ride that is gone is cancelled, until it comes back', async () => {
    const gone = await against(network(), refreshed(commute, delayed('IC1', 2)));
    expect(gone.status).toBe('cancelled');
    expect(gone.legs[1]).toMatchObject({
      cancelled: true,
      timetableChange: { kind: 'gone' },
      expectedDep: undefined,
    });
    expect(refreshed(gone)).toEqual(commute);
  });

  test("a ride past the timetable's end is left as it was", async () => {
    expect(await against(network({ until: '2026-06-01' }))).toEqual(commute);
  });
});

test('an extra train is followed, and is cancelled if it is withdrawn before it leaves', () => {
  const extra = (time) =>
    runUpdate({
      tripId: 'extra',
      state: 'NEW',
      calls: [
        { stopId: 'Alder/', time: at(time) },
        { stopId: 'Birch/', time: at('08:25') },
      ],
    });
  const journey = journeyOf(['extra'], { snapshot: snapshotOf(plan, [extra('08:05')]) });
  expect(refreshed(journey, extra('08:09')).legs).toMatchObject([
    { tripId: 'extra', expectedDep: at('08:09') },
  ]);
  expect(refreshed(journey).legs).toMatchObject([{ tripId: 'extra', cancelled: true }]);
  expect(refreshJourney(snapshotOf(plan), journey, Date.parse(at('08:30'))).status).toBe('normal');
});

test('a stale feed still tells when the journey was last expected to arrive', () => {
  const stale = snapshotOf(plan, [delayed('S1', 30)], nowMs, at('06:50'));
  expect(journeyArrivalMs(refreshJourney(stale, commute, nowMs))).toBe(Date.parse(at('09:15')));
  expect(journeyArrivalMs(lastKnownJourney(stale, commute, nowMs))).toBe(Date.parse(at('09:45')));
});

test.each([
  ['speaks of the run', [delayed('IC1', 0)], '07:00', 'updated'],
  ['speaks only of others', [delayed('S1', 0)], '07:00', 'omitted'],
  ['is empty', [], '07:00', 'silent'],
  ['is stale', [delayed('IC1', 0), delayed('S1', 0)], '06:50', 'silent'],
  ['mostly matches nothing', [delayed('S1', 0), delayed('x', 0), delayed('y', 0)], '07:00', 'silent'],
])('a feed that %s', (_name, updates, sentAt, word) => {
  expect(feedWordOn(snapshotOf(plan, updates, nowMs, at(sentAt)), commute.legs[1])).toBe(word);
});

test('any journey that passes the schema can be refreshed, and then passes it again', () => {
  const instant = fc.constantFrom(
    at('08:03'),
    at('10:00'),
    '2026-06-10T08:00:00.5+02:00',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59Z',
  );
  const place = fc.constantFrom(home, commute.legs[1].fromPlace, commute.legs[1].toPlace, {
    ...home,
    stationId: '__proto__',
  });
  const changes = fc
    .record({
      plannedDep: instant,
      plannedArr: instant,
      expectedArr: instant,
      fromPlace: place,
      toPlace: place,
      serviceDate: fc.constantFrom('0000-01-01', '9999-12-31'),
      staySeated: fc.boolean(),
      extra: fc.boolean(),
      startTime: fc.constant('x'),
    })
    .chain((all) => fc.subarray(Object.entries(all), { maxLength: 3 }));
  const leg = fc
    .tuple(fc.constantFrom(...commute.legs, ...journeyOf(['RE1', '+RE2', '+RE3']).legs), changes)
    .map(([sound, changed]) => ({ ...sound, ...Object.fromEntries(changed) }));
  const snapshot = snapshotOf(plan, [delayed('IC1', 5), delayed('RE1', 5)]);
  fc.assert(
    fc.property(fc.array(leg, { minLength: 1, maxLength: 5 }), (legs) => {
      const fresh = refreshJourney(snapshot, Journey.parse({ ...commute, legs }), nowMs);
      expect(Journey.parse(fresh).id).toBe(commute.id);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
