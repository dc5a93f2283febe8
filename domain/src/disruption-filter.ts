import type { Disruption, Period } from './disruption';
import { isRide, type Journey } from './journey';
import { arrivalMs, departureMs, stationIdsOf, stationIdsOfRide } from './journey-state';
import { toMs } from './time';

export const periodsOf = ({ periods, start, end }: Disruption): Period[] => periods ?? [{ start, end }];

const isActiveDuring = (disruption: Disruption, fromMs: number, untilMs: number) =>
  periodsOf(disruption).some(({ start, end }) => toMs(start) <= untilMs && toMs(end ?? Infinity) > fromMs);

/** It names no station, so it is listed but never shown with a journey. */
export const isGeneralNotice = (disruption: Disruption) => disruption.affectedStationIds.length === 0;

/** Works in progress are on both tabs. What has ended since the list was fetched is on neither. */
export function disruptionTabs(disruptions: Disruption[], nowMs: number) {
  const unended = disruptions.filter((disruption) => isActiveDuring(disruption, nowMs, Infinity));
  return {
    current: unended.filter((each) => each.kind === 'disruption' || isActiveDuring(each, nowMs, nowMs)),
    planned: unended.filter((each) => each.kind === 'planned_work'),
  };
}

/** Those at any station that these journeys call at, whatever the dates, and how many notices that hides. */
export function alongJourneys(disruptions: Disruption[], journeys: Journey[]) {
  const stationIds = new Set(journeys.flatMap((journey) => [...stationIdsOf(journey)]));
  return {
    shown: disruptions.filter(({ affectedStationIds }) =>
      affectedStationIds.some((id) => stationIds.has(id)),
    ),
    hiddenNotices: disruptions.filter(isGeneralNotice).length,
  };
}

/** Whether it is at a station of one of the journey's rides, while that ride is under way. */
export const affectsJourney = (disruption: Disruption, { legs }: Journey) =>
  legs
    .filter(isRide)
    .some(
      (ride) =>
        isActiveDuring(disruption, Math.min(toMs(ride.plannedDep), departureMs(ride)), arrivalMs(ride)) &&
        stationIdsOfRide(ride).some((id) => disruption.affectedStationIds.includes(id)),
    );
