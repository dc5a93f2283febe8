import type { Place } from '@perron/domain/place';
import { useTranslation } from 'react-i18next';
import { useFavourites } from '../../lib/favourites/use-favourites';
import { useStations } from '../../lib/stations/use-stations';
import { IconButton } from '../ui';

export function StarButton({ station }: { station: Place }) {
  const { t } = useTranslation();
  const { isStarred, toggleStar } = useFavourites();
  const name = useStations().placeName(station);
  const starred = isStarred(station);
  return (
    <IconButton
      icon={starred ? 'star' : 'star-outline'}
      color={starred ? 'accentInk' : 'muted'}
      label={t(starred ? 'favourites.unstar' : 'favourites.star', { name })}
      onPress={() => toggleStar(station)}
    />
  );
}
