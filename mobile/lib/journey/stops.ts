import { isRide, type Journey, type Leg, type Ride } from '@perron/domain/journey';
import { outerLegs } from '@perron/domain/journey-state';
import type { Call, Platforms } from '@perron/domain/trip';
import type { Timing } from '../format/formatter';

/** A place and a time on a journey's line. */
export interface Stop extends Timing, Platforms {
  stationId?: string;
  name: string;
}

export const startOf = (leg: Leg): Stop => ({
  stationId: leg.fromPlace.stationId,
  name: leg.fromPlace.label,
  planned: leg.plannedDep,
  expected: leg.expectedDep,
  cancelled: leg.cancelled,
  ...(isRide(leg) && { platformPlanned: leg.platformPlanned, platformActual: leg.platformActual }),
});

export const endOf = (leg: Leg): Stop => ({
  stationId: leg.toPlace.stationId,
  name: leg.toPlace.label,
  planned: leg.plannedArr,
  expected: leg.expectedArr,
  cancelled: leg.cancelled,
  ...(isRide(leg) && {
    platformPlanned: leg.arrivalPlatformPlanned,
    platformActual: leg.arrivalPlatformActual,
  }),
});

export const stopsBetween = (calls: Call[]): Stop[] =>
  calls.flatMap((call) => {
    const [planned, expected] = call.plannedDep
      ? [call.plannedDep, call.expectedDep]
      : [call.plannedArr, call.expectedArr];
    return planned ? [{ ...call, planned, expected }] : [];
  });

/** For each boarding, the trips that the traveller sits through. */
export function tripsPerBoarding({ legs }: Journey): Ride[][] {
  const boardings: Ride[][] = [];
  for (const trip of legs.filter(isRide)) {
    if (!trip.staySeated) boardings.push([]);
    boardings.at(-1)?.push(trip);
  }
  return boardings;
}

/** Where a journey starts and ends. Both are struck out when any ride is cancelled. */
export function outerStops(journey: Pick<Journey, 'legs'>): [Stop, Stop] {
  const { first, last } = outerLegs(journey);
  const cancelled = journey.legs.some((leg) => leg.cancelled);
  return [
    { ...startOf(first), cancelled },
    { ...endOf(last), cancelled },
  ];
}
