import { distanceM, type Bounds, type Point } from '@perron/domain/geo';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormat } from '../../lib/format/use-format';
import { nearestStations } from '../../lib/location/nearest-stations';
import { usePosition } from '../../lib/location/use-position';
import { boundsOf, centreOf } from '../../lib/map/bounds';
import { useNetworkMap } from '../../lib/map/use-network-map';
import { openStation } from '../../lib/navigation';
import { useStations } from '../../lib/stations/use-stations';
import { space } from '../../lib/theme';
import { Map } from '../map/Map';
import { Button, IconButton, ListRow, Notice, RowsCard, SectionHeading } from '../ui';

const LISTED = 10;
const FRAMED = 2;

const holds = ({ south, west, north, east }: Bounds, { lat, lon }: Point) =>
  lat >= south && lat <= north && lon >= west && lon <= east;

export function NearbyStations({ country, onSearch }: { country: Bounds; onSearch(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { all, nameOf } = useStations();
  const { position, status, locate } = usePosition();
  const { viewport, setFocus, mapProps } = useNetworkMap(country, position, ({ id }) => openStation(id));

  async function showTraveller() {
    const here = (await locate()).position;
    if (!here) return;
    const reachM = nearestStations(all, here, FRAMED).at(-1)?.distanceM ?? 0;
    setFocus(boundsOf([here], 1000 + reachM * 1.2));
  }
  const onOpen = useEffectEvent(showTraveller);
  useEffect(() => void onOpen(), []);

  // The list follows the map once the traveller has moved it away from themselves.
  const atTraveller = position && (!viewport || holds(viewport.bounds, position));
  const around = atTraveller ? position : (viewport?.centre ?? centreOf(country));

  return (
    <>
      <Map
        {...mapProps}
        label={t('map.nearby.label')}
        style={styles.map}
        control={
          <IconButton
            icon="crosshairs-gps"
            color="link"
            label={t('map.nearby.showMe')}
            onPress={showTraveller}
          />
        }
      />
      <ScrollView style={styles.below} contentContainerStyle={styles.list}>
        {!position && <Button icon="magnify" label={t('common.stationSearch.title')} onPress={onSearch} />}
        {!position && status !== 'unasked' && status !== 'found' && (
          <Notice
            announced
            icon={status === 'locating' ? 'crosshairs' : 'crosshairs-off'}
            text={t(`map.nearby.${status}`)}
          />
        )}
        <SectionHeading title={t(atTraveller ? 'map.nearby.nearYou' : 'map.nearby.onMap')} />
        <RowsCard>
          {nearestStations(all, around, LISTED).map(({ station }) => (
            <ListRow
              key={station.id}
              chevron
              icon="train"
              title={nameOf(station.id, station.name)}
              detail={position && format.distance(distanceM(position, station))}
              onPress={() => openStation(station.id)}
            />
          ))}
        </RowsCard>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 5 },
  below: { flex: 4, flexGrow: 4, marginBottom: -space.md },
  list: { gap: space.sm, paddingBottom: space.md },
});
