import { isRide, type Journey, type Leg } from '@perron/domain/journey';
import { ridesOf, stagesOf } from '@perron/domain/journey-state';
import { daysBetween, localDay } from '@perron/domain/time';
import type { JourneyWords } from './journey-words';
import { durationMin } from './outlook';
import { endOf, outerStops, startOf, type Stop } from './stops';

export function journeyTitle(journey: Journey, { t, name }: JourneyWords): string {
  const [from, to] = outerStops(journey).map(name);
  return t('journey.fromTo', { from, to });
}

/** A journey as plain text, for a message or a calendar. */
export function journeyText(journey: Journey, link: string, words: JourneyWords): string {
  const { t, format } = words;
  const day = words.day(journey);

  function stopLine(stop: Stop) {
    const [planned, shown] = [words.plannedTime(stop), words.shownTime(stop)];
    const daysLater = daysBetween(day, localDay(stop.planned, words.zone(stop)));
    return [
      `${planned}${daysLater > 0 ? ` (+${daysLater})` : ''} ${words.name(stop)}`,
      shown !== planned && t('journey.expected', { time: shown }),
      format.spokenPlatform(stop),
    ]
      .filter(Boolean)
      .join(', ');
  }

  function heading(leg: Leg) {
    if (!isRide(leg)) return words.walk(leg);
    return leg.cancelled ? `${words.ride(leg)}: ${t('common.spoken.cancelled')}` : words.ride(leg);
  }

  const risks = ridesOf(journey).flatMap((ride, index) => {
    const change = journey.changes[index];
    return change && change.state !== 'ok' ? [words.change(change, ride)] : [];
  });

  return [
    [
      journeyTitle(journey, words),
      [format.date(day), format.duration(durationMin(journey)), words.transfers(journey)].join(' · '),
      ...risks,
    ],
    ...stagesOf(journey).map((leg) => [heading(leg), stopLine(startOf(leg)), stopLine(endOf(leg))]),
    [t('journey.openLink', { link })],
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
