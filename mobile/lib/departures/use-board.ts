import { ArrivalBoard, DepartureBoard, type Arrival, type Departure } from '@perron/domain/board';
import { oncePerTrain } from '@perron/domain/coupled-trains';
import type { Api } from '../api/client';
import { useLiveQuery } from '../query/use-live-query';

export const BOARD_SIDES = ['departures', 'arrivals'] as const;
export type BoardSide = (typeof BOARD_SIDES)[number];

/** A row of either side. Only an arrival has an `origin`. */
export type BoardTrain = Departure & Partial<Arrival>;

export interface Board extends Pick<DepartureBoard, 'updatedAt' | 'live'> {
  trains: BoardTrain[];
  next?: BoardTrain;
}

/** With the time, because a train can call twice. */
export const trainKey = ({ tripId, serviceDate, startTime, plannedTime }: BoardTrain) =>
  [tripId, serviceDate, startTime, plannedTime].join(' ');

async function loadBoard(api: Api, stationId: string, side: BoardSide): Promise<Board> {
  const path = `/v1/stations/${encodeURIComponent(stationId)}/${side}`;
  if (side === 'arrivals') {
    const { arrivals, ...board } = await api.get(path, ArrivalBoard);
    return { ...board, trains: oncePerTrain(arrivals) };
  }
  const { departures, ...board } = await api.get(path, DepartureBoard);
  return { ...board, trains: oncePerTrain(departures) };
}

export const useBoard = (stationId: string, side: BoardSide) =>
  useLiveQuery({
    queryKey: ['board', stationId, side],
    load: (api) => loadBoard(api, stationId, side),
    kept: 4,
  });

/** Kept apart from whole boards, so that looking at stations never pushes the last board off the device. */
export const useNextDepartures = (stationId: string, count: number) =>
  useLiveQuery({
    queryKey: ['next-departures', stationId, count],
    async load(api): Promise<Board> {
      const board = await loadBoard(api, stationId, 'departures');
      return { ...board, trains: board.trains.slice(0, count) };
    },
    kept: 4,
  });
