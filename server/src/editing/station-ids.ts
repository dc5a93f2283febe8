import type { NamedStation } from '@perron/domain/editing';
import { Refusal } from '../http/refusal';
import { findStation } from '../timetable/lookup';
import type { PlanStation, Timetable } from '../timetable/timetable';

export function planStation(plan: Timetable, id: string): PlanStation | undefined {
  const index = findStation(plan, id);
  return index === undefined ? undefined : plan.stations[index];
}

/** What the timetable calls this station today. One that has gone keeps its last id and name. */
export const asOfToday = (plan: Timetable) => (station: NamedStation) => {
  const { id, name } = planStation(plan, station.id) ?? station;
  return { id, name };
};

/** Every id that this station's content may be stored under. */
export function idsOfStation(plan: Timetable, id: string): string[] {
  const station = planStation(plan, id);
  return station ? [station.id, ...(station.formerIds ?? [])] : [id];
}

/** A record may stay at a station that has gone, one of `kept`, but cannot be put there. */
export function chosenStation(plan: Timetable, id: string, path: string, kept: NamedStation[] = []) {
  const station = planStation(plan, id) ?? kept.find((each) => each.id === id);
  if (station) return { id: station.id, name: station.name };
  const message = 'The timetable has no such station';
  throw new Refusal('unknown_station', `${message}.`, { errors: [{ path, message }] });
}
