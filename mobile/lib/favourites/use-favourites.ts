import { Place } from '@perron/domain/place';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSnackbar } from '../snackbar';
import { useStations } from '../stations/use-stations';
import { defineStore, readableItems } from '../storage/store';
import { useStore } from '../storage/use-store';

export const USUAL_PLACES = ['home', 'work'] as const;
export type UsualPlace = (typeof USUAL_PLACES)[number];

interface Favourite {
  kind: UsualPlace | 'station';
  place: Place;
}

// Whole places rather than ids, so that a favourite outlives a timetable that lacks its station.
const schema = z.object({
  home: Place.optional().catch(undefined),
  work: Place.optional().catch(undefined),
  stations: readableItems(Place),
});
type Favourites = z.infer<typeof schema>;

const store = defineStore({ name: 'favourites', version: 1, schema, initial: { stations: [] } });

/** Home, work and starred stations. They stay on the device. */
export function useFavourites() {
  const { t } = useTranslation();
  const { value, update } = useStore(store);
  const { byId } = useStations();
  const showSnack = useSnackbar();

  const presentId = ({ stationId }: Place) => byId(stationId)?.id ?? stationId;
  const isStarred = (station: Place) =>
    value.stations.some((other) => presentId(other) === presentId(station));

  async function change(next: (before: Favourites) => Partial<Favourites>) {
    const stored = await update((before) => ({ ...before, ...next(before) }));
    if (!stored) showSnack({ text: t('common.notStored') });
  }

  const all: Favourite[] = [
    ...USUAL_PLACES.flatMap((kind) => (value[kind] ? [{ kind, place: value[kind] }] : [])),
    ...value.stations.map((place) => ({ kind: 'station' as const, place })),
  ];

  return {
    ...value,
    all,
    isStarred,
    setUsual: (kind: UsualPlace, place: Place | undefined) => change(() => ({ [kind]: place })),
    toggleStar: (station: Place) =>
      change(({ stations }) => {
        const others = stations.filter((other) => presentId(other) !== presentId(station));
        return { stations: others.length < stations.length ? others : [...stations, station] };
      }),
  };
}
