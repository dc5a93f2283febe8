import type { Journey, Leg, Walk } from '@perron/domain/journey';
import type { SearchOptions } from '@perron/domain/journey-query';
import { DEFAULTS } from '@perron/domain/limits';
import { disruptionIdsOfRide } from '../disruptions/affected';
import { RunView } from '../live/run-view';
import type { RunSpan, Snapshot } from '../live/snapshot';
import { changeSeconds } from '../timetable/changes';
import type { Timetable } from '../timetable/timetable';
import { journeyId, rideKey, walkKey } from './journey-id';
import { describeRide, type RideEnd } from './ride';
import { summarise } from './summary';

export type RidePart = RunSpan & { staySeated?: boolean };

/** A walk has planned times only. Its expected ones follow from the rides. */
export type JourneyPart = RidePart | Walk;

interface Riding {
  part: RidePart;
  view: RunView;
}

function endBetween(before: Riding | undefined, after: Riding | undefined): RideEnd {
  if (!before || !after?.part.staySeated) return 'door';
  return before.view.serves(before.part.to) || after.view.serves(after.part.from) ? 'seated' : 'unseen';
}

function neededMinutes(plan: Timetable, before: Riding, after: Riding, options: SearchOptions): number {
  const [fromStop, toStop] = [before.view.stop(before.part.to), after.view.stop(after.part.from)];
  const seconds = changeSeconds(plan, fromStop, before.part.trip, toStop, after.part.trip, options);
  // A new platform can put a timetabled change between two stops that the feed does not link.
  return Number.isFinite(seconds) ? seconds / 60 : (options.minTransferMin ?? DEFAULTS.minTransferMin);
}

const isWalk = (part: JourneyPart): part is Walk => 'kind' in part;

export function assembleJourney(
  snapshot: Snapshot,
  parts: JourneyPart[],
  options: SearchOptions,
  nowMs: number,
  isAlternative = false,
): Journey {
  const { plan } = snapshot;
  const ridings: Riding[] = [];
  for (const part of parts) if (!isWalk(part)) ridings.push({ part, view: new RunView(snapshot, part) });

  const neededMin: number[] = [];
  let next = 0;
  const legs = parts.map((part): Leg => {
    if (isWalk(part)) return part;
    const before = next > 0 ? ridings[next - 1] : undefined;
    const riding = ridings[next++];
    if (before && !part.staySeated) neededMin.push(neededMinutes(plan, before, riding, options));
    const ride = describeRide(
      plan,
      riding.view,
      part,
      endBetween(before, riding),
      endBetween(riding, ridings.at(next)),
    );
    ride.disruptionIds = disruptionIdsOfRide(snapshot, ride, riding.view.train, nowMs);
    return ride;
  });

  const keys = ridings.map(({ view, part }) => rideKey(plan, view, part));
  const id = journeyId(keys.length > 0 ? keys : parts.filter(isWalk).map(walkKey));
  return summarise(legs, { id, neededMin, isAlternative }, nowMs);
}
