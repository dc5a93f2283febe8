import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { fileOf } from '@perron/dev/testing/timetable-of';
import { describe, expect, test } from 'vitest';
import { problemLine } from '../problems';
import { readFeed } from '../read-feed';
import { formatTime } from '../values';

const read = (feed, agencies) => readFeed(fileOf(feed).zip, { agencies });
const kinds = ({ trips }) => Object.fromEntries(trips.map(({ id, route }) => [id, route.kind]));
const departures = ({ trips: [trip], calls }) =>
  [...calls.departure.subarray(trip.firstCall, trip.endCall)].map(formatTime);

describe('which routes are kept', () => {
  function withRoutes(...routes) {
    const feed = new GtfsFeed().add('agency', { agency_id: 'city', agency_timezone: 'Europe/Amsterdam' });
    for (const [route_id, agency_id, route_type] of routes) {
      feed
        .add('routes', { route_id, agency_id, route_type })
        .trip(route_id, 'A 08:00, B 09:00', { route_id });
    }
    return feed;
  }
  const city = [
    ['tram', 'city', 900],
    ['metro', 'city', 1],
    ['trolley', 'city', 11],
  ];
  const mixed = withRoutes(
    ['express', 'rail', 101],
    ['replacement', 'rail', 714],
    ['ferry', 'rail', 4],
    ['odd', 'rail', 9999],
    ...city,
  );

  test('the railways with their buses, and the rest is counted', async () => {
    const feed = await read(mixed);
    expect(kinds(feed)).toEqual({ express: 'train', replacement: 'bus' });
    expect(feed.agencies.map(({ id }) => id)).toEqual(['rail']);
    expect(feed.report).toMatchObject({ omitted: { otherAgency: 3, otherMode: 2 }, problemCount: 0 });
  });

  test('everything, where no train runs', async () => {
    expect(kinds(await read(withRoutes(...city)))).toEqual({ tram: 'tram', metro: 'metro', trolley: 'bus' });
  });

  test('the agencies that the operator names', async () => {
    expect(Object.keys(kinds(await read(mixed, ['city'])))).toEqual(['tram', 'metro', 'trolley']);
    await expect(read(mixed, ['raill'])).rejects.toThrow(/GTFS_AGENCIES.*"rail", "city"/);
  });
});

describe('a broken trip is skipped and reported, and the rest loads', () => {
  const twoTrips = () =>
    new GtfsFeed().trip('bad', 'A 08:00, B 08:30, C 09:00').trip('good', 'A 10:00, C 11:00');

  test.each([
    ['stop_times', 1, { arrival_time: 'half past' }, 'stop_times.txt line 3: "half past" is not a time'],
    ['stop_times', 1, { arrival_time: '07:00:00' }, 'stop_times.txt line 3: the time goes back'],
    ['stop_times', 1, { departure_time: '08:29:00' }, 'stop_times.txt line 3: the time goes back'],
    ['stop_times', 2, { departure_time: '900:00:00' }, 'stop_times.txt line 4: this time is over 14 days'],
    ['stop_times', 2, { arrival_time: '', departure_time: '' }, 'stop_times.txt line 4: the first and last'],
    ['stop_times', 1, { stop_id: 'nowhere' }, 'stop_times.txt line 3: stop "nowhere"'],
    ['stop_times', 1, { stop_sequence: 1 }, 'stop_times.txt line 3: stop_sequence 1 is used twice'],
    ['stop_times', 1, { stop_sequence: '' }, 'stop_times.txt line 3: stop_sequence ""'],
    ['trips', 0, { route_id: 'none' }, 'trips.txt line 2: route "none"'],
    ['trips', 0, { service_id: 'none' }, 'trips.txt line 2: service "none"'],
  ])('%s row %i with %j', async (table, row, change, problem) => {
    const feed = twoTrips();
    Object.assign(feed.tables[table][row], change);
    const { trips, report } = await read(feed);
    expect(trips.map(({ id }) => id)).toEqual(['good']);
    expect(report.problems.map(problemLine)).toEqual([expect.stringContaining(problem)]);
  });

  test('a trip on demand is counted, and is no problem', async () => {
    const feed = twoTrips();
    Object.assign(feed.tables.stop_times[0], { stop_id: '', start_pickup_drop_off_window: '08:00:00' });
    expect((await read(feed)).report).toMatchObject({ trips: 1, omitted: { onDemand: 1 }, problemCount: 0 });
  });
});

test('stop times may come in any order, with gaps and repeated rows', async () => {
  const feed = new GtfsFeed().trip('one', 'A 08:00, B 08:30, C 09:00').trip('two', 'A 10:00, C 11:00');
  const [a, b, c, d, e] = feed.tables.stop_times;
  feed.tables.stop_times = [{ ...c, stop_sequence: '010' }, e, a, d, { ...b, stop_sequence: 9 }, a];
  expect(departures(await read(feed))).toEqual(['08:00:00', '08:30:00', '09:00:00']);
});

test('blank times are spread by distance', async () => {
  const feed = new GtfsFeed();
  Object.entries({ A: 52, B: 52.1, C: 52.3, D: 52.4 }).forEach(([id, stop_lat]) =>
    feed.station(id, { stop_lat, stop_lon: 5 }),
  );
  feed.trip('IC1', 'A 08:00, B 00:00, C 00:00, D 08:40');
  for (const row of feed.tables.stop_times.slice(1, 3))
    Object.assign(row, { arrival_time: '', departure_time: '' });
  expect(departures(await read(feed))).toEqual(['08:00:00', '08:10:00', '08:30:00', '08:40:00']);
});

test('a frequency that would fill the memory is refused', async () => {
  const calls = Array.from({ length: 50 }, (_, stop) => `S${stop} 08:00`).join();
  const feed = new GtfsFeed()
    .trip('S1', calls)
    .add('frequencies', { trip_id: 'S1', start_time: '0:00:00', end_time: '300:00:00', headway_secs: 1 });
  await expect(read(feed)).rejects.toThrow('over the limit of 40,000,000 stop times');
});

describe('where each station has one stop for trains and one for coaches', () => {
  function byMode(stationCount) {
    const along = (mode) =>
      Array.from({ length: stationCount }, (_, station) => `S${station}/${mode} 08:${10 + station}`).join();
    const feed = new GtfsFeed().trip('IC9', along('coach'));
    for (const number of [1, 2, 3, 4])
      feed.trip(`IC${number}`, along('train')).trip(`BUS${number}`, along('coach'));
    for (const stop of feed.tables.stops) stop.platform_code = '';
    return feed;
  }

  test('a trip of a rail route that keeps to the coach stops is a bus', async () => {
    expect(kinds(await read(byMode(20)))).toMatchObject({ IC9: 'bus', IC1: 'train', BUS1: 'bus' });
  });

  test('a few such stations prove nothing', async () => {
    expect(kinds(await read(byMode(3))).IC9).toBe('train');
  });
});
