import { HOUR_MS, localDay, localMoment, shiftDay, weekdayOf } from '@perron/domain/time';
import { alert, type LiveEntity } from '../feeds/live-message';
import { SAMPLE_ZONE } from './timetable';
import type { SampleTrip } from './trips';

/** What is wrong with one run. */
export interface Incident {
  delayMin?: number;
  /** The station where it leaves from the other side of its platform. */
  movedAt?: string;
  cancelled?: boolean;
}

/** The same every day, and spaced so that Utrecht's board always shows one of each kind. */
export function everydayIncident({ line, number, turn, outward }: SampleTrip): Incident {
  if (outward && turn % 4 === 0) {
    if (line.series === 400) return { delayMin: 7 };
    if (line.series === 500) return { movedAt: 'UT' };
    if (line.series === 4100) return { cancelled: true };
  }
  return { delayMin: number % 13 === 0 ? 2 + (number % 3) : 0 };
}

export function everydayAlerts(nowMs: number): LiveEntity[] {
  const today = localDay(nowMs, SAMPLE_ZONE);
  const nextSaturday = shiftDay(today, 6 - weekdayOf(today) || 7);
  const lastQuarterOfDay = nowMs - (nowMs % (6 * HOUR_MS));
  return [
    alert({
      title: { en: 'Signal fault near Geldermalsen', nl: 'Seinstoring bij Geldermalsen' },
      advice: {
        en: 'Fewer stopping trains run. Allow 30 minutes more for your journey.',
        nl: 'Er rijden minder sprinters. Houd rekening met 30 minuten extra reistijd.',
      },
      cause: 'TECHNICAL_PROBLEM',
      effect: 'REDUCED_SERVICE',
      start: lastQuarterOfDay - HOUR_MS,
      end: lastQuarterOfDay + 9 * HOUR_MS,
      about: ['CL', 'GDM', 'ZBM'].map((stopId) => ({ stopId })),
    }),
    alert({
      title: { en: 'Track renewal at Apeldoorn', nl: 'Spoorvernieuwing bij Apeldoorn' },
      advice: {
        en: 'Travel via Zwolle, or take the replacement bus between Apeldoorn and Deventer.',
        nl: 'Reis via Zwolle, of neem de vervangende bus tussen Apeldoorn en Deventer.',
      },
      cause: 'MAINTENANCE',
      effect: 'NO_SERVICE',
      start: localMoment(nextSaturday, '01:00', SAMPLE_ZONE),
      end: localMoment(shiftDay(nextSaturday, 2), '05:00', SAMPLE_ZONE),
      about: ['APD', 'DV'].map((stopId) => ({ stopId })),
    }),
  ];
}
