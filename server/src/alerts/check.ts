import { isRide, type Journey } from '@perron/domain/journey';
import { isRepeating, nextTravelDay } from '@perron/domain/repeats';
import { HOUR_MS, shiftDay } from '@perron/domain/time';
import { isTimetableNews, newsFor, sight, type FeedWord, type Told } from '@perron/domain/trip-news';
import { watchedFromMs } from '@perron/domain/watching';
import { disruptionsOf } from '../disruptions/affected';
import { feedWordOn, lastKnownJourney } from '../journeys/last-known';
import { refreshJourney } from '../journeys/refresh';
import type { Snapshot } from '../live/snapshot';
import { arrivalUpdater, zoneOf } from '../saved-trips/occurrence';
import { EVERY_ROUND } from '../saved-trips/tables';
import type { DueTrip, JourneysOf } from './due-trips';
import { eveningOf, nextDaytimeMs } from './hours';

/** A feed may tell of a delay only after the train should have arrived. */
const LATE_WORD_MS = HOUR_MS;
/** Tomorrow's trips far outnumber the watched ones, and their news is not urgent. */
const ROUNDS_PER_EVENING_LOOK = 5;

/** What holds for all the trips of one batch. */
export interface Check {
  roundId: number;
  roundMs: number;
  snapshot: Snapshot;
  nowMs: number;
  canPush: boolean;
  journeysOf: JourneysOf;
}

export const worksOn = ({ snapshot, nowMs }: Check, journey: Journey, languages: string[] = []) =>
  disruptionsOf(snapshot, [journey], languages, nowMs).filter(({ kind }) => kind === 'planned_work');

/** For each boarding, the least that the feed says of the trips that the traveller stays seated through. */
function feedWords(snapshot: Snapshot, journey: Journey): FeedWord[] {
  const words: FeedWord[] = [];
  for (const ride of journey.legs.filter(isRide)) {
    const both = [ride.staySeated && words.pop(), feedWordOn(snapshot, ride)];
    words.push((['silent', 'omitted'] as const).find((word) => both.includes(word)) ?? 'updated');
  }
  return words;
}

export type Observation = ReturnType<typeof observe>;

/** The part of a check that all who travel on one outline share. */
export function observe(check: Check, outline: Journey) {
  const { snapshot, nowMs } = check;
  const journey = refreshJourney(snapshot, outline, nowMs);
  const lastKnown =
    snapshot.lastKnown === snapshot.overlay ? journey : lastKnownJourney(snapshot, outline, nowMs);
  const timeZone = zoneOf(snapshot.plan, journey);
  let words: FeedWord[] | undefined;
  return {
    sighting: sight(journey, {
      id: check.roundId,
      nowMs,
      timeZone,
      hasWorks: worksOn(check, journey).length > 0,
      feedWord: (ride) => (words ??= feedWords(snapshot, journey))[ride],
    }),
    watchedFromMs: watchedFromMs(journey),
    updateArrival: arrivalUpdater(lastKnown, nowMs),
  };
}

function eveningLooks({ nowMs, roundMs }: Check, { fromMs, untilMs }: ReturnType<typeof eveningOf>) {
  const isEvening = nowMs >= fromMs && nowMs < untilMs;
  // The evening's last round always looks, since later is too late.
  const looks = isEvening ? [nowMs + ROUNDS_PER_EVENING_LOOK * roundMs, untilMs - roundMs] : [fromMs];
  return { isEvening, nextLookMs: Math.min(...looks.map(Math.ceil).filter((ms) => ms > nowMs)) };
}

/** Before its watch, a trip is looked at after each import, and through the evening before. */
function beforeWatch(check: Check, { sighting }: Observation, trip: DueTrip, told: Told) {
  const { nowMs, snapshot } = check;
  const { isEvening, nextLookMs } = eveningLooks(check, eveningOf(shiftDay(trip.day, -1), sighting.timeZone));
  const isChanged = trip.planVersion !== snapshot.plan.version && isTimetableNews(sighting.mark, told, trip);
  const mayPushMs = isChanged ? nextDaytimeMs(nowMs, sighting.timeZone) : nowMs;
  return {
    isEvening,
    isImportDue: isChanged && mayPushMs === nowMs,
    isImportPutOff: mayPushMs > nowMs,
    nextLookMs: mayPushMs > nowMs ? Math.min(mayPushMs, nextLookMs) : nextLookMs,
  };
}

/** A trip that repeats tomorrow, but arrives too late today to move on in time, is looked at a day ahead. */
function dayAfterLooks(check: Check, { repetition, day }: DueTrip, arrivalMs: number, timeZone: string) {
  if (!isRepeating(repetition)) return undefined;
  const evening = eveningOf(day, timeZone);
  if (arrivalMs < evening.untilMs - ROUNDS_PER_EVENING_LOOK * check.roundMs) return undefined;
  const dayAfter = shiftDay(day, 1);
  return nextTravelDay(repetition, day, dayAfter) === dayAfter ? eveningLooks(check, evening) : undefined;
}

export type Verdict = ReturnType<typeof judge>;

/** One trip's news, and what becomes of its row. */
export function judge(check: Check, observation: Observation, trip: DueTrip, toldBefore: Told) {
  const { nowMs } = check;
  const arrivalMs = observation.updateArrival(trip.arrivalMs - trip.walkAfterMs) + trip.walkAfterMs;
  const watchFromMs = observation.watchedFromMs - trip.walkBeforeMs;
  const early = nowMs < watchFromMs ? beforeWatch(check, observation, trip, toldBefore) : undefined;
  // Once off the last train, there is nothing left to tell.
  const listens = check.canPush && trip.notify && trip.accountNotify && nowMs < arrivalMs - trip.walkAfterMs;
  const watched = listens && !early;

  const { news, told } = newsFor(observation.sighting, toldBefore, {
    thresholdMin: trip.thresholdMin,
    familiarMark: trip.familiarMark,
    isHabit: trip.isHabit,
    watched,
    evening: listens && trip.eveningBefore && early?.isEvening === true,
    imported: listens && early?.isImportDue === true,
  });

  const dayAfter = dayAfterLooks(check, trip, arrivalMs, observation.sighting.timeZone);
  const whileWatched = nowMs < arrivalMs + LATE_WORD_MS ? EVERY_ROUND : null;
  return {
    trip,
    sighting: observation.sighting,
    news,
    /** Nothing when the record stays as it is. */
    told: told === toldBefore ? undefined : told,
    isDayAfterDue: dayAfter?.isEvening === true,
    row: {
      ref: trip.ref,
      revision: trip.revision + 1,
      arrivalMs,
      dueAtMs: early
        ? Math.min(early.nextLookMs, dayAfter?.nextLookMs ?? Infinity, watchFromMs)
        : whileWatched,
      planVersion: early?.isImportPutOff ? trip.planVersion : check.snapshot.plan.version,
      checkedAtMs: watched ? nowMs : trip.checkedAtMs,
    },
  };
}
