import type { Journey } from '@perron/domain/journey';
import { movedLegs } from '@perron/domain/moved-journey';
import type { Snapshot } from '../live/snapshot';
import { assembleJourney } from './describe';
import { journeyId } from './journey-id';
import { partsOf } from './locate';
import { refreshJourney } from './refresh';

/** The same trains, so many days later. A train that does not run then is marked as gone. */
export function journeyDaysLater(snapshot: Snapshot, journey: Journey, days: number, nowMs: number): Journey {
  const legs = movedLegs(journey.legs, days, snapshot.plan.timeZone);
  const found = refreshJourney(snapshot, { ...journey, legs, alternative: false }, nowMs);
  const parts = partsOf(snapshot, found);
  const isWhole = parts.every((part) => part !== undefined);
  return {
    ...found,
    id: isWhole
      ? assembleJourney(snapshot, parts, {}, nowMs).id
      : journeyId([journey.id, found.plannedDeparture]),
  };
}
