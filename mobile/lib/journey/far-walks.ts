import { outerLegs } from '@perron/domain/journey-state';
import type { PlannedJourney, PlanNotice } from '@perron/domain/planning';
import { estimatedWalkM } from '@perron/domain/walking';

/** An address this near is at the station, and has no walk for that reason. */
const AT_THE_STATION_M = 200;

/** The ends of a search that its journey stops short of. A saved or shared journey has no page of notices to say so. */
export function farWalks({ query, journey }: PlannedJourney): PlanNotice[] {
  const { first, last } = outerLegs(journey);
  const reached = { from: first.fromPlace, to: last.toPlace };
  return (['from', 'to'] as const).flatMap((end) => {
    const { stationId, label } = reached[end];
    const distanceM = estimatedWalkM(query[end], reached[end]);
    if (query[end].stationId !== undefined || stationId === undefined || distanceM < AT_THE_STATION_M)
      return [];
    return [{ code: 'walk_too_far', end, stationId, stationName: label, distanceM }];
  });
}
