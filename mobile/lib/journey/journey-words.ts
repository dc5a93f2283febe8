import type { Change, Journey, Ride, Walk } from '@perron/domain/journey';
import { journeyDelayMin, ridesOf } from '@perron/domain/journey-state';
import { daysBetween, localDay } from '@perron/domain/time';
import type { RunLabel } from '@perron/domain/trip';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sentence, shownMoment, type Formatter } from '../format/formatter';
import { useFormat } from '../format/use-format';
import type { StationDirectory } from '../stations/station-directory';
import { useStations } from '../stations/use-stations';
import { durationMin, outlookOf, type Countdown } from './outlook';
import { endOf, outerStops, type Stop } from './stops';

/** The `trainType` of a train whose feed gives it none. */
export const UNNAMED_TRAIN = 'Train';

/** A journey and its parts in words, for the screen, screen readers and sharing alike. */
function journeyWords(t: TFunction, format: Formatter, stations: StationDirectory) {
  const name = (stop: Stop) => stations.nameOf(stop.stationId, stop.name);
  const zone = (stop: Stop) => stations.zoneOf(stop.stationId);
  const plannedTime = (stop: Stop) => format.time(stop.planned, zone(stop));
  const shownTime = (stop: Stop) => format.time(shownMoment(stop), zone(stop));
  const transfers = ({ transfers: count, legs }: Journey) =>
    legs.every(({ kind }) => kind === 'walk') ? t('journey.onFoot') : t('journey.transfers', { count });

  /** The day on which it is planned to leave. */
  function day(journey: Journey) {
    const [start] = outerStops(journey);
    return localDay(start.planned, zone(start));
  }

  /** A bus is never taken for a train, whatever its line is called. */
  function service({ kind, routeName }: Pick<RunLabel, 'kind' | 'routeName'>) {
    const word = t(`common.kind.${kind}`);
    if (kind === 'train') return routeName.replace(/^\S+/, (type) => (type === UNNAMED_TRAIN ? word : type));
    return routeName.toLowerCase().includes(word.toLowerCase()) ? routeName : `${word} ${routeName}`;
  }

  function outlook(journey: Journey) {
    const state = outlookOf(journey);
    if (state === 'on_foot') return undefined;
    const late = state === 'late' || state === 'slightly_late';
    return t(`journey.outlook.${late ? 'late' : state}`, { minutes: journeyDelayMin(journey) });
  }

  return {
    t,
    format,
    name,
    zone,
    plannedTime,
    shownTime,
    day,
    transfers,
    service,
    translated: stations.translated,
    ride: (ride: Pick<RunLabel, 'kind' | 'routeName' | 'headsign'>) =>
      t('journey.ride', { service: service(ride), headsign: stations.translated(ride.headsign) }),

    walk: (walk: Walk) =>
      t(walk.estimated ? 'journey.walkEstimated' : 'journey.walk', {
        distance: format.distance(walk.distanceM),
        duration: format.duration(durationMin({ legs: [walk] })),
      }),

    /** `before` is the ride that leads to it. */
    change: ({ state, minutes }: Change, before: Ride) =>
      t(`journey.changeAt.${state}`, {
        duration: format.duration(Math.abs(minutes)),
        station: name(endOf(before)),
      }),

    countdown: (countdown: Countdown) =>
      typeof countdown === 'number'
        ? t('journey.leavesIn', { count: countdown })
        : countdown && t(`journey.${countdown}`),

    spokenStop: (stop: Stop, role: 'departs' | 'arrives' | 'calls', { live = true } = {}) =>
      sentence(
        t(`journey.spoken.${role}`, { name: name(stop), time: live ? plannedTime(stop) : shownTime(stop) }),
        live && format.spokenStatus(stop, zone(stop)),
        format.spokenPlatform(stop),
      ),

    /** Each of `more` follows as a sentence of its own. */
    spokenSummary(journey: Journey, more: (string | undefined)[]): string {
      const [start, end] = outerStops(journey);
      const daysLater = daysBetween(day(journey), localDay(shownMoment(end), zone(end)));
      const [boarding] = ridesOf(journey);
      const summary = sentence(
        t('journey.spoken.times', { departure: shownTime(start), arrival: shownTime(end) }),
        daysLater > 0 && t('journey.spoken.daysLater', { count: daysLater }),
        outlook(journey),
        format.spokenDuration(durationMin(journey)),
        transfers(journey),
        ...ridesOf(journey).map(service),
        boarding && !boarding.cancelled && format.spokenPlatform(boarding),
      );
      return [summary, ...more.flatMap((fact) => (fact ? sentence(fact) : []))].join(' ');
    },
  };
}

export type JourneyWords = ReturnType<typeof journeyWords>;

export function useJourneyWords(): JourneyWords {
  const { t } = useTranslation();
  const format = useFormat();
  const stations = useStations();
  return useMemo(() => journeyWords(t, format, stations), [t, format, stations]);
}
