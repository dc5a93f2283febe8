import { SaveAnswer, SavedTrip, SavedTripList, SaveRequest } from '@perron/domain/saved-trip';
import { eq } from 'drizzle-orm';
import { signedIn } from '../accounts/guards';
import { withAccount } from '../accounts/users';
import type { Context, Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { describeTrips } from './describe';
import { onItsNextDay } from './occurrence';
import { saveTrip } from './save';
import { accountsWithSurplus, deleteTrips, findTripsWhere, surplusExpired } from './store';
import { savedTrips } from './tables';

const CLEAN_UP_SECONDS = 3600;

/** It shows what the checker and the clean-up will make of the trips, so that it never has to wait for them. */
async function listTrips(context: Context, userId: string): Promise<SavedTrip[]> {
  const { db, snapshots, clock } = context;
  const [snapshot, nowMs] = [snapshots.current(), clock.now()];
  const surplus = await surplusExpired(db, userId, nowMs);
  const stored = await findTripsWhere(db, eq(savedTrips.userId, userId)).orderBy(savedTrips.ref);
  const kept = stored.filter(({ id }) => !surplus.includes(id));
  return describeTrips(
    context,
    userId,
    kept.map((trip) => onItsNextDay(snapshot, trip, nowMs)),
  );
}

async function dropOldTrips({ db, clock }: Context): Promise<void> {
  const nowMs = clock.now();
  for (const { userId } of await accountsWithSurplus(db, nowMs)) {
    await withAccount(db, userId, async (tx) =>
      deleteTrips(tx, userId, await surplusExpired(tx, userId, nowMs)),
    );
  }
}

export function savedTripsFeature(context: Context): Feature {
  const guard = signedIn(context);
  const oneTrip = { path: '/v1/saved-trips/:id', guard, params: SavedTrip.pick({ id: true }) };
  return {
    start: () =>
      context.schedule.every(CLEAN_UP_SECONDS, 'clean up saved trips', () => dropOldTrips(context)),
    endpoints: [
      endpoint(
        {
          method: 'get',
          path: '/v1/saved-trips',
          summary: 'List the saved trips',
          guard,
          response: SavedTripList,
        },
        async ({ actor }) => ({ savedTrips: await listTrips(context, actor.user.id) }),
      ),
      endpoint(
        {
          ...oneTrip,
          method: 'put',
          summary: 'Save a trip (201), or change the preferences of a saved one',
          body: SaveRequest,
          response: SaveAnswer,
        },
        async ({ actor, params, body, response }) => {
          const { trip, isNew } = await saveTrip(context, actor.user.id, params.id.toLowerCase(), body);
          const [savedTrip] = await describeTrips(context, actor.user.id, [trip]);
          if (isNew) response.status(201);
          return { savedTrip };
        },
      ),
      endpoint({ ...oneTrip, method: 'delete', summary: 'Delete a saved trip' }, ({ actor, params }) =>
        withAccount(context.db, actor.user.id, (tx) => deleteTrips(tx, actor.user.id, [params.id])),
      ),
    ],
  };
}
