import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavourites, USUAL_PLACES, type UsualPlace } from '../../lib/favourites/use-favourites';
import { FAVOURITE_ICONS } from '../favourites/FavouriteChips';
import { ListRow, RowsCard, SectionHeading } from '../ui';
import { PlaceSearchSheet } from './PlaceSearchSheet';

/** Invites a newcomer to set home and work. Each one that is set becomes a chip under the fields. */
export function UsualPlacesOffer() {
  const { t } = useTranslation();
  const favourites = useFavourites();
  const [setting, setSetting] = useState<UsualPlace>();
  const unset = USUAL_PLACES.filter((kind) => !favourites[kind]);
  if (unset.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('favourites.offer')} />
      <RowsCard>
        {unset.map((kind) => (
          <ListRow
            key={kind}
            icon={FAVOURITE_ICONS[kind]}
            title={t(`favourites.${kind}.set`)}
            chevron
            onPress={() => setSetting(kind)}
          />
        ))}
      </RowsCard>
      {setting && (
        <PlaceSearchSheet
          plain
          title={t(`favourites.${setting}.set`)}
          onPick={(place) => favourites.setUsual(setting, place)}
          onClose={() => setSetting(undefined)}
        />
      )}
    </>
  );
}
