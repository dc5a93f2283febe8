import { MemoryBackend, NO_ANSWER, refusal } from '@perron/dev-mobile/backend/memory-backend';
import { z } from 'zod';
import { createApi } from '../client';

const Answer = z.object({ ok: z.boolean() });

function clientOf(handler) {
  const backend = new MemoryBackend().on('GET /thing', handler);
  const api = createApi(backend, { installId: async () => 'install-1', language: () => 'nl' });
  const session = { token: 'secret-token', onLapsed: jest.fn() };
  return {
    backend,
    api,
    session,
    call: (options) => api.get('/thing', Answer, options).catch((error) => error),
  };
}

test('sends the bearer token only while signed in', async () => {
  const { backend, api, session, call } = clientOf(() => ({ ok: true }));
  expect(await call()).toEqual({ ok: true });
  api.setSession(session);
  await call();
  expect(backend.requests[0].headers).not.toHaveProperty('Authorization');
  expect(backend.requests[1].headers).toMatchObject({
    Authorization: 'Bearer secret-token',
    'X-Install-Id': 'install-1',
    'Accept-Language': 'nl',
  });
});

test.each([
  [refusal('deleted'), { code: 'deleted', status: 410, temporary: false }],
  [refusal('too_many_requests'), { code: 'too_many_requests', status: 429, temporary: true }],
  [refusal('busy'), { code: 'busy', status: 503, temporary: true }],
  [NO_ANSWER, { code: 'unreachable', status: undefined, temporary: true }],
  ['<html>Accept the Wi-Fi terms</html>', { code: 'bad_answer', status: undefined, temporary: true }],
])('fails with a plain error that holds no token: %p', async (answer, expected) => {
  const { api, session, call } = clientOf(() => answer);
  api.setSession(session);
  const error = await call();
  expect(error).toMatchObject(expected);
  expect(JSON.stringify(error)).not.toContain(session.token);
  expect(session.onLapsed).not.toHaveBeenCalled();
});

test('a 401 ends only the session whose token was refused', async () => {
  const { api, session, call } = clientOf(() => refusal('signed_out'));
  api.setSession(session);
  await call({ token: 'of-an-earlier-session' });
  expect(session.onLapsed).not.toHaveBeenCalled();
  await call();
  expect(session.onLapsed).toHaveBeenCalledTimes(1);
});
