import type { Point } from '@perron/domain/geo';
import type { Station } from '@perron/domain/station';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useStationSuggestions } from '../../lib/stations/use-station-suggestions';
import { useAnnouncement } from '../../lib/use-announcement';
import { BlankState } from './BlankState';
import { SearchSheet } from './SearchSheet';
import { StationRows } from './StationRows';

const SUGGESTIONS = 8;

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
