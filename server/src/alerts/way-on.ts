import type { Journey } from '@perron/domain/journey';
import { isBroken, journeyArrivalMs, works } from '@perron/domain/journey-state';
import type { PlannedJourney } from '@perron/domain/planning';
import { HOUR_MS } from '@perron/domain/time';
import { refreshJourney } from '../journeys/refresh';
import { planPage } from '../planning/page';
import { wayOut } from '../planning/way-out';
import type { Walking } from '../walking/walking';
import { worksOn, type Check, type Verdict } from './check';

/** Works may leave the train running, so waiting longer than this to avoid them is no advice. */
const LONGEST_DETOUR_MS = 2 * HOUR_MS;

export const needsWayOn = ({ sighting, news }: Verdict) =>
  isBroken(sighting.journey) || news.some(({ reason }) => reason === 'works');

/** What to take instead: the way out of a broken journey, or else a journey that avoids its works. */
export async function findWayOn(
  check: Check,
  walking: Walking,
  saved: PlannedJourney,
): Promise<Journey | undefined> {
  const { snapshot, nowMs } = check;
  const { query } = saved;
  const journey = refreshJourney(snapshot, saved.journey, nowMs);
  if (isBroken(journey)) return (await wayOut(snapshot, { query, journey }, { walking, nowMs }))?.onward;

  const worksIds = worksOn(check, journey).map(({ id }) => id);
  const request = { ...query, mode: 'depart' as const, dateTime: journey.plannedDeparture };
  const { journeys } = await planPage(snapshot, request, { walking, nowMs, languages: [] });
  return journeys.find(
    (option) =>
      works(option) &&
      !option.disruptionIds.some((id) => worksIds.includes(id)) &&
      journeyArrivalMs(option) <= journeyArrivalMs(journey) + LONGEST_DETOUR_MS,
  );
}
