import { randomUUID } from 'node:crypto';
import type { PushRegistration } from '@perron/domain/account';
import type { JourneyQuery } from '@perron/domain/journey-query';
import { ridesOf } from '@perron/domain/journey-state';
import { JourneyPage, type PlannedJourney } from '@perron/domain/planning';
import { SavedTripList, type TripPreferences } from '@perron/domain/saved-trip';
import { waitingPushes } from '@perron/server/alerts/tables';
import type { Context } from '@perron/server/feature';
import type { TestServer } from './test-server';
import { until } from './until';

/** The option that rides these trips, such as `IC1 S2`, with the query that found it. */
export async function plannedJourney({ api }: TestServer, trips: string, query: JourneyQuery) {
  const { body } = await api.post('/v1/journeys').send(query).expect(200);
  const journey = JourneyPage.parse(body).journeys.find(
    (option) =>
      ridesOf(option)
        .map(({ tripId }) => tripId)
        .join(' ') === trips,
  );
  if (!journey) throw new Error(`No option rides ${trips}`);
  return { query, journey };
}

/** A signed-in phone that is registered for pushes. */
export async function signedInPhone(
  server: TestServer,
  { email = `${randomUUID()}@rail.example`, ...device }: Partial<PushRegistration> & { email?: string } = {},
) {
  const session = await server.signIn(email);
  const registration = { token: randomUUID(), platform: 'android', ...device };
  const call = (method: 'get' | 'put' | 'patch' | 'delete', path: string, body?: object) =>
    server.api[method](`/v1/${path}`).auth(session, { type: 'bearer' }).send(body);
  await call('put', 'me/push-token', registration).expect(204);

  return {
    email,
    call,
    async save(
      planned: PlannedJourney,
      preferences: Partial<TripPreferences> = {},
      id: string = randomUUID(),
    ) {
      const { ok, text } = await call('put', `saved-trips/${id}`, {
        ...planned,
        notify: true,
        ...preferences,
      });
      if (!ok) throw new Error(`The trip was not saved: ${text}`);
      return id;
    },
    trips: async () => SavedTripList.parse((await call('get', 'saved-trips').expect(200)).body).savedTrips,
    pushes: () => server.pushes.sent.filter(({ token }) => token === registration.token),
  };
}

async function roundsRun({ metrics }: Context): Promise<number> {
  const text = await metrics.getSingleMetricAsString('perron_checker_round_seconds');
  return Number(/_count (\d+)/.exec(text)?.[1] ?? 0);
}

/** Resolves once a whole round of checks has begun and ended. */
export async function checkedOnce({ context }: Pick<TestServer, 'context'>): Promise<void> {
  const before = await roundsRun(context);
  await until('a round of checks', async () => (await roundsRun(context)) >= before + 2);
}

/** Resolves once all that there is to push has been pushed. */
export async function pushesSettled(server: Pick<TestServer, 'context'>): Promise<void> {
  await checkedOnce(server);
  await until('the pushes to leave', async () => (await server.context.db.$count(waitingPushes)) === 0);
}
