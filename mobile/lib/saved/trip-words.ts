import { punctuality } from '@perron/domain/delay';
import type { Journey } from '@perron/domain/journey';
import { journeyDelayMin, ridesOf } from '@perron/domain/journey-state';
import { LIMITS } from '@perron/domain/limits';
import { toMs } from '@perron/domain/time';
import { hasArrived, isExpired } from '@perron/domain/watching';
import type { TFunction } from 'i18next';
import type { JourneyWords } from '../journey/journey-words';
import { outlookOf } from '../journey/outlook';
import { endOf, startOf } from '../journey/stops';
import type { Tone } from '../theme';
import type { DeviceTrip } from './device-trip';

export const WORKING_DAYS = [1, 2, 3, 4, 5];
export const WEEK = [...WORKING_DAYS, 6, 0];

/** The one thing to say of a saved trip. Its delay is the largest at a boarding or alighting still ahead. */
export function tripStatus(t: TFunction, trip: DeviceTrip, nowMs: number): { label: string; tone: Tone } {
  const { journey } = trip;
  const outlook = outlookOf(journey);
  const isGone = ridesOf(journey).some(({ timetableChange }) => timetableChange?.kind === 'gone');
  if (isExpired(trip, nowMs)) return { label: t('saved.status.expired'), tone: 'neutral' };
  if (isGone) return { label: t('saved.status.notRunning'), tone: 'critical' };
  if (outlook === 'cancelled') return { label: t('common.status.cancelled'), tone: 'critical' };
  if (outlook === 'missed') return { label: t('journey.missedTag'), tone: 'critical' };
  if (hasArrived(journey, nowMs)) return { label: t('saved.status.arrived'), tone: 'neutral' };
  if (outlook === 'on_foot') return { label: t('saved.status.onFoot'), tone: 'neutral' };
  if (outlook === 'partly_known') return { label: t('journey.partlyKnownTag'), tone: 'neutral' };

  const minutes = journeyDelayMin(journey, nowMs);
  const state = punctuality(minutes);
  if (state === 'unknown') return { label: t('common.status.noLiveData'), tone: 'neutral' };
  if (state === 'on_time') return { label: t('common.status.onTime'), tone: 'onTime' };
  return { label: t('saved.status.delayed', { minutes }), tone: state === 'late' ? 'late' : 'neutral' };
}

/** A sentence for each ride that the timetable has moved since the trip was saved. */
export const retimings = (journey: Journey, words: JourneyWords): string[] =>
  ridesOf(journey).flatMap((ride) => {
    if (ride.timetableChange?.kind !== 'retimed') return [];
    const { formerDep, formerArr } = ride.timetableChange;
    const leaves = toMs(formerDep) !== toMs(ride.plannedDep);
    const stop = leaves ? startOf(ride) : endOf(ride);
    return words.t(leaves ? 'saved.retimed.leaves' : 'saved.retimed.arrives', {
      service: words.service(ride),
      time: words.plannedTime(stop),
      former: words.plannedTime({ ...stop, planned: leaves ? formerDep : formerArr }),
    });
  });

/** "Every day", "Mon–Fri" or "Tue, Thu" */
export function repeatWords({ repeatDays = [] }: DeviceTrip, { t, format }: JourneyWords) {
  const days = WEEK.filter((day) => repeatDays.includes(day));
  if (days.length === 0) return undefined;
  if (days.length === WEEK.length) return t('saved.repeat.daily');
  const names = days.map((day) => format.weekday(day));
  return days.length > 2 && WEEK.join().includes(days.join())
    ? `${names[0]}–${names.at(-1)}`
    : names.join(', ');
}

export const refusalWords = (t: TFunction, code: string) =>
  code === 'saved_trip_limit'
    ? t('saved.refused.limit', { limit: LIMITS.savedTrips })
    : t('saved.refused.other');

/** Nothing for a trip that is safe in the signed-in account. */
export function whereKept(trip: DeviceTrip, userId: string | undefined) {
  if (userId === undefined || trip.refusal || (trip.userId ?? userId) !== userId) return 'device';
  return trip.syncState === 'local' || trip.queued !== undefined ? 'waiting' : undefined;
}
