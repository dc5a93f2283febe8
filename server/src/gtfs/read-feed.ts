import { baseLanguage } from '@perron/domain/language';
import type { Credit } from '@perron/domain/network';
import type { Reader } from '@zip.js/zip.js';
import { Archive, type Progress } from './archive';
import type { Calls } from './calls';
import { markCoaches } from './coaches';
import { groupBy } from './columns';
import { readFrequencies } from './frequencies';
import { digestsOf, type IdDigests } from './id-digests';
import { readPlatformOverrides, type PlatformOverrides } from './platform-overrides';
import { FeedError, problemLine, quoted, type Problem } from './problems';
import { creditFor, readPublishers } from './publishers';
import { readAgencies, readRoutes, type Agency, type Omission, type Route } from './routes';
import { periodOf, readServices, type Period, type Service } from './services';
import { readStopTimes } from './stop-times';
import { readStops, type Stop } from './stops';
import { readTransfers, type Transfer } from './transfers';
import { readTranslations, type Translator } from './translations';
import { assignServices, readTrips, type Trip } from './trips';
import { parseTimeZone } from './values';

export interface FeedReport {
  trips: number;
  omitted: Record<Omission, number>;
  problemCount: number;
  /** The first of each table. */
  problems: Problem[];
}

/** What is kept of one GTFS file, checked and with the format's quirks gone. */
export interface Feed extends Period {
  /** The one with the most trips first. */
  agencies: Agency[];
  timeZone: string;
  language: string;
  credits: Credit[];
  stops: Stop[];
  translate: Translator;
  services: Map<string, Service>;
  /** Also those without a trip. */
  routes: Route[];
  trips: Trip[];
  dropped: { routes: IdDigests; trips: IdDigests };
  calls: Calls;
  /** By `calls.headsign`. */
  headsigns: string[];
  platformOverrides: PlatformOverrides;
  transfers: Transfer[];
  report: FeedReport;
}

function busiestFirst(agencies: Agency[], trips: Trip[]): Agency[] {
  const tripsByAgency = groupBy(trips, ({ route }) => route.agencyId);
  const tripCount = ({ id }: Agency) => tripsByAgency.get(id)?.length ?? 0;
  const active = agencies.filter(tripCount).sort((a, b) => tripCount(b) - tripCount(a));
  return active.length > 0 ? active : agencies;
}

/** Throws a FeedError when the file is unusable. */
export async function readFeed(
  zip: Reader<unknown>,
  options: { agencies?: string[]; onProgress?: Progress },
): Promise<Feed> {
  const archive = await Archive.open(zip, options.onProgress);
  const { problems } = archive;
  const allAgencies = await readAgencies(archive);
  const routes = await readRoutes(archive, allAgencies, options.agencies);
  const stops = await readStops(archive);
  const trips = await readTrips(archive, routes);
  const { calls, headsigns } = await readStopTimes(archive, trips, stops);
  await readFrequencies(archive, trips);
  const platformOverrides = await readPlatformOverrides(archive, trips, stops, calls);
  const serviceIds = [...trips.kept.values()].map(({ serviceId }) => serviceId);
  const services = await readServices(archive, new Set([...serviceIds, ...platformOverrides.serviceIds]));
  assignServices(trips, services, problems);

  const kept = [...trips.kept.values()];
  const period = periodOf(new Set(kept.map(({ service }) => service)));
  const carriesAnyone = kept.some(({ firstCall, endCall }) =>
    calls.flags.subarray(firstCall, endCall).some(Boolean),
  );
  if (!period || !carriesAnyone) {
    const cause = problems.count > 0 ? ` The first problem is in ${problemLine(problems.listed[0])}` : '';
    throw new FeedError(`The file has no usable trip.${cause}`);
  }
  markCoaches(kept, calls, [...stops.values()]);
  const agencies = busiestFirst(allAgencies, kept);
  const timeZone = parseTimeZone(agencies[0].timeZone);
  if (!timeZone) {
    throw new FeedError(
      `agency.txt: ${quoted(agencies[0].timeZone)} is not a time zone such as Europe/Brussels.`,
    );
  }
  const { credits, language } = await readPublishers(archive);

  return {
    ...period,
    agencies,
    timeZone,
    language: baseLanguage(agencies[0].language || language || 'en'),
    credits: credits.length > 0 ? credits : agencies.map(({ name, url }) => creditFor(name, url)),
    stops: [...stops.values()],
    translate: await readTranslations(archive),
    services,
    routes: [...routes.values()].filter((route) => typeof route !== 'string'),
    trips: kept,
    dropped: {
      routes: digestsOf([...routes.keys()].filter((id) => typeof routes.get(id) === 'string')),
      trips: digestsOf(trips.omittedIds),
    },
    calls,
    headsigns,
    platformOverrides,
    transfers: await readTransfers(archive, trips, stops),
    report: {
      trips: kept.length,
      omitted: trips.omitted,
      problemCount: problems.count,
      problems: problems.listed,
    },
  };
}
