import type { Departure } from '@perron/domain/board';
import type { Disruption } from '@perron/domain/disruption';
import { refusal } from './memory-backend';
import { sampleBackend } from './sample-backend';
import { at, NETWORK, SAMPLE_DAY, SAMPLE_NOW, STATIONS } from './sample-network';

/** What every live answer says of its age. */
export const FRESH = { updatedAt: SAMPLE_NOW, live: NETWORK.live };

/** A row of Alder's board: `departure('08:00', 'IC 215', 'Harbour')`. */
export const departure = (
  time: string,
  routeName: string,
  headsign: string,
  more: Partial<Departure> = {},
): Departure => ({
  kind: 'train',
  stationId: STATIONS.alder.id,
  tripId: routeName,
  serviceDate: SAMPLE_DAY,
  routeName,
  trainType: routeName.replace(/ .*/, ''),
  headsign,
  plannedTime: at(time),
  delayMin: 0,
  cancelled: false,
  ...more,
});

export const disruption = (
  title: string,
  affectedStationIds: string[],
  more: Partial<Disruption> = {},
): Disruption => ({
  id: title,
  kind: 'disruption',
  title,
  route: '',
  cause: '',
  advice: '',
  affectedStationIds,
  start: at('06:00'),
  updatedAt: SAMPLE_NOW,
  ...more,
});

const DEPARTURES = [
  departure('08:00', 'IC 215', 'Harbour', {
    expectedTime: at('08:07'),
    delayMin: 7,
    platformPlanned: '4',
    platformActual: '6',
  }),
  departure('08:12', 'S 31', 'Elm', { expectedTime: at('08:12'), platformPlanned: '1' }),
];

/** The sample backend with a board, bare station pages and no disruptions. */
export const backendWithBoards = () =>
  sampleBackend()
    .on('GET /v1/stations/:id/departures', () => ({ ...FRESH, departures: DEPARTURES }))
    .on('GET /v1/disruptions', () => ({ ...FRESH, disruptions: [] }))
    .on('GET /v1/stations/:id', ({ params }) => {
      const station = Object.values(STATIONS).find(({ id }) => id === params.id);
      return station ? { station, facilities: [], shops: [] } : refusal('not_found');
    });
