import type { RunLabel } from '@perron/domain/trip';
import { StyleSheet, View } from 'react-native';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { useIsOld, type LiveQuery } from '../../lib/query/use-live-query';
import { useStations } from '../../lib/stations/use-stations';
import { space } from '../../lib/theme';
import type { Progress } from '../../lib/trip/progress';
import { Notice, RIDE_ICONS, RingedIcon, Text, UpdatedAt } from '../ui';

interface Props {
  query: LiveQuery;
  train: Pick<RunLabel, 'kind' | 'routeName'>;
  progress: Progress | undefined;
  timeZone: string;
}

/** Where the train is, and how sure that is. */
export function Whereabouts({ query, train, progress, timeZone }: Props) {
  const { t, service } = useJourneyWords();
  const { nameOf } = useStations();
  const old = useIsOld(query);
  if (!progress) {
    return (
      <Notice announced tone="critical" text={t('journey.rideCancelled', { service: service(train) })} />
    );
  }
  const { state, call, live } = progress;
  return (
    <View accessible style={styles.line}>
      <RingedIcon name={RIDE_ICONS[train.kind]} color={live && !old ? 'accentInk' : 'muted'} />
      <View style={styles.words}>
        <Text variant="label">
          {t(`departures.trip.${state}`, { name: nameOf(call.stationId, call.name) })}
        </Text>
        {(old || !live) && (
          <Text variant="small" color="muted">
            {t(live ? 'departures.trip.byLastKnown' : 'departures.trip.byTimetable')}
          </Text>
        )}
        {(old || live) && <UpdatedAt query={query} timeZone={timeZone} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
