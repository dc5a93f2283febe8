import { isRide, type Change, type Journey, type Ride, type Walk } from '@perron/domain/journey';
import { arrivalMs, departureMs, stagesOf } from '@perron/domain/journey-state';
import { toMs } from '@perron/domain/time';
import type { Call } from '@perron/domain/trip';

/** `atMs` is when it has to be done. */
export type Step = { atMs: number } & (
  | { kind: 'leave'; walk: Walk; ride?: Ride }
  | { kind: 'board' | 'change'; ride: Ride }
  | { kind: 'alight'; ride: Ride; nextStop?: Call; onward?: { change: Change; ride: Ride } }
  | { kind: 'walk'; walk: Walk }
);

/** The next thing that the traveller has to do, by the last known times. Nothing once they have arrived. */
export function nextStep(journey: Journey, nowMs: number): Step | undefined {
  const stages = stagesOf(journey);
  const rides = stages.filter(isRide);
  const [first, last] = [stages[0], stages.at(-1)];

  if (first && !isRide(first) && nowMs < departureMs(first)) {
    return { kind: 'leave', atMs: departureMs(first), walk: first, ride: rides[0] };
  }

  const index = rides.findIndex((ride) => nowMs < arrivalMs(ride));
  const [ride, nextRide, change] = [rides[index], rides[index + 1], journey.changes[index]];
  if (!ride) {
    const isWalking = last && !isRide(last) && nowMs < arrivalMs(last);
    return isWalking ? { kind: 'walk', atMs: arrivalMs(last), walk: last } : undefined;
  }
  if (nowMs < departureMs(ride))
    return { kind: index === 0 ? 'board' : 'change', atMs: departureMs(ride), ride };

  const isAhead = (stop: Call) => nowMs < toMs(stop.expectedArr ?? stop.plannedArr ?? stop.plannedDep ?? 0);
  return {
    kind: 'alight',
    atMs: arrivalMs(ride),
    ride,
    nextStop: ride.stops.find((stop) => !stop.cancelled && isAhead(stop)),
    onward: nextRide && change && { change, ride: nextRide },
  };
}
