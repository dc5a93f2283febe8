import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../../http/listen';
import { gatewayPushSender } from '../gateway';

const data = { savedTripId: 'trip-1', reason: 'delay' };
const push = (platform = 'android') => ({
  token: 'device',
  platform,
  title: 'A → B',
  text: 'Late',
  data,
  lifetimeSeconds: 600,
});

async function gateway(answer = {}, status = 200) {
  const requests = [];
  const app = express().post('/gorush/api/push', express.json(), (request, response) => {
    requests.push({ authorization: request.get('Authorization'), items: request.body.notifications });
    response
      .status(status)
      .json({ success: 'ok', counts: request.body.notifications.length, logs: [], ...answer });
  });
  const { port, close } = await listen(app, 0, '127.0.0.1');
  onTestFinished(close);
  const { send } = gatewayPushSender({
    PUSH_GATEWAY_URL: `http://127.0.0.1:${port}/gorush/`,
    PUSH_GATEWAY_TOKEN: 'secret',
    PUSH_IOS_TOPIC: 'app.perron',
  });
  return { send, requests };
}

test('an Android push has its trip as tag, a lifetime and no topic', async () => {
  const { send, requests } = await gateway();
  expect(await send([push()])).toEqual(['sent']);
  const [{ authorization, items }] = requests;
  expect(authorization).toBe('Bearer secret');
  expect(items[0]).not.toHaveProperty('topic');
  expect(items[0]).toMatchObject({
    platform: 2,
    tokens: ['device'],
    title: 'A → B',
    message: 'Late',
    data: { body: data, tag: 'trip-1' },
    android: { ttl: '600s', notification: { channel_id: 'trips', tag: 'trip-1' } },
  });
});

test('an iOS push has its trip as collapse id, the bundle id and an expiry', async () => {
  const { send, requests } = await gateway({ logs: null });
  const sentAt = Math.floor(Date.now() / 1000);
  expect(await send([push('ios')])).toEqual(['sent']);
  const [item] = requests[0].items;
  expect(item).toMatchObject({ platform: 1, topic: 'app.perron', push_type: 'alert', collapse_id: 'trip-1' });
  expect(item.expiration).toBeGreaterThanOrEqual(sentAt + 600);
});

test.each([
  ['Unregistered', 'dead_token'],
  ['ExpiredToken', 'dead_token'],
  ['Requested entity was not found.', 'dead_token'],
  ['The registration token is not a valid FCM registration token', 'dead_token'],
  ['BadDeviceToken', 'mismatch'],
  ['SenderId mismatch', 'mismatch'],
  ['max capacity reached', 'failed'],
])('"%s" in the log of a 200 is %s, for that push only', async (error, outcome) => {
  const { send } = await gateway({ logs: [{ notif_id: '1', type: 'failed-push', token: '**vi**', error }] });
  expect(await send([push(), push(), push()])).toEqual(['sent', outcome, 'sent']);
});

test('pushes that the gateway did not count have failed', async () => {
  const { send } = await gateway({ counts: 0 });
  expect(await send([push(), push()])).toEqual(['failed', 'failed']);
});

test('a refusal rejects with its status', async () => {
  const { send } = await gateway({}, 401);
  await expect(send([push()])).rejects.toMatchObject({ responseCode: 401 });
});
