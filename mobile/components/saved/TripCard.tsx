import { departureMs, ridesOf } from '@perron/domain/journey-state';
import { localDay } from '@perron/domain/time';
import { hasArrived } from '@perron/domain/watching';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../lib/account/traveller';
import { useOffer } from '../../lib/account/use-offer';
import { sentence } from '../../lib/format/formatter';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { countdownOf } from '../../lib/journey/outlook';
import { outerStops } from '../../lib/journey/stops';
import type { DeviceTrip } from '../../lib/saved/device-trip';
import { repeatWords, tripStatus, whereKept } from '../../lib/saved/trip-words';
import { useDayAfter } from '../../lib/saved/use-day-after';
import { tripZone } from '../../lib/saved/use-saved-trips';
import { useTripAlerts } from '../../lib/saved/use-trip-alerts';
import { useStations } from '../../lib/stations/use-stations';
import { space } from '../../lib/theme';
import { JourneySummary } from '../journey/JourneySummary';
import { RemarkLines } from '../results/RemarkLines';
import { StageStrip } from '../results/StageStrip';
import { IconButton, Row, RowsCard, Tag, Tappable, Text } from '../ui';
import { AlertSwitch } from './AlertSwitch';
import { SwipeToDelete } from './SwipeToDelete';
import { dayAfterRemarks, tripRemarks } from './trip-remarks';

interface Props {
  trip: DeviceTrip;
  nowMs: number;
  onOpen(): void;
  onSettings(): void;
  onDelete(): void;
}

export function TripCard({ trip, nowMs, onOpen, onSettings, onDelete }: Props) {
  const { journey } = trip;
  const words = useJourneyWords();
  const { t, format } = words;
  const stations = useStations();
  const alerts = useTripAlerts(trip, nowMs);
  const userId = useAccount().user?.id;
  const kept = useOffer().signIn && whereKept(trip, userId);

  const zone = tripZone(journey, stations);
  const isAhead = !hasArrived(journey, nowMs);
  const [first] = ridesOf(journey);
  const boarding = first && nowMs < departureMs(first) && journey.status !== 'cancelled' && first;
  const [departure, arrival] = outerStops(journey).map(words.shownTime);
  const [from, to] = [stations.placeName(trip.query.from), stations.placeName(trip.query.to)];
  const route = t('journey.fromTo', { from, to });
  const day = format.day(words.day(journey), zone);
  const repeats = repeatWords(trip, words);
  const status = tripStatus(t, trip, nowMs);
  const dayAfter = useDayAfter(trip, nowMs, zone);
  const remarks = [
    ...tripRemarks(trip, words, nowMs, localDay(nowMs, zone)),
    ...dayAfterRemarks(trip, dayAfter, words),
  ];
  const spoken = sentence(
    route,
    day,
    t('journey.spoken.times', { departure, arrival }),
    status.label,
    boarding && format.spokenPlatform(boarding),
    words.transfers(journey),
    ...remarks.map(({ text }) => text),
    repeats && t('saved.repeat.spoken', { days: repeats }),
    kept && t(`saved.kept.${kept}`),
  );

  return (
    <SwipeToDelete onDelete={onDelete}>
      {(unlessSwiped) => (
        <RowsCard role="group" aria-label={route}>
          <View>
            <Tappable
              aria-label={spoken}
              accessibilityActions={[{ name: 'delete', label: t('saved.delete') }]}
              onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
              onPress={() => unlessSwiped(onOpen)}
              style={styles.trip}
            >
              <Row style={styles.when}>
                <Text variant="smallLabel" color={isAhead ? 'accentInk' : 'muted'}>
                  {day}
                </Text>
                {repeats && <Tag icon="repeat" label={repeats} />}
                {kept && <Tag label={t(`saved.kept.${kept}`)} />}
              </Row>
              <Row gap="xs" style={styles.route}>
                <Text variant="label" style={styles.end}>{`${from}\u00A0→`}</Text>
                <Text variant="label" style={styles.end}>
                  {to}
                </Text>
              </Row>
              <JourneySummary
                journey={journey}
                countdown={isAhead ? countdownOf(journey, nowMs) : undefined}
                words={words}
                tag={<Tag {...status} />}
              />
              {boarding && <StageStrip journey={journey} />}
              <RemarkLines remarks={remarks} />
            </Tappable>
            <IconButton
              icon="dots-horizontal"
              color="muted"
              label={t('saved.settings.of', { route })}
              onPress={() => unlessSwiped(onSettings)}
              style={styles.settings}
            />
          </View>
          {alerts && <AlertSwitch {...alerts} toggle={() => unlessSwiped(alerts.toggle)} />}
        </RowsCard>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  trip: { gap: space.sm, padding: space.md },
  when: { marginRight: space.xxl, marginBottom: -space.xs, minHeight: space.lg },
  route: { rowGap: 0 },
  end: { flexShrink: 1 },
  settings: { position: 'absolute', top: space.xs, right: space.sm },
});
