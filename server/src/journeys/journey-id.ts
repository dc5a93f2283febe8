import { hash } from 'node:crypto';
import type { Walk } from '@perron/domain/journey';
import type { RunView } from '../live/run-view';
import type { RunSpan } from '../live/snapshot';
import { runsOn } from '../timetable/calendar';
import { callsAt, placeOfStop } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';

/** Whether another train leaves that station at the same time, and also arrives somewhere when this one does. */
function hasTwin(plan: Timetable, { planned }: RunView, { trip, day, from, to }: RunSpan): boolean {
  const [station, time] = [plan.stops.station[planned.stop[from]], planned.departure[from]];
  if (station < 0) return false;
  return callsAt(plan, station, time, time).some((call) => {
    const other = plan.calls.trip[call];
    if (other === trip || !runsOn(plan, other, day)) return false;
    return plan.calls.arrival
      .subarray(call + 1, plan.trips.firstCall[other + 1])
      .includes(planned.arrival[to]);
  });
}

const earlierVisits = ({ stops: { place } }: Timetable, stops: Int32Array, position: number) =>
  stops.subarray(0, position).filter((stop) => place[stop] === place[stops[position]]).length;

/** A mark for each call before it at the same place and time, since live data may skip one and not the other. */
function repeats({ stops: { place } }: Timetable, stops: Int32Array, times: Int32Array, position: number) {
  let marks = '';
  for (let before = position - 1; before >= 0 && times[before] === times[position]; before--) {
    if (place[stops[before]] === place[stops[position]]) marks += '+';
  }
  return marks;
}

/** Trip ids change with each import, so a ride is known by its stations and times wherever those suffice. */
export function rideKey(plan: Timetable, view: RunView, span: RunSpan): string {
  const { stop, arrival, departure } = view.planned;
  const ends = `${span.day}\t${placeOfStop(plan, stop[span.from]).id}\t${placeOfStop(plan, stop[span.to]).id}`;
  const extra = view.live?.extra;
  // The planned times of an extra train may move with each message.
  if (extra && !extra.isReplacement) {
    const visits = [span.from, span.to].map((position) => earlierVisits(plan, stop, position));
    return [ends, extra.tripId, extra.startTime, ...visits].join('\t');
  }
  const leaves = `${departure[span.from]}${repeats(plan, stop, departure, span.from)}`;
  const arrives = `${arrival[span.to]}${repeats(plan, stop, arrival, span.to)}`;
  return `${ends}\t${leaves}\t${arrives}\t${hasTwin(plan, view, span) ? view.train.tripId : ''}`;
}

export const walkKey = ({ fromPlace, toPlace, plannedDep }: Walk) =>
  [fromPlace.lat, fromPlace.lon, toPlace.lat, toPlace.lon, plannedDep].join('\t');

export const journeyId = (keys: string[]) => hash('sha256', keys.join('\n'), 'base64url').slice(0, 22);
