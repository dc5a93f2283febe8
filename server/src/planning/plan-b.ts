import {
  arrivalMs,
  departureMs,
  isBroken,
  journeyArrivalMs,
  journeyDepartureMs,
  ridesOf,
  stationIdsOf,
} from '@perron/domain/journey-state';
import type { PlanB, PlannedJourney } from '@perron/domain/planning';
import { HOUR_MS, localDay, localMoment, MINUTE_MS, shiftDay, toInstant, toMs } from '@perron/domain/time';
import type { Snapshot } from '../live/snapshot';
import { isPastLastTrain } from './notices';
import { journeyOf } from './parts';
import { hasKnownStations, optionsOf, searchOf, type Surroundings } from './search';
import { quickestWay, wayOut } from './way-out';

/** The railway's day ends at this hour of the night. */
const DAY_ENDS_HOUR = 4;
/** On a line that runs through the night, the next connection arrives no more than this later. */
const NIGHT_GAP_MS = 2 * HOUR_MS;

async function fallbacks(snapshot: Snapshot, { query, journey }: PlannedJourney, surroundings: Surroundings) {
  const rides = ridesOf(journey);
  const found: PlanB['fallbacks'] = [];
  for (const [changeIndex, { state, neededMin }] of journey.changes.entries()) {
    const [before, after] = rides.slice(changeIndex);
    if (before.cancelled || after.cancelled || state === 'missed') break;
    if (state !== 'tight') continue;

    const readyMs = Math.max(departureMs(after) + 1000, arrivalMs(before) + neededMin * MINUTE_MS);
    const isPastVia = stationIdsOf({ legs: rides.slice(0, changeIndex + 1) }).has(query.options?.via ?? '');
    const options = isPastVia ? { ...query.options, via: undefined } : query.options;
    const onwards = {
      ...query,
      from: after.fromPlace,
      dateTime: toInstant(readyMs),
      mode: 'depart',
      options,
    } as const;
    if (!hasKnownStations(snapshot.plan, onwards)) continue;
    const search = await searchOf(snapshot, onwards, surroundings);
    const way = await quickestWay(search);
    if (way) found.push({ changeIndex, journey: journeyOf(search, way.parts) });
  }
  return found.filter((fallback) => journeyDepartureMs(fallback.journey) >= surroundings.nowMs);
}

async function isLastOfDay(
  snapshot: Snapshot,
  { query, journey }: PlannedJourney,
  surroundings: Surroundings,
) {
  const { timeZone } = snapshot.plan;
  const leavesMs = Math.max(toMs(journey.plannedDeparture), journeyDepartureMs(journey));
  const nextDay = shiftDay(localDay(leavesMs - DAY_ENDS_HOUR * HOUR_MS, timeZone), 1);
  const dayEndsMs = localMoment(nextDay, '00:00', timeZone) + DAY_ENDS_HOUR * HOUR_MS;

  const search = await searchOf(snapshot, query, surroundings);
  const fromSec = Math.floor(leavesMs / 1000) + 1;
  const untilMs = Math.max(dayEndsMs, journeyArrivalMs(journey) + NIGHT_GAP_MS);
  const period = { fromSec, untilSec: Math.min(Math.floor(untilMs / 1000), fromSec + search.horizonSeconds) };
  const later = await optionsOf(search, 'expected', {
    departure: period,
    arrival: period,
    take: 'first',
    count: 1,
  });
  return later.length === 0;
}

/** What to take if an up-to-date journey has failed, or may fail. */
export async function planB(
  snapshot: Snapshot,
  planned: PlannedJourney,
  surroundings: Surroundings,
): Promise<PlanB> {
  const { query, journey } = planned;
  const isKnown =
    hasKnownStations(snapshot.plan, query) &&
    !isPastLastTrain(snapshot.plan, journeyDepartureMs(journey) / 1000);
  if (!isKnown || ridesOf(journey).length === 0) return { fallbacks: [], lastOfDay: false };
  return {
    replacement: (await wayOut(snapshot, planned, surroundings))?.replacement,
    fallbacks: await fallbacks(snapshot, planned, surroundings),
    lastOfDay: !isBroken(journey) && (await isLastOfDay(snapshot, planned, surroundings)),
  };
}
