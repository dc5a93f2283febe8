import type { Bounds, Point } from '@perron/domain/geo';
import type { Station } from '@perron/domain/station';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStations } from '../stations/use-stations';
import { zoomedBy, type Viewport } from './bounds';
import type { Pin } from './pin';
import { stationClusters } from './station-clusters';

/** The state of a movable map with every station on it, and the traveller's position if it is known. */
export function useNetworkMap(
  start: Bounds,
  position: Point | undefined,
  onStation: (station: Station) => void,
) {
  const { t } = useTranslation();
  const { all, nameOf } = useStations();
  const [focus, setFocus] = useState(start);
  const [viewport, setViewport] = useState<Viewport>();
  const groupsIn = useMemo(() => stationClusters(all), [all]);

  const pinsIn = (shown: Viewport) =>
    groupsIn(shown).map(({ id, at, ...group }): Pin => {
      if ('station' in group) {
        return {
          id,
          at,
          kind: 'station',
          label: nameOf(id, group.station.name),
          onPress: () => onStation(group.station),
        };
      }
      const { count, splitsAtZoom } = group;
      const onPress = () => setFocus(zoomedBy(shown, splitsAtZoom + 0.5 - shown.zoom, at));
      return { id, at, kind: 'cluster', count, label: t('map.cluster', { count }), onPress };
    });
  const pins = viewport ? pinsIn(viewport) : [];
  if (position) pins.push({ id: 'you', at: position, kind: 'you', label: t('map.you') });

  return { viewport, setFocus, mapProps: { focus, pins, onFocus: setFocus, onMove: setViewport } };
}
