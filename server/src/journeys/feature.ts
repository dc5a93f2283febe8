import { RefreshedJourneys, RefreshRequest } from '@perron/domain/planning';
import { disruptionsOf } from '../disruptions/affected';
import type { Context, Feature } from '../feature';
import { callerLanguages } from '../http/caller';
import { endpoint } from '../http/endpoint';
import { refreshJourney } from './refresh';

export const journeysFeature = ({ snapshots, clock }: Context): Feature => ({
  endpoints: [
    endpoint(
      {
        method: 'post',
        path: '/v1/journeys/refresh',
        summary: 'Bring journeys up to date',
        body: RefreshRequest,
        response: RefreshedJourneys,
      },
      ({ body, request }) => {
        const [snapshot, nowMs] = [snapshots.current(), clock.now()];
        const journeys = body.journeys.map((journey) => refreshJourney(snapshot, journey, nowMs));
        const disruptions = disruptionsOf(snapshot, journeys, callerLanguages(request), nowMs);
        return { journeys, disruptions, live: snapshot.live };
      },
    ),
  ],
});
