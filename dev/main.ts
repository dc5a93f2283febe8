import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { exitWith } from '@perron/server/exit';
import { listen } from '@perron/server/http/listen';
import express from 'express';
import { createServer as createViteServer } from 'vite';
import { appRoutes } from './app-routes';
import { consoleRoutes } from './console/routes';
import { DEV_DATABASE_URL, ensureDatabase } from './database';
import { forgetFeeds } from './forget-feeds';
import { seedAddresses } from './sample/addresses';
import { seedContent } from './sample/content';
import { SAMPLE_EDITOR, seedEditor } from './sample/editor';
import { sampleTimetable } from './sample/timetable';
import { SampleTraffic } from './sample/traffic';
import { createStandInServer, startStandIns } from './stand-in-server';
import { replayClock } from './stand-ins/clock';
import { projectPath } from './testing/builds';
import { until } from './testing/until';

const LOOPBACK = '127.0.0.1';

/** Quick turns, so that a press in the console shows within seconds. */
const SAMPLE_PACE = { GTFS_RT_POLL_SECONDS: '1', GTFS_RT_STALE_SECONDS: '20', DELAY_CHECK_SECONDS: '2' };

const { env } = process;
const host = env.HOST || LOOPBACK;
const appPort = env.APP_PORT || '8081';
const address = (port: number | string) => `http://${host === LOOPBACK ? 'localhost' : host}:${port}`;

function startApp(serverUrl: string, clockOffsetMs: number) {
  const words = ['start', '--dev-client', '--port', appPort, host === LOOPBACK ? '--localhost' : '--lan'];
  return spawn(process.execPath, [projectPath('node_modules/expo/bin/cli'), ...words], {
    cwd: projectPath('dev/mobile'),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...env,
      ...(host === LOOPBACK && { EXPO_UNSTABLE_HEADLESS: '1' }),
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_API_URL: serverUrl,
      EXPO_PUBLIC_CLOCK_OFFSET_MS: String(clockOffsetMs),
    },
  });
}

async function develop() {
  await ensureDatabase(DEV_DATABASE_URL);
  await forgetFeeds(DEV_DATABASE_URL);
  const clock = replayClock(env.REPLAY_AT);
  const standIns = await startStandIns(clock, sampleTimetable(clock.now()).zip());
  const traffic = env.GTFS_URL ? undefined : new SampleTraffic(clock);
  if (traffic) standIns.feed.live = traffic.entities;

  const server = await createStandInServer(standIns, {
    LOG_LEVEL: 'warn',
    ...(traffic && SAMPLE_PACE),
    ...env,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  const { db, settings, snapshots } = server.context;
  await Promise.all([seedEditor(db), traffic && seedContent(db), traffic && seedAddresses(db)]);
  await until('a usable timetable from GTFS_URL', () => snapshots.ready, 300_000);

  const panel = await createViteServer({
    root: projectPath('admin'),
    logLevel: 'warn',
    server: { middlewareMode: true, host, hmr: { port: settings.PORT + 1 } },
  });
  const routes = express()
    .get('/', (_request, response) => response.redirect('/dev/console'))
    .use('/dev/console', consoleRoutes(standIns, server.context, traffic))
    .use(
      '/dev',
      appRoutes(standIns.pushes, () => server.context),
    )
    .get(/^\/admin$/, (_request, response) => response.redirect('/admin/'))
    .get(/^\/admin\//, panel.middlewares)
    .use(server.handler);
  const listener = await listen(routes, settings.PORT, host);
  const app = startApp(address(listener.port), clock.offsetMs);

  console.log(`
Perron is running on ${snapshots.current().plan.name}.

  App          ${address(appPort)}  (the first page takes a moment to bundle)
  Dev console  ${address(listener.port)}/dev/console  (sign-in codes, pushes, delays)
  Panel        ${address(listener.port)}/admin/  (sign in as ${SAMPLE_EDITOR})
  API          ${address(listener.port)}/v1/openapi.json
`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), once(app, 'exit')]);
  app.kill();
  await Promise.all([listener.close(0), panel.close()]);
  await server.stop();
  process.exit(app.exitCode ?? 0);
}

await develop().catch(exitWith);
