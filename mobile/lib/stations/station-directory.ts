import type { Place } from '@perron/domain/place';
import { stationName, type Station } from '@perron/domain/station';
import { stationSearch } from '@perron/domain/station-search';

type Search = ReturnType<typeof stationSearch<Station>>;

/** The stations as screens need them: by present or former id, in the app's language, with their clocks. */
export function stationDirectory(all: Station[], language: string, networkZone: string) {
  const stations = new Map<string | undefined, Station>();
  for (const station of all) for (const id of station.formerIds ?? []) stations.set(id, station);
  for (const station of all) stations.set(station.id, station);
  const translations = new Map(all.map(({ name, names }) => [name, names[language]]));
  let search: Search | undefined;

  function nameOf(id: string | undefined, otherwise: string) {
    const station = stations.get(id);
    return station ? stationName(station, language) : otherwise;
  }

  return {
    all,
    byId: (id: string | undefined) => stations.get(id),
    nameOf,
    /** For a name that comes without its station's id, such as a train's destination. */
    translated: (name: string) => translations.get(name) ?? name,
    placeName: (place: Place) => nameOf(place.stationId, place.label),
    /** With no station, the network's zone. */
    zoneOf: (id?: string) => stations.get(id)?.timeZone ?? networkZone,
    search: (...asked: Parameters<Search>) => (search ??= stationSearch(all))(...asked),
  };
}

export type StationDirectory = ReturnType<typeof stationDirectory>;
