import { isRide, type Journey } from '@perron/domain/journey';
import { arrivalMs, departureMs, isBroken, journeyArrivalMs } from '@perron/domain/journey-state';
import { LIMITS } from '@perron/domain/limits';
import type { PlannedJourney } from '@perron/domain/planning';
import { DAY_MS, toInstant, toMs } from '@perron/domain/time';
import type { JourneyPart } from '../journeys/describe';
import { RunView } from '../live/run-view';
import type { Snapshot } from '../live/snapshot';
import { findWayOn } from '../router/find-way-on';
import type { Wishes } from '../router/sweep';
import { findStation } from '../timetable/lookup';
import { boardingOf, journeyOf, onFoot, withWalks, withWalksOn } from './parts';
import {
  hasKnownStations,
  nearestOption,
  optionsOf,
  searchOf,
  type Search,
  type Surroundings,
} from './search';
import { whereabouts, type Whereabouts } from './whereabouts';

export interface WayOut {
  /** What lies behind the traveller, then the best way on. */
  replacement: Journey;
  /** The way on alone, from its first boarding. */
  onward: Journey;
}

/** To be there in time, a traveller will set out this much earlier than they meant to. */
const SOONER_SECONDS = 3600;

/** The way from the asked time that arrives first, with the fewest changes. */
export async function quickestWay(
  search: Search,
): Promise<{ parts: JourneyPart[]; arrivalSec: number } | undefined> {
  const { askedSec, walk } = search;
  let best = await nearestOption(search);
  if (best) {
    const period = { fromSec: askedSec, untilSec: best.arrivalSec };
    const sought = { departure: period, arrival: period, take: 'first', count: Infinity } as const;
    for (const option of await optionsOf(search, 'expected', sought)) {
      if (option.arrivalSec < best.arrivalSec) best = option;
    }
  }
  if (walk && askedSec + walk.seconds < (best?.arrivalSec ?? Infinity)) {
    return { parts: onFoot(search, walk, askedSec), arrivalSec: askedSec + walk.seconds };
  }
  return best && { parts: withWalks(search, best.spans), arrivalSec: best.arrivalSec };
}

/** The last way that leaves shortly before the asked time, can still be caught, and is there in time. */
async function soonerWay(search: Search, deadlineSec: number): Promise<JourneyPart[] | undefined> {
  const fromSec = Math.max(Math.ceil(search.nowMs / 1000), search.askedSec - SOONER_SECONDS);
  const departure = { fromSec, untilSec: search.askedSec };
  const arrival = { fromSec, untilSec: deadlineSec };
  const last = (await optionsOf(search, 'expected', { departure, arrival, take: 'last', count: 1 })).at(0);
  return last && withWalks(search, last.spans);
}

async function fromTheStart(
  snapshot: Snapshot,
  { query, journey }: PlannedJourney,
  surroundings: Surroundings,
): Promise<WayOut | undefined> {
  const [first] = journey.legs;
  const walked = !isRide(first) && departureMs(first) <= surroundings.nowMs ? first : undefined;
  const readyMs = walked ? arrivalMs(walked) : Math.min(toMs(first.plannedDep), departureMs(first));
  const dateTime = toInstant(Math.max(readyMs, surroundings.nowMs));
  const from = walked?.toPlace ?? query.from;
  const onwards = { ...query, from, dateTime, mode: 'depart' } as const;
  if (!hasKnownStations(snapshot.plan, onwards)) return undefined;
  const search = await searchOf(snapshot, onwards, surroundings);

  const next = await quickestWay(search);
  const deadlineSec = query.mode === 'arrive' ? Math.floor(toMs(query.dateTime) / 1000) : Infinity;
  const isTooLate = !next || next.arrivalSec > deadlineSec;
  const parts = (isTooLate && !walked && (await soonerWay(search, deadlineSec))) || next?.parts;
  if (!parts) return undefined;
  const onward = journeyOf(search, parts);
  if (!walked) return { replacement: onward, onward };

  // A first walk always leads up to the departure after it.
  const plannedArr = onward.plannedDeparture;
  const plannedDep = toInstant(toMs(plannedArr) - toMs(walked.plannedArr) + toMs(walked.plannedDep));
  return { replacement: journeyOf(search, [{ ...walked, plannedDep, plannedArr }, ...parts]), onward };
}

/** What the traveller's options still ask after these parts: the via station may be met, and changes used up. */
function wishesAfter({ snapshot, wishes }: Search, parts: JourneyPart[]): Wishes {
  const { viaStation, maxTransfers = LIMITS.transfers } = wishes;
  const rides = parts.filter((part) => 'trip' in part);
  const calls = rides.flatMap((ride) => new RunView(snapshot, ride).calls(ride.from, ride.to));
  const isPastVia = calls.some(({ stationId }) => findStation(snapshot.plan, stationId) === viaStation);
  const changesMade = rides.filter(({ staySeated }) => !staySeated).length - 1;
  return {
    ...wishes,
    viaStation: isPastVia ? undefined : viaStation,
    maxTransfers: Math.max(0, maxTransfers - changesMade),
  };
}

async function fromUnderWay(
  search: Search,
  { behind, ride, places }: Whereabouts,
): Promise<WayOut | undefined> {
  const { snapshot, horizonSeconds } = search;
  const nowSec = Math.ceil(search.nowMs / 1000);
  for (const aboard of places) {
    const leftSec = boardingOf(snapshot, aboard).expectedSec;
    if (leftSec < nowSec - horizonSeconds) continue;
    const spans = await findWayOn(snapshot, {
      aboard,
      destinations: search.to.stations,
      wishes: wishesAfter(search, [...behind, { ...ride, to: aboard.from }]),
      nowSec,
      period: { fromSec: Math.min(leftSec, nowSec), untilSec: nowSec + horizonSeconds },
    });
    if (!spans) continue;

    spans[0] = { ...spans[0], from: ride.from, staySeated: ride.staySeated === true };
    const replacement = journeyOf(search, [...behind, ...withWalksOn(search, spans)]);
    const boarding = spans.findIndex(({ staySeated }, index) => index > 0 && !staySeated);
    const onward = boarding < 0 ? replacement : journeyOf(search, withWalksOn(search, spans.slice(boarding)));
    return { replacement, onward };
  }
  return undefined;
}

/** For an up-to-date journey that cannot be travelled: the best way on from where the traveller is by now. */
export async function wayOut(
  snapshot: Snapshot,
  planned: PlannedJourney,
  surroundings: Surroundings,
): Promise<WayOut | undefined> {
  const { query, journey } = planned;
  const isLongPast = journeyArrivalMs(journey) < surroundings.nowMs - DAY_MS;
  if (!isBroken(journey) || isLongPast || !hasKnownStations(snapshot.plan, query)) return undefined;
  const underWay = whereabouts(snapshot, journey, surroundings.nowMs);
  if (!underWay) return fromTheStart(snapshot, planned, surroundings);
  return fromUnderWay(await searchOf(snapshot, query, surroundings), underWay);
}
