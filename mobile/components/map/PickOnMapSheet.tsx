import { distanceM, type Bounds, type Point } from '@perron/domain/geo';
import type { Place } from '@perron/domain/place';
import { stationPlace, type Station } from '@perron/domain/station';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePointNamer } from '../../lib/location/use-point-name';
import { usePosition } from '../../lib/location/use-position';
import { boundsOf, zoomedBy } from '../../lib/map/bounds';
import { useNetworkMap } from '../../lib/map/use-network-map';
import { useStations } from '../../lib/stations/use-stations';
import { size } from '../../lib/theme';
import { useAnnouncement } from '../../lib/use-announcement';
import { Button, Icon, Sheet, Text } from '../ui';
import { Map } from './Map';
import { WithCountry } from './WithCountry';

const NEIGHBOURHOOD_M = 500;
const ON_THE_STATION_M = 15;

interface Props {
  start?: Point;
  onPick(place: Place): void;
  onClose(): void;
}

export function PickOnMapSheet(props: Props) {
  const { t } = useTranslation();
  return (
    <Sheet full scroll={false} title={t('map.pick.title')} onClose={props.onClose}>
      <WithCountry>{(country) => <Picker {...props} country={country} />}</WithCountry>
    </Sheet>
  );
}

/** The pin stays in the middle, and the map moves under it: by a drag, a tap or the arrow keys. */
function Picker({ start, country, onPick }: Props & { country: Bounds }) {
  const { t } = useTranslation();
  const { placeName } = useStations();
  const { position } = usePosition();
  const namePoint = usePointNamer();
  const [station, setStation] = useState<Station>();
  const opening = start ?? position;
  const { viewport, setFocus, mapProps } = useNetworkMap(
    opening ? boundsOf([opening], NEIGHBOURHOOD_M) : country,
    position,
    showStation,
  );

  function showStation(tapped: Station) {
    setStation(tapped);
    setFocus(boundsOf([tapped], NEIGHBOURHOOD_M));
  }

  const centre = viewport?.centre;
  const named = useQuery({
    queryKey: ['point-name', centre],
    queryFn: centre ? () => namePoint(centre) : skipToken,
    networkMode: 'always',
  });
  const place =
    centre && station && distanceM(centre, station) < ON_THE_STATION_M ? stationPlace(station) : named.data;
  useAnnouncement(place && placeName(place));

  return (
    <>
      <Map
        {...mapProps}
        label={t('map.pick.label')}
        onPress={(point) => viewport && setFocus(zoomedBy(viewport, 0, point))}
      >
        <View style={styles.middle}>
          <Icon name="map-marker" size="large" color="ink" />
        </View>
      </Map>
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2} color={place ? 'ink' : 'muted'}>
          {place ? placeName(place) : t('map.pick.naming')}
        </Text>
        <Text variant="small" color="muted">
          {t('map.pick.hint')}
        </Text>
      </View>
      <Button label={t('map.pick.choose')} disabled={!place} onPress={() => place && onPick(place)} />
    </>
  );
}

const styles = StyleSheet.create({
  // The padding lifts the pin until its tip is on the middle.
  middle: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 30,
    pointerEvents: 'none',
  },
  // Room for a name of two lines, so that the map keeps its size while names come and go.
  words: { minHeight: size.touch + 20, justifyContent: 'center' },
});
