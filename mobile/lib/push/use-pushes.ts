import type { PushRegistration } from '@perron/domain/account';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAccount } from '../account/traveller';
import { useApi } from '../api/use-api';
import { openSavedTrip } from '../saved/links';
import { SAVED_QUERIES } from '../saved/use-trip-updates';
import { useServices } from '../services';
import { usePushPermission } from './use-push-permission';

const RETRY_MS = 30_000;

/** Tells the server where to push, at each signed-in start and whenever the token or the language changes. */
function useRegistration(rotatedToken: string | undefined) {
  const api = useApi();
  const { push } = useServices();
  const session = useAccount().token;
  const locale = useTranslation().i18n.language;
  const { permission } = usePushPermission();

  useQuery({
    queryKey: ['push-registration', session, locale, rotatedToken],
    enabled: session !== undefined && permission === 'granted',
    async queryFn() {
      const token = rotatedToken ?? (await push.register());
      if (token === null) return false;
      const body: PushRegistration = { token, locale, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
      await api.send('PUT', '/v1/me/push-token', { body, token: session });
      return true;
    },
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data ? false : RETRY_MS),
  });
}

/** Registers for pushes, brings the trips up to date when one comes, and opens its trip when it is tapped. */
export function usePushes(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const [rotatedToken, setRotatedToken] = useState<string>();
  useRegistration(rotatedToken);

  useEffect(
    () =>
      push.onMessage((message) => {
        if (message.event === 'token') return setRotatedToken(message.token);
        void queryClient.invalidateQueries(SAVED_QUERIES);
        if (message.event === 'tapped') openSavedTrip(message.data.savedTripId);
      }),
    [push, queryClient],
  );
}
