import { nearest, type Point } from '@perron/domain/geo';
import { baseLanguage } from '@perron/domain/language';
import type { Credit } from '@perron/domain/network';
import { NamedPoint, PlaceList, PlaceQuery, PointQuery } from '@perron/domain/place';
import { stationName, stationPlace } from '@perron/domain/station';
import { stationMatcher } from '@perron/domain/station-search';
import type { Request } from 'express';
import type { Context, Feature } from '../feature';
import { callerLanguages } from '../http/caller';
import { endpoint } from '../http/endpoint';
import { perPlan } from '../timetable/per-plan';
import type { PlanStation } from '../timetable/timetable';
import { ImportedData } from './imported-data';
import { findPlaces } from './lookup';
import { placeAt } from './reverse';

interface PlacesFeature extends Feature {
  imported: ImportedData;
  /** One for each source of the imported places, so none means no addresses. Answers from memory. */
  credits: () => Credit[];
}

const AT_STATION_M = 300;

const indexStations = (stations: PlanStation[]) => ({
  stations,
  match: stationMatcher(stations),
  busiest: stations.toSorted((a, b) => b.dailyDepartures - a.dailyDepartures).at(0),
});

const stationsOf = perPlan((plan) => indexStations(plan.stations));

const nameFor = (request: Request, station: PlanStation) =>
  stationName(station, baseLanguage(callerLanguages(request)[0] ?? ''));

const coordinates = ({ lat, lon }: Point) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

export function placesFeature(context: Context): PlacesFeature {
  const { snapshots, log } = context;
  const imported = new ImportedData(context);
  const stationIndex = () => (snapshots.ready ? stationsOf(snapshots.current().plan) : indexStations([]));

  const search = endpoint(
    {
      method: 'get',
      path: '/v1/places',
      summary: 'Find stations, addresses and named places, best first',
      query: PlaceQuery,
      response: PlaceList,
    },
    async ({ query: { q, near }, request, response }) => {
      const index = stationIndex();
      const matches = await imported.read((db) => findPlaces(db, q, { near, hub: index.busiest }));
      // Stations come before places that are as sure as they are, but not before surer ones.
      const ranked = [
        ...index.match(q, { near }).map(({ station, doubt }) => ({
          place: { ...stationPlace(station), label: nameFor(request, station) },
          doubt,
        })),
        ...(matches ?? []).map(({ place, exact, doubt }) => ({
          place,
          doubt: exact ? 0 : doubt === 0 ? 1 : 2,
        })),
      ];
      response.vary('Accept-Language');
      return { places: ranked.sort((a, b) => a.doubt - b.doubt).map(({ place }) => place) };
    },
  );

  const reverse = endpoint(
    {
      method: 'get',
      path: '/v1/places/reverse',
      summary: 'Name a point on the map',
      query: PointQuery,
      response: NamedPoint,
    },
    async ({ query: point, request, response }): Promise<NamedPoint> => {
      response.vary('Accept-Language');
      const place = await imported.read((db) => placeAt(db, point));
      if (place) return { place: { ...place, ...point } };
      const station = nearest(stationIndex().stations, point, AT_STATION_M);
      if (station) return { place: { type: 'poi', label: nameFor(request, station), ...point } };
      return { place: { type: 'address', label: coordinates(point), ...point } };
    },
  );

  return {
    endpoints: [search, reverse],
    imported,
    credits: () => imported.credits,
    async start() {
      await imported.check();
      if (imported.credits.length === 0) log.info('No addresses are set up: run the import-places command');
    },
  };
}
