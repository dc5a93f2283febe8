import { delayed } from '@perron/dev/feeds/live-message';
import { createStandInServer } from '@perron/dev/stand-in-server';
import { serverForTest } from '@perron/dev/testing/server-for-test';
import { pushesSettled } from '@perron/dev/testing/traveller';
import { until } from '@perron/dev/testing/until';
import { sql } from 'drizzle-orm';
import { Logger, runTaskList } from 'graphile-worker';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openPool } from '../../db/database';
import { createLog } from '../../log';
import { ImportedData } from '../../places/imported-data';
import { createWalking } from '../../walking/walking';
import { createChecker } from '../checker';
import { addJob } from '../job-queue';
import { pushRecords, waitingPushes } from '../tables';
import { lines, QUICK, watcher } from './lines';

const NO_ROUNDS = { DELAY_CHECK_SECONDS: '2000000' };
const runRound = ({ context }) => createChecker(context, createWalking(new ImportedData(context)))();

async function secondServer(first, settings) {
  const environment = { DATABASE_URL: first.databaseUrl, LOG_LEVEL: 'error', ...settings };
  const second = await createStandInServer(first, environment);
  onTestFinished(second.stop);
  return second;
}

test('a restart repeats nothing', async () => {
  const server = await serverForTest({ timetable: lines(), settings: QUICK });
  const kim = await watcher(server);
  await server.publish(delayed('IC1', 6));
  await pushesSettled(server);
  await server.restart();
  await pushesSettled(server);
  expect(kim.reasons()).toEqual(['delay']);
});

test('two servers queue one round between them, and push once even if both check at the same moment', async () => {
  const server = await serverForTest({ timetable: lines(), settings: NO_ROUNDS });
  const travellers = await Promise.all(Array.from({ length: 10 }, () => watcher(server)));
  await server.publish(delayed('IC1', 6));
  const second = await secondServer(server, NO_ROUNDS);
  const { snapshots, db } = second.context;
  await until('the delay', () => snapshots.ready && snapshots.current().overlay.size > 0);

  await Promise.all([server, second, server, second].map(runRound));
  await runRound(second);
  await expect.poll(() => db.$count(waitingPushes)).toBe(0);
  expect(travellers.map(({ reasons }) => reasons())).toEqual(Array(10).fill(['delay']));
  const { rowCount } = await db.execute(
    sql`select from graphile_worker.jobs where task_identifier = 'check_trips'`,
  );
  expect(rowCount).toBe(1);
});

test('a second server pushes nothing from its older timetable, and checks go on after a restart', async () => {
  const server = await serverForTest({ timetable: lines(), settings: QUICK });
  const kim = await watcher(server);
  const second = await secondServer(server, QUICK);
  const { snapshots } = second.context;
  await until('the timetable', () => snapshots.ready);

  const stillBuilding = vi.spyOn(snapshots, 'setPlan').mockReturnValue();
  await server.publishTimetable(lines({ IC1: 'Alder/4 07:55, Birch 08:25' }));
  for (let turn = 0; turn < 4; turn++) await pushesSettled(server);
  expect(kim.reasons()).toEqual(['timetable']);

  stillBuilding.mockRestore();
  snapshots.setPlan(server.context.snapshots.current().plan);
  await server.restart();
  await server.publish(delayed('IC1', 6));
  await expect.poll(kim.reasons).toEqual(['timetable', 'delay']);
});

test('a push whose job cannot be queued is not recorded either', async () => {
  const server = await serverForTest({ timetable: lines(), settings: NO_ROUNDS });
  const { db } = server.context;
  const kim = await watcher(server);
  await server.publish(delayed('IC1', 6));
  await db.execute(sql`alter table ${waitingPushes} add constraint broken check (false)`);
  await expect(runRound(server)).rejects.toThrow();
  expect(await db.$count(pushRecords)).toBe(0);
  await db.execute(sql`alter table ${waitingPushes} drop constraint broken`);
  await runRound(server);
  await expect.poll(kim.reasons).toEqual(['delay']);
});

test('the job of a process that has gone silent is freed', async () => {
  const server = await serverForTest({ timetable: lines(), settings: NO_ROUNDS });
  const { db } = server.context;
  await addJob(db, 'hang', {});
  let finish;
  const hang = () => new Promise((resolve) => (finish = resolve));
  const logger = new Logger(() => () => undefined);
  const silent = runTaskList({ logger, noHandleSignals: true }, { hang }, db.$client);
  await until('the job to be taken', () => finish);

  const holders = async () =>
    (await db.execute(sql`select locked_by from graphile_worker.jobs where task_identifier = 'hang'`)).rows;
  expect(await holders()).toEqual([{ locked_by: silent.id }]);
  await expect.poll(holders, { timeout: 50_000, interval: 500 }).toEqual([{ locked_by: null }]);
  finish();
  await silent.gracefulShutdown();
});

test('an outage in the middle of a delivery is outlived, signs nobody out and logs no secret', async () => {
  let logged = '';
  const log = createLog('debug', { write: (line) => (logged += line) });
  const server = await serverForTest({ timetable: lines(), settings: QUICK, services: { log } });
  const kim = await watcher(server, { device: { token: 'secret-device' } });
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const admin = openPool(new URL('postgres', server.databaseUrl).href);
  onTestFinished(() => admin.end());

  vi.spyOn(server.pushes, 'send').mockImplementationOnce(async () => {
    await admin.query(`alter database ${name} allow_connections false`);
    await admin.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
      name,
    ]);
    return ['failed'];
  });
  await server.publish(delayed('IC1', 6));
  await until('the delivery to fail', () => logged.includes('deliverParcel'));
  expect((await kim.call('get', 'me')).status).toBe(503);

  await admin.query(`alter database ${name} allow_connections true`);
  await expect.poll(kim.reasons, { timeout: 50_000 }).toEqual(['delay']);
  await server.publish(delayed('IC1', 20));
  await expect.poll(kim.reasons).toEqual(['delay', 'delay']);
  expect([kim.email, 'secret-device', 'Alder'].filter((secret) => logged.includes(secret))).toEqual([]);
}, 120_000);
