import { isRide, type Journey, type Leg, type Ride } from '@perron/domain/journey';
import { daysBetween, localDay, toMs } from '@perron/domain/time';
import type { Snapshot } from '../live/snapshot';
import { dateOf, dayOf, dayOrigin } from '../timetable/calendar';
import { findStation } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';
import { assembleJourney } from './describe';
import { journeyId } from './journey-id';
import { partsOf } from './locate';
import { refreshJourney } from './refresh';
import { anchorOf, movedBy } from './summary';

/** Between two service days' origins, which keeps local times across a change of the clocks. */
const shiftMs = (plan: Timetable, date: string, days: number) =>
  (dayOrigin(plan, dayOf(date) + days) - dayOrigin(plan, dayOf(date))) * 1000;

/** The ride as first planned, so that retimings do not add up, and with nothing of that day's live data. */
function rideDaysLater(plan: Timetable, ride: Ride, days: number): Ride {
  const { kind, tripId, startTime, routeName, trainType, headsign, fromPlace, toPlace, staySeated } = ride;
  const move = (instant: string) => movedBy(instant, shiftMs(plan, ride.serviceDate, days));
  const retimed = ride.timetableChange?.kind === 'retimed' ? ride.timetableChange : undefined;
  return {
    ...{ kind, tripId, startTime, routeName, trainType, headsign, fromPlace, toPlace, staySeated },
    serviceDate: dateOf(dayOf(ride.serviceDate) + days),
    plannedDep: move(retimed?.formerDep ?? ride.plannedDep),
    plannedArr: move(retimed?.formerArr ?? ride.plannedArr),
    cancelled: false,
    stops: ride.stops.map(({ stationId, name, plannedArr, plannedDep }) => ({
      stationId,
      name,
      plannedArr: plannedArr && move(plannedArr),
      plannedDep: plannedDep && move(plannedDep),
      cancelled: false,
    })),
  };
}

function departureDate(plan: Timetable, { legs, plannedDeparture }: Journey): string {
  const station = findStation(plan, legs.find(isRide)?.fromPlace.stationId ?? '');
  return localDay(plannedDeparture, station === undefined ? plan.timeZone : plan.stations[station].timeZone);
}

/** The same trains, leaving on another day. A train that does not run then is marked as gone. */
export function journeyOnDay(snapshot: Snapshot, journey: Journey, date: string, nowMs: number): Journey {
  const { plan } = snapshot;
  const formerDate = departureDate(plan, journey);
  const days = daysBetween(formerDate, date);
  const legs = journey.legs
    .map((leg) => (isRide(leg) ? rideDaysLater(plan, leg, days) : leg))
    .map((leg, index, moved): Leg => {
      if (isRide(leg)) return leg;
      const [before, after] = [journey.legs, moved].map((among) => anchorOf(among, index));
      const ms =
        before && after ? toMs(after.planned) - toMs(before.planned) : shiftMs(plan, formerDate, days);
      return { ...leg, plannedDep: movedBy(leg.plannedDep, ms), plannedArr: movedBy(leg.plannedArr, ms) };
    });

  const found = refreshJourney(snapshot, { ...journey, legs, alternative: false }, nowMs);
  const parts = partsOf(snapshot, found);
  const isWhole = parts.every((part) => part !== undefined);
  return {
    ...found,
    id: isWhole ? assembleJourney(snapshot, parts, {}, nowMs).id : journeyId([journey.id, date]),
  };
}
