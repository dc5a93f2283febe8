import type { Feed } from '../../gtfs/read-feed';
import type { Stop } from '../../gtfs/stops';
import type { PlanStation, Spot, Timetable } from '../timetable';
import { gatherStations } from './gather-stations';
import { isClose, nameKey, namesakeFinder } from './namesakes';

/** An id that a station has had, with the id, name and position of the station that it last led to. */
export interface KnownStation extends Spot {
  stationId: string;
}

/** The stations of all files. Each id leads to one of them, and the newest file has the first say. */
class StationRegister {
  readonly stations: PlanStation[] = [];
  readonly #byId = new Map<string, PlanStation>();

  /** Gives the station that each of a file's stations is, which a newer file may have under another id. */
  addFile(gathered: { station: PlanStation; ids: string[] }[], file: number): PlanStation[] {
    const findNamesake = namesakeFinder(this.stations);
    return gathered.map(({ station, ids }) => {
      const known = this.#holderOf(station.id, station) ?? findNamesake(station);
      if (!known) {
        if (this.#byId.has(station.id)) station.id = `${station.id}~${file}`;
        this.#byId.set(station.id, station);
        this.stations.push(station);
      }
      for (const id of ids) this.#lead(id, known ?? station);
      return known ?? station;
    });
  }

  addHistory(history: KnownStation[]): void {
    const findNamesake = namesakeFinder(this.stations);
    const successors = history.map((known) => this.#holderOf(known.stationId, known) ?? findNamesake(known));
    successors.forEach((station, index) => station && this.#lead(history[index].id, station));
    for (const { formerIds } of this.stations) formerIds?.sort();
  }

  /** Some publishers deal the same ids anew with every file, so an id counts only if name or position agree. */
  #holderOf(id: string, spot: Spot): PlanStation | undefined {
    const holder = this.#byId.get(id);
    return holder && (nameKey(holder) === nameKey(spot) || isClose(holder, spot)) ? holder : undefined;
  }

  #lead(id: string, station: PlanStation): void {
    if (this.#byId.has(id)) return;
    this.#byId.set(id, station);
    (station.formerIds ??= []).push(id);
  }
}

/** The plan's stations and stops, and for each feed the plan's index of each of its stops, or -1. */
export function buildPlaces(feeds: Feed[], history: KnownStation[]) {
  const register = new StationRegister();
  const gathered = feeds.map(gatherStations);
  const stationsByFile = gathered.map(({ stations }, file) => register.addFile(stations, file));
  register.addHistory(history);
  const { stations } = register;
  const passingPoints = [
    ...new Map(gathered.flatMap((file) => file.passingPoints.map(({ spot }) => [spot.id, spot]))).values(),
  ];
  const stationPlaces = new Map(stations.map((station, index) => [station, index]));
  const passedPlaces = new Map(passingPoints.map(({ id }, index) => [id, stations.length + index]));

  // Files share a stop that they describe alike.
  const entries = new Map<string, { stop: Stop; place: number; index: number }>();
  const stopIndexes = feeds.map((feed, file) => {
    const indexes = new Int32Array(feed.stops.length).fill(-1);
    const add = (stops: Stop[], place = -1) => {
      for (const stop of stops) {
        const key = [place, stop.stepFree, stop.platform, stop.id].join('\n');
        const entry = entries.get(key) ?? { stop, place, index: entries.size };
        entries.set(key, entry);
        indexes[stop.index] = entry.index;
      }
    };
    gathered[file].stations.forEach(({ stops }, index) =>
      add(stops, stationPlaces.get(stationsByFile[file][index])),
    );
    for (const { spot, stops } of gathered[file].passingPoints) add(stops, passedPlaces.get(spot.id));
    return indexes;
  });

  const listed = [...entries.values()];
  const stops: Timetable['stops'] = {
    ids: listed.map(({ stop }) => stop.id),
    station: Int32Array.from(listed, ({ place }) => (place < stations.length ? place : -1)),
    place: Int32Array.from(listed, ({ place }) => place),
    platforms: listed.map(({ stop }) => stop.platform),
    stepFree: Uint8Array.from(listed, ({ stop }) => stop.stepFree),
  };
  return { stations, passingPoints, stops, stopIndexes };
}
