import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WithCountry } from '../components/map/WithCountry';
import { NearbyStations } from '../components/nearby/NearbyStations';
import { IconButton, Screen, StationSearchSheet } from '../components/ui';
import { usePosition } from '../lib/location/use-position';
import { openStation } from '../lib/navigation';

export default function NearbyScreen() {
  const { t } = useTranslation();
  const { position } = usePosition();
  const [searching, setSearching] = useState(false);
  const search = () => setSearching(true);

  return (
    <Screen
      title={t('map.nearby.title')}
      scroll={false}
      actions={
        position && <IconButton icon="magnify" label={t('common.stationSearch.title')} onPress={search} />
      }
    >
      <WithCountry>{(country) => <NearbyStations country={country} onSearch={search} />}</WithCountry>
      {searching && (
        <StationSearchSheet
          near={position}
          onPick={({ id }) => openStation(id)}
          onClose={() => setSearching(false)}
        />
      )}
    </Screen>
  );
}
