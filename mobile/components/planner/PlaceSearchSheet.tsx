import type { Point } from '@perron/domain/geo';
import type { Place } from '@perron/domain/place';
import { stationPlace } from '@perron/domain/station';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavourites, type UsualPlace } from '../../lib/favourites/use-favourites';
import { usePosition } from '../../lib/location/use-position';
import { useAddresses } from '../../lib/planner/use-addresses';
import { useStationSuggestions } from '../../lib/stations/use-station-suggestions';
import { useAnnouncement } from '../../lib/use-announcement';
import { StarButton } from '../favourites/StarButton';
import { PickOnMapSheet } from '../map/PickOnMapSheet';
import { BlankState, Chip, SearchSheet, StationRows } from '../ui';
import { AddressRows } from './AddressRows';
import { KnownPlaces } from './KnownPlaces';
import { PlaceChips } from './PlaceChips';

/** With addresses on offer, the first of them should still show above the keyboard. */
const STATIONS = { alone: 8, aboveAddresses: 5 };

interface Props {
  title: string;
  /** A place of this search: the map opens there, and addresses near it come first. */
  around?: Point;
  onPick(place: Place): void;
  onClose(): void;
}

export function PlaceSearchSheet({ title, around, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const { setUsual } = useFavourites();
  const { position } = usePosition();
  const [typed, setTyped] = useState('');
  const [onMap, setOnMap] = useState(false);
  /** While home or work is being set, the next pick is for that, and not for the field. */
  const [setting, setSetting] = useState<UsualPlace>();

  const addresses = useAddresses(typed, position ?? around);
  const stations = useStationSuggestions(
    typed,
    addresses.offered ? STATIONS.aboveAddresses : STATIONS.alone,
    position,
  );
  const found = [...stations.map(stationPlace), ...addresses.places];
  const searching = typed.trim() !== '';
  const heading = setting ? t(`favourites.${setting}.set`) : title;
  useAnnouncement(
    searching && addresses.state !== 'loading'
      ? t('common.stationSearch.found', { count: found.length })
      : undefined,
  );

  function stopSetting() {
    setSetting(undefined);
    setTyped('');
  }

  const leave = setting ? stopSetting : onClose;

  function pick(place: Place) {
    if (setting) void setUsual(setting, place);
    else onPick(place);
    setOnMap(false);
    leave();
  }

  return (
    <SearchSheet
      title={heading}
      placeholder={t(addresses.offered ? 'planner.search.placeholder' : 'common.stationSearch.placeholder')}
      typed={typed}
      onType={setTyped}
      onSubmit={() => searching && found[0] && pick(found[0])}
      onClose={leave}
      shortcuts={
        <PlaceChips onLocated={pick}>
          <Chip icon="map-outline" label={t('planner.search.pickOnMap')} onPress={() => setOnMap(true)} />
        </PlaceChips>
      }
    >
      {!searching && !setting && <KnownPlaces onPick={pick} onSet={setSetting} />}
      <StationRows
        title={searching ? undefined : t('common.stationSearch.busiest')}
        stations={stations}
        near={position}
        onPick={(station) => pick(stationPlace(station))}
        trailing={(station) => <StarButton station={stationPlace(station)} />}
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
      <AddressRows addresses={addresses} onPick={pick} />
      {onMap && <PickOnMapSheet start={around} onPick={pick} onClose={() => setOnMap(false)} />}
    </SearchSheet>
  );
}
