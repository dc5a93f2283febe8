import type { Journey, Ride } from '@perron/domain/journey';
import { journeyArrivalMs, ridesOf } from '@perron/domain/journey-state';
import { HOUR_MS, MINUTE_MS, toMs } from '@perron/domain/time';
import { shownMoment } from '../format/formatter';
import type { JourneyWords } from '../journey/journey-words';
import { outerStops, startOf } from '../journey/stops';

/** A train that is this much later is named with its day, lest it be taken for tonight's. */
const MUCH_LATER_MS = 3 * HOUR_MS;

const isSameBoarding = (a: Ride, b: Ride) =>
  a.tripId === b.tripId && toMs(a.plannedDep) === toMs(b.plannedDep);

/** The rides of a replacement that the traveller was not going to take anyway. */
export const newRides = (journey: Journey, replacement: Journey) =>
  ridesOf(replacement).filter((ride) => !ridesOf(journey).some((planned) => isSameBoarding(planned, ride)));

/** "30 min later", against the arrival that the traveller had in mind. */
export function arrivalDifference(other: Journey, arrivalMs: number, { t, format }: JourneyWords): string {
  const minutes = Math.round((journeyArrivalMs(other) - arrivalMs) / MINUTE_MS);
  if (minutes === 0) return t('saved.wayOut.sameTime');
  return t(minutes > 0 ? 'saved.wayOut.later' : 'saved.wayOut.earlier', {
    duration: format.duration(Math.abs(minutes)),
  });
}

/** "If you miss it: 09:03, 30 min later" */
export function fallbackWords(journey: Journey, fallback: Journey, words: JourneyWords): string {
  const [ride] = ridesOf(fallback);
  const start = ride ? startOf(ride) : outerStops(fallback)[0];
  const isMuchLater = journeyArrivalMs(fallback) - journeyArrivalMs(journey) >= MUCH_LATER_MS;
  return words.t('saved.wayOut.ifMissed', {
    time: isMuchLater ? words.format.moment(shownMoment(start), words.zone(start)) : words.shownTime(start),
    difference: arrivalDifference(fallback, journeyArrivalMs(journey), words),
  });
}

/** Why a journey cannot be travelled: the first cancelled ride or missed change. */
export function troubleWords(journey: Journey, words: JourneyWords): string | undefined {
  for (const [index, ride] of ridesOf(journey).entries()) {
    const change = journey.changes[index];
    if (ride.cancelled) return words.t('journey.rideCancelled', { service: words.service(ride) });
    if (change?.state === 'missed') return words.change(change, ride);
  }
  return undefined;
}
