import { PUSH_CHANNEL_ID } from '@perron/domain/saved-trip';
import { z } from 'zod';
import type { Settings } from '../settings';
import type { Push, PushOutcome, PushSender } from './push-sender';

const TIMEOUT_MS = 15_000;
const DEAD_TOKEN =
  /Unregistered|ExpiredToken|Requested entity was not found|NotRegistered|not a valid FCM registration token/i;
// These also follow from a wrong APNs environment, bundle id or Firebase project, so the token may be fine.
const MISMATCH = /BadDeviceToken|DeviceTokenNotForTopic|SenderId mismatch/i;

const Answer = z.object({
  counts: z.number(),
  logs: z
    .array(z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string().default('') }))
    .nullish(),
});

class GatewayRefusal extends Error {
  constructor(readonly responseCode: number) {
    super(`The push gateway answered ${responseCode}`);
  }
}

function notification(push: Push, index: number, iosTopic: string): object {
  const tag = push.data.savedTripId;
  const common = {
    notif_id: String(index),
    tokens: [push.token],
    title: push.title,
    message: push.text,
    priority: 'high',
    sound: 'default',
    // expo-notifications reads its data from `body`, and on Android its identifier from `tag`.
    data: { body: push.data, tag },
    collapse_id: tag,
  };
  if (push.platform === 'android') {
    const android = { ttl: `${push.lifetimeSeconds}s`, notification: { channel_id: PUSH_CHANNEL_ID, tag } };
    return { ...common, platform: 2, android };
  }
  // APNs goes by the real time, also when the server replays another.
  const expiration = Math.floor(Date.now() / 1000) + push.lifetimeSeconds;
  return { ...common, platform: 1, topic: iosTopic, push_type: 'alert', expiration };
}

function outcomeOf(error: string): PushOutcome {
  if (DEAD_TOKEN.test(error)) return 'dead_token';
  return MISMATCH.test(error) ? 'mismatch' : 'failed';
}

/** Speaks Gorush's protocol. The gateway reports failures only when it runs with `core.sync: true`. */
export function gatewayPushSender(
  settings: Pick<Settings, 'PUSH_GATEWAY_URL' | 'PUSH_GATEWAY_TOKEN' | 'PUSH_IOS_TOPIC'>,
): PushSender | undefined {
  const { PUSH_GATEWAY_URL: base, PUSH_GATEWAY_TOKEN: bearer, PUSH_IOS_TOPIC: iosTopic } = settings;
  if (!base) return undefined;
  const url = `${base.replace(/\/+$/, '')}/api/push`;

  async function send(pushes: Push[]): Promise<PushOutcome[]> {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(bearer && { Authorization: `Bearer ${bearer}` }) },
      body: JSON.stringify({
        notifications: pushes.map((push, index) => notification(push, index, iosTopic)),
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new GatewayRefusal(response.status);
    const { counts, logs } = Answer.parse(JSON.parse(body));
    const failures = (logs ?? []).filter(({ type }) => type === 'failed-push');
    const errors = new Map(failures.map(({ notif_id, error }) => [notif_id, error]));
    // The gateway drops the items of a platform that it has switched off, and only counts fewer.
    const unlisted = counts < pushes.length ? 'failed' : 'sent';
    return pushes.map((_push, index) => {
      const error = errors.get(String(index));
      return error === undefined ? unlisted : outcomeOf(error);
    });
  }

  return { send };
}
