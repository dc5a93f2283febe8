import type { Ride } from '@perron/domain/journey';
import type { Place } from '@perron/domain/place';
import { stationPlace } from '@perron/domain/station';
import type { RunView } from '../live/run-view';
import type { RunSpan } from '../live/snapshot';
import { placeOfStop } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';

/** At an end of a ride the traveller uses the door, or stays seated through a stop or where there is none. */
export type RideEnd = 'door' | 'seated' | 'unseen';

function placeAt(plan: Timetable, stop: number, end: RideEnd): Place {
  const station = plan.stops.station[stop];
  if (end !== 'unseen' && station >= 0) return stationPlace(plan.stations[station]);
  const { name, lat, lon } = placeOfStop(plan, stop);
  return { type: 'poi', label: name, lat, lon };
}

export function describeRide(
  plan: Timetable,
  view: RunView,
  { from, to }: RunSpan,
  start: RideEnd,
  end: RideEnd,
): Ride {
  const label = view.label(from);
  const leaving = start === 'unseen' ? undefined : view.platforms(from);
  const arriving = end === 'unseen' ? undefined : view.platforms(to);
  return {
    kind: label.kind,
    tripId: label.tripId,
    serviceDate: label.serviceDate,
    startTime: label.startTime,
    routeName: label.routeName,
    trainType: label.trainType,
    headsign: label.headsign,
    extra: label.extra,
    fromPlace: placeAt(plan, view.planned.stop[from], start),
    toPlace: placeAt(plan, view.planned.stop[to], end),
    plannedDep: view.plannedTime(from, 'departure'),
    expectedDep: view.expectedTime(from, 'departure'),
    plannedArr: view.plannedTime(to, 'arrival'),
    expectedArr: view.expectedTime(to, 'arrival'),
    platformPlanned: leaving?.platformPlanned,
    platformActual: leaving?.platformActual,
    arrivalPlatformPlanned: arriving?.platformPlanned,
    arrivalPlatformActual: arriving?.platformActual,
    cancelled:
      view.state !== 'running' ||
      (start === 'door' && view.isSkipped(from)) ||
      (end === 'door' && view.isSkipped(to)),
    stops: view.calls(from + 1, to - 1),
    stepFree: view.amenity('stepFree'),
    bike: view.amenity('bike'),
    staySeated: start !== 'door' || undefined,
    joinSkipped: (start === 'seated' && view.isSkipped(from)) || undefined,
    disruptionIds: undefined,
  };
}
