import type { RideKind } from '@perron/domain/trip';
import type { Archive } from './archive';
import { kindOfRouteType } from './modes';
import { FeedError, quoted } from './problems';
import { parseCount } from './values';

export interface Agency {
  id: string;
  name: string;
  url: string;
  timeZone: string;
  language: string;
}

export interface Route {
  id: string;
  agencyId: string;
  type: number;
  kind: RideKind;
  shortName: string;
  longName: string;
}

/** Why trips are left out. */
export type Omission = 'otherAgency' | 'otherMode' | 'onDemand' | 'neverRuns' | 'broken';

export async function readAgencies(archive: Archive): Promise<Agency[]> {
  const agencies: Agency[] = [];
  await archive.read(
    {
      file: 'agency.txt',
      needs: ['agency_timezone'],
      may: ['agency_id', 'agency_name', 'agency_url', 'agency_lang'],
    },
    ({
      agency_id: id,
      agency_name: name,
      agency_url: url,
      agency_timezone: timeZone,
      agency_lang: language,
    }) => {
      agencies.push({ id, name, url, timeZone, language });
    },
  );
  if (agencies.length === 0) throw new FeedError('agency.txt names no agency.');
  return agencies;
}

/** Every route by its id, or why it is left out. Without `wanted`, the agencies that run trains are kept. */
export async function readRoutes(archive: Archive, agencies: Agency[], wanted?: string[]) {
  const routes = new Map<string, Route | Omission>();
  await archive.read(
    {
      file: 'routes.txt',
      needs: ['route_id', 'route_type'],
      may: ['agency_id', 'route_short_name', 'route_long_name'],
    },
    ({ route_id: id, route_type, agency_id, route_short_name: shortName, route_long_name: longName }) => {
      if (routes.has(id)) return `route ${quoted(id)} is listed twice. The first is used.`;
      const type = parseCount(route_type);
      if (Number.isNaN(type)) {
        routes.set(id, 'broken');
        return `route_type ${quoted(route_type)} is not a number. The trips of route ${quoted(id)} are skipped.`;
      }
      const kind = kindOfRouteType(type);
      routes.set(
        id,
        kind ? { id, agencyId: agency_id || agencies[0].id, type, kind, shortName, longName } : 'otherMode',
      );
    },
  );

  const rideable = [...routes.values()].filter((route) => typeof route !== 'string');
  const railways = rideable.filter(({ kind }) => kind === 'train').map(({ agencyId }) => agencyId);
  const kept = new Set(wanted?.length ? wanted : railways);
  if (kept.size === 0) return routes;
  if (!rideable.some(({ agencyId }) => kept.has(agencyId))) {
    const examples = agencies.slice(0, 10).map(({ id }) => quoted(id));
    throw new FeedError(
      `No route belongs to GTFS_AGENCIES. This file's agencies include ${examples.join(', ')}.`,
    );
  }
  for (const { id, agencyId } of rideable) if (!kept.has(agencyId)) routes.set(id, 'otherAgency');
  return routes;
}
