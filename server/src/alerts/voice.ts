import { TZDate } from '@date-fns/tz';
import type { Ride } from '@perron/domain/journey';
import type { Language } from '@perron/domain/language';
import type { Place } from '@perron/domain/place';
import { stationName } from '@perron/domain/station';
import { clockTime, toMs, type Moment } from '@perron/domain/time';
import type { Sighting } from '@perron/domain/trip-news';
import { format } from 'date-fns/format';
import { stationAt, zoneAt } from '../saved-trips/occurrence';
import { worksOn, type Check } from './check';
import { PHRASES } from './phrases';

/** Names a journey's stations, times and trains in one language, each time in its station's zone. */
export function voiceOf(check: Check, sighting: Sighting, language: Language) {
  const { plan } = check.snapshot;
  const say = PHRASES[language];
  const name = (place: Place) =>
    stationName(stationAt(plan, place) ?? { name: place.label, names: {} }, language);
  const time = (moment: Moment, place: Place) => clockTime(moment, zoneAt(plan, place));
  return {
    ...sighting,
    say,
    name,
    time,
    works: () => worksOn(check, sighting.journey, [language]),
    date: (moment: Moment) =>
      format(new TZDate(toMs(moment), sighting.timeZone), 'EEE d MMM', { locale: say.dateLocale }),
    platform({ platformActual, platformPlanned }: Ride) {
      const platform = platformActual ?? platformPlanned;
      return platform && say.platform(platform);
    },
    /** By the time that the traveller knows it by. */
    train({ fromPlace, toPlace, plannedDep }: Ride, departure = plannedDep) {
      return plannedDep === sighting.journey.plannedDeparture
        ? say.train(time(departure, fromPlace), name(toPlace))
        : say.laterTrain(time(departure, fromPlace), name(fromPlace), name(toPlace));
    },
  };
}

export type Voice = ReturnType<typeof voiceOf>;
