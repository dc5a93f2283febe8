import type { Place } from '@perron/domain/place';
import { useTranslation } from 'react-i18next';
import { useFavourites } from '../../lib/favourites/use-favourites';
import { useStations } from '../../lib/stations/use-stations';
import { Chip } from '../ui';

export const FAVOURITE_ICONS = {
  home: 'home-outline',
  work: 'briefcase-outline',
  station: 'star-outline',
} as const;

/** A chip for each favourite, to stand in a `ChipRow`. Home and work may be addresses. */
export function FavouriteChips({ onPick }: { onPick(place: Place): void }) {
  const { t } = useTranslation();
  const { placeName } = useStations();
  return useFavourites().all.map(({ kind, place }) => (
    <Chip
      key={`${kind} ${place.stationId}`}
      icon={FAVOURITE_ICONS[kind]}
      label={kind === 'station' ? placeName(place) : t(`favourites.${kind}.name`)}
      onPress={() => onPick(place)}
    />
  ));
}
