import type { Point } from '@perron/domain/geo';
import type { Place } from '@perron/domain/place';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavourites, type UsualPlace } from '../../lib/favourites/use-favourites';
import { usePosition } from '../../lib/location/use-position';
import { PickOnMapSheet } from '../map/PickOnMapSheet';
import { Chip } from '../ui';
import { KnownPlaces } from './KnownPlaces';
import { PlaceChips } from './PlaceChips';
import { TypedSearch } from './TypedSearch';

interface Props {
  title: string;
  /** A place of this search: the map opens there, and addresses near it come first. */
  around?: Point;
  /** Leaves out favourites and recent places. */
  plain?: boolean;
  onPick(place: Place): void;
  onClose(): void;
}

/** Every way to choose a place: typing, a known place, the traveller's position or the map. */
export function PlaceSearchSheet({ title, around, plain, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const { setUsual } = useFavourites();
  const { position } = usePosition();
  const [onMap, setOnMap] = useState(false);
  /** While home or work is being set, the next pick is for that, and not for the field. */
  const [setting, setSetting] = useState<UsualPlace>();
  const leave = setting ? () => setSetting(undefined) : onClose;

  function pick(place: Place) {
    if (setting) void setUsual(setting, place);
    else onPick(place);
    setOnMap(false);
    leave();
  }

  return (
    <TypedSearch
      title={setting ? t(`favourites.${setting}.set`) : title}
      position={position}
      around={around}
      onPick={pick}
      onClose={leave}
      shortcuts={
        <>
          <PlaceChips onLocated={pick}>
            <Chip icon="map-outline" label={t('map.pick.title')} onPress={() => setOnMap(true)} />
          </PlaceChips>
          {onMap && <PickOnMapSheet start={around} onPick={pick} onClose={() => setOnMap(false)} />}
        </>
      }
    >
      {!plain && !setting && <KnownPlaces onPick={pick} onSet={setSetting} />}
    </TypedSearch>
  );
}
