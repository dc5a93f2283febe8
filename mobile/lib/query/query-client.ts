import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api/api-error';
import type { CrashReporter } from '../crashes/crash-reporter';

/** After a timeout the traveller has waited long enough. */
const deservesRetry = (error: Error) =>
  error instanceof ApiError && error.temporary && error.code !== 'timeout' && error.status !== 429;

export function createQueryClient(crashes: CrashReporter): QueryClient {
  // Failed calls are everyday life on a train; anything else is a fault of ours.
  const onError = (error: Error) => {
    if (!(error instanceof ApiError)) crashes.record(error);
  };
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: { retry: (failures, error) => failures < 1 && deservesRetry(error) },
      // Offline, an action fails and says so. By default it would wait, and surprise the traveller later.
      mutations: { networkMode: 'always' },
    },
  });
}
