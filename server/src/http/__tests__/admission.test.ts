import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { withAdmission } from '../admission';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function setUp() {
  const [served, refused] = [[], []];
  const admit = withAdmission(({ url }) => served.push(url), vi.fn());
  const response = {
    writeHead: (status, headers) => ({
      end: (body) => refused.push([status, headers['Retry-After'], JSON.parse(body).code]),
    }),
  };
  const send = (count, url = '/v1/network', destroyed = false) => {
    for (let sent = 0; sent < count; sent++) admit({ url, socket: { destroyed } }, response);
  };
  return { served, refused, send };
}

test('serves a quick burst whole, except for callers who have left', () => {
  const { served, refused, send } = setUp();
  vi.spyOn(performance, 'now').mockReturnValue(0);
  send(500);
  send(5, '/gone', true);
  vi.runAllTimers();
  expect([served.length, refused]).toEqual([500, []]);
});

test('refuses all but 100 once the queue is slow, still answers health checks, and recovers', () => {
  const { served, refused, send } = setUp();
  send(150);
  vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 300);
  send(1);
  send(1, '/healthz');
  expect([served, refused]).toEqual([['/healthz'], Array(51).fill([503, '2', 'busy'])]);
  vi.runAllTimers();
  send(1);
  vi.runAllTimers();
  expect([served.length, refused.length]).toEqual([102, 51]);
});

test('refuses the end of a slow burst even when nobody else arrives', () => {
  const { served, refused, send } = setUp();
  send(1200);
  expect(refused).toHaveLength(200);
  vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 300);
  vi.runAllTimers();
  expect([served.length, refused.length]).toEqual([100, 1100]);
});
