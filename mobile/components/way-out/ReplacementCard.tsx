import type { Journey } from '@perron/domain/journey';
import { toMs } from '@perron/domain/time';
import { StyleSheet } from 'react-native';
import { sentence } from '../../lib/format/formatter';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { outerStops, startOf, type Stop } from '../../lib/journey/stops';
import { openStation } from '../../lib/navigation';
import { space } from '../../lib/theme';
import { arrivalDifference, newRides } from '../../lib/way-out/way-out-words';
import { Button, Card, Spoken, Tappable, Text } from '../ui';
import { StopLine } from './StopLine';

interface Props {
  journey: Journey;
  replacement: Journey;
  /** The trip repeats, and keeps its usual trains on other days. */
  once: boolean;
  onTake(): void;
}

export function ReplacementCard({ journey, replacement, once, onTake }: Props) {
  const words = useJourneyWords();
  const { t } = words;
  const day = words.day(journey);
  const [, end] = outerStops(replacement);
  const arrival = t('saved.wayOut.arrive', {
    difference: arrivalDifference(replacement, toMs(journey.plannedArrival), words),
  });

  function line(stop: Stop, detail: string, spoken: string) {
    const { stationId, planned } = stop;
    const drawn = <StopLine stop={stop} detail={detail} sinceDay={day} />;
    return stationId === undefined ? (
      <Spoken key={planned} text={spoken}>
        {drawn}
      </Spoken>
    ) : (
      <Tappable key={planned} aria-label={spoken} onPress={() => openStation(stationId)}>
        {drawn}
      </Tappable>
    );
  }

  return (
    <Card style={styles.card}>
      <Text variant="title" level={2}>
        {t('saved.wayOut.title')}
      </Text>
      {newRides(journey, replacement).map((ride) =>
        line(
          startOf(ride),
          words.ride(ride),
          `${words.ride(ride)}: ${words.spokenStop(startOf(ride), 'departs')}`,
        ),
      )}
      {line(end, arrival, `${words.spokenStop(end, 'arrives', { live: false })} ${sentence(arrival)}`)}
      <Button label={t(once ? 'saved.wayOut.takeOnce' : 'saved.wayOut.take')} onPress={onTake} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
