import type { Place } from '@perron/domain/place';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseStation } from '../../lib/departures/use-board-choice';
import { useFavourites } from '../../lib/favourites/use-favourites';
import { useFormat } from '../../lib/format/use-format';
import { nearestStations } from '../../lib/location/nearest-stations';
import { usePosition } from '../../lib/location/use-position';
import { useStations } from '../../lib/stations/use-stations';
import { FavouriteChips } from '../favourites/FavouriteChips';
import { Chip, ChipRow } from '../ui';

const NEARBY = 3;

/** The nearest station, the favourites, and the other stations nearby. With `onSearch`, after Search. */
export function StationChips({ onSearch }: { onSearch?(): void }) {
  const { t } = useTranslation();
  const favourites = useFavourites().all;
  const format = useFormat();
  const { all, nameOf } = useStations();
  const { position } = usePosition();
  const nearby = useMemo(() => (position ? nearestStations(all, position, NEARBY) : []), [all, position]);

  function choosePlace(place: Place) {
    const id = place.stationId ?? nearestStations(all, place, 1)[0]?.station.id;
    if (id) chooseStation(id);
  }

  const [nearest, ...further] = nearby.map(({ station, distanceM }) => (
    <Chip
      key={station.id}
      icon="near-me"
      label={nameOf(station.id, station.name)}
      detail={format.distance(distanceM)}
      onPress={() => chooseStation(station.id)}
    />
  ));

  return (
    <ChipRow scroll>
      {onSearch && (
        <Chip
          icon="magnify"
          label={t(nearest || favourites.length > 0 ? 'departures.search' : 'common.stationSearch.title')}
          aria-label={t('common.stationSearch.title')}
          onPress={onSearch}
        />
      )}
      {nearest}
      <FavouriteChips onPick={choosePlace} />
      {further}
    </ChipRow>
  );
}
