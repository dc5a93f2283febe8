import { startTestServer } from '@perron/dev/testing/test-server';
import { signedInPhone } from '@perron/dev/testing/traveller';
import { DAY_MS } from '@perron/domain/time';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { editorCommands } from '../../ops/editors';
import { sessions, signInCodes } from '../tables';

let server;
beforeAll(async () => void (server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } })));
afterAll(() => server.stop());
afterEach(() => void vi.restoreAllMocks().unstubAllEnvs());

const passDays = (days) => server.clock.set(server.clock.now() + days * DAY_MS);

test('signing out ends that session only', async () => {
  const phone = await signedInPhone(server);
  const tablet = await signedInPhone(server, { email: phone.email });
  await phone.call('delete', 'auth/session').expect(204);
  await phone.call('get', 'me').expect(401).expect('WWW-Authenticate', 'Bearer');
  await tablet.call('get', 'me').expect(200);
});

test('a session lapses only when it goes unused', async () => {
  const [used, unused] = [await signedInPhone(server), await signedInPhone(server)];
  for (const days of [100, 100]) {
    passDays(days);
    await used.call('get', 'me').expect(200);
  }
  await unused.call('get', 'me').expect(401);
});

test('lapsed sessions and expired codes are cleared away', async () => {
  const { email } = await signedInPhone(server);
  await server.api.post('/v1/auth/code').send({ email }).expect(202);
  passDays(200);
  await server.restart();
  const { db } = server.context;
  await expect.poll(async () => [await db.$count(sessions), await db.$count(signInCodes)]).toEqual([0, 0]);
});

test('preferences change one at a time, and nothing else does', async () => {
  const phone = await signedInPhone(server);
  await phone.call('patch', 'me', { thresholdMin: 10 }).expect(200);
  await phone.call('patch', 'me', { eveningBefore: false, editor: true }).expect(200);
  await phone.call('patch', 'me', {}).expect(200);
  await phone.call('patch', 'me', { thresholdMin: 0 }).expect(422);
  const { body } = await phone.call('get', 'me');
  expect(body.user).toMatchObject({ notify: true, thresholdMin: 10, eveningBefore: false, editor: false });
});

test('a session shows its own push token, until another registers it', async () => {
  const pushTokenOf = async (phone) => (await phone.call('get', 'me')).body.user.pushToken;
  const seller = await signedInPhone(server, { token: 'second-hand' });
  expect(await pushTokenOf(seller)).toBe('second-hand');
  const buyer = await signedInPhone(server, { token: 'second-hand' });
  expect([await pushTokenOf(seller), await pushTokenOf(buyer)]).toEqual([undefined, 'second-hand']);
});

test('a push token that several sessions register at once ends up with one', async () => {
  await Promise.all([1, 2, 3, 4].map(() => signedInPhone(server, { token: 'shared' })));
  expect(await server.context.db.$count(sessions, eq(sessions.pushToken, 'shared'))).toBe(1);
});

test("the operator's commands give and take the editor role at once", async () => {
  vi.stubEnv('DATABASE_URL', server.databaseUrl);
  const print = vi.spyOn(console, 'log').mockReturnValue();
  const run = (name, ...words) =>
    editorCommands.find((command) => command.name() === name).parseAsync(words, { from: 'user' });

  await run('add-editor', 'Lee@Rail.example');
  const phone = await signedInPhone(server, { email: 'lee@rail.example' });
  const isEditor = async () => (await phone.call('get', 'me')).body.user.editor;
  expect(await isEditor()).toBe(true);
  await run('list-editors');
  expect(print).toHaveBeenLastCalledWith('lee@rail.example');

  await run('remove-editor', 'lee@rail.example');
  expect(await isEditor()).toBe(false);
  await expect(run('remove-editor', 'lee@rail.example')).rejects.toThrow('is not an editor');
});
