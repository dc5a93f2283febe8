import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { scratchDatabase } from '@perron/dev/database';
import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { SettableClock } from '@perron/dev/stand-ins/clock';
import { startFeedServer } from '@perron/dev/stand-ins/feed-server';
import { faultyLine } from '@perron/dev/testing/faulty-line';
import { spawnServer } from '@perron/dev/testing/server-process';
import { at } from '@perron/dev/testing/test-day';
import { stationPlace } from '@perron/domain/station';
import { toInstant } from '@perron/domain/time';
import express from 'express';
import pg from 'pg';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished } from 'vitest';
import { listen } from '../../http/listen';

export const timetable = (tripId = 'IC1') =>
  new GtfsFeed().trip(tripId, 'Alder/4 08:00, Harbour 09:00').zip();

/** Recovery includes waiting out a timeout or a dead process's heartbeat. */
export const eventually = (read) => expect.poll(read, { timeout: 90_000, interval: 200 });

/** Everything around a production server, each part behind a line that the test can break. */
export async function deployment() {
  const [pushes, mails, servers] = [[], [], []];
  const clock = new SettableClock(at('07:00'));
  const database = await scratchDatabase();
  const feed = await startFeedServer(clock, timetable());
  const gateway = await listen(
    express().post('/api/push', express.json(), ({ body }, response) => {
      pushes.push(...body.notifications);
      response.json({ success: 'ok', counts: body.notifications.length, logs: [] });
    }),
    0,
    '127.0.0.1',
  );
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData: (stream, _session, done) => text(stream).then((mail) => done(null, String(mails.push(mail)))),
  }).on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const lines = {
    database: await faultyLine(database.url, 5432),
    timetable: await faultyLine(feed.timetableUrl),
    live: await faultyLine(feed.liveUrl),
    gateway: await faultyLine(`http://127.0.0.1:${gateway.port}`),
    mail: await faultyLine(`smtp://127.0.0.1:${smtp.server.address().port}`),
  };
  const sql = new pg.Client(database.url);
  await sql.connect();

  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.end()));
    for (const part of [...Object.values(lines), smtp]) part.close();
    await Promise.all([feed.close(0), gateway.close(0), sql.end()]);
    await database.drop();
  });

  async function spawn() {
    const server = await spawnServer({
      DATABASE_URL: lines.database.url,
      GTFS_URL: lines.timetable.url,
      GTFS_RT_URLS: lines.live.url,
      PUSH_GATEWAY_URL: lines.gateway.url,
      SMTP_URL: lines.mail.url,
      MAIL_FROM: 'perron@rail.example',
      GTFS_REFRESH_SECONDS: '0.5',
      GTFS_RT_POLL_SECONDS: '0.2',
      DELAY_CHECK_SECONDS: '0.5',
      REPLAY_AT: toInstant(clock.now()),
    });
    servers.push(server);
    return server;
  }

  return {
    feed,
    lines,
    pushes,
    spawn,

    async start() {
      const server = await spawn();
      await server.ready();
      return server;
    },

    /** Signs in a phone and saves the day's train. Gives the call that lists its trips on any server. */
    async traveller(server) {
      const [email, tripId] = ['kim@rail.example', randomUUID()];
      await server.api.post('/v1/auth/code').send({ email }).expect(202);
      const code = /\r\n\r\n.*?\b(\d{6})\b/s.exec(mails.at(-1))[1];
      const { token } = (await server.api.post('/v1/auth/session').send({ email, code }).expect(201)).body;
      const call = ({ api }, method, path) => api[method](`/v1/${path}`).auth(token, { type: 'bearer' });
      await call(server, 'put', 'me/push-token').send({ token: 'phone', platform: 'ios' }).expect(204);
      await call(server, 'put', `saved-trips/${tripId}`)
        .send({ ...(await plan(server)), notify: true })
        .expect(201);
      return { tripId, list: (on) => call(on, 'get', 'saved-trips') };
    },

    /** Stops the server at its next write to this table, so that it can be killed exactly there. */
    async holdWritesTo(table) {
      await sql.query(`begin; lock table ${table} in share mode`);
      const waiters = async () =>
        (await sql.query(`select from pg_locks where relation = '${table}'::regclass and not granted`))
          .rowCount;
      return { reached: () => eventually(waiters).toBeGreaterThan(0), release: () => sql.query('commit') };
    },
  };
}

export async function plan({ api }) {
  const [from, to] = (await api.get('/v1/stations').expect(200)).body.stations.map(stationPlace);
  const query = { from, to, dateTime: at('07:30'), mode: 'depart' };
  return { query, journey: (await api.post('/v1/journeys').send(query).expect(200)).body.journeys[0] };
}

export const nextTrain = async ({ api }) =>
  (await api.get('/v1/stations/Alder/departures').expect(200)).body.departures[0];
