import { AlertPreferences, Me, PushRegistration } from '@perron/domain/account';
import { spokenLanguage } from '@perron/domain/language';
import { eq } from 'drizzle-orm';
import type { Context } from '../feature';
import { callerLanguages } from '../http/caller';
import { endpoint } from '../http/endpoint';
import { moveThreshold } from '../saved-trips/store';
import { signedIn } from './guards';
import { registerPushToken } from './sessions';
import { users } from './tables';
import { withAccount } from './users';

export function meEndpoints(context: Context) {
  const { db } = context;
  const guard = signedIn(context);
  return [
    endpoint(
      { method: 'get', path: '/v1/me', summary: 'The signed-in user', guard, response: Me },
      ({ actor }) => ({ user: actor.user }),
    ),
    endpoint(
      {
        method: 'patch',
        path: '/v1/me',
        summary: 'Change notification preferences',
        guard,
        body: AlertPreferences.partial(),
        response: Me,
      },
      ({ actor, body }) =>
        withAccount(db, actor.user.id, async (tx, account) => {
          const changed = AlertPreferences.parse({ ...account, ...body });
          await tx.update(users).set(changed).where(eq(users.id, account.id));
          await moveThreshold(tx, account.id, account.thresholdMin, changed.thresholdMin);
          return { user: { ...actor.user, ...changed } };
        }),
    ),
    endpoint(
      { method: 'delete', path: '/v1/me', summary: 'Delete the account and all that it holds', guard },
      async ({ actor }) => {
        // Every table that refers to an account says what becomes of its rows.
        await db.delete(users).where(eq(users.id, actor.user.id));
      },
    ),
    endpoint(
      {
        method: 'put',
        path: '/v1/me/push-token',
        summary: 'Register this device for pushes',
        guard,
        body: PushRegistration,
      },
      ({ actor, body, request }) =>
        registerPushToken(
          db,
          actor.sessionId,
          body,
          spokenLanguage([body.locale, ...callerLanguages(request)]),
        ),
    ),
  ];
}
