import { Me, type AlertPreferences, type User } from '@perron/domain/account';
import { MINUTE_MS } from '@perron/domain/time';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/use-api';
import { useAccount, useTraveller } from './traveller';

/** Picks up preferences that were changed on another phone. */
export function useUserRefresh(): void {
  const api = useApi();
  const { session } = useTraveller();
  const { token } = useAccount();
  useQuery({
    queryKey: ['me', token],
    enabled: token !== undefined,
    async queryFn({ signal }) {
      await session.updateUser((await api.get('/v1/me', Me, { token, signal })).user);
      return true;
    },
    staleTime: MINUTE_MS,
    refetchInterval: 5 * MINUTE_MS,
  });
}

/** A change shows at once, and goes back if the server does not take it. */
export function usePreferences(user: User) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { session, edits } = useTraveller();

  const { mutate, isPending, variables, error } = useMutation({
    scope: { id: 'preferences' },
    async mutationFn(body: Partial<AlertPreferences>) {
      await queryClient.cancelQueries({ queryKey: ['me'] });
      const before = session.snapshot().user ?? user;
      const after = (await api.patch('/v1/me', Me, { body })).user;
      await session.updateUser(after);
      if (body.thresholdMin) await edits.followThreshold(user.id, before.thresholdMin, after.thresholdMin);
    },
  });

  return { preferences: { ...user, ...(isPending ? variables : undefined) }, change: mutate, error };
}
