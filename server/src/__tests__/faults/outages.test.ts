import { delayed } from '@perron/dev/feeds/live-message';
import { expect, test, vi } from 'vitest';
import { deployment, eventually, nextTrain, plan, timetable } from './deployment';

vi.setConfig({ testTimeout: 240_000 });

const FAULTS = ['refusing', 'rubbish', 'hanging'];

test('planning and boards outlive PostgreSQL, and the rest recovers when it is back', async () => {
  const { start, traveller, lines, feed, pushes } = await deployment();
  const server = await start();
  const kim = await traveller(server);

  lines.database.become('refusing');
  feed.live = () => [delayed('IC1', 6)];
  await eventually(() => nextTrain(server)).toMatchObject({ delayMin: 6 });
  expect((await plan(server)).journey.status).toBe('delayed');
  await server.api.get('/v1/disruptions').expect(200);
  expect((await server.api.get('/v1/places?q=alder').expect(200)).body.places).toHaveLength(1);
  await kim.list(server).expect(503).expect('Retry-After', /\d/);

  lines.database.become('working');
  await eventually(() => pushes).toHaveLength(1);
  expect((await kim.list(server).expect(200)).body.savedTrips).toMatchObject([{ id: kim.tripId }]);
  feed.timetable = timetable('IC2');
  await eventually(() => nextTrain(server)).toMatchObject({ tripId: 'IC2' });
  expect(server.output()).not.toContain('kim@');
});

test('a feed that refuses, sends rubbish or hangs changes nothing, and is read again afterwards', async () => {
  const { start, lines, feed } = await deployment();
  feed.live = () => [delayed('IC1', 6)];
  const server = await start();
  await eventually(() => nextTrain(server)).toMatchObject({ delayMin: 6 });

  for (const fault of FAULTS) {
    for (const line of [lines.timetable, lines.live]) {
      line.become(fault);
      await eventually(line.callsSinceChange).toBeGreaterThan(fault === 'hanging' ? 0 : 1);
    }
    expect(await nextTrain(server)).toMatchObject({ tripId: 'IC1', delayMin: 6 });
  }

  Object.assign(feed, { timetable: timetable('IC2'), live: () => [delayed('IC2', 9)] });
  for (const line of [lines.timetable, lines.live]) line.become('working');
  await eventually(() => nextTrain(server)).toMatchObject({ tripId: 'IC2', delayMin: 9 });
});

test('a push waits for a gateway that refuses, sends rubbish or hangs, and arrives once', async () => {
  const { start, traveller, lines, feed, pushes } = await deployment();
  const server = await start();
  await traveller(server);
  for (const fault of FAULTS) {
    lines.gateway.become(fault);
    feed.live = () => [delayed('IC1', 6)];
    await eventually(lines.gateway.callsSinceChange).toBeGreaterThan(0);
  }
  lines.gateway.become('working');
  await eventually(() => pushes).toHaveLength(1);

  feed.live = () => [delayed('IC1', 15)];
  await eventually(() => pushes.at(-1).message).toContain('15');
  expect(pushes).toHaveLength(2);
});

test('sign-in says that it is unavailable while the mail server fails, and works afterwards', async () => {
  const { start, traveller, lines } = await deployment();
  const server = await start();
  for (const fault of FAULTS) {
    lines.mail.become(fault);
    await server.api.post('/v1/auth/code').send({ email: 'kim@rail.example' }).expect(503);
  }
  lines.mail.become('working');
  await (await traveller(server)).list(server).expect(200);
  expect(server.output()).not.toContain('kim@');
});
