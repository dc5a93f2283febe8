import { localDay } from '@perron/domain/time';
import { View } from 'react-native';
import { sentence } from '../../lib/format/formatter';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { guidance } from '../../lib/on-the-way/guidance';
import { useOnline } from '../../lib/query/online';
import type { DeviceTrip } from '../../lib/saved/device-trip';
import { openSavedTrip } from '../../lib/saved/links';
import { tripOnTheWay } from '../../lib/saved/trip-list';
import { tripStatus } from '../../lib/saved/trip-words';
import { tripZone, useSavedTrips } from '../../lib/saved/use-saved-trips';
import { useTripUpdates } from '../../lib/saved/use-trip-updates';
import { useStations } from '../../lib/stations/use-stations';
import { space, themedStyles } from '../../lib/theme';
import { useNow } from '../../lib/use-now';
import { usePlanB } from '../../lib/way-out/use-plan-b';
import { Notice, Row, Tag, TappableCard, Text } from '../ui';
import { StopLine } from '../way-out/StopLine';

/** The next thing to do, while a saved trip is near or under way. */
export function OnTheWayCard() {
  const nowMs = useNow();
  const trip = tripOnTheWay(useSavedTrips().trips, nowMs);
  return trip ? <NextThing trip={trip} nowMs={nowMs} /> : null;
}

function NextThing({ trip, nowMs }: { trip: DeviceTrip; nowMs: number }) {
  const styles = useStyles();
  const words = useJourneyWords();
  const stations = useStations();
  const online = useOnline();
  const { isError } = useTripUpdates(nowMs);
  const next = guidance(trip.journey, usePlanB(trip), nowMs, words);
  if (!next) return null;

  const { t, format } = words;
  const zone = tripZone(trip.journey, stations);
  const title = t('saved.onTheWay.title', { name: stations.placeName(trip.query.to) });
  const status = tripStatus(t, trip, nowMs);
  const time = format.moment(trip.journey.fetchedAt, zone);
  const age = (!online || isError) && t(`common.freshness.${online ? 'failed' : 'offline'}`, { time });
  const spoken = [
    sentence(title, status.label, next.headline, next.detail),
    ...next.stops.flatMap(({ stop, role, detail }) => [
      words.spokenStop(stop, role, { live: false }),
      detail && sentence(detail),
    ]),
    next.warning && sentence(next.warning.title, next.warning.text),
    age,
  ];

  return (
    <TappableCard
      aria-label={spoken.filter(Boolean).join(' ')}
      onPress={() => openSavedTrip(trip.id)}
      style={styles.card}
    >
      <Row spread>
        <Text variant="smallLabel" color="accentInk" style={styles.title}>
          {title}
        </Text>
        <Tag {...status} />
      </Row>
      <View>
        <Text variant="title">{next.headline}</Text>
        {next.detail ? <Text color="muted">{next.detail}</Text> : null}
      </View>
      {next.stops.map(({ role, ...line }) => (
        <StopLine key={role} {...line} sinceDay={localDay(nowMs, zone)} />
      ))}
      {next.warning && <Notice tone="late" {...next.warning} />}
      {age && (
        <Text variant="caption" color="muted">
          {age}
        </Text>
      )}
    </TappableCard>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderColor: colors.accentInk, marginBottom: space.sm },
  title: { flexShrink: 1 },
}));
