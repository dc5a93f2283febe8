import type { Walk } from '@perron/domain/journey';
import type { Place } from '@perron/domain/place';
import { stationPlace } from '@perron/domain/station';
import { toInstant } from '@perron/domain/time';
import { assembleJourney, type JourneyPart } from '../journeys/describe';
import { runKey, type Run, type Snapshot } from '../live/snapshot';
import type { RideSpan } from '../router/trace';
import { dayOrigin } from '../timetable/calendar';
import { neighbourWalk, type JourneyEnd, type TimedWalk } from './ends';
import type { Search } from './search';

/** Where and when a run arrives at, or leaves, one of its calls. */
function callOf({ plan, overlay }: Snapshot, run: Run, position: number, time: 'arrival' | 'departure') {
  const live = overlay.get(runKey(run.trip, run.day));
  const [planned, call] = live
    ? [live.planned, position]
    : [plan.calls, plan.trips.firstCall[run.trip] + position];
  const originSec = dayOrigin(plan, run.day);
  return {
    station: plan.stops.station[planned.stop[call]],
    plannedSec: originSec + planned[time][call],
    expectedSec: originSec + (live ?? planned)[time][call],
  };
}

export const boardingOf = (snapshot: Snapshot, span: Run & { from: number }) =>
  callOf(snapshot, span, span.from, 'departure');

export const alightingOf = (snapshot: Snapshot, span: RideSpan) => callOf(snapshot, span, span.to, 'arrival');

export const walkAt = (end: JourneyEnd, station: number) =>
  end.stations.find((near) => near.station === station);

const walkLeg = (fromPlace: Place, toPlace: Place, walk: TimedWalk, startSec: number): Walk => ({
  kind: 'walk',
  fromPlace,
  toPlace,
  plannedDep: toInstant(startSec * 1000),
  plannedArr: toInstant((startSec + walk.seconds) * 1000),
  cancelled: false,
  distanceM: walk.distanceM,
  ...walk.trace(),
});

/** The rides, with the walks between them and on to the destination. */
export function withWalksOn({ snapshot, options, to }: Search, spans: RideSpan[]): JourneyPart[] {
  const { plan } = snapshot;
  const placeOf = (station: number) => stationPlace(plan.stations[station]);
  const parts: JourneyPart[] = [];
  spans.forEach((span, index) => {
    parts.push(span);
    const next = spans.at(index + 1);
    if (next?.staySeated) return;
    const { station, plannedSec } = alightingOf(snapshot, span);
    const onward = next && boardingOf(snapshot, next);
    const walk = onward ? neighbourWalk({ plan, options }, station, onward.station) : walkAt(to, station);
    if (!walk?.seconds) return;
    parts.push(walkLeg(placeOf(station), onward ? placeOf(onward.station) : to.place, walk, plannedSec));
  });
  return parts;
}

/** The rides, with every walk from one end to the other. */
export function withWalks(search: Search, spans: RideSpan[]): JourneyPart[] {
  const { snapshot, from } = search;
  const parts = withWalksOn(search, spans);
  const { station, plannedSec } = boardingOf(snapshot, spans[0]);
  const walk = walkAt(from, station);
  if (!walk?.seconds) return parts;
  const toPlace = stationPlace(snapshot.plan.stations[station]);
  return [walkLeg(from.place, toPlace, walk, plannedSec - walk.seconds), ...parts];
}

export const journeyOf = (
  { snapshot, options, nowMs }: Search,
  parts: JourneyPart[],
  isAlternative = false,
) => assembleJourney(snapshot, parts, options, nowMs, isAlternative);

export const onFoot = ({ from, to }: Search, walk: TimedWalk, startSec: number) => [
  walkLeg(from.place, to.place, walk, startSec),
];
