import { Session, type CodeRequest, type SessionRequest } from '@perron/domain/account';
import { isExpired } from '@perron/domain/watching';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { failureCode } from '../api/api-error';
import { failureText } from '../api/failure-text';
import { useApi } from '../api/use-api';
import { usePushPermission } from '../push/use-push-permission';
import { useServices } from '../services';
import { useSnackbar } from '../snackbar';
import { useTraveller } from './traveller';
import { useOffer } from './use-offer';

export type SignInMethod = 'email' | 'phone';

export const addressOf = ({ email, phone }: Partial<Record<SignInMethod, string>>) => email ?? phone ?? '';

export function signInFailure(t: TFunction, error: unknown, method: SignInMethod): string {
  const code = failureCode(error);
  switch (code) {
    case 'wrong_code':
    case 'too_many_codes':
    case 'sign_in_method_off':
      return t(`account.signIn.failure.${code}`);
    case 'address_refused':
    case 'invalid':
      return t(`account.signIn.${method}.refused`);
    default:
      return failureText(t, error);
  }
}

export function useCodeRequest() {
  const api = useApi();
  return useMutation({ mutationFn: (body: CodeRequest) => api.send('POST', '/v1/auth/code', { body }) });
}

export function useSignIn() {
  const { t } = useTranslation();
  const api = useApi();
  const { clock } = useServices();
  const { session, store } = useTraveller();
  const { alerts } = useOffer();
  const { ask } = usePushPermission();
  const showSnack = useSnackbar();

  return useMutation({
    async mutationFn(body: SessionRequest) {
      const stored = await session.begin(await api.post('/v1/auth/session', Session, { body }));
      showSnack({ text: t(stored ? 'account.signIn.done' : 'common.notStored') });
      // Trips saved while signed out get their alerts from now on.
      const wantsAlerts = store.snapshot().trips.some((trip) => trip.notify && !isExpired(trip, clock.now()));
      if (alerts && wantsAlerts) void ask();
    },
  });
}
