import type { Point } from '@perron/domain/geo';
import type { Place } from '@perron/domain/place';
import { stationPlace, type Station } from '@perron/domain/station';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddresses } from '../../lib/planner/use-addresses';
import { useStationSuggestions } from '../../lib/stations/use-station-suggestions';
import { useAnnouncement } from '../../lib/use-announcement';
import { StarButton } from '../favourites/StarButton';
import { BlankState, SearchSheet, StationRows } from '../ui';
import { AddressRows } from './AddressRows';

/** With addresses on offer, the first of them should not be far below the keyboard's edge. */
const STATIONS = { alone: 8, aboveAddresses: 5 };

const star = (station: Station) => <StarButton station={stationPlace(station)} />;

interface Props extends PropsWithChildren {
  /** Another title starts with an empty field. */
  title: string;
  position?: Point;
  around?: Point;
  shortcuts: ReactNode;
  onPick(place: Place): void;
  onClose(): void;
}

/** Stations and then addresses for what is typed; before that, its children. A key redraws nothing outside it. */
export function TypedSearch({ title, position, around, shortcuts, onPick, onClose, children }: Props) {
  const { t } = useTranslation();
  const [{ typed, typedUnder }, setField] = useState({ typed: '', typedUnder: title });
  const type = (text: string) => setField({ typed: text, typedUnder: title });
  if (typedUnder !== title) type('');

  const addresses = useAddresses(typed, position ?? around);
  const stations = useStationSuggestions(
    typed,
    addresses.offered ? STATIONS.aboveAddresses : STATIONS.alone,
    position,
  );
  const found = [...stations.map(stationPlace), ...addresses.places];
  const searching = typed.trim() !== '';
  const pickStation = useCallback((station: Station) => onPick(stationPlace(station)), [onPick]);
  useAnnouncement(
    searching && addresses.state !== 'loading'
      ? t('common.stationSearch.found', { count: found.length })
      : undefined,
  );

  return (
    <SearchSheet
      title={title}
      placeholder={t(addresses.offered ? 'planner.search.placeholder' : 'common.stationSearch.placeholder')}
      typed={typed}
      onType={type}
      onSubmit={() => searching && found[0] && onPick(found[0])}
      onClose={onClose}
      shortcuts={shortcuts}
    >
      {!searching && children}
      <StationRows
        title={searching ? undefined : t('common.stationSearch.busiest')}
        stations={stations}
        near={position}
        onPick={pickStation}
        trailing={star}
        empty={
          found.length === 0 &&
          addresses.state === 'done' && (
            <BlankState
              icon="magnify"
              title={t('planner.search.noMatch')}
              text={t('planner.search.noMatchText')}
            />
          )
        }
      />
      <AddressRows addresses={addresses} onPick={onPick} />
    </SearchSheet>
  );
}
