import { RefreshRequest } from '@perron/domain/planning';
import { MemoryBackend } from './memory-backend';
import { changingJourney, lateJourney } from './sample-journeys';
import { NETWORK, STATIONS } from './sample-network';

/**
 * Four stations and two journeys. Each refresh moves the late train on to the next of `delaysMin`, such as
 * `[6, 7]`, and the last one stays.
 */
export function sampleBackend({ delaysMin = [7] } = {}): MemoryBackend {
  const situation = { disruptions: [], live: NETWORK.live };
  let refreshes = 0;
  const lateNow = () => lateJourney(delaysMin[refreshes] ?? delaysMin.at(-1));

  return new MemoryBackend()
    .on('GET /v1/network', () => NETWORK)
    .on('GET /v1/stations', () => ({ stations: Object.values(STATIONS) }))
    .on('GET /v1/places', () => ({ places: [] }))
    .on('POST /v1/journeys', () => ({ ...situation, journeys: [lateNow(), changingJourney()], notices: [] }))
    .on('POST /v1/journeys/plan-b', () => ({ fallbacks: [], lastOfDay: false }))
    .on('POST /v1/journeys/refresh', ({ body }) => {
      refreshes += 1;
      const late = lateNow();
      const { journeys } = RefreshRequest.parse(body);
      return { ...situation, journeys: journeys.map((journey) => (journey.id === late.id ? late : journey)) };
    });
}
