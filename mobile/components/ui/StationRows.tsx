import { distanceM, type Point } from '@perron/domain/geo';
import type { Station } from '@perron/domain/station';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/use-format';
import { useStations, useStationsQuery } from '../../lib/stations/use-stations';
import { size } from '../../lib/theme';
import { ListRow } from './design-system/ListRow';
import { Bone, Skeleton } from './design-system/Skeleton';
import { Loaded } from './Loaded';
import { SheetRows } from './SearchSheet';

interface RowProps {
  station: Station;
  near?: Point;
  onPick(station: Station): void;
  trailing?(station: Station): ReactNode;
}

const StationRow = memo(function StationRow({ station, near, onPick, trailing }: RowProps) {
  const format = useFormat();
  return (
    <ListRow
      icon="train"
      title={useStations().nameOf(station.id, station.name)}
      detail={near && format.distance(distanceM(near, station))}
      trailing={trailing?.(station)}
      onPress={() => onPick(station)}
    />
  );
});

interface Props extends Omit<RowProps, 'station'> {
  title?: string;
  stations: Station[];
  empty?: ReactNode;
}

/** Suggested stations, or why there are none. */
export function StationRows({ title, stations, empty, ...row }: Props) {
  if (stations.length === 0) return <NoStations empty={empty} />;
  return (
    <SheetRows title={title}>
      {/* Keyed by position: changing a row's words is quicker than building a new row. */}
      {stations.map((station, position) => (
        <StationRow key={position} station={station} {...row} />
      ))}
    </SheetRows>
  );
}

function NoStations({ empty }: Pick<Props, 'empty'>) {
  const { t } = useTranslation();
  return (
    <Loaded
      query={useStationsQuery()}
      offlineText={t('common.stationSearch.needsConnection')}
      skeleton={
        <Skeleton rows={4}>
          <Bone height={size.touch} />
        </Skeleton>
      }
    >
      {() => empty}
    </Loaded>
  );
}
