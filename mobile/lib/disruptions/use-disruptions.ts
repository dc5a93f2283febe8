import { DisruptionList } from '@perron/domain/disruption';
import { useLiveQuery } from '../query/use-live-query';

export const useDisruptions = () =>
  useLiveQuery({
    queryKey: ['disruptions'],
    load: (api) => api.get('/v1/disruptions', DisruptionList),
    kept: 1,
  });
