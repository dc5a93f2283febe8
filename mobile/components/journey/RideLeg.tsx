import type { Disruption } from '@perron/domain/disruption';
import type { Ride } from '@perron/domain/journey';
import { journeyDelayMin } from '@perron/domain/journey-state';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { weakest, type Need } from '../../lib/journey/access';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { endOf, startOf, stopsBetween, type Stop } from '../../lib/journey/stops';
import { useStations } from '../../lib/stations/use-stations';
import { size, space } from '../../lib/theme';
import { openTrip } from '../../lib/trip/trip-link';
import { DisruptionBanner } from '../disruptions/DisruptionBanner';
import {
  FoldButton,
  Icon,
  RailLine,
  RIDE_ICONS,
  Row,
  StatusTag,
  Tag,
  Tappable,
  Text,
  type Track,
} from '../ui';
import { AccessTag } from './AccessTag';
import { StopRow } from './StopRow';

interface Props {
  ride: Ride;
  /** The trips that it is made of: several where the traveller stays seated. */
  trips: Ride[];
  disruptions: Disruption[];
  day: string;
  needs: Need[];
  above?: Track;
  below?: Track;
}

export function RideLeg({ ride, trips, disruptions, day, needs, above, below }: Props) {
  const { t } = useTranslation();
  const words = useJourneyWords();
  const { byId } = useStations();
  const [unfolded, setUnfolded] = useState(false);
  const track = ride.cancelled ? 'faded' : 'ride';
  const [start, end] = [startOf(ride), endOf(ride)];
  const stops = stopsBetween(ride.stops);
  const laterNames = [...new Set(trips.map(words.service))].slice(1);
  const link =
    start.stationId !== undefined && ride.timetableChange?.kind !== 'gone'
      ? { ...ride, stationId: start.stationId, plannedTime: ride.plannedDep }
      : undefined;

  const stationAccess = ({ stationId }: Stop) =>
    needs.includes('stepFree') && (
      <Row style={styles.underName}>
        <AccessTag need="stepFree" state={byId(stationId)?.stepFree} />
      </Row>
    );

  return (
    <>
      <StopRow stop={start} spoken={words.spokenStop(start, 'departs')} day={day} above={above} below={track}>
        {stationAccess(start)}
      </StopRow>

      <RailLine above={track} below={track}>
        <Tappable disabled={!link} onPress={() => link && openTrip(link)} style={styles.train}>
          <View style={styles.line}>
            <Icon name={RIDE_ICONS[ride.kind]} size="medium" />
            <Text variant="small" style={styles.words}>
              {words.ride(ride)}
            </Text>
            {link && <Icon name="chevron-right" color="muted" size="medium" />}
          </View>
          {laterNames.length > 0 && (
            <Text variant="small" color="muted">
              {t('journey.staySeated', { names: laterNames.join(', ') })}
            </Text>
          )}
          {needs.length > 0 && (
            <Row gap="xs">
              {needs.map((need) => (
                <AccessTag key={need} need={need} state={weakest(trips.map((trip) => trip[need]))} />
              ))}
            </Row>
          )}
        </Tappable>
        <DisruptionBanner compact disruptions={disruptions} />
        <Row gap="md" style={styles.status}>
          <StatusTag delayMin={journeyDelayMin({ legs: [ride] })} cancelled={ride.cancelled} />
          {stops.length > 0 && (
            <FoldButton
              label={t('journey.stops', { count: stops.length })}
              unfolded={unfolded}
              onChange={setUnfolded}
            />
          )}
        </Row>
      </RailLine>

      {unfolded &&
        stops.map((stop, position) => (
          <StopRow
            key={position}
            minor
            stop={stop}
            spoken={words.spokenStop(stop, 'calls')}
            day={day}
            above={track}
            below={track}
          >
            {stop.cancelled && !ride.cancelled && (
              <Row style={styles.underName}>
                <Tag tone="critical" label={t('journey.stopCancelled')} />
              </Row>
            )}
          </StopRow>
        ))}

      <StopRow stop={end} spoken={words.spokenStop(end, 'arrives')} day={day} above={track} below={below}>
        {stationAccess(end)}
      </StopRow>
    </>
  );
}

const styles = StyleSheet.create({
  train: { justifyContent: 'center', gap: space.sm, paddingVertical: space.xs },
  status: { alignContent: 'center', minHeight: size.touch, rowGap: 0 },
  line: { flexDirection: 'row', gap: space.xs },
  words: { flexShrink: 1 },
  underName: { marginTop: -space.xs, marginBottom: space.sm },
});
