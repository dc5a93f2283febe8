import type { Walk } from '@perron/domain/journey';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { boundsOf } from '../../lib/map/bounds';
import type { Pin } from '../../lib/map/pin';
import { useStations } from '../../lib/stations/use-stations';
import { Map } from './Map';

export function WalkMap({ walk: { fromPlace, toPlace, path, distanceM } }: { walk: Walk }) {
  const { t } = useTranslation();
  const { placeName } = useStations();
  const points = useMemo(
    () => path?.map(([lat, lon]) => ({ lat, lon })) ?? [fromPlace, toPlace],
    [path, fromPlace, toPlace],
  );
  // The margin grows with the walk, to leave room for the pins at any scale.
  const focus = useMemo(() => boundsOf(points, Math.max(60, distanceM / 5)), [points, distanceM]);
  const pins = [fromPlace, toPlace].map((place, end): Pin => ({
    id: String(end),
    at: place,
    kind: place.stationId ? 'station' : 'door',
    label: placeName(place),
  }));
  return (
    <Map
      label={t('map.ofWalk', { from: placeName(fromPlace), to: placeName(toPlace) })}
      focus={focus}
      pins={pins}
      path={points}
    />
  );
}
