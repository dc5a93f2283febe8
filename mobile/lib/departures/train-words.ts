import { delayMinutes, punctuality } from '@perron/domain/delay';
import { sentence } from '../format/formatter';
import type { JourneyWords } from '../journey/journey-words';
import type { BoardTrain } from './use-board';

/** What a board says of one train, to the eye and to a screen reader. */
export function trainWords(train: BoardTrain, timeZone: string, old: boolean, words: JourneyWords) {
  const { t, format, translated } = words;
  const { stationId, origin, plannedTime: planned, expectedTime: expected } = train;
  const place = translated(origin ?? train.headsign);

  const cutAt = translated(train.endsAt ?? train.startsAt ?? '');
  const cutHere = cutAt !== '' && cutAt === words.name({ stationId, name: '', planned });
  const shortened =
    cutAt && t(`departures.${origin ? 'starts' : 'ends'}${cutHere ? 'Here' : 'At'}`, { place: cutAt });

  // A train that now ends here will not leave, and one that now starts here will not arrive.
  const timing = { planned, expected, cancelled: train.cancelled || cutHere };
  // The row's own `delayMin` is 0 also when nothing is known.
  const delayMin = delayMinutes(planned, expected);
  const unsure = old && !timing.cancelled && punctuality(delayMin) === 'on_time';

  return {
    timing,
    delayMin,
    place: origin ? t('departures.from', { place }) : place,
    shortened,
    spoken: sentence(
      t(origin ? 'departures.spoken.from' : 'departures.spoken.to', {
        time: format.time(planned, timeZone),
        service: words.service(train),
        place,
      }),
      !unsure && format.spokenStatus(timing, timeZone),
      !timing.cancelled && format.spokenPlatform(train),
      shortened,
      train.extra && t('departures.spoken.extra'),
      old && t('departures.spoken.old'),
    ),
  };
}
