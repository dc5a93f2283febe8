import type { Disruption } from '@perron/domain/disruption';
import type { Journey } from '@perron/domain/journey';
import { isRepeating } from '@perron/domain/repeats';
import { hasArrived } from '@perron/domain/watching';
import type { JourneyWords } from '../../lib/journey/journey-words';
import type { OpenJourney } from '../../lib/journey/open-journey';
import { disruptionsOf } from '../../lib/journey/outlook';
import type { DeviceTrip } from '../../lib/saved/device-trip';
import { refusalWords, retimings } from '../../lib/saved/trip-words';
import { remarksOn, type Remark } from '../results/remarks';

function remarksOnSaved(journey: Journey, disruptions: Disruption[], words: JourneyWords): Remark[] {
  // Once it is chosen, it no longer matters that it was offered as an alternative.
  const remarks = remarksOn({ ...journey, status: 'normal' }, disruptionsOf(journey, disruptions), words);
  for (const text of retimings(journey, words))
    remarks.push({ text, icon: 'clock-edit-outline', tone: 'late' });
  return remarks;
}

/** What the traveller should know of a saved trip, as soon as the phone does. */
export function tripRemarks(trip: DeviceTrip, words: JourneyWords, nowMs: number, today: string): Remark[] {
  const { journey, disruptions, pausedUntil = '', refusal } = trip;
  if (hasArrived(journey, nowMs)) return [];
  const remarks = remarksOnSaved(journey, disruptions, words);
  if (isRepeating(trip) && pausedUntil >= today) {
    const text = words.t('saved.repeat.pausedUntil', { date: words.format.date(pausedUntil) });
    remarks.push({ text, icon: 'pause-circle-outline', tone: 'neutral' });
  }
  if (refusal)
    remarks.push({ text: refusalWords(words.t, refusal), icon: 'cloud-off-outline', tone: 'critical' });
  return remarks;
}

/** What is wrong with tomorrow's journey. Lesser things that hold for today's as well are not said twice. */
export function dayAfterRemarks(
  trip: DeviceTrip,
  dayAfter: OpenJourney | undefined,
  words: JourneyWords,
): Remark[] {
  if (!dayAfter) return [];
  const today = remarksOnSaved(trip.journey, trip.disruptions, words).map(({ text }) => text);
  return remarksOnSaved(dayAfter.journey, dayAfter.disruptions, words)
    .filter(({ tone, text }) => tone === 'critical' || (tone === 'late' && !today.includes(text)))
    .map((remark) => ({ ...remark, text: words.t('saved.tomorrow.remark', { remark: remark.text }) }));
}
