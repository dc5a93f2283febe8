import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { cancelled, delayed, runUpdate } from '@perron/dev/feeds/live-message';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { stationPlace } from '@perron/domain/station';
import { newsFor } from '@perron/domain/trip-news';
import { expect, test } from 'vitest';
import { planPage } from '../../planning/page';
import { keysOf, outlineOf } from '../../saved-trips/outline';
import { observe } from '../check';
import { pushText } from '../push-text';
import { findWayOn } from '../way-on';

const plan = await timetableOf(
  new GtfsFeed()
    .station('London', { stop_timezone: 'Europe/London' })
    .station('Harbour', { stop_lat: 53, stop_lon: 6 })
    .station('Quay', { stop_lat: 53.003, stop_lon: 6 })
    .trip('ES1', 'Alder 08:00, London 12:00')
    .trip('S1', 'Elm 07:30, Birch 07:45')
    .trip('S2', 'Birch 08:00, Harbour 08:30, Quay 08:32'),
);
const walking = {
  from: async (_origin, targets) => targets.map(() => ({ distanceM: 450, trace: () => ({}) })),
};
const place = (id) => stationPlace(plan.stations.find((station) => station.id === id));

async function planned(from, to, entities = []) {
  const query = { from, to, dateTime: at('07:30'), mode: 'depart' };
  const surroundings = { walking, nowMs: Date.parse(at('07:00')), languages: [] };
  const { journeys } = await planPage(snapshotOf(plan, entities, at('07:00')), query, surroundings);
  return { query, journey: journeys[0] };
}

async function textFor(from, to, live, { now = '07:00', told = {}, language = 'en' } = {}) {
  const saved = await planned(place(from), place(to));
  const check = { snapshot: snapshotOf(plan, [live].flat(), at(now)), nowMs: Date.parse(at(now)) };
  const { sighting } = observe(check, outlineOf(saved.journey));
  const { news } = newsFor(sighting, told, { thresholdMin: 5, watched: true });
  return pushText(check, sighting, news, await findWayOn(check, walking, saved), language).text;
}

test("each time is in its station's zone", async () => {
  expect(await textFor('Alder', 'London', delayed('ES1', 10), { language: 'nl' })).toBe(
    '08:00 naar London heeft 10 min vertraging en vertrekt om 08:10. Je bent om 11:10 in London.',
  );
});

test('a delay that is over says so', async () => {
  expect(await textFor('Birch', 'Harbour', delayed('S2', 1), { told: { delayMin: 11 } })).toBe(
    '08:00 to Harbour is on time and leaves at 08:01. You reach Harbour at 08:31.',
  );
});

test('a way out on another day names that day', async () => {
  expect(await textFor('Alder', 'London', cancelled('ES1'))).toBe(
    '08:00 to London is cancelled. Take the 08:00 on Thu 11 Jun instead, arriving 11:00.',
  );
});

test('news of the first train still says that the second is cancelled', async () => {
  const live = [delayed('S1', 6), cancelled('S2')];
  expect(await textFor('Elm', 'Harbour', live, { told: { cancelled: [1] } })).toMatch(
    /^07:30 to Birch is 6 min late and leaves at 07:36\. 08:00 from Birch to Harbour is cancelled\. Take the /,
  );
});

test('a traveller whose train no longer stops is told where to get off', async () => {
  const skipping = runUpdate({ tripId: 'S2', calls: [{ sequence: 2, state: 'SKIPPED' }] });
  expect(await textFor('Birch', 'Harbour', skipping, { now: '08:10' })).toMatch(
    /Get off at Quay instead, arriving 08:3\d\.$/,
  );
});

test('journeys on the same trains are checked as one, whatever their walks and live data', async () => {
  const home = { ...place('Birch'), type: 'address', label: '1 Mill Lane', stationId: undefined };
  const [direct, fromHome] = [
    await planned(place('Birch'), place('Harbour')),
    await planned({ ...home, lat: home.lat + 0.003 }, place('Harbour'), [delayed('S2', 7)]),
  ].map(({ journey }) => keysOf(JSON.parse(JSON.stringify(journey))));
  expect(fromHome).toEqual({ ...direct, walkBeforeMs: 360_000 });
});
