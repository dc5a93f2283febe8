import { delayMinutes } from '@perron/domain/delay';
import { sentence } from '../format/formatter';
import type { JourneyWords } from '../journey/journey-words';
import type { BoardTrain } from './use-board';

/** What a board says of one train, to the eye and to a screen reader. */
export function trainWords(
  train: BoardTrain,
  timeZone: string,
  { t, format, service, translated }: JourneyWords,
) {
  const { origin, endsAt, startsAt, cancelled } = train;
  const timing = { planned: train.plannedTime, expected: train.expectedTime, cancelled };
  const place = translated(origin ?? train.headsign);
  const shortened = endsAt
    ? t('departures.endsAt', { place: translated(endsAt) })
    : startsAt && t('departures.startsAt', { place: translated(startsAt) });

  return {
    timing,
    // The row's own `delayMin` is 0 also when nothing is known.
    delayMin: delayMinutes(timing.planned, timing.expected),
    place: origin ? t('departures.from', { place }) : place,
    shortened,
    spoken: sentence(
      t(origin ? 'departures.spoken.from' : 'departures.spoken.to', {
        time: format.time(timing.planned, timeZone),
        service: service(train),
        place,
      }),
      format.spokenStatus(timing, timeZone),
      !cancelled && format.spokenPlatform(train),
      shortened,
      train.extra && t('departures.spoken.extra'),
    ),
  };
}
