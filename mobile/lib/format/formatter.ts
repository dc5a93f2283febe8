import { delayMinutes, punctuality } from '@perron/domain/delay';
import type { Language } from '@perron/domain/language';
import { clockTime, daysBetween, localDay, weekdayOf, type Clock, type Moment } from '@perron/domain/time';
import { isPlatformChanged, type Platforms } from '@perron/domain/trip';
import type { Day } from 'date-fns';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { nl } from 'date-fns/locale/nl';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

const LOCALES = { en: enGB, nl };
const SHORT_WEEKDAYS = { en: 'abbreviated', nl: 'short' } as const;
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export interface Timing {
  planned: Moment;
  expected?: Moment;
  cancelled?: boolean;
}

/** The time to show: the expected one only when the train counts as late. */
export function shownMoment({ planned, expected, cancelled }: Timing): Moment {
  return cancelled || punctuality(delayMinutes(planned, expected)) === 'on_time'
    ? planned
    : (expected ?? planned);
}

/** Times, days and distances in words. Where no zone is given, the network's holds. */
export function formatter(t: TFunction, language: Language, networkZone: string, clock: Clock) {
  const locale = LOCALES[language];
  const time = (moment: Moment, zone = networkZone) => clockTime(moment, zone);
  const weekday = (index: number, width?: 'wide') =>
    locale.localize.day(index as Day, { width: width ?? SHORT_WEEKDAYS[language] });
  // Dutch months come with a full stop, which timetables leave out.
  const date = (day: string) =>
    `${weekday(weekdayOf(day))} ${format(parseISO(day), 'd MMM', { locale }).replace('.', '')}`;

  function day(calendarDay: string, zone = networkZone) {
    const near = NEAR_DAYS[daysBetween(localDay(clock.now(), zone), calendarDay) + 1];
    return near ? t(`common.${near}`) : date(calendarDay);
  }

  const dayAndTime = (moment: Moment, zone = networkZone) =>
    `${day(localDay(moment, zone), zone)} ${time(moment, zone)}`;

  return {
    /** "08:07" */
    time,
    /** "Fri 8 Jan", for `YYYY-MM-DD` */
    date,
    /** "Today", "Tomorrow" or "Fri 8 Jan", for `YYYY-MM-DD` */
    day,
    /** "Today 08:07" */
    dayAndTime,
    /** The time alone today, and with its day otherwise. */
    moment: (moment: Moment, zone = networkZone) =>
      localDay(moment, zone) === localDay(clock.now(), zone) ? time(moment, zone) : dayAndTime(moment, zone),
    /** 0 is Sunday. */
    weekday,

    /** "1 h 5 min" */
    duration(totalMin: number): string {
      const [hours, minutes] = [Math.floor(totalMin / 60), totalMin % 60];
      if (hours === 0) return t('common.minutes', { minutes });
      return minutes === 0 ? t('common.hours', { hours }) : t('common.hoursMinutes', { hours, minutes });
    },

    /** "1 hour 5 minutes" */
    spokenDuration(totalMin: number): string {
      const [hours, minutes] = [Math.floor(totalMin / 60), totalMin % 60];
      return [
        hours > 0 && t('common.spoken.hours', { count: hours }),
        (minutes > 0 || hours === 0) && t('common.spoken.minutes', { count: minutes }),
      ]
        .filter(Boolean)
        .join(' ');
    },

    /** "450 m", "2.4 km" */
    distance(metres: number): string {
      if (metres < 995) return `${Math.max(10, Math.round(metres / 10) * 10)}\u00A0m`;
      return `${(metres / 1000).toLocaleString(language, { maximumFractionDigits: metres < 10_000 ? 1 : 0 })}\u00A0km`;
    },

    /** "7 minutes late, expected 08:07", "on time", "cancelled" or "no live data" */
    spokenStatus({ planned, expected, cancelled }: Timing, zone = networkZone): string {
      if (cancelled) return t('common.spoken.cancelled');
      const delayMin = delayMinutes(planned, expected);
      if (expected === undefined || delayMin === undefined) return t('common.spoken.noLiveData');
      if (punctuality(delayMin) === 'on_time') return t('common.spoken.onTime');
      return t('common.spoken.late', { minutes: delayMin, time: time(expected, zone) });
    },

    /** "platform 6 instead of 4" */
    spokenPlatform(platforms: Platforms): string | undefined {
      const platform = platforms.platformActual ?? platforms.platformPlanned;
      if (platform === undefined) return undefined;
      return isPlatformChanged(platforms)
        ? t('common.spoken.platformChanged', { platform, planned: platforms.platformPlanned })
        : t('common.spoken.platform', { platform });
    },
  };
}

export type Formatter = ReturnType<typeof formatter>;

/** Joins the parts that are there into what a screen reader says in one breath. */
export const sentence = (...parts: (string | false | undefined)[]) => `${parts.filter(Boolean).join(', ')}.`;
