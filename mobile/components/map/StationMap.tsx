import type { Station } from '@perron/domain/station';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { boundsOf } from '../../lib/map/bounds';
import { useStations } from '../../lib/stations/use-stations';
import { Map } from './Map';

const SURROUNDINGS_M = 250;

export function StationMap({ station }: { station: Pick<Station, 'id' | 'name' | 'lat' | 'lon'> }) {
  const { t } = useTranslation();
  const { id, lat, lon } = station;
  const name = useStations().nameOf(id, station.name);
  const focus = useMemo(() => boundsOf([{ lat, lon }], SURROUNDINGS_M), [lat, lon]);
  return (
    <Map
      label={t('map.ofStation', { name })}
      focus={focus}
      pins={[{ id, at: station, kind: 'station', label: name }]}
    />
  );
}
