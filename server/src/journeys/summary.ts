import { isRide, type Journey, type Leg, type Walk } from '@perron/domain/journey';
import { changeBetween, outerLegs, ridesOf, statusOf } from '@perron/domain/journey-state';
import { DEFAULTS } from '@perron/domain/limits';
import { toInstant, toMs } from '@perron/domain/time';
import { instantAt } from '../live/instants';

const LAST_WRITABLE_MS = toMs('9999-12-31T23:59:59Z');

export const movedBy = (instant: string, ms: number) =>
  ms === 0 ? instant : toInstant(Math.min(Math.max(toMs(instant) + ms, 0), LAST_WRITABLE_MS));

/** The times that a walk hangs on: those of the arrival before it, or else of the first departure. */
export function anchorOf(legs: Leg[], index: number): { planned: string; expected?: string } | undefined {
  const [before, after] = [legs.slice(0, index).findLast(isRide), legs.find(isRide)];
  if (before) return { planned: before.plannedArr, expected: before.expectedArr };
  return after && { planned: after.plannedDep, expected: after.expectedDep };
}

function withExpectedTimes(walk: Walk, anchor: ReturnType<typeof anchorOf>): Walk {
  if (!anchor?.expected) return { ...walk, expectedDep: undefined, expectedArr: undefined };
  const delayMs = toMs(anchor.expected) - toMs(anchor.planned);
  return {
    ...walk,
    expectedDep: movedBy(walk.plannedDep, delayMs),
    expectedArr: movedBy(walk.plannedArr, delayMs),
  };
}

/** What was settled when the journey was found, and holds for as long as it is kept. */
interface Findings {
  id: string;
  /** For each change. */
  neededMin: number[];
  isAlternative: boolean;
}

/** A journey with all that follows from its legs. */
export function summarise(legs: Leg[], { id, neededMin, isAlternative }: Findings, nowMs: number): Journey {
  const rides = ridesOf({ legs });
  const { first, last } = outerLegs({ legs });
  const changes = rides
    .slice(1)
    .map((ride, index) => changeBetween(rides[index], ride, neededMin.at(index) ?? DEFAULTS.minTransferMin));
  const disruptionIds = new Set<string>();
  for (const ride of rides) ride.disruptionIds?.forEach((each) => disruptionIds.add(each));
  return {
    id,
    legs: legs.map((leg, index) => (isRide(leg) ? leg : withExpectedTimes(leg, anchorOf(legs, index)))),
    plannedDeparture: first.plannedDep,
    plannedArrival: last.plannedArr,
    transfers: changes.length,
    status: statusOf({ legs: rides }, isAlternative),
    alternative: isAlternative || undefined,
    changes,
    disruptionIds: [...disruptionIds],
    fetchedAt: instantAt(Math.floor(nowMs / 1000)),
  };
}
