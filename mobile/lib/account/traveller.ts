import type { Clock } from '@perron/domain/time';
import { ApiError } from '../api/api-error';
import type { Api } from '../api/client';
import { useObserved } from '../observable';
import { requiredContext } from '../required-context';
import { replayQueue, syncTrips } from '../saved/sync';
import { tripEdits } from '../saved/trip-edits';
import { TripStore, type KeyValueStorage } from '../saved/trip-store';
import { SessionStore, type SignOut, type TextStorage } from './session-store';

/** What is the traveller's own on this phone: the sign-in and the saved trips. */
export function createTraveller(api: Api, clock: Clock, storage: KeyValueStorage, secrets: TextStorage) {
  const session = new SessionStore(api, storage, secrets);
  const store = new TripStore(storage);
  const edits = tripEdits(store, clock);
  let lastRound = Promise.resolve();

  /** What was done before signing out still reaches the account, or its other phones would go on alerting. */
  async function report(signOut: SignOut) {
    const { token, userId, afterQueued } = signOut;
    try {
      await replayQueue({ api, store, edits, token, userId, isSignedIn: () => true }, afterQueued);
      await api.send('DELETE', '/v1/auth/session', { token });
    } catch (error) {
      if (!(error instanceof ApiError) || error.temporary) throw error;
    }
    await session.settle(signOut);
  }

  async function round() {
    for (const signOut of session.snapshot().signOuts) await report(signOut);
    const { user, token } = session.snapshot();
    if (!user || !token) return;
    const isSignedIn = () => session.snapshot().token === token;
    await syncTrips({ api, store, edits, token, userId: user.id, isSignedIn });
  }

  return {
    session,
    store,
    edits,
    load: () => Promise.all([session.load(), store.load()]),

    /** Starts a round when the one under way has ended. Rejects when something is left to try again. */
    sync: () => (lastRound = lastRound.then(round, round)),

    signOut: (userId: string) => session.end(store.queueOf(userId).at(-1)?.queued ?? 0),

    async deleteAccount(userId: string) {
      await api.send('DELETE', '/v1/me');
      await Promise.all([session.forget(), edits.disown(userId)]);
    },
  };
}

export const [TravellerContext, useTraveller] =
  requiredContext<ReturnType<typeof createTraveller>>('traveller');

export function useAccount() {
  const { user, token } = useObserved(useTraveller().session);
  return { token, user: token ? user : undefined, lapsedUser: token ? undefined : user };
}
