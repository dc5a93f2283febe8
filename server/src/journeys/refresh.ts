import { isRide, type Journey, type Leg, type Ride } from '@perron/domain/journey';
import { departureMs } from '@perron/domain/journey-state';
import type { Place } from '@perron/domain/place';
import { toMs } from '@perron/domain/time';
import { disruptionIdsOfRide } from '../disruptions/affected';
import { RunView } from '../live/run-view';
import type { Snapshot } from '../live/snapshot';
import { locateLegs, type RideLocation } from './locate';
import { describeRide, type RideEnd } from './ride';
import { anchorOf, movedBy, summarise } from './summary';

/** Against the times that the ride was first planned on, however many imports ago. */
function retiming(saved: Ride, current: Ride): Ride['timetableChange'] {
  const { formerDep, formerArr } =
    saved.timetableChange?.kind === 'retimed'
      ? saved.timetableChange
      : { formerDep: saved.plannedDep, formerArr: saved.plannedArr };
  const isSame = (a: string, b: string) => a === b || toMs(a) === toMs(b);
  if (isSame(formerDep, current.plannedDep) && isSame(formerArr, current.plannedArr)) return undefined;
  return { kind: 'retimed', formerDep, formerArr };
}

const withoutLiveData = (ride: Ride, cancelled: boolean): Ride => ({
  ...ride,
  cancelled,
  expectedDep: undefined,
  expectedArr: undefined,
  stops: ride.stops.map((stop) => ({ ...stop, cancelled, expectedArr: undefined, expectedDep: undefined })),
});

function lostRide(saved: Ride, location: RideLocation | undefined, nowMs: number): Ride {
  if (location?.state === 'gone')
    return { ...withoutLiveData(saved, true), timetableChange: { kind: 'gone' } };
  if (location?.state !== 'withdrawn') return saved;
  // Feeds also drop an extra train, or its first calls, simply because it has left.
  return withoutLiveData(saved, saved.cancelled || departureMs(saved) > nowMs);
}

function endAt(place: Place, after: Leg | undefined): RideEnd {
  if (!after || !isRide(after) || !after.staySeated) return 'door';
  return place.stationId === undefined ? 'unseen' : 'seated';
}

/**
 * The same journey as it stands in this snapshot. Results, Saved and the delay checker
 * all come through here, so they cannot disagree.
 */
export function refreshJourney(snapshot: Snapshot, journey: Journey, nowMs: number): Journey {
  const { legs: savedLegs, locations } = locateLegs(snapshot, journey);
  const refreshRide = (saved: Ride, after: Leg | undefined): Ride => {
    const location = locations.get(saved);
    if (location?.state !== 'found') {
      const ride = lostRide(saved, location, nowMs);
      return { ...ride, disruptionIds: disruptionIdsOfRide(snapshot, ride, undefined, nowMs) };
    }
    const view = new RunView(snapshot, location.span);
    const [start, end] = [endAt(saved.fromPlace, saved), endAt(saved.toPlace, after)];
    const ride = describeRide(snapshot.plan, view, location.span, start, end);
    ride.disruptionIds = disruptionIdsOfRide(snapshot, ride, view.train, nowMs);
    if (!ride.extra) ride.timetableChange = retiming(saved, ride);
    return ride;
  };

  const legs = savedLegs
    .map((leg, index) => (isRide(leg) ? refreshRide(leg, savedLegs.at(index + 1)) : leg))
    .map((leg, index, refreshed) => {
      if (isRide(leg)) return leg;
      const anchorMs = (among: Leg[]) => toMs(anchorOf(among, index)?.planned ?? 0);
      const retimedMs = anchorMs(refreshed) - anchorMs(savedLegs);
      return {
        ...leg,
        plannedDep: movedBy(leg.plannedDep, retimedMs),
        plannedArr: movedBy(leg.plannedArr, retimedMs),
      };
    });
  const findings = {
    id: journey.id,
    neededMin: journey.changes.map(({ neededMin }) => neededMin),
    isAlternative: journey.alternative ?? journey.status === 'alternative',
  };
  return summarise(legs, findings, nowMs);
}
