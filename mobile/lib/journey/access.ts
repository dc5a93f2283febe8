import { isRide, type Journey } from '@perron/domain/journey';
import type { SearchOptions } from '@perron/domain/journey-query';
import { ridesOf } from '@perron/domain/journey-state';
import type { Availability } from '@perron/domain/values';
import type { StationDirectory } from '../stations/station-directory';

export type Need = 'stepFree' | 'bike';

export const needsOf = (options: SearchOptions | undefined) =>
  (['stepFree', 'bike'] as const).filter((need) => options?.[need]);

/** Yes only when every part is known to be. */
export function weakest(parts: (Availability | undefined)[]): Availability {
  if (parts.includes('no')) return 'no';
  return parts.every((part) => part === 'yes') ? 'yes' : 'unknown';
}

/** Over every train and, for steps, every station where the traveller gets on or off. */
export function journeyAccess(journey: Journey, need: Need, stations: StationDirectory): Availability {
  const ends = need === 'stepFree' ? ridesOf(journey).flatMap((ride) => [ride.fromPlace, ride.toPlace]) : [];
  return weakest([
    ...journey.legs.filter(isRide).map((ride) => ride[need]),
    ...ends.map(({ stationId }) => stations.byId(stationId)?.stepFree),
  ]);
}
