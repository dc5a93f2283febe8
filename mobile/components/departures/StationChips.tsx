import type { Place } from '@perron/domain/place';
import { useMemo, type PropsWithChildren } from 'react';
import { chooseStation } from '../../lib/departures/use-board-choice';
import { useFormat } from '../../lib/format/use-format';
import { nearestStations } from '../../lib/location/nearest-stations';
import { usePosition } from '../../lib/location/use-position';
import { useStations } from '../../lib/stations/use-stations';
import { FavouriteChips } from '../favourites/FavouriteChips';
import { Chip, ChipRow } from '../ui';

const NEARBY = 3;

/** After its children: the nearest station, the favourites, and the other stations nearby. */
export function StationChips({ scroll, children }: PropsWithChildren<{ scroll?: boolean }>) {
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
    <ChipRow scroll={scroll}>
      {children}
      {nearest}
      <FavouriteChips onPick={choosePlace} />
      {further}
    </ChipRow>
  );
}
