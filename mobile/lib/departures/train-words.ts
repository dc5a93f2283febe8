import { delayMinutes, punctuality } from '@perron/domain/delay';
import { sentence } from '../format/formatter';
import type { JourneyWords } from '../journey/journey-words';
import type { BoardTrain } from './use-board';

/** What a board says of one train, to the eye and to a screen reader. */
export function trainWords(
  train: BoardTrain,
  timeZone: string,
  old: boolean,
  { t, format, service, translated }: JourneyWords,
) {
  const { origin, endsAt, startsAt, cancelled } = train;
  const timing = { planned: train.plannedTime, expected: train.expectedTime, cancelled };
  // The row's own `delayMin` is 0 also when nothing is known.
  const delayMin = delayMinutes(timing.planned, timing.expected);
  const place = translated(origin ?? train.headsign);
  const shortened = endsAt
    ? t('departures.endsAt', { place: translated(endsAt) })
    : startsAt && t('departures.startsAt', { place: translated(startsAt) });

  return {
    timing,
    delayMin,
    place: origin ? t('departures.from', { place }) : place,
    shortened,
    spoken: sentence(
      t(origin ? 'departures.spoken.from' : 'departures.spoken.to', {
        time: format.time(timing.planned, timeZone),
        service: service(train),
        place,
      }),
      !(old && punctuality(delayMin) === 'on_time') && format.spokenStatus(timing, timeZone),
      !cancelled && format.spokenPlatform(train),
      shortened,
      train.extra && t('departures.spoken.extra'),
      old && t('departures.spoken.old'),
    ),
  };
}
