import { MINUTE_MS } from '@perron/domain/time';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { devicePosition } from './device-position';

const queryKey = ['position'];

/** Where the traveller is, once they have allowed it. Only `locate` may raise the system's question. */
export function usePosition() {
  const client = useQueryClient();
  const known = useQuery({
    queryKey,
    queryFn: () => devicePosition({ mayPrompt: false }),
    staleTime: MINUTE_MS,
    networkMode: 'always',
  });
  const asking = useMutation({
    mutationFn: () => devicePosition({ mayPrompt: true }),
    async onSuccess(fix) {
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, fix);
    },
  });
  return {
    position: known.data?.position,
    status: asking.isPending ? ('locating' as const) : (known.data?.status ?? 'unasked'),
    locate: asking.mutateAsync,
  };
}
