import type { Disruption } from '@perron/domain/disruption';
import type { Journey, Ride } from '@perron/domain/journey';
import { arrivalMs, departureMs, stationIdsOfRide } from '@perron/domain/journey-state';
import { toMs } from '@perron/domain/time';
import type { Snapshot, Train } from '../live/snapshot';
import { derived, remembered } from '../remembered';
import { dayOf } from '../timetable/calendar';
import { describeNotice, isShown, noticesOf, overlaps, type Notice } from './notices';
import { fitsTrain, type Target } from './targets';

type Index = Map<string, { notice: Notice; target: Target }[]>;

/** Each target under the narrowest thing that it names, so that a ride meets only the few that may fit. */
const indexOf = derived((snapshot: Snapshot) => {
  const [byStation, byTrip, byRoute]: Index[] = [new Map(), new Map(), new Map()];
  for (const notice of noticesOf(snapshot).values()) {
    for (const target of notice.targets) {
      const add = (index: Index, id: string) => remembered(index, id, () => []).push({ notice, target });
      if (target.station !== undefined) add(byStation, snapshot.plan.stations[target.station].id);
      else if (target.trains)
        new Set(target.trains.map(({ train }) => train.tripId)).forEach((id) => add(byTrip, id));
      else if (target.route) add(byRoute, target.route.id);
    }
  }
  return { byStation, byTrip, byRoute };
});

/** A train's way along some stations. */
interface Passage {
  /** Unknown for a ride that has left the timetable. */
  train: Train | undefined;
  serviceDate: string;
  stationIds: string[];
  fromMs: number;
  untilMs: number;
}

const fits = (target: Target, { train, serviceDate }: Passage) =>
  (train ? fitsTrain(target, train) : !target.route && !target.trains) &&
  (target.day === undefined || target.day === dayOf(serviceDate));

export function disruptionIdsOf(snapshot: Snapshot, passage: Passage, nowMs: number): string[] {
  const { byStation, byTrip, byRoute } = indexOf(snapshot);
  const { train, stationIds, fromMs, untilMs } = passage;
  const ids = new Set<string>();
  const consider = (index: Index, id: string) =>
    index.get(id)?.forEach(({ notice, target }) => {
      if (overlaps(notice.periods, fromMs, untilMs) && isShown(notice, nowMs) && fits(target, passage))
        ids.add(notice.id);
    });
  if (train) {
    consider(byTrip, train.tripId);
    consider(byRoute, train.route.id);
  }
  for (const stationId of stationIds) consider(byStation, stationId);
  return [...ids];
}

/** Nothing when there are none, as a leg has it. */
export function disruptionIdsOfRide(snapshot: Snapshot, ride: Ride, train: Train | undefined, nowMs: number) {
  if (snapshot.alerts.length + snapshot.editorial.disruptions.length === 0) return undefined;
  const passage = {
    train,
    serviceDate: ride.serviceDate,
    stationIds: stationIdsOfRide(ride),
    fromMs: Math.min(toMs(ride.plannedDep), departureMs(ride)),
    untilMs: arrivalMs(ride),
  };
  const ids = disruptionIdsOf(snapshot, passage, nowMs);
  return ids.length > 0 ? ids : undefined;
}

/** The disruptions that these journeys refer to, in the caller's language. */
export function disruptionsOf(
  snapshot: Snapshot,
  journeys: Pick<Journey, 'disruptionIds'>[],
  languages: string[],
  nowMs: number,
): Disruption[] {
  return [...new Set(journeys.flatMap(({ disruptionIds }) => disruptionIds))]
    .flatMap((id) => noticesOf(snapshot).get(id) ?? [])
    .filter((notice) => isShown(notice, nowMs))
    .map((notice) => describeNotice(snapshot.plan, notice, languages, nowMs));
}
