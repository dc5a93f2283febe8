import { isSamePlace, type Place } from '@perron/domain/place';
import { useTranslation } from 'react-i18next';
import { useFavourites, USUAL_PLACES, type UsualPlace } from '../../lib/favourites/use-favourites';
import { recentPlaces, recentSearches } from '../../lib/planner/recent-searches';
import { useStations } from '../../lib/stations/use-stations';
import { useStore } from '../../lib/storage/use-store';
import { FAVOURITE_ICONS } from '../favourites/FavouriteChips';
import { StarButton } from '../favourites/StarButton';
import { IconButton, ListRow, SheetRows } from '../ui';
import { PLACE_ICONS } from './AddressRows';

const RECENT_PLACES = 5;

interface Props {
  onPick(place: Place): void;
  onSet(kind: UsualPlace): void;
}

/** What the search offers before the first key: home, work, starred stations and recent places. */
export function KnownPlaces({ onPick, onSet }: Props) {
  const { t } = useTranslation();
  const { placeName } = useStations();
  const favourites = useFavourites();
  const recent = recentPlaces(useStore(recentSearches).value)
    .filter((place) => !favourites.all.some((favourite) => isSamePlace(favourite.place, place)))
    .slice(0, RECENT_PLACES);

  function usualRow(kind: UsualPlace) {
    const place = favourites[kind];
    const icon = FAVOURITE_ICONS[kind];
    if (!place)
      return (
        <ListRow
          key={kind}
          icon={icon}
          color="link"
          title={t(`favourites.${kind}.set`)}
          onPress={() => onSet(kind)}
        />
      );
    return (
      <ListRow
        key={kind}
        icon={icon}
        title={t(`favourites.${kind}.name`)}
        detail={placeName(place)}
        onPress={() => onPick(place)}
        trailing={
          <IconButton
            icon="close"
            color="muted"
            label={t(`favourites.${kind}.remove`)}
            onPress={() => favourites.setUsual(kind, undefined)}
          />
        }
      />
    );
  }

  const placeRow = (place: Place) => (
    <ListRow
      key={place.stationId ?? `${place.lat},${place.lon}`}
      icon={PLACE_ICONS[place.type]}
      title={placeName(place)}
      detail={place.detail}
      onPress={() => onPick(place)}
      trailing={place.type === 'station' && <StarButton station={place} />}
    />
  );

  return (
    <>
      <SheetRows title={t('favourites.title')}>
        {USUAL_PLACES.map(usualRow)}
        {favourites.stations.map(placeRow)}
      </SheetRows>
      {recent.length > 0 && <SheetRows title={t('planner.recent.title')}>{recent.map(placeRow)}</SheetRows>}
    </>
  );
}
