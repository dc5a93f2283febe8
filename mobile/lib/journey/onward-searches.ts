import type { Ride } from '@perron/domain/journey';
import type { JourneyQuery } from '@perron/domain/journey-query';
import {
  arrivalMs,
  journeyArrivalMs,
  journeyDepartureMs,
  ridesOf,
  stationIdsOfRide,
} from '@perron/domain/journey-state';
import { DEFAULTS } from '@perron/domain/limits';
import type { PlannedJourney } from '@perron/domain/planning';
import { HOUR_MS, MINUTE_MS, toInstant, toMs } from '@perron/domain/time';

const STAY_MS = 2 * HOUR_MS;

/** A first guess at the way back: on the whole hour, some two hours after arriving. */
export const returnQuery = ({ query, journey }: PlannedJourney, nowMs: number): JourneyQuery => ({
  ...query,
  from: query.to,
  to: query.from,
  mode: 'depart',
  dateTime: toInstant(Math.max(nowMs, Math.round((journeyArrivalMs(journey) + STAY_MS) / HOUR_MS) * HOUR_MS)),
});

/** Around the cancelled ride with this index: from the origin before setting out, and after that from where the rides before it end. */
export function detourQuery(
  { query, journey }: PlannedJourney,
  rideIndex: number,
  nowMs: number,
): JourneyQuery {
  const leaving = (ms: number) => ({ mode: 'depart' as const, dateTime: toInstant(Math.max(nowMs, ms)) });
  const taken: Ride[] = ridesOf(journey).slice(0, rideIndex);
  const last = taken.at(-1);
  if (!last || nowMs < journeyDepartureMs(journey))
    return { ...query, ...leaving(toMs(journey.plannedDeparture)) };

  const { via, ...otherOptions } = query.options ?? {};
  const viaPassed = taken.flatMap(stationIdsOfRide).some((id) => id === via);
  const changeMin = journey.changes[rideIndex - 1]?.neededMin ?? DEFAULTS.minTransferMin;
  return {
    ...query,
    ...leaving(arrivalMs(last) + changeMin * MINUTE_MS),
    from: last.toPlace,
    options: viaPassed ? otherOptions : query.options,
  };
}
