import { randomUUID } from 'node:crypto';
import { serverForTest } from '@perron/dev/testing/server-for-test';
import { startTestServer } from '@perron/dev/testing/test-server';
import { MINUTE_MS } from '@perron/domain/time';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { RecipientRefused } from '../../mail/mailer';
import { sessions, signInCodes } from '../tables';

const settings = {
  REQUESTS_PER_MINUTE: '600',
  LOG_LEVEL: 'silent',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'perron@rail.example',
  SMS_GATEWAY_DOMAIN: 'sms.example',
};
let server;
beforeAll(async () => void (server = await startTestServer({ settings })));
afterAll(() => server.stop());

const newAddress = () => `${randomUUID()}@rail.example`;
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const countOf = (status, replies) => replies.filter((reply) => reply.status === status).length;
const otherThan = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');

function install(email, id = randomUUID()) {
  const post = (path, body) => server.api.post(`/v1/auth/${path}`).set('X-Install-Id', id).send(body);
  const ask = () => post('code', { email });
  return {
    ask,
    enter: (code) => post('session', { email, code }),
    code: () =>
      ask()
        .expect(202)
        .then(() => server.inbox.codeFor(email)),
  };
}

describe('a code', () => {
  test('works once, also when it is entered several times at once', async () => {
    const phone = install(newAddress());
    const code = await phone.code();
    expect(countOf(201, await times(4, () => phone.enter(code)))).toBe(1);
  });

  test('is for its own address only', async () => {
    const code = await install(newAddress(), 'same').code();
    const { body } = await install(newAddress(), 'same').enter(code).expect(401);
    expect(body.code).toBe('wrong_code');
  });

  test.each([
    [9, 201],
    [10, 401],
  ])('after %i minutes gives %i', async (minutes, status) => {
    const phone = install(newAddress());
    const code = await phone.code();
    server.clock.set(server.clock.now() + minutes * MINUTE_MS);
    await phone.enter(code).expect(status);
  });

  test.each([
    [4, 201],
    [5, 401],
    [40, 401],
  ])('after %i wrong tries at once gives %i', async (tries, status) => {
    const phone = install(newAddress());
    const code = await phone.code();
    await times(tries, (index) => phone.enter(otherThan(code, index + 1)).expect(401));
    await phone.enter(code).expect(status);
  });

  test('gets no more tries from changing installs', async () => {
    const email = newAddress();
    const phone = install(email);
    const code = await phone.code();
    await times(5, () => install(email).enter(otherThan(code)));
    await phone.enter(code).expect(401);
  });

  test("comes in the caller's language", async () => {
    await install(newAddress()).ask().set('Accept-Language', 'fr, nl-BE;q=0.8');
    expect(server.inbox.messages.at(-1).subject).toBe('Je inlogcode voor Perron');
  });

  test('is stored unreadably, like the token that it gives', async () => {
    const email = newAddress();
    const [token, code] = [await server.signIn(email), await install(email).code()];
    const { db } = server.context;
    const stored = JSON.stringify([await db.select().from(signInCodes), await db.select().from(sessions)]);
    expect([token, `"${code}"`, email].filter((secret) => stored.includes(secret))).toEqual([]);
  });
});

describe('the caps', () => {
  test.each(['an install', ''])('give "%s" five codes an hour for an address', async (id) => {
    const email = newAddress();
    const replies = await times(8, install(email, id).ask);
    expect([countOf(202, replies), countOf(429, replies)]).toEqual([5, 3]);
    expect(Number(replies.find(({ status }) => status === 429).headers['retry-after'])).toBeGreaterThan(3000);
    await install(email).ask().expect(202);
  });

  test("lift an hour after the first code, by the server's clock", async () => {
    const phone = install(newAddress());
    await times(5, phone.code);
    server.clock.set(server.clock.now() + 55 * MINUTE_MS);
    await phone.ask().expect(429);
    server.clock.set(server.clock.now() + 5 * MINUTE_MS);
    expect(countOf(202, await times(8, phone.ask))).toBe(5);
  });

  test('stop strangers, but not an install that has signed in before', async () => {
    const email = newAddress();
    const owner = install(email);
    await owner.enter(await owner.code()).expect(201);
    const ownCode = await owner.code();

    const guesses = [];
    for (let turn = 0; turn < 14; turn++) {
      const stranger = install(email);
      const wrong = otherThan(await stranger.code());
      guesses.push(...(await times(5, () => stranger.enter(wrong))));
    }
    expect([countOf(401, guesses), countOf(429, guesses)]).toEqual([30, 40]);
    await install(email).ask().expect(429);

    await owner.enter(ownCode).expect(201);
    await owner.ask().expect(202);
  });

  test('bound all SMS together, in step with the general limit', async () => {
    const { api } = await serverForTest({ settings: { REQUESTS_PER_MINUTE: '30' } });
    const ask = (index) =>
      api
        .post('/v1/auth/code')
        .set('X-Forwarded-For', `203.0.113.${index}`)
        .send({ phone: `+3161234560${index}` });
    expect(countOf(202, await times(14, ask))).toBe(10);
  });
});

describe('an address', () => {
  test('is one account however it is typed', async () => {
    const token = await server.signIn('kim@rail.example');
    const typed = install(' Kim@Rail.Example ');
    await typed.ask().expect(202, '');
    const { body } = await typed.enter(server.inbox.codeFor('kim@rail.example'));
    await server.api.get('/v1/me').auth(token, { type: 'bearer' }).expect(200, { user: body.user });
  });

  test('may be a phone number', async () => {
    await server.api.post('/v1/auth/code').send({ phone: '+31 6 1234-5678' }).expect(202);
    const phone = '+31612345678';
    const { body } = await server.api
      .post('/v1/auth/session')
      .send({ phone, code: server.inbox.codeFor(phone) });
    expect([body.user.phone, body.user.email]).toEqual([phone, undefined]);
  });

  test.each([
    [{ phone: '+4915112345678' }, 'address_refused'],
    [{ email: '4915112345678@SMS.example' }, 'address_refused'],
    [{ email: '4915112345678@eu.sms.example' }, 'address_refused'],
    [{ email: 'kim@rail.example, lee@rail.example' }, 'invalid'],
    [{ email: 'kim@rail.example\r\nBcc: lee@rail.example' }, 'invalid'],
    [{}, 'invalid'],
  ])('like %j is refused', async (address, code) => {
    const { body } = await server.api.post('/v1/auth/code').send(address).expect(422);
    expect(body.code).toBe(code);
  });

  test('that the mail server does not know is refused', async () => {
    vi.spyOn(server.inbox.mail, 'send').mockRejectedValueOnce(new RecipientRefused());
    await install(newAddress()).ask().expect(422);
  });
});

test('a failing mail server costs neither the allowance nor the former code', async () => {
  const phone = install(newAddress());
  const code = await phone.code();
  const send = vi.spyOn(server.inbox.mail, 'send').mockRejectedValue(new Error('down'));
  for (let turn = 0; turn < 6; turn++) await phone.ask().expect(503);
  send.mockRestore();
  await phone.enter(code).expect(201);
  await phone.ask().expect(202);
});

test('a way of signing in that is not set up says so', async () => {
  const { api } = await serverForTest({ services: { mail: undefined, sms: undefined } });
  for (const address of [{ email: 'kim@rail.example' }, { phone: '+31612345678' }]) {
    expect((await api.post('/v1/auth/code').send(address)).body.code).toBe('sign_in_method_off');
  }
});
