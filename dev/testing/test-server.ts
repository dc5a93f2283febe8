import { Session } from '@perron/domain/account';
import type { JourneyQuery } from '@perron/domain/journey-query';
import { stationPlace } from '@perron/domain/station';
import { toInstant, type Moment } from '@perron/domain/time';
import { listen } from '@perron/server/http/listen';
import type { Services } from '@perron/server/services';
import express from 'express';
import supertest from 'supertest';
import { appRoutes } from '../app-routes';
import { scratchDatabase } from '../database';
import { GtfsFeed } from '../feeds/gtfs-feed';
import type { LiveEntity } from '../feeds/live-message';
import { createStandInServer, startStandIns } from '../stand-in-server';
import { SettableClock } from '../stand-ins/clock';
import { at } from './test-day';
import { until } from './until';

export interface TestServerOptions {
  /** Without one, the server starts but never becomes ready. */
  timetable?: GtfsFeed | Uint8Array;
  now?: Moment;
  settings?: Record<string, string>;
  services?: Partial<Services>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a database of its own, with stand-ins that the test steers. */
export async function startTestServer({
  timetable,
  now = at('07:00'),
  settings,
  services,
}: TestServerOptions = {}) {
  const database = await scratchDatabase();
  const zip = timetable instanceof GtfsFeed ? timetable.zip() : timetable;
  const standIns = await startStandIns(new SettableClock(now), zip ?? new Uint8Array());
  const { clock, feed, inbox } = standIns;
  const environment = {
    DATABASE_URL: database.url,
    GTFS_REFRESH_SECONDS: '0.3',
    GTFS_RT_POLL_SECONDS: '0.1',
    DELAY_CHECK_SECONDS: '0.3',
    REQUESTS_PER_MINUTE: '1000000',
    LOG_LEVEL: 'error',
    ...settings,
  };

  async function boot() {
    const booted = await createStandInServer(standIns, environment, services);
    if (timetable) await until('the timetable', () => booted.context.snapshots.ready);
    return booted;
  }

  let server = await boot();
  const app = express()
    .use(
      '/dev',
      appRoutes(standIns.pushes, () => server.context),
    )
    .use((request, response) => server.handler(request, response));
  const listener = await listen(app, 0, '127.0.0.1');
  const url = `http://127.0.0.1:${listener.port}`;
  const api = supertest(url);

  function place(idOrName: string) {
    const { stations } = server.context.snapshots.current().plan;
    const station = stations.find(({ id, name }) => id === idOrName || name === idOrName);
    if (!station) throw new Error(`The timetable has no station ${idOrName}`);
    return stationPlace(station);
  }

  return {
    ...standIns,
    url,
    api,
    databaseUrl: database.url,
    place,

    get context() {
      return server.context;
    },

    /** A search between two stations, leaving now. */
    query: (from: string, to: string, more: Partial<JourneyQuery> = {}): JourneyQuery => ({
      from: place(from),
      to: place(to),
      dateTime: toInstant(clock.now()),
      mode: 'depart',
      ...more,
    }),

    /** Replaces all that the live feed says, and resolves once the server has taken it in. */
    async publish(...entities: LiveEntity[]) {
      feed.live = () => entities;
      const polls = feed.livePolls;
      await until('two polls of the live feed', () => feed.livePolls >= polls + 2);
    },

    /** Resolves once the server plans on the new timetable. */
    async publishTimetable(next: GtfsFeed) {
      const version = () => server.context.snapshots.current().plan.version;
      const former = version();
      feed.timetable = next.zip();
      await until('the new timetable', () => version() !== former);
    },

    /** Signs in with the mailed code, and gives the session token. */
    async signIn(email: string) {
      await api.post('/v1/auth/code').send({ email }).expect(202);
      const { body } = await api
        .post('/v1/auth/session')
        .send({ email, code: inbox.codeFor(email) })
        .expect(201);
      return Session.parse(body).token;
    },

    async restart() {
      await server.stop();
      server = await boot();
    },

    async stop() {
      await listener.close(0);
      await server.stop();
      await feed.close();
      await database.drop();
    },
  };
}
