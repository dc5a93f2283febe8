import { DisruptionList } from '@perron/domain/disruption';
import { toInstant } from '@perron/domain/time';
import type { Context, Feature } from '../feature';
import { callerLanguages } from '../http/caller';
import { endpoint } from '../http/endpoint';
import { listDisruptions } from './list';

export const disruptionsFeature = ({ snapshots, clock }: Context): Feature => ({
  endpoints: [
    endpoint(
      {
        method: 'get',
        path: '/v1/disruptions',
        summary: 'Disruptions and planned works, in the Accept-Language where the feed has it',
        response: DisruptionList,
      },
      ({ request, response }) => {
        const [snapshot, nowMs] = [snapshots.current(), clock.now()];
        response.vary('Accept-Language');
        const disruptions = listDisruptions(snapshot, callerLanguages(request), nowMs);
        return { disruptions, updatedAt: toInstant(nowMs), live: snapshot.live };
      },
    ),
  ],
});
