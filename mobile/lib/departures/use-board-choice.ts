import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { defineStore } from '../storage/store';
import { useStore } from '../storage/use-store';
import { BOARD_SIDES, type BoardSide } from './use-board';

const lastStation = defineStore({
  name: 'last-station',
  version: 1,
  schema: z.string().nullable(),
  initial: null,
});

const BoardLink = z.object({
  station: z.string().min(1).optional().catch(undefined),
  side: z.enum(BOARD_SIDES).catch('departures'),
});

export const openBoard = (station: string) =>
  router.dismissTo({ pathname: '/departures', params: { station, side: 'departures' } });

export const chooseStation = (station: string) => router.setParams({ station });
export const chooseSide = (side: BoardSide) => router.setParams({ side });

/** The board that the link names, or else the departures of the station that was shown last. */
export function useBoardChoice() {
  const { station, side } = BoardLink.parse(useLocalSearchParams());
  const { value, loaded, update } = useStore(lastStation);
  useEffect(() => {
    if (station) void update(() => station);
  }, [station, update]);
  return { stationId: station ?? value, side, loaded };
}
