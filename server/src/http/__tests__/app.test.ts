import { serverForTest } from '@perron/dev/testing/server-for-test';
import { expect, test } from 'vitest';

test('is alive but not ready before a timetable has loaded', async () => {
  const { api } = await serverForTest();
  await api.get('/healthz').expect(200);
  const { body } = await api.get('/readyz').expect(503).expect('Retry-After', '5');
  expect(body.code).toBe('not_ready');
});

test('refuses what it cannot read with a problem document', async () => {
  const { api } = await serverForTest();
  const refusals = [
    await api.post('/v1/auth/code').type('json').send('{"from":'),
    await api.post('/v1/auth/code').send({ padding: 'x'.repeat(3_000_000) }),
    await api.get('/v1/nothing'),
  ];
  expect(refusals.map(({ status, type, body }) => [status, type, body.code])).toEqual([
    [400, 'application/problem+json', 'malformed_request'],
    [413, 'application/problem+json', 'too_large'],
    [404, 'application/problem+json', 'not_found'],
  ]);
});

test('limits each install apart from the others at its address', async () => {
  const { api } = await serverForTest({ settings: { REQUESTS_PER_MINUTE: '1' } });
  const call = (install) => api.get('/v1/openapi.json').set('X-Install-Id', install);
  await call('runaway').expect(200);
  for (let count = 0; count < 25; count++) await call('runaway').expect(429).expect('Retry-After', /^\d+$/);
  const { body } = await call('neighbour').expect(200);
  expect(body.openapi).toBe('3.1.0');
});
