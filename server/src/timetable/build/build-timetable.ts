import { groupBy, groupRows } from '../../gtfs/columns';
import { unionOf } from '../../gtfs/id-digests';
import type { Feed } from '../../gtfs/read-feed';
import { serviceRunsOn } from '../../gtfs/services';
import { daysServed } from '../calendar';
import { endOf, startOf } from '../lookup';
import type { Timetable } from '../timetable';
import { centralBounds } from './bounds';
import { buildContinuations } from './continuations';
import { buildNeighbours } from './neighbours';
import { buildPlaces, type KnownStation } from './places';
import { buildRuns } from './runs';
import { buildTransfers } from './transfers';

/** An older file keeps only the trips that run on a day which no newer file covers. */
function withoutSuperseded(feed: Feed, file: number, feeds: Feed[]): Feed {
  if (file === 0) return feed;
  const days = daysServed(feed, feeds.slice(0, file));
  const running = new Set(
    [...feed.services.values()].filter((service) => days.some((day) => serviceRunsOn(service, day))),
  );
  return { ...feed, trips: feed.trips.filter(({ service }) => running.has(service)) };
}

const firstOfEach = <T>(items: T[], keyOf: (item: T) => string) =>
  [...groupBy(items, keyOf).values()].map(([first]) => first);

const longestRunSeconds = (runs: Pick<Timetable, 'trips' | 'calls'>) =>
  runs.trips.ids.reduce((longest, _, trip) => Math.max(longest, endOf(runs, trip) - startOf(runs, trip)), 0);

/** One plan from these feeds, listed newest first. */
export function buildTimetable(whole: Feed[], version: string, history: KnownStation[]): Timetable {
  const feeds = whole.map(withoutSuperseded);
  const [newest] = feeds;
  const { stopIndexes, ...places } = buildPlaces(feeds, history);
  const { stations, stops } = places;
  const { tripIndexes, ...runs } = buildRuns({ feeds, stopIndexes, stops });
  const { calls } = runs;
  const draft = { ...places, ...runs, feeds, stopIndexes, tripIndexes };
  const transfers = buildTransfers(draft);
  const callStations = calls.stop.map((stop, call) => (calls.flags[call] === 0 ? -1 : stops.station[stop]));
  const agencies = feeds.flatMap((feed) => feed.agencies.map(({ id, name }) => ({ id, name })));
  const credits = feeds.flatMap((feed) => feed.credits);

  return {
    version,
    name: newest.agencies[0].name,
    language: newest.language,
    timeZone: newest.timeZone,
    credits: firstOfEach(credits, ({ name }) => name),
    agencies: firstOfEach(agencies, ({ id }) => id),
    files: feeds.map(({ firstDay, lastDay }) => ({ firstDay, lastDay })),
    firstDay: Math.min(...feeds.map(({ firstDay }) => firstDay)),
    lastDay: Math.max(...feeds.map(({ lastDay }) => lastDay)),
    latestTime: calls.departure.reduce((latest, time) => Math.max(latest, time), 0),
    longestRunSeconds: longestRunSeconds(runs),
    bounds: centralBounds(stations),
    ...places,
    ...runs,
    dropped: {
      routes: unionOf(feeds.map(({ dropped }) => dropped.routes)),
      trips: unionOf(feeds.map(({ dropped }) => dropped.trips)),
    },
    stationCalls: groupRows(callStations, stations.length, calls.departure),
    transfers,
    neighbours: buildNeighbours(stations, transfers.rules),
    continuations: buildContinuations(draft),
  };
}
