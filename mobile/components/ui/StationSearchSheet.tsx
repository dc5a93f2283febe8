import { distanceM, type Point } from '@perron/domain/geo';
import type { Station } from '@perron/domain/station';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/use-format';
import { useStationSuggestions } from '../../lib/stations/use-station-suggestions';
import { useStations, useStationsQuery } from '../../lib/stations/use-stations';
import { size } from '../../lib/theme';
import { useAnnouncement } from '../../lib/use-announcement';
import { BlankState } from './BlankState';
import { ListRow } from './design-system/ListRow';
import { Bone, Skeleton } from './design-system/Skeleton';
import { Loaded } from './Loaded';
import { SearchSheet, SheetRows } from './SearchSheet';

const SUGGESTIONS = 10;

interface Props extends PropsWithChildren {
  title?: string;
  /** Puts nearer stations first, and shows their distance. */
  near?: Point;
  onPick(station: Station): void;
  /** Also called after a pick. */
  onClose(): void;
}

/** Searches the stations on the device. Its children are shortcuts, shown until something is typed. */
export function StationSearchSheet({ title, near, onPick, onClose, children }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const found = useStationSuggestions(typed, SUGGESTIONS, near);
  const searching = typed.trim() !== '';
  useAnnouncement(searching ? t('common.stationSearch.found', { count: found.length }) : undefined);

  function pick(station: Station) {
    onClose();
    onPick(station);
  }

  return (
    <SearchSheet
      title={title ?? t('common.stationSearch.title')}
      placeholder={t('common.stationSearch.placeholder')}
      typed={typed}
      onType={setTyped}
      onSubmit={() => searching && found[0] && pick(found[0])}
      onClose={onClose}
    >
      {!searching && children}
      <StationRows
        title={searching ? undefined : t('common.stationSearch.busiest')}
        stations={found}
        near={near}
        onPick={pick}
        empty={
          <BlankState
            icon="magnify"
            title={t('common.stationSearch.noMatch')}
            text={t('common.stationSearch.noMatchText')}
          />
        }
      />
    </SearchSheet>
  );
}

interface RowsProps extends Pick<Props, 'title' | 'near' | 'onPick'> {
  stations: Station[];
  empty?: ReactNode;
  trailing?(station: Station): ReactNode;
}

/** Suggested stations, or why the station list is not there yet. */
export function StationRows({ title, stations, near, onPick, empty, trailing }: RowsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useStations();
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
      {() =>
        stations.length === 0 ? (
          empty
        ) : (
          <SheetRows title={title}>
            {stations.map((station, position) => (
              <ListRow
                // By position: each key then changes the rows' words, which is quicker than building new rows.
                key={position}
                icon="train"
                title={nameOf(station.id, station.name)}
                detail={near && format.distance(distanceM(near, station))}
                trailing={trailing?.(station)}
                onPress={() => onPick(station)}
              />
            ))}
          </SheetRows>
        )
      }
    </Loaded>
  );
}
