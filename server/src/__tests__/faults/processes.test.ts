import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { delayed } from '@perron/dev/feeds/live-message';
import { expect, test, vi } from 'vitest';
import { deployment, eventually, nextTrain, plan, timetable } from './deployment';

vi.setConfig({ testTimeout: 240_000 });

test('two servers migrate at once, push once between them, and one carries on alone', async () => {
  const { start, traveller, feed, pushes } = await deployment();
  const [first, second] = await Promise.all([start(), start()]);
  const kim = await traveller(first);
  feed.live = () => [delayed('IC1', 6)];
  for (const server of [first, second])
    await eventually(() => nextTrain(server)).toMatchObject({ delayMin: 6 });
  await eventually(() => pushes).toHaveLength(1);

  expect(await first.end('SIGTERM')).toBe(0);
  feed.live = () => [delayed('IC1', 15)];
  await eventually(() => pushes.at(-1).message).toContain('15');
  expect(pushes).toHaveLength(2);
  expect((await kim.list(second)).body.savedTrips).toHaveLength(1);
});

test('a second server takes over from one that has frozen', async () => {
  const { start, traveller, feed, pushes } = await deployment();
  const frozen = await start();
  await traveller(await start());
  process.kill(frozen.pid, 'SIGSTOP');
  feed.live = () => [delayed('IC1', 6)];
  await eventually(() => pushes).toHaveLength(1);
});

test('a server killed while it stores a new timetable comes back on the last good one', async () => {
  const { start, lines, feed, holdWritesTo } = await deployment();
  const killed = await start();
  const hold = await holdWritesTo('timetable_chunks');
  feed.timetable = timetable('IC2');
  await hold.reached();
  await killed.end();
  await hold.release();

  lines.timetable.become('refusing');
  const server = await start();
  expect(await nextTrain(server)).toMatchObject({ tripId: 'IC1' });
  lines.timetable.become('working');
  await eventually(() => nextTrain(server)).toMatchObject({ tripId: 'IC2' });
});

test('a server killed during a check loses neither the trip nor its push', async () => {
  const { start, traveller, feed, pushes, holdWritesTo } = await deployment();
  const killed = await start();
  const kim = await traveller(killed);
  const hold = await holdWritesTo('waiting_pushes');
  feed.live = () => [delayed('IC1', 6)];
  await hold.reached();
  await killed.end();
  await hold.release();
  expect(pushes).toEqual([]);

  const server = await start();
  await eventually(() => pushes).toMatchObject([{ collapse_id: kim.tripId }]);
  expect((await kim.list(server)).body.savedTrips).toMatchObject([{ lastNotifiedDelayMin: 6 }]);
});

test('a push resent after a kill during its delivery replaces the first on the phone', async () => {
  const { start, traveller, lines, feed, pushes } = await deployment();
  const killed = await start();
  const kim = await traveller(killed);
  lines.gateway.become('deaf');
  feed.live = () => [delayed('IC1', 6)];
  await eventually(() => pushes).toHaveLength(1);
  await killed.end();

  lines.gateway.become('working');
  await start();
  const same = { collapse_id: kim.tripId, message: pushes[0].message };
  await eventually(() => pushes).toMatchObject([same, same]);
});

test('SIGTERM lets the request under way finish', async () => {
  const server = await (await deployment()).start();
  const { query } = await plan(server);
  const call = request(`${server.url}/v1/journeys`, { method: 'POST', headers: { Expect: '100-continue' } });
  await once(call, 'continue');

  const exitCode = server.end('SIGTERM');
  await eventually(server.output).toContain('Stopping');
  const [response] = await once(call.end(JSON.stringify(query)), 'response');
  expect((await json(response)).journeys[0].legs[0].tripId).toBe('IC1');
  expect(await exitCode).toBe(0);
});
