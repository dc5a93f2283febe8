import { ridesOf } from '@perron/domain/journey-state';
import type { PlannedJourney } from '@perron/domain/planning';
import { isRepeating } from '@perron/domain/repeats';
import { useJourneyWords } from '../../lib/journey/journey-words';
import type { DeviceTrip } from '../../lib/saved/device-trip';
import { openSaved } from '../../lib/saved/links';
import { useSavedAs } from '../../lib/saved/use-saved-trips';
import { useTripActions } from '../../lib/saved/use-trip-actions';
import { usePlanB } from '../../lib/way-out/use-plan-b';
import { fallbackWords, troubleWords } from '../../lib/way-out/way-out-words';
import { Notice } from '../ui';
import { ReplacementCard } from './ReplacementCard';

interface Props extends PlannedJourney {
  /** By default, the saved trip that is this journey, if there is one. */
  trip?: DeviceTrip;
  /** Gets the id of the trip that has taken a saved one's place. */
  onSwapped?(id: string): void;
}

/** The plan B of a journey, saved or not. It draws nothing while all is well. */
export function WayOut({ query, journey, trip, onSwapped = openSaved }: Props) {
  const words = useJourneyWords();
  const { save, swap } = useTripActions();
  const found = useSavedAs({ query, journey });
  const saved = trip ?? found;
  const { replacement, fallbacks = [], lastOfDay } = usePlanB({ query, journey }) ?? {};
  // A cancellation has its own notice.
  const missedChange = journey.status !== 'cancelled' && troubleWords(journey, words);

  return (
    <>
      {missedChange && <Notice tone="critical" text={`${missedChange}.`} />}
      {replacement && (
        <ReplacementCard
          journey={journey}
          replacement={replacement}
          once={saved !== undefined && isRepeating(saved)}
          onTake={() => (saved ? onSwapped(swap(saved, replacement)) : save({ query, journey: replacement }))}
        />
      )}
      {fallbacks.map(({ changeIndex, journey: fallback }) => {
        const [change, before] = [journey.changes[changeIndex], ridesOf(journey)[changeIndex]];
        return (
          <Notice
            key={changeIndex}
            tone="late"
            icon="run-fast"
            title={change && before && words.change(change, before)}
            text={fallbackWords(journey, fallback, words)}
          />
        );
      })}
      {lastOfDay && <Notice icon="weather-night" text={words.t('saved.wayOut.last')} />}
    </>
  );
}
